export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point, Size {}

/** One number a pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

export const clamp = (value: number, low = 0, high = 1): number =>
  value < low ? low : value > high ? high : value;

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** 0 at `from` and 1 at `to`, eased in between. */
export function ramp(value: number, from: number, to: number): number {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** Math.hypot is many times slower. */
export const norm = (x: number, y: number, z = 0): number => Math.sqrt(x * x + y * y + z * z);

export const at = (plane: Plane, index: number): number => plane.data[index] ?? 0;

export function filled({ width, height }: Size, value = 0): Plane {
  const data = new Float32Array(width * height);
  return { width, height, data: value === 0 ? data : data.fill(value) };
}

export const copy = ({ width, height, data }: Plane): Plane => ({ width, height, data: data.slice() });

export function planeOf(size: Size, value: (index: number, x: number, y: number) => number): Plane {
  const plane = filled(size);
  const { width, height, data } = plane;
  for (let y = 0, i = 0; y < height; y++) for (let x = 0; x < width; x++, i++) data[i] = value(i, x, y);
  return plane;
}

export function mapPlane(
  { width, height, data }: Plane,
  change: (value: number, index: number) => number,
): Plane {
  const changed = new Float32Array(data.length);
  for (let i = 0; i < data.length; i++) changed[i] = change(data[i] ?? 0, i);
  return { width, height, data: changed };
}

/** The nearest pixel's value; the border repeats outwards. */
export const pixel = ({ width, height, data }: Plane, x: number, y: number): number =>
  data[(clamp(y + 0.5, 0, height - 1) | 0) * width + (clamp(x + 0.5, 0, width - 1) | 0)] ?? 0;

/** The value between pixels. */
export function sample(plane: Plane, x: number, y: number): number {
  const { width, height } = plane;
  const u = clamp(x, 0, width - 1.001);
  const v = clamp(y, 0, height - 1.001);
  const i = (v | 0) * width + (u | 0);
  const across = u - (u | 0);
  return mix(
    mix(at(plane, i), at(plane, i + 1), across),
    mix(at(plane, i + width), at(plane, i + width + 1), across),
    v - (v | 0),
  );
}

/** Reads the plane as if it were of another size, a row at a time. The row is reused between calls. */
export function rowsAt({ width, height, data }: Plane, size: Size): (y: number) => Float32Array {
  const places = Float32Array.from({ length: size.width }, (_, x) =>
    clamp(((x + 0.5) * width) / size.width - 0.5, 0, width - 1.001),
  );
  const [between, row] = [new Float32Array(width), new Float32Array(size.width)];
  return (y) => {
    const v = clamp(((y + 0.5) * height) / size.height - 0.5, 0, height - 1.001);
    for (let x = 0, i = (v | 0) * width; x < width; x++, i++)
      between[x] = mix(data[i] ?? 0, data[i + width] ?? 0, v - (v | 0));
    for (let x = 0; x < row.length; x++) {
      const u = places[x] ?? 0;
      row[x] = mix(between[u | 0] ?? 0, between[(u | 0) + 1] ?? 0, u - (u | 0));
    }
    return row;
  };
}

export function resize(plane: Plane, size: Size): Plane {
  const [resized, rowAt] = [filled(size), rowsAt(plane, size)];
  for (let y = 0; y < size.height; y++) resized.data.set(rowAt(y), y * size.width);
  return resized;
}

/** The part of the plane inside `box`, at any size. */
export function crop(plane: Plane, box: Box, size: Size): Plane {
  const [across, down] = [box.width / size.width, box.height / size.height];
  return planeOf(size, (_, x, y) =>
    sample(plane, box.x + (x + 0.5) * across - 0.5, box.y + (y + 0.5) * down - 0.5),
  );
}

/** Averages blocks of `factor` by `factor` pixels. */
export function shrink({ width, height, data }: Plane, factor: number): Plane {
  const small = filled({ width: Math.floor(width / factor), height: Math.floor(height / factor) });
  const sums = small.data;
  const share = 1 / factor ** 2;
  for (let y = 0; y < small.height * factor; y++) {
    const start = ((y / factor) | 0) * small.width;
    const end = start + small.width;
    for (let offset = 0; offset < factor; offset++)
      for (let j = start, i = y * width + offset; j < end; j++, i += factor)
        sums[j] = (sums[j] ?? 0) + share * (data[i] ?? 0);
  }
  return small;
}

export const slopeAt = (plane: Plane, x: number, y: number): Point => ({
  x: (pixel(plane, x + 1, y) - pixel(plane, x - 1, y)) / 2,
  y: (pixel(plane, x, y + 1) - pixel(plane, x, y - 1)) / 2,
});

/** About 20,000 of the values, ascending: enough for quantiles. */
export function sortedValues(plane: Plane, where: (index: number) => boolean = () => true): Float32Array {
  const values: number[] = [];
  const stride = Math.ceil(plane.data.length / 20_000) | 1;
  for (let i = 0; i < plane.data.length; i += stride) if (where(i)) values.push(at(plane, i));
  return Float32Array.from(values).sort();
}

export const quantile = (sorted: Float32Array, share: number): number =>
  sorted[Math.round(share * (sorted.length - 1))] ?? 0;

export const mean = (plane: Plane): number =>
  plane.data.reduce((sum, value) => sum + value, 0) / plane.data.length;
