import type { Page } from '@surf/core/common';
import type { BoughtClip } from '@surf/core/purchases';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { itemsOf, queries } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

/** Offline, a clip that was never opened is still known from the list of My clips. */
export const useBoughtClip = (id: string): UseQueryResult<BoughtClip> =>
  useQuery(
    queries.purchases.myClip.queryOptions({
      input: { id },
      initialDataUpdatedAt: 0,
      initialData: () =>
        queryClient
          .getQueriesData<InfiniteData<Page<BoughtClip>>>({
            queryKey: queries.purchases.myClips.key({ type: 'infinite' }),
          })
          .flatMap(([, data]) => itemsOf(data))
          .find((clip) => clip.id === id),
    }),
  );
