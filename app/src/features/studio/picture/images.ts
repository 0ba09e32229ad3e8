import type { Size } from '@surf/core/studio';
import type { SkCanvas, SkiaApi, SkImage } from './skia-types';

export type Jpeg = Uint8Array<ArrayBuffer>;

/** What `draw` paints, as an image. The caller disposes of it. */
export function drawImage(Skia: SkiaApi, { width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('No memory for the picture');
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** An image that is decoded when it is drawn, which suits one that is drawn once. */
export function openJpeg(Skia: SkiaApi, jpeg: Uint8Array): SkImage {
  // Native Skia reads a view's whole buffer from its start, and a run's frames share one buffer.
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg.slice()));
  if (!image) throw new Error('The frame is not a picture');
  return image;
}

/** An image that is decoded now, so that the stage, the thumbnails and the lettering share its pixels. */
export function decodeJpeg(Skia: SkiaApi, jpeg: Uint8Array): SkImage {
  const image = openJpeg(Skia, jpeg);
  try {
    const size = { width: image.width(), height: image.height() };
    return drawImage(Skia, size, (canvas) => canvas.drawImage(image, 0, 0));
  } finally {
    image.dispose();
  }
}
