export const COPY_SHORT_SIDE = 540;
export const COPY_MAX_FPS = 30;
/** Bits a second: above the preview's own rate, since the server encodes the copy again. */
export const COPY_BIT_RATE = 2_500_000;
/** A device that cannot decode a clip sends some of its keyframes instead, at most this many a second. */
export const FIRST_LOOK_MAX_FPS = 2;

/** Whether a copy is only a row of stills. The margin covers a rounded length. */
export const isFirstLook = ({ fps }: { fps: number }): boolean => fps <= 1.1 * FIRST_LOOK_MAX_FPS;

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
