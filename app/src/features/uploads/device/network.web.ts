import type * as Native from './network';

const { connection } = navigator as { connection?: EventTarget & { type?: string } };

/** Only browsers on Android tell. */
export const knowsNetworkKind: typeof Native.knowsNetworkKind = connection?.type !== undefined;

export const watchMobileData: typeof Native.watchMobileData = (listener) => {
  const tell = (): void => listener(connection?.type === 'cellular');
  connection?.addEventListener('change', tell);
  tell();
  return () => connection?.removeEventListener('change', tell);
};
