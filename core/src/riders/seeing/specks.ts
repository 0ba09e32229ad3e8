import { sharedArea, type Rect } from '../picture.ts';
import { WATERY_STEPS, type Plane } from './planes.ts';

/** Something compact that is darker or warmer than the water on every side: perhaps a person. */
export interface Speck extends Rect {
  /** Against the side that is most like it, as the logarithm of a ratio. */
  contrast: number;
}

const LEAST_CONTRAST = 0.1 * WATERY_STEPS;
const MOST_SPECKS = 16;
/** In cells. Finer specks are mostly noise. */
const FINEST_STEP = 1.4;

let scratch = new Float32Array(0);

/** The means of boxes two steps wide and three tall, one step apart. */
function boxMeans({ width, height, sums }: Plane, step: number): [Float32Array, number, number] {
  const [columns, rows] = [Math.floor(width / step) - 1, Math.floor(height / step) - 2];
  if (scratch.length < columns * rows) scratch = new Float32Array(columns * rows);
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
      means[row * columns + column] = sum / (tall * (right - left));
    }
  }
  return [means, columns, rows];
}

function addSpecks(plane: Plane, step: number, specks: Speck[]): void {
  const [means, columns, rows] = boxMeans(plane, step);
  for (let row = 3; row < rows - 3; row++) {
    for (let column = 3; column < columns - 3; column++) {
      const at = row * columns + column;
      const own = means[at] ?? 0;
      const beside = Math.min(means[at - 3] ?? 0, means[at + 3] ?? 0);
      if (beside - own < LEAST_CONTRAST) continue;
      const [left, right] = [means[at - 1] ?? 0, means[at + 1] ?? 0];
      const [up, down] = [means[at - columns] ?? 0, means[at + columns] ?? 0];
      if (own > Math.min(left, right, up, down)) continue;
      const [above, below] = [at - 3 * columns, at + 3 * columns];
      // Straight below is left out: a rider's reflection is there.
      const around = Math.min(
        beside,
        means[above] ?? 0,
        means[above - 2] ?? 0,
        means[above + 2] ?? 0,
        means[below - 2] ?? 0,
        means[below + 2] ?? 0,
      );
      if (around - own < LEAST_CONTRAST) continue;
      const x = column + 1 + (left - right) / (2 * (left + right - 2 * own) || 1);
      const y = row + 1.5 + (up - down) / (2 * (up + down - 2 * own) || 1);
      const contrast = (around - own) / WATERY_STEPS;
      specks.push({ x: (x - 1.6) * step, y: (y - 2.3) * step, w: 3.2 * step, h: 4.6 * step, contrast });
    }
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
    const isPart = (other: Speck): boolean =>
      sharedArea(speck, other) > 0.3 * Math.min(speck.w * speck.h, other.w * other.h);
    if (!kept.some(isPart) && kept.push(speck) === MOST_SPECKS) break;
  }
  return kept;
}
