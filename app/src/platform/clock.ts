import { MINUTE_MS } from '@surf/core/common';
import { deviceStore } from './store';

const useClock = deviceStore('clock', { aheadMs: 0 });

/** The time, less whatever this device's clock runs ahead: the server refuses a session in the future. */
export const trueNow = (): Date => new Date(Date.now() - useClock.getState().aheadMs);

/** Learns from a reply's `Date` header. A slow reply looks like a slow clock, so only a fast clock is corrected. */
export function compareClock(sentAtMs: number, serverDate: string | null): void {
  const aheadMs = Math.max(0, sentAtMs - Date.parse(serverDate ?? ''));
  if (Math.abs(aheadMs - useClock.getState().aheadMs) > MINUTE_MS) useClock.setState({ aheadMs });
}
