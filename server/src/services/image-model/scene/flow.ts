import {
  at,
  mapPlane,
  norm,
  planeOf,
  shrink,
  slopeAt,
  clamp,
  type Plane,
  type Point,
} from '../raster/plane.ts';
import { blur } from '../raster/smooth.ts';

const CELL = 3;

/** The direction in which forms run, as a unit vector for each cell of a coarse grid. Its sign means nothing. */
export interface Flow {
  x: Plane;
  y: Plane;
}

/** Reads the flow from the structure tensor, averaged over `reach` pixels. Featureless water lies level. */
export function readFlow(tone: Plane, reach: number): Flow {
  const small = blur(shrink(tone, CELL), 0.8);
  const tensor = (part: (slope: Point) => number): Plane =>
    blur(
      planeOf(small, (_, x, y) => {
        const slope = slopeAt(small, x, y);
        // Dividing by the strength lets faint ripples count beside the hard edge of foam.
        return part(slope) / (norm(slope.x, slope.y) + 0.004);
      }),
      reach / CELL,
    );
  const level = tensor(({ x, y }) => y * y - x * x);
  const diagonal = tensor(({ x, y }) => -2 * x * y);
  const angle = mapPlane(level, (value, i) => Math.atan2(at(diagonal, i), value + 0.0002) / 2);
  return { x: mapPlane(angle, Math.cos), y: mapPlane(angle, Math.sin) };
}

const cellAt = ({ x: { width, height } }: Flow, x: number, y: number): number =>
  (clamp(y / CELL, 0, height - 1) | 0) * width + (clamp(x / CELL, 0, width - 1) | 0);

/** The path along the flow through `start`, for up to `steps` each way while `open` allows. */
export function streamline(
  flow: Flow,
  start: Point,
  steps: number,
  stride: number,
  open: (point: Point) => boolean = () => true,
): Point[] {
  const follow = (sign: number): Point[] => {
    const path: Point[] = [];
    let point = start;
    let dx = sign * at(flow.x, cellAt(flow, start.x, start.y));
    let dy = sign * at(flow.y, cellAt(flow, start.x, start.y));
    while (path.length < steps) {
      const cell = cellAt(flow, point.x, point.y);
      const agreement = at(flow.x, cell) * dx + at(flow.y, cell) * dy;
      if (Math.abs(agreement) < 0.85) break;
      dx = Math.sign(agreement) * at(flow.x, cell);
      dy = Math.sign(agreement) * at(flow.y, cell);
      point = { x: point.x + dx * stride, y: point.y + dy * stride };
      if (!open(point)) break;
      path.push(point);
    }
    return path;
  };
  return [...follow(-1).reverse(), start, ...follow(1)];
}

/**
 * Averages along the flow for `reach` pixels each way, which draws ragged edges out into long curves.
 * The plane covers the same view as the flow, at any size.
 */
export function comb(plane: Plane, flow: Flow, reach: number): Plane {
  const { width, height, data } = plane;
  const steps = 5;
  const stride = reach / steps;
  const zoom = (CELL * flow.x.width) / width;
  const strides = (part: Plane): Float32Array =>
    planeOf(plane, (_, x, y) => stride * at(part, cellAt(flow, x * zoom, y * zoom))).data;
  const [across, down] = [strides(flow.x), strides(flow.y)];
  const combed = planeOf(plane, (start, startX, startY) => {
    let sum = data[start] ?? 0;
    for (let sign = -1; sign <= 1; sign += 2) {
      let x = startX + 0.5;
      let y = startY + 0.5;
      let dx = sign * (across[start] ?? 0);
      let dy = sign * (down[start] ?? 0);
      for (let step = 0; step < steps; step++) {
        x += dx;
        y += dy;
        const i = clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
        sum += data[i] ?? 0;
        const turn = (across[i] ?? 0) * dx + (down[i] ?? 0) * dy < 0 ? -1 : 1;
        dx = turn * (across[i] ?? 0);
        dy = turn * (down[i] ?? 0);
      }
    }
    return sum / (2 * steps + 1);
  });
  return blur(combed, stride / 2.5);
}
