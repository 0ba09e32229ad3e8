import { MINUTE_MS } from '@surf/core/common';
import { hoursFrom, isFresh, type Forecast } from '@surf/core/forecasts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queries } from '@/platform/api';

/** A forecast goes on ageing in the offline cache. */
function asOfNow(forecast: Forecast): Forecast {
  const now = new Date();
  const ahead = hoursFrom(forecast.hours, now);
  const { issuedAt, origins, hours: readings } = forecast;
  const expired = issuedAt !== null && !isFresh({ origin: origins[0], issuedAt, readings }, now);
  return {
    ...forecast,
    state: expired ? 'out_of_date' : forecast.state,
    hours: ahead.length > 0 ? ahead : forecast.hours,
  };
}

export const useForecast = (spotId: string): UseQueryResult<Forecast> =>
  useQuery(
    queries.forecasts.get.queryOptions({
      input: { spotId },
      select: asOfNow,
      staleTime: MINUTE_MS,
      refetchInterval: 15 * MINUTE_MS,
    }),
  );
