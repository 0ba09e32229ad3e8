import { sharedArea, type Rect } from '../picture.ts';
import { WATERY_STEPS, type Plane } from './planes.ts';

/** Something compact that is darker or warmer than the water on every side: perhaps a person. */
export interface Speck extends Rect {
  /** Against the side that is most like it, as the logarithm of a ratio. */
  contrast: number;
}

/** Means are kept as whole numbers, this many to a step of the plane, which are quicker to search. */
const FINENESS = 16;
const LEAST_CONTRAST = Math.round(0.1 * WATERY_STEPS * FINENESS);
const MOST_SPECKS = 32;
/** In cells. Finer specks are mostly noise. */
const FINEST_STEP = 1.4;

let scratch = new Int16Array(0);

/** The means of boxes two steps wide and three tall, one step apart. */
function boxMeans({ width, height, sums }: Plane, step: number): [Int16Array, number, number] {
  const columns = Math.max(0, Math.floor(width / step) - 1);
  const rows = Math.max(0, Math.floor(height / step) - 2);
  if (scratch.length < columns * rows) scratch = new Int16Array(columns * rows);
  const means = scratch;
  const edges = new Int32Array(Math.max(columns, rows) + 3).map((_, place) => place * step);
  for (let row = 0; row < rows; row++) {
    const top = (edges[row] ?? 0) * (width + 1);
    const bottom = (edges[row + 3] ?? 0) * (width + 1);
    const tall = (edges[row + 3] ?? 0) - (edges[row] ?? 0);
    for (let column = 0; column < columns; column++) {
      const left = edges[column] ?? 0;
      const right = edges[column + 2] ?? 0;
      const sum =
        (sums[bottom + right] ?? 0) -
        (sums[bottom + left] ?? 0) -
        (sums[top + right] ?? 0) +
        (sums[top + left] ?? 0);
      means[row * columns + column] = (FINENESS * sum) / (tall * (right - left));
    }
  }
  return [means, columns, rows];
}

/** The places that are lower than their neighbours, and well below the water to their left and right. */
function hollowsIn(means: Int16Array, columns: number, rows: number): number[] {
  const hollows: number[] = [];
  for (let row = 3; row < rows - 3; row++) {
    const end = (row + 1) * columns - 3;
    for (let at = row * columns + 3; at < end; at++) {
      const own = means[at] ?? 0;
      const enough = own + LEAST_CONTRAST;
      if ((means[at - 3] ?? 0) < enough || (means[at + 3] ?? 0) < enough) continue;
      if ((means[at - 1] ?? 0) < own || (means[at + 1] ?? 0) < own) continue;
      if ((means[at - columns] ?? 0) >= own && (means[at + columns] ?? 0) >= own) hollows.push(at);
    }
  }
  return hollows;
}

function addSpecks(plane: Plane, step: number, specks: Speck[]): void {
  const [means, columns, rows] = boxMeans(plane, step);
  const down = 3 * columns;
  // Straight below is left out: a rider's reflection is there.
  const sides = [-3, 3, -down, -down - 2, -down + 2, down - 2, down + 2];
  for (const at of hollowsIn(means, columns, rows)) {
    const rise = (offset: number): number => (means[at + offset] ?? 0) - (means[at] ?? 0);
    const least = sides.reduce((lowest, side) => Math.min(lowest, rise(side)), Infinity);
    if (least < LEAST_CONTRAST) continue;
    const nudge = (offset: number): number =>
      (rise(-offset) - rise(offset)) / (2 * (rise(-offset) + rise(offset)) || 1);
    const x = (at % columns) + 1 + nudge(1);
    const y = Math.floor(at / columns) + 1.5 + nudge(columns);
    const contrast = least / FINENESS / WATERY_STEPS;
    specks.push({ x: (x - 1.6) * step, y: (y - 2.3) * step, w: 3.2 * step, h: 4.6 * step, contrast });
  }
}

/** The clearest specks of every size from six cells to nearly half of the frame, clearest first. */
export function findSpecks(watery: Plane): Speck[] {
  const side = Math.min(watery.width, watery.height);
  const found: Speck[] = [];
  for (let step = FINEST_STEP; step < side / 10; step *= Math.SQRT2) addSpecks(watery, step, found);
  // A limb has more contrast than the body that it belongs to, so size counts too.
  const merit = ({ contrast, h }: Speck): number => contrast * h ** 0.35;
  const kept: Speck[] = [];
  for (const speck of found.sort((a, b) => merit(b) - merit(a))) {
    // A much smaller one is kept: it may be a rider on a dark wave face.
    const isPart = (other: Speck): boolean =>
      other.h < 3.5 * speck.h &&
      sharedArea(speck, other) > 0.3 * Math.min(speck.w * speck.h, other.w * other.h);
    if (!kept.some(isPart) && kept.push(speck) === MOST_SPECKS) break;
  }
  return kept;
}
