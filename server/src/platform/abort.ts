import { aborted } from 'node:util';

/** Stops waiting when the signal fires, even for work that ignores it. */
export const untilAborted = <T>(work: Promise<T>, signal: AbortSignal): Promise<T> =>
  Promise.race([work, aborted(signal, work).then(() => Promise.reject(signal.reason as Error))]);
