import type * as Native from './turn';

const LOCK = 'uploads';

export const takeTurn: typeof Native.takeTurn = (signal, onWait) =>
  new Promise((resolve) => {
    // Plain HTTP, as on a home network, has no locks.
    if (!window.isSecureContext) return resolve();
    const hold = async (): Promise<void> => {
      resolve();
      if (!signal.aborted) await new Promise((release) => signal.addEventListener('abort', release));
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request(LOCK, hold);
    });
  });
