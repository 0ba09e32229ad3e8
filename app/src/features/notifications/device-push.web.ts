import type * as Native from './device-push';

// A browser gets no pushes: it has the inbox and e-mail.
export const readPermission: typeof Native.readPermission = () => Promise.resolve('unsupported');
export const requestPermission = readPermission;
export const readPushToken: typeof Native.readPushToken = () =>
  Promise.reject(new Error('A browser has no push token'));
export const stopPushes: typeof Native.stopPushes = () => Promise.resolve();
export const watchPushes: typeof Native.watchPushes = () => () => undefined;
export const showBadge: typeof Native.showBadge = () => undefined;
