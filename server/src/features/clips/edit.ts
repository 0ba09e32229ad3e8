import { startOf, type ClipChanges } from '@surf/core/clips';
import { instant, plusMs } from '@surf/core/common';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { notFound, orNotFound, Refusal } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { discardClip, filmerStays, saveClip } from './lifecycle.ts';
import { clips, type ClipRow } from './tables.ts';

/** In id order, so that two bulk changes cannot deadlock. */
const lockOwnClips = (tx: Db, filmerId: string, ids: string[]): Promise<ClipRow[]> =>
  tx
    .select()
    .from(clips)
    .where(and(eq(clips.filmerId, filmerId), inArray(clips.id, ids), filmerStays))
    .orderBy(clips.id)
    .for('no key update');

export const isListable = (clip: ClipRow): boolean =>
  clip.state === 'published' || clip.state === 'withdrawn';

async function newStart(tx: Db, clip: ClipRow, batch: ClipRow[], changes: ClipChanges): Promise<Date | null> {
  const { time, spotId = clip.spotId } = changes;
  switch (time?.kind) {
    case undefined:
      return null;
    case 'keep':
      return clip.recordedStart;
    case 'useFile':
      return clip.fileTime && startOf(clip.fileTime, (await getSpot(tx, spotId)).timeZone);
    case 'move': {
      const anchor = orNotFound(batch.find(({ id }) => id === time.clipId));
      const start = plusMs(
        clip.recordedStart,
        Date.parse(time.recordedStart) - anchor.recordedStart.getTime(),
      );
      if (instant.safeParse(start.toISOString()).success) return start;
      throw new Refusal(422, 'time_out_of_range', {
        en: 'That would move a clip to before 1990 or after 2099.',
        ja: '1990年より前や2099年より後の日時には変更できません。',
      });
    }
  }
}

export const editClips = (
  ctx: Context,
  filmerId: string,
  ids: string[],
  changes: ClipChanges,
): Promise<ClipRow[]> =>
  ctx.db.transaction(async (tx) => {
    const { priceJpy, spotId, stackId, state } = changes;
    if (spotId) await getSpot(tx, spotId);
    const batch = await lockOwnClips(tx, filmerId, ids);
    if (batch.length < new Set(ids).size) throw notFound();
    const edited: ClipRow[] = [];
    for (const clip of batch) {
      // A removed clip still moves, or a repeated request that names it would move the others twice.
      const recordedStart = await newStart(tx, clip, batch, changes);
      edited.push(
        await saveClip(ctx, tx, clip, {
          ...(recordedStart && { recordedStart, timeSource: 'filmer', hold: null }),
          ...(priceJpy && { priceJpy }),
          ...(spotId && { spotId }),
          ...(stackId !== undefined && { stackId }),
          ...(state && isListable(clip) && { state }),
        }),
      );
    }
    return edited;
  });

export const cancelClips = (ctx: Context, filmerId: string, ids: string[]): Promise<ClipRow[]> =>
  ctx.db.transaction(async (tx) => {
    const result: ClipRow[] = [];
    for (const clip of await lockOwnClips(tx, filmerId, ids)) {
      // A hold begins with verification, so a held clip has never been on sale.
      const neverOnSale = (!clip.masterKey || clip.hold !== null) && clip.problem !== 'taken_down';
      result.push(neverOnSale ? await discardClip(ctx, tx, clip, 'cancelled') : clip);
    }
    return result;
  });
