import { bandHeight, titleBand } from '../lettering/title-band.ts';
import { at, clamp, mapPlane, norm, planeOf, ramp } from '../raster/plane.ts';
import { print, type Plate } from '../raster/press.ts';
import { cut, disc, inset, overlap, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { inkLevels, simplify, warmth, type Scene } from '../scene/scene.ts';
import { skylineForms } from '../scene/skyline-forms.ts';
import { figurePlates } from './figure.ts';
import type { Style } from './style.ts';

const INK = { paper: '#F7EBCF', gold: '#F2B138', red: '#E2522B', teal: '#23A39B', navy: '#143547' };
const MARGIN = 26;
const PITCH = 8;
const SLIP = { gold: { x: -2.5, y: 2 }, red: { x: 2.5, y: -1.5 }, teal: { x: 2, y: 2.5 } };

/** A low sun with rays, on the side away from the rider, under the frame's own clouds. */
function skyPlates(scene: Scene, lift: number): Plate[] {
  const { shape, depth } = scene.sky;
  if (depth === 0) return [];
  const radius = clamp(0.42 * (depth - lift), 40, 150);
  const sun = {
    x: scene.width * (scene.rider.centre.x > scene.width / 2 ? 0.27 : 0.73),
    y: depth - 0.45 * radius,
  };
  const rays = planeOf(scene, (i, x, y) =>
    at(shape, i) < -2
      ? -2
      : (Math.sin(14 * Math.atan2(y - sun.y, x - sun.x)) * norm(x - sun.x, y - sun.y)) / 14,
  );
  const { clouds, land } = skylineForms(scene);
  const glare = planeOf(scene, (_, x, y) => 0.5 * ramp(norm(x - sun.x, y - sun.y), 1000, 0));
  return [
    { ink: INK.gold, shape, slip: SLIP.gold },
    {
      ink: INK.red,
      shape,
      slip: SLIP.red,
      density: planeOf(scene, (_, _x, y) => 0.6 * ramp(y / depth, 0.85, -0.2)),
      screen: { pitch: PITCH, angle: 0.26 },
    },
    { ink: INK.paper, shape: overlap(shape, rays), density: glare },
    { ink: INK.paper, shape: clouds },
    {
      ink: INK.red,
      shape: overlap(shape, disc(scene, sun, depth - lift > 100 ? radius : -9)),
      slip: SLIP.red,
    },
    { ink: INK.navy, shape: land },
  ];
}

export const midCentury: Style = (scene, frame, lettering) => {
  const { forms } = simplify(scene, 20);
  const band = bandHeight(scene, lettering);
  // The picture moves up as far as the band would otherwise cover the rider.
  const lift = clamp(
    scene.rider.centre.y + scene.rider.span / 2 + 25 - (scene.height - MARGIN - band),
    0,
    band + MARGIN,
  );
  const sea = mapPlane(scene.sky.shape, (depth) => -depth);
  const [darkest = 0, deep = 0, middle = 0, white = 0] = inkLevels(forms, sea, 5);
  const seaWhere = (test: (index: number) => boolean): Shape =>
    overlap(sea, cut(scene, test, { speck: 700, rounding: 2.8 }));
  const water = seaWhere((i) => at(forms, i) < white);
  const warm = blur(warmth(scene), 4);
  const shade = (from: number, to: number, most: number): Plate['density'] =>
    mapPlane(forms, (value) => most * clamp((value - from) / (to - from)));

  const plates: Plate[] = [
    ...skyPlates(scene, lift),
    {
      // With no sky for it, the gold shades the foam.
      ink: scene.sky.depth > 0 ? INK.teal : INK.gold,
      shape: sea,
      slip: SLIP.teal,
      density: shade(white + 0.16, white, 0.25),
      screen: { pitch: PITCH, angle: 1.3 },
    },
    { ink: INK.teal, shape: water, slip: SLIP.teal },
    {
      ink: INK.paper,
      shape: seaWhere((i) => at(forms, i) > middle && at(forms, i) < white),
      density: shade(2 * middle - white, white, 0.5),
      screen: { pitch: PITCH, angle: 1.3 },
    },
    { ink: INK.gold, shape: seaWhere((i) => at(warm, i) > 0.055), slip: SLIP.gold },
    { ink: INK.red, shape: seaWhere((i) => at(warm, i) > 0.055 && at(forms, i) < middle), slip: SLIP.red },
    {
      ink: INK.navy,
      shape: sea,
      density: shade(deep, darkest, 0.42),
      screen: { pitch: PITCH, angle: 0.79 },
    },
    { ink: INK.navy, shape: seaWhere((i) => at(forms, i) < darkest) },
    ...figurePlates(scene, { halo: INK.paper, body: INK.navy, light: INK.red, skin: INK.red }),
  ];
  const picture = print(frame, scene, { colour: INK.paper, grain: 0.12 }, [
    ...plates.map(({ slip = { x: 0, y: 0 }, ...plate }) => ({
      ...plate,
      slip: { x: slip.x, y: slip.y - lift },
    })),
    { ink: INK.paper, shape: mapPlane(inset(scene, MARGIN), (depth) => -depth) },
  ]);
  return { picture, overlay: titleBand(scene, lettering, INK, MARGIN) };
};
