import type { Picture } from '../raster/colour.ts';
import { norm, planeOf, ramp, resize, type Plane, type Point } from '../raster/plane.ts';
import { closeUp, enlarged, POSTER_SPAN, type Figure } from './figure.ts';
import type { Sighting } from './spot.ts';

const CELL = 6;

export interface Rider {
  /** The main figure first, then any others that are as clear. None when nobody stands out. */
  figures: Figure[];
  centre: Point;
  /** The longer side of the main figure, in pixels. */
  span: number;
  /** The lowest point of any figure, drawn at its largest; 0 with none. */
  feet: number;
  /** 1 on and around the figures and 0 far from them: where detail is kept. */
  focus: Plane;
  /** Like `focus`, but wide and soft enough to lighten without showing. */
  glow: Plane;
}

/** `grade` stretches a close-up's lightness as the scene's was. */
export function riderOf(
  sightings: Sighting[],
  study: Picture,
  frame: Picture,
  grade: (light: number) => number,
): Rider {
  const figures = sightings.flatMap((sighting) => closeUp(sighting, frame, grade) ?? []);
  const { centre, span } = figures[0] ?? {
    centre: { x: study.width / 2, y: study.height / 2 },
    span: study.height / 3,
  };
  const drawn = enlarged(figures, POSTER_SPAN);
  const coarse = { width: Math.round(study.width / CELL), height: Math.round(study.height / CELL) };
  const nearness = (from: (span: number) => number, to: (span: number) => number): Plane =>
    resize(
      planeOf(coarse, (_, x, y) =>
        drawn.reduce((most, figure) => {
          const away = norm(CELL * (x + 0.5) - figure.centre.x, CELL * (y + 0.5) - figure.centre.y);
          return Math.max(most, ramp(away, from(figure.span), to(figure.span)));
        }, 0),
      ),
      study,
    );
  return {
    figures,
    centre,
    span,
    feet: Math.max(0, ...drawn.map((figure) => figure.centre.y + figure.span / 2)),
    focus: nearness(
      (size) => 20 + 0.6 * size,
      (size) => 0.42 * size,
    ),
    glow: nearness(
      (size) => 60 + 1.3 * size,
      () => 0,
    ),
  };
}
