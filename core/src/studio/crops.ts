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

/**
 * A shape, and where it sits along the side that it cuts: `square` is centred, `square_0` is at the
 * left or top, and `square_1000` at the right or bottom. One word, so that it fits in a link.
 */
export const cropSchema = z.union([
  z.enum(cropShapes),
  z.templateLiteral([z.enum(cropShapes), '_', z.string().regex(/^(?:1000|\d{1,3})$/)]),
]);
export type Crop = z.infer<typeof cropSchema>;

/** `position` runs from 0 to 1. */
export const placeCrop = (shape: CropShape, position: number): Crop =>
  `${shape}_${Math.round(position * 1000)}`;

/** The largest part of the frame with the crop's shape, in whole pixels. Nothing is ever scaled. */
export function cropRect(frame: Size, crop: Crop): Rect {
  const { shape, position } = readCrop(crop);
  const aspect = ASPECTS[shape] ?? frame.width / frame.height;
  const width = Math.min(frame.width, Math.round(frame.height * aspect));
  const height = Math.min(frame.height, Math.round(frame.width / aspect));
  const offset = (spare: number): number => Math.round(spare * position);
  return { left: offset(frame.width - width), top: offset(frame.height - height), width, height };
}

/** A crop's shape and its position, from 0 to 1. */
export function readCrop(crop: Crop): { shape: CropShape; position: number } {
  const [shape, place = 500] = crop.split('_') as [CropShape, string?];
  return { shape, position: Number(place) / 1000 };
}

/** The shape that is nearest to that of a picture which was cut from `frame`. */
export function shapeOf(picture: Size, frame: Size): CropShape {
  const misfit = (shape: CropShape): number =>
    Math.abs(Math.log(((ASPECTS[shape] ?? frame.width / frame.height) * picture.height) / picture.width));
  return cropShapes.reduce((best, shape) => (misfit(shape) < misfit(best) ? shape : best));
}
