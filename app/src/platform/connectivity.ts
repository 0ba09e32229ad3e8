import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address for an answer that the app never reads.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` now and at each change; returns the way to stop. */
export const watchConnection = (listener: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
