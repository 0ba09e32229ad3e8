export { MAX_CROP_ZOOM as MAX_ZOOM } from '@surf/core/studio';

export const clamp = (value: number, low: number, high: number): number =>
  Math.max(low, Math.min(high, value));
