// Finds where the people are, on a copy of half the scene's size. Lengths are in its pixels.
import { eachChannel, labAt, unlike, warmthAt, type Lab, type LabPlanes } from '../raster/colour.ts';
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
  type Size,
} from '../raster/plane.ts';
import { boundsOf, pixelsOf, type Bounds } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { assemble, meets, patchesOf, spanOf, type Patch } from './patches.ts';

/** How far a pixel must stand out to be part of a figure, in a frame of full contrast. */
const LEVEL = 0.17;
const STEP_BACK = 3;
const LEAST_WORTH = 0.5;

/** Someone in the frame, roughly. */
export interface Sighting {
  bounds: Bounds;
  worth: number;
  /** 1 where they surely are, and less on fainter patches that touch them. */
  mask: Plane;
}

/** The frame as it would be with nobody in it. Sea and sky run sideways, so a row's median closes over a figure. */
function backdrop(plane: Plane): Plane {
  const small = shrink(plane, 3);
  const [reach, stride] = [22, 4];
  const medians = planeOf(
    { width: Math.ceil(small.width / stride), height: small.height },
    (_, column, y) => {
      const x = Math.min(small.width - 1, column * stride + stride / 2);
      const side = clamp(Math.min(x, small.width - 1 - x), 3, reach);
      const start = y * small.width;
      const row = small.data.slice(
        start + Math.max(0, x - side),
        start + Math.min(small.width, x + side + 1),
      );
      return row.sort()[row.length >> 1] ?? 0;
    },
  );
  return resize(medians, plane);
}

const notSeaGreen = (a: number): number => ramp(a, -0.065, -0.03);

/** How much each pixel looks like a wetsuit, skin or a bright board: darker or redder than its row. Foam is neither. */
function standsOut([l, a, b]: LabPlanes, [backL, backA, backB]: LabPlanes): Plane {
  return blur(
    planeOf(l, (i) => {
      const darker = Math.max(0, at(backL, i) - at(l, i)) / (at(backL, i) + 0.12);
      const redness = 0.85 * at(a, i) + 0.5 * at(b, i);
      const redder = Math.max(0, redness - Math.max(-0.03, 0.85 * at(backA, i) + 0.5 * at(backB, i)));
      const notGlare = ramp(at(l, i) - 2 * redness, 0.72, 0.5);
      return darker * notSeaGreen(at(a, i)) * ramp(at(l, i), 0.75, 0.3) + 4 * redder * notGlare;
    }),
    0.5,
  );
}

/** Patches of any other colour than their row, if they are as even as cloth or a board. Spray is not. */
function solidPatches(lab: LabPlanes, back: LabPlanes): Patch[] {
  const [l] = lab;
  const apart = planeOf(l, (i) => unlike(lab, i, labAt(back, i)));
  const isEven = ({ pixels }: Patch): boolean =>
    pixels.filter((i) => Math.abs(at(apart, i + 1) - at(apart, i - l.width)) < 0.012).length >
    0.36 * pixels.length;
  const side = (lighter: boolean): Plane =>
    mapPlane(apart, (value, i) => (at(l, i) > at(back[0], i) === lighter ? value : 0));
  return [true, false].flatMap((lighter) => patchesOf(side(lighter), 0.2, 0.2)).filter(isEven);
}

/** A figure is strong, upright or compact, and away from the frame's edge; the shadow of a wave is long and low. */
function promiseOf(patch: Patch, { width, height }: Size): number {
  const { left, right, top, bottom, wide, tall, pixels, strength } = patch;
  return (
    strength *
    Math.min(4 * pixels.length, 4000) ** 0.4 *
    ramp(wide / tall, 3.2, 1) *
    ramp(pixels.length / (wide * tall), 0.1, 0.3) *
    ramp(norm((left + right) / 2 / width - 0.5, (top + bottom) / 2 / height - 0.5), 0.7, 0.2) *
    (Math.min(left, top, width - 1 - right, height - 1 - bottom) < 2 ? 0.3 : 1)
  );
}

function surroundings(patch: Patch, { width, height }: Size): number[] {
  const reach = Math.round(Math.max(12, 0.7 * spanOf(patch)));
  const own = new Set(patch.pixels);
  const around: number[] = [];
  for (let y = Math.max(0, patch.top - reach); y < Math.min(height, patch.bottom + reach); y += 2)
    for (let x = Math.max(0, patch.left - reach); x < Math.min(width, patch.right + reach); x += 2)
      if (!own.has(y * width + x)) around.push(y * width + x);
  return around;
}

