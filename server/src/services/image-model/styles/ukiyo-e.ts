import { cartouche } from '../lettering/cartouche.ts';
import { noise } from '../raster/noise.ts';
import {
  at,
  mapPlane,
  pixel,
  planeOf,
  ramp,
  resize,
  shrink,
  type Plane,
  type Point,
} from '../raster/plane.ts';
import { print, type Plate } from '../raster/press.ts';
import { cut, emptyShape, grow, inset, outside, overlap, without, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { inkLevels, simplify, warmth, type Scene, type Simplified } from '../scene/scene.ts';
import { skylineForms } from '../scene/skyline-forms.ts';
import { figurePlates } from './figure.ts';
import { seaAndShore, type Shore } from './shore.ts';
import type { Style } from './style.ts';
import { currentLines, withClaws } from './woodblock-marks.ts';

const INK = {
  paper: '#F3E9D0',
  mist: '#B5CDC9',
  sky: '#5F93AE',
  blue: '#27598A',
  prussian: '#14305A',
  key: '#101C36',
  ochre: '#E9C48A',
  earth: '#C2965F',
  pine: '#47654F',
  dawn: '#DE7F57',
  seal: '#BE3A26',
};
const MARGIN = 20;
const KNIFE = { speck: 260, rounding: 2 };

/** A line along a shape's edge that swells and thins, as a carved one does. */
function keyLine({ width, height, data }: Shape, weight: number): Shape {
  const line = emptyShape({ width, height });
  for (let i = 0; i < data.length; i++) {
    const away = Math.abs(data[i] ?? 0);
    if (away < 4) line.data[i] = weight * (0.7 + 0.7 * noise((i % width) / 30, i / width / 30)) - away;
  }
  return line;
}

/** Bokashi: ink wiped off the block, so that it fades from the top and from the horizon. */
function skyPlates(scene: Scene): Plate[] {
  const { depth } = scene.sky;
  if (depth === 0) return [];
  const { sky: shape, clouds, land } = skylineForms(scene);
  const shares = planeOf(
    { width: shape.width >> 4, height: shape.height },
    (_, x, y) => y / depth + 0.07 * (noise(x / 16, y / 5) - 0.5),
  );
  const wiped = (fade: (share: number) => number): Plane => resize(mapPlane(shares, fade), shape);
  return [
    { ink: INK.ochre, shape, density: wiped((share) => 0.35 + 0.6 * ramp(share, 0.2, 0.8)) },
    { ink: INK.dawn, shape, density: wiped((share) => 0.8 * ramp(share, 0.55, 1.1)) },
    { ink: INK.paper, shape: clouds },
    { ink: INK.sky, shape, density: wiped((share) => 0.85 * ramp(share, 0.5, 0.02)) },
    { ink: INK.prussian, shape, density: wiped((share) => ramp(share, 0.3, -0.02)) },
    { ink: INK.blue, shape: land, density: wiped((share) => 0.55 + 0.45 * ramp(share, 1, 0.7)) },
    { ink: INK.key, shape: keyLine(land, 0.8) },
  ];
}

/** How broken the water is at a point, from 0 to 1. It is calm around the rider and towards the skyline. */
function brokenness({ tone, rider, sky, shore }: Scene, warm: Plane): (point: Point) => number {
  const small = shrink(tone, 2);
  const soft = blur(small, 1.5);
  const roughness = blur(
    mapPlane(small, (value, i) => Math.abs(value - at(soft, i))),
    7,
  );
  return ({ x, y }) =>
    ramp(pixel(roughness, x / 2, y / 2), -0.012, 0.026) *
    ramp(pixel(warm, x, y), 0.06, 0.03) *
    (1 - 0.5 * pixel(rider.glow, x, y)) *
    (1 - pixel(rider.focus, x, y)) *
    (1 - pixel(shore, x / 2, y / 2)) *
    ramp(pixel(sky.shape, x, y), -10, -40);
}

function seaPlates(scene: Scene, sea: Shape, { forms, flow }: Simplified): Plate[] {
  const { sky, rider } = scene;
  const [deep = 0, middle = 0, shallow = 0, white = 0] = inkLevels(forms, sea, 5);
  const seaWhere = (test: (index: number) => boolean): Shape => without(cut(scene, test, KNIFE), sky.shape);
  const [prussian, blue] = [seaWhere((i) => at(forms, i) < deep), seaWhere((i) => at(forms, i) < middle)];
  const warm = warmth(scene, 3);
  const glow = seaWhere((i) => at(warm, i) > 0.06 && at(forms, i) > deep && at(rider.focus, i) < 0.5);

  const broken = brokenness(scene, warm);
  const lighterThan = (level: number, seed: number): Shape => {
    const isLighter = (i: number): boolean =>
      at(forms, i) > level && at(sky.shape, i) < 3 && at(warm, i) < 0.075;
    return without(withClaws(cut(scene, isLighter, { speck: 800, rounding: 2.5 }), broken, seed), sky.shape);
  };
  const [spray, foam] = [lighterThan(shallow, 2), lighterThan(white, 3)];
  const isOpen = ({ x, y }: Point): boolean => pixel(sea, x, y) > 2 && pixel(rider.focus, x, y) < 0.9;
  const swell = currentLines(scene, flow, {
    weight: 1,
    gap: 9,
    where: (point) => isOpen(point) && pixel(spray, point.x, point.y) < -2,
  });
  const wash = currentLines(scene, flow, {
    weight: 0.55,
    gap: 16,
    where: (point) => isOpen(point) && pixel(spray, point.x, point.y) > 6,
  });
  const mist = mapPlane(blur(shrink(forms, 4), 3), (value) => 0.5 * ramp(value, middle, white));
  return [
    { ink: INK.sky, shape: sea },
    { ink: INK.mist, shape: without(without(sea, blue), grow(spray, -1)), density: resize(mist, scene) },
    { ink: INK.blue, shape: blue },
    { ink: INK.prussian, shape: prussian },
    { ink: INK.dawn, shape: glow },
    { ink: INK.ochre, shape: without(glow, blue) },
    { ink: INK.prussian, shape: swell },
    { ink: INK.sky, shape: overlap(swell, prussian) },
    { ink: INK.mist, shape: spray },
    { ink: INK.key, shape: keyLine(spray, 0.9) },
    { ink: INK.paper, shape: foam },
    { ink: INK.sky, shape: wash },
    { ink: INK.blue, shape: keyLine(foam, 0.75) },
  ];
}

function shorePlates(shore: Shore, { flow }: Simplified): Plate[] {
  const where = ({ x, y }: Point): boolean => pixel(shore.all, x, y) > 3 && pixel(shore.dark, x, y) < 0;
  return [
    { ink: INK.ochre, shape: shore.all },
    { ink: shore.isWet ? INK.dawn : INK.earth, shape: shore.shaded },
    { ink: INK.prussian, shape: currentLines(shore.all, flow, { weight: 0.5, gap: 12, where }) },
    { ink: shore.isWet ? INK.blue : INK.pine, shape: shore.dark },
    { ink: INK.key, shape: keyLine(shore.dark, 0.7) },
    { ink: INK.key, shape: keyLine(shore.all, 1.1) },
  ];
}

export const ukiyoE: Style = (scene, frame, lettering) => {
  const simplified = simplify(scene, 16);
  const { sea, shore } = seaAndShore(scene, simplified.forms);
  const border = inset(scene, MARGIN);
  const inks = { halo: INK.paper, body: INK.key, light: INK.blue, skin: INK.dawn, board: INK.ochre };
  const picture = print(frame, scene, { colour: INK.paper, grain: 0.2 }, [
    ...skyPlates(scene),
    ...seaPlates(scene, sea, simplified),
    ...(shore ? shorePlates(shore, simplified) : []),
    { ink: INK.key, shape: keyLine(scene.sky.shape, 0.9) },
    ...figurePlates(scene, inks),
    { ink: INK.paper, shape: outside(border) },
    { ink: INK.key, shape: keyLine(border, 1.3) },
  ]);
  return { picture, overlay: lettering ? cartouche(scene, lettering, INK) : '' };
};
