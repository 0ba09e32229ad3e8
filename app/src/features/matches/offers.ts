import { DAY_MS, MINUTE_MS, type Page } from '@surf/core/common';
import type { Offer, Verdict } from '@surf/core/matches';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useIsHidden } from '@/features/safety';
import { byCursor } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { currentLocale } from '@/platform/i18n';
import { queueWrite, useOutbox, useWaiting, type InputOf } from '@/platform/outbox';
import { accountStore } from '@/platform/store';
import { strings } from './strings';

/** A small first page puts tiles on screen sooner. */
const PAGE_SIZE = { first: 40, later: 250 };
/** Links last 15 minutes. */
const RENEW_LINKS_MS = 10 * MINUTE_MS;
const AWAIT_ORIGINAL_MS = 20_000;
const MARKS_KEPT_MS = 7 * DAY_MS;

/** Verdicts given on this device. Each overrules the pages fetched before it, so sorting fetches nothing. */
const useMarks = accountStore<{ marks: Record<string, { verdict: Verdict | null; at: number }> }>(
  'verdicts',
  {
    marks: {},
  },
);

function mark(clipIds: string[], verdictOf: (id: string) => Verdict | null): void {
  const at = Date.now();
  const recent = Object.entries(useMarks.getState().marks).filter(([, kept]) => kept.at > at - MARKS_KEPT_MS);
  const given = clipIds.map((id) => [id, { verdict: verdictOf(id), at }] as const);
  useMarks.setState({ marks: Object.fromEntries([...recent, ...given]) });
}

// A verdict may wait long, so it dates from when it left the outbox: a page fetched before that lacks it.
useOutbox.subscribe(({ waiting }, before) => {
  const [first] = before.waiting;
  if (first?.route !== 'matches.judge' || waiting.includes(first)) return;
  const { marks } = useMarks.getState();
  const { clipIds } = first.input as InputOf<'matches.judge'>;
  mark(
    clipIds.filter((id) => marks[id]),
    (id) => marks[id]?.verdict ?? null,
  );
});

/** Works offline, and for a visitor with no account, whose verdicts wait in the outbox until they sign in. */
export function judge(clips: Pick<Offer, 'id'>[], verdict: Verdict | null): void {
  const input = { clipIds: clips.map((clip) => clip.id), verdict };
  mark(input.clipIds, () => verdict);
  queueWrite('matches.judge', input, { label: strings[currentLocale()].verdictLabel, refresh: [] });
}

interface ListOptions<Clip> {
  key: QueryKey;
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<Page<Clip>>;
  /** The list is fetched again when this changes. */
  version?: string | number;
  /** Keeps it readable offline. */
  stored?: boolean;
  /** Shows the last key's clips until the next key's arrive. */
  keepPrevious?: boolean;
}

export interface OfferList<Clip extends Offer = Offer> {
  /** Undefined until the first page is in. */
  data: Clip[] | undefined;
  error: unknown;
  isPaused: boolean;
  complete: boolean;
  refetch: () => unknown;
  loadMore: () => void;
}

/** A paged list of clips, with this device's verdicts, reports and blocks applied at once. */
export function useOfferList<Clip extends Offer>(options: ListOptions<Clip>): OfferList<Clip> {
  const { key, fetchPage, version, stored, keepPrevious } = options;
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: key,
    async queryFn({ pageParam: cursor }) {
      const askedAt = Date.now();
      return { askedAt, ...(await fetchPage({ cursor, limit: cursor ? PAGE_SIZE.later : PAGE_SIZE.first })) };
    },
    refetchInterval: RENEW_LINKS_MS,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { transient: !stored },
    ...(!stored && { gcTime: RENEW_LINKS_MS }),
  });
  const { refetch, fetchNextPage, hasNextPage, isFetching } = query;

  const { marks } = useMarks();
  const waiting = useWaiting('matches.judge');
  const isHidden = useIsHidden();

  const data = useMemo(() => {
    const unsent = new Map(waiting.flatMap(({ clipIds, verdict }) => clipIds.map((id) => [id, verdict])));
    return query.data?.pages.flatMap(({ items, askedAt }) =>
      items
        .filter((clip) => !isHidden(clip))
        .map((clip) => {
          const given = marks[clip.id];
          if (unsent.has(clip.id)) return { ...clip, verdict: unsent.get(clip.id) ?? null };
          return given && given.at >= askedAt ? { ...clip, verdict: given.verdict } : clip;
        }),
    );
  }, [query.data, marks, waiting, isHidden]);

  const seenVersion = useRef(version);
  useEffect(() => {
    if (seenVersion.current !== undefined && version !== seenVersion.current) void refetch();
    seenVersion.current = version;
  }, [version, refetch]);

  const awaitsOriginal = data?.some((clip) => clip.verdict === 'me' && !clip.buyable);
  useEffect(() => {
    if (!awaitsOriginal) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), AWAIT_ORIGINAL_MS);
    return () => clearInterval(timer);
  }, [awaitsOriginal, refetch]);

  const canLoadMore = hasNextPage && !isFetching && !isRefusal(query.error);
  const loadMore = useCallback(() => {
    if (canLoadMore) void fetchNextPage({ cancelRefetch: false });
  }, [canLoadMore, fetchNextPage]);

  return { data, error: query.error, isPaused: query.isPaused, complete: !hasNextPage, refetch, loadMore };
}
