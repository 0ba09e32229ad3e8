import { channelsOf, type Picture, type Rect } from '../picture.ts';

/** One value a cell, kept as running sums, so that the mean of any rectangle costs four reads. */
export interface Plane {
  width: number;
  height: number;

  /** One wider and one taller than the plane. */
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
  const waterySums = planes.watery.sums;
  const whiteSums = planes.white.sums;
  const channels = channelsOf(picture) | 0;
  const step = cellPx * channels;
  // Two pixels on a cell's diagonal stand for all of it.
  const diagonal = (picture.width + 1) * channels;
  const first = (cellPx >> 2) * diagonal;
  const second = (cellPx - 1 - (cellPx >> 2)) * diagonal - first;
  for (let y = 0; y < height; y++) {
    let at = y * step * picture.width + first;

    let sum = (y + 1) * (width + 1) + 1;
    let wateryRow = 0;
    let whiteRow = 0;
    for (let x = 0; x < width; x++, at += step, sum++) {
      const red = (data[at] ?? 0) + (data[at + second] ?? 0);
      const green = (data[at + 1] ?? 0) + (data[at + second + 1] ?? 0);
      const blue = (data[at + 2] ?? 0) + (data[at + second + 2] ?? 0);
      const watery = WATERY_ZERO + (COOL[(green + blue) >> 1] ?? 0) - (WARM[red] ?? 0);
      const white = Math.min(red, green, blue) >> 1;

      waterySums[sum] = (waterySums[sum - width - 1] ?? 0) + (wateryRow += watery);
      whiteSums[sum] = (whiteSums[sum - width - 1] ?? 0) + (whiteRow += white);
    }
  }
  const whites = gridOf(planes.white, { x: 0, y: 0, w: width, h: height }, 32, 24).sort();
  planes.whiteRange = Math.max(LEAST_WHITE_RANGE, (whites.at(-4) ?? 0) - (whites[4] ?? 0));
  return planes;
}

/** Where each of `count` equal parts starts and ends, in whole cells inside the plane. */
function edgesOf(start: number, length: number, count: number, limit: number): Int32Array {
  const edges = new Int32Array(2 * count);
  for (let part = 0; part < count; part++) {
    const from = Math.round(start + (part * length) / count);
    edges[2 * part] = Math.max(0, from);
    edges[2 * part + 1] = Math.min(
      limit,
      Math.max(from + 1, Math.round(start + ((part + 1) * length) / count)),
    );
  }
  return edges;
}

/** The means of a rectangle cut into columns and rows, row by row. A part outside the plane is NaN. */
export function gridOf(
  { width, height, sums }: Plane,
  { x, y, w, h }: Rect,
  columns: number,
  rows: number,
): Float32Array {
  const grid = new Float32Array(columns * rows).fill(NaN);
  const across = edgesOf(x, w, columns, width);
  const down = edgesOf(y, h, rows, height);
  for (let row = 0; row < rows; row++) {
    const tall = (down[2 * row + 1] ?? 0) - (down[2 * row] ?? 0);
    const top = (down[2 * row] ?? 0) * (width + 1);
    const bottom = top + tall * (width + 1);
    for (let column = 0; tall > 0 && column < columns; column++) {
      const left = across[2 * column] ?? 0;
      const right = across[2 * column + 1] ?? 0;
      if (right <= left) continue;
      const sum =
        (sums[bottom + right] ?? 0) -
        (sums[bottom + left] ?? 0) -
        (sums[top + right] ?? 0) +
        (sums[top + left] ?? 0);
      grid[row * columns + column] = sum / (tall * (right - left));
    }
  }
  return grid;
}
