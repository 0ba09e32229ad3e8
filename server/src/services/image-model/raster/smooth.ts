import { at, copy, mix, norm, planeOf, resize, shrink, type Plane } from './plane.ts';

/** Keeps a fading value from becoming a denormal number, which some processors are very slow with. */
const FLOOR = 1e-20;

/** Runs two one-pole filters, one after the other, along every row in the direction `step`. */
function fadeAcross({ width, height, data }: Plane, keep: number, step: 1 | -1): void {
  const take = 1 - keep;
  for (let y = 0; y < height; y++) {
    let i = y * width + (step > 0 ? 0 : width - 1);
    let first = data[i] ?? 0;
    let second = first;
    for (let x = 0; x < width; x++, i += step) {
      first = keep * first + (take * (data[i] ?? 0) + FLOOR);
      second = keep * second + take * first;
      data[i] = second;
    }
  }
}

/** The same along every column, all of them side by side. */
function fadeDown({ width, height, data }: Plane, keep: number, step: 1 | -1): void {
  const take = 1 - keep;
  const top = step > 0 ? 0 : height - 1;
  const firsts = data.slice(top * width, (top + 1) * width);
  for (let y = top + step; y >= 0 && y < height; y += step) {
    for (let x = 0, i = y * width, before = i - step * width; x < width; x++, i++, before++) {
      const first = keep * (firsts[x] ?? 0) + take * (data[i] ?? 0);
      firsts[x] = first;
      data[i] = keep * (data[before] ?? 0) + take * first;
    }
  }
}

/** Close to a Gaussian blur, at a cost that does not grow with `sigma`. */
export function blur(plane: Plane, sigma: number): Plane {
  const factor = Math.min(6, Math.floor(sigma / 2.5));
  if (factor > 1 && Math.min(plane.width, plane.height) >= 16)
    return resize(blur(shrink(plane, factor), sigma / factor), plane);
  const variance = sigma ** 2 / 2;
  const keep = (variance + 1 - Math.sqrt(2 * variance + 1)) / variance;
  const result = copy(plane);
  for (const fade of [fadeAcross, fadeDown]) for (const step of [1, -1] as const) fade(result, keep, step);
  return result;
}

/** Runs a one-pole filter both ways along every row, then every column. A pixel's weight ties it to the one before. */
function sweep({ width, data }: Plane, alongRows: Float32Array, alongColumns: Float32Array): void {
  for (let start = 0; start < data.length; start += width) {
    let value = data[start] ?? 0;
    for (let i = start + 1; i < start + width; i++)
      data[i] = value = mix(data[i] ?? 0, value, alongRows[i] ?? 0);
    for (let i = start + width - 2; i >= start; i--)
      data[i] = value = mix(data[i] ?? 0, value, alongRows[i + 1] ?? 0);
  }
  for (let i = width; i < data.length; i++)
    data[i] = mix(data[i] ?? 0, data[i - width] ?? 0, alongColumns[i] ?? 0);
  for (let i = data.length - width - 1; i >= 0; i--)
    data[i] = mix(data[i] ?? 0, data[i + width] ?? 0, alongColumns[i + width] ?? 0);
}

/**
 * Smooths over about `reach` pixels, but not across a step of `edge` or more in `guides`:
 * the recursive domain transform of Gastal and Oliveira.
 */
export function smoothWithinEdges(
  plane: Plane,
  guides: [Plane, Plane, Plane],
  reach: number,
  edge: number,
): Plane {
  const [l, a, b] = guides;
  const weightsAt = (step: number): Float32Array =>
    planeOf(plane, (i) => {
      const before = Math.max(0, i - step);
      const change = norm(at(l, i) - at(l, before), at(a, i) - at(a, before), at(b, i) - at(b, before));
      return Math.exp(-1.6 * (1 / reach + change / edge));
    }).data;
  const weights = [weightsAt(1), weightsAt(plane.width)] as const;
  const result = copy(plane);
  for (let round = 0; round < 3; round++) {
    sweep(result, ...weights);
    // Each round reaches half as far, and so rubs out the streaks of the one before.
    for (const ties of weights)
      for (let i = 0; i < ties.length; i++) ties[i] = (ties[i] ?? 0) * (ties[i] ?? 0);
  }
  return result;
}
