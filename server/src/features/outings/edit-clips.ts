import type { ClipChanges } from '@surf/core/clips';
import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { notFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import { clips, lockOwnClips, saveClip, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { placeMovedClips } from './placing.ts';
import { checkStart, newTimes, zonesOf } from './times.ts';

export const isListable = (clip: ClipRow): boolean =>
  clip.state === 'published' || clip.state === 'withdrawn';

/** Saves changes to a filmer's locked clips, in that filmer's turn, and gives the clips in their new outings. */
export async function saveEdits(
  ctx: Context,
  tx: Db,
  filmerId: string,
  edits: [ClipRow, Partial<ClipRow>][],
): Promise<ClipRow[]> {
  const moved: ClipRow[] = [];
  for (const [before, changes] of edits) {
    const clip = await saveClip(ctx, tx, before, changes);
    if (clip.state !== 'removed' && (changes.recordedStart || clip.spotId !== before.spotId))
      moved.push(clip);
  }
  await placeMovedClips(ctx, tx, filmerId, moved);
  const ids = edits.map(([{ id }]) => id);
  return tx.select().from(clips).where(inArray(clips.id, ids)).orderBy(clips.id);
}

export const editClips = (
  ctx: Context,
  filmerId: string,
  ids: string[],
  changes: ClipChanges,
): Promise<ClipRow[]> =>
  inTurn(ctx, filmerId, async (tx) => {
    const { priceJpy, spotId, stackId, state } = changes;
    if (spotId) await getSpot(tx, spotId);
    const batch = await lockOwnClips(tx, filmerId, inArray(clips.id, ids));
    if (batch.length < new Set(ids).size) throw notFound();
    const zoneOf = await zonesOf(tx, [...batch, ...(spotId ? [{ spotId }] : [])]);
    // A removed clip still moves, or a repeated request that names it would move the others twice.
    const times = newTimes(batch, changes, zoneOf);
    const edits = batch.map((clip): [ClipRow, Partial<ClipRow>] => [
      clip,
      {
        ...checkStart(ctx, clip, times.get(clip.id)),
        ...(priceJpy && { priceJpy }),
        ...(spotId && { spotId }),
        ...(stackId !== undefined && { stackId }),
        ...(state && isListable(clip) && { state }),
      },
    ]);
    return saveEdits(ctx, tx, filmerId, edits);
  });
