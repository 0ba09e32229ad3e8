import type { Tides } from '@surf/core/forecasts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queries } from '@/platform/api';

/** A day's tide never changes. */
export const useTides = (spotId: string, day: string): UseQueryResult<Tides> =>
  useQuery(queries.forecasts.tides.queryOptions({ input: { spotId, day }, staleTime: Infinity }));
