// The package needs its native modules as soon as it is imported. Jest uses this file in its place in every test.
const resolving = (value) => jest.fn(async () => value);
const subscribing = () => jest.fn(() => ({ remove() {} }));

module.exports = {
  __esModule: true,
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: subscribing(),
  addNotificationResponseReceivedListener: subscribing(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: resolving(),
  getExpoPushTokenAsync: resolving({ type: 'expo', data: 'ExponentPushToken[phone]' }),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: resolving({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: resolving({ granted: true, canAskAgain: true }),
  setBadgeCountAsync: resolving(true),
  setNotificationChannelAsync: resolving(null),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: resolving(),
};
