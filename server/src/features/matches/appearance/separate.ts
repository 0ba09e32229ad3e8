import { toColour, type Colour } from './palette.ts';

export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Raw RGB around a rider, whose box is in its pixels. */
export interface Glimpse {
  width: number;
  height: number;
  data: Uint8Array;
  rider: Rect;
}

/** A pixel that is not water, placed in rider's heights from the top of the box's middle. */
export interface Speck {
  across: number;
  down: number;
  colour: Colour;
  /** How surely it is not water. */
  cover: number;
  /** Less at an edge, where its colour is mixed with its neighbour's. */
  purity: number;
}

/** The top of the box holds the head, and is never read. */
export const HEAD = 0.2;
const BOARD = { from: 0.78, to: 1.25, reach: 0.8 };
/** A colour is water unless it is this many times commoner on the rider than around them. */
const COMMONER = 5;
const LEVELS = 20;
const STEP = { y: 20, chroma: 8 };

function cellOf([y, blue, red]: Colour): number {
  const level = (value: number): number => Math.min(LEVELS - 2, Math.max(1, Math.round(value)));
  const chroma = (value: number): number => level(value / STEP.chroma + LEVELS / 2);
  return (level(y / STEP.y + 1) * LEVELS + chroma(blue)) * LEVELS + chroma(red);
}

/** How common each cell of colours is among these, spread a little to the cells beside it. */
function commonness(cells: number[]): Float32Array {
  let counts = new Float32Array(LEVELS ** 3);
  for (const cell of cells) counts[cell] = (counts[cell] ?? 0) + 1 / cells.length;
  for (const stride of [1, LEVELS, LEVELS ** 2]) {
    const spread = new Float32Array(counts.length);
    for (let cell = stride; cell < counts.length - stride; cell++) {
      const count = counts[cell] ?? 0;
      if (count === 0) continue;
      spread[cell - stride] = (spread[cell - stride] ?? 0) + count * 0.15;
      spread[cell] = (spread[cell] ?? 0) + count * 0.7;
      spread[cell + stride] = (spread[cell + stride] ?? 0) + count * 0.15;
    }
    counts = spread;
  }
  return counts;
}

/** Takes as the body, and as the board under it, the colours that are much commoner there than in the water around. */
export function separate({ width, height, data, rider }: Glimpse): Record<'body' | 'board', Speck[]> {
  const colours = Array.from({ length: width * height }, (_, at) =>
    toColour(data[3 * at] ?? 0, data[3 * at + 1] ?? 0, data[3 * at + 2] ?? 0),
  );
  const cells = colours.map(cellOf);
  const acrossOf = (at: number): number => ((at % width) + 0.5 - rider.x - rider.w / 2) / rider.h;
  const downOf = (at: number): number => (Math.floor(at / width) + 0.5 - rider.y) / rider.h;
  const half = rider.w / rider.h / 2;
  const zones = { body: [] as number[], board: [] as number[], water: [] as number[] };
  for (let at = 0; at < cells.length; at++) {
    const [across, down] = [Math.abs(acrossOf(at)), downOf(at)];
    const underfoot = down >= BOARD.from && down <= BOARD.to && across <= Math.max(BOARD.reach, half);
    if (underfoot) zones.board.push(at);
    if (down >= HEAD && down <= 0.9 && across <= half) zones.body.push(at);
    else if (!underfoot && down >= 0 && (across > half + 0.15 || down > BOARD.to)) zones.water.push(at);
  }
  const commonnessIn = (zone: number[]): Float32Array => commonness(zone.map((at) => cells[at] ?? 0));

  function standingOut(zone: number[], against: Float32Array[]): Speck[] {
    const here = commonnessIn(zone);
    const covers = new Float32Array(cells.length);
    for (const at of zone) {
      const cell = cells[at] ?? 0;
      const there = against.reduce((sum, each) => sum + (each[cell] ?? 0), 0);
      covers[at] = Math.max(0, 1 - (COMMONER * there) / (here[cell] ?? 1));
    }
    return zone.flatMap((at) => {
      const [colour, cover = 0] = [colours[at], covers[at]];
      if (!colour || cover === 0) return [];
      let [company, contrast] = [0, 0];
      for (const near of [at - 1, at + 1, at - width, at + width]) {
        const [y, blue, red] = colours[near] ?? colour;
        company += (covers[near] ?? 0) / 4;
        contrast += ((y - colour[0]) ** 2 + 2 * (blue - colour[1]) ** 2 + 2 * (red - colour[2]) ** 2) / 4;
      }
      const purity = company ** 2 / (1 + contrast / 200);
      return { across: acrossOf(at), down: downOf(at), colour, cover: cover * company, purity };
    });
  }
  const water = commonnessIn(zones.water);
  const aboveBoard = commonnessIn(zones.body.filter((at) => downOf(at) < BOARD.from));
  return { body: standingOut(zones.body, [water]), board: standingOut(zones.board, [water, aboveBoard]) };
}
