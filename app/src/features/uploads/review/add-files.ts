import { isClipName } from '@surf/core/uploads';
import { MAX_UNFINISHED_CLIPS, type ClipProblem, type OwnClip } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import type { Footage } from '@surf/core/footage';
import { spotsNear, type Spot } from '@surf/core/spots';
import { api } from '@/platform/api';
import { newId } from '@/platform/new-id';
import { discardFile, keepFile } from '../device/files';
import type { PickedFile } from '../device/picker';
import { loadEngine } from '../load-engine';
import { enqueue, retry } from '../queue/actions';
import { changeEntry, useProgress, useQueue, type Entry } from '../queue/store';
import { addToDraft, draftClips, placeOf, useDraft, type NewDraftClip } from './draft';

/** Reading a header is a dozen small reads in a row, so most of it is waiting. */
const READS_AT_ONCE = 25;
/** On a weak signal the review does not wait: the server spots a repeat at upload too. */
const KNOWN_TIMEOUT_MS = 3000;

type Read = { file: PickedFile; footage: Footage };

async function readAll(files: PickedFile[]): Promise<{ file: PickedFile; footage: Footage | null }[]> {
  const { inspectFile } = await loadEngine();
  const read = [];
  for (let done = 0; done < files.length; done += READS_AT_ONCE) {
    useDraft.setState({ reading: { done, total: files.length } });
    const some = files.slice(done, done + READS_AT_ONCE);
    read.push(
      ...(await Promise.all(
        some.map(async (file) => ({ file, footage: await inspectFile(file).catch(() => null) })),
      )),
    );
  }
  return read;
}

async function knownClips(read: Read[]): Promise<Map<string, OwnClip>> {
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

/** Gives a queued clip its file back. False if it has no need of it. */
async function reattach(entry: Entry, picked: PickedFile): Promise<boolean> {
  const failed = entry.stage === 'failed';
  if (!failed && useProgress.getState().clips[entry.clip.id]?.activity !== 'missing') return false;
  const file = await keepFile(picked);
  discardFile(entry.file);
  if (failed) retry({ ...entry, file });
  else changeEntry(entry.clip.id, { file });
  return true;
}

/** An upload that was begun on another device, or before this one's data was cleared. */
async function adopt(own: OwnClip, { file, footage }: Read): Promise<Entry> {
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
  return { clip, file: await keepFile(file), video: footage.video, stage: 'sending', sentBytes: 0, copySent };
}

/** Reads what was chosen. Unfinished uploads resume, new clips go to the review, and the rest is accounted for. */
export async function addFiles(
  picked: PickedFile[],
  spots: Spot[],
): Promise<{ videos: number; resumed: number }> {
  const files = picked.filter(({ name }) => isClipName(name));
  for (const file of picked) if (!isClipName(file.name)) discardFile(file);
  try {
    const refused: { name: string; problem: ClipProblem }[] = [];
    const good: Read[] = [];
    for (const { file, footage } of await readAll(files)) {
      if (footage && !footage.problem) good.push({ file, footage });
      else {
        refused.push({ name: file.name, problem: footage?.problem ?? 'unreadable' });
        discardFile(file);
      }
    }

    const known = await knownClips(good);
    const seen = new Set(draftClips().map(({ fingerprint }) => fingerprint));
    const queued = new Map(useQueue.getState().entries.map((entry) => [entry.clip.fingerprint, entry]));
    const fresh: NewDraftClip[] = [];
    const adopted: Entry[] = [];
    let reattached = 0;
    for (const read of good) {
      const { fingerprint } = read.footage;
      const [entry, own, first] = [queued.get(fingerprint), known.get(fingerprint), !seen.has(fingerprint)];
      seen.add(fingerprint);
      if (first && !entry && !own) fresh.push(toDraftClip(read, spots));
      else if (first && !entry && own?.original === 'awaited') adopted.push(await adopt(own, read));
      else if (first && entry && (await reattach(entry, read.file))) reattached++;
      else discardFile(read.file);
    }

    if (adopted.length > 0) enqueue(adopted, refused.length);
    const resumed = adopted.length + reattached;
    // A card that is chosen again to carry on has had its other files accounted for already.
    if (reattached > 0 && fresh.length + adopted.length === 0) return { videos: files.length, resumed };
    useDraft.setState((draft) => {
      const adding = draft.outings.length > 0;
      const earlier = adding
        ? draft.refused.filter(({ name }) => !refused.some((each) => each.name === name))
        : [];
      const repeats = good.length - fresh.length - resumed;
      return { refused: [...earlier, ...refused], repeats: repeats + (adding ? draft.repeats : 0) };
    });
    addToDraft(fresh);
    return { videos: files.length, resumed };
  } finally {
    useDraft.setState({ reading: null });
  }
}
