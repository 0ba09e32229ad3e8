import type { Plate } from '../raster/press.ts';
import { at, clamp, mapPlane, quantile, sortedValues } from '../raster/plane.ts';
import { above, grow, overlap } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { warmth, type Scene } from '../scene/scene.ts';

interface Inks {
  halo: string;
  body: string;
  light: string;
  skin: string;
}

/** The rider in flat inks, with a rim of bare paper that parts a dark wetsuit from dark water. */
export function figurePlates(scene: Scene, inks: Inks): Plate[] {
  const { shape } = scene.rider;
  const light = blur(scene.lab[0], 0.9);
  const tones = sortedValues(light, (i) => at(shape, i) > 0);
  const inner = grow(shape, -1.2);
  const lit = overlap(inner, above(light, clamp(quantile(tones, 0.6), quantile(tones, 0.1) + 0.1, 0.45)));
  const halo = above(
    blur(
      mapPlane(shape, (depth) => Number(depth > 0)),
      2.6,
    ),
    0.13,
  );
  return [
    { ink: inks.halo, shape: halo },
    { ink: inks.body, shape: grow(shape, 0.4) },
    { ink: inks.light, shape: lit },
    { ink: inks.halo, shape: overlap(inner, above(light, 0.8)) },
    { ink: inks.skin, shape: overlap(lit, above(blur(warmth(scene), 1.2), 0.025)) },
  ];
}
