import NetInfo from '@react-native-community/netinfo';

export const knowsNetworkKind: boolean = true;

/** Calls `listener` now and at each change; returns the way to stop. */
export const watchMobileData = (listener: (onMobileData: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ type }) => listener(!['wifi', 'ethernet'].includes(type)));
