import { moveClips } from '@surf/core/uploads';
import { MAX_UNFINISHED_CLIPS, type ClipChanges } from '@surf/core/clips';
import { fromWallClock } from '@surf/core/common';
import { queueWrite, useWaiting } from '@/platform/outbox';
import type { OnMove } from './editor/clock-sheet';

export type Edit = { ids: string[] } & (ClipChanges | { cancel: true });

const inRequests = ({ ids, ...change }: Edit): Edit[] =>
  Array.from({ length: Math.ceil(ids.length / MAX_UNFINISHED_CLIPS) }, (_, part) => ({
    ...change,
    ids: ids.slice(part * MAX_UNFINISHED_CLIPS, (part + 1) * MAX_UNFINISHED_CLIPS),
  }));

/** Sends edits now, or when there is a signal. `label` names them if the server refuses. */
export function queueEdits(edits: Edit[], label: string): void {
  const requests = edits.flatMap(inRequests);
  for (const request of requests) {
    // Reading a whole outing again after each of many requests would take longer than sending them.
    const options = { label, refresh: request === requests.at(-1) ? ['outings' as const] : [] };
    if ('cancel' in request) queueWrite('clips.cancel', { ids: request.ids }, options);
    else queueWrite('clips.edit', request, options);
  }
}

/** The clips with an edit that has not reached the server. */
export const useUnsavedIds = (): Set<string> =>
  new Set([
    ...[...useWaiting('clips.edit'), ...useWaiting('clips.cancel')].flatMap(({ ids }) => ids),
    ...useWaiting('clips.correctCamera').map(({ id }) => id),
  ]);

/** Sends a correction. The server finds a camera's clips, since some may be in other outings. */
export function queueMove(...[moved, really, label]: [...Parameters<OnMove>, string]): void {
  const { clipId, wallClock, wholeCamera } = really;
  if (wholeCamera)
    return queueWrite('clips.correctCamera', { id: clipId, wallClock }, { label, refresh: ['outings'] });
  const stamps = moveClips(moved, really);
  // Each request names one of its own clips, at the time that the whole move gives it.
  const edits = inRequests({ ids: moved.map(({ id }) => id) }).flatMap(({ ids }): Edit[] => {
    const first = moved.find(({ id }) => id === ids[0]);
    if (!first) return [];
    const recordedStart = fromWallClock(stamps.get(first.id) ?? wallClock, first.timeZone).toISOString();
    return [{ ids, time: { kind: 'move', clipId: first.id, recordedStart, localTime: true } }];
  });
  queueEdits(edits, label);
}
