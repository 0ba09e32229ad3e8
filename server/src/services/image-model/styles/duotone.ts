import { cornerTitle } from '../lettering/corner-title.ts';
import { rgbOf, toLab, toRgb, type Rgb } from '../raster/colour.ts';
import { paperTooth } from '../raster/noise.ts';
import {
  at,
  clamp,
  mapPlane,
  mix,
  planeOf,
  quantile,
  ramp,
  sample,
  sortedValues,
  type Plane,
} from '../raster/plane.ts';
import { blur, smoothWithinEdges } from '../raster/smooth.ts';
import type { Style } from './style.ts';

const INK = { paper: '#FFF6E6', apricot: '#FF9770', indigo: '#0D1F63' };
const LEVELS = 64;

/** The colour of every pair of ink amounts, mixed in Oklab so that the overprint does not turn muddy. */
function overprints(): Rgb[] {
  const [paper, apricot, indigo] = [
    toLab(rgbOf(INK.paper)),
    toLab(rgbOf(INK.apricot)),
    toLab(rgbOf(INK.indigo)),
  ];
  return Array.from({ length: LEVELS ** 2 }, (_, pair) => {
    const [first, second] = [Math.floor(pair / LEVELS) / (LEVELS - 1), (pair % LEVELS) / (LEVELS - 1)];
    const channel = (c: 0 | 1 | 2): number => mix(mix(paper[c], apricot[c], first), indigo[c], second);
    return toRgb([channel(0), channel(1), channel(2)]);
  });
}

/** Moves each value part of the way to its rank, so that even a grey frame uses every tone. */
function spread(plane: Plane): Plane {
  const sorted = sortedValues(plane);
  const marks = Array.from(
    { length: 9 },
    (_, mark) => quantile(sorted, 0.004 + (0.992 * mark) / 8) + 0.02 * (mark - 4),
  );
  return mapPlane(plane, (value) => {
    let rank = 0;
    for (let mark = 0; mark < 8; mark++)
      rank += clamp((value - (marks[mark] ?? 0)) / ((marks[mark + 1] ?? 0) - (marks[mark] ?? 0)));
    return mix(value, rank / 8, 0.6);
  });
}

/** Dodges and burns the broad tones, keeps the frame's own fine detail, and grains each ink separately. */
export const duotone: Style = (scene, frame, lettering) => {
  const { width, height } = frame;
  const [light] = scene.lab;
  const base = smoothWithinEdges(light, scene.lab, 60, 0.6);
  const broad = blur(base, 110);
  const graded = mapPlane(spread(base), (value, i) => {
    const clarity = 1.35 + 0.5 * at(scene.rider.focus, i);
    const inside = ramp(at(scene.rider.shape, i), -1, 1);
    const dodge = mix(0.3 * at(scene.rider.glow, i), -0.9 * value, inside) * (1 - value);
    return value + dodge + 0.25 * (at(base, i) - at(broad, i)) + clarity * (at(light, i) - at(base, i));
  });
  const scale = scene.width / width;
  const green = planeOf(frame, (i) => (frame.rgb[3 * i + 1] ?? 0) / 255);
  const coarse = blur(green, 0.6 / scale);
  const grain = paperTooth(frame, Math.max(1.1, 0.8 / scale));
  const colours = overprints();
  const rgb = new Uint8Array(frame.rgb.length);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const tone =
        sample(graded, (x + 0.5) * scale - 0.5, (y + 0.5) * scale - 0.5) + at(green, i) - at(coarse, i);
      const apricot = ramp(tone + 0.3 * (at(grain, i) - 0.5), 1.08, 0.55);
      const indigo = ramp(tone + 0.3 * (at(grain, grain.data.length - 1 - i) - 0.5), 0.8, -0.06);
      const colour = colours[Math.round(apricot * (LEVELS - 1)) * LEVELS + Math.round(indigo * (LEVELS - 1))];
      for (let c = 0; c < 3; c++) rgb[3 * i + c] = colour?.[c] ?? 0;
    }
  }
  return { picture: { width, height, rgb }, overlay: lettering ? cornerTitle(scene, lettering, INK) : '' };
};