/** How far the patch's colour is from nearly all around it. Dark water between foam has more of its own close by. */
function apartness(patch: Patch, lab: LabPlanes): number {
  const meanOf = (plane: Plane): number =>
    patch.heart.reduce((sum, i) => sum + at(plane, i), 0) / patch.heart.length;
  const colour: Lab = [meanOf(lab[0]), meanOf(lab[1]), meanOf(lab[2])];
  const gaps = Float32Array.from(surroundings(patch, lab[0]), (i) => unlike(lab, i, colour)).sort();
  return quantile(gaps, 0.07) * notSeaGreen(colour[1]);
}

/** The clearest figure first, then up to two others that are nearly as clear. */
function sight(lab: LabPlanes, shore: Plane): Sighting[] {
  const [l] = lab;
  const back = eachChannel(lab, backdrop);
  const strength = standsOut(lab, back);
  // Grey footage holds its rider at a lower contrast.
  const tones = sortedValues(l);
  const contrast = clamp((quantile(tones, 0.995) - quantile(tones, 0.003)) / 0.7, 0.5, 1);
  const level = LEVEL * contrast;
  // The higher level parts a figure from the shadows that touch it.
  const patches = [1, 1.7].flatMap((times) => patchesOf(strength, times * level, 1.25));

  const worthOf = (patch: Patch): number => {
    const around = surroundings(patch, l);
    const ashore = around.filter((i) => at(shore, i) > 0 && warmthAt(lab, i) < 0.06).length / around.length;
    return (
      promiseOf(patch, l) *
      clamp(0.1 + (4 * apartness(patch, lab)) / contrast) *
      (1 - 0.88 * ramp(ashore, 0, 0.4))
    );
  };
  const ranked = patches
    .sort((first, second) => promiseOf(second, l) - promiseOf(first, l))
    .slice(0, 24)
    .map((patch) => ({ patch, worth: worthOf(patch) }))
    .sort((first, second) => second.worth - first.worth);
  const least = Math.max(2 * LEAST_WORTH, 0.55 * (ranked[0]?.worth ?? 0));
  const worthy = ranked.filter(({ worth }, rank) => worth > (rank === 0 ? LEAST_WORTH : least));
  const clear = worthy.map(({ patch }) => patch);
  if (clear.length === 0) return [];

  const limbs = [...patches.filter((patch) => patch.strength > 1.3 * level), ...solidPatches(lab, back)];
  // A white shirt is much like the foam around it, but lies between a head and legs.
  const isLimb = (part: Patch): boolean => {
    const inColumn = clear.filter((other) =>
      meets({ ...other, top: other.top - 45, bottom: other.bottom + 45 }, part),
    );
    const isBetween =
      inColumn.some(({ bottom }) => bottom < part.top + 4) &&
      inColumn.some(({ top }) => top > part.bottom - 8);
    return isBetween || apartness(part, lab) > 0.09 * contrast;
  };
  const sightings: Sighting[] = [];
  for (const { patch, worth } of worthy) {
    if (sightings.length === 3 || sightings.some(({ bounds }) => meets(bounds, patch))) continue;
    const { bounds, parts } = assemble(patch, limbs, isLimb);
    const mask = filled(l);
    const fringe = patches.filter((other) => meets(other, patch) && spanOf(other) < 2.5 * spanOf(bounds));
    for (const { pixels } of fringe) for (const i of pixels) mask.data[i] = 0.55;
    for (const { pixels } of parts) for (const i of pixels) mask.data[i] = 1;
    sightings.push({ bounds, worth, mask });
  }
  return sightings;
}

/** Looks again from further off, where a rider who fills the frame is seen whole and not as a face and a hand. */
export function spotFigures(lab: LabPlanes, shore: Plane): Sighting[] {
  const near = sight(lab, shore);
  const [far] = sight(
    eachChannel(lab, (plane) => shrink(plane, STEP_BACK)),
    shrink(shore, STEP_BACK),
  );
  if (!near[0] || !far) return near;
  const mask = resize(far.mask, shore);
  const bounds = boundsOf(pixelsOf(mapPlane(mask, (share) => share - 0.6)), mask.width);
  const isWhole =
    far.worth > 2 && meets(bounds, near[0].bounds) && spanOf(bounds) > 1.5 * spanOf(near[0].bounds);
  return isWhole ? [{ bounds, worth: far.worth, mask }] : near;
}
