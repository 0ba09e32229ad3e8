import { warmthAt } from '../raster/colour.ts';
import { at, clamp, planeOf, quantile, sortedValues } from '../raster/plane.ts';
import type { Plate } from '../raster/press.ts';
import { above, grow, halo, overlap } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { enlarged, POSTER_SPAN, type Figure } from '../scene/figure.ts';
import type { Scene } from '../scene/scene.ts';

type Inks = Record<'halo' | 'body' | 'light' | 'skin' | 'board', string>;

function platesOf({ box, zoom, span, lab, body, board }: Figure, inks: Inks): Plate[] {
  const line = zoom * clamp(span / 100, 0.6, 1.2);
  const light = blur(lab[0], 0.9 * line);
  const tones = sortedValues(light, (i) => at(body, i) > 0);
  const inner = grow(body, -0.8 * line);
  const level = clamp(quantile(tones, 0.55) - 0.02, quantile(tones, 0.1) + 0.12, 0.45);
  const lit = overlap(inner, above(light, level));
  // A wetsuit in a low sun is a little warm, so a dark part must be very warm to pass for skin.
  const warm = blur(
    planeOf(light, (i) => Math.min(0.045, warmthAt(lab, i)) + 0.4 * Math.min(0, at(light, i) - level)),
    line,
  );
  return [
    { ink: inks.body, shape: halo(board, line) },
    { ink: inks.board, shape: board },
    { ink: inks.halo, shape: halo(body, 2.7 * line) },
    { ink: inks.body, shape: grow(body, 0.4 * line) },
    { ink: inks.light, shape: lit },
    { ink: inks.halo, shape: overlap(inner, above(light, 0.8)) },
    { ink: inks.skin, shape: overlap(inner, above(warm, 0.024)) },
  ].map((plate) => ({ ...plate, box }));
}

/** The riders in flat inks, with a rim of bare paper that parts a dark wetsuit from dark water. */
export const figurePlates = ({ rider }: Scene, inks: Inks): Plate[] =>
  enlarged(rider.figures, POSTER_SPAN)
    .toReversed()
    .flatMap((figure) => platesOf(figure, inks));
