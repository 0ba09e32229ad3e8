import { bandHeight, titleBand } from '../lettering/title-band.ts';
import { at, clamp, mapPlane, mix, pixel, planeOf, ramp, type Plane, type Point } from '../raster/plane.ts';
import { print, type Plate } from '../raster/press.ts';
import { cut, disc, inset, outside, overlap, without, type Shape } from '../raster/shape.ts';
import { inkLevels, simplify, warmth, type Scene, type Simplified } from '../scene/scene.ts';
import { skylineForms } from '../scene/skyline-forms.ts';
import { figurePlates } from './figure.ts';
import { seaAndShore, type Shore } from './shore.ts';
import type { Style } from './style.ts';
import { currentLines } from './woodblock-marks.ts';

const INK = { paper: '#F7EBCF', gold: '#F2B138', red: '#E2522B', teal: '#23A39B', navy: '#143547' };
const MARGIN = 26;
const PITCH = 6.5;
const SLIP = { gold: { x: -2.5, y: 2 }, red: { x: 2.5, y: -1.5 }, teal: { x: 2, y: 2.5 } };

/** Level bands of evening light and a pale, low sun, on the side away from the rider, under the frame's own clouds. */
function skyPlates(scene: Scene, lift: number): Plate[] {
  const { depth } = scene.sky;
  if (depth === 0) return [];
  const { sky: shape, clouds, land } = skylineForms(scene);
  const radius = clamp(0.3 * (depth - lift), 32, 100);
  const isRightTaken =
    scene.rider.centre.x > scene.width / 2 || pixel(scene.shore, 0.36 * scene.width, depth / 2 + 20) > 0;
  const sun = {
    x: scene.width * (isRightTaken ? 0.27 : 0.73),
    y: depth - 0.45 * radius,
  };
  // The bands thin out towards the skyline, and drift a little.
  const bands = planeOf(shape, (_, x, y) => {
    const share = (y + 5 * Math.sin(x / 170 + y / 45)) / depth;
    return (depth / 38) * (Math.sin(38 * share) + 1.25 - 3.7 * share);
  });
  return [
    { ink: INK.gold, shape, slip: SLIP.gold },
    {
      ink: INK.red,
      shape,
      slip: SLIP.red,
      density: planeOf(shape, (_, _x, y) => 0.4 * ramp(y / depth, 0.45, 1.1)),
      screen: { pitch: PITCH, angle: 0.26 },
    },
    { ink: INK.teal, shape: overlap(shape, bands), slip: SLIP.teal },
    { ink: INK.paper, shape: clouds },
    { ink: INK.paper, shape: overlap(shape, disc(shape, sun, depth - lift > 100 ? radius : -9)) },
    { ink: INK.navy, shape: land },
  ];
}

function seaPlates(scene: Scene, sea: Shape, { forms, flow }: Simplified): Plate[] {
  const [darkest = 0, deep = 0, middle = 0, white = 0] = inkLevels(forms, sea, 5);
  const seaWhere = (test: (index: number) => boolean): Shape =>
    without(cut(scene, test, { speck: 700, rounding: 2.8 }), scene.sky.shape);
  // Foam takes some of the palest water, so that the wave reads as one bold shape.
  const foam = mix(white, middle, 0.3);
  const [water, depths] = [seaWhere((i) => at(forms, i) < foam), seaWhere((i) => at(forms, i) < darkest)];
  const warm = warmth(scene, 4);
  const shade = (from: number, to: number, most: number): Plane =>
    mapPlane(forms, (value) => most * clamp((value - from) / (to - from)));
  const where = ({ x, y }: Point): boolean => pixel(sea, x, y) > 10 && pixel(scene.rider.focus, x, y) < 0.6;
  const sweeps = currentLines(scene, flow, { weight: 2.1, gap: 36, where });
  const screen = { pitch: PITCH, angle: 1.3 };
  return [
    // With no sky for it, the gold shades the foam.
    {
      ink: scene.sky.depth > 0 ? INK.teal : INK.gold,
      shape: without(sea, water),
      slip: SLIP.teal,
      density: shade(white + 0.1, foam, 0.22),
      screen,
    },
    { ink: INK.teal, shape: water, slip: SLIP.teal },
    {
      ink: INK.paper,
      shape: water,
      slip: SLIP.teal,
      density: shade(mix(middle, deep, 0.3), foam, 0.3),
      screen,
    },
    {
      ink: INK.gold,
      shape: seaWhere((i) => at(warm, i) > 0.055 && at(scene.rider.focus, i) < 0.5),
      slip: SLIP.gold,
    },
    {
      ink: INK.navy,
      shape: without(water, depths),
      density: shade(deep, darkest, 0.42),
      screen: { pitch: PITCH, angle: 0.79 },
    },
    { ink: INK.navy, shape: depths },
    { ink: INK.teal, shape: sweeps, slip: SLIP.teal },
    { ink: INK.paper, shape: without(overlap(sweeps, water), depths), slip: SLIP.teal },
  ];
}

const shorePlates = ({ all, shaded, dark }: Shore): Plate[] => [
  { ink: INK.paper, shape: all },
  { ink: INK.gold, shape: all, slip: SLIP.gold },
  { ink: INK.red, shape: shaded, slip: SLIP.red },
  { ink: INK.navy, shape: dark },
];

export const midCentury: Style = (scene, frame, lettering) => {
  const simplified = simplify(scene, 20);
  const { sea, shore } = seaAndShore(scene, simplified.forms);
  const band = bandHeight(scene, lettering);
  // The picture moves up as far as the band would otherwise cover the rider.
  const lift = clamp(scene.rider.feet + 50 - (scene.height - MARGIN - band), 0, band + MARGIN);
  const plates: Plate[] = [
    ...skyPlates(scene, lift),
    ...seaPlates(scene, sea, simplified),
    ...(shore ? shorePlates(shore) : []),
    ...figurePlates(scene, {
      halo: INK.paper,
      body: INK.navy,
      light: INK.teal,
      skin: INK.red,
      board: INK.gold,
    }),
  ];
  const picture = print(frame, scene, { colour: INK.paper, grain: 0.12 }, [
    ...plates.map(({ slip = { x: 0, y: 0 }, ...plate }) => ({
      ...plate,
      slip: { x: slip.x, y: slip.y - lift },
    })),
    { ink: INK.paper, shape: outside(inset(scene, MARGIN)) },
  ]);
  return { picture, overlay: titleBand(scene, lettering, INK, MARGIN) };
};
