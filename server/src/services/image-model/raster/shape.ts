import {
  at,
  clamp,
  copy,
  filled,
  mapPlane,
  norm,
  planeOf,
  type Plane,
  type Point,
  type Size,
} from './plane.ts';
import { blur } from './smooth.ts';

/** Near an outline, the distance to it in pixels: positive inside. Enlarged to any size, its edge stays sharp. */
export type Shape = Plane;

const FAR = 12;

export const emptyShape = (size: Size): Shape => filled(size, -FAR);

/** With `sign` -1, the overlap with everything outside `second`. */
export function overlap(first: Shape, second: Shape, sign = 1): Shape {
  const data = first.data.slice();
  for (let i = 0; i < data.length; i++)
    if (sign * at(second, i) < (data[i] ?? 0)) data[i] = sign * at(second, i);
  return { ...first, data };
}

export const without = (first: Shape, second: Shape): Shape => overlap(first, second, -1);

export const grow = (shape: Shape, pixels: number): Shape => mapPlane(shape, (d) => d + pixels);

export const disc = (size: Size, centre: Point, radius: number): Shape =>
  planeOf(size, (_, x, y) => radius - norm(x - centre.x, y - centre.y));

export const inset = (size: Size, margin: number): Shape =>
  planeOf(size, (_, x, y) => Math.min(x, y, size.width - 1 - x, size.height - 1 - y) - margin);

/** Where a smooth plane exceeds `level`. */
export function above(plane: Plane, level: number): Shape {
  const { width, height } = plane;
  const shape = filled(plane);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const across = at(plane, x < width - 1 ? i + 1 : i) - at(plane, x > 0 ? i - 1 : i);
      const down = at(plane, y < height - 1 ? i + width : i) - at(plane, y > 0 ? i - width : i);
      const rise = 2 * (at(plane, i) - level);
      const isFar = rise * rise > FAR * FAR * (across * across + down * down);
      shape.data[i] = isFar ? (rise > 0 ? FAR : -FAR) : rise / (norm(across, down) + 1e-9);
    }
  }
  return shape;
}

/** Notes where each run of `value` starts. */
function seedRuns(data: Float32Array, value: number, from: number, to: number, seeds: number[]): void {
  for (let i = from; i < to; i++)
    if (data[i] === value && (i === from || data[i - 1] !== value)) seeds.push(i);
}

/** Calls `visit` with the pixels of each connected area of one value. The list is reused between calls. */
export function eachArea(mask: Plane, visit: (pixels: Int32Array, value: number) => void): void {
  const { width, data } = mask;
  const seen = new Uint8Array(data.length);
  const found = new Int32Array(data.length);
  const seeds: number[] = [];
  for (let start = 0; start >= 0; start = seen.indexOf(0, start)) {
    const value = data[start] ?? 0;
    let count = 0;
    for (let seed: number | undefined = start; seed !== undefined; seed = seeds.pop()) {
      if (seen[seed] === 1) continue;
      const rowStart = seed - (seed % width);
      let [from, to] = [seed, seed + 1];
      while (from > rowStart && data[from - 1] === value) from--;
      while (to < rowStart + width && data[to] === value) to++;
      seen.fill(1, from, to);
      for (let i = from; i < to; i++) found[count++] = i;
      if (from >= width) seedRuns(data, value, from - width, to - width, seeds);
      if (to + width <= data.length) seedRuns(data, value, from + width, to + width, seeds);
    }
    visit(found.subarray(0, count), value);
  }
}

export type Bounds = Record<'left' | 'right' | 'top' | 'bottom' | 'wide' | 'tall', number>;

export function boundsOf(pixels: Int32Array, width: number): Bounds {
  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  for (const i of pixels) {
    left = Math.min(left, i % width);
    right = Math.max(right, i % width);
    top = Math.min(top, Math.floor(i / width));
    bottom = Math.max(bottom, Math.floor(i / width));
  }
  return { left, right, top, bottom, wide: right - left + 1, tall: bottom - top + 1 };
}

interface Cut {
  /** Islands and holes of fewer pixels are dropped. */
  speck: number;
  /** How far corners are rounded, in pixels. */
  rounding: number;
}

/** The pixels that pass `test`, tidied as if cut with a knife. */
export function cut(size: Size, test: (index: number) => boolean, { speck, rounding }: Cut): Shape {
  const mask = filled(size);
  for (let i = 0; i < mask.data.length; i++) if (test(i)) mask.data[i] = 1;
  eachArea(copy(mask), (pixels, value) => {
    if (pixels.length < speck) for (const i of pixels) mask.data[i] = 1 - value;
  });
  return above(blur(mask, rounding), 0.5);
}

/** Adds a line through `path` to the shape. `radius` is given the share of the way along. */
export function addStroke(shape: Shape, path: Point[], radius: (along: number) => number): void {
  const { width, height, data } = shape;
  path.forEach((from, step) => {
    const to = path[step + 1] ?? from;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const [start, end] = [radius(step / path.length), radius((step + 1) / path.length)];
    const reach = Math.max(start, end) + 2;
    const [left, right] = [Math.min(from.x, to.x) - reach, Math.min(width, Math.max(from.x, to.x) + reach)];
    const [top, bottom] = [Math.min(from.y, to.y) - reach, Math.min(height, Math.max(from.y, to.y) + reach)];
    const perLength = 1 / (dx * dx + dy * dy + 1e-6);
    for (let y = Math.max(0, Math.ceil(top)); y < bottom; y++) {
      for (let x = Math.max(0, Math.ceil(left)); x < right; x++) {
        const t = clamp(((x - from.x) * dx + (y - from.y) * dy) * perLength);
        const depth = start + (end - start) * t - norm(x - from.x - t * dx, y - from.y - t * dy);
        if (depth > (data[y * width + x] ?? 0)) data[y * width + x] = depth;
      }
    }
  });
}
