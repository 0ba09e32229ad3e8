import { mean, within } from '../numbers.ts';
import { SURE_RIDE, type OtherRide, type Riders } from '../rides.ts';
import type { Shot } from '../trail.ts';
import { bestMomentOf, boxesOf, rounded } from './boxes.ts';
import { confidenceOf, SHORTEST_RIDE_S } from './confidence.ts';
import { joinRuns } from './join.ts';
import { endOf, evidenceOf, lengthOf, sizeOf, startOf, type Run } from './runs.ts';

/** What is left of a ride after the main one ends is worth turning to if it lasts this long. */
const SHORTEST_REST_S = 2.5;

/** The filmer's choice shows: their rider stays in the picture, near its middle. */
function claimOf(run: Run, shot: Shot): number {
  return (
    evidenceOf(run) * confidenceOf(run, shot) * (1 - mean(run.map(({ x }) => Math.abs(x / shot.width - 0.5))))
  );
}

/** A limb, a board or a reflection keeps to its owner. */
function shadows(run: Run, owner: Run): boolean {
  const together = run.flatMap(({ t, x, y }) =>
    within(owner, t, 0.15).map((seen) =>
      Number(Math.abs(x - seen.x) < seen.size && Math.abs(y - seen.y - seen.size / 2) < 1.5 * seen.size),
    ),
  );
  return mean(together) > 0.5;
}

function rideOf(run: Run, confidence: number, shot: Shot): OtherRide {
  const [startS, endS] = [rounded(startOf(run)), rounded(endOf(run))];
  return {
    startS,
    endS,
    bestS: bestMomentOf(run, shot),
    confidence: rounded(confidence),
    boxes: boxesOf(run, shot),
  };
}

/** Decides who rides when, from the runs of one shot. */
export function decideRides(runs: Run[], shot: Shot): Riders {
  const sure = joinRuns(runs, shot)
    .map((run) => ({ run, confidence: confidenceOf(run, shot), claim: claimOf(run, shot) }))
    .filter(({ confidence }) => confidence >= SURE_RIDE)
    .sort((a, b) => b.claim - a.claim);
  const [main, others]: [OtherRide[], OtherRide[]] = [[], []];
  const people: Run[] = [];
  for (const { run, confidence } of sure) {
    const rivals = people.filter((other) => startOf(other) <= endOf(run) && endOf(other) >= startOf(run));
    // People on one wave are about one size. Someone far smaller is out the back, sliding by as the camera pans.
    if (rivals.some((other) => sizeOf(other) > 2.4 * sizeOf(run))) continue;
    const isShadow = rivals.some((other) => shadows(run, other));
    people.push(run);
    for (const { isFree, part } of splitBy(run, main)) {
      const isWhole = part.length === run.length;
      if (isFree && (isWhole || lengthOf(part) >= (isShadow ? SHORTEST_RIDE_S : SHORTEST_REST_S)))
        main.push(rideOf(part, confidence, shot));
      else if (!isFree && !isShadow && lengthOf(part) >= SHORTEST_RIDE_S)
        others.push(rideOf(part, confidence, shot));
    }
  }
  for (const rides of [main, others]) rides.sort((a, b) => a.startS - b.startS);
  return {
    rides: main.map(({ startS, endS, bestS, confidence }) => ({ startS, endS, bestS, confidence })),
    boxes: main.flatMap(({ boxes }) => boxes),
    others,
  };
}

/** Cuts a run into the parts that fall outside these rides and the parts that fall inside. */
function splitBy(run: Run, rides: OtherRide[]): { isFree: boolean; part: Run }[] {
  const parts: { isFree: boolean; part: Run }[] = [];
  let lastS = startOf(run);
  for (const moment of run) {
    const t = rounded(moment.t);
    const isFree = !rides.some(({ startS, endS }) => startS <= t && endS >= lastS);
    if (parts.at(-1)?.isFree !== isFree) parts.push({ isFree, part: [] });
    parts.at(-1)?.part.push(moment);
    lastS = t;
  }
  return parts;
}
