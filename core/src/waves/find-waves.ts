import type { Position } from '../common/index.ts';
import { MAX_MANUAL_SESSION_MS } from '../sessions/index.ts';
import type { Fix } from './fixes.ts';
import { apart, fromPlane, pairs, placeAt, speedBetween, toPlane, type Point } from './plane.ts';
import type { TrackProblem } from './problems.ts';
import { PADDLING, possibleRides, isWave, shoreDirection, type Ride } from './rides.ts';
import { atTheBreak, visitOf } from './water.ts';

const MIN_TRACK_S = 120;
/** Watches that save power take a fix at least this often. */
const LONGEST_STEP_S = 8;
/** Surfs spend under a sixth of their time faster than paddling; runs, rides and windsurfs nearly a third or more. */
const MAX_FAST_SHARE = 0.25;
/** More than twelve hours could hold. */
const MAX_RIDES = 1000;
/** With fewer waves or less time than this, a stop on a run could pass for a surf. */
const CONVINCING = { waves: 3, seconds: 600 };
/** A swimmer or a walker is this much further on after this long, most of the time. */
const ONWARD = { metres: 120, seconds: 300, share: 0.6 };

export interface FoundWave {
  startAt: number;
  endAt: number;
  distanceM: number;
  topSpeedKmh: number;
}

export interface Surf {
  startAt: number;
  endAt: number;
  /** Where the surfer mostly took off, or else waited. */
  peak: Position;
  shoreDeg: number | null;
  /** Only those in the water. */
  fixes: Fix[];
  waves: FoundWave[];
}

/** Some exports repeat a position each second until the next real fix, which would turn a ride into hops. */
function withoutRepeats(points: Point[]): Point[] {
  if (pairs(points).filter(([from, to]) => apart(from, to) === 0).length < points.length / 3) return points;
  let since = 0;
  return points.filter((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    if (!before || apart(before, point) > 0) since = point.t;
    // The end of a longer stillness is kept, since that is when the surfer moved off.
    return since === point.t || !after || (apart(point, after) > 0 && point.t - since >= LONGEST_STEP_S);
  });
}

const lengthS = (points: readonly Point[]): number => (points.at(-1)?.t ?? 0) - (points[0]?.t ?? 0);

function shareOfTime(points: readonly Point[], holds: (from: Point, to: Point) => boolean): number {
  const seconds = pairs(points).reduce((sum, [from, to]) => sum + (holds(from, to) ? to.t - from.t : 0), 0);
  return seconds / lengthS(points);
}

function otherSport(points: readonly Point[], waves: number): TrackProblem | null {
  if (shareOfTime(points, (from, to) => speedBetween(from, to) > PADDLING) > MAX_FAST_SHARE)
    return 'too_fast';
  const movesOn = (from: Point): boolean =>
    apart(from, placeAt(points, from.t + ONWARD.seconds)) > ONWARD.metres;
  return waves < CONVINCING.waves && shareOfTime(points, movesOn) > ONWARD.share ? 'never_waits' : null;
}

const asWave = ({ from, to, distanceM, topSpeed }: Ride): FoundWave => ({
  startAt: from.fix.at,
  endAt: to.fix.at,
  distanceM: Math.round(distanceM),
  topSpeedKmh: Math.round(topSpeed * 36) / 10,
});

/** The surf in a recording, from its positions alone. The fixes are in time order, no two at one time. */
export function findWaves(fixes: readonly Fix[]): Surf | TrackProblem {
  const origin = fixes[fixes.length >> 1];
  if (!origin) return 'no_positions';
  const points = withoutRepeats(fixes.map((fix) => ({ ...toPlane(origin, fix), t: fix.at / 1000, fix })));
  if (lengthS(points) < MIN_TRACK_S) return 'track_too_short';
  const possible = possibleRides(points);
  if (possible.length > MAX_RIDES) return 'too_fast';
  const { peak, rides } = atTheBreak(points, possible);
  const shore = shoreDirection(rides);
  const waves = rides.filter((ride) => isWave(ride, shore));
  const { whole, inWater } = visitOf(points, peak, waves, shore);

  // A convincing surf is judged by itself, so that a long drive home does not make it a bike ride.
  const convincing = waves.length >= CONVINCING.waves || lengthS(whole) >= CONVINCING.seconds;
  const problem = otherSport(convincing ? whole : points, waves.length);
  if (problem) return problem;
  // With no wave to show where the sea is, a small part of a long recording could as well be a stop at home.
  if (waves.length === 0 && lengthS(whole) < lengthS(points) / 3) return 'never_waits';
  const [first, last] = [inWater[0], inWater.at(-1)];
  if (!first || !last || lengthS(inWater) < MIN_TRACK_S) return 'track_too_short';
  if (last.fix.at - first.fix.at > MAX_MANUAL_SESSION_MS) return 'track_too_long';
  return {
    startAt: first.fix.at,
    endAt: last.fix.at,
    peak: fromPlane(origin, peak),
    shoreDeg: shore && Math.round((Math.atan2(shore.x, shore.y) * 180) / Math.PI + 360) % 360,
    fixes: inWater.map(({ fix }) => fix),
    waves: waves.map(asWave),
  };
}
