import type { Rect } from '../picture.ts';
import type { Shift } from '../trail.ts';
import { gridOf, type Plane } from './planes.ts';

const SQUARES = 20;
/** In levels of 255. */
const LEAST_CHANGE = 5;

/** How much an area changed, beyond what the pan explains. */
function changeIn(before: Plane, now: Plane, area: Rect, pan: Shift): number {
  const current = gridOf(now, area, SQUARES, SQUARES);
  const changeAfter = ({ dx, dy }: Shift): number => {
    const earlier = gridOf(before, { ...area, x: area.x - dx, y: area.y - dy }, SQUARES, SQUARES);
    return (
      current.reduce((total, value, at) => total + (Math.abs(value - (earlier[at] ?? 0)) || 0), 0) /
      current.length
    );
  };
  return Math.min(changeAfter({ dx: 0, dy: 0 }), changeAfter(pan));
}

/**
 * Gives a test to call on each frame in turn. At a cut the picture changes far more than it just did, both as a whole
 * and around its subject: a wave that bursts in the foreground is no cut.
 */
export function cutFinder(): (
  before: Plane,
  now: Plane,
  pan: Shift,
  subject?: { x: number; y: number },
) => boolean {
  let recent: { whole: number; part: number }[] = [];
  return (before, now, pan, { x, y } = { x: now.width / 2, y: now.height / 2 }) => {
    const { width: w, height: h } = now;
    const whole = changeIn(before, now, { x: 0, y: 0, w, h }, pan);
    const part = changeIn(before, now, { x: x - w / 8, y: y - h / 8, w: w / 4, h: h / 4 }, pan);
    const isCut =
      recent.length > 1 &&
      whole > LEAST_CHANGE &&
      recent.every((earlier) => whole > 2.5 * earlier.whole && part > 1.6 * earlier.part);
    recent = [...recent.slice(-4), { whole, part }];
    return isCut;
  };
}
