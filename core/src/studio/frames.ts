import type { Size } from './crops.ts';

/** Stepping works on runs of this many small frames, since one seek then pays for all of them. */
export const RUN_FRAMES = 16;

const SCREEN_SIDE = 1280;

/** The size of the frames that are stepped through. */
export function screenSize({ width, height }: Size): Size {
  const scale = Math.min(1, SCREEN_SIDE / Math.max(width, height));
  const even = (length: number): number => Math.max(2, Math.round((length * scale) / 2) * 2);
  return { width: even(width), height: even(height) };
}

/** The index of the frame that starts nearest to `ms`. `timesMs` ascends and is not empty. */
export function nearestFrame(timesMs: readonly number[], ms: number): number {
  let [low, high] = [0, timesMs.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    const boundary = ((timesMs[middle] ?? 0) + (timesMs[middle + 1] ?? 0)) / 2;
    if (ms <= boundary) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Where to send a player for a frame: a quarter into it, since its very start can round to the frame before. */
export function seekTimeS(timesMs: readonly number[], index: number): number {
  const start = timesMs[index] ?? 0;
  return (start + ((timesMs[index + 1] ?? start + 4) - start) / 4) / 1000;
}

/** Divides JPEGs that were written one after another, where an end marker meets a start marker. */
export function splitJpegs(bytes: Uint8Array): Uint8Array[] {
  const jpegs: Uint8Array[] = [];
  let start = 0;
  for (let at = bytes.indexOf(0xd9); at >= 0; at = bytes.indexOf(0xd9, at + 1)) {
    const followed = at + 1 === bytes.length || (bytes[at + 1] === 0xff && bytes[at + 2] === 0xd8);
    if (bytes[at - 1] !== 0xff || !followed) continue;
    jpegs.push(bytes.subarray(start, at + 1));
    start = at + 1;
  }
  return jpegs;
}
