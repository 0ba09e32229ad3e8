import {
  at,
  mapPlane,
  mix,
  norm,
  pixel,
  planeOf,
  ramp,
  resize,
  type Plane,
  type Point,
  type Size,
} from '../raster/plane.ts';
import { halo } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import { enlarged, POSTER_SPAN, type Figure } from './figure.ts';

const CELL = 6;

export interface Rider {
  /** The main figure first, then any others. None when nobody was found. */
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

export function riderOf(figures: Figure[], study: Size): Rider {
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

/** Gives a function that paints the figures out of a plane of the scene, of any size, with the water around them. */
export function paintingOut(figures: Figure[], scene: Size): (plane: Plane) => Plane {
  if (figures.length === 0) return (plane) => plane;
  const rims = figures.map((figure) => ({
    ...figure,
    rim: halo(figure.body, figure.zoom * (2 + 0.03 * figure.span)),
  }));
  const reach = 3 + 0.06 * Math.max(...figures.map(({ span }) => span));
  const water = planeOf({ width: scene.width >> 1, height: scene.height >> 1 }, (_, x, y) =>
    rims.some(({ rim, box, zoom }) => pixel(rim, (2 * x - box.x) * zoom, (2 * y - box.y) * zoom) > 0)
      ? 1e-4
      : 1,
  );
  const [weights, soft] = [blur(water, reach), blur(water, 1)];
  return (plane) => {
    const sums = blur(
      mapPlane(resize(plane, water), (value, i) => value * at(water, i)),
      reach,
    );
    const fill = resize(
      mapPlane(sums, (sum, i) => sum / at(weights, i)),
      plane,
    );
    const kept = resize(soft, plane);
    return mapPlane(plane, (value, i) => mix(at(fill, i), value, at(kept, i)));
  };
}
