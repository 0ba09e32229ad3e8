import { rgbOf, toLab, toRgb, type Lab, type Rgb } from '../raster/colour.ts';
import type { Random } from '../raster/noise.ts';
import { clamp, mix, norm, ramp, type Plane, type Point } from '../raster/plane.ts';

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

export interface Sheet {
  rgb: Uint8ClampedArray;
  tooth: Plane;
}

export interface Mark {
  path: Point[];
  colour: Rgb;
  radius: number;
  /** At 0.5 chalk catches the peaks of the paper; at 1 it fills the hollows too. */
  pressure: number;
}

/** Drags a stick across the sheet as a row of fine streaks, pressing hardest in the middle. */
export function drawMark(
  { rgb, tooth }: Sheet,
  { path, colour, radius, pressure }: Mark,
  random: Random,
): void {
  const { width, height, data } = tooth;
  const [red, green, blue] = colour;
  let streak = random();
  const streaks = Float32Array.from({ length: Math.ceil(2 * radius) + 1 }, (_, lane) => {
    streak = mix(streak, random(), 0.55);
    return pressure * (0.72 + 0.56 * streak) * (1 - 0.5 * ((lane - radius) / radius) ** 4);
  });
  path.slice(1).forEach((to, step) => {
    const from = path[step] ?? to;
    const length = norm(to.x - from.x, to.y - from.y);
    const dx = (to.x - from.x) / length;
    const dy = (to.y - from.y) / length;
    for (let along = 0; along < length; along += 1) {
      const press = Math.min(
        1,
        0.35 + 1.1 * Math.sin((Math.PI * (step + along / length)) / (path.length - 1)),
      );
      const edgeX = from.x + dx * along + dy * radius;
      const edgeY = from.y + dy * along - dx * radius;
      for (let lane = 0; lane < streaks.length; lane++) {
        const x = (edgeX - dy * lane) | 0;
        const y = (edgeY + dx * lane) | 0;
        if (x < 0 || y < 0 || x >= width || y >= height) continue;
        const i = y * width + x;
        const amount = clamp(3 * ((streaks[lane] ?? 0) * press + (data[i] ?? 0) - 1), 0, 0.85);
        if (amount <= 0) continue;
        rgb[3 * i] = mix(rgb[3 * i] ?? 0, red, amount);
        rgb[3 * i + 1] = mix(rgb[3 * i + 1] ?? 0, green, amount);
        rgb[3 * i + 2] = mix(rgb[3 * i + 2] ?? 0, blue, amount);
      }
    }
  });
}
