import { localDay, MINUTE_MS, type Page } from '@surf/core/common';
import type { LogEntry } from '@surf/core/log';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSpots } from '@/features/spots';
import { api, byCursor, itemsOf } from '@/platform/api';
import { useOutbox } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';
import { useNow } from '@/platform/use-now';
import { withPending, type LoggedSession } from './pending';

export type { LoggedSession };

const PAGE_SIZE = 20;
type Pages = InfiniteData<Page<LogEntry>>;

// The log's queries are keyed under `sessions`, so whatever refreshes sessions refreshes them.
const ENTRIES = ['sessions', 'entries'];

function usePending(saved: Pages | undefined): LoggedSession[] {
  const waiting = useOutbox((state) => state.waiting);
  const now = useNow(MINUTE_MS);
  return useMemo(() => withPending(itemsOf(saved), waiting, now), [saved, waiting, now]);
}

/** The surfer's sessions, or those of one day, with unsent writes shown as done. */
export function useSessions(day?: string): {
  sessions: LoggedSession[];
  query: UseInfiniteQueryResult<Pages>;
} {
  const query = useInfiniteQuery({
    queryKey: [ENTRIES, { day }],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.log.entries({ day, cursor, limit: PAGE_SIZE }, { signal }),
    meta: { essential: !day },
    ...byCursor,
  });
  // Until a day's own answer is here, and offline, the pages of the whole log stand in for it.
  const all = usePending(query.data ?? queryClient.getQueryData<Pages>([ENTRIES, {}]));
  const dayOf = useDayOf();
  return { query, sessions: day ? all.filter((session) => dayOf(session) === day) : all };
}

/** One session with its unsent writes shown as done. It may exist only in the outbox. */
export function usePendingSession(id: string, saved: LogEntry | undefined): LoggedSession | undefined {
  const waiting = useOutbox((state) => state.waiting);
  return withPending(saved ? [saved] : [], waiting, useNow(MINUTE_MS)).find((session) => session.id === id);
}

function useDayOf(): (session: LogEntry) => string {
  const spots = useSpots().data;
  return ({ spotId, startAt }) =>
    localDay(startAt, spots?.find(({ id }) => id === spotId)?.timeZone ?? 'UTC');
}

export const useActiveSession = (): LoggedSession | undefined =>
  useSessions().sessions.find(({ state }) => state === 'active');

/** Every day with a session, sent or not. Until `known`, the server's days are missing from it. */
export function useSurfDays(): { days: string[]; known: boolean } {
  const { data } = useQuery({
    queryKey: [['sessions', 'days'], {}],
    queryFn: ({ signal }) => api.log.days(undefined, { signal }),
    meta: { essential: true },
  });
  const dayOf = useDayOf();
  return { days: [...(data?.days ?? []), ...usePending(undefined).map(dayOf)], known: data !== undefined };
}

/** A session from any part of the log that this device has seen. */
export const cachedSession = (id: string): LogEntry | undefined =>
  queryClient
    .getQueriesData<Pages>({ queryKey: [ENTRIES] })
    .flatMap(([, pages]) => itemsOf(pages))
    .find((session) => session.id === id);
