import { eachChannel, toLabPlanes, type LabPlanes, type Picture } from '../raster/colour.ts';
import {
  at,
  clamp,
  mapPlane,
  mean,
  norm,
  planeOf,
  quantile,
  slopeAt,
  sortedValues,
  type Plane,
} from '../raster/plane.ts';
import { boundsOf, eachArea } from '../raster/shape.ts';
import { blur } from '../raster/smooth.ts';

export interface Measures {
  /** The lightness of the brightest parts, and their distance from the darkest. */
  brightest: number;
  range: number;
  /** The share of pixels with no noise at all, which no camera gives. */
  flat: number;
  /** How much of the strongest edges a slight blur would take away. */
  sharpness: number;
  /** The share of the photo that its largest face-like patch covers. */
  face: number;
  /** How far edges run level or upright, as horizons and walls do, from -1 to 1. On the ground they run every way. */
  squareness: number;
  /** How much lighter the top of the photo is than its foot. */
  lightAbove: number;
  /** The texture of the smoothest parts over that of the roughest. Sky, walls and distance have little. */
  evenTexture: number;
  /** How far the most striking thing below the top quarter stands out from the ground around it. */
  object: number;
  /** The same in the foreground, counted only where the ground is otherwise plain, as sand is. */
  loneObject: number;
}

const slopes = (plane: Plane): Plane =>
  planeOf(plane, (_, x, y) => {
    const slope = slopeAt(plane, x, y);
    return norm(slope.x, slope.y);
  });

const peak = (plane: Plane): number => quantile(sortedValues(plane), 0.998);

/** A patch of skin's hue, at any lightness, that is roughly round and clear of the edges. A hand reaches in from an edge. */
function faceShare([l, a, b]: LabPlanes): number {
  const { width, height } = l;
  const skin = planeOf(l, (i) => {
    const hue = (Math.atan2(at(b, i), at(a, i)) * 180) / Math.PI;
    const saturation = norm(at(a, i), at(b, i)) / (at(l, i) + 0.05);
    return Number(hue > 15 && hue < 68 && saturation > 0.04 && saturation < 0.2 && at(l, i) > 0.25);
  });
  let largest = 0;
  eachArea(
    mapPlane(blur(skin, 2), (share) => Number(share > 0.6)),
    (pixels, isSkin) => {
      if (!isSkin) return;
      const { left, right, top, bottom, wide, tall } = boundsOf(pixels, width);
      const clear = left > 0 && right < width - 1 && bottom < height - 1;
      const faceLike =
        tall > 0.7 * wide && tall < 2.5 * wide && pixels.length > 0.4 * wide * tall && top < 0.45 * height;
      if (clear && faceLike) largest = Math.max(largest, pixels.length / (width * height));
    },
  );
  return largest;
}

function squareness(l: Plane): number {
  const soft = blur(l, 1);
  const aligned = planeOf(l, (_, x, y) => {
    const slope = slopeAt(soft, x, y);
    return norm(slope.x, slope.y) * Math.cos(4 * Math.atan2(slope.y, slope.x));
  });
  return mean(aligned) / (mean(slopes(soft)) + 1e-9);
}

/** How much each spot differs from what lies on both sides of it. Level bands, such as a horizon, do not. */
function spotContrast(lab: LabPlanes): Plane {
  const [l, a, b] = eachChannel(lab, (plane) => blur(plane, 2));
  return planeOf(l, (i, x) => {
    const from = (step: number): number => {
      const j = i - x + clamp(x + step, 0, l.width - 1);
      return norm(at(l, i) - at(l, j), 2 * (at(a, i) - at(a, j)), 2 * (at(b, i) - at(b, j)));
    };
    const both = (reach: number): number => Math.min(from(reach), from(-reach));
    return Math.max(both(12), both(30), both(70));
  });
}

export function measure(picture: Picture): Measures {
  const lab = toLabPlanes(picture);
  const [l] = lab;
  const tones = sortedValues(l);
  const edges = slopes(l);
  const contrast = spotContrast(lab);
  const spots = sortedValues(contrast, (i) => i > 0.25 * contrast.data.length);
  const nearSpots = sortedValues(contrast, (i) => i > 0.45 * contrast.data.length);
  const textures = sortedValues(blur(edges, 3));
  const lightBetween = (top: number, bottom: number): number =>
    quantile(
      sortedValues(l, (i) => i >= top * l.data.length && i < bottom * l.data.length),
      0.5,
    );
  return {
    brightest: quantile(tones, 0.995),
    range: quantile(tones, 0.998) - quantile(tones, 0.002),
    flat: mean(mapPlane(edges, (slope) => Number(slope < 0.0005))),
    sharpness: 1 - peak(slopes(blur(l, 2))) / (peak(edges) + 1e-6),
    face: faceShare(lab),
    squareness: squareness(l),
    lightAbove: lightBetween(0, 0.2) - lightBetween(0.8, 1),
    evenTexture: quantile(textures, 0.2) / (quantile(textures, 0.9) + 1e-9),
    object: quantile(spots, 0.998) - quantile(spots, 0.5),
    loneObject: quantile(nearSpots, 0.998) - 8 * quantile(nearSpots, 0.5),
  };
}
