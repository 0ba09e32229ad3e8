/**
 * Resolves when no other copy of the app is running the queue, and keeps the others out until `signal` aborts.
 * `onWait` is called if one is. A phone has only one.
 */
export const takeTurn = (_signal: AbortSignal, _onWait: () => void): Promise<void> => Promise.resolve();
