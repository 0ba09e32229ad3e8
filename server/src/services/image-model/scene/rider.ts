import { eachChannel, type LabPlanes } from '../raster/colour.ts';
import {
  at,
  clamp,
  filled,
  mapPlane,
  norm,
  planeOf,
  quantile,
  ramp,
  resize,
  shrink,
  sortedValues,
  type Plane,
  type Point,
  type Size,
} from '../raster/plane.ts';
import { above, emptyShape, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { assemble, patchesOf, spanOf, type Patch } from './figure.ts';

const CELL = 6;
/** How far a pixel must stand out to be part of a figure, in a frame of full contrast. */
const LEVEL = 0.17;
const LEAST_WORTH = 0.5;

export interface Rider {
  /** The silhouette, with any other clear figures. Empty when nobody stands out. */
  shape: Shape;
  centre: Point;
  /** The longer side of the main figure, in pixels. */
  span: number;
  /** 1 on and around the figures and 0 far from them: where detail is kept. */
  focus: Plane;
  /** Like `focus`, but wide and soft enough to lighten without showing. */
  glow: Plane;
}

/** The frame as it would be with nobody in it. Sea and sky run sideways, so a row's median closes over a figure. */
function backdrop(plane: Plane): Plane {
  const small = shrink(plane, CELL);
  const reach = 22;
  const medians = planeOf(small, (i, x) => {
    const side = Math.min(reach, Math.max(3, Math.min(x, small.width - 1 - x)));
    const row = small.data.slice(i - Math.min(x, side), i + 1 + Math.min(side, small.width - 1 - x)).sort();
    return row[row.length >> 1] ?? 0;
  });
  return resize(medians, plane);
}

/** How much each pixel looks like a wetsuit, skin or a bright board: darker or redder than its row. Foam is neither. */
function standsOut([l, a, b]: LabPlanes, [backL, backA, backB]: LabPlanes): Plane {
  return blur(
    planeOf(l, (i) => {
      const darker = Math.max(0, at(backL, i) - at(l, i)) / (at(backL, i) + 0.12);
      const warmth = 0.85 * at(a, i) + 0.5 * at(b, i);
      const warmer = Math.max(0, warmth - Math.max(-0.03, 0.85 * at(backA, i) + 0.5 * at(backB, i)));
      const notGlare = ramp(at(l, i) - 2 * warmth, 0.72, 0.5);
      return darker * ramp(at(l, i), 0.75, 0.3) + 4 * warmer * notGlare;
    }),
    1,
  );
}

/** Patches of any other colour than their row, if they are as even as cloth or a board. Spray is not. */
function solidPatches(lab: LabPlanes, back: LabPlanes): Patch[] {
  const [l, a, b] = lab;
  const [backL, backA, backB] = back;
  const unlike = planeOf(l, (i) =>
    norm(at(l, i) - at(backL, i), 2 * (at(a, i) - at(backA, i)), 2 * (at(b, i) - at(backB, i))),
  );
  const isEven = ({ pixels }: Patch): boolean =>
    pixels.filter((i) => Math.abs(at(unlike, i + 1) - at(unlike, i - l.width)) < 0.012).length >
    0.45 * pixels.length;
  const side = (lighter: boolean): Plane =>
    mapPlane(unlike, (value, i) => (at(l, i) > at(backL, i) === lighter ? value : 0));
  return [...patchesOf(side(true), 0.2, 0.4), ...patchesOf(side(false), 0.13, 0.4)].filter(isEven);
}

/** A figure is strong, upright or compact, and away from the frame's edge; the shadow of a wave is long and low. */
function worthOf(patch: Patch, { width, height }: Size): number {
  const { left, right, top, bottom, wide, tall, pixels, strength } = patch;
  return (
    strength *
    Math.min(pixels.length, 4000) ** 0.4 *
    ramp(wide / tall, 3.2, 1.2) *
    ramp(pixels.length / (wide * tall), 0.1, 0.3) *
    ramp(norm((left + right) / 2 / width - 0.5, (top + bottom) / 2 / height - 0.5), 0.62, 0.2) *
    (Math.min(left, top, width - 1 - right) < 3 ? 0.3 : 1)
  );
}

export function findRider(lab: LabPlanes): Rider {
  const [l] = lab;
  const back = eachChannel(lab, backdrop);
  const strength = standsOut(lab, back);
  // Grey footage holds its rider at a lower contrast.
  const tones = sortedValues(l);
  const level = LEVEL * clamp((quantile(tones, 0.995) - quantile(tones, 0.003)) / 0.7, 0.5, 1);
  const patches = patchesOf(strength, level, 2.5).sort(
    (first, second) => worthOf(second, l) - worthOf(first, l),
  );
  const [main] = patches;
  const mask = filled(l);
  if (!main || worthOf(main, l) < LEAST_WORTH) {
    const centre = { x: l.width / 2, y: l.height / 2 };
    return { shape: emptyShape(l), centre, span: l.height / 3, focus: mask, glow: mask };
  }

  const others = patches
    .slice(1, 4)
    .filter((patch) => worthOf(patch, l) > 0.6 * worthOf(main, l) && patch.strength > 0.8 * main.strength);
  const { bounds, parts } = assemble(main, [
    ...patches.filter((patch) => patch.strength > 1.3 * level),
    ...solidPatches(lab, back),
  ]);
  const soft = new Set(patches);
  for (const patch of [main, ...others, ...parts]) {
    for (const i of patch.pixels)
      mask.data[i] = Math.max(
        at(mask, i),
        soft.has(patch) ? ramp(at(strength, i), 0.5 * level, 1.3 * level) : 1,
      );
  }
  const span = spanOf(bounds);
  const centre = { x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 };
  return {
    shape: above(blur(mask, 1.3), 0.42),
    centre,
    span,
    focus: mapPlane(blur(mask, Math.min(40, 8 + span / 6)), (near) => ramp(near, 0.005, 0.12)),
    glow: planeOf(l, (_, x, y) => ramp(norm(0.7 * (x - centre.x), y - centre.y), 60 + 1.3 * span, 0)),
  };
}
