import { pushDataSchema, type PushData } from '@surf/core/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `blocked` can only be changed in the phone's settings. */
export type PushPermission = 'granted' | 'not_asked' | 'blocked' | 'unsupported';

const summarise = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission =>
  granted ? 'granted' : canAskAgain ? 'not_asked' : 'blocked';

export const readPermission = async (): Promise<PushPermission> =>
  summarise(await Notifications.getPermissionsAsync());

export async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows its question only once the app has a channel.
  if (Platform.OS === 'android') {
    const channel = { name: 'Surf Clips', importance: Notifications.AndroidImportance.DEFAULT };
    await Notifications.setNotificationChannelAsync('default', channel);
  }
  return summarise(await Notifications.requestPermissionsAsync());
}

export const readPushToken = async (): Promise<string> => (await Notifications.getExpoPushTokenAsync()).data;

export const showBadge = (count: number): void => void Notifications.setBadgeCountAsync(count);

/** Takes effect even when the server could not be told of a sign-out. */
export async function stopPushes(): Promise<void> {
  showBadge(0);
  await Notifications.dismissAllNotificationsAsync();
  // Not awaited: on Android it waits for a network.
  Notifications.unregisterForNotificationsAsync().catch(() => undefined);
}

interface PushListeners {
  /** A push came while the app was open. */
  arrived: () => void;
  /** The person tapped a push, perhaps the one that started the app. */
  opened: (push: Pick<PushData, 'id' | 'path'>) => void;
}

/** Returns the way to stop. */
export function watchPushes({ arrived, opened }: PushListeners): () => void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const open = (response: Notifications.NotificationResponse | null): void => {
    const push = pushDataSchema
      .pick({ id: true, path: true })
      .safeParse(response?.notification.request.content.data).data;
    if (!push) return;
    Notifications.clearLastNotificationResponse();
    opened(push);
  };
  open(Notifications.getLastNotificationResponse());
  const subscriptions = [
    Notifications.addNotificationReceivedListener(arrived),
    Notifications.addNotificationResponseReceivedListener(open),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
