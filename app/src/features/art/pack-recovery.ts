import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deviceStore } from './device-store';
import { recoverPacks } from './packs';

export const RECOVERY_KEY = ['pack-recovery'];

/** Looks for paid packs at start, on return to the app, on reconnecting, and when the store has news. */
export function PackRecovery(): null {
  const { refetch } = useQuery({
    queryKey: RECOVERY_KEY,
    queryFn: recoverPacks,
    refetchInterval: ({ state }) => Boolean(state.data) && 30_000,
    meta: { transient: true },
  });
  useEffect(() => deviceStore?.watch?.(() => void refetch()), [refetch]);
  return null;
}
