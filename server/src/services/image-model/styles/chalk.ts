import { blend, pack, rgbOf, toLab, toRgb, type Lab, type Rgb } from '../raster/colour.ts';
import type { Random } from '../raster/noise.ts';
import { clamp, mix, norm, ramp, type Point } from '../raster/plane.ts';
import { toothAt, type Sheet } from '../raster/sheet.ts';

const STICKS = [
  ...['#2E3264', '#454A8C', '#3C6E9E', '#2F8496', '#6C6FB5', '#5B9BD0', '#4DB3B8', '#7FD1C7'],
  ...['#9CC4EA', '#B4A7DE', '#B8E6DD', '#D6E6F7', '#E9D5EC', '#FFFBF2', '#FDEBC4', '#FBD38A'],
  ...['#F9BFA5', '#F4A6B4', '#F59A72', '#E0707A', '#9A6A9E', '#7A4462'],
].map((hex) => toLab(rgbOf(hex)));

/** The chalk for a colour in the frame: lighter, with cool shadows and warm lights, and drawn towards a stick in the box. */
export function chalkFor([light, a, b]: Lab, random: Random): Rgb {
  const grey = ramp(norm(a, b), 0.05, 0);
  const shadow = ramp(light, 0.92, 0.45);
  const wanted: Lab = [
    0.4 + 0.6 * light ** 0.85 + 0.05 * (random() - 0.5),
    1.1 * a + grey * mix(0.008, -0.025, shadow) + 0.045 * (random() - 0.5),
    1.1 * b + grey * mix(0.012, -0.06, shadow) + 0.045 * (random() - 0.5),
  ];
  const distance = (stick: Lab): number =>
    norm(stick[0] - wanted[0], stick[1] - wanted[1], stick[2] - wanted[2]);
  const stick = STICKS.reduce((best, next) => (distance(next) < distance(best) ? next : best));
  return toRgb([mix(wanted[0], stick[0], 0.4), mix(wanted[1], stick[1], 0.7), mix(wanted[2], stick[2], 0.7)]);
}

export interface Mark {
  path: Point[];
  colour: Rgb;
  radius: number;
  /** At 0.5 chalk catches the peaks of the paper; at 1 it fills the hollows too. */
  pressure: number;
}

/** How much chalk is left, out of 256, for each sum of pressure and the paper's height. */
const SHED = Uint8Array.from({ length: 1024 }, (_, sum) => clamp(2.4 * (sum - 245), 0, 218));

/** One straight stretch of a mark. `streaks` holds the pressure across it, a pixel apart, on the tooth's scale. */
function drag(
  sheet: Sheet,
  from: Point,
  to: Point,
  colour: number,
  streaks: Float32Array,
  press: number,
  pressAtEnd: number,
): void {
  const { width, height, pixels, tooth } = sheet;
  const length = norm(to.x - from.x, to.y - from.y);
  const dx = (to.x - from.x) / length || 1e-6;
  const dy = (to.y - from.y) / length || 1e-6;
  const radius = (streaks.length - 1) / 2;
  const reach = radius * Math.abs(dx);
  const easing = (pressAtEnd - press) / length;
  const bottom = Math.min(height, Math.max(from.y, to.y) + reach);
  for (let y = Math.max(0, Math.ceil(Math.min(from.y, to.y) - reach)); y < bottom; y++) {
    // The row crosses the stretch where it lies both between its ends and between its sides.
    const ends = from.x + (length / 2 - (y - from.y) * dy) / dx;
    const sides = from.x + ((y - from.y) * dx) / dy;
    const toEnd = (length / 2 + 0.5) / Math.abs(dx);
    const toSide = radius / Math.abs(dy);
    const left = Math.ceil(clamp(Math.max(ends - toEnd, sides - toSide), 0, width)) | 0;
    const right = Math.ceil(clamp(Math.min(ends + toEnd, sides + toSide), 0, width)) | 0;
    let lane = radius + 0.5 + (y - from.y) * dx - (left - from.x) * dy;
    let force = press + easing * ((left - from.x) * dx + (y - from.y) * dy);
    for (let x = left; x < right; x++, lane -= dy, force += easing * dx) {
      const amount = SHED[(((streaks[lane | 0] ?? 0) * force) | 0) + toothAt(tooth, x, y)] ?? 0;
      pixels[y * width + x] = blend(pixels[y * width + x] ?? 0, colour, amount);
    }
  }
}

/** Drags a stick across the sheet as a row of fine streaks, pressing hardest in the middle. */
export function drawMark(sheet: Sheet, { path, colour, radius, pressure }: Mark, random: Random): void {
  const streaks = new Float32Array(Math.ceil(2 * radius) + 1);
  for (let lane = 0, streak = random(); lane < streaks.length; lane++) {
    streak = mix(streak, random(), 0.55);
    const offCentre = ((2 * lane + 1) / streaks.length - 1) ** 2;
    streaks[lane] = 255 * pressure * (0.72 + 0.56 * streak) * (1 - 0.5 * offCentre * offCentre);
  }
  const press = (step: number): number =>
    Math.min(1, 0.35 + 1.1 * Math.sin((Math.PI * step) / (path.length - 1)));
  const chalk = pack(colour);
  path
    .slice(1)
    .forEach((to, step) => drag(sheet, path[step] ?? to, to, chalk, streaks, press(step), press(step + 1)));
}
