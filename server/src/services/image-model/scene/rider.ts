import {
  at,
  copy,
  filled,
  mapPlane,
  mix,
  norm,
  pixel,
  planeOf,
  ramp,
  resize,
  sample,
  type Plane,
  type Point,
  type Size,
} from '../raster/plane.ts';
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
  const coarse = { width: scene.width >> 2, height: scene.height >> 2 };
  const covered = filled(coarse);
  for (const { body, box, zoom } of figures) {
    for (let i = 0; i < body.data.length; i++) {
      if (at(body, i) <= 0) continue;
      const [x, y] = [(box.x + (i % body.width) / zoom) >> 2, (box.y + i / body.width / zoom) >> 2];
      if (x >= 0 && x < coarse.width && y >= 0 && y < coarse.height) covered.data[y * coarse.width + x] = 1;
    }
  }
  const span = Math.max(0, ...figures.map((figure) => figure.span));
  const water = mapPlane(blur(covered, 1 + 0.005 * span), (share) => 1e-4 + ramp(share, 0.2, 0.03));
  const reach = 2 + 0.03 * span;
  const weights = blur(water, reach);
  return (plane) => {
    const sums = blur(
      mapPlane(resize(plane, coarse), (value, i) => value * at(water, i)),
      reach,
    );
    const fill = mapPlane(sums, (sum, i) => sum / at(weights, i));
    const [painted, scale] = [copy(plane), coarse.width / plane.width];
    for (let y = 0, i = 0; y < plane.height; y++) {
      for (let x = 0; x < plane.width; x++, i++) {
        const kept = pixel(water, x * scale - 0.5, y * scale - 0.5);
        if (kept < 1)
          painted.data[i] = mix(sample(fill, x * scale - 0.5, y * scale - 0.5), at(plane, i), kept);
      }
    }
    return painted;
  };
}
