import type { Rect } from '../picture.ts';
import type { Shift } from '../trail.ts';
import { gridOf, type Plane } from './planes.ts';

interface Match extends Shift {
  /** What the shift leaves unexplained: near 0 for solid ground, and near 1 where nothing lasts. */
  churn: number;
}

interface Search {
  area: Rect;
  /** The side of the squares that are compared. */
  step: number;
  guess: Shift;
  /** How many steps from the guess to look, across and down. */
  reach: [number, number];
  /** A part of the area to leave out. */
  except?: Rect;
}

/** Differences along rows, squashed so that faint ripples have as much say as the edge of the foam. */
function textureOf(plane: Plane, area: Rect, columns: number, rows: number): Float32Array {
  const grid = gridOf(plane, area, columns, rows);
  for (let at = 0; at < grid.length; at++) {
    const slope = at % columns < columns - 1 ? (grid[at + 1] ?? 0) - (grid[at] ?? 0) : NaN;
    grid[at] = slope / (Math.abs(slope) + 4) || 0;
  }
  return grid;
}

function misfit(places: number[], values: number[], texture: Float32Array, offset: number): number {
  let total = 0;
  for (let at = 0; at < places.length; at++)
    total += Math.abs((values[at] ?? 0) - (texture[(places[at] ?? 0) + offset] ?? 0));
  return total;
}

/** Where, within a step, the least of three costs lies. */
function between(before = NaN, least: number, after = NaN): number {
  return (before - after) / (2 * (Math.max(before, after) - least)) || 0;
}

/** How far the texture of an area moved from one frame to the next. */
export function matchTexture(before: Plane, now: Plane, { area, step, guess, reach, except }: Search): Match {
  const [reachX, reachY] = reach;
  const [columns, rows] = [Math.round(area.w / step), Math.round(area.h / step)];
  const [wide, tall] = [columns + 2 * reachX, rows + 2 * reachY];
  const [guessX, guessY] = [Math.round(guess.dx), Math.round(guess.dy)];
  const current = textureOf(now, { ...area, w: columns * step, h: rows * step }, columns, rows);
  const searched = {
    x: area.x - guessX - reachX * step,
    y: area.y - guessY - reachY * step,
    w: wide * step,
    h: tall * step,
  };
  const earlier = textureOf(before, searched, wide, tall);
  const [places, values]: [number[], number[]] = [[], []];
  for (let at = 0; at < current.length; at++) {
    const column = at % columns;
    const row = (at - column) / columns;
    const x = area.x + (column + 1) * step;
    const y = area.y + (row + 0.5) * step;
    const isLeftOut =
      except && x > except.x && x < except.x + except.w && y > except.y && y < except.y + except.h;
    // What is quite blank says nothing: the black bars of a letterbox are not solid ground.
    if (!current[at] || isLeftOut) continue;
    places.push(row * wide + column);
    values.push(current[at] ?? 0);
  }
  const across = 2 * reachX + 1;
  const costs = new Float32Array(across * (2 * reachY + 1)).map((_, at) =>
    misfit(places, values, earlier, Math.floor(at / across) * wide + (at % across)),
  );
  let [best, total] = [costs.length >> 1, 0];
  costs.forEach((cost, at) => {
    total += cost;
    if (cost < (costs[best] ?? 0)) best = at;
  });
  const [least, column, row] = [costs[best] ?? 0, best % across, Math.floor(best / across)];
  const nudge = column > 0 && column < across - 1 ? between(costs[best - 1], least, costs[best + 1]) : 0;
  return {
    dx: guessX + (reachX - column - nudge) * step,
    dy: guessY + (reachY - row - between(costs[best - across], least, costs[best + across])) * step,
    churn: least / (total / costs.length + 0.05 * places.length) || 0,
  };
}

/** The camera's pan, as the shift of the whole picture. */
export function panBetween(before: Plane, now: Plane): Shift {
  const area = { x: 0, y: 0, w: now.width, h: now.height };
  const step = Math.max(1, Math.round(Math.sqrt(area.w * area.h) / 45));
  return matchTexture(before, now, { area, step, guess: { dx: 0, dy: 0 }, reach: [7, 3] });
}
