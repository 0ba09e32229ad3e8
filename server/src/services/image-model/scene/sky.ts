import { eachChannel, warmthAt, type LabPlanes } from '../raster/colour.ts';
import {
  at,
  filled,
  mix,
  norm,
  pixel,
  planeOf,
  quantile,
  ramp,
  sample,
  shrink,
  type Plane,
  type Size,
} from '../raster/plane.ts';
import type { Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';

const CELL = 4;
/** A change of colour that counts in full as an edge. */
const CLEAR_EDGE = 0.06;
const STEP_COST = 0.9;
/** The least mean score of a skyline. Under it the frame is taken to be all water. */
const LEAST_SCORE = 0.3;

export interface Sky {
  shape: Shape;
  /** The skyline's mean distance from the top; 0 with no sky. */
  depth: number;
}

/** How well each pixel would serve as the skyline: a level edge, with little detail anywhere over it. */
function skylineScores(half: LabPlanes): Plane {
  const lab = eachChannel(half, (plane) => shrink(plane, CELL / 2));
  const [l, a, b] = lab;
  const soft = blur(l, 1.2);
  const detailOver = filled(l);
  const glow = planeOf(l, (i) => ramp(warmthAt(lab, i), 0.04, 0.09));
  for (let i = 3 * l.width; i < l.data.length; i++) {
    const over = i - 3 * l.width;
    const detail = Math.min(0.02, Math.max(0, Math.abs(at(l, over) - at(soft, over)) - 0.004));
    // A sunset's clouds are full of detail, but water is seldom that orange.
    detailOver.data[i] = at(detailOver, i - l.width) + mix(detail, -0.006, at(glow, over));
  }
  return planeOf(l, (i, x, y) => {
    if (y < 0.04 * l.height || y > 0.72 * l.height) return -1;
    const change = (plane: Plane): number => pixel(plane, x, y + 1) - pixel(plane, x, y - 2);
    const edge = norm(change(l), 2 * change(a), 2 * change(b)) / CLEAR_EDGE;
    return Math.min(edge, 1 + edge / 50) - (300 * at(detailOver, i)) / l.height - (0.25 * y) / l.height;
  });
}

/** Finds the best unbroken skyline from left to right, by dynamic programming. `half` is of half the `size`. */
export function findSky(half: LabPlanes, size: Size): Sky {
  const totals = skylineScores(half);
  const { width, height } = totals;
  const bestBefore = (x: number, y: number): number => {
    const worth = (row: number): number => pixel(totals, x - 1, row) - STEP_COST * Math.abs(row - y);
    return [y - 1, y + 1].reduce((best, row) => (worth(row) > worth(best) ? row : best), y);
  };
  for (let x = 1; x < width; x++) {
    for (let y = 0; y < height; y++) {
      const from = bestBefore(x, y);
      totals.data[y * width + x] =
        pixel(totals, x, y) + pixel(totals, x - 1, from) - STEP_COST * Math.abs(from - y);
    }
  }
  let row = 0;
  for (let y = 0; y < height; y++) if (pixel(totals, width - 1, y) > pixel(totals, width - 1, row)) row = y;
  const score = pixel(totals, width - 1, row) / width;
  const rows = new Float32Array(width);
  for (let x = width - 1; x >= 0; row = bestBefore(x--, row)) rows[x] = row * CELL;
  const depth = rows.reduce((sum, y) => sum + y, 0) / width;
  const steps = rows.map((y, column) => {
    const x = (column * CELL) / 2;
    const change = (plane: Plane): number => pixel(plane, x, y / 2 - 12) - pixel(plane, x, y / 2 + 12);
    return norm(change(half[0]), 2 * change(half[1]), 2 * change(half[2]));
  });
  // A line of foam has the same water on both sides.
  const isStreak = quantile(steps.sort(), 0.5) < 0.045;
  // A thin pale strip along the top is more often spray than sky.
  if (score < LEAST_SCORE || isStreak || depth < 0.11 * size.height)
    return { shape: filled(size, -size.height), depth: 0 };

  const line = blur(
    planeOf({ width, height: 2 }, (_, x) => rows[x] ?? 0),
    4,
  );
  const skyline = Float32Array.from({ length: size.width }, (_, x) => sample(line, x / CELL, 0));
  return {
    shape: planeOf(size, (_, x, y) => (skyline[x] ?? 0) - y),
    depth,
  };
}
