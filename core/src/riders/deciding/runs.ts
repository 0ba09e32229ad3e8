import { mean, median, sum } from '../numbers.ts';
import type { Shot, Sighting, Trail } from '../trail.ts';
import { ridingOdds, signsAt, type Signs } from './signs.ts';

export interface Moment extends Sighting {
  signs: Signs;
  /** The odds of riding, times the seconds that the sighting stands for. */
  evidence: number;
}

/** Moments in order, in which one person seems to ride. */
export type Run = Moment[];

/** The evidence that it takes to start a run, or to break one. */
const CHANGE_COST = 0.8;
const LEAST_RUN = 0.35;
const LONGEST_HIDDEN_S = 3.5;
/** Two trails of one person can overlap while one hands over to the other. */
const HANDOVER_S = 0.6;

export const startOf = (run: Run): number => run[0]?.t ?? 0;
export const endOf = (run: Run): number => run.at(-1)?.t ?? 0;
export const evidenceOf = (run: Run): number => sum(run.map(({ evidence }) => evidence));

/** The stretches of a trail whose evidence adds up to riding. A short doubt does not break one. */
export function runsIn(trail: Trail): Run[] {
  if (trail.length < 3) return [];
  const stepS = Math.min(...trail.slice(1).map(({ t }, place) => t - (trail[place]?.t ?? 0)));
  const moments = trail.map((seen, place): Moment => {
    const signs = signsAt(trail, place);
    const sinceS = seen.t - (trail[place - 1]?.t ?? seen.t - stepS);
    // A trail with gaps is often one ripple after another, unless it is the detector that keeps it.
    return {
      ...seen,
      signs,
      evidence: ridingOdds(signs) * (signs.person > 0.3 ? sinceS : Math.min(stepS, 0.25)),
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

function edgeOf(moments: Run): { size: number; tone: number; dx: number } {
  const [first, last] = [moments[0], moments.at(-1)];
  return {
    size: median(moments.map(({ size }) => size)),
    tone: mean(moments.map(({ tone }) => tone)),
    dx: first && last && last.t > first.t ? (last.x - first.x) / (last.t - first.t) : 0,
  };
}

/** The evidence that it costs to believe that `later` is the rider of `earlier`, out of the barrel or the spray. */
function costOfJoining(earlier: Run, later: Run, shot: Shot): number {
  const from = earlier.at(-1);
  if (!from || startOf(later) - from.t > LONGEST_HIDDEN_S || endOf(later) <= from.t) return Infinity;
  if (startOf(later) <= startOf(earlier)) return Infinity;
  const place = later.findIndex(({ t }) => t > from.t);
  const to = later[place];
  if (!to) return Infinity;
  const hiddenS = to.t - from.t;
  const [a, b] = [edgeOf(earlier.slice(-10)), edgeOf(later.slice(place, place + 10))];
  // A camera that follows keeps them in place; before a still one they carry on.
  const across = Math.min(
    ...[0, a.dx, (a.dx + b.dx) / 2].map((dx) => Math.abs(to.x - from.x - dx * hiddenS)),
  );
  const size = Math.max(a.size, b.size);
  const stray =
    Math.hypot(across, 1.5 * (to.y - from.y)) / (1.3 * size + hiddenS * (1.2 * size + 0.06 * shot.height));
  const resized = Math.abs(Math.log(a.size / b.size));
  if (stray > 1.2 || resized > 1.1) return Infinity;
  const twice = from.t - startOf(later) > HANDOVER_S ? 0.3 : 0;
  const countedTwice = Math.max(0, evidenceOf(later.slice(0, place)));
  return (
    countedTwice + twice + 0.2 * hiddenS + 0.7 * stray ** 2 + 0.4 * resized + 0.4 * Math.abs(a.tone - b.tone)
  );
}

/** Joins one shot's runs into whole rides, strongest first, using each run once. */
export function joinRuns(runs: Run[], shot: Shot): Run[] {
  const sorted = [...runs].sort((a, b) => startOf(a) - startOf(b));
  const links = sorted.map((run) => ({ run, own: evidenceOf(run), total: 0, isUsed: false, from: -1 }));
  const ways = sorted.map((later, place) =>
    sorted.slice(0, place).flatMap((earlier, from) => {
      const cost = costOfJoining(earlier, later, shot);
      return cost < Infinity ? { from, cost } : [];
    }),
  );
  const joined: Run[] = [];
  for (;;) {
    let best: (typeof links)[number] | undefined;
    for (const [place, link] of links.entries()) {
      if (link.isUsed) continue;
      Object.assign(link, { total: link.own, from: -1 });
      for (const { from, cost } of ways[place] ?? []) {
        const total = links[from]?.isUsed === false ? links[from].total - cost + link.own : 0;
        if (total > link.total) Object.assign(link, { total, from });
      }
      if (!best || link.total > best.total) best = link;
    }
    if (!best) return joined;
    let whole: Run = [];
    for (let link: typeof best | undefined = best; link; link = links[link.from]) {
      link.isUsed = true;
      const handoverS = endOf(link.run);
      whole = [...link.run, ...whole.filter(({ t }) => t > handoverS)];
    }
    joined.push(whole);
  }
}
