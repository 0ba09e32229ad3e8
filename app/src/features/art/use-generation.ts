import type { NewGeneration } from '@surf/core/art';
import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api, queries } from '@/platform/api';
import { isRefusal } from '@/platform/errors';
import { newId } from '@/platform/new-id';
import { queryClient } from '@/platform/query-client';
import { follow, forget, refreshDrawings, useShown } from './drawings';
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

/** Starts a generation, follows it, and opens the picture if the surfer is still here when it is done. */
export function useGeneration(): Generating {
  const isHere = useIsFocused();
  // Every press has a new id. The server knows an order that it has had before, and takes no second try for it.
  const request = useMutation({
    mutationFn: (order: NewGeneration) => api.art.generate(order),
    // Followed before it is sent, since the reply may be lost.
    onMutate: ({ id }) => follow(id),
    onSuccess(generation, { id }) {
      if (generation.id !== id) forget(id);
      queryClient.setQueryData(queries.art.generation.queryKey({ input: { id: generation.id } }), generation);
    },
    onError: (error, { id }) => isRefusal(error) && forget(id),
    onSettled: () => void Promise.all([refreshTries(), refreshDrawings()]),
    meta: { showsOwnError: true },
  });
  const { data, reset } = request;
  const id = data?.id;
  const generation = useGenerationState(id).data ?? data;
  const state = generation?.state;

  useEffect(() => {
    useShown.setState({ id });
    return () => useShown.setState({ id: undefined });
  }, [id]);

  useEffect(() => {
    if (!id || (state !== 'done' && state !== 'failed')) return;
    if (state === 'done') reset();
    if (!isHere) return;
    forget(id);
    void refreshTries();
    if (state === 'failed') return;
    void queryClient.invalidateQueries({ queryKey: queries.studio.list.key() });
    router.push(`/frames/${id}`);
  }, [id, state, isHere, reset]);

  const running = request.isPending || (generation !== undefined && !isOver(generation));
  return {
    start: (order, onError) => request.mutate({ ...order, id: newId() }, { onError }),
    progress: running ? (generation?.progress ?? 0) : null,
    failed: state === 'failed',
    error: request.error,
  };
}
