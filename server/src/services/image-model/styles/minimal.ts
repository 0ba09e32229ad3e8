import { caption } from '../lettering/caption.ts';
import {
  at,
  clamp,
  crop,
  mapPlane,
  mix,
  norm,
  planeOf,
  sample,
  type Box,
  type Plane,
} from '../raster/plane.ts';
import { print, type Plate } from '../raster/press.ts';
import { cut, disc, grow, overlap, without, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { enlarged } from '../scene/figure.ts';
import { comb, readFlow } from '../scene/flow.ts';
import { inkLevels, type Scene } from '../scene/scene.ts';
import type { Style } from './style.ts';

const INK = {
  paper: '#F1EADC',
  sand: '#EBCFA6',
  foam: '#FFFDF8',
  pale: '#A9C6C8',
  deep: '#1F4757',
  accent: '#F0562D',
};
/** The window is drawn on planes of its own, in which it has this radius. */
const RADIUS = 200;
const PANE = { width: 2 * RADIUS + 8, height: 2 * RADIUS + 8 };
const MIDDLE = { x: (PANE.width - 1) / 2, y: (PANE.height - 1) / 2 };

/** The square of the scene that the window shows: close on the rider, or with nobody there, on the skyline. */
function viewOf({ width, height, rider, sky }: Scene): Box {
  const short = Math.min(width, height);
  const { centre, span, figures } = rider;
  const half = figures.length > 0 ? clamp(1.75 * span, 0.24 * short, 0.5 * short) : 0.5 * short;
  const wanted = figures.length > 0 ? centre.y - 0.15 * half : sky.depth || centre.y;
  // The view keeps inside the frame, unless that would push the rider out of the window.
  const fit = (middle: number, side: number, on: number): number =>
    clamp(clamp(middle, half, side - half), on - 0.45 * half, on + 0.45 * half) - half;
  return {
    x: fit(centre.x, width, centre.x),
    y: fit(wanted, height, centre.y),
    width: 2 * half,
    height: 2 * half,
  };
}

/** The water's tone in the window, as a few long curves. */
function formsOf({ tone, rider }: Scene, view: Box, ground: Shape): Plane {
  // Only water is averaged, or the figure and the sky would leave blots in it.
  const focus = crop(rider.focus, view, PANE);
  const weights = mapPlane(ground, (depth, i) => Number(depth > 0) * (1 - at(focus, i) ** 4) + 1e-5);
  const seen = crop(tone, view, PANE);
  const spread = (plane: Plane): Plane => {
    const wide = blur(plane, 50);
    // The wide blur shows only where the close one finds no water, as behind a large figure.
    return mapPlane(blur(plane, 17), (value, i) => value + 0.1 * at(wide, i));
  };
  const total = spread(weights);
  const soft = mapPlane(
    spread(mapPlane(seen, (value, i) => value * at(weights, i))),
    (sum, i) => sum / at(total, i),
  );
  const combed = comb(soft, readFlow(seen, 60), 70);
  // The forms run straight out through the rim, so that nothing beyond it leaves a sliver inside.
  return planeOf(PANE, (_, x, y) => {
    const inwards = Math.min(1, (0.98 * RADIUS) / (norm(x - MIDDLE.x, y - MIDDLE.y) + 1));
    return sample(combed, mix(MIDDLE.x, x, inwards), mix(MIDDLE.y, y, inwards));
  });
}

function windowPlates(scene: Scene, view: Box): Plate[] {
  const window = disc(PANE, MIDDLE, RADIUS);
  const skyline = blur(crop(scene.sky.shape, view, PANE), 14);
  const sky = mapPlane(skyline, (depth) => (depth * PANE.width) / view.width);
  const sea = without(window, sky);
  const forms = formsOf(
    scene,
    view,
    mapPlane(sky, (depth) => -depth),
  );
  const [deep = 0, white = 0] = inkLevels(forms, sea, 3);
  const darkerThan = (level: number): Shape => {
    const isDarker = (i: number): boolean => at(forms, i) < level && at(window, i) > -30;
    return overlap(sea, cut(PANE, isDarker, { speck: 0.2 * RADIUS ** 2, rounding: 14 }));
  };
  const x = 0.62 * PANE.width;
  const sun = disc(
    PANE,
    { x, y: Math.max(0.2 * PANE.height, sample(sky, x, 0) - 0.2 * RADIUS) },
    0.13 * RADIUS,
  );
  return [
    { ink: INK.sand, shape: window },
    // With nobody in the frame, the sun is the accent.
    ...(scene.rider.figures.length === 0 ? [{ ink: INK.accent, shape: sun }] : []),
    { ink: INK.foam, shape: grow(sea, 0.3) },
    { ink: INK.pale, shape: darkerThan(white) },
    { ink: INK.deep, shape: darkerThan(deep) },
  ];
}

/** A round window on the wave around the rider, in the middle of an empty sheet. */
export const minimal: Style = (scene, frame, lettering) => {
  const { width, height, rider } = scene;
  const short = Math.min(width, height);
  const radius = short * (lettering && width > 0.9 * height ? 0.36 : 0.41);
  const centre = { x: width / 2, y: height / 2 - (lettering ? 0.06 * short : 0) };
  const view = viewOf(scene);
  const zoom = (2 * radius) / view.width;
  const onSheet = (box: Box): Box => ({
    x: centre.x - radius + zoom * (box.x - view.x),
    y: centre.y - radius + zoom * (box.y - view.y),
    width: zoom * box.width,
    height: zoom * box.height,
  });
  const inWindow = enlarged(rider.figures, 0.27 * view.width).filter(
    ({ centre: { x, y } }) =>
      norm(x - view.x - view.width / 2, y - view.y - view.height / 2) < 0.36 * view.width,
  );
  const picture = print(frame, scene, { colour: INK.paper, grain: 0.03 }, [
    ...windowPlates(scene, view).map((plate) => ({ ...plate, box: onSheet(view) })),
    ...inWindow.toReversed().flatMap(({ board, body, box, span, zoom: fine }) =>
      [
        { ink: INK.deep, shape: grow(board, 0.012 * span * fine) },
        { ink: INK.sand, shape: board },
        { ink: INK.accent, shape: body },
      ].map((plate) => ({ ...plate, box: onSheet(box) })),
    ),
  ]);
  const place = { x: centre.x, y: centre.y + radius + 0.09 * short, size: 0.036 * short, room: 0.8 * width };
  return {
    picture,
    overlay: lettering
      ? caption(lettering, { ...place, ink: INK.deep, weight: 'medium', tracking: 0.32 })
      : '',
  };
};
