import { getPosition } from 'suncalc';
import { isFutureStart } from '../clips/index.ts';
import { fromWallClock, MINUTE_MS, plusMs, toWallClock, type Position } from '../common/index.ts';

/** An ISO instant ending in `Z`, or a zoneless clock reading that means local time at whichever spot is chosen. */
export type Stamp = string;

export const instantOf = (stamp: Stamp, timeZone: string): Date =>
  stamp.endsWith('Z') ? new Date(stamp) : fromWallClock(stamp, timeZone);

/** The result is a clock reading, so "it was 07:42" stays true if the spot is changed afterwards. */
export const shiftStamp = (stamp: Stamp, shiftMs: number, timeZone: string): Stamp =>
  toWallClock(plusMs(instantOf(stamp, timeZone), shiftMs), timeZone);

/** Degrees. Dawn patrols film in civil twilight, which ends at -6. */
const DARK_BELOW = -8;

export type TimeWarning = 'future' | 'night';
type Place = Position & { timeZone: string };

export function timeWarning(starts: Date[], place: Position | undefined, now: Date): TimeWarning | null {
  if (starts.some((start) => isFutureStart(start, now))) return 'future';
  const dark =
    place && starts.some((start) => getPosition(start, place.lat, place.lon).altitude < DARK_BELOW);
  return dark ? 'night' : null;
}

/** How far the zone is ahead of UTC, which is how far off a camera that confuses the two is. */
export const zoneOffsetMs = (time: Date, timeZone: string): number =>
  Math.round((Date.parse(`${toWallClock(time, timeZone)}Z`) - time.getTime()) / MINUTE_MS) * MINUTE_MS;

/** For times that cannot be right: the mix-ups of UTC and local time that would put them all in past daylight. */
export function likelyShiftsMs(starts: Date[], place: Place, now: Date): number[] {
  if (!starts[0] || !timeWarning(starts, place, now)) return [];
  const offsetMs = zoneOffsetMs(starts[0], place.timeZone);
  return [offsetMs, -offsetMs].filter((shiftMs) => {
    const shifted = starts.map((start) => plusMs(start, shiftMs));
    return !timeWarning(shifted, place, now);
  });
}
