import { HOUR_MS } from '@surf/core/common';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { useAccount, useUpdateAccount } from '@/features/accounts';
import { api } from '@/platform/api';
import { useLocale } from '@/platform/i18n';
import { currentTokens } from '@/platform/sign-in-state';
import { onSignOut } from '@/platform/store';
import { readPushToken, showBadge, stopPushes, watchPushes } from './device-push';
import { usePushPermission } from './push-permission';
import { openNotification, POLL_MS, refreshAfterNews, useUnreadCount } from './queries';

onSignOut(stopPushes);

async function registerDevice(): Promise<unknown> {
  const pushToken = await readPushToken();
  return api.notifications.registerDevice({ pushToken, refreshToken: currentTokens()?.refreshToken ?? '' });
}

/** Pushes and mail are written in the account's language, so it follows the app's. */
function useAccountLanguage(): void {
  const locale = useLocale();
  const saved = useAccount().data?.locale;
  const { mutate } = useUpdateAccount({ quiet: true });
  useEffect(() => {
    if (saved && saved !== locale) mutate({ locale });
  }, [saved, locale, mutate]);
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
  useAccountLanguage();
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
