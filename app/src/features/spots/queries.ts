import { HOUR_MS, MAX_PAGE_SIZE } from '@surf/core/common';
import { spotName, type Spot } from '@surf/core/spots';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queries } from '@/platform/api';
import { useLocale } from '@/platform/i18n';

async function fetchAllSpots(): Promise<Spot[]> {
  const spots: Spot[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.spots.list({ cursor, limit: MAX_PAGE_SIZE });
    spots.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return spots;
}

/** The whole list is kept on the device, so that check-in and search work offline. */
export const useSpots = (): UseQueryResult<Spot[]> =>
  useQuery({
    queryKey: queries.spots.key({ type: 'query' }),
    queryFn: fetchAllSpots,
    staleTime: HOUR_MS,
    meta: { essential: true },
  });

export type NamedSpot = Spot & { label: string };

/** A spot, with `label` as its name in the user's language. */
export function useSpot(spotId: string | null | undefined): NamedSpot | undefined {
  const locale = useLocale();
  const { data: spots } = useSpots();
  const listed = spots?.find(({ id }) => id === spotId);
  // The operator may have added it since the list was fetched.
  const { data: added } = useQuery(
    queries.spots.get.queryOptions({
      input: { id: spotId ?? '' },
      enabled: Boolean(spotId && spots && !listed),
      staleTime: HOUR_MS,
    }),
  );
  const spot = listed ?? added;
  return spot && { ...spot, label: spotName(spot, locale) };
}
