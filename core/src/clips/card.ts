import { z } from 'zod';
import { id, isoTime } from '../common/index.ts';
import { MIN_PRICE_JPY } from './limits.ts';

/** "Up to `maxClips` clips of one outing for `priceJpy`". */
export const sessionPriceSchema = z.object({
  priceJpy: z.int().min(MIN_PRICE_JPY).max(1_000_000),
  maxClips: z.int().min(2).max(1000),
});
export type SessionPrice = z.infer<typeof sessionPriceSchema>;
import { closeUpSchema } from './close-up.ts';

/** A strip is one JPEG of this many evenly spaced frames, side by side. */
export const STRIP_FRAMES = 10;

/** A clip as a surfer sees it. Its links lead to watermarked files only. */
export const clipCardSchema = z.object({
  id,
  spotId: id,
  /** With a `handle`, the filmer has a page at `/@handle`. */
  filmer: z.object({ id, name: z.string(), handle: z.string().nullable(), isDemo: z.boolean() }),
  recordedStart: isoTime,
  durationS: z.number(),
  /** The original's size as displayed, and its frame rate. */
  width: z.int(),
  height: z.int(),
  fps: z.number(),
  /** The name of the original's log curve, such as S-Log3. It looks flat until graded; previews and frames are converted. */
  log: z.string().nullable(),
  priceJpy: z.int(),
  sessionPrice: sessionPriceSchema.extend({ outingId: id }).nullable(),
  /** Shared by the clips that the filmer marked as one rider. */
  stackId: id.nullable(),
  /** False until the server holds the verified original. */
  buyable: z.boolean(),
  previewUrl: z.string(),
  /** The rider, where there is a `closeUp`. The preview and the strip always show the whole frame. */
  thumbUrl: z.string(),
  stripUrl: z.string(),
  /** Null until a rider has been found, and where none surely rides. */
  closeUp: closeUpSchema.nullable(),
});
export type ClipCard = z.infer<typeof clipCardSchema>;
