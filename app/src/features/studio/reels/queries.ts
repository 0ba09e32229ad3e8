import type { Cut, Reel, ReelStyle } from '@surf/core/studio';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { newId } from '@/platform/new-id';
import { queryClient } from '@/platform/query-client';

export const isUnderWay = (reel: Reel | undefined): boolean =>
  reel?.state === 'queued' || reel?.state === 'rendering';

export const useReel = (id: string, enabled = true): UseQueryResult<Reel> =>
  useQuery(
    queries.reels.get.queryOptions({
      input: { id },
      enabled,
      refetchInterval: ({ state }) => isUnderWay(state.data) && !isRefusal(state.error) && 1000,
    }),
  );

export const useReels = (): Reel[] =>
  useQuery(
    queries.reels.list.queryOptions({
      refetchInterval: ({ state }) => Boolean(state.data?.items.some(isUnderWay)) && 2000,
    }),
  ).data?.items ?? [];

export const refreshReels = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: queries.reels.list.key() });

interface Order {
  cuts: Cut[];
  style?: ReelStyle;
}

/** After a lost reply, the same order goes under the same id, and so makes one reel. */
export function useOrderReel(onStarted: (reel: Reel) => void): UseMutationResult<Reel, Error, Order> {
  const unanswered = useRef<{ order: string; id: string }>(null);
  return useMutation({
    mutationFn({ cuts, style }: Order) {
      const order = JSON.stringify([cuts, style]);
      const id = unanswered.current?.order === order ? unanswered.current.id : newId();
      unanswered.current = { order, id };
      const [first = { clipId: '' }, ...more] = cuts;
      return api.reels.create({ id, ...first, ...style, more });
    },
    onSuccess(reel) {
      unanswered.current = null;
      queryClient.setQueryData(queries.reels.get.queryKey({ input: { id: reel.id } }), reel);
      void refreshReels();
      onStarted(reel);
    },
  });
}
