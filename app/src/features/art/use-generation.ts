import type { NewGeneration } from '@surf/core/art';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { api, queries } from '@/platform/api';
import { newId } from '@/platform/new-id';
import { queryClient } from '@/platform/query-client';
import { isOver, refreshTries, useGenerationState } from './queries';

type Order = Omit<NewGeneration, 'id'>;

interface Generating {
  start(order: Order, onError: (error: Error) => void): void;
  /** From 0 to 1 while one is running; otherwise null. */
  progress: number | null;
  failed: boolean;
  /** Why the last one could not start. */
  error: Error | null;
}

/** Starts a generation, follows it, and opens the picture when it is done. */
export function useGeneration(): Generating {
  // The id is kept until the server answers, so pressing again after a lost reply uses no second try.
  const unanswered = useRef<string | null>(null);
  const request = useMutation({
    mutationFn: (order: Order) => api.art.generate({ ...order, id: (unanswered.current ??= newId()) }),
    onSuccess: () => void (unanswered.current = null),
    onSettled: () => void refreshTries(),
    meta: { showsOwnError: true },
  });
  const id = request.data?.id;
  const generation = useGenerationState(id).data ?? request.data;
  const state = generation?.state;

  useEffect(() => {
    if (state === 'failed') void refreshTries();
    if (state !== 'done') return;
    void queryClient.invalidateQueries({ queryKey: queries.studio.list.key() });
    router.push(`/frames/${id}`);
  }, [id, state]);

  const running = request.isPending || (generation !== undefined && !isOver(generation));
  return {
    start: (order, onError) => request.mutate(order, { onError }),
    progress: running ? (generation?.progress ?? 0) : null,
    failed: state === 'failed',
    error: request.error,
  };
}
