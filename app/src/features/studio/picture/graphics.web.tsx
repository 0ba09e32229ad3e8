import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import type { Surface } from 'canvaskit-wasm';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type * as Native from './graphics';
import { AlphaType, ColorType } from './skia-types';

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };

function context2d(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No memory for the picture');
  return context;
}

/** JPEGs go through the browser's codecs, which are quicker than Skia's and work off the main thread. */
export const loadGraphics: typeof Native.loadGraphics = async () => {
  // LoadSkiaWeb would remember a failed download for good, so the file is fetched first.
  const response = await fetch('/skia/canvaskit.wasm');
  if (!response.ok) throw new Error('Skia did not load');
  const url = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => url });
  URL.revokeObjectURL(url);
  const Skia = JsiSkApi(globalThis.CanvasKit);
  return {
    Skia,
    async decode(jpeg) {
      const bitmap = await createImageBitmap(new Blob([jpeg as Uint8Array<ArrayBuffer>]));
      const { width, height } = bitmap;
      const context = context2d(width, height);
      context.drawImage(bitmap, 0, 0);
      bitmap.close();
      const pixels = Skia.Data.fromBytes(
        new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
      );
      const image = Skia.Image.MakeImage({ width, height, ...RGBA }, pixels, width * 4);
      if (!image) throw new Error('No memory for the picture');
      return image;
    },
    async encode(image, quality) {
      const [width, height] = [image.width(), image.height()];
      const { buffer } = image.readPixels() as Uint8Array<ArrayBuffer>;
      const context = context2d(width, height);
      context.putImageData(new ImageData(new Uint8ClampedArray(buffer), width, height), 0, 0);
      const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
  };
};

/** Draws on the GPU where the browser offers one. */
function openSurface(canvas: HTMLCanvasElement, small?: boolean): Surface | null {
  const options = { antialias: false, depth: false, stencil: true, failIfMajorPerformanceCaveat: false };
  return !small && canvas.getContext('webgl2', options)
    ? globalThis.CanvasKit.MakeWebGLCanvasSurface(canvas)
    : globalThis.CanvasKit.MakeSWCanvasSurface(canvas);
}

export function Drawing({ width, height, draw, small }: Native.DrawingProps): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const surface = useRef<Surface>(null);
  const density = Math.min(2, window.devicePixelRatio);
  const [columns, rows] = [Math.ceil(width * density), Math.ceil(height * density)];

  useLayoutEffect(() => {
    const opened = element.current && openSurface(element.current, small);
    surface.current = opened;
    return () => opened?.dispose();
  }, [columns, rows, small]);

  useLayoutEffect(() => {
    if (!surface.current) return;
    const canvas = new JsiSkCanvas(globalThis.CanvasKit, surface.current.getCanvas());
    canvas.save();
    canvas.scale(columns / width, rows / height);
    draw(canvas);
    canvas.restore();
    surface.current.flush();
  }, [draw, columns, rows, width, height, small]);

  return <canvas ref={element} width={columns} height={rows} style={{ width, height, display: 'block' }} />;
}
