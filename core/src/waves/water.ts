import { apart, dot, pairs, type Point, type Vector } from './plane.ts';
import type { Ride } from './rides.ts';

/** Take-offs this near to each other are at one peak. */
const PEAK_M = 100;
/** One surf stays within this of its main peak, however strong the current. */
const BREAK_M = 2000;
/** The surfer is in the water from first coming this near to a take-off until last leaving it. */
const LINEUP_M = 75;
/** In between, they may drift or paddle this far from their rides. */
const ROAMING_M = 250;
/** How far inshore of the furthest ride the water is taken to reach. */
const SHALLOWS_M = 15;
const CELL_M = 50;
/** A longer silence says nothing about where the time was spent. */
const MAX_DROPOUT_S = 120;

const isNear = (place: Vector, others: readonly Vector[], metres: number): boolean =>
  others.some((other) => apart(place, other) <= metres);

/** Where most of the time was spent. */
function longestStay(points: readonly Point[]): Vector {
  const cells = new Map<string, { seconds: number; x: number; y: number }>();
  let most = { seconds: 0, x: 0, y: 0 };
  for (const [{ x, y, t }, next] of pairs(points)) {
    const key = `${Math.round(x / CELL_M)} ${Math.round(y / CELL_M)}`;
    const cell = cells.get(key) ?? { seconds: 0, x: 0, y: 0 };
    const seconds = Math.min(next.t - t, MAX_DROPOUT_S);
    cell.seconds += seconds;
    cell.x += x * seconds;
    cell.y += y * seconds;
    cells.set(key, cell);
    if (cell.seconds > most.seconds) most = cell;
  }
  return { x: most.x / most.seconds, y: most.y / most.seconds };
}

/**
 * Surfers go back to where they took off, and a car or a jog up the beach does not. So the surf runs from
 * the first ride that starts at a peak to the last. `peak` is the busiest one, or else where the surfer waited.
 */
export function atTheBreak(points: readonly Point[], rides: Ride[]): { peak: Vector; rides: Ride[] } {
  const stay = longestStay(points);
  const takeOffs = rides.map(({ from }) => from);
  const ranked = takeOffs.map((place) => ({
    place,
    company: [...takeOffs, stay].filter((other) => other !== place && apart(place, other) <= PEAK_M).length,
  }));
  const atPeaks = ranked.filter(({ company }) => company > 0);
  const peak = atPeaks.toSorted((a, b) => b.company - a.company)[0]?.place ?? stay;
  const isHere = (place: Vector): boolean => apart(place, peak) <= BREAK_M;
  const times = atPeaks.filter(({ place }) => isHere(place)).map(({ place }) => place.t);
  const [first = Infinity, last = -Infinity] = [times[0], times.at(-1)];
  return { peak, rides: rides.filter(({ from }) => isHere(from) && from.t >= first && from.t <= last) };
}

export interface Visit {
  /** Everything recorded from paddling out to coming in. */
  whole: Point[];
  /** The same without any walk up the beach or trip to the car in between. */
  inWater: Point[];
}

export function visitOf(points: readonly Point[], peak: Vector, rides: Ride[], shore: Vector | null): Visit {
  const takeOffs = [peak, ...rides.map(({ from }) => from)];
  const ends = rides.map(({ to }) => to);
  const places = [...takeOffs, ...ends];
  const waterline = shore ? Math.max(...places.map((place) => dot(place, shore))) + SHALLOWS_M : Infinity;
  const isWet = (point: Point): boolean => !shore || dot(point, shore) <= waterline;
  const inLineup = (point: Point): boolean => isWet(point) && isNear(point, takeOffs, LINEUP_M);
  const start = points.find(inLineup)?.t ?? Infinity;
  const end = Math.max(points.findLast(inLineup)?.t ?? -Infinity, ends.at(-1)?.t ?? -Infinity);
  const whole = points.filter(({ t }) => t >= start && t <= end);
  return { whole, inWater: whole.filter((point) => isWet(point) && isNear(point, places, ROAMING_M)) };
}
