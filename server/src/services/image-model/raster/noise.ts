import { mix, type Point, type Size } from './plane.ts';

/** The same number from 0 to 1 for the same whole numbers, so that a frame always gives the same picture. */
export function hash(x: number, y: number): number {
  let h = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + 0x9e37, 0x165667b1);
  h = Math.imul(h ^ (h >>> 15), 0x85ebca6b);
  h = Math.imul(h ^ (h >>> 13), 0xc2b2ae35);
  return ((h ^ (h >>> 16)) >>> 8) / 0x1000000;
}

export type Random = () => number;

export function seeded(seed: number): Random {
  let count = 0;
  return () => hash(count++, seed);
}

/** Smooth noise from 0 to 1, with about one bump in each unit. */
export function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = x - column;
  const v = y - row;
  const across = u * u * (3 - 2 * u);
  return mix(
    mix(hash(column, row), hash(column + 1, row), across),
    mix(hash(column, row + 1), hash(column + 1, row + 1), across),
    v * v * (3 - 2 * v),
  );
}

/** One point in each cell of a grid, in shuffled order. */
export function scatter(
  { width, height }: Size,
  spacing: number,
  random: Random,
  where: (point: Point) => boolean = () => true,
): Point[] {
  const points: (Point & { turn: number })[] = [];
  for (let y = 0; y < height; y += spacing)
    for (let x = 0; x < width; x += spacing)
      if (where({ x, y }))
        points.push({ x: x + random() * spacing, y: y + random() * spacing, turn: random() });
  return points.sort((first, second) => first.turn - second.turn);
}
