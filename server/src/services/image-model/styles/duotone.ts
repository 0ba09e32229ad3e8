import { cornerTitle } from '../lettering/corner-title.ts';
import { pack, rgbOf, toLab, toRgb } from '../raster/colour.ts';
import {
  at,
  clamp,
  mapPlane,
  mix,
  quantile,
  ramp,
  rowsAt,
  sortedValues,
  type Plane,
} from '../raster/plane.ts';
import { blankSheet, pictureOf, toothAt } from '../raster/sheet.ts';
import { blur, smoothWithinEdges } from '../raster/smooth.ts';
import type { Style } from './style.ts';

const INK = { paper: '#FFF6E6', apricot: '#FF9770', indigo: '#0D1F63' };
const MARGIN = 22;
const LEVELS = 64;
/** Tones run from 0 to 255, and this much further each way; the grain adds up to `GRAIN`. */
const SPARE = 64;
const GRAIN = 76;

/** The level of an ink for each tone with its grain. It starts at the lightness `from` and is solid at `to`. */
const inking = (from: number, to: number): Uint8Array =>
  Uint8Array.from({ length: 256 + 2 * SPARE + GRAIN }, (_, tone) =>
    Math.round((LEVELS - 1) * ramp((tone - SPARE - GRAIN / 2) / 255, from, to)),
  );

/** The colour of every pair of ink amounts, mixed in Oklab so that the overprint does not turn muddy. */
function overprints(): Int32Array {
  const [paper, apricot, indigo] = [
    toLab(rgbOf(INK.paper)),
    toLab(rgbOf(INK.apricot)),
    toLab(rgbOf(INK.indigo)),
  ];
  return Int32Array.from({ length: LEVELS ** 2 }, (_, pair) => {
    const [first, second] = [Math.floor(pair / LEVELS) / (LEVELS - 1), (pair % LEVELS) / (LEVELS - 1)];
    const channel = (c: 0 | 1 | 2): number => mix(mix(paper[c], apricot[c], first), indigo[c], second);
    return pack(toRgb([channel(0), channel(1), channel(2)]));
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
    const tone = value + 0.25 * (at(base, i) - at(broad, i)) + clarity * (at(light, i) - at(base, i));
    // The water around the rider is lightened, while the wetsuit's black stays.
    return tone + 0.3 * at(scene.rider.glow, i) * (1 - tone) * ramp(at(light, i), 0.02, 0.2);
  });
  // What the scene is too small to hold is the frame's green less the scene's.
  const rowAt = rowsAt(
    mapPlane(graded, (value, i) => 255 * value - (scene.study.rgb[3 * i + 1] ?? 0)),
    frame,
  );
  const sheet = blankSheet(frame, INK.paper, Math.max(1.1, (0.8 * width) / scene.width));
  const { pixels, tooth } = sheet;
  const colours = overprints();
  const [apricot, indigo] = [inking(1.08, 0.55), inking(0.8, -0.06)];
  const margin = Math.round((MARGIN * width) / scene.width);
  for (let y = margin; y < height - margin; y++) {
    const tones = rowAt(y);
    for (let x = margin, i = y * width + x; x < width - margin; x++, i++) {
      const tone = clamp(((tones[x] ?? 0) + (frame.rgb[3 * i + 1] ?? 0)) | 0, -SPARE, 255 + SPARE) + SPARE;
      const first = apricot[tone + ((GRAIN * toothAt(tooth, x, y)) >> 8)] ?? 0;
      const second = indigo[tone + ((GRAIN * toothAt(tooth, x + 200, y + 300)) >> 8)] ?? 0;
      pixels[i] = colours[first * LEVELS + second] ?? 0;
    }
  }
  return {
    picture: pictureOf(sheet, 0),
    overlay: lettering ? cornerTitle(scene, lettering, INK, MARGIN) : '',
  };
};
