import { ImageFormat, Skia, SkiaPictureView } from '@shopify/react-native-skia';
import type { Size } from '@surf/core/studio';
import { useMemo, type ReactNode } from 'react';
import type { SkCanvas, SkiaApi, SkImage } from './skia-types';

export interface Graphics {
  Skia: SkiaApi;
  decode(jpeg: Uint8Array): Promise<SkImage>;
  /** `quality` runs from 0 to 100. */
  encode(image: SkImage, quality: number): Promise<Uint8Array<ArrayBuffer>>;
}

export const loadGraphics = (): Promise<Graphics> =>
  Promise.resolve({
    Skia: Skia as unknown as SkiaApi,
    decode(jpeg) {
      // Native Skia reads a view's whole buffer from its start, and a run's frames share one buffer.
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg.slice()));
      return image ? Promise.resolve(image) : Promise.reject(new Error('The frame is not a picture'));
    },
    encode: (image, quality) =>
      Promise.resolve(new Uint8Array(image.encodeToBytes(ImageFormat.JPEG, quality))),
  });

export interface DrawingProps extends Size {
  /** Draws in points, again whenever the function changes. */
  draw: (canvas: SkCanvas) => void;
  /** For thumbnails, which are not worth a GPU context each. */
  small?: boolean;
}

export function Drawing({ width, height, draw }: DrawingProps): ReactNode {
  const picture = useMemo(() => {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording(Skia.XYWHRect(0, 0, width, height)));
    return recorder.finishRecordingAsPicture();
  }, [draw, width, height]);
  return <SkiaPictureView picture={picture} style={{ width, height }} />;
}
