import type { FollowedRide } from '@surf/core/studio';
import { useQueries } from '@tanstack/react-query';
import { queries } from '@/platform/api';

const ASK_AGAIN_MS = 4000;
const NOBODY: FollowedRide[] = [];

export interface Rides {
  rides: FollowedRide[];
  /** The server has yet to find them. */
  looking: boolean;
  loading: boolean;
}
export const NO_RIDES: Rides = { rides: NOBODY, looking: false, loading: false };

/** The rides of each clip. One whose rides cannot be had still plays, whole. */
export const useRides = (clipIds: string[]): Rides[] =>
  useQueries({
    queries: clipIds.map((id) =>
      queries.reels.rides.queryOptions({
        input: { id },
        refetchInterval: ({ state }) => Boolean(state.data?.looking) && ASK_AGAIN_MS,
      }),
    ),
  }).map(({ data, isLoading }) => ({ ...NO_RIDES, ...data, loading: isLoading }));
