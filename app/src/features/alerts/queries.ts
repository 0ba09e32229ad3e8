import { changedAlert, type AlertChange, type SpotAlert } from '@surf/core/alerts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { askForPush } from '@/features/notifications';
import { queries } from '@/platform/api';
import { currentLocale } from '@/platform/i18n';
import { queueWrite, useOutbox, type InputOf } from '@/platform/outbox';
import { strings } from './strings';

/** The person's alerts, with the changes that are still in the outbox. */
export function useAlerts(): UseQueryResult<SpotAlert[]> {
  const waiting = useOutbox((state) => state.waiting);
  return useQuery(
    queries.alerts.list.queryOptions({
      select({ items }) {
        const bySpot = new Map(items.map((alert) => [alert.spotId, alert]));
        for (const { route, input } of waiting) {
          if (route === 'alerts.remove') bySpot.delete((input as InputOf<typeof route>).spotId);
          if (route !== 'alerts.change' && route !== 'alerts.set') continue;
          const change = input as AlertChange;
          bySpot.set(change.spotId, changedAlert(bySpot.get(change.spotId), change));
        }
        return [...bySpot.values()].sort((a, b) => a.spotId.localeCompare(b.spotId));
      },
    }),
  );
}

const inOutbox = (): Parameters<typeof queueWrite>[2] => ({
  label: strings[currentLocale()].spotAlert,
  refresh: ['alerts'],
});

/** Takes only what the surfer touched, so that a change made on another device is not undone. */
export function changeAlert(change: AlertChange): void {
  queueWrite('alerts.change', change, inOutbox());
  if (change.enabled) void askForPush();
}

export const removeAlert = (spotId: string): void => queueWrite('alerts.remove', { spotId }, inOutbox());
