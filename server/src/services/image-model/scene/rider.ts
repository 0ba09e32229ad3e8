import { eachChannel, type LabPlanes } from '../raster/colour.ts';
import {
  at,
  clamp,
  mapPlane,
  norm,
  planeOf,
  quantile,
  ramp,
  resize,
  shrink,
  sortedValues,
  type Plane,
  type Point,
} from '../raster/plane.ts';
import { above, boundsOf, eachArea, type Shape } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';

const CELL = 6;
/** How far a pixel must stand out to be part of a figure, in a frame of full contrast. */
const LEVEL = 0.17;

export interface Rider {
  /** The silhouette, with any other clear figures. Empty when nobody stands out. */
  shape: Shape;
  centre: Point;
  /** The longer side of the main figure, in pixels. */
  span: number;
  /** 1 on and around the figures and 0 far from them: where detail is kept. */
  focus: Plane;
  /** Like `focus`, but wide and soft enough to lighten without showing. */
  glow: Plane;
}

/** The frame as it would be with nobody in it. Sea and sky run sideways, so a row's median closes over a figure. */
function backdrop(plane: Plane): Plane {
  const small = shrink(plane, CELL);
  const reach = 22;
  const medians = planeOf(small, (i, x) => {
    const side = Math.min(reach, Math.max(3, Math.min(x, small.width - 1 - x)));
    const row = small.data.slice(i - Math.min(x, side), i + 1 + Math.min(side, small.width - 1 - x)).sort();
    return row[row.length >> 1] ?? 0;
  });
  return resize(medians, plane);
}

/** How much each pixel looks like a wetsuit, skin or a bright board: darker or redder than its row. Foam is neither. */
function standsOut(lab: LabPlanes): Plane {
  const [l, a, b] = lab;
  const [backL, backA, backB] = eachChannel(lab, backdrop);
  return blur(
    planeOf(l, (i) => {
      const darker = Math.max(0, at(backL, i) - at(l, i)) / (at(backL, i) + 0.12);
      const warmth = 0.85 * at(a, i) + 0.5 * at(b, i);
      const warmer = Math.max(0, warmth - Math.max(-0.03, 0.85 * at(backA, i) + 0.5 * at(backB, i)));
      const notGlare = ramp(at(l, i) - 2 * warmth, 0.72, 0.5);
      return darker * ramp(at(l, i), 0.75, 0.3) + 4 * warmer * notGlare;
    }),
    1,
  );
}

interface Figure extends Point {
  pixels: Int32Array;
  span: number;
  worth: number;
}

/** A figure is strong, upright or compact, and away from the frame's edge; the shadow of a wave is long and low. */
function measure(pixels: Int32Array, strength: Plane): Figure {
  const { width, height } = strength;
  const { left, right, top, bottom, wide, tall } = boundsOf(pixels, width);
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const total = pixels.reduce((sum, i) => sum + at(strength, i), 0);
  const worth =
    (total / pixels.length) *
    Math.min(pixels.length, 4000) ** 0.4 *
    ramp(wide / tall, 3.2, 1.2) *
    ramp(pixels.length / (wide * tall), 0.1, 0.3) *
    ramp(norm(x / width - 0.5, y / height - 0.5), 0.62, 0.2) *
    (Math.min(left, top, width - 1 - right) < 3 ? 0.3 : 1);
  return { pixels: pixels.slice(), x, y, span: Math.max(wide, tall), worth };
}

function figuresIn(strength: Plane, level: number): Figure[] {
  const figures: Figure[] = [];
  // Blurring joins a head or an arm to its body.
  const joined = blur(
    mapPlane(strength, (value) => Number(value > level)),
    2.5,
  );
  eachArea(
    mapPlane(joined, (value) => Number(value > 0.3)),
    (pixels, inside) => {
      if (inside && pixels.length > 60) figures.push(measure(pixels, strength));
    },
  );
  return figures.sort((first, second) => second.worth - first.worth);
}

export function findRider(lab: LabPlanes): Rider {
  const strength = standsOut(lab);
  // Grey footage holds its rider at a lower contrast.
  const tones = sortedValues(lab[0]);
  const level = LEVEL * clamp((quantile(tones, 0.995) - quantile(tones, 0.003)) / 0.7, 0.5, 1);
  const figures = figuresIn(strength, level);
  const main = figures[0];
  const kept = planeOf(strength, () => 0);
  for (const figure of figures.slice(0, 4))
    if (main && figure.worth > Math.max(0.5, 0.6 * main.worth))
      for (const i of figure.pixels) kept.data[i] = 1;
  const body = blur(
    mapPlane(kept, (inside, i) => inside * ramp(at(strength, i), 0.5 * level, 1.3 * level)),
    1,
  );
  const span = main?.span ?? 100;
  return {
    shape: above(body, 0.5),
    centre: main ? { x: main.x, y: main.y } : { x: strength.width / 2, y: strength.height / 2 },
    span,
    glow: planeOf(strength, (_, x, y) =>
      main ? ramp(norm(0.7 * (x - main.x), y - main.y), 60 + 1.3 * span, 0) : 0,
    ),
    focus: mapPlane(blur(kept, Math.min(40, 8 + span / 6)), (near) => ramp(near, 0.01, 0.16)),
  };
}
