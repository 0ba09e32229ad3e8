import { localDay, MINUTE_MS, type Page } from '@surf/core/common';
import { daysAfter, type LogChange, type LogEntry } from '@surf/core/log';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSpots } from '@/features/spots';
import { api, byCursor, itemsOf } from '@/platform/api';
import { useOutbox, type Write } from '@/platform/outbox';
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
  const zones = useMemo(() => new Map(spots?.map(({ id, timeZone }) => [id, timeZone])), [spots]);
  return ({ spotId, startAt }) => localDay(startAt, zones.get(spotId) ?? 'UTC');
}

export const useActiveSession = (): LoggedSession | undefined =>
  useSessions().sessions.find(({ state }) => state === 'active');

/** A session that shares time with `span`, however old. `exceptId` is the one being edited. */
export function useOverlapping(
  span: { startAt: Date; endAt: Date } | null,
  timeZone: string,
  exceptId?: string,
): LoggedSession | undefined {
  const day = span ? localDay(span.startAt, timeZone) : undefined;
  const nearby = [...useSessions().sessions, ...useSessions(day).sessions];
  return nearby.find(
    ({ id, startAt, endAt }) =>
      span && id !== exceptId && new Date(startAt) < span.endAt && (!endAt || new Date(endAt) > span.startAt),
  );
}

/** Every session that this device has seen. The newest answer about a day stands for the whole day. */
function cachedSessions(dayOf: (session: LogEntry) => string): LogEntry[] {
  const answers = queryClient
    .getQueryCache()
    .findAll({ queryKey: [ENTRIES] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const known = new Map<string, LogEntry>();
  for (const { state } of answers) {
    const days = new Set([...known.values()].map(dayOf));
    for (const session of itemsOf(state.data as Pages | undefined))
      if (!known.has(session.id) && !days.has(dayOf(session))) known.set(session.id, session);
  }
  return [...known.values()];
}

/** The sessions that this device knows, before and after its unsent writes. Both are empty when none waits. */
export function useUnsentChange(): LogChange {
  const waiting = useOutbox((state) => state.waiting);
  const now = useNow(MINUTE_MS);
  const dayOf = useDayOf();
  if (!waiting.some(({ route }) => route.startsWith('sessions.'))) return { before: [], after: [], now };
  const saved = cachedSessions(dayOf);
  const dated = (writes: Write[]): LogChange['after'] =>
    withPending(saved, writes, now).map((session) => ({ ...session, day: dayOf(session) }));
  return { before: dated([]), after: dated(waiting), now };
}

/** Every day with a session, once the outbox is sent. Until `known`, the server's days are missing from it. */
export function useSurfDays(): { days: string[]; known: boolean } {
  const { data } = useQuery({
    queryKey: [['sessions', 'days'], {}],
    queryFn: ({ signal }) => api.log.days(undefined, { signal }),
    meta: { essential: true },
  });
  return { days: daysAfter(data?.days ?? [], useUnsentChange()), known: data !== undefined };
}

/** A session from any part of the log that this device has seen. */
export const cachedSession = (id: string): LogEntry | undefined =>
  queryClient
    .getQueriesData<Pages>({ queryKey: [ENTRIES] })
    .flatMap(([, pages]) => itemsOf(pages))
    .find((session) => session.id === id);
