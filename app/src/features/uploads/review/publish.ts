import { instantOf, parsePrice } from '@surf/core/uploads';
import { isFutureStart, type NewClip } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import { keepFile } from '../device/files';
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

/** Moves the reviewed batch to the upload queue. It needs no connection. */
export async function publishDraft(): Promise<void> {
  const { outings, refused, removed } = useDraft.getState();
  const entries: Entry[] = [];
  for (const outing of outings) {
    for (const [index, clip] of outing.clips.entries()) {
      // A file that has gone missing is asked for again by the queue, and holds up no other.
      const file = await keepFile(clip.file).catch(() => clip.file);
      entries.push({
        clip: newClip(outing, clip, index),
        file,
        video: clip.video,
        stage: 'new',
        sentBytes: 0,
      });
    }
    useLastPrice.setState(({ priceJpy }) => ({ priceJpy: parsePrice(outing.price) ?? priceJpy }));
  }
  enqueue(entries, refused.length + removed);
  clearDraft();
}
