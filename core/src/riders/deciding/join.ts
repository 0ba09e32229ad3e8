import { mean, ramp, sum, within } from '../numbers.ts';
import type { Shot } from '../trail.ts';
import { endOf, evidenceOf, sizeOf, startOf, type Moment, type Run } from './runs.ts';

const LONGEST_HIDDEN_S = 3.5;
/** A trail that loses its rider strays onto ripples for about this long. */
const STRAY_END_S = 0.45;

function edgeOf(moments: Run): { size: number; tone: number; person: number; dx: number } {
  const [first, last] = [moments[0], moments.at(-1)];
  return {
    size: sizeOf(moments),
    tone: mean(moments.map(({ tone }) => tone)),
    person: mean(moments.map(({ signs }) => signs.person)),
    dx: first && last && last.t > first.t ? (last.x - first.x) / (last.t - first.t) : 0,
  };
}

function secondsInView({ inView }: Moment, fromS: number, untilS: number): number {
  const times = within(inView, (fromS + untilS) / 2, (untilS - fromS) / 2).map(({ t }) => t);
  return sum(times.slice(1).map((t, place) => Math.min(0.2, t - (times[place] ?? t))));
}

/** The evidence that it costs to follow `earlier` until `handoverS`, and to take `later` for the same rider after it. */
function costOfHandover(earlier: Run, later: Run, handoverS: number, shot: Shot): number {
  const [before, after] = [earlier.filter(({ t }) => t <= handoverS), later.filter(({ t }) => t > handoverS)];
  const [from, to] = [before.at(-1), after[0]];
  if (!from || !to) return Infinity;
  const hiddenS = to.t - from.t;
  const [a, b] = [edgeOf(before.slice(-10)), edgeOf(after.slice(0, 10))];
  // A camera that follows keeps them in place; before a still one they carry on.
  const across = Math.min(
    ...[0, a.dx, (a.dx + b.dx) / 2].map((dx) => Math.abs(to.x - from.x - dx * hiddenS)),
  );
  const size = Math.max(a.size, b.size);
  const stray =
    Math.hypot(across, 1.5 * (to.y - from.y)) / (1.3 * size + hiddenS * (1.2 * size + 0.06 * shot.height));
  const resized = Math.abs(Math.log(a.size / b.size));
  // Two runs that could each be a whole ride lose little by staying apart, and may be two people's.
  const mostStray = 1.2 - 0.35 * ramp(Math.min(evidenceOf(before), evidenceOf(after)), 3, 5);
  const arePeople = ramp(Math.min(a.person, b.person), 0.15, 0.4);
  if (stray > mostStray || resized * ramp(hiddenS, 0, 0.6) > 1.1 - 0.35 * arePeople) return Infinity;
  // Someone who is seen to stop, or to wait for their wave somewhere else, was not in a barrel meanwhile.
  const seenS = secondsInView(from, from.t, to.t) + secondsInView(to, from.t, to.t);
  if (from.inView !== to.inView && hiddenS > 1 && stray > 0.4 && seenS > 0.75) return Infinity;
  const leftOut = evidenceOf(earlier) - evidenceOf(before) + evidenceOf(later) - evidenceOf(after);
  const doubt = 0.25 * hiddenS + 0.7 * stray ** 2 + 0.4 * resized + 0.4 * Math.abs(a.tone - b.tone);
  // Most of the doubt is whether a short run is anyone at all.
  return Math.max(0, leftOut) + doubt * (1 - 0.5 * arePeople);
}

interface Link {
  run: Run;
  evidence: number;
  ways: Way[];
  /** The best chain that ends with this run. */
  total: number;
  way?: Way;
  isUsed: boolean;
}

interface Way {
  from: Link;
  handoverS: number;
  cost: number;
}

function waysTo(later: Run, links: Link[], shot: Shot): Way[] {
  return links
    .filter(
      ({ run }) => startOf(later) - endOf(run) <= LONGEST_HIDDEN_S && endOf(later) > endOf(run) - STRAY_END_S,
    )
    .flatMap((from) =>
      [endOf(from.run), endOf(from.run) - STRAY_END_S, startOf(later) - 0.001].map((handoverS) => ({
        from,
        handoverS,
        cost: costOfHandover(from.run, later, handoverS, shot),
      })),
    )
    .filter(({ cost }) => cost < Infinity);
}

/** Where the chain has a gap, the spare run that keeps close to its line is the same rider, seen in part. */
function withGapsFilled(chain: Run, runs: Run[]): Run {
  return chain.flatMap((to, place) => {
    const from = chain[place - 1];
    if (!from || to.t - from.t < 0.25) return to;
    const isOnTheWay = ({ t, x, y }: Moment): boolean => {
      const share = (t - from.t) / (to.t - from.t);
      const apart = Math.hypot(x - from.x - share * (to.x - from.x), y - from.y - share * (to.y - from.y));
      return share > 0 && share < 1 && apart < 1.5 * Math.max(from.size, to.size);
    };
    const merit = (part: Run): number =>
      sum(part.map(({ contrast, look }) => contrast + (look?.person ?? 0)));
    const [filling = []] = runs
      .filter((run) => startOf(run) < to.t && endOf(run) > from.t)
      .map((run) => run.filter(isOnTheWay))
      .sort((a, b) => merit(b) - merit(a));
    return [...filling, to];
  });
}

/** Joins one shot's runs into whole rides across barrels and spray, strongest first, using each run once. */
export function joinRuns(runs: Run[], shot: Shot): Run[] {
  let links: Link[] = [];
  for (const run of [...runs].sort((a, b) => startOf(a) - startOf(b)))
    links.push({ run, evidence: evidenceOf(run), ways: waysTo(run, links, shot), total: 0, isUsed: false });
  const joined: Run[] = [];
  while (links.length > 0) {
    for (const link of links) {
      [link.total, link.way] = [link.evidence, undefined];
      for (const way of link.ways) {
        const total = way.from.total - way.cost + link.evidence;
        if (!way.from.isUsed && total > link.total) [link.total, link.way] = [total, way];
      }
    }
    let link: Link | undefined = links.reduce((best, one) => (one.total > best.total ? one : best));
    let [chain, untilS]: [Run, number] = [[], Infinity];
    for (; link; link = link.way?.from) {
      const fromS = link.way?.handoverS ?? -Infinity;
      chain = [...link.run.filter(({ t }) => t > fromS && t <= untilS), ...chain];
      [untilS, link.isUsed] = [Math.min(untilS, fromS), true];
    }
    links = links.filter(({ isUsed }) => !isUsed);
    joined.push(withGapsFilled(chain, runs));
  }
  return joined;
}
