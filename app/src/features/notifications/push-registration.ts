import { HOUR_MS } from '@surf/core/common';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { api } from '@/platform/api';
import { currentTokens } from '@/platform/sign-in-state';
import { readPushToken, showBadge, watchPushes } from './device-push';
import { usePushPermission } from './push-permission';
import { openNotification, POLL_MS, refreshAfterNews, useUnreadCount } from './queries';

async function registerDevice(): Promise<unknown> {
  const pushToken = await readPushToken();
  return api.notifications.registerDevice({ pushToken, refreshToken: currentTokens()?.refreshToken ?? '' });
}

/** Mounted while someone is signed in: registers the phone, polls the inbox, and opens what a push points at. */
export function PushRegistration(): ReactNode {
  // As a query it is tried again when the network or the app comes back, which also picks up a changed token.
  useQuery({
    queryKey: ['push registration'],
    queryFn: registerDevice,
    enabled: usePushPermission() === 'granted',
    staleTime: HOUR_MS,
    refetchOnMount: 'always',
    meta: { transient: true },
  });
  useEffect(() => watchPushes({ arrived: refreshAfterNews, opened: openNotification }), []);

  const unread = useUnreadCount(POLL_MS);
  const known = useRef(unread);
  useEffect(() => {
    showBadge(unread);
    if (unread > known.current) refreshAfterNews();
    known.current = unread;
  }, [unread]);
  return null;
}
