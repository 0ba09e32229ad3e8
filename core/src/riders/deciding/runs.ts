import { median, sum } from '../numbers.ts';
import type { Sighting, Trail } from '../trail.ts';
import { ridingOdds, signsAt, type Signs } from './signs.ts';

export interface Moment extends Sighting {
  signs: Signs;
  /** The odds of riding, times the seconds that the sighting stands for. */
  evidence: number;
  /** The same object for every moment of one trail: when it was in plain view, riding or not. */
  inView: { t: number }[];
}

/** Moments in order, in which one person seems to ride. */
export type Run = Moment[];

/** The evidence that it takes to start a run, or to break one. */
const CHANGE_COST = 0.8;
const LEAST_RUN = 0.35;

export const startOf = (run: Run): number => run[0]?.t ?? 0;
export const endOf = (run: Run): number => run.at(-1)?.t ?? 0;
export const lengthOf = (run: Run): number => endOf(run) - startOf(run);
export const sizeOf = (run: Run): number => median(run.map(({ size }) => size));
export const evidenceOf = (run: Run): number => sum(run.map(({ evidence }) => evidence));

/** The stretches of a trail whose evidence adds up to riding. A short doubt does not break one. */
export function runsIn(trail: Trail): Run[] {
  if (trail.length < 3) return [];
  const stepS = Math.min(...trail.slice(1).map(({ t }, place) => t - (trail[place]?.t ?? 0)));
  const inView: Moment['inView'] = [];
  const moments = trail.map((seen, place): Moment => {
    const signs = signsAt(trail, seen.t);
    if (signs.clear > 0.4) inView.push({ t: seen.t });
    const sinceS = seen.t - (trail[place - 1]?.t ?? seen.t - stepS);
    // A trail with gaps is often one ripple after another, unless it is the detector that keeps it.
    return {
      ...seen,
      signs,
      inView,
      evidence: ridingOdds(signs) * Math.min(signs.person > 0.3 ? sinceS : stepS, 0.3),
    };
  });
  const runs: Run[] = [];
  let [first, last, total, best] = [0, 0, 0, 0];
  const close = (next: number): void => {
    if (best >= LEAST_RUN) runs.push(moments.slice(first, last + 1));
    [first, total, best] = [next, 0, 0];
  };
  moments.forEach(({ evidence }, place) => {
    total += evidence;
    if (total > best) [best, last] = [total, place];
    if (total <= 0 || total < best - CHANGE_COST) close(place + 1);
  });
  close(0);
  return runs;
}
