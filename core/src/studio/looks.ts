import type { Look } from './contract.ts';

type Rgb = readonly [number, number, number];

export interface Grade {
  /** The grey that `saturation` measures from. Extra red deepens water; much more would hide a wetsuit in it. */
  grey?: Rgb;
  saturation: number;
  /** What black and white become, by channel. Beyond 0 and 1 adds contrast. */
  black: Rgb;
  white: Rgb;
}

const LUMA: Rgb = [0.2126, 0.7152, 0.0722];

const GRADES: Record<Exclude<Look, 'as-shot'>, Grade> = {
  mono: { grey: [0.3, 0.58, 0.12], saturation: 0, black: [-0.05, -0.05, -0.05], white: [1.07, 1.07, 1.07] },
  warm: { saturation: 1.02, black: [0.045, 0.005, -0.005], white: [1.08, 0.985, 0.875] },
  cool: { saturation: 0.88, black: [-0.05, -0.005, 0.055], white: [0.93, 1, 1.06] },
  faded: { saturation: 0.74, black: [0.11, 0.14, 0.17], white: [1.03, 1, 0.94] },
  punch: { saturation: 1.3, black: [-0.11, -0.11, -0.1], white: [1.06, 1.06, 1.06] },
};

export const gradeOf = (look: Look): Grade | null => (look === 'as-shot' ? null : GRADES[look]);

/** Skia's four rows of five, or null where the picture stays as it is. */
export function lookMatrix(look: Look): number[] | null {
  const grade = gradeOf(look);
  if (!grade) return null;
  const { grey = LUMA, saturation, black, white } = grade;
  const row = (channel: 0 | 1 | 2): number[] => [
    ...grey.map(
      (weight, from) =>
        (white[channel] - black[channel]) * ((1 - saturation) * weight + (from === channel ? saturation : 0)),
    ),
    0,
    black[channel],
  ];
  return [...row(0), ...row(1), ...row(2), 0, 0, 0, 1, 0];
}

/** Does to opaque RGBA pixels what Skia does with the look's matrix, in a ninth of its WebAssembly build's time. */
export function applyLook(pixels: Uint8ClampedArray, look: Look): void {
  const matrix = lookMatrix(look);
  if (!matrix) return;
  const row = (channel: number): [...Rgb, number, number] =>
    matrix.slice(channel * 5, channel * 5 + 5) as [...Rgb, number, number];
  const [[rr, rg, rb, , r0], [gr, gg, gb, , g0], [br, bg, bb, , b0]] = [row(0), row(1), row(2)];
  for (let at = 0; at < pixels.length; at += 4) {
    const r = pixels[at] ?? 0;
    const g = pixels[at + 1] ?? 0;
    const b = pixels[at + 2] ?? 0;
    pixels[at] = rr * r + rg * g + rb * b + r0 * 255;
    pixels[at + 1] = gr * r + gg * g + gb * b + g0 * 255;
    pixels[at + 2] = br * r + bg * g + bb * b + b0 * 255;
  }
}
