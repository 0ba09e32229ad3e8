import type { BoughtClip } from '@surf/core/purchases';
import { QueryObserver, queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/platform/query-client';
import { openDeviceSource } from './device-source';
import { openServerSource } from './server-source';
import type { FrameSource } from './source';

/** Frames never change, stay in memory only, and are dropped soon after they were last near. */
const inMemory = {
  staleTime: Infinity,
  networkMode: 'offlineFirst',
  structuralSharing: false,
  meta: { transient: true },
} as const;

export const useFrameSource = (clip: BoughtClip): UseQueryResult<FrameSource> =>
  useQuery({
    ...inMemory,
    gcTime: 0,
    queryKey: ['frame source', clip.id],
    queryFn: async () => (await openDeviceSource(clip)) ?? openServerSource(clip.id),
  });

const holds = ({ timesMs }: FrameSource, index: number): boolean => index >= 0 && index < timesMs.length;

/** The run of small frames that holds `index`. */
export function useRun(source: FrameSource, index: number, wanted: boolean): UseQueryResult<Uint8Array[]> {
  const first = index - (index % source.runFrames);
  return useQuery({
    ...inMemory,
    gcTime: 30_000,
    enabled: wanted && holds(source, index),
    queryKey: ['frame run', source.kind, source.clipId, first],
    queryFn: ({ signal }) => source.run(first, signal),
  });
}

const fullFrame = (source: FrameSource, index: number) =>
  queryOptions({
    ...inMemory,
    networkMode: 'always',
    retry: false,
    gcTime: 5000,
    queryKey: ['full frame', source.kind, source.clipId, index],
    queryFn: ({ signal }) => source.full(index, signal),
  });

export const useFullFrame = (
  source: FrameSource,
  index: number,
  wanted: boolean,
): UseQueryResult<Uint8Array> =>
  useQuery({ ...fullFrame(source, index), enabled: wanted && holds(source, index) });

/** Watches the query meanwhile, since one that nobody watches is cancelled, as a step during a save would do. */
export function fetchFullFrame(source: FrameSource, index: number): Promise<Uint8Array> {
  const options = fullFrame(source, index);
  const unwatch = new QueryObserver(queryClient, { ...options, enabled: false }).subscribe(() => undefined);
  return queryClient.fetchQuery(options).finally(unwatch);
}
