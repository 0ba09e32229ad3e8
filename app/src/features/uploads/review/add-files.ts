import { MAX_UNFINISHED_CLIPS, type OwnClip } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import { spotsNear, type Spot } from '@surf/core/spots';
import { api } from '@/platform/api';
import { newId } from '@/platform/new-id';
import { addRecording } from '../cutter/store';
import { discardFile, isAvailable, keepFile, type LocalFile } from '../device/files';
import type { Picked } from '../device/picker';
import { groupLeft, joinLeft, type Why } from '../left-out/left-out';
import { enqueue, retry } from '../queue/actions';
import { changeEntry, useProgress, useQueue, type Entry } from '../queue/store';
import { addToDraft, draftClips, placeOf, restoreFiles, useDraft, type NewDraftClip } from './draft';
import { readCard, useReading, type Read } from './read-card';

/** On a weak signal the review does not wait: the server spots a repeat at upload too. */
const KNOWN_TIMEOUT_MS = 3000;

async function knownClips(read: Read[]): Promise<Map<string, OwnClip>> {
  if (read.length === 0) return new Map();
  const fingerprints = read.slice(0, MAX_UNFINISHED_CLIPS).map(({ footage }) => footage.fingerprint);
  const asking = new AbortController();
  const timer = setTimeout(() => asking.abort(), KNOWN_TIMEOUT_MS);
  const { items } = await api.clips
    .known({ fingerprints }, { signal: asking.signal })
    .catch(() => ({ items: [] }));
  clearTimeout(timer);
  return new Map(items.filter(({ state }) => state !== 'removed').map((own) => [own.fingerprint, own]));
}

function toDraftClip({ file: { capture, ...file }, footage }: Read, spots: Spot[]): NewDraftClip {
  const { fingerprint, video, timeTrusted } = footage;
  const position = footage.location ?? capture?.position;
  const [spot] = position ? spotsNear(spots, position) : [];
  const captured =
    capture && !timeTrusted && plusMs(capture.endedAt, -1000 * (video?.durationS ?? 0)).toISOString();
  const stamp = captured || (footage.recordedStart ?? footage.wallClock);
  return {
    id: newId(),
    file,
    fileName: file.name,
    fingerprint,
    video,
    stamp,
    camera: captured ? { key: 'this device', name: '' } : footage.camera,
    proven: timeTrusted || Boolean(captured),
    timeSource: captured ? 'filmer' : timeTrusted ? 'file' : stamp ? 'guess' : 'unknown',
    spot: spot ? placeOf(spot) : null,
    stackId: null,
    own: {},
  };
}

const needsFile = ({ stage, clip }: Entry): boolean =>
  stage === 'failed' || useProgress.getState().clips[clip.id]?.activity === 'missing';

function reattach(entry: Entry, file: LocalFile): void {
  discardFile(entry.file);
  if (entry.stage === 'failed') retry({ ...entry, file });
  else changeEntry(entry.clip.id, { file });
}

/** An upload that was begun on another device, or before this one's data was cleared. */
function adopt(own: OwnClip, { file, footage }: Read): Entry {
  const { id, spotId, recordedStart, timeSource, priceJpy, fileName, sizeBytes } = own;
  const clip = {
    id,
    spotId,
    recordedStart,
    timeSource,
    priceJpy,
    fileName,
    sizeBytes,
    fingerprint: footage.fingerprint,
  };
  const copySent = own.state === 'published';
  return { clip, file, video: footage.video, stage: 'sending', sentBytes: 0, copySent };
}

/** A file that cannot be moved out of the picker's cache is sent from there. */
const kept = async (read: Read): Promise<Read> => ({
  ...read,
  file: { ...read.file, ...(await keepFile(read.file).catch(() => null)) },
});

/** What `addFiles` does with the files once they are read. The cutter hands its cuts in here. */
export async function addRead(
  { good, left }: { good: Read[]; left: { name: string; why: Why }[] },
  spots: Spot[],
): Promise<number> {
  const known = await knownClips(good);
  const drafted = new Map(draftClips().map((clip) => [clip.fingerprint, clip]));
  const queued = new Map(useQueue.getState().entries.map((entry) => [entry.clip.fingerprint, entry]));
  const seen = new Set<string>();
  const restored = new Map<string, LocalFile>();
  const fresh: NewDraftClip[] = [];
  const adopted: Entry[] = [];
  let reattached = 0;
  for (const read of good) {
    const { fingerprint } = read.footage;
    const [inReview, entry, own] = [
      drafted.get(fingerprint),
      queued.get(fingerprint),
      known.get(fingerprint),
    ];
    const wanted = inReview
      ? !isAvailable(inReview.file)
      : entry
        ? needsFile(entry)
        : !own || own.original === 'awaited';
    if (!wanted || seen.has(fingerprint)) {
      left.push({ name: read.file.path ?? read.file.name, why: 'repeat' });
      discardFile(read.file);
    } else if (inReview) restored.set(fingerprint, (await kept(read)).file);
    else if (entry) {
      reattach(entry, (await kept(read)).file);
      reattached++;
    } else if (own) adopted.push(adopt(own, await kept(read)));
    else fresh.push(toDraftClip(await kept(read), spots));
    seen.add(fingerprint);
  }

  const resumed = adopted.length + reattached;
  // Files that were sent before a card is chosen again, to carry on, are no news.
  const account = groupLeft(left.filter(({ why }) => why !== 'repeat' || resumed + restored.size === 0));
  if (resumed > 0) enqueue(adopted, account);
  if (resumed > 0 && fresh.length + restored.size === 0) return resumed;
  useDraft.setState((draft) => ({ left: joinLeft(draft.outings.length > 0 ? draft.left : [], account) }));
  restoreFiles(restored);
  addToDraft(fresh);
  return resumed;
}

async function sortIn(picked: Picked[], spots: Spot[]): Promise<number> {
  const { long, ...read } = await readCard(picked);
  for (const parts of long) await addRecording(parts);
  return addRead(read, spots);
}

/**
 * Reads what was chosen. New clips go to the review and long recordings to the cutter, those that wait for their
 * files get them, and the rest is accounted for. Gives the number of uploads that resume.
 */
export const addFiles = (picked: Picked[], spots: Spot[]): Promise<number> =>
  sortIn(picked, spots).finally(() => useReading.setState({ reading: null }));
