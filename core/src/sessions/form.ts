import { DAY_MS, fromWallClock, plusMs, toWallClock } from '../common/index.ts';

/** A session's times as a surfer gives them: the spot's day, and two readings of its clock. */
export interface ClockTimes {
  day: string;
  start: string;
  end: string;
}

export function toClockTimes(startAt: Date | string, endAt: Date | string, timeZone: string): ClockTimes {
  const start = toWallClock(startAt, timeZone);
  return {
    day: start.slice(0, 10),
    start: start.slice(11, 16),
    end: toWallClock(endAt, timeZone).slice(11, 16),
  };
}

/** An evening start with a morning end runs past midnight. Any other end before the start is left as the mistake it is. */
export function fromClockTimes(
  { day, start, end }: ClockTimes,
  timeZone: string,
): { startAt: Date; endAt: Date } {
  const overnight = start >= '18:00' && end <= '06:00';
  const endDay = overnight ? plusMs(day, DAY_MS).toISOString().slice(0, 10) : day;
  return {
    startAt: fromWallClock(`${day}T${start}`, timeZone),
    endAt: fromWallClock(`${endDay}T${end}`, timeZone),
  };
}
