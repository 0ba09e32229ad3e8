import { clamp, copy, filled, mapPlane, norm, planeOf, type Plane, type Point, type Size } from './plane.ts';
import { blur } from './smooth.ts';

/** Near an outline, the distance to it in pixels: positive inside. Enlarged to any size, its edge stays sharp. */
export type Shape = Plane;

const FAR = 12;

export const emptyShape = (size: Size): Shape => filled(size, -FAR);

/** With `sign` -1, the overlap with everything outside `second`. */
export function overlap(first: Shape, second: Shape, sign = 1): Shape {
  const both = filled(first);
  const [one, other, { data }] = [first.data, second.data, both];
  for (let i = 0; i < data.length; i++) {
    const own = one[i] ?? 0;
    const limit = sign * (other[i] ?? 0);
    data[i] = own < limit ? own : limit;
  }
  return both;
}

export const without = (first: Shape, second: Shape): Shape => overlap(first, second, -1);

function shifted({ width, height, data }: Shape, sign: number, pixels: number): Shape {
  const depths = new Float32Array(data.length);
  for (let i = 0; i < data.length; i++) depths[i] = sign * (data[i] ?? 0) + pixels;
  return { width, height, data: depths };
}

export const outside = (shape: Shape): Shape => shifted(shape, -1, 0);

/** The shape grown by about `pixels` with round corners, which can be further than its own distances hold true. */
export const halo = (shape: Shape, pixels: number): Shape =>
  above(
    blur(
      mapPlane(shape, (d) => clamp(d + 0.5)),
      pixels,
    ),
    0.13,
  );

export const grow = (shape: Shape, pixels: number): Shape => shifted(shape, 1, pixels);

export const disc = (size: Size, centre: Point, radius: number): Shape =>
  planeOf(size, (_, x, y) => radius - norm(x - centre.x, y - centre.y));

export const inset = (size: Size, margin: number): Shape =>
  planeOf(size, (_, x, y) => Math.min(x, y, size.width - 1 - x, size.height - 1 - y) - margin);

/** Where a smooth plane exceeds `level`. */
export function above({ width, height, data }: Plane, level: number): Shape {
  const shape = filled({ width, height });
  const depths = shape.data;
  for (let y = 0; y < height; y++) {
    const [start, end] = [y * width, (y + 1) * width - 1];
    const [over, under] = [y > 0 ? width : 0, y < height - 1 ? width : 0];
    for (let i = start; i <= end; i++) {
      const across = (data[i < end ? i + 1 : i] ?? 0) - (data[i > start ? i - 1 : i] ?? 0);
      const down = (data[i + under] ?? 0) - (data[i - over] ?? 0);
      const rise = 2 * ((data[i] ?? 0) - level);
      const steepness = across * across + down * down + 1e-18;
      if (rise * rise < FAR * FAR * steepness) depths[i] = rise / Math.sqrt(steepness);
      else depths[i] = rise > 0 ? FAR : -FAR;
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

type Bounds = Record<'left' | 'right' | 'top' | 'bottom' | 'wide' | 'tall', number>;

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
