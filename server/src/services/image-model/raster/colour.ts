import { at, clamp, filled, mix, norm, type Plane, type Size } from './plane.ts';

/** sRGB, 0 to 255. */
export type Rgb = readonly [number, number, number];
/** Oklab, where equal distances look equally different: lightness 0 to 1, green to red, blue to yellow. */
export type Lab = readonly [number, number, number];
export type LabPlanes = [Plane, Plane, Plane];

/** Three bytes a pixel. */
export interface Picture extends Size {
  rgb: Uint8Array;
}

const LINEAR = Float32Array.from({ length: 256 }, (_, byte) =>
  byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
);

export function rgbOf(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** A colour in one whole number, 0xRRGGBB, whose channels can be mixed all at once. */
export const pack = ([red, green, blue]: Rgb): number => (red << 16) | (green << 8) | blue;

/** Lays `ink` over `under`, both packed. `amount` is a whole number up to 256. */
export function blend(under: number, ink: number, amount: number): number {
  const rest = 256 - amount;
  const redBlue = Math.imul(under & 0xff00ff, rest) + Math.imul(ink & 0xff00ff, amount) + 0x800080;
  const green = Math.imul(under & 0xff00, rest) + Math.imul(ink & 0xff00, amount) + 0x8000;
  return ((redBlue >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
}

const ROOT_STEPS = 1024;
const ROOTS = Float32Array.from({ length: ROOT_STEPS + 2 }, (_, step) => (step / ROOT_STEPS) ** (2 / 3));

/** Math.cbrt from 0 to 1, several times quicker. The table goes by square roots, so that it is fine near 0. */
function cubeRoot(value: number): number {
  const place = Math.sqrt(value) * ROOT_STEPS;
  return mix(ROOTS[place | 0] ?? 0, ROOTS[(place | 0) + 1] ?? 0, place - (place | 0));
}

export function toLab(rgb: Rgb): Lab {
  const r = LINEAR[rgb[0]] ?? 0;
  const g = LINEAR[rgb[1]] ?? 0;
  const b = LINEAR[rgb[2]] ?? 0;
  const long = cubeRoot(0.4122214708 * r + 0.5363325363 * g + 0.0514459929 * b);
  const medium = cubeRoot(0.2119034982 * r + 0.6806995451 * g + 0.1073969566 * b);
  const short = cubeRoot(0.0883024619 * r + 0.2817188376 * g + 0.6299787005 * b);
  return [
    0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  ];
}

const encode = (light: number): number =>
  255 * clamp(light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

export function toRgb([l, a, b]: Lab): Rgb {
  const long = (l + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (l - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (l - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    encode(4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short),
    encode(-1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short),
    encode(-0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short),
  ];
}

export function toLabPlanes(picture: Picture): LabPlanes {
  const { rgb } = picture;
  const [l, a, b] = [filled(picture), filled(picture), filled(picture)];
  for (let i = 0; i < l.data.length; i++) {
    const lab = toLab([rgb[3 * i] ?? 0, rgb[3 * i + 1] ?? 0, rgb[3 * i + 2] ?? 0]);
    l.data[i] = lab[0];
    a.data[i] = lab[1];
    b.data[i] = lab[2];
  }
  return [l, a, b];
}

export const labAt = ([l, a, b]: LabPlanes, index: number): Lab => [at(l, index), at(a, index), at(b, index)];

/** How unlike a colour a pixel is. Hue counts double, since light and shade change it little. */
export const unlike = (lab: LabPlanes, index: number, colour: Lab): number =>
  norm(
    at(lab[0], index) - colour[0],
    2 * (at(lab[1], index) - colour[1]),
    2 * (at(lab[2], index) - colour[2]),
  );

/** How orange or yellow a pixel is: sunset light, sand and skin. */
export const warmthAt = (lab: LabPlanes, index: number): number =>
  0.85 * at(lab[2], index) + 0.5 * at(lab[1], index);

export const eachChannel = ([l, a, b]: LabPlanes, change: (plane: Plane) => Plane): LabPlanes => [
  change(l),
  change(a),
  change(b),
];
