import type { ArtSource, Generation, PreviewOrder, ShownSource, Store, Tries } from '@surf/core/art';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { refreshAccount } from '@/features/accounts';
import { queries } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

export const useTries = (): UseQueryResult<Tries & { stores: Store[] }> =>
  useQuery(queries.art.tries.queryOptions());

export async function refreshTries(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: queries.art.tries.key() }), refreshAccount()]);
}

const keptAMinute = { staleTime: Infinity, gcTime: 60_000, meta: { transient: true } };

export const useSource = (input: ArtSource): UseQueryResult<ShownSource> =>
  useQuery(queries.art.source.queryOptions({ input, ...keptAMinute }));

export const usePreview = (input: PreviewOrder): UseQueryResult<{ imageUrl: string }> =>
  useQuery(queries.art.preview.queryOptions({ input, ...keptAMinute }));

export const isOver = (generation: Generation | undefined): boolean =>
  generation?.state === 'done' || generation?.state === 'failed';

export const useGenerationState = (id: string | undefined): UseQueryResult<Generation> =>
  useQuery(
    queries.art.generation.queryOptions({
      input: id ? { id } : skipToken,
      meta: { transient: true },
      refetchInterval: ({ state }) => !isOver(state.data) && 500,
    }),
  );
