import type { PushData } from '@surf/core/notifications';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { queries } from '@/platform/api';
import { currentLocale } from '@/platform/i18n';
import { queueWrite } from '@/platform/outbox';
import { queryClient } from '@/platform/query-client';
import { strings } from './strings';

export const POLL_MS = 20_000;

export const useUnreadCount = (refetchInterval?: number): number =>
  useQuery(queries.notifications.unread.queryOptions({ refetchInterval })).data?.count ?? 0;

/** A notification means that there may be more clips to list, too. */
export function refreshAfterNews(): void {
  for (const queryKey of [queries.notifications.key(), queries.matches.key()])
    void queryClient.invalidateQueries({ queryKey });
}

/** One entry, or with no id all of them. */
export const markRead = (id?: string): void =>
  queueWrite(
    'notifications.markRead',
    { id },
    { label: strings[currentLocale()].inbox, refresh: ['notifications'] },
  );

export function openNotification({ id, path }: Pick<PushData, 'id' | 'path'>): void {
  markRead(id);
  // Only a route of this app, never an outside address.
  if (/^\/(?!\/)/.test(path)) router.navigate(path);
}
