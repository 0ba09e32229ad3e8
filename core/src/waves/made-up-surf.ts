import type { Position } from '../common/index.ts';
import type { Fix } from './fixes.ts';
import { apart, fromPlane, heading, type Vector } from './plane.ts';

interface SurfPlan {
  peak: Position;
  /** The way to the shore, clockwise from north. */
  shoreDeg: number;
  startAt: number;
  lengthS: number;
  /** In seconds after the start. */
  rides: { startS: number; endS: number }[];
}

const PADDLE_SPEED = 1.1;
/** Seconds in the white water after a ride. */
const RECOVERY_S = 8;

/** A fix a second of a surfer who waits, rides lefts and rights, and paddles back. The same plan gives the same track. */
export function madeUpSurf({ peak, shoreDeg, startAt, lengthS, rides }: SurfPlan): Fix[] {
  const here: Vector = { x: 0, y: 0 };
  return Array.from({ length: Math.floor(lengthS) + 1 }, (_, t) => {
    const wander = { x: 1.2 * Math.sin(t / 5.3), y: 1.2 * Math.sin(t / 7.1) };
    const fix = {
      at: startAt + t * 1000,
      ...fromPlane(peak, { x: here.x + wander.x, y: here.y + wander.y }),
    };
    const index = rides.findLastIndex(({ startS }) => Math.round(startS) <= t);
    const ride = rides[index];
    if (ride && t < ride.endS) {
      const side = index % 3 === 1 ? -1 : 1;
      const turning = 20 * Math.sin((t - ride.startS) / 1.4);
      const angle = ((shoreDeg + side * (30 + ((index * 13) % 25)) + turning) * Math.PI) / 180;
      const speed =
        4.8 + ((index * 7) % 5) * 0.45 + Math.sin((Math.PI * (t - ride.startS)) / (ride.endS - ride.startS));
      here.x += speed * Math.sin(angle);
      here.y += speed * Math.cos(angle);
    } else if (!ride || t > ride.endS + RECOVERY_S) {
      const seat = { x: 24 * Math.sin(t / 170) + 8 * Math.sin(t / 47), y: 9 * Math.sin(t / 110) };
      const [way, step] = [heading(here, seat), Math.min(PADDLE_SPEED, apart(here, seat))];
      here.x += way.x * step;
      here.y += way.y * step;
    }
    return fix;
  });
}
