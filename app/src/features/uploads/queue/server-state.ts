import { clipProblemSchema, MAX_UNFINISHED_CLIPS, type OwnClip } from '@surf/core/clips';
import { MINUTE_MS } from '@surf/core/common';
import { api, queries } from '@/platform/api';
import { errorCode, isRefusal } from '@/platform/errors';
import { queryClient } from '@/platform/query-client';
import { discardFile } from '../device/files';
import { cancelOnServer } from './actions';
import { changeEntry, findEntry, isOpen, leftWith, useQueue, type Entry } from './store';

const stages = { awaited: 'sending', checking: 'checking', verified: 'verified' } as const;

/** The entry as the server's word leaves it; the same object when nothing has changed. */
function updated(entry: Entry, own: OwnClip): Entry {
  if (own.state === 'removed') {
    // A retry starts from what the filmer last set, which may have been in My uploads.
    const { spotId, recordedStart, timeSource, priceJpy } = own;
    const clip = { ...entry.clip, spotId, recordedStart, timeSource, priceJpy };
    return { ...entry, clip, stage: 'failed', problem: own.problem ?? 'processing_failed' };
  }
  const [stage, watchable] = [stages[own.original], own.state === 'published'];
  const { wanted, delayed } = own;
  const same =
    stage === entry.stage &&
    watchable === entry.watchable &&
    wanted === entry.wanted &&
    delayed === entry.delayed;
  return same ? entry : { ...entry, stage, watchable, wanted, delayed };
}

/** Applies replies about `asked`. An entry that has moved on since the question is newer than its reply. */
function apply(asked: Entry[], replies: OwnClip[]): boolean {
  const stageAsked = new Map(asked.map(({ clip, stage }) => [clip.id, stage]));
  const byId = new Map(replies.map((own) => [own.id, own]));
  const { entries } = useQueue.getState();
  const cancelled: Entry[] = [];
  const next = entries.flatMap((entry) => {
    if (stageAsked.get(entry.clip.id) !== entry.stage) return entry;
    const own = byId.get(entry.clip.id);
    const gone = !own || own.problem === 'cancelled';
    if (gone || own.original === 'verified') discardFile(entry.file);
    if (gone) cancelled.push(entry);
    return gone ? [] : updated(entry, own);
  });
  const changed = entries.some((entry, index) => entry !== next[index]);
  if (changed) useQueue.setState({ entries: next, left: leftWith(cancelled) });
  return changed;
}

let outingsAreStale = false;

/** Asks about the clips that the server is working on or showing, or with `all`, about every one. */
export async function pollServer(all: boolean): Promise<void> {
  const asked = useQueue
    .getState()
    .entries.filter(
      (entry) => entry.stage === 'checking' || (entry.stage === 'sending' && (all || entry.copySent)),
    )
    .slice(0, MAX_UNFINISHED_CLIPS);
  if (asked.length > 0) {
    const { items } = await api.clips.status({ ids: asked.map(({ clip }) => clip.id) });
    if (apply(asked, items)) outingsAreStale = true;
  }
  refreshOutings();
}

export function refreshOutings(): void {
  if (outingsAreStale) void queryClient.invalidateQueries({ queryKey: queries.outings.key() });
  outingsAreStale = false;
}

/** Well inside the 15 minutes that a link lasts. */
const LINK_REUSE_MS = 5 * MINUTE_MS;

interface Link {
  url: string;
  backgroundUrl: string;
  until: number;
}
const links = new Map<string, Link>();

export const forgetLink = (id: string): void => void links.delete(id);

/** Creates the clip if need be, and gives its upload link, or null if the server wants no more of it. */
export async function uploadLink(entry: Entry): Promise<Link | null> {
  const { id } = entry.clip;
  const kept = links.get(id);
  if (kept && kept.until > Date.now()) return kept;
  try {
    const own = await api.clips.create(entry.clip);
    const current = findEntry(id);
    if (!current && own.id === id) cancelOnServer([entry]);
    if (!current || !isOpen(current)) return null;
    outingsAreStale ||= entry.stage === 'new';
    // The server answers a file that it already has with that clip.
    if (own.id !== id) changeEntry(id, { clip: { ...entry.clip, id: own.id } });
    apply([{ ...entry, clip: { ...entry.clip, id: own.id } }], [own]);
    if (own.id !== id || own.state === 'removed' || own.original !== 'awaited') return null;
    const link = {
      url: own.uploadUrl,
      backgroundUrl: own.backgroundUploadUrl,
      until: Date.now() + LINK_REUSE_MS,
    };
    links.set(id, link);
    return link;
  } catch (error) {
    // Room comes free as the queue's own clips finish.
    if (!isRefusal(error) || errorCode(error) === 'too_many_uploads') throw error;
    const problem = clipProblemSchema.safeParse(error.code).data;
    changeEntry(id, { stage: 'failed', problem, refusal: error.message });
    return null;
  }
}
