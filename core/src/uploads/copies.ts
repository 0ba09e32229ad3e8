const COPY_SHORT_SIDE = 540;
export const COPY_MAX_FPS = 30;
/** Bits a second: above the preview's own rate, since the server encodes the copy again. */
export const COPY_BIT_RATE = 2_500_000;

interface Size {
  width: number;
  height: number;
}

/** The preview's size, never enlarged, in the even numbers that H.264 needs. */
export function copySize({ width, height }: Size): Size {
  const scale = Math.min(1, COPY_SHORT_SIDE / Math.min(width, height));
  const even = (side: number): number => Math.max(2, 2 * Math.floor((side * scale) / 2 + 0.01));
  return { width: even(width), height: even(height) };
}
