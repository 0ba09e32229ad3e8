import { newId } from '@/platform/new-id';
import { queueWrite } from '@/platform/outbox';
import { discardFile } from '../device/files';
import { changeEntry, useQueue, type Entry } from './store';

/** Clips that join a finished queue start a new one, so that its totals are theirs. */
export function enqueue(added: Entry[], leftOut = 0): void {
  useQueue.setState((queue) =>
    queue.entries.every(({ stage }) => stage === 'verified')
      ? { entries: added, leftOut, paused: false }
      : { entries: [...queue.entries, ...added], leftOut: queue.leftOut + leftOut },
  );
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
  useQueue.setState(({ entries, leftOut }) => ({
    entries: entries.filter(({ clip }) => !ids.has(clip.id)),
    leftOut: leftOut + ids.size,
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

export const clearFinished = (): void => useQueue.setState({ entries: [], leftOut: 0 });
