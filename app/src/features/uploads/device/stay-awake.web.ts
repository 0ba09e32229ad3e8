import type * as Native from './stay-awake';

/** Also asks before the page is closed, since the files would have to be chosen again. */
export const stayAwake: typeof Native.stayAwake = () => {
  const awake = new AbortController();
  const { signal } = awake;
  // A browser drops the lock when the tab is hidden, refuses it on a low battery, and has none on plain HTTP.
  const lock = async (): Promise<void> => {
    const held = await navigator.wakeLock.request('screen');
    if (signal.aborted) return held.release();
    signal.addEventListener('abort', () => void held.release());
  };
  const tryLock = (): void => void lock().catch(() => {});
  tryLock();
  document.addEventListener('visibilitychange', tryLock, { signal });
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  return () => awake.abort();
};
