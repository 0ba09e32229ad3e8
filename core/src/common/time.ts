import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const JST = 'Asia/Tokyo';

export const plusMs = (time: Date | string, ms: number): Date => new Date(new Date(time).getTime() + ms);

/** What a clock in the zone shows at that instant, as zoneless ISO: `2027-01-06T07:42:00`. */
export function toWallClock(time: Date | string, timeZone: string): string {
  const instant = new Date(time);
  return plusMs(instant, tzOffset(timeZone, instant) * MINUTE_MS)
    .toISOString()
    .slice(0, 19);
}

/** The instant at which a clock in the zone shows `wallClock` (zoneless ISO; the time may be left out). */
export function fromWallClock(wallClock: string, timeZone: string): Date {
  const [year = NaN, month = 1, day = 1, hour = 0, minute = 0, second = 0] = wallClock
    .split(/[-T:]/)
    .map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, second, timeZone).getTime());
}

/** The calendar day in the zone: `2027-01-06`. */
export const localDay = (time: Date | string, timeZone: string): string =>
  toWallClock(time, timeZone).slice(0, 10);
