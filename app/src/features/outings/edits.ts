import { moveClips } from '@surf/core/uploads';
import { MAX_UNFINISHED_CLIPS, type ClipChanges } from '@surf/core/clips';
import { fromWallClock } from '@surf/core/common';
import type { OutingClip } from '@surf/core/outings';
import { queueWrite, useWaiting } from '@/platform/outbox';
import type { EditableClip } from './editor/editable-clip';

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
  new Set([...useWaiting('clips.edit'), ...useWaiting('clips.cancel')].flatMap(({ ids }) => ids));

/** The edits for a clock correction. Placeholders have no spacing to keep, so their clips are moved one by one. */
export function moveEdits(
  moved: EditableClip[],
  really: { clipId: string; wallClock: string },
  clips: OutingClip[],
): Edit[] {
  const timeZone = moved.find(({ id }) => id === really.clipId)?.timeZone ?? 'UTC';
  const ids = moved.map(({ id }) => id);
  const move = (some: string[], clipId: string, wallClock: string): Edit => ({
    ids: some,
    time: { kind: 'move', clipId, recordedStart: fromWallClock(wallClock, timeZone).toISOString() },
  });
  return clips.some(({ id, timeSource }) => timeSource === 'unknown' && ids.includes(id))
    ? [...moveClips(moved, really, timeZone)].map(([id, wallClock]) => move([id], id, wallClock))
    : [move(ids, really.clipId, really.wallClock)];
}
