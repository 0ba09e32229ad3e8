import type { ClipCard } from '@surf/core/clips';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { queueWrite, useOutbox, useWaiting, type InputOf, type Write } from '@/platform/outbox';

/** The lists that a report or a block changes. */
export const CLIP_LISTS: Write['refresh'] = ['matches', 'sharing', 'safety', 'filmers'];

export const setBlocked = (id: string, blocked: boolean, label: string): void =>
  queueWrite(blocked ? 'safety.block' : 'safety.unblock', { id }, { label, refresh: CLIP_LISTS });

/** By filmer, whether the last change that has not reached the server blocks them. */
export function useWaitingBlocks(): Map<string, boolean> {
  const changes = useOutbox(
    useShallow(({ waiting }) =>
      waiting.filter(({ route }) => route === 'safety.block' || route === 'safety.unblock'),
    ),
  );
  return useMemo(
    () =>
      new Map(
        changes.map(({ route, input }) => [(input as InputOf<'safety.block'>).id, route === 'safety.block']),
      ),
    [changes],
  );
}

/** Hides a clip from the moment it is reported or its filmer blocked, until the server's lists do. */
export function useIsHidden(): (clip: ClipCard) => boolean {
  const reports = useWaiting('safety.report');
  const blocks = useWaitingBlocks();
  return useMemo(
    () => (clip) =>
      blocks.get(clip.filmer.id) === true ||
      reports.some(({ clipId, reason }) => clipId === clip.id && reason !== 'purchase_problem'),
    [blocks, reports],
  );
}
