import { isFutureStart, startOf, type ClipChanges } from '@surf/core/clips';
import { fromWallClock, instant, toWallClock } from '@surf/core/common';
import { moveTogether, type Spaced } from '@surf/core/outings';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { orNotFound, Refusal } from '../../platform/refusal.ts';
import type { ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { spots } from '../spots/index.ts';

export type NewTime = Pick<ClipRow, 'recordedStart'> &
  Partial<Pick<ClipRow, 'timeSource' | 'localTime' | 'hold'>>;
type ZoneOf = (spotId: string) => string;

export async function zonesOf(db: Db, placed: { spotId: string }[]): Promise<ZoneOf> {
  const ids = [...new Set(placed.map(({ spotId }) => spotId))];
  const rows = await db.select().from(spots).where(inArray(spots.id, ids));
  return (spotId) => orNotFound(rows.find(({ id }) => id === spotId)).timeZone;
}

/** A clip as its clock has it. A placeholder has no spacing worth keeping, but its file may. */
export function spaced(clip: ClipRow, timeZone: string): Spaced {
  const start =
    clip.timeSource === 'unknown' && clip.fileTime ? startOf(clip.fileTime, timeZone) : clip.recordedStart;
  return { id: clip.id, startMs: start?.getTime() ?? null, durationS: clip.durationS };
}

export const inTimeOrder = (batch: ClipRow[]): ClipRow[] =>
  batch.toSorted((a, b) => a.recordedStart.getTime() - b.recordedStart.getTime());

/** Whether the clip's time is what a clock at its spot showed, rather than a known instant. */
function isLocalTime({ localTime, fileTime, timeSource, recordedStart }: ClipRow, timeZone: string): boolean {
  if (fileTime?.timeTrusted && timeSource !== 'filmer') return false;
  if (localTime || !fileTime?.wallClock) return localTime;
  return timeSource === 'guess' || fileTime.wallClock === toWallClock(recordedStart, timeZone);
}

/** 07:42 on a clock with no zone stays 07:42 when the clip turns out to be from another zone. */
export const inNewZone = (clip: ClipRow, from: string, to: string): NewTime | undefined =>
  from !== to && isLocalTime(clip, from)
    ? { recordedStart: fromWallClock(toWallClock(clip.recordedStart, from), to), localTime: true }
    : undefined;

/** What an edit does to the time of each of its clips, by id. */
export function newTimes(
  batch: ClipRow[],
  { time, spotId }: ClipChanges,
  zoneOf: ZoneOf,
): Map<string, NewTime | undefined> {
  const settled = { timeSource: 'filmer', hold: null } as const;
  if (time?.kind === 'move') {
    orNotFound(batch.find(({ id }) => id === time.clipId));
    const starts = moveTogether(
      inTimeOrder(batch).map((clip) => spaced(clip, zoneOf(clip.spotId))),
      { id: time.clipId, startMs: Date.parse(time.recordedStart) },
    );
    const localTime = time.localTime ?? false;
    return new Map(
      [...starts].map(([id, ms]) => [id, { ...settled, recordedStart: new Date(ms), localTime }]),
    );
  }
  const timeOf = (clip: ClipRow): NewTime | undefined => {
    const zone = zoneOf(spotId ?? clip.spotId);
    if (time?.kind === 'keep') return { ...settled, recordedStart: clip.recordedStart };
    const recordedStart = time && clip.fileTime && startOf(clip.fileTime, zone);
    return recordedStart
      ? { ...settled, recordedStart, localTime: Boolean(clip.fileTime?.wallClock) }
      : inNewZone(clip, zoneOf(clip.spotId), zone);
  };
  return new Map(batch.map((clip) => [clip.id, timeOf(clip)]));
}

/** Passes a new time on, unless no clip can have been filmed then. */
export function checkStart<Time extends NewTime | undefined>(ctx: Context, clip: ClipRow, time: Time): Time {
  if (time && !instant.safeParse(time.recordedStart.toISOString()).success) {
    throw new Refusal(422, 'time_out_of_range', {
      en: 'That would move a clip to before 1990 or after 2099.',
      ja: '1990年より前や2099年より後の日時には変更できません。',
    });
  }
  if (time && clip.state !== 'removed' && isFutureStart(time.recordedStart, ctx.clock.now())) {
    throw new Refusal(422, 'time_in_future', {
      en: 'That would date a clip in the future. Check the date and the time.',
      ja: '撮影日時が未来になるクリップがあります。日付と時刻をご確認ください。',
    });
  }
  return time;
}
