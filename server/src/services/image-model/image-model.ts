import type { ArtStyle } from '@surf/core/art';
import type { LetteringText } from '@surf/core/studio';
import type { RiderHint } from '../poses/index.ts';

/** The longest that a model may take over one picture. */
export const MODEL_LIMIT_MS = 60_000;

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
