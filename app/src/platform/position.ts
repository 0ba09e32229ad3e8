import type { Position } from '@surf/core/common';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchLocation, type Fix } from './location';

/** After this long with no fix the screen stops waiting for one, though the watch goes on. */
const FIX_LIMIT_MS = 15_000;

/** Asks for permission if needed. Null when it is refused or there is no fix. */
export function currentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const finish = (position: Position | null): void => {
      stop();
      clearTimeout(limit);
      resolve(position);
    };
    const limit = setTimeout(finish, FIX_LIMIT_MS, null);
    const stop = watchLocation((reading) =>
      finish(typeof reading === 'string' ? null : { lat: reading.lat, lon: reading.lon }),
    );
  });
}

function watchAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

export interface Whereabouts {
  status: 'locating' | 'found' | 'denied' | 'unavailable';
  /** The last fix. It is current only while the status is `found`. */
  fix: Fix | null;
}

/** Follows the device while `enabled` and the app is in the foreground. */
export function useWhereabouts(enabled: boolean): Whereabouts {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>({ status: 'locating', fix: null });
  const foreground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  useEffect(() => {
    if (!enabled || !foreground) return;
    const move = (from: Whereabouts['status'], to: Whereabouts['status']): void =>
      setWhereabouts((last) => (last.status === from ? { ...last, status: to } : last));
    const limit = setTimeout(move, FIX_LIMIT_MS, 'locating', 'unavailable');
    const stop = watchLocation((reading) =>
      setWhereabouts((last) =>
        typeof reading === 'string' ? { ...last, status: reading } : { status: 'found', fix: reading },
      ),
    );
    return () => {
      stop();
      clearTimeout(limit);
      move('found', 'locating');
    };
  }, [enabled, foreground]);
  return whereabouts;
}
