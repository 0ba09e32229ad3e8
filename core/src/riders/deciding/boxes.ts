import { median, ramp, sum, within } from '../numbers.ts';
import type { RiderBox } from '../rides.ts';
import type { Shot } from '../trail.ts';
import { endOf, startOf, type Moment, type Run } from './runs.ts';

const BOXES_A_SECOND = 10;
/** A crouching rider's width, as a share of their height. */
const USUAL_WIDTH = 0.75;

/** The box at a sighting. Specks say where the body goes between the detector's looks, which say how it lies around them. */
function boxAt(run: Run, { t, x, y }: Moment): RiderBox {
  const near = within(run, t, 1.5);
  const size = median(within(near, t, 0.7).map((seen) => seen.size));
  const guesses = [
    { weight: 0.02, dx: 0, dy: 0, w: USUAL_WIDTH * size, h: size },
    ...near.flatMap(({ look, ...seen }) => {
      if (!look?.body) return [];
      const { w, h } = look.body;
      const oddness = Math.log(Math.max(w, h) / size) / 0.5;
      const weight = look.person ** 2 / (1 + ((seen.t - t) / 0.25) ** 2) / (1 + oddness ** 4);
      return { weight, dx: look.body.x + w / 2 - seen.x, dy: look.body.y + h / 2 - seen.y, w, h };
    }),
  ];
  const blend = (key: 'dx' | 'dy' | 'w' | 'h'): number =>
    sum(guesses.map((guess) => guess[key] * guess.weight)) / sum(guesses.map(({ weight }) => weight));
  const h = Math.max(blend('h'), 0.7 * blend('w'));
  const w = Math.max(blend('w'), 0.5 * h);
  return { t, x: x + blend('dx') - w / 2, y: y + blend('dy') - h / 2, w, h };
}

function mix(a: RiderBox, b: RiderBox, share: number): RiderBox {
  const part = (key: keyof RiderBox): number => a[key] + (b[key] - a[key]) * share;
  return { t: part('t'), x: part('x'), y: part('y'), w: part('w'), h: part('h') };
}

export const rounded = (value: number): number => Math.round(value * 1e4) / 1e4;

function inFrame({ t, x, y, w, h }: RiderBox, { width, height, area }: Shot): RiderBox {
  const [left, top] = [Math.min(0.99, ramp(x, 0, width)), Math.min(0.99, ramp(y, 0, height))];
  const [right, bottom] = [Math.max(0.01, ramp(x + w, 0, width)), Math.max(0.01, ramp(y + h, 0, height))];
  return {
    t: rounded(t),
    x: rounded(area.x + left * area.w),
    y: rounded(area.y + top * area.h),
    w: rounded((right - left) * area.w),
    h: rounded((bottom - top) * area.h),
  };
}

/** Evenly timed boxes for a run. Where the rider is hidden, they cross in a straight line. */
export function boxesOf(run: Run, shot: Shot): RiderBox[] {
  const known = run.map((moment) => boxAt(run, moment));
  const even: RiderBox[] = [];
  let place = 0;
  for (let tick = 0; tick <= Math.round((endOf(run) - startOf(run)) * BOXES_A_SECOND); tick++) {
    const t = startOf(run) + tick / BOXES_A_SECOND;
    while ((known[place + 1]?.t ?? Infinity) <= t) place++;
    const [before, after = before] = [known[place], known[place + 1]];
    if (before && after)
      even.push(after === before ? before : mix(before, after, ramp(t, before.t, after.t)));
  }
  return even.map((box, at) => {
    const [before, after] = [even[at - 1], even[at + 1]];
    return inFrame(before && after ? mix(box, mix(before, after, 0.5), 0.5) : box, shot);
  });
}

/** From 0 where the frame cuts someone to 1 where they have room around them. */
export const clearOfEdges = ({ x, y, size }: Moment, { width, height }: Shot): number =>
  ramp(Math.min(x, y, width - x, height - y) / Math.min(size, height / 4), 0.5, 1.1);

/** When the rider is largest, clearest and wholly in the frame, away from the take-off and the fall. */
export function bestMomentOf(run: Run, shot: Shot): number {
  const merit = (moment: Moment): number => {
    const { t, size, contrast, look, signs } = moment;
    const isClear =
      0.3 + Math.min(0.7, contrast) + (look?.person ?? 0.7 * signs.person) + signs.boardUnderfoot;
    const isUnderWay = 0.3 + ramp(Math.min(t - startOf(run), endOf(run) - t), 0.2, 1);
    return Math.sqrt(size) * isClear * isUnderWay * (0.3 + clearOfEdges(moment, shot));
  };
  return rounded(run.reduce((best, moment) => (merit(moment) > merit(best) ? moment : best)).t);
}
