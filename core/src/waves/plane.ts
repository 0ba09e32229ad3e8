import type { Position } from '../common/index.ts';
import type { Fix } from './fixes.ts';

/** Metres east and north. */
export interface Vector {
  x: number;
  y: number;
}

/** A fix on a flat map of its surroundings. `t` is in seconds since 1970. */
export interface Point extends Vector {
  t: number;
  fix: Fix;
}

const METRES_PER_DEGREE = 111_195;
const eastScale = (origin: Position): number => METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
/** The short way round, for a track that crosses the date line. */
const wrapped = (degrees: number): number => ((degrees + 540) % 360) - 180;

export const toPlane = (origin: Position, { lat, lon }: Position): Vector => ({
  x: wrapped(lon - origin.lon) * eastScale(origin),
  y: (lat - origin.lat) * METRES_PER_DEGREE,
});

export const fromPlane = (origin: Position, { x, y }: Vector): Position => ({
  lat: origin.lat + y / METRES_PER_DEGREE,
  lon: wrapped(origin.lon + x / eastScale(origin)),
});

export const apart = (a: Vector, b: Vector): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y;
export const speedBetween = (a: Point, b: Point): number => apart(a, b) / (b.t - a.t);

/** The unit vector from one point to another. */
export function heading(from: Vector, to: Vector): Vector {
  const length = apart(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function pairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

/** Where a track was at a time, moving evenly between its fixes and standing still beyond its ends. */
export function placeAt(points: readonly Point[], t: number): Vector {
  let [low, high] = [0, points.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((points[middle]?.t ?? t) <= t) low = middle;
    else high = middle;
  }
  const [a, b] = [points[low], points[high]];
  if (!a || !b) return { x: 0, y: 0 };
  const share = Math.min(1, Math.max(0, (t - a.t) / (b.t - a.t || 1)));
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}
