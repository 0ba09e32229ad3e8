import { STRIP_FRAMES } from '@surf/core/clips';

export const STRIP_LOOP_MS = STRIP_FRAMES * 260;
/** Shown while the strip stands still: mid-ride. */
export const RESTING_FRAME = 4;

export interface StripProps {
  url: string;
  /** The size of one frame on screen. */
  width: number;
  height: number;
  moving: boolean;
  onError: () => void;
}
