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
  /** The share of the top of the photo that is open sky. */
  sky: number;
  /** The share of the colour's variation that comes from level bands, such as sky, sea and sand. */
  bands: number;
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

/** Sky is smooth, and much lighter or bluer than the ground at the foot of the photo. */
function skyShare([l, , b]: LabPlanes, edges: Plane): number {
  const atFoot = (plane: Plane): number =>
    quantile(
      sortedValues(plane, (i) => i > 0.7 * plane.data.length),
      0.5,
    );
  const [groundL, groundB] = [atFoot(l), atFoot(b)];
  const texture = blur(edges, 2);
  const top = { width: l.width, height: Math.ceil(0.15 * l.height) };
  return mean(
    planeOf(top, (i) =>
      Number(
        at(texture, i) < 0.02 &&
          at(b, i) < 0.02 &&
          at(l, i) > 0.45 &&
          at(l, i) - groundL + 6 * (groundB - at(b, i)) > 0.15,
      ),
    ),
  );
}

function bandShare(lab: LabPlanes): number {
  let [between, total] = [0, 1e-9];
  for (const plane of lab) {
    const { width, height, data } = plane;
    const overall = mean(plane);
    total += mean(mapPlane(plane, (value) => (value - overall) ** 2));
    for (let y = 0; y < height; y++)
      between +=
        (mean({ width, height: 1, data: data.subarray(y * width, (y + 1) * width) }) - overall) ** 2 / height;
  }
  return between / total;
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
  return {
    brightest: quantile(tones, 0.995),
    range: quantile(tones, 0.998) - quantile(tones, 0.002),
    flat: mean(mapPlane(edges, (slope) => Number(slope < 0.0005))),
    sharpness: 1 - peak(slopes(blur(l, 2))) / (peak(edges) + 1e-6),
    face: faceShare(lab),
    sky: skyShare(lab, edges),
    bands: bandShare(lab),
    object: quantile(spots, 0.998) - quantile(spots, 0.5),
    loneObject: quantile(nearSpots, 0.998) - 8 * quantile(nearSpots, 0.5),
  };
}
