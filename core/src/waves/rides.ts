import { apart, dot, heading, pairs, placeAt, type Point, type Vector } from './plane.ts';

// Speeds are in metres a second. Every rule is about metres and seconds, never about a count of fixes,
// because watches record anywhere from every second to every seven.

/** Nobody paddles faster than this for long. */
export const PADDLING = 2.5;
const JOGGING = 4;
const MIN_PEAK = 3.3;
const MAX_SPEED = 15;
/** A top speed beyond this many times a ride's usual one is the watch catching up. */
const MAX_SURGE = 1.5;
const MIN_RIDE_S = 5;
const MAX_RIDE_S = 120;
const MIN_RIDE_M = 29;
/** A cutback or a stall slows a ride for this long without ending it. */
const MAX_LULL_S = 3;
/** A ride this long counts whichever way it heads. GPS error does not wander so far so fast. */
const CLEAR_RIDE_M = 40;
/** The cosine of the widest angle between a lesser ride and the way to the shore. */
const SHOREWARD = -0.1;
/** Nothing but wheels or a sail covers this much ground in three minutes. */
const TRAVEL = { metres: 700, seconds: 180 };

export interface Ride {
  from: Point;
  to: Point;
  distanceM: number;
  topSpeed: number;
}

interface Step {
  from: Point;
  to: Point;
  speed: number;
}

const median = (values: number[]): number => values.sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;

/**
 * A watch that surfaces corrects its position in one jump. The median of the speeds in the seconds around
 * a step takes such a jump out and leaves a ride's speed as it is.
 */
function smoothSteps(points: readonly Point[]): Step[] {
  const speedAt = (t: number): number => apart(placeAt(points, t - 0.5), placeAt(points, t + 0.5));
  return pairs(points).map(([from, to]) => ({
    from,
    to,
    speed: median([-1, 0, 1].map((s) => speedAt((from.t + to.t) / 2 + s))),
  }));
}

/** Jumps stretch the straight line and zigzags the path, so the lesser of the two is believed. */
const covered = ({ from, to, distanceM }: Ride): number => Math.min(distanceM, apart(from, to));

/** Stretches faster than paddling, joined across short lulls unless the surfer turned back. */
function bursts(steps: Step[]): Step[][] {
  const found: Step[][] = [];
  for (const step of steps) {
    if (step.speed < PADDLING) continue;
    const burst = found.at(-1);
    const [first, last] = [burst?.[0], burst?.at(-1)];
    const lullS = step.from.t - (last?.to.t ?? -Infinity);
    const goesOn =
      first &&
      last &&
      lullS <= MAX_LULL_S &&
      (lullS === 0 || dot(heading(first.from, last.to), heading(step.from, step.to)) > 0);
    if (goesOn) burst?.push(step);
    else found.push([step]);
  }
  return found;
}

function asRide(burst: Step[]): Ride | [] {
  const [from, to] = [burst[0]?.from, burst.at(-1)?.to];
  if (!from || !to || to.t - from.t < MIN_RIDE_S || to.t - from.t > MAX_RIDE_S) return [];
  const speeds = burst.map(({ speed }) => speed);
  const usual = median(speeds);
  const topSpeed = Math.min(Math.max(...speeds), usual * MAX_SURGE);
  const distanceM = burst.reduce((sum, step) => sum + step.speed * (step.to.t - step.from.t), 0);
  const ride = { from, to, distanceM, topSpeed };
  return covered(ride) >= MIN_RIDE_M && topSpeed >= MIN_PEAK && usual <= MAX_SPEED ? ride : [];
}

const isPartOfJourney = (points: readonly Point[], { from, to }: Ride): boolean =>
  apart(from, placeAt(points, from.t + TRAVEL.seconds)) > TRAVEL.metres ||
  apart(to, placeAt(points, to.t - TRAVEL.seconds)) > TRAVEL.metres;

/** Everything that moves like a ride, wherever it is and whichever way it heads. */
export const possibleRides = (points: readonly Point[]): Ride[] =>
  bursts(smoothSteps(points))
    .flatMap(asRide)
    .filter((ride) => !isPartOfJourney(points, ride));

/** Waves all run in, lefts and rights alike, while GPS errors point anywhere. Null if the rides do not agree. */
export function shoreDirection(rides: Ride[]): Vector | null {
  const sum = { x: 0, y: 0 };
  let total = 0;
  for (const { from, to } of rides) {
    const [way, weight] = [heading(from, to), Math.min(apart(from, to), 3 * CLEAR_RIDE_M) ** 2];
    sum.x += way.x * weight;
    sum.y += way.y * weight;
    total += weight;
  }
  const origin = { x: 0, y: 0 };
  return rides.length >= 3 && apart(origin, sum) > total / 4 ? heading(origin, sum) : null;
}

/** Where the shore's direction is unknown, a ride must be faster than a jog down the beach. */
export const isWave = (ride: Ride, shore: Vector | null): boolean =>
  shore
    ? covered(ride) >= CLEAR_RIDE_M || dot(heading(ride.from, ride.to), shore) >= SHOREWARD
    : ride.topSpeed >= JOGGING;
