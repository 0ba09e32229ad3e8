import { cartouche } from '../lettering/cartouche.ts';
import { noise } from '../raster/noise.ts';
import { at, mapPlane, planeOf, ramp, resize } from '../raster/plane.ts';
import { print, type Plate } from '../raster/press.ts';
import { cut, inset, overlap, without, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { inkLevels, simplify, warmth, type Scene } from '../scene/scene.ts';
import { skylineForms } from '../scene/skyline-forms.ts';
import { figurePlates } from './figure.ts';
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
  dawn: '#DE7F57',
  seal: '#BE3A26',
};
const MARGIN = 20;
const KNIFE = { speck: 260, rounding: 2 };

/** A line along a shape's edge that swells and thins, as a carved one does. */
const keyLine = (shape: Shape, weight: number): Shape =>
  planeOf(shape, (i, x, y) =>
    at(shape, i) ** 2 > 16 ? -3 : weight * (0.7 + 0.7 * noise(x / 30, y / 30)) - Math.abs(at(shape, i)),
  );

/** Bokashi: ink wiped off the block, so that it fades from the top and from the horizon. */
function skyPlates(scene: Scene): Plate[] {
  const { shape, depth } = scene.sky;
  if (depth === 0) return [];
  const { clouds, land } = skylineForms(scene);
  const shares = planeOf(
    { width: scene.width >> 4, height: scene.height },
    (_, x, y) => y / depth + 0.07 * (noise(x / 16, y / 5) - 0.5),
  );
  const wiped = (fade: (share: number) => number): Plate['density'] => resize(mapPlane(shares, fade), scene);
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

export const ukiyoE: Style = (scene, frame, lettering) => {
  const { sky, rider, tone } = scene;
  const { forms, flow } = simplify(scene, 16);
  const sea = mapPlane(sky.shape, (depth) => -depth);
  const [deep = 0, middle = 0, shallow = 0, white = 0] = inkLevels(forms, sea, 5);
  const darkerThan = (level: number): Shape =>
    without(
      cut(scene, (i) => at(forms, i) < level, KNIFE),
      sky.shape,
    );
  const [prussian, blue] = [darkerThan(deep), darkerThan(middle)];

  const soft = blur(tone, 3);
  const roughness = blur(
    mapPlane(tone, (value, i) => Math.abs(value - at(soft, i))),
    14,
  );
  const warm = blur(warmth(scene), 3);
  const broken = mapPlane(
    roughness,
    (value, i) =>
      ramp(value, -0.012, 0.03) *
      ramp(at(warm, i), 0.06, 0.03) *
      (1 - 0.7 * at(rider.glow, i)) *
      (1 - at(rider.focus, i)) *
      ramp(at(sky.shape, i), -10, -40),
  );
  const lighterThan = (level: number, seed: number): Shape =>
    without(
      withClaws(
        cut(scene, (i) => at(forms, i) > level && at(sky.shape, i) < 3 && at(warm, i) < 0.075, {
          speck: 500,
          rounding: 2.5,
        }),
        broken,
        seed,
      ),
      sky.shape,
    );
  const [spray, foam] = [lighterThan(shallow, 2), lighterThan(white, 3)];

  const glow = without(
    cut(scene, (i) => at(warm, i) > 0.06 && at(forms, i) > deep, KNIFE),
    sky.shape,
  );
  const lines = currentLines(
    mapPlane(without(sea, spray), (depth, i) => depth - 30 * at(rider.focus, i)),
    flow,
    1,
  );
  const border = inset(scene, MARGIN);

  const picture = print(frame, scene, { colour: INK.paper, grain: 0.2 }, [
    ...skyPlates(scene),
    { ink: INK.sky, shape: sea },
    {
      ink: INK.mist,
      shape: sea,
      density: mapPlane(blur(forms, 12), (value) => 0.5 * ramp(value, middle, white)),
    },
    { ink: INK.blue, shape: blue },
    { ink: INK.prussian, shape: prussian },
    { ink: INK.dawn, shape: glow },
    { ink: INK.ochre, shape: without(glow, blue) },
    { ink: INK.prussian, shape: without(lines, prussian) },
    { ink: INK.sky, shape: overlap(lines, prussian) },
    { ink: INK.mist, shape: spray },
    { ink: INK.key, shape: keyLine(spray, 0.9) },
    { ink: INK.paper, shape: foam },
    {
      ink: INK.sky,
      shape: currentLines(
        mapPlane(spray, (depth, i) => depth - 4 - 30 * at(rider.focus, i)),
        flow,
        0.55,
      ),
    },
    { ink: INK.blue, shape: keyLine(foam, 0.75) },
    { ink: INK.key, shape: keyLine(sea, 0.9) },
    ...figurePlates(scene, { halo: INK.paper, body: INK.key, light: INK.blue, skin: INK.dawn }),
    { ink: INK.paper, shape: mapPlane(border, (depth) => -depth) },
    { ink: INK.key, shape: keyLine(border, 1.3) },
  ]);
  return { picture, overlay: lettering ? cartouche(scene, lettering, INK) : '' };
};
