import { mean, median, quantile } from '../numbers.ts';
import type { Shift, Surroundings } from '../trail.ts';
import { matchTexture } from './motion.ts';
import { gridOf, tintOf, type Planes } from './planes.ts';

interface Place {
  x: number;
  y: number;
  size: number;
}

const PATCHES = 15;

/**
 * How much whiter the water is somewhere beside a person than elsewhere at the same height. The horizon, the shore
 * and a line of spent foam all run level, so they do not count; a wake and the breaking end of a wave do.
 */
export function wakeBeside({ white, whiteRange }: Planes, { x, y, size }: Place): number {
  const span = Math.min(7.5 * size, 1.2 * white.width);
  const grid = gridOf(white, { x: x - span / 2, y: y - 0.6 * size, w: span, h: 1.2 * size }, PATCHES, 3);
  const rows = [0, 1, 2].map((row) => {
    const patches = [...grid.subarray(row * PATCHES, (row + 1) * PATCHES)];
    const fromMiddle = (place: number): number => (Math.abs(place - (PATCHES >> 1)) * span) / PATCHES / size;
    const water = patches.filter((value, place) => value >= 0 && fromMiddle(place) > 0.6);
    const near = patches.filter(
      (value, place) => value >= 0 && fromMiddle(place) > 0 && fromMiddle(place) < 2.1,
    );
    // One bright patch may be their board.
    const brightest = mean(near.sort((a, b) => b - a).slice(0, 2));
    return water.length > 2 ? Math.max(0, brightest - quantile(water, 0.2)) : 0;
  });
  return (mean(rows) + Math.max(...rows)) / 2 / whiteRange;
}

function tintUnder({ watery, white }: Planes, { x, y, size }: Place): number {
  const area = { x: x - 1.5 * size, y: y + 0.2 * size, w: 3 * size, h: 0.8 * size };
  const whites = gridOf(white, area, 6, 2);
  const tints = [...gridOf(watery, area, 6, 2)].map((value, at) => tintOf(value, whites[at] ?? NaN));
  return median(tints.filter(Number.isFinite));
}

/** Reads the water around someone, `elapsedS` after the frame before. */
export function readSurroundings(
  before: Planes,
  now: Planes,
  place: Place,
  pan: Shift,
  elapsedS: number,
): Surroundings {
  const { x, y, size } = place;
  const unit = Math.min(size, now.height / 4);
  // Mostly the flat water in front: the wave itself travels with its rider.
  const area = { x: x - 3.5 * unit, y: y + size / 2 - 1.2 * unit, w: 7 * unit, h: 3 * unit };
  const { dx, dy, churn } = matchTexture(before.white, now.white, {
    area,
    step: Math.max(1, Math.round(unit / 5)),
    guess: pan,
    reach: [6, 2],
    except: { x: x - 0.6 * size, y: y - size, w: 1.2 * size, h: 2 * size },
  });
  return {
    flow: { dx: dx / elapsedS, dy: dy / elapsedS },
    pan: { dx: pan.dx / elapsedS, dy: pan.dy / elapsedS },
    churn,

    tint: tintUnder(now, place),
  };
}
