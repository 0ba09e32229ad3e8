import { scatter, seeded } from '../raster/noise.ts';
import { copy, filled, norm, pixel, slopeAt, type Plane, type Point } from '../raster/plane.ts';
import { addStroke, emptyShape, type Shape } from '../raster/shape.ts';
import { streamline, type Flow } from '../scene/flow.ts';

/** Long, tapering cuts that run side by side along the flow, inside `water`. */
export function currentLines(water: Shape, flow: Flow, boldness: number): Shape {
  const random = seeded(1);
  const lines = emptyShape(water);
  const taken = filled(water, -1);
  const open = ({ x, y }: Point): boolean => pixel(water, x, y) > 2 && pixel(taken, x, y) < 0;
  for (const start of scatter(water, 9, random)) {
    if (!open(start)) continue;
    const path = streamline(flow, start, 18 + 30 * random(), 4, open);
    if (path.length < 14) continue;
    const weight = boldness * (0.9 + 0.9 * random() + path.length / 120);
    addStroke(lines, path, (along) => weight * Math.sin(Math.PI * along) ** 0.7);
    addStroke(
      taken,
      path.filter((_, step) => step % 3 === 0),
      () => 9 / boldness,
    );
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
export function withClaws(foam: Shape, broken: Plane, seed: number): Shape {
  const random = seeded(seed);
  const fringed = copy(foam);
  const taken = filled(foam, -1);
  for (const root of scatter(foam, 4, random, ({ x, y }) => Math.abs(pixel(foam, x, y)) < 6)) {
    const strength = pixel(broken, root.x, root.y);
    if (strength < 0.3 || Math.abs(pixel(foam, root.x, root.y) - 1) > 1 || pixel(taken, root.x, root.y) > 0)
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
      if (pixel(broken, spot.x, spot.y) > 0.3) addStroke(fringed, [spot], () => radius);
    }
  }
  return fringed;
}
