import type { Size } from '@surf/core/studio';

const LONG_SIDE = 1280;
export const PHOTO_QUALITY = 0.85;

/** Small enough to send on a weak signal. */
export function sendingSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
