import { setTimeout as sleep } from 'node:timers/promises';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { Log } from '../../platform/log.ts';
import type { Notifier, PushOutcome } from './notifier.ts';

const PUSHES_A_SECOND = 600;

export function expoNotifier(accessToken: string | undefined, log: Log): Notifier {
  const expo = new Expo({ ...(accessToken && { accessToken }) });

  function isDeviceGone({ details }: ExpoPushErrorReceipt): boolean {
    if (details?.error === 'DeviceNotRegistered') return true;
    log.warn({ reason: details?.error }, 'push refused');
    return false;
  }

  return {
    async push(pushes) {
      const messages = pushes.map(({ token, ...push }) => ({ ...push, to: token, sound: 'default' }));
      const outcomes: PushOutcome[] = [];
      for (const chunk of expo.chunkPushNotifications(messages)) {
        const pause = sleep((chunk.length / PUSHES_A_SECOND) * 1000);
        for (const ticket of await expo.sendPushNotificationsAsync(chunk)) {
          if (ticket.status === 'ok') outcomes.push({ state: 'sent', receiptId: ticket.id });
          else outcomes.push({ state: isDeviceGone(ticket) ? 'device_gone' : 'not_sent' });
        }
        await pause;
      }
      return outcomes;
    },
    async devicesGone(receiptIds) {
      const gone: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        for (const [id, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk))) {
          if (receipt.status === 'error' && isDeviceGone(receipt)) gone.push(id);
        }
      }
      return gone;
    },
  };
}
