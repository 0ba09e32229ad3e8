import type { Size } from '@surf/core/studio';

export type Jpeg = Uint8Array<ArrayBuffer>;
/** `absent` is a device with no camera. */
export type Capture = Jpeg | 'cancelled' | 'denied' | 'absent';

const LONG_SIDE = 1280;
export const PHOTO_QUALITY = 0.85;

/** Small enough to send on a weak signal. */
export function sendingSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
