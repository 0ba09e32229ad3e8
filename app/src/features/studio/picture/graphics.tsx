import { ImageFormat, Skia, SkiaPictureView } from '@shopify/react-native-skia';
import type { Size } from '@surf/core/studio';
import { useMemo, type ReactNode } from 'react';
import type { Jpeg } from './images';
import { renderPicture, type Recipe } from './paint';
import type { SkCanvas, SkiaApi, SkImage } from './skia-types';

export interface Graphics {
  Skia: SkiaApi;
  /** The finished picture at the source's resolution. `quality` runs from 0 to 100. */
  exportJpeg(frame: SkImage, recipe: Recipe, quality: number): Promise<Jpeg>;
}

export const loadGraphics = (): Promise<Graphics> =>
  Promise.resolve({
    Skia: Skia as unknown as SkiaApi,
    exportJpeg(frame, recipe, quality) {
      const picture = renderPicture(Skia as unknown as SkiaApi, frame, recipe);
      const jpeg = new Uint8Array(picture.encodeToBytes(ImageFormat.JPEG, quality));
      picture.dispose();
      return Promise.resolve(jpeg);
    },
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
