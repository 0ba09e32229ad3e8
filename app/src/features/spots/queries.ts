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
  useQuery({ queryKey: queries.spots.key({ type: 'query' }), queryFn: fetchAllSpots, staleTime: HOUR_MS });

/** A spot, with `label` as its name in the user's language. */
export function useSpot(spotId: string | null | undefined): (Spot & { label: string }) | undefined {
  const locale = useLocale();
  const spot = useSpots().data?.find(({ id }) => id === spotId);
  return spot && { ...spot, label: spotName(spot, locale) };
}
