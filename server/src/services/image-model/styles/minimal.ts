import { caption } from '../lettering/caption.ts';
import { at, clamp, mapPlane, mix, norm, planeOf, sample, type Plane } from '../raster/plane.ts';
import { print } from '../raster/press.ts';
import { above, cut, disc, grow, overlap, without, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { comb, readFlow } from '../scene/flow.ts';
import { inkLevels } from '../scene/scene.ts';
import type { Style } from './style.ts';

const INK = { paper: '#F1EADC', sand: '#EBCFA6', pale: '#A9C6C8', deep: '#1F4757', accent: '#F0562D' };

/** A round window on the wave around the rider, in the middle of an empty sheet. */
export const minimal: Style = (scene, frame, lettering) => {
  const { width, height, rider } = scene;
  const short = Math.min(width, height);
  const radius = short * (lettering && width > 0.9 * height ? 0.35 : 0.39);
  const centre = { x: width / 2, y: height / 2 - (lettering ? 0.06 * short : 0) };
  const seen = clamp(1.7 * rider.span, 0.3 * short, 0.5 * short);
  const zoom = radius / seen;
  const from = {
    x: clamp(rider.centre.x, seen, width - seen),
    y: clamp(rider.centre.y - 0.15 * seen, seen, height - seen),
  };
  const framed = (plane: Plane): Plane =>
    planeOf(scene, (_, x, y) =>
      sample(plane, from.x + (x - centre.x) / zoom, from.y + (y - centre.y) / zoom),
    );

  // The water behind the rider is filled in from around, or the figure would leave a blot in it.
  const open = mapPlane(
    blur(
      mapPlane(rider.shape, (depth) => Number(depth > 0)),
      3,
    ),
    (near) => Number(near < 0.05),
  );
  const [sum, weight] = [
    blur(
      mapPlane(scene.tone, (value, i) => value * at(open, i)),
      24,
    ),
    blur(open, 24),
  ];
  const tone = framed(
    mapPlane(scene.tone, (value, i) => (at(open, i) ? value : at(sum, i) / (at(weight, i) + 1e-4))),
  );
  const combed = comb(blur(tone, 13), readFlow(tone, 70), 60);
  // The forms run straight out through the rim, so that nothing beyond it leaves a sliver inside.
  const forms = planeOf(scene, (_, x, y) => {
    const inwards = Math.min(1, (0.98 * radius) / (norm(x - centre.x, y - centre.y) + 1));
    return sample(combed, mix(centre.x, x, inwards), mix(centre.y, y, inwards));
  });

  const window = disc(scene, centre, radius);
  const sky = mapPlane(framed(scene.sky.shape), (depth) => depth * zoom);
  const sea = without(window, sky);
  const [deep = 0, white = 0] = inkLevels(forms, sea, 3);
  const darkerThan = (level: number): Shape =>
    overlap(
      sea,
      cut(scene, (i) => at(forms, i) < level && at(window, i) > -40, {
        speck: 0.16 * radius ** 2,
        rounding: 11,
      }),
    );
  const figure = overlap(
    window,
    above(
      blur(
        mapPlane(framed(rider.shape), (depth) => clamp(depth + 0.5)),
        0.8 * zoom,
      ),
      0.45,
    ),
  );

  const picture = print(frame, scene, { colour: INK.paper, grain: 0.03 }, [
    { ink: INK.sand, shape: window },
    { ink: '#FFFDF8', shape: grow(sea, 0.5) },
    { ink: INK.pale, shape: darkerThan(white) },
    { ink: INK.deep, shape: darkerThan(deep) },
    { ink: INK.accent, shape: grow(figure, 0.5) },
  ]);
  const place = { x: centre.x, y: centre.y + radius + 0.1 * short, size: 0.036 * short, room: 0.8 * width };
  return {
    picture,
    overlay: lettering
      ? caption(lettering, { ...place, ink: INK.deep, weight: 'medium', tracking: 0.32 })
      : '',
  };
};
