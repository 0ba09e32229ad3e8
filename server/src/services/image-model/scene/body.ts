import { chance, distance, likeness, toFrame, toWindow, type Pose, type Window } from '../../poses/index.ts';
import type { LabPlanes } from '../raster/colour.ts';
import { at, clamp, mapPlane, mix, planeOf, ramp, sample, type Point, type Size } from '../raster/plane.ts';
import { above, addStroke, cut, emptyShape, halo, type Shape } from '../raster/shape.ts';
import { blur, smoothWithinEdges } from '../raster/smooth.ts';

/** MediaPipe's numbers on the left side. The right's are one more. */
const JOINTS = {
  ear: 7,
  shoulder: 11,
  elbow: 13,
  wrist: 15,
  finger: 19,
  hip: 23,
  knee: 25,
  ankle: 27,
  toe: 31,
};
type Side = Record<keyof typeof JOINTS, Point>;

export interface Skeleton {
  sides: [Side, Side];
  /** How tall the person would stand. */
  height: number;
}

export const between = (from: Point, to: Point, share = 0.5): Point => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
});

export function skeletonOf(points: Point[]): Skeleton {
  const sideOf = (offset: number): Side =>
    Object.fromEntries(Object.entries(JOINTS).map(([name, left]) => [name, points[left + offset]])) as Side;
  const sides: Skeleton['sides'] = [sideOf(0), sideOf(1)];
  // Whatever points at the camera looks short, so each bone counts from the side where it is longer.
  const bone = (from: keyof Side, to: keyof Side): number =>
    Math.max(...sides.map((side) => distance(side[from], side[to])));
  return { sides, height: 1.38 * (bone('shoulder', 'hip') + bone('hip', 'knee') + bone('knee', 'ankle')) };
}

/** An ordinary crouch, facing right, in hundredths of its span from its middle: the joints in order, front side first. */
// prettier-ignore
const CROUCH = [
  [13, -37, 13, -24, 29, -16, 44, -17, 49, -17, -4, 4, 15, 18, 17, 41, 25, 45],
  [11, -37, 3, -25, -13, -21, -27, -12, -31, -9, -11, 4, -7, 25, -23, 41, -16, 45],
];

/** Stands in for someone who is too small or blurred to have a pose that can be read. `facing` is 1 or -1. */
export function crouchAt({ x, y }: Point, span: number, facing: number): Skeleton {
  const points: Point[] = [];
  CROUCH.forEach((side, offset) =>
    Object.values(JOINTS).forEach((left, joint) => {
      const [across = 0, down = 0] = side.slice(2 * joint);
      points[left + offset] = { x: x + (facing * span * across) / 100, y: y + (span * down) / 100 };
    }),
  );
  return skeletonOf(points);
}

/** A clean figure in the skeleton's pose. `build` scales the thickness of every part. */
export function drawnBody(size: Size, { sides, height }: Skeleton, build = 1): Shape {
  const body = emptyShape(size);
  /** Radii are in hundredths of the height. */
  const limb = (from: Point, to: Point, ...radii: number[]): void =>
    radii.slice(1).forEach((radius, step, { length }) => {
      const path = [between(from, to, step / length), between(from, to, (step + 1) / length)];
      const radiusAt = (along: number): number => mix(radii[step] ?? 0, radius, clamp(2 * along));
      addStroke(body, path, (along) => (build * height * radiusAt(along)) / 100);
    });
  const middle = (joint: keyof Side): Point => between(sides[0][joint], sides[1][joint]);
  const [chest, hips, ears] = [middle('shoulder'), middle('hip'), middle('ear')];
  // The head is kept clear of the shoulders, or a crouching figure would have none.
  const head = between(chest, ears, Math.max(1.1, (0.135 * height) / (distance(chest, ears) + 1)));
  limb(chest, head, 3, 2.4);
  limb(between(chest, hips, 0.2), hips, 6.5, 5.5);
  limb(between(chest, head, 0.92), between(chest, head, 1.06), 5.2, 5.8);
  for (const { shoulder, elbow, wrist, finger, hip, knee, ankle, toe } of sides) {
    limb(between(between(shoulder, chest, 0.5), hips, 0.12), between(hip, hips, 0.4), 6.6, 6.4, 5.4, 6.4);
    limb(chest, shoulder, 3.6, 3.5);
    limb(shoulder, elbow, 3.5, 3, 2.4);
    limb(elbow, wrist, 2.4, 2.3, 1.5);
    limb(wrist, finger, 1.6, 1.9);
    limb(hip, knee, 5.6, 4.8, 3.3);
    limb(knee, ankle, 3.3, 3.4, 2.5, 1.9);
    limb(ankle, toe, 2.2, 1.5);
  }
  return above(
    blur(
      mapPlane(body, (depth) => clamp(depth + 0.5)),
      0.008 * height,
    ),
    0.48,
  );
}

/** The person's own outline: the looks' masks, drawn to the frame's edges, less spray, and with any lost limb put back. */
export function tracedBody(lab: LabPlanes, window: Window, looks: Pose[], skeleton: Skeleton): Shape {
  const [size, place, { height }] = [lab[0], toFrame(window), skeleton];
  const votes = looks
    .map((look) => ({ ...look, weight: likeness(looks[0] ?? look, look), into: toWindow(look.window) }))
    .filter(({ weight }) => weight > 0.2)
    .slice(0, 4);
  const total = votes.reduce((sum, { weight }) => sum + weight, 0);
  const reach = halo(drawnBody(size, skeleton), 0.06 * height);
  const masked = planeOf(size, (i, x, y) => {
    if (at(reach, i) < -4) return 0;
    const point = place((x + 0.5) / size.width, (y + 0.5) / size.height);
    const share = votes.reduce((sum, { mask, weight, into }) => {
      const { x: u, y: v } = into(point);
      return sum + weight * chance(sample(mask, u * mask.width - 0.5, v * mask.height - 0.5));
    }, 0);
    return (share / total) * ramp(at(reach, i), -4, 4);
  });
  const refined = smoothWithinEdges(masked, lab, 0.035 * height, 0.1);
  const bones = drawnBody(size, skeleton, 0.72);
  const isBody = (i: number): boolean => at(bones, i) > 0 || mix(at(masked, i), at(refined, i), 0.7) > 0.54;
  return cut(size, isBody, { speck: 0.003 * height ** 2, rounding: Math.max(1, 0.006 * height) });
}
