import { eachChannel, toLabPlanes, warmthAt, type LabPlanes, type Picture } from '../raster/colour.ts';
import {
  at,
  clamp,
  mapPlane,
  mix,
  norm,
  planeOf,
  quantile,
  resize,
  shrink,
  sortedValues,
  type Plane,
  type Size,
} from '../raster/plane.ts';
import type { Shape } from '../raster/shape.ts';
import { blur, smoothWithinEdges } from '../raster/smooth.ts';
import type { Sighting } from '../../poses/index.ts';
import { comb, readFlow, type Flow } from './flow.ts';
import { closeUp } from './figure.ts';
import { paintingOut, riderOf, type Rider } from './rider.ts';
import { findShore } from './shore.ts';
import { findSky, type Sky } from './sky.ts';

/** What the styles know of a frame. It always has the same number of pixels, so their lengths suit any frame. */
export interface Scene extends Size {
  /** The frame at this size. */
  study: Picture;
  /** The frame's colours, with its lightness stretched to the full range. */
  lab: LabPlanes;
  /** The frame's colours as they are, at half the size. The figures are painted out of this and `tone`. */
  half: LabPlanes;
  /** 0 in the deepest water and 1 in foam. */
  tone: Plane;
  sky: Sky;
  /** 1 on sand and rock under the skyline and 0 on water, at half the scene's size. */
  shore: Plane;
  rider: Rider;
}

/** Stretches flat, grey footage, but not so far that noise becomes the picture. */
function stretcher(sorted: Float32Array): (value: number) => number {
  const [low, high] = [quantile(sorted, 0.003), quantile(sorted, 0.995)];
  const range = Math.max(0.2, high - low);
  return (value) => 0.5 + (value - (low + high) / 2) / range;
}

/** `toFootage` is the footage's pixels to one of the frame's, which may have been enlarged. */
export function readScene(study: Picture, frame: Picture, people: Sighting[], toFootage: number): Scene {
  const lab = toLabPlanes(study);
  const [l, a, b] = lab;
  const grade = stretcher(sortedValues(l));
  const scales = { toScene: study.width / frame.width, toFootage, grade };
  const figures = people.flatMap((person) => closeUp(person, frame, scales));
  const paintOut = paintingOut(figures, study);
  const half = eachChannel(lab, (plane) => paintOut(shrink(plane, 2)));
  const sky = findSky(half, study);
  const shore = findShore(half, sky);
  const whiteness = mapPlane(l, (value, i) => value - 0.7 * norm(at(a, i), at(b, i)));
  const toneOf = stretcher(sortedValues(whiteness, (i) => at(sky.shape, i) < 0));
  return {
    width: study.width,
    height: study.height,
    study,
    lab: [mapPlane(l, (value) => clamp(grade(value))), a, b],
    half,
    tone: paintOut(mapPlane(whiteness, (value) => clamp(toneOf(value)))),
    sky,
    shore,
    rider: riderOf(figures, study),
  };
}

export interface Simplified {
  forms: Plane;
  flow: Flow;
}

/** The tone as an engraver would simplify it: broad forms drawn out along the flow. */
export function simplify({ tone, half, rider, shore }: Scene, reach: number): Simplified {
  const flow = readFlow(tone, 1.5 * reach);
  const halved = (plane: Plane): Plane => shrink(plane, 2);
  const [small, glow, focus] = [halved(tone), halved(rider.glow), halved(rider.focus)];
  const broad = blur(small, 22);
  // Lighter water around the rider sets off a dark wetsuit.
  const lifted = mapPlane(
    small,
    (value, i) => value + 0.45 * (value - at(broad, i)) + 0.26 * at(glow, i) * (1 - value),
  );
  const flat = smoothWithinEdges(lifted, half, reach / 2, 0.28);
  // The rider's wake keeps its detail, and rock does not flow.
  const combed = mapPlane(comb(flat, flow, reach / 2), (value, i) =>
    mix(value, at(flat, i), 0.7 * Math.max(at(focus, i), at(shore, i))),
  );
  return { flow, forms: blur(resize(combed, tone), 1) };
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

/** How orange or yellow the frame is, over about `reach` pixels. */
export const warmth = ({ half, tone }: Scene, reach: number): Plane =>
  resize(
    blur(
      planeOf(half[0], (i) => warmthAt(half, i)),
      reach / 2,
    ),
    tone,
  );
