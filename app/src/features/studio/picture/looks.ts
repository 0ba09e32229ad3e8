import type { Look } from '@surf/core/studio';

type Rgb = readonly [number, number, number];

interface Grade {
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

/** Skia's four rows of five, or null where the picture stays as it is. */
export function lookMatrix(look: Look): number[] | null {
  if (look === 'as-shot') return null;
  const { grey = LUMA, saturation, black, white } = GRADES[look];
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
