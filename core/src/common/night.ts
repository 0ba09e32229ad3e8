import { DAY_MS, fromWallClock, JST, localDay, plusMs, toWallClock } from './time.ts';

const hourIn = (time: Date, timeZone: string): number => Number(toWallClock(time, timeZone).slice(11, 13));

/** Messages go out from 06:00 until 20:00. */
export function isNight(now: Date, timeZone = JST): boolean {
  const hour = hourIn(now, timeZone);
  return hour < 6 || hour >= 20;
}

export function nextMorning(now: Date, timeZone = JST): Date {
  const today = localDay(now, timeZone);
  const day = hourIn(now, timeZone) < 6 ? today : localDay(plusMs(today, DAY_MS), 'UTC');
  return fromWallClock(`${day}T06:00`, timeZone);
}
