import { lookMatrix, type Look, type Rect, type Size } from '@surf/core/studio';
import { drawImage } from './images';
import { drawCaption, type Caption } from './lettering';
import type { Sample } from './placement';
import { FilterMode, MipmapMode, type SkCanvas, type SkiaApi, type SkImage } from './skia-types';

/** Everything that turns a frame into the finished picture. Lengths are in the source's pixels. */
export interface Recipe {
  source: Size;
  crop: Rect;
  look: Look;
  caption?: Caption | null;
}

/**
 * Paints the picture from the origin to the crop's size. `frame` may have any resolution, so the screen,
 * the thumbnails and the export all come through here.
 */
export function paintPicture(
  Skia: SkiaApi,
  canvas: SkCanvas,
  frame: SkImage,
  { source, crop, look, caption }: Recipe,
  mipmaps = MipmapMode.None,
): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  const matrix = lookMatrix(look);
  const filter = matrix && Skia.ColorFilter.MakeMatrix(matrix);
  if (filter) paint.setColorFilter(filter);
  const [across, down] = [frame.width() / source.width, frame.height() / source.height];
  canvas.drawImageRectOptions(
    frame,
    { x: crop.left * across, y: crop.top * down, width: crop.width * across, height: crop.height * down },
    { x: 0, y: 0, width: crop.width, height: crop.height },
    FilterMode.Linear,
    mipmaps,
    paint,
  );
  paint.dispose();
  filter?.dispose();
  if (caption) drawCaption(Skia, canvas, crop, caption);
}

/** The picture as an image of `size`. The caller disposes of it. */
export function renderPicture(
  Skia: SkiaApi,
  frame: SkImage,
  recipe: Recipe,
  size: Size = recipe.crop,
): SkImage {
  return drawImage(Skia, size, (canvas) => {
    canvas.scale(size.width / recipe.crop.width, size.height / recipe.crop.height);
    paintPicture(Skia, canvas, frame, recipe);
  });
}

/** Enough of the picture to tell what lies behind its lettering. */
export function samplePicture(Skia: SkiaApi, frame: SkImage, recipe: Recipe): Sample {
  const size = { width: 96, height: 96 };
  const image = renderPicture(Skia, frame, recipe, size);
  const pixels = image.readPixels() ?? [];
  image.dispose();
  return { ...size, pixels };
}
