import { at, filled, mapPlane, norm, planeOf, resize, shrink, type Plane } from './plane.ts';

/** Runs a one-pole filter both ways along every row, then every column. A pixel's weight ties it to the one before. */
function sweep({ width, height, data }: Plane, alongRows: Float32Array, alongColumns: Float32Array): void {
  for (let start = 0; start < data.length; start += width) {
    let carried = data[start] ?? 0;
    for (let i = start + 1; i < start + width; i++) {
      const own = data[i] ?? 0;
      data[i] = carried = own + (alongRows[i] ?? 0) * (carried - own);
    }
    for (let i = start + width - 2; i >= start; i--) {
      const own = data[i] ?? 0;
      data[i] = carried = own + (alongRows[i + 1] ?? 0) * (carried - own);
    }
  }
  for (let i = width; i < data.length; i++) {
    const own = data[i] ?? 0;
    data[i] = own + (alongColumns[i] ?? 0) * ((data[i - width] ?? 0) - own);
  }
  for (let i = (height - 1) * width - 1; i >= 0; i--) {
    const own = data[i] ?? 0;
    data[i] = own + (alongColumns[i + width] ?? 0) * ((data[i + width] ?? 0) - own);
  }
}

const copy = (plane: Plane): Plane => ({ ...plane, data: plane.data.slice() });

/** Close to a Gaussian blur, at a cost that does not grow with `sigma`. */
export function blur(plane: Plane, sigma: number): Plane {
  if (sigma >= 12 && Math.min(plane.width, plane.height) >= 16)
    return resize(blur(shrink(plane, 4), sigma / 4), plane);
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
