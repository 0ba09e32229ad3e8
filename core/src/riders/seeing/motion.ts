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
    grid[at] = slope / (Math.abs(slope) + 4);
  }
  return grid;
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
  const across = 2 * reachX + 1;
  const costs = new Float32Array(across * (2 * reachY + 1));
  let count = 0;
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const value = current[row * columns + column] ?? NaN;
      const [x, y] = [area.x + (column + 1) * step, area.y + (row + 0.5) * step];
      const isLeftOut =
        except && x > except.x && x < except.x + except.w && y > except.y && y < except.y + except.h;
      if (Number.isNaN(value) || isLeftOut) continue;
      count++;
      for (let down = 0, cost = 0; down <= 2 * reachY; down++) {
        let at = (row + down) * wide + column;
        for (const end = cost + across; cost < end; cost++, at++) {
          const difference = Math.abs(value - (earlier[at] ?? 0));
          costs[cost] = (costs[cost] ?? 0) + (difference >= 0 ? difference : Math.abs(value));
        }
      }
    }
  }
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
    churn: least / (total / costs.length + 0.05 * count) || 0,
  };
}

/** The camera's pan, as the shift of the whole picture, and how much changed besides. */
export function cameraMove(before: Plane, now: Plane): Shift & { change: number } {
  const area = { x: 0, y: 0, w: now.width, h: now.height };
  const step = Math.max(1, Math.round(Math.sqrt(area.w * area.h) / 45));
  const { dx, dy } = matchTexture(before, now, { area, step, guess: { dx: 0, dy: 0 }, reach: [7, 3] });
  const current = gridOf(now, area, 24, 24);
  const changeAfter = (x: number, y: number): number => {
    const earlier = gridOf(before, { ...area, x, y }, 24, 24);
    return (
      current.reduce((total, value, at) => total + (Math.abs(value - (earlier[at] ?? 0)) || 0), 0) /
      current.length
    );
  };
  return { dx, dy, change: Math.min(changeAfter(0, 0), changeAfter(-dx, -dy)) };
}
