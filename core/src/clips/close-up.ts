import { z } from 'zod';

const span = z.object({ startS: z.number(), endS: z.number() });
export type Span = z.infer<typeof span>;

/** Watermarked pictures that follow a clip's rider. Times are seconds into the clip. */
export const closeUpSchema = z.object({
  /** Plays `shots`, one after the other. */
  videoUrl: z.string(),
  /** The video's width over its height. */
  aspect: z.number(),
  /** Each ride, with a moment before and after it. */
  shots: z.array(span),
  bestS: z.number(),
  /** Like the card's strip, but of the ride, in frames of `TILE_ASPECT`. */
  stripUrl: z.string(),
  /** The sharpest views of board and wetsuit. */
  stills: z.array(z.object({ t: z.number(), url: z.string() })),
  /** A small picture of the whole frame, which is what is bought. */
  frameUrl: z.string(),
});
export type CloseUp = z.infer<typeof closeUpSchema>;

/** The shape of a close-up's thumbnail and of its strip's frames. */
export const TILE_ASPECT = 3 / 2;

/** The moment of the clip that a video of `shots` shows after `playedS`. */
export function clipTime(shots: Span[], playedS: number): number {
  let leftS = playedS;
  for (const { startS, endS } of shots) {
    if (leftS < endS - startS) return startS + leftS;
    leftS -= endS - startS;
  }
  return shots.at(-1)?.endS ?? playedS;
}

/** Where a video of `shots` shows this moment of the clip, or else the next take-off, going round to the first. */
export function playedTime(shots: Span[], clipS: number): number {
  let playedS = 0;
  for (const { startS, endS } of shots) {
    if (clipS < endS) return playedS + Math.max(0, clipS - startS);
    playedS += endS - startS;
  }
  return 0;
}
