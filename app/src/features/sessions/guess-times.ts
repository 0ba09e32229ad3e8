import { HOUR_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { toClockTimes, type ClockTimes } from '@surf/core/sessions';
import { trueNow } from '@/platform/clock';

const USUAL_LENGTH_MS = 2 * HOUR_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

interface Known {
  day?: string;
  startAt?: string;
  endAt?: string;
}

/** The times that are known, or else a surf that has just ended, or on an earlier day a morning one. */
export function guessTimes({ day, startAt, endAt }: Known, timeZone: string): ClockTimes {
  const now = trueNow().getTime();
  if (startAt) {
    const guess = new Date(Math.min(now, plusMs(startAt, USUAL_LENGTH_MS).getTime()));
    return toClockTimes(startAt, endAt ?? guess, timeZone);
  }
  const end = new Date(now - (now % QUARTER_HOUR_MS));
  const recent = toClockTimes(plusMs(end, -USUAL_LENGTH_MS), end, timeZone);
  return day && day !== recent.day ? { day, start: '07:00', end: '09:00' } : recent;
}
