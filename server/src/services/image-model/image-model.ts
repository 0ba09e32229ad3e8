import type { ArtStyle } from '@surf/core/art';
import type { LetteringText } from '@surf/core/studio';

/** The longest that a model may take over one picture. */
export const MODEL_LIMIT_MS = 60_000;

/** Who the rider is, in shares of the frame's sides: a point on them, or the middle and size of their box. */
export interface RiderHint {
  x: number;
  y: number;
  size?: { w: number; h: number };
}

export interface DrawOptions {
  /** With none, the model chooses. */
  rider?: RiderHint;
  /** Asks for a quick, small picture with this longer side. */
  previewSide?: number;
  /** Aborted at the time limit. */
  signal?: AbortSignal;
  /** Told the share of the work that is done, from 0 to 1. */
  onProgress?: (done: number) => void;
}

export type LitterReason =
  'litter' | 'old' | 'dark' | 'blank' | 'blurred' | 'screenshot' | 'portrait' | 'scenery' | 'no_litter';

export interface LitterVerdict {
  accepted: boolean;
  reason: LitterReason;
}

export interface ImageModel {
  /** Redraws an image file, and gives a JPEG of the same shape, no smaller than `artSize` unless it is a preview. */
  stylize(frame: Buffer, style: ArtStyle, lettering?: LetteringText, options?: DrawOptions): Promise<Buffer>;
  /** Must not write the photo anywhere. */
  checkLitter(photo: Buffer): Promise<LitterVerdict>;
}
