import { mean, quantile, ramp, within } from '../numbers.ts';
import { SURE_RIDE, type OtherRide, type Riders } from '../rides.ts';
import type { Shot } from '../trail.ts';
import { bestMomentOf, boxesOf, clearOfEdges, rounded } from './boxes.ts';
import { joinRuns } from './join.ts';
import { endOf, evidenceOf, startOf, type Run } from './runs.ts';
import { standsOnBoard } from './signs.ts';

const SHORTEST_RIDE_S = 1.2;
/** What is left of a ride after the main one ends is worth turning to if it lasts this long. */
const SHORTEST_REST_S = 2.5;

const lengthOf = (run: Run): number => endOf(run) - startOf(run);

/**
 * White water beside something is not enough: rocks and waders have that. A rider also travels, or is seen to stand
 * on a board. And what the detector never takes for a person has to do so for longer.
 */
export function confidenceOf(run: Run, shot: Shot): number {
  const signs = run.map((moment) => moment.signs);
  const travels = ramp(
    quantile(
      signs.map(({ speed }) => speed),
      0.75,
    ),
    0.4,
    1.4,
  );
  const stands = ramp(mean(signs.map(standsOnBoard)), 0.1, 0.6);
  const isPerson = ramp(
    quantile(
      signs.map(({ person }) => person),
      0.8,
    ),
    0.03,
    0.3,
  );
  const wake = quantile(
    signs.map((each) => each.wake),
    0.75,
  );
  // Sitting up on a board looks much like standing on it, so that takes more white water.
  const proof = Math.max(travels * ramp(wake, 0.1, 0.24), stands * ramp(wake, 0.2, 0.38));
  // A filmer does not leave their rider at the edge.
  const framed = 0.3 + 0.7 * mean(run.map((moment) => clearOfEdges(moment, shot)));
  const evidence = evidenceOf(run) * framed * proof ** 2;
  const needed = 4.5 - 2.3 * isPerson;
  return lengthOf(run) < SHORTEST_RIDE_S ? 0 : evidence ** 2 / (evidence ** 2 + needed ** 2);
}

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
