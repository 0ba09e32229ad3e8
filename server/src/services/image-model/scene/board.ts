import { labAt, unlike, type LabPlanes } from '../raster/colour.ts';
import { at, clamp, type Point } from '../raster/plane.ts';
import { addStroke, boundsOf, emptyShape, type Shape } from '../raster/shape.ts';

const SAMPLES = 12;
const LEAST_SCORE = 0.17;

/** The board: the straight streak by the feet that most differs from what lies on both sides of it. `body` lists pixels. */
export function findBoard(lab: LabPlanes, body: Int32Array): Shape {
  const { width, height } = lab[0];
  const board = emptyShape(lab[0]);
  const bounds = boundsOf(body, width);
  if (bounds.tall > 2.4 * bounds.wide) return board;
  const { bottom, tall } = bounds;
  const legs = body.filter((i) => i > (bottom - 0.2 * tall) * width);
  const feet = { x: legs.reduce((sum, i) => sum + (i % width), 0) / legs.length, y: bottom };
  const [length, side] = [1.25 * tall, 0.06 * tall];
  const indexAt = (x: number, y: number): number =>
    (clamp(y, 0, height - 1) | 0) * width + (clamp(x, 0, width - 1) | 0);

  const pathOf = (middle: Point, angle: number): Point[] =>
    Array.from({ length: SAMPLES + 1 }, (_, step) => ({
      x: middle.x + (step / SAMPLES - 0.5) * length * Math.cos(angle),
      y: middle.y + (step / SAMPLES - 0.5) * length * Math.sin(angle),
    }));
  const scoreOf = (path: Point[], angle: number): number => {
    const [dx, dy] = [-side * Math.sin(angle), side * Math.cos(angle)];
    const ridges = path.map(({ x, y }) => {
      const i = indexAt(x, y);
      const [over, under] = [indexAt(x - dx, y - dy), indexAt(x + dx, y + dy)];
      // A shadow is a streak too, but a dark one.
      if (at(lab[0], i) < Math.min(at(lab[0], over), at(lab[0], under))) return 0;
      const colour = labAt(lab, i);
      return Math.min(0.3, unlike(lab, over, colour), unlike(lab, under, colour));
    });
    return ridges.reduce((sum, ridge) => sum + ridge) / ridges.length;
  };

  let best = { score: LEAST_SCORE, path: [] as Point[] };
  for (let angle = -0.6; angle < 0.61; angle += 0.075) {
    for (let along = -0.12; along < 0.13; along += 0.12) {
      for (let down = -0.16; down < 0.11; down += 0.02) {
        const middle = { x: feet.x + along * tall, y: feet.y + tall * (down + along * Math.tan(angle)) };
        const path = pathOf(middle, angle);
        const score = scoreOf(path, angle);
        if (score > best.score) best = { score, path };
      }
    }
  }
  addStroke(
    board,
    best.path,
    (along) => 0.05 * tall * Math.sin(Math.PI * Math.min(1, (along * (SAMPLES + 1)) / SAMPLES)) ** 0.6,
  );
  return board;
}
