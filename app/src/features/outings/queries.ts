import { DAY_MS, HOUR_MS, MAX_PAGE_SIZE, plusMs, type Page } from '@surf/core/common';
import type { Outing, OutingClip } from '@surf/core/outings';
import { STANDARD_RATE_BP } from '@surf/core/purchases';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, byCursor, queries } from '@/platform/api';

const OUTINGS_A_PAGE = 12;
const BUSY_POLL_MS = 4000;

export const useOutings = (): UseInfiniteQueryResult<InfiniteData<Page<Outing>>> =>
  useInfiniteQuery(
    queries.outings.list.infiniteOptions({
      input: (cursor: string | undefined) => ({ cursor, limit: OUTINGS_A_PAGE }),
      ...byCursor,
    }),
  );

interface WholeOuting {
  outing: Outing;
  clips: OutingClip[];
}

/** With every clip, since a change to the outing has to name them all. */
async function fetchOuting(id: string): Promise<WholeOuting> {
  const outing = await api.outings.get({ id });
  const clips: OutingClip[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.outings.clips({ id, cursor, limit: MAX_PAGE_SIZE });
    clips.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { outing, clips };
}

export const useOuting = (id: string): UseQueryResult<WholeOuting> =>
  useQuery({
    queryKey: queries.outings.clips.key({ input: { id }, type: 'query' }),
    queryFn: () => fetchOuting(id),
    // A season of these would fill the browser's storage, which the upload queue needs.
    meta: { transient: true },
    refetchInterval: ({ state }) =>
      state.data?.outing.counts.pending || state.data?.outing.delayed ? BUSY_POLL_MS : false,
  });

/** Undefined until it is known; null for "fewer than 3". */
export function useSurfersOut(spotId: string | null, starts: Date[]): number | null | undefined {
  const times = starts.map((start) => start.getTime());
  const from = new Date(Math.min(...times));
  const to = new Date(Math.min(Math.max(...times), plusMs(from, DAY_MS).getTime()));
  const input = spotId && times.length > 0 && { spotId, from: from.toISOString(), to: to.toISOString() };
  return useQuery(
    queries.outings.surfersOut.queryOptions({ input: input || skipToken, meta: { transient: true } }),
  ).data?.surfers;
}

/** The filmer's share of a sale today, in basis points. It is never below the standard rate. */
export const useRateBp = (): number =>
  useQuery(queries.earnings.summary.queryOptions({ staleTime: HOUR_MS })).data?.rateBp ?? STANDARD_RATE_BP;
