import { mean, median, ramp, within } from '../numbers.ts';
import type { Look, Shift, Sighting, Trail } from '../trail.ts';

/** What a moment of a trail shows, read over the second or two around it. Lengths are in bodies, so no zoom changes them. */
export interface Signs {
  /** From 0 to 1: how surely something stands out there. */
  clear: number;
  /** Bodies a second, against the water. */
  speed: number;
  wake: number;
  churn: number;
  tint: number;

  /** The detector's mean scores. */
  person: number;
  boardUnderfoot: number;
  boardCarried: number;
  /** Height over width, where the detector is sure enough to tell. */
  posture: number | null;
}

/** In cells a second. */
const SPEED_NOISE = 3;
/** In cells. A smaller speck is more often the head and shoulders of someone sitting than a whole body. */
const LEAST_BODY = 15;
const NEAR_S = 0.65;
/** The detector looks less often than specks are found. */
const LOOKS_NEAR_S = 0.95;

function speedAgainst(near: Trail, water: 'flow' | 'pan'): number {
  const steps = near.flatMap((seen, place): Shift[] => {
    const [earlier, drift] = [near[place - 1], seen.around?.[water]];
    if (!earlier || !drift) return [];
    const elapsedS = seen.t - earlier.t;
    return [
      { dx: (seen.x - earlier.x) / elapsedS - drift.dx, dy: (seen.y - earlier.y) / elapsedS - drift.dy },
    ];
  });
  if (steps.length < 3) return 0;
  // Swell lifts everyone, but only a rider drops down its face for long.
  const drop = Math.max(0, median(steps.map(({ dy }) => dy)));
  return (
    Math.max(0, Math.hypot(median(steps.map(({ dx }) => dx)), 0.6 * drop) - SPEED_NOISE) /
    Math.max(LEAST_BODY, median(near.map(({ size }) => size)))
  );
}

export function signsAt(trail: Trail, t: number): Signs {
  const near = within(trail, t, NEAR_S);
  const arounds = near.flatMap(({ around }) => around ?? []);
  const churn = median(arounds.map((around) => around.churn));
  const looks = within(trail, t, LOOKS_NEAR_S).flatMap(({ look }) => look ?? []);
  const score = (pick: (look: Look) => number): number => mean(looks.map(pick));
  const shapes = looks.flatMap(({ person, body }) => (body && person > 0.4 ? body.h / body.w : []));
  const clearness = ({ contrast, clutter, look }: Sighting): number =>
    Math.max(ramp(contrast / clutter, 1.3, 2.6), ramp(look?.person ?? 0, 0.15, 0.45));
  return {
    clear: Math.max(
      mean(within(trail, t, 0.25).map(clearness)),
      0.8 *
        ramp(
          score(({ person }) => person),
          0.25,
          0.6,
        ),
    ),
    // Either measure of the water can be fooled, by a passing wave or by a blank sky, but seldom both.
    // Where no texture lasts, there is nothing to measure against.
    speed: Math.min(speedAgainst(near, 'flow'), speedAgainst(near, 'pan')) * ramp(churn, 0.83, 0.72),
    wake: median(near.flatMap(({ wake }) => wake ?? [])),
    churn,
    tint: median(arounds.map(({ tint }) => tint)),

    person: score(({ person }) => person),
    boardUnderfoot: score(({ boardUnderfoot }) => boardUnderfoot),
    boardCarried: score(({ boardCarried }) => boardCarried),
    posture: shapes.length > 0 ? median(shapes) : null,
  };
}

export const standsOnBoard = ({ posture, boardUnderfoot }: Signs): number =>
  ramp(posture ?? 0, 0.85, 1.2) * ramp(boardUnderfoot, 0.005, 0.05);

/** For riding when above 0, and against it when below, from -2 to 2. */
export function ridingOdds(signs: Signs): number {
  const { clear, speed, wake, churn, tint, person, boardUnderfoot, boardCarried, posture } = signs;
  // Nobody surfs as fast as a bird flies, or as a trail leaps from ripple to ripple.
  const travels = ramp(speed, 0.7, 2.8) * ramp(speed, 16, 10);
  const inFavour =
    2.8 * ramp(wake, 0.1, 0.44) +
    0.6 * ramp(wake, 0.5, 0.75) +
    1.5 * travels * ramp(wake, 0.04, 0.13) +
    0.9 * standsOnBoard(signs);
  const lies = posture === null ? 0 : ramp(posture, 1, 0.7) * (1 - travels);
  const carriesBoard = ramp(boardCarried - boardUnderfoot, 0.12, 0.4);
  // Glassy water and slow motion hold as still as sand, but keep the sea's colour.
  const onLand = ramp(churn, 0.33, 0.2) * (1 - 0.8 * ramp(tint, 0.2, 0.5));
  // Where the detector sees someone this well, it would see a board too.
  const onFoot = ramp(person, 0.5, 0.75) * ramp(boardUnderfoot, 0.02, 0) * ramp(posture ?? 0, 1.6, 2.3);
  const odds = inFavour - 1.5 - 1.5 * lies - 1.5 * onFoot - 3 * carriesBoard - 4 * onLand;
  return Math.max(-2, Math.min(odds, 4 * clear - 2));
}
