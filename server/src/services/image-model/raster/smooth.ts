import { at, filled, mapPlane, norm, planeOf, resize, shrink, type Plane } from './plane.ts';

/** Rows are filtered this many at a time, so that the processor need not wait for each result before the next. */
const BAND = 8;

/** Runs a one-pole filter both ways along every row, then every column. A pixel's weight ties it to the one before. */
function sweep({ width, data }: Plane, alongRows: Float32Array, alongColumns: Float32Array): void {
  const pull = (i: number, towards: number, weight = 0): void => {
    const own = data[i] ?? 0;
    data[i] = own + weight * ((data[towards] ?? 0) - own);
  };
  for (let start = 0; start < data.length; start += BAND * width) {
    const end = Math.min(data.length, start + BAND * width);
    for (let x = 1; x < width; x++) for (let i = start + x; i < end; i += width) pull(i, i - 1, alongRows[i]);
    for (let x = width - 2; x >= 0; x--)
      for (let i = start + x; i < end; i += width) pull(i, i + 1, alongRows[i + 1]);
  }
  for (let i = width; i < data.length; i++) pull(i, i - width, alongColumns[i]);
  for (let i = data.length - width - 1; i >= 0; i--) pull(i, i + width, alongColumns[i + width]);
}

const copy = (plane: Plane): Plane => ({ ...plane, data: plane.data.slice() });

/** Close to a Gaussian blur, at a cost that does not grow with `sigma`. */
export function blur(plane: Plane, sigma: number): Plane {
  const factor = Math.min(6, Math.floor(sigma / 2.5));
  if (factor > 1 && Math.min(plane.width, plane.height) >= 16)
    return resize(blur(shrink(plane, factor), sigma / factor), plane);
  const sweeps = 2;
  const variance = sigma ** 2 / sweeps;
  const weights = filled(plane, (variance + 1 - Math.sqrt(2 * variance + 1)) / variance).data;
  const result = copy(plane);
  for (let round = 0; round < sweeps; round++) sweep(result, weights, weights);
  return result;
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
  const weightsAt = (step: number): Plane =>
    planeOf(plane, (i) => {
      const before = Math.max(0, i - step);
      const change = norm(at(l, i) - at(l, before), at(a, i) - at(a, before), at(b, i) - at(b, before));
      return Math.exp(-1.6 * (1 / reach + change / edge));
    });
  let weights = [weightsAt(1), weightsAt(plane.width)] as const;
  const result = copy(plane);
  for (let round = 0; round < 3; round++) {
    sweep(result, weights[0].data, weights[1].data);
    // Each round reaches half as far, and so rubs out the streaks of the one before.
    weights = [mapPlane(weights[0], (w) => w * w), mapPlane(weights[1], (w) => w * w)];
  }
  return result;
}
