import type { Checkout } from '@surf/core/purchases';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queries } from '@/platform/api';

/** Polls until the provider has spoken: every second at first, then slowly for a checkout left open. */
export const useCheckout = (id: string): UseQueryResult<Checkout> =>
  useQuery(
    queries.purchases.checkout.queryOptions({
      input: { id },
      meta: { transient: true },
      refetchInterval: ({ state }) =>
        state.data?.state === 'pending' && (state.dataUpdateCount < 60 ? 1000 : 10_000),
    }),
  );
