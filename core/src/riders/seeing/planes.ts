import { channelsOf, type Picture, type Rect } from '../picture.ts';

/** One value a cell, with running sums, so that the mean of any rectangle costs four reads. */
export interface Plane {
  width: number;
  height: number;
  values: Uint8Array;
  /** One wider and one taller than the values. */
  sums: Int32Array;
}

/** A frame, reduced to what tracking reads. Every length in this folder is in its cells. */
export interface Planes {
  width: number;
  height: number;
  /** The picture's pixels along one side of a cell. */
  cellPx: number;
  /**
   * High for blue, green and white, and low for dark and warm colours: wetsuits and skin stand out from water and
   * from foam alike. It is logarithmic, so a difference means the same in shade as in glare.
   */
  watery: Plane;
  /** The weakest of the three colours, which only foam, glare and cloud make high. */
  white: Plane;
  /** From the frame's shadows to its foam, which haze and exposure narrow. */
  whiteRange: number;
}

const MOST_ROWS = 400;
/** A calm sea has no foam to measure by. */
const LEAST_WHITE_RANGE = 145;
const WARMTH = 0.7;
/** Keeps the noise of shadows from counting as contrast. */
const BLACK = 24;
/** The steps of `watery` in a change of brightness by a factor of e. */
export const WATERY_STEPS = 44;

const logs = (weight: number): Int16Array =>
  Int16Array.from({ length: 511 }, (_, twice) => weight * WATERY_STEPS * Math.log(1 + twice / 2 / BLACK));
const [COOL, WARM] = [logs(1 + WARMTH), logs(WARMTH)];
const WATERY_ZERO = WARM[510] ?? 0;

/** How much bluer or greener a place is than the grey of its whiteness, from its values in the two planes. */
export const tintOf = (watery: number, white: number): number =>
  (watery - WATERY_ZERO) / WATERY_STEPS - Math.log(1 + white / BLACK);

const emptyPlane = (width: number, height: number): Plane => ({
  width,
  height,
  values: new Uint8Array(width * height),
  sums: new Int32Array((width + 1) * (height + 1)),
});

/** `spare` is written over if it has the right size, which spares the collector megabytes a frame. */
export function readPlanes(picture: Picture, spare?: Planes): Planes {
  const cellPx = Math.ceil(Math.min(picture.width, picture.height) / MOST_ROWS);
  const [width, height] = [Math.floor(picture.width / cellPx), Math.floor(picture.height / cellPx)];
  const planes =
    spare?.width === width && spare.height === height && spare.cellPx === cellPx
      ? spare
      : {
          width,
          height,
          cellPx,
          watery: emptyPlane(width, height),
          white: emptyPlane(width, height),
          whiteRange: 0,
        };
  const { data } = picture;
  const { values: wateryValues, sums: waterySums } = planes.watery;
  const { values: whiteValues, sums: whiteSums } = planes.white;
  const channels = channelsOf(picture) | 0;
  const step = cellPx * channels;
  // Two pixels on a cell's diagonal stand for all of it.
  const diagonal = (picture.width + 1) * channels;
  const first = (cellPx >> 2) * diagonal;
  const second = (cellPx - 1 - (cellPx >> 2)) * diagonal - first;
  for (let y = 0; y < height; y++) {
    let at = y * step * picture.width + first;
    let cell = y * width;
    let sum = (y + 1) * (width + 1) + 1;
    let wateryRow = 0;
    let whiteRow = 0;
    for (let x = 0; x < width; x++, at += step, cell++, sum++) {
      const red = (data[at] ?? 0) + (data[at + second] ?? 0);
      const green = (data[at + 1] ?? 0) + (data[at + second + 1] ?? 0);
      const blue = (data[at + 2] ?? 0) + (data[at + second + 2] ?? 0);
      const watery = WATERY_ZERO + (COOL[(green + blue) >> 1] ?? 0) - (WARM[red] ?? 0);
      const white = Math.min(red, green, blue) >> 1;
      wateryValues[cell] = watery;
      whiteValues[cell] = white;
      waterySums[sum] = (waterySums[sum - width - 1] ?? 0) + (wateryRow += watery);
      whiteSums[sum] = (whiteSums[sum - width - 1] ?? 0) + (whiteRow += white);
    }
  }
  const whites = gridOf(planes.white, { x: 0, y: 0, w: width, h: height }, 32, 24).sort();
  planes.whiteRange = Math.max(LEAST_WHITE_RANGE, (whites.at(-4) ?? 0) - (whites[4] ?? 0));
  return planes;
}

/** The mean of the part of the rectangle that is inside the plane, or NaN if none is. */
export function meanOf({ width, height, sums }: Plane, x: number, y: number, w: number, h: number): number {
  const left = Math.max(0, Math.round(x));
  const top = Math.max(0, Math.round(y));
  const right = Math.min(width, Math.max(Math.round(x + w), Math.round(x) + 1));
  const bottom = Math.min(height, Math.max(Math.round(y + h), Math.round(y) + 1));
  if (right <= left || bottom <= top) return NaN;
  const upper = top * (width + 1);
  const lower = bottom * (width + 1);
  const sum =
    (sums[lower + right] ?? 0) -
    (sums[lower + left] ?? 0) -
    (sums[upper + right] ?? 0) +
    (sums[upper + left] ?? 0);
  return sum / ((right - left) * (bottom - top));
}

/** The means of a rectangle cut into columns and rows, row by row. */
export function gridOf(plane: Plane, { x, y, w, h }: Rect, columns: number, rows: number): Float32Array {
  const grid = new Float32Array(columns * rows);
  const [across, down] = [w / columns, h / rows];
  for (let row = 0; row < rows; row++)
    for (let column = 0; column < columns; column++)
      grid[row * columns + column] = meanOf(plane, x + column * across, y + row * down, across, down);
  return grid;
}
