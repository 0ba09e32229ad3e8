import { MINUTE_MS, type Page } from '@surf/core/common';
import type { Offer } from '@surf/core/matches';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';
import { useIsHidden } from '@/features/safety';
import { byCursor } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import type { Standings } from './standings';
import { useLatestMark } from './verdicts';

/** A small first page puts tiles on screen sooner. */
const PAGE_SIZE = { first: 40, later: 250 };
/** Links last 15 minutes. */
const RENEW_LINKS_MS = 10 * MINUTE_MS;
const AWAIT_ORIGINAL_MS = 20_000;

interface ListOptions<Clip> {
  key: QueryKey;
  fetchPage: (page: { cursor?: string; limit: number }) => Promise<Page<Clip>>;
  /** The list is fetched again when this changes. */
  version?: string | number;
  /** Keeps it readable offline. */
  stored?: boolean;
  /** Shows the last key's clips until the next key's arrive. */
  keepPrevious?: boolean;
  /** Fetches it again this often, if sooner than its links need. */
  refreshMs?: number;
  /** Overrule the pages that were asked for before them. */
  standings?: Standings;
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

/** The first release kept its pages on the device without these, and they are shown offline. */
const complete = <Clip extends Offer>(clip: Clip): Clip =>
  'colours' in (clip as object)
    ? clip
    : { ...clip, inBasket: clip.verdict === 'me', colours: { wetsuit: [], board: [] } };

/** The same object while nothing differs, so that its tile is not drawn again. */
const overlaid = <Clip extends object>(clip: Clip, newer: object): Clip =>
  shallow(clip, { ...clip, ...newer }) ? clip : { ...clip, ...newer };

/** A paged list of clips, with this device's verdicts, reports and blocks applied at once. */
export function useOfferList<Clip extends Offer>(options: ListOptions<Clip>): OfferList<Clip> {
  const { key, fetchPage, version, stored, keepPrevious, refreshMs, standings } = options;
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: key,
    async queryFn({ pageParam: cursor }) {
      const askedAt = Date.now();
      return { askedAt, ...(await fetchPage({ cursor, limit: cursor ? PAGE_SIZE.later : PAGE_SIZE.first })) };
    },
    refetchInterval: refreshMs ?? RENEW_LINKS_MS,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { transient: !stored },
    ...(!stored && { gcTime: RENEW_LINKS_MS }),
  });
  const { refetch, fetchNextPage, hasNextPage, isFetching } = query;

  const withLatestMark = useLatestMark();
  const isHidden = useIsHidden();
  const data = useMemo(
    () =>
      query.data?.pages.flatMap(({ items, askedAt }) =>
        items
          .filter((clip) => !isHidden(clip))
          .map((clip) => {
            const newer = standings?.get(clip.id);
            return newer && newer.askedAt > askedAt
              ? withLatestMark(overlaid(complete(clip), newer.standing), newer.askedAt)
              : withLatestMark(complete(clip), askedAt);
          }),
      ),
    [query.data, standings, withLatestMark, isHidden],
  );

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
