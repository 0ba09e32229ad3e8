import { z } from 'zod';

const kitColourSchema = z.enum([
  'black',
  'grey',
  'white',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
]);
export type KitColour = z.infer<typeof kitColourSchema>;

export const kitColoursSchema = z.object({
  wetsuit: z.array(kitColourSchema),
  board: z.array(kitColourSchema),
});
export type KitColours = z.infer<typeof kitColoursSchema>;

/**
 * How a rider looks from the shoulders down, as whole numbers scaled so that a step in any of them counts alike.
 * It never leaves the server, since it would let anyone gather a stranger's clips.
 */
export interface Appearance {
  /** The wetsuit's colours, the build and the stance. */
  body: number[];
  /** Null where the board could not be told from the water. */
  board: number[] | null;
}

/** One rider on two waves is usually nearer than this. */
const ALIKE = 100;
/** Stands in for the distance between two boards when only one was seen, or neither. */
const UNSEEN_BOARD = { one: 75, both: 55 };

function squaredDistance(a: number[], b: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += ((a[index] ?? 0) - (b[index] ?? 0)) ** 2;
  return sum;
}

/** From 1 for the same appearance towards 0. The tail is long, since light and spray change a rider. */
export function similarity(a: Appearance, b: Appearance): number {
  const board =
    a.board && b.board
      ? squaredDistance(a.board, b.board)
      : UNSEEN_BOARD[(a.board ?? b.board) ? 'one' : 'both'] ** 2;
  const spread = 1 + (squaredDistance(a.body, b.body) + board) / ALIKE ** 2;
  return 1 / (spread * spread) ** 2;
}
