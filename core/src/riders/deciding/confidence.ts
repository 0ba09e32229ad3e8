import { mean, quantile, ramp } from '../numbers.ts';
import type { Shot } from '../trail.ts';
import { clearOfEdges } from './boxes.ts';
import { evidenceOf, lengthOf, sizeOf, type Run } from './runs.ts';
import { standsOnBoard } from './signs.ts';

export const SHORTEST_RIDE_S = 1.2;
/** More of the same proves no more: a rock stands in the surf all day. */
const MOST_EVIDENCE = 10;

/** White water beside someone is not enough, since waders have that. A rider also travels, or stands on a board. */
function proofOfRiding(run: Run, { height }: Shot): number {
  const signs = run.map((moment) => moment.signs);
  const high = (sign: 'speed' | 'wake'): number =>
    quantile(
      signs.map((each) => each[sign]),
      0.75,
    );
  const travels = ramp(high('speed'), 0.4, 1.4) * ramp(high('wake'), 0.1, 0.24);
  // In slow motion nobody is fast, but a rider still gets far.
  const bodiesCovered = mean(signs.map(({ speed }) => Math.max(0, speed - 0.15))) * lengthOf(run);
  const getsFar = ramp(bodiesCovered, 1.5, 6) * ramp(high('wake'), 0.35, 0.55);
  // Sitting up on a board looks much like standing on it, above all from afar, so that takes more white water.
  const distance = 0.15 * ramp(sizeOf(run) / height, 0.2, 0.06);
  const stands = ramp(mean(signs.map(standsOnBoard)), 0.1, 0.6) * ramp(high('wake') - distance, 0.2, 0.38);
  return Math.max(travels, getsFar, stands);
}

/**
 * Whether what the detector does not take for a person may still be one. It would know a large one. And a rock or
 * a post seems to travel when surf rushes past it, but keeps its exact place in the picture.
 */
function mayBePerson(run: Run, { height }: Shot): number {
  const size = sizeOf(run);
  const spread = (values: number[]): number => quantile(values, 0.9) - quantile(values, 0.1);
  const roams = Math.hypot(spread(run.map(({ x }) => x)), spread(run.map(({ y }) => y))) / size;
  return ramp(roams, 0.4, 1.2) * (run.some(({ look }) => look) ? ramp(size / height, 0.18, 0.1) : 1);
}

/** From 0 to 1: how surely a whole joined run is a ride. */
export function confidenceOf(run: Run, shot: Shot): number {
  if (lengthOf(run) < SHORTEST_RIDE_S) return 0;
  const isPerson = ramp(
    quantile(
      run.map(({ signs }) => signs.person),
      0.8,
    ),
    0.03,
    0.3,
  );
  // A filmer does not leave their rider at the edge.
  const framed = 0.3 + 0.7 * ramp(mean(run.map((moment) => clearOfEdges(moment, shot))), 0, 0.6);
  const evidence =
    Math.min(MOST_EVIDENCE, evidenceOf(run)) *
    framed *
    proofOfRiding(run, shot) ** 2 *
    Math.max(isPerson, mayBePerson(run, shot));
  const needed = 4.5 - 2.3 * isPerson;
  return evidence ** 2 / (evidence ** 2 + needed ** 2);
}
