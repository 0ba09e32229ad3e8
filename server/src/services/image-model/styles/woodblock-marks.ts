import { scatter, seeded } from '../raster/noise.ts';
import { copy, filled, norm, pixel, slopeAt, type Point, type Size } from '../raster/plane.ts';
import { addStroke, emptyShape, type Shape } from '../raster/shape.ts';
import { streamline, type Flow } from '../scene/flow.ts';

/** Each point becomes the mean of those up to `reach` steps either side, since a knife does not wobble. */
const steadied = (path: Point[], reach: number): Point[] =>
  path.map((_, step) => {
    const side = Math.min(reach, step, path.length - 1 - step);
    const near = path.slice(step - side, step + side + 1);
    const meanOf = (axis: keyof Point): number =>
      near.reduce((sum, point) => sum + point[axis], 0) / near.length;
    return { x: meanOf('x'), y: meanOf('y') };
  });

interface Cutting {
  /** Half the width of a middling cut, and the gap that it keeps from others. */
  weight: number;
  gap: number;
  where: (point: Point) => boolean;
}

/** Long, tapering cuts that run side by side along the flow. */
export function currentLines(size: Size, flow: Flow, { weight, gap, where }: Cutting): Shape {
  const random = seeded(1);
  const lines = emptyShape(size);
  const taken = filled({ width: size.width >> 1, height: size.height >> 1 }, -1);
  const open = (point: Point): boolean => pixel(taken, point.x / 2, point.y / 2) < 0 && where(point);
  for (const start of scatter(size, 9, random)) {
    if (!open(start)) continue;
    const path = streamline(flow, start, 18 + 30 * random(), 4, open);
    if (path.length < 12 + 6 * weight) continue;
    const widest = weight * (0.9 + 0.9 * random() + path.length / 120);
    addStroke(
      lines,
      steadied(path, Math.round(3 * weight)),
      (along) => widest * Math.sin(Math.PI * along) ** 0.7,
    );
    const marks = path.filter((_, step) => step % 3 === 0).map(({ x, y }) => ({ x: x / 2, y: y / 2 }));
    addStroke(taken, marks, () => gap / 2);
  }
  return lines;
}

function hook(start: Point, heading: number, length: number, curl: number): Point[] {
  const steps = 9;
  let point = start;
  return Array.from({ length: steps }, (_, step) => {
    const angle = heading + curl * (step / steps) ** 1.4;
    point = {
      x: point.x + (Math.cos(angle) * length) / steps,
      y: point.y + (Math.sin(angle) * length) / steps,
    };
    return point;
  });
}

/** Fringes the foam with curling fingers and flecks of spray, as strongly as the water is `broken` there. */
export function withClaws(foam: Shape, broken: (point: Point) => number, seed: number): Shape {
  const random = seeded(seed);
  const fringed = copy(foam);
  const taken = filled(foam, -1);
  for (const root of scatter(foam, 4, random, ({ x, y }) => Math.abs(pixel(foam, x, y)) < 6)) {
    const strength = broken(root);
    if (strength < 0.45 || Math.abs(pixel(foam, root.x, root.y) - 1) > 1 || pixel(taken, root.x, root.y) > 0)
      continue;
    const inwards = slopeAt(foam, root.x, root.y);
    if (norm(inwards.x, inwards.y) < 0.3) continue;
    const heading = Math.atan2(-inwards.y, -inwards.x);
    const size = strength * (0.7 + 0.6 * random());
    // Fingers curl downwards, as falling water does.
    const curl = inwards.x < 0.35 ? 1 : -1;
    for (const spread of [-0.75, 0, 0.75]) {
      const finger = hook(root, heading + spread - 0.5 * curl, size * (24 + 8 * random()), 2.3 * curl);
      addStroke(fringed, finger, (along) => 0.7 + 4.4 * size * (1 - along));
    }
    addStroke(taken, [root], () => 12 + 16 * size);
    for (let fleck = 0; fleck < 2; fleck++) {
      const [away, angle, radius] = [28 + 36 * random(), heading + random() - 0.5, 1.8 + 1.8 * random()];
      const spot = { x: root.x + away * Math.cos(angle), y: root.y + away * Math.sin(angle) };
      if (broken(spot) > 0.3) addStroke(fringed, [spot], () => radius);
    }
  }
  return fringed;
}
