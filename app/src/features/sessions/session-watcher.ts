import { hasLeft, likelyLeftAt } from '@surf/core/sessions';
import { queryOptions, useIsRestoring, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { trueNow } from '@/platform/clock';
import { useStrings } from '@/platform/i18n';
import { useWhereabouts } from '@/platform/position';
import { showToast } from '@/platform/toast';
import { geofenceAccess, setGeofence } from './geofence';
import { useActiveSession, useSurfDays } from './queries';
import { strings } from './strings';
import { checkOut, useWatched } from './writes';

export const geofenceAccessQuery = queryOptions({
  queryKey: ['geofence-access'],
  queryFn: geofenceAccess,
  networkMode: 'always',
  meta: { transient: true },
});

/** Ends the session when the surfer leaves, and keeps the log fresh for reading offline. Mounted once. */
export function SessionWatcher(): ReactNode {
  const t = useStrings(strings);
  useSurfDays();
  const activeId = useActiveSession()?.id;
  const session = useWatched((state) => (state.session?.id === activeId ? state.session : null));
  const restoring = useIsRestoring();
  const fenced = useQuery(geofenceAccessQuery).data === 'granted';
  const { status, fix } = useWhereabouts(session !== null);

  useEffect(() => {
    // If the system refuses the fence, the foreground check and the time limit still end the session.
    if (fenced && !restoring) setGeofence(session).catch(() => undefined);
  }, [session, fenced, restoring]);

  useEffect(() => {
    if (!session || status !== 'found' || !fix || !hasLeft(session, fix)) return;
    checkOut(session, likelyLeftAt(session, fix, trueNow()));
    showToast(t.left, { label: t.fixTime, run: () => router.push(`/sessions/${session.id}/edit`) });
  }, [session, status, fix, t]);

  return null;
}
