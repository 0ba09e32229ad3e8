import type { Appearance, KitColours } from '@surf/core/matches';
import { addShades, nameColours, SHADES } from './palette.ts';
import { HEAD, separate, type Glimpse, type Rect, type Speck } from './separate.ts';

export const GLIMPSES_A_RIDE = 6;
/** A glimpse is scaled so that its rider is this tall. */
const RIDER_PX = 48;
/** Below this, in the footage's own pixels, a rider is a smudge. */
export const MIN_RIDER_PX = 12;

/** The part of a frame to glimpse a rider in, and the size to scale it to. All rectangles are in pixels. */
export function glimpseFrame(
  box: Rect,
  frame: { width: number; height: number },
): Omit<Glimpse, 'data'> & { crop: Rect } {
  const reach = Math.max(box.h, box.w / 2 + box.h / 2);
  const [x, y] = [Math.max(0, Math.round(box.x + box.w / 2 - reach)), Math.max(0, Math.round(box.y))];
  const w = Math.min(frame.width, Math.round(box.x + box.w / 2 + reach)) - x;
  const h = Math.min(frame.height, Math.round(box.y + 1.5 * box.h)) - y;
  const scale = RIDER_PX / Math.max(box.h, box.w / 3);
  return {
    crop: { x, y, w, h },
    width: Math.max(2, Math.round(w * scale)),
    height: Math.max(2, Math.round(h * scale)),
    rider: { x: (box.x - x) * scale, y: (box.y - y) * scale, w: box.w * scale, h: box.h * scale },
  };
}

/** Chest and arms, hips and thighs, and shins: down the box, with how much each one's colours count. */
const BANDS = [
  { from: HEAD, to: 0.46, scale: 115 },
  { from: 0.46, to: 0.7, scale: 90 },
  { from: 0.7, to: 0.9, scale: 55 },
];
const BOARD_SCALE = 75;
/** The power of the mean over glimpses. */
const STEADINESS = 0.6;
/** The least that must stand out from the water, in squares of the rider's height. */
const MIN_AREA = { body: 0.03, board: 0.025 };

const sumOf = (specks: Speck[], value: (speck: Speck) => number): number =>
  specks.reduce((sum, speck) => sum + speck.cover * value(speck), 0);
const meanOf = (specks: Speck[], value: (speck: Speck) => number): number =>
  sumOf(specks, value) / (sumOf(specks, () => 1) || 1);
const between = (specks: Speck[], from: number, to: number): Speck[] =>
  specks.filter(({ down }) => down >= from && down < to);

const middleOf = (specks: Speck[]): number => meanOf(specks, ({ across }) => across);

function asShares(shades: Float64Array): Float64Array {
  const total = shades.reduce((a, b) => a + b) || 1;
  return shades.map((amount) => amount / total);
}

function widthOf(specks: Speck[]): number {
  const middle = middleOf(specks);
  return Math.sqrt(meanOf(specks, ({ across }) => (across - middle) ** 2));
}

/** The middle counts most, since water that passed for the rider is mostly beside them. */
function shadesIn(specks: Speck[]): Float64Array {
  const shades = new Float64Array(SHADES);
  const middle = middleOf(specks);
  for (const { colour, cover, purity, across } of specks)
    addShades(shades, colour, cover * purity * Math.exp(-8 * (across - middle) ** 2));
  return asShares(shades);
}

/** Each glimpse counts alike, and a shade that only one of them has counts for less than its mean. */
function shadesOf(glimpses: Speck[][]): Float64Array {
  const each = glimpses.map(shadesIn);
  const steady = (shade: number): number =>
    each.reduce((sum, shades) => sum + (shades[shade] ?? 0) ** STEADINESS, 0) ** (1 / STEADINESS);
  return asShares(Float64Array.from({ length: SHADES }, (_, shade) => steady(shade)));
}

/** Square roots make a patch of a rare colour count for more than a little more black. */
const scaled = (shades: Float64Array, scale: number): number[] =>
  Array.from(shades, (share) => Math.round(scale * Math.sqrt(share)));

/** The sea is seldom red, orange or yellow, so a little of those is enough to be a board. */
const isWarm = ({ colour: [, blue, red] }: Speck): boolean => red - blue > 25;

const median = (values: number[]): number => values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;

export interface Description {
  appearance: Appearance;
  colours: KitColours;
}

/** Describes a rider from several moments of one ride, or gives null if too little stands out from the water. */
export function describeRider(glimpses: Glimpse[]): Description | null {
  const seen = glimpses
    .map((glimpse) => {
      const parts = separate(glimpse);
      const area = (specks: Speck[]): number => sumOf(specks, () => 1) / glimpse.rider.h ** 2;
      return {
        ...parts,
        bulk: area(parts.body),
        boardArea: area(parts.board) + 2 * area(parts.board.filter(isWarm)),
      };
    })
    .filter(({ bulk }) => bulk >= MIN_AREA.body);
  if (seen.length === 0) return null;
  const typical = (scale: number, measure: (each: (typeof seen)[number]) => number): number =>
    Math.round(scale * median(seen.map(measure)));
  const build = typical(240, ({ bulk }) => bulk);
  const stance = [
    typical(320, ({ body }) => widthOf(between(body, 0.7, 1))),
    typical(190, ({ body }) => widthOf(between(body, 0, 0.46))),
    typical(160, ({ body }) => Math.abs(middleOf(between(body, 0, 0.46)) - middleOf(between(body, 0.7, 1)))),
  ];
  const wetsuit = BANDS.flatMap(({ from, to, scale }) =>
    scaled(shadesOf(seen.map(({ body }) => between(body, from, to))), scale),
  );

  const boards = seen.filter(({ boardArea }) => boardArea >= MIN_AREA.board).map(({ board }) => board);
  const board = boards.length > seen.length / 3 ? shadesOf(boards) : null;
  return {
    appearance: {
      body: [...wetsuit, build, ...stance],
      board: board && [...scaled(board, BOARD_SCALE), Math.round(100 * median(boards.map(widthOf)))],
    },
    colours: {
      wetsuit: nameColours(shadesOf(seen.map(({ body }) => between(body, HEAD, 0.7))), 'body'),
      board: board ? nameColours(board, 'board') : [],
    },
  };
}
