import type { Box } from './rides.ts';

/** Rows of RGB or RGBA bytes, so a canvas's `ImageData` is one. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

export interface Frame extends Picture {
  /** Seconds after the clip's first frame. */
  t: number;
}

/** Like a `Box`, in pixels. */
export type Rect = Box;

export interface Detection extends Rect {
  kind: 'person' | 'board';
  /** From 0 to 1. */
  score: number;
}

/** Looks at a part of a picture, which may reach past its edges, enlarged `zoom` times. Boxes are in the picture's pixels. */
export type Detect = (picture: Picture, part: Rect, zoom: number) => Promise<Detection[]>;

export const channelsOf = ({ width, height, data }: Picture): number => data.length / (width * height);

export function sharedArea(a: Rect, b: Rect): number {
  const w = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const h = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return w > 0 && h > 0 ? w * h : 0;
}

/** Intersection over union. */
export function overlap(a: Rect, b: Rect): number {
  const shared = sharedArea(a, b);
  return shared / (a.w * a.h + b.w * b.h - shared);
}
