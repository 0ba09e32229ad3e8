import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` now and at each change; returns the way to stop. */
export const watchConnection = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
