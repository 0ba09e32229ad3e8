import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { applyLook } from '@surf/core/studio';
import type { Surface } from 'canvaskit-wasm';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type * as Native from './graphics';
import { drawCaption } from './lettering';
import { paintPicture, type Recipe } from './paint';
import type { SkiaApi, SkImage } from './skia-types';

/** Paints in one block of Skia's memory and hands that to the browser, since each copy of a 4K picture is 33 MB. */
function paintForExport(Skia: SkiaApi, frame: SkImage, recipe: Recipe): OffscreenCanvas {
  const { CanvasKit } = globalThis;
  const { width, height } = recipe.crop;
  const format = {
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  // A view dies whenever Skia's memory grows.
  const pixels = (): Uint8ClampedArray<ArrayBuffer> =>
    new Uint8ClampedArray(memory.toTypedArray().buffer as ArrayBuffer, memory.byteOffset, memory.length);
  const surface = CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, memory, width * 4);
  try {
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!surface || !context) throw new Error('No memory for the picture');
    const canvas = new JsiSkCanvas(CanvasKit, surface.getCanvas());
    paintPicture(Skia, canvas, frame, { ...recipe, look: 'as-shot', caption: null });
    applyLook(pixels(), recipe.look);
    if (recipe.caption) drawCaption(Skia, canvas, recipe.crop, recipe.caption);
    context.putImageData(new ImageData(pixels(), width, height), 0, 0);
    return context.canvas;
  } finally {
    surface?.dispose();
    CanvasKit.Free(memory);
  }
}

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
    // The browser's encoder is twice as quick as Skia's.
    async exportJpeg(frame, recipe, quality) {
      const picture = paintForExport(Skia, frame, recipe);
      const jpeg = await picture.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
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
    surface.current.getCanvas().clear(globalThis.CanvasKit.TRANSPARENT);
    canvas.save();
    canvas.scale(columns / width, rows / height);
    draw(canvas);
    canvas.restore();
    surface.current.flush();
  }, [draw, columns, rows, width, height, small]);

  return <canvas ref={element} width={columns} height={rows} style={{ width, height, display: 'block' }} />;
}
