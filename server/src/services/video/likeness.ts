/** Pictures are compared as RGB at this many cells a side: fine enough to hold a rider, too coarse for grain. */
export const GRID = 48;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const rms = (values: number[]): number => Math.sqrt(mean(values.map((value) => value ** 2)));

const channel = (rgb: Uint8Array, offset: number): number[] => [...rgb].filter((_, at) => at % 3 === offset);

/** Brightness around its mean, in units of its spread, so that exposure and contrast drop out. */
function shape(rgb: Uint8Array): number[] {
  const [red, green, blue] = [channel(rgb, 0), channel(rgb, 1), channel(rgb, 2)];
  const light = red.map((value, at) => 0.21 * value + 0.72 * (green[at] ?? 0) + 0.07 * (blue[at] ?? 0));
  const middle = mean(light);
  const offsets = light.map((value) => value - middle);
  // The floor keeps the noise of a flat picture from counting as its shape.
  const spread = Math.max(16, rms(offsets));
  return offsets.map((offset) => offset / spread);
}

/** Every device tone-maps HDR in its own way, so there the copy may differ more. */
const TOLERANCE = {
  sdr: { overall: 0.2, anyCell: 1.2, colour: 10 },
  hdr: { overall: 0.3, anyCell: 1.6, colour: 40 },
};

/** Whether two small pictures show the same moment, in shape and in colour. */
export function looksAlike(a: Uint8Array, b: Uint8Array, range: keyof typeof TOLERANCE): boolean {
  if (a.length !== GRID * GRID * 3 || b.length !== a.length) return false;
  const { overall, anyCell, colour } = TOLERANCE[range];
  const other = shape(b);
  const gaps = shape(a).map((value, at) => Math.abs(value - (other[at] ?? 0)));
  const colourGaps = [0, 1, 2].map((offset) => {
    const theirs = channel(b, offset);
    return mean(channel(a, offset).map((value, at) => Math.abs(value - (theirs[at] ?? 0))));
  });
  return rms(gaps) <= overall && Math.max(...gaps) <= anyCell && Math.max(...colourGaps) <= colour;
}
