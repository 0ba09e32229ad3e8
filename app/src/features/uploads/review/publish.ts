import { instantOf, parsePrice } from '@surf/core/uploads';
import type { NewClip } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import type { Spot } from '@surf/core/spots';
import { keepFile } from '../device/files';
import { enqueue } from '../queue/actions';
import type { Entry } from '../queue/store';
import { clearDraft, useDraft, useLastPrice, type DraftClip, type DraftOuting } from './draft';

export const timeQuestion = ({ clips, timeAccepted }: DraftOuting): 'guess' | 'unknown' | null =>
  timeAccepted
    ? null
    : ((['guess', 'unknown'] as const).find((kind) => clips.some((clip) => clip.timeSource === kind)) ??
      null);

/** What the filmer has still to give before an outing can be published. */
export function stillNeeded(outing: DraftOuting): 'spot' | 'time' | 'price' | null {
  if (!outing.spotId) return 'spot';
  if (timeQuestion(outing)) return 'time';
  return parsePrice(outing.price) === null ? 'price' : null;
}

function newClip(outing: DraftOuting, clip: DraftClip, index: number, spots: Spot[]): NewClip {
  const spot = spots.find(({ id }) => id === (clip.own.spotId ?? outing.spotId));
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
    priceJpy,
    fileName: clip.fileName.slice(-255),
    sizeBytes: clip.file.size,
    fingerprint: clip.fingerprint,
    stackId: clip.stackId ?? undefined,
    // Proven times may join an earlier outing. Another clock's clips stay apart, so that they can be moved as one.
    outingId: outing.clips.every(({ trusted }) => trusted) ? undefined : outing.id,
  };
}

/** Moves the reviewed batch to the upload queue. It needs no connection. */
export async function publishDraft(spots: Spot[]): Promise<void> {
  const { outings, refused, removed } = useDraft.getState();
  const entries: Entry[] = [];
  for (const outing of outings) {
    for (const [index, clip] of outing.clips.entries()) {
      // A file that has gone missing is asked for again by the queue, and holds up no other.
      const file = await keepFile(clip.file).catch(() => clip.file);
      entries.push({
        clip: newClip(outing, clip, index, spots),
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
