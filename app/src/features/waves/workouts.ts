import { DAY_MS, plusMs } from '@surf/core/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { accountStore } from '@/platform/store';
import { health, type Workout } from './health';

/** Health Connect shows an app no more than this without a further permission. */
const RECENT_DAYS = 30;

/** `offered` holds the workouts that the surfer has imported or passed over. */
export const useHealthLink = accountStore<{ connected: boolean; offered: string[] }>('health', {
  connected: false,
  offered: [],
});

export const markOffered = (workouts: Workout[]): void =>
  useHealthLink.setState(({ offered }) => ({
    offered: [...new Set([...offered, ...workouts.map(({ id }) => id)])].slice(-500),
  }));

/** Read again whenever the app comes to the front, and never written to the offline cache. */
export function useRecentWorkouts(): UseQueryResult<Workout[]> {
  return useQuery({
    queryKey: ['health', 'workouts'],
    queryFn: async () => (await health?.surfsSince(plusMs(new Date(), -RECENT_DAYS * DAY_MS))) ?? [],
    enabled: useHealthLink(({ connected }) => connected),
    networkMode: 'always',
    retry: false,
    meta: { transient: true },
  });
}
