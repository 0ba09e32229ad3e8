import { z } from 'zod';

export interface Size {
  width: number;
  height: number;
}
export interface Rect extends Size {
  left: number;
  top: number;
}

/** Width over height. Both posters are A-series. */
const ASPECTS = {
  original: null,
  square: 1,
  story: 9 / 16,
  poster: Math.SQRT1_2,
  'wide-poster': Math.SQRT2,
};
export type CropShape = keyof typeof ASPECTS;
export const cropShapes = Object.keys(ASPECTS) as CropShape[];

export const MAX_CROP_ZOOM = 4;

const place = z.string().regex(/^(?:1000|\d{1,3})$/);
const percent = z.string().regex(/^(?:400|[123]\d\d)$/);

/**
 * A shape, and where it sits along the side that it cuts: `square` is centred, `square_0` is at the left or top, and
 * `square_1000` at the right or bottom. `square_0_1000_250` is at the bottom left, zoomed in 2.5 times. One word, so
 * that it fits in a link.
 */
export const cropSchema = z.union([
  z.enum(cropShapes),
  z.templateLiteral([z.enum(cropShapes), '_', place]),
  z.templateLiteral([z.enum(cropShapes), '_', place, '_', place, '_', percent]),
]);
export type Crop = z.infer<typeof cropSchema>;

/** `x` and `y` are shares of the way that the crop can travel, from 0 to 1. */
export interface Placement {
  shape: CropShape;
  x: number;
  y: number;
  zoom: number;
}

export function placeCrop(frame: Size, { shape, x, y, zoom }: Placement): Crop {
  const [across, down, nearness] = [Math.round(x * 1000), Math.round(y * 1000), Math.round(zoom * 100)];
  if (nearness > 100) return `${shape}_${across}_${down}_${nearness}`;
  return `${shape}_${cropRect(frame, shape).width < frame.width ? across : down}`;
}

export function readCrop(crop: Crop): Placement {
  const [shape, x = 500, y = x, zoom = 100] = crop.split('_') as [CropShape, string?, string?, string?];
  return { shape, x: Number(x) / 1000, y: Number(y) / 1000, zoom: Number(zoom) / 100 };
}

/** The part of the frame that the crop keeps, in whole pixels. Unzoomed, it is the largest part of that shape. */
export function cropRect(frame: Size, crop: Crop): Rect {
  const { shape, x, y, zoom } = readCrop(crop);
  const aspect = ASPECTS[shape] ?? frame.width / frame.height;
  const side = (whole: number, fitting: number): number =>
    Math.max(1, Math.round(Math.min(whole, fitting) / zoom));
  const [width, height] = [
    side(frame.width, frame.height * aspect),
    side(frame.height, frame.width / aspect),
  ];
  return {
    left: Math.round((frame.width - width) * x),
    top: Math.round((frame.height - height) * y),
    width,
    height,
  };
}

/** The shape that is nearest to that of a picture which was cut from `frame`. */
export function shapeOf(picture: Size, frame: Size): CropShape {
  const misfit = (shape: CropShape): number =>
    Math.abs(Math.log(((ASPECTS[shape] ?? frame.width / frame.height) * picture.height) / picture.width));
  return cropShapes.reduce((best, shape) => (misfit(shape) < misfit(best) ? shape : best));
}
