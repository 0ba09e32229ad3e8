import { eachChannel, toLabPlanes, type LabPlanes, type Picture } from '../raster/colour.ts';
import {
  at,
  clamp,
  mapPlane,
  mix,
  norm,
  quantile,
  resize,
  shrink,
  sortedValues,
  type Plane,
  type Size,
} from '../raster/plane.ts';
import type { Shape } from '../raster/shape.ts';
import { blur, smoothWithinEdges } from '../raster/smooth.ts';
import { comb, readFlow, type Flow } from './flow.ts';
import { findRider, type Rider } from './rider.ts';
import { findSky, type Sky } from './sky.ts';

/** What the styles know of a frame. It always has the same number of pixels, so their lengths suit any frame. */
export interface Scene extends Size {
  /** The frame at this size. */
  study: Picture;
  /** The frame's colours, with its lightness stretched to the full range. */
  lab: LabPlanes;
  /** 0 in the deepest water and 1 in foam. */
  tone: Plane;
  sky: Sky;
  rider: Rider;
}

/** Stretches flat, grey footage, but not so far that noise becomes the picture. */
function stretch(plane: Plane, sorted: Float32Array): Plane {
  const [low, high] = [quantile(sorted, 0.003), quantile(sorted, 0.995)];
  const range = Math.max(0.2, high - low);
  return mapPlane(plane, (value) => clamp(0.5 + (value - (low + high) / 2) / range));
}

export function readScene(picture: Picture): Scene {
  const lab = toLabPlanes(picture);
  const [l, a, b] = lab;
  const sky = findSky(lab);
  const whiteness = mapPlane(l, (value, i) => value - 0.7 * norm(at(a, i), at(b, i)));
  const stretched: LabPlanes = [stretch(l, sortedValues(l)), a, b];
  return {
    width: picture.width,
    height: picture.height,
    study: picture,
    lab: stretched,
    tone: stretch(
      whiteness,
      sortedValues(whiteness, (i) => at(sky.shape, i) < 0),
    ),
    sky,
    rider: findRider(lab),
  };
}

/** The tone as an engraver would simplify it: broad forms drawn out along the flow, and detail only at the rider. */
export function simplify({ tone, lab, rider }: Scene, reach: number): { forms: Plane; flow: Flow } {
  const flow = readFlow(tone, 1.5 * reach);
  const broad = blur(tone, 45);
  // Lighter water around the rider sets off a dark wetsuit.
  const lifted = mapPlane(
    tone,
    (value, i) => value + 0.45 * (value - at(broad, i)) + 0.1 * at(rider.glow, i) * (1 - value),
  );
  const halved = (plane: Plane): Plane => shrink(plane, 2);
  const flat = smoothWithinEdges(halved(lifted), eachChannel(lab, halved), reach / 2, 0.4);
  const fine = blur(lifted, 1.6);
  return {
    flow,
    forms: mapPlane(blur(resize(comb(flat, flow, reach / 2), tone), 1), (value, i) =>
      mix(value, at(fine, i), 0.8 * at(rider.focus, i)),
    ),
  };
}

/** The levels that split the water's tones among `inks` flat inks, by k-means, so that they fall between forms. */
export function inkLevels(forms: Plane, sea: Shape, inks: number): number[] {
  const values = sortedValues(forms, (i) => at(sea, i) > 0);
  let levels = Array.from({ length: inks - 1 }, (_, ink) => quantile(values, (ink + 1) / inks));
  for (let round = 0; round < 4; round++) {
    const bounds = [-Infinity, ...levels, Infinity];
    const centres = bounds.slice(1).map((high, ink) => {
      const low = bounds[ink] ?? 0;
      const members = values.filter((value) => value >= low && value < high);
      return members.length ? members.reduce((sum, value) => sum + value) / members.length : clamp(low);
    });
    levels = levels.map((_, ink) => ((centres[ink] ?? 0) + (centres[ink + 1] ?? 0)) / 2);
  }
  return levels;
}

/** How orange or yellow each pixel is: sunset light, sand and skin. */
export const warmth = ({ lab: [, a, b] }: Scene): Plane =>
  mapPlane(b, (value, i) => 0.85 * value + 0.5 * at(a, i));
