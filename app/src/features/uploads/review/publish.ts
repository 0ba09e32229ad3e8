import { instantOf, parsePrice } from '@surf/core/uploads';
import { isFutureStart, type NewClip } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import { uncutNames } from '../cutter/store';
import { joinLeft, leftAs } from '../left-out/left-out';
import { enqueue } from '../queue/actions';
import type { Entry } from '../queue/store';
import { clearDraft, useDraft, useLastPrice, type DraftClip, type DraftOuting } from './draft';

export const timeQuestion = (clips: DraftClip[]): 'guess' | 'unknown' | null =>
  (['guess', 'unknown'] as const).find((kind) =>
    clips.some((clip) => clip.timeSource === kind && !clip.timeAccepted),
  ) ?? null;

/** Whether a clip is dated in the future, which no answer but a correction can settle. */
export const isAhead = ({ clips, spot }: DraftOuting): boolean =>
  clips.some(({ stamp }) => spot && stamp && isFutureStart(instantOf(stamp, spot.timeZone), new Date()));

/** What the filmer has still to give before an outing can be published. */
export function stillNeeded(outing: DraftOuting): 'spot' | 'future' | 'time' | 'price' | null {
  if (!outing.spot) return 'spot';
  if (isAhead(outing)) return 'future';
  if (timeQuestion(outing.clips)) return 'time';
  return parsePrice(outing.price) === null ? 'price' : null;
}

/** It names no outing: the server groups by the same rule, and knows of earlier uploads from the same visit. */
function newClip(outing: DraftOuting, clip: DraftClip, index: number): NewClip {
  const { spot } = outing;
  const priceJpy = clip.own.priceJpy ?? parsePrice(outing.price);
  if (!spot || priceJpy === null) throw new Error('The outing is not ready to be published');
  // The placeholder for an unknown time keeps the clips in their order.
  const start = clip.stamp
    ? instantOf(clip.stamp, spot.timeZone)
    : plusMs(new Date(), (index - outing.clips.length) * 1000);
  return {
    id: clip.id,
    spotId: spot.id,
    recordedStart: start.toISOString(),
    timeSource: clip.timeSource,
    localTime: clip.stamp?.endsWith('Z') === false,
    priceJpy,
    fileName: clip.fileName.slice(-255),
    sizeBytes: clip.file.size,
    fingerprint: clip.fingerprint,
    stackId: clip.stackId ?? undefined,
    camera: { id: clip.cameraId, name: clip.camera?.name },
  };
}

/** Moves the reviewed batch to the upload queue, which asks for any file that has gone missing. It needs no connection. */
export function publishDraft(): void {
  const { outings, left } = useDraft.getState();
  const entries = outings.flatMap((outing) =>
    outing.clips.map((clip, index): Entry => {
      const { file, video } = clip;
      return { clip: newClip(outing, clip, index), file, video, stage: 'new', sentBytes: 0 };
    }),
  );
  useLastPrice.setState(({ priceJpy }) => ({
    priceJpy: parsePrice(outings.at(-1)?.price ?? '') ?? priceJpy,
  }));
  enqueue(entries, joinLeft(left, leftAs('recording', uncutNames())));
  clearDraft();
}
