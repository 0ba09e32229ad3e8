import type { Generation } from '@surf/core/art';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { queries } from '@/platform/api';
import { useStrings } from '@/platform/i18n';
import { queryClient } from '@/platform/query-client';
import { accountStore } from '@/platform/store';
import { showToast } from '@/platform/toast';
import { isOver, refreshTries } from './queries';
import { artStrings } from './strings';

const MOST_FOLLOWED = 20;

/** The ids of drawings whose end the surfer has yet to hear of, and of failures that they have yet to dismiss. */
export const useFollowed = accountStore('drawings', { awaited: [] as string[], failed: [] as string[] });

/** The drawing that the art screen is showing. */
export const useShown = create<{ id?: string }>(() => ({}));

const including = (ids: string[], id: string): string[] => [...new Set([...ids, id])].slice(-MOST_FOLLOWED);

export const follow = (id: string): void =>
  useFollowed.setState(({ awaited }) => ({ awaited: including(awaited, id) }));

export const forget = (id: string): void =>
  useFollowed.setState(({ awaited, failed }) => ({
    awaited: awaited.filter((other) => other !== id),
    failed: failed.filter((other) => other !== id),
  }));

export const refreshDrawings = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: queries.art.generations.key() });

/** The account's recent drawings, kept fresh while any is being made. */
export function useDrawings(enabled = true): Generation[] | undefined {
  return useQuery(
    queries.art.generations.queryOptions({
      enabled,
      staleTime: 0,
      meta: { transient: true },
      refetchInterval: ({ state }) => !!state.data?.items.some((drawing) => !isOver(drawing)) && 600,
    }),
  ).data?.items;
}

/** Tells the surfer how each drawing ended, wherever they are by then, also after a restart. */
export function DrawingWatcher(): null {
  const t = useStrings(artStrings);
  const path = usePathname();
  const drawings = useDrawings(useFollowed(({ awaited }) => awaited.length > 0));
  useEffect(() => {
    for (const drawing of drawings ?? []) {
      const { id, state } = drawing;
      const isAwaited = useFollowed.getState().awaited.includes(id);
      if (!isOver(drawing) && !isAwaited) follow(id);
      if (!isOver(drawing) || !isAwaited) continue;
      forget(id);
      void refreshTries();
      void queryClient.invalidateQueries({ queryKey: queries.studio.list.key() });
      if (state === 'failed') useFollowed.setState(({ failed }) => ({ failed: including(failed, id) }));
      // These screens show it by themselves.
      if (
        path === '/frames' ||
        (path === '/art' && useShown.getState().id === id) ||
        path === `/frames/${id}`
      )
        continue;
      if (state === 'failed') showToast(t.failedAway);
      else showToast(t.ready, { label: t.open, run: () => router.push(`/frames/${id}`) });
    }
  }, [drawings, path, t]);
  return null;
}
