import { DAY_MS, fromWallClock, plusMs, toWallClock } from '../common/index.ts';
import { MAX_MANUAL_SESSION_MS } from './rules.ts';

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

/** An end before the start is on the next day, unless that would be too long for a session: then it is a mistake. */
export function fromClockTimes(
  { day, start, end }: ClockTimes,
  timeZone: string,
): { startAt: Date; endAt: Date } {
  const backMs = Date.parse(`${day}T${start}Z`) - Date.parse(`${day}T${end}Z`);
  const overnight = DAY_MS - backMs <= MAX_MANUAL_SESSION_MS;
  const endDay = overnight ? plusMs(day, DAY_MS).toISOString().slice(0, 10) : day;
  return {
    startAt: fromWallClock(`${day}T${start}`, timeZone),
    endAt: fromWallClock(`${endDay}T${end}`, timeZone),
  };
}
