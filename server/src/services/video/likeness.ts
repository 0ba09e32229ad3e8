import { detailKept, halve } from './detail.ts';
import type { Picture } from './pictures.ts';

/** `doubtful` is too close to tell a surfer that they were misled, and too far to go on showing the copy. */
export type Likeness = 'same' | 'doubtful' | 'differs';

/** Shape and colour are compared as RGB at this many cells a side: fine enough to hold a rider, too coarse for grain. */
const GRID = 48;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const rms = (values: number[]): number => Math.sqrt(mean(values.map((value) => value ** 2)));

/** The mean of each cell of the grid, in a plane that starts at `start`. */
function cells(data: Uint8Array, start: number, width: number, height: number): number[] {
  const span = (length: number, cell: number): [number, number] => {
    const from = Math.floor((length * cell) / GRID);
    return [from, Math.max(from + 1, Math.floor((length * (cell + 1)) / GRID))];
  };
  return Array.from({ length: GRID * GRID }, (_, cell) => {
    const [[left, right], [top, bottom]] = [span(width, cell % GRID), span(height, Math.floor(cell / GRID))];
    let sum = 0;
    for (let y = top; y < bottom; y++)
      for (let x = left; x < right; x++) sum += data[start + y * width + x] ?? 0;
    return sum / ((right - left) * (bottom - top));
  });
}

/** Red, green and blue for each cell of the grid. */
type Colours = [number[], number[], number[]];

function coloursOf({ data, width, height }: Picture): Colours {
  const light = cells(data, 0, width, height);
  const [u, v] = [1, 1.25].map((planes) => cells(data, planes * width * height, width / 2, height / 2));
  const mix = (ofU: number, ofV: number): number[] =>
    light.map((y, at) => 1.164 * (y - 16) + ofU * ((u?.[at] ?? 0) - 128) + ofV * ((v?.[at] ?? 0) - 128));
  return [mix(0, 1.793), mix(-0.213, -0.533), mix(2.112, 0)];
}

/** Brightness around its mean, in units of its spread, so that exposure and contrast drop out. */
function shape([red, green, blue]: Colours): number[] {
  const light = red.map((value, at) => 0.21 * value + 0.72 * (green[at] ?? 0) + 0.07 * (blue[at] ?? 0));
  const middle = mean(light);
  const offsets = light.map((value) => value - middle);
  // The floor keeps the noise of a flat picture from counting as its shape.
  const spread = Math.max(16, rms(offsets));
  return offsets.map((offset) => offset / spread);
}

/** Every device tone-maps HDR in its own way, so there the copy may differ more. */
const TOLERANCE = {
  sdr: { overall: 0.2, anyCell: 1.2, colour: 10, detail: 1 },
  hdr: { overall: 0.3, anyCell: 1.6, colour: 40, detail: 0.7 },
};
/** The share of detail below which a pair is doubtful or differs, at the copy's size and at half of it. */
const DETAIL = {
  doubtful: { fine: 0.48, coarse: 0.76, tile: 0.55 },
  differs: { fine: 0.36, coarse: 0.65, tile: 0.35 },
};

/** The colour gap that motion can open between a frame that the copy dropped and its neighbour, in tolerances. */
const DROPPED_FRAME_COLOUR = 3;

/** The variance of the difference in brightness, which is least when two pictures are one frame. */
function mismatch(a: Picture, b: Picture): number {
  let [sum, squares, count] = [0, 0, 0];
  for (let at = 0; at < a.width * a.height; at += 7, count++) {
    const gap = (a.data[at] ?? 0) - (b.data[at] ?? 0);
    sum += gap;
    squares += gap * gap;
  }
  return squares / count - (sum / count) ** 2;
}

const colourGap = (a: Colours, b: Colours): number =>
  Math.max(
    ...a.map((values, channel) => mean(values.map((value, at) => Math.abs(value - (b[channel]?.[at] ?? 0))))),
  );

/**
 * Judges a few frames of an original against the copy's frames from around then. The closest pair must agree in
 * shape, colour and detail. The original's other frames, which the copy may have dropped, must be roughly like it.
 */
export function likenessOf(originals: Picture[], copies: Picture[], range: keyof typeof TOLERANCE): Likeness {
  const { overall, anyCell, colour, detail } = TOLERANCE[range];
  const coloured = (picture: Picture): Picture & { colours: Colours } => ({
    ...picture,
    colours: coloursOf(picture),
  });
  const [ours, theirs] = [originals.map(coloured), copies.map(coloured)];
  const [closest] = ours
    .flatMap((original) => theirs.map((copy) => ({ original, copy, gap: mismatch(original, copy) })))
    .sort((a, b) => a.gap - b.gap);
  const isStray = ({ colours }: { colours: Colours }): boolean =>
    theirs.every((copy) => colourGap(colours, copy.colours) > DROPPED_FRAME_COLOUR * colour);
  if (!closest || ours.some(isStray)) return 'differs';

  const { original, copy } = closest;
  const other = shape(copy.colours);
  const gaps = shape(original.colours).map((value, at) => Math.abs(value - (other[at] ?? 0)));
  if (
    rms(gaps) > overall ||
    Math.max(...gaps) > anyCell ||
    colourGap(original.colours, copy.colours) > colour
  )
    return 'differs';

  const [fine, coarse] = [detailKept(original, copy), detailKept(halve(original), halve(copy))];
  const isBelow = (least: typeof DETAIL.differs): boolean =>
    (fine.softer && fine.overall < detail * least.fine) ||
    coarse.overall < detail * least.coarse ||
    coarse.worstTile < detail * least.tile;
  if (isBelow(DETAIL.differs)) return 'differs';
  return isBelow(DETAIL.doubtful) ? 'doubtful' : 'same';
}
