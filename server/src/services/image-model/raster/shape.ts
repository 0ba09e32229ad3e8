import { at, clamp, filled, mapPlane, norm, planeOf, type Plane, type Point, type Size } from './plane.ts';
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
      shape.data[i] = clamp((2 * (at(plane, i) - level)) / (norm(across, down) + 1e-6), -FAR, FAR);
    }
  }
  return shape;
}

/** Calls `visit` with the pixels of each connected area of one value. The list is reused between calls. */
export function eachArea(mask: Plane, visit: (pixels: Int32Array, value: number) => void): void {
  const { width, data } = mask;
  const seen = new Uint8Array(data.length);
  const found = new Int32Array(data.length);
  let count = 0;
  let value = 0;
  const add = (i: number): void => {
    if (seen[i] === 1 || data[i] !== value) return;
    seen[i] = 1;
    found[count++] = i;
  };
  for (let start = 0; start < data.length; start++) {
    if (seen[start] === 1) continue;
    count = 0;
    value = data[start] ?? 0;
    add(start);
    for (let next = 0; next < count; next++) {
      const i = found[next] ?? 0;
      if (i % width > 0) add(i - 1);
      if (i % width < width - 1) add(i + 1);
      if (i >= width) add(i - width);
      if (i + width < data.length) add(i + width);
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
  const mask = planeOf(size, (i) => Number(test(i)));
  eachArea({ ...mask, data: mask.data.slice() }, (pixels, value) => {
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
    const reach = Math.max(start, end) + 3 + norm(dx, dy);
    for (let y = Math.max(0, Math.ceil(from.y - reach)); y < Math.min(height, from.y + reach); y++) {
      for (let x = Math.max(0, Math.ceil(from.x - reach)); x < Math.min(width, from.x + reach); x++) {
        const t = clamp(((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy + 1e-6));
        const depth = start + (end - start) * t - norm(x - from.x - t * dx, y - from.y - t * dy);
        if (depth > (data[y * width + x] ?? 0)) data[y * width + x] = depth;
      }
    }
  });
}
