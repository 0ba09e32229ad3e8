import { MINUTE_MS } from '@surf/core/common';
import type { Happening, OwnPage } from '@surf/core/filmers';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { askForPush } from '@/features/notifications';
import { queries, type api } from '@/platform/api';
import { queueWrite, useWaiting } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';

export const refreshFilmers = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: queries.filmers.key() });

/** Tabs stay mounted, so it is asked for again whenever its screen comes back into view. */
export const useHappening = (nearSpotId?: string): UseQueryResult<Happening> =>
  useQuery(
    queries.filmers.happening.queryOptions({
      input: { nearSpotId },
      enabled: useIsFocused(),
      refetchInterval: MINUTE_MS,
      placeholderData: keepPreviousData,
      meta: { transient: true },
    }),
  );

export const useOwnPage = (): UseQueryResult<OwnPage> => useQuery(queries.filmers.mine.queryOptions());

export const useSpotFilming = (id: string): UseQueryResult<Awaited<ReturnType<typeof api.filmers.atSpot>>> =>
  useQuery(queries.filmers.atSpot.queryOptions({ input: { id }, refetchInterval: MINUTE_MS }));

export type FollowRoute = 'filmers.followFilmer' | 'filmers.followSpot';

export function setFollowing(route: FollowRoute, id: string, following: boolean, label: string): void {
  queueWrite(route, { id, following }, { label, refresh: ['filmers'] });
  if (following) void askForPush();
}

/** With a change that has not reached the server shown as done. */
export const useIsFollowing = (route: FollowRoute, id: string, saved: boolean): boolean =>
  useWaiting(route).findLast((change) => change.id === id)?.following ?? saved;
