import { newId } from '@/platform/new-id';
import { queueWrite } from '@/platform/outbox';
import { discardFile } from '../device/files';
import { joinLeft, type LeftGroup } from '../left-out/left-out';
import { changeEntry, leftWith, useQueue, type Entry } from './store';

/** Puts away the account of a queue that has finished, which says nothing about the next card. */
export function clearFinished(): void {
  const { entries, left, paused } = useQueue.getState();
  // A tab with nothing to clear must not write over the queue that another tab is running.
  if ((entries.length + left.length > 0 || paused) && entries.every(({ stage }) => stage === 'verified'))
    useQueue.setState({ entries: [], left: [], leftOut: 0, paused: false });
}

/** Clips that join a finished queue start a new one, so that its totals are theirs. */
export function enqueue(added: Entry[], left: LeftGroup[]): void {
  clearFinished();
  useQueue.setState((queue) => ({ entries: [...queue.entries, ...added], left: joinLeft(queue.left, left) }));
}

export function cancelOnServer(entries: Entry[]): void {
  if (entries.length === 0) return;
  queueWrite(
    'clips.cancel',
    { ids: entries.map(({ clip }) => clip.id) },
    { label: entries[0]?.file.name ?? '', refresh: ['outings'] },
  );
}

export function cancel(cancelled: Entry[]): void {
  const ids = new Set(cancelled.map(({ clip }) => clip.id));
  useQueue.setState(({ entries }) => ({
    entries: entries.filter(({ clip }) => !ids.has(clip.id)),
    left: leftWith(cancelled),
  }));
  cancelOnServer(cancelled.filter(({ stage, refusal }) => stage !== 'new' && !refusal));
  for (const { file } of cancelled) discardFile(file);
}

/** A refused clip stays refused, so another try is a new clip. */
export function retry(entry: Entry): void {
  const { clip, file, video } = entry;
  if (!entry.refusal) cancelOnServer([entry]);
  const fresh: Entry = {
    clip: { ...clip, id: newId(), sha256: undefined },
    file,
    video,
    stage: 'new',
    sentBytes: 0,
  };
  useQueue.setState(({ entries }) => ({
    entries: entries.map((each) => (each.clip.id === clip.id ? fresh : each)),
  }));
}

export const setPaused = (id: string, paused: boolean): void => changeEntry(id, { paused });
