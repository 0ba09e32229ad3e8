import { isProven } from '@surf/core/clips';
import { fromWallClock } from '@surf/core/common';
import { correctedWith, moveTogether } from '@surf/core/outings';
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import { clips, lockOwnClips, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { saveEdits } from './edit-clips.ts';
import { checkStart, inTimeOrder, spaced, zonesOf, type NewTime } from './times.ts';

/** "This clip really began at `wallClock`": corrects its camera's clock in every outing of its memory card. */
export const correctCamera = (
  ctx: Context,
  filmerId: string,
  { id, wallClock }: { id: string; wallClock: string },
): Promise<ClipRow[]> =>
  inTurn(ctx, filmerId, async (tx) => {
    const itsCamera = tx.select({ id: clips.cameraId }).from(clips).where(eq(clips.id, id));
    const which = and(inArray(clips.cameraId, itsCamera), or(eq(clips.id, id), ne(clips.state, 'removed')));
    const rows = inTimeOrder(await lockOwnClips(tx, filmerId, which));
    const camera = rows.map((clip) => ({
      ...clip,
      proven: isProven(clip),
      placeholder: clip.timeSource === 'unknown',
    }));
    const picked = orNotFound(camera.find((clip) => clip.id === id));
    const zoneOf = await zonesOf(tx, rows);
    // Nothing is known of a placeholder's spacing until its file has been read.
    const moving = correctedWith(picked, camera).filter(
      (clip) => clip === picked || !clip.placeholder || (picked.fileTime && clip.fileTime),
    );
    const starts = moveTogether(
      moving.map((clip) => spaced(clip, zoneOf(clip.spotId))),
      { id, startMs: fromWallClock(wallClock, zoneOf(picked.spotId)).getTime() },
    );
    const timeOf = (clip: ClipRow): NewTime => {
      const proved = clip.id !== id && clip.fileTime?.timeTrusted && clip.fileTime.recordedStart;
      if (proved)
        return { recordedStart: new Date(proved), timeSource: 'file', localTime: false, hold: null };
      const timeSource = clip.id === id ? 'filmer' : 'corrected';
      return { recordedStart: new Date(starts.get(clip.id) ?? NaN), timeSource, localTime: true, hold: null };
    };
    return saveEdits(
      ctx,
      tx,
      filmerId,
      moving.map((clip) => [clip, checkStart(ctx, clip, timeOf(clip))]),
    );
  });
