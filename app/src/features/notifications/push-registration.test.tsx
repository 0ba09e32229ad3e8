import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { acceptSignIn } from '@/platform/sign-in-state';
import { wipeAccountData } from '@/platform/store';
import { InboxButton, PushPrompt, PushRegistration } from '.';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/platform/api', () => {
  const api = {
    matches: {},
    notifications: {
      unread: async () => ({ count: 2 }),
      markRead: jest.fn(async () => ({ ok: true })),
      registerDevice: jest.fn(async () => ({ ok: true })),
    },
  };
  return { api, queries: require('@orpc/tanstack-query').createTanstackQueryUtils(api) };
});

// By default a query's result is delivered on a timer, which can fire between two of a test's waits.
notifyManager.setScheduler(queueMicrotask);

const id = crypto.randomUUID();
const tapped = (path) => ({ notification: { request: { content: { data: { id, path } } } } });

async function open() {
  await acceptSignIn({ accessToken: `x.${btoa('{"sub":"me"}')}.x`, refreshToken: 'refresh' });
  await render(
    <QueryClientProvider client={queryClient}>
      <PushRegistration />
      <PushPrompt />
      <InboxButton />
    </QueryClientProvider>,
  );
  await screen.findByRole('button', { name: 'Inbox, 2 unread' });
  await screen.findByText('Notifications are off');
}

beforeEach(async () => {
  await wipeAccountData();
  jest.clearAllMocks();
});

test('the phone is asked only on request, and then registered', async () => {
  await open();
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(2);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(api.notifications.registerDevice).not.toHaveBeenCalled();

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await waitFor(() =>
    expect(api.notifications.registerDevice).toHaveBeenCalledWith({
      pushToken: 'ExponentPushToken[phone]',
      refreshToken: 'refresh',
    }),
  );
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a refused permission leads to Settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await open();
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeTruthy();
});

test('a tapped push opens its screen, also from a cold start, and never an outside address', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapped('/clips'));
  await open();
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  await act(() => ['//example.com', '/spots/1'].forEach((path) => onTap(tapped(path))));
  expect(router.navigate.mock.calls).toEqual([['/clips'], ['/spots/1']]);
  await waitFor(() => expect(api.notifications.markRead).toHaveBeenCalledTimes(3));
});
