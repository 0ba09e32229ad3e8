import { warmthAt, type LabPlanes } from '../raster/colour.ts';
import {
  at,
  filled,
  mapPlane,
  planeOf,
  quantile,
  ramp,
  resize,
  sortedValues,
  type Plane,
} from '../raster/plane.ts';
import { boundsOf, eachArea } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';
import type { Sky } from './sky.ts';

/** The least share of the frame that counts as a shore. Smaller warm patches are reflections. */
const LEAST_SHARE = 0.06;

/** Sand and rock: a large area at the frame's edge that is warmer than the water, and not green as murky water is. */
export function findShore(lab: LabPlanes, sky: Sky): Plane {
  const [l, a] = lab;
  const { width, height } = l;
  const over = resize(sky.shape, l);
  const warm = blur(
    planeOf(l, (i) => warmthAt(lab, i)),
    2,
  );
  const foam = quantile(
    sortedValues(l, (i) => at(over, i) < 0),
    0.75,
  );
  const water = quantile(
    sortedValues(warm, (i) => at(over, i) < 0 && at(l, i) < foam),
    0.15,
  );
  const least = Math.max(0.005, water + 0.009);
  // Sunlit foam is a little warm too.
  const sandy = mapPlane(warm, (value, i) =>
    Number(value > least + 0.025 * ramp(at(l, i), 0.68, 0.82) && at(a, i) > -0.006 && at(over, i) < 0),
  );
  const shore = filled(l);
  eachArea(
    mapPlane(blur(sandy, 3), (share) => Number(share > 0.45)),
    (pixels, isSandy) => {
      if (!isSandy || pixels.length < LEAST_SHARE * width * height) return;
      const { left, right, bottom } = boundsOf(pixels, width);
      if (bottom === height - 1 && (left === 0 || right === width - 1))
        for (const i of pixels) shore.data[i] = 1;
    },
  );
  return shore;
}
