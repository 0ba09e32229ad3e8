import { overlap, type Detection } from '@surf/core/riders';
import { centreOf, distance, spanOf } from '../../poses/index.ts';
import { labAt, unlike, type LabPlanes } from '../raster/colour.ts';
import { clamp, planeOf, type Point } from '../raster/plane.ts';
import { above, emptyShape, type Shape } from '../raster/shape.ts';
import { between, type Skeleton } from './body.ts';

/** Half its length and half its width, as it is seen. */
interface Board extends Point {
  angle: number;
  long: number;
  wide: number;
}

const pointOn = ({ x, y, angle, long, wide }: Board, along: number, across: number): Point => ({
  x: x + along * long * Math.cos(angle) - across * wide * Math.sin(angle),
  y: y + along * long * Math.sin(angle) + across * wide * Math.cos(angle),
});

/** From 0 to 1: how much the board's middle line differs from what lies on both sides of it. */
function standsOut(lab: LabPlanes, board: Board): number {
  const { width, height } = lab[0];
  const indexAt = (along: number, across: number): number => {
    const { x, y } = pointOn(board, along, across);
    return (clamp(y, 0, height - 1) | 0) * width + (clamp(x, 0, width - 1) | 0);
  };
  const steps = [-0.85, -0.7, -0.5, -0.25, 0, 0.25, 0.5, 0.7, 0.85];
  return steps.reduce((sum, along) => {
    const colour = labAt(lab, indexAt(along, 0));
    const ridge = Math.min(0.3, ...[-1.5, 1.5].map((across) => unlike(lab, indexAt(along, across), colour)));
    return sum + ridge / 0.3 / steps.length;
  }, 0);
}

/** How well the board fills a box that the detector saw, weighed by the detector's trust in it. */
function fills({ x, y, angle, long, wide }: Board, seen: Detection[]): number {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [w, h] = [2 * Math.hypot(long * cos, wide * sin), 2 * Math.hypot(long * sin, wide * cos)];
  const box = { x: x - w / 2, y: y - h / 2, w, h };
  return Math.max(0, ...seen.map((one) => overlap(one, box) * Math.min(1, 0.3 + 2 * one.score)));
}

/**
 * The board. Spray hides most of one, so it is drawn whole where it best fits the feet, the detector's box and the
 * frame. Someone who stands straight or lies down is not riding, unless they were tracked, and has one only where the detector saw it.
 */
export function boardOf(
  lab: LabPlanes,
  { sides, height }: Skeleton,
  seen: Detection[],
  isTracked: boolean,
): Shape {
  const [left, right] = sides;
  const [one, other] = [between(left.ankle, left.toe, 0.7), between(right.ankle, right.toe, 0.7)];
  const [feet, stance] = [between(one, other), distance(one, other) / height];
  const chest = between(left.shoulder, right.shoulder);
  const isStraight = sides.every(
    ({ shoulder, hip, knee, ankle }) =>
      distance(shoulder, ankle) >
      0.93 * (distance(shoulder, hip) + distance(hip, knee) + distance(knee, ankle)),
  );
  const isRiding = isTracked || !isStraight || stance > 0.2;
  const carried = isRiding ? undefined : seen[0];
  if (!isRiding && !carried) return emptyShape(lab[0]);

  // Feet that are well apart give the board's line. Otherwise it is taken to lie square to the body.
  const alongFeet = Math.atan2(other.y - one.y, other.x - one.x);
  const underBody = Math.atan2(feet.x - chest.x, chest.y - feet.y);
  // One foot over the other, as when a rider comes straight at the camera, says nothing of it.
  const trust = clamp((stance * Math.abs(Math.cos(alongFeet - underBody))) / 0.22);
  let [best, bestScore]: [Board, number] = [{ ...feet, angle: 0, long: 1, wide: 1 }, -Infinity];
  for (let angle = 0; angle < Math.PI; angle += Math.PI / 28) {
    const askew =
      0.8 * trust * Math.sin(angle - alongFeet) ** 2 +
      (0.8 - 0.4 * trust) * Math.sin(angle - underBody) ** 2 +
      0.2 * Math.sin(angle) ** 2;
    for (const length of [0.42, 0.52, 0.64, 0.78]) {
      for (const width of [0.06, 0.09]) {
        const long = carried ? (length / 1.04) * spanOf(carried) : length * height;
        const base = { ...(carried ? centreOf(carried) : feet), angle, long, wide: width * height };
        for (const along of [-0.35, -0.18, 0, 0.18, 0.35]) {
          for (const across of [-0.5, 0, 0.5]) {
            const board = { ...base, ...pointOn(base, along, across) };
            const unusual =
              0.3 * Math.abs(length - 0.52) + 0.2 * Math.abs(along) + (carried ? 0 : 1.2 * askew);
            const placed = fills(board, seen) - unusual;
            const score = placed + 0.8 > bestScore ? placed + 0.8 * standsOut(lab, board) : placed;
            if (score > bestScore) [best, bestScore] = [board, score];
          }
        }
      }
    }
  }
  const [cos, sin] = [Math.cos(best.angle), Math.sin(best.angle)];
  const inside = planeOf(lab[0], (_, x, y) => {
    const along = Math.abs((x - best.x) * cos + (y - best.y) * sin) / best.long;
    const across = Math.abs((y - best.y) * cos - (x - best.x) * sin) / best.wide;
    return along > 2.7 || across > 6 ? -9 : Math.max(-9, 1 - along ** 2.4 - across ** 1.3);
  });
  return above(inside, 0);
}
