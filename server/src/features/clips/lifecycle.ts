import type { ClipProblem, ClipState } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { clipBuyable, clipListed, clipNeedsFilmer, clipRemoved } from './events.ts';
import { tidyClip } from './files.ts';
import { clips, type ClipRow } from './tables.ts';

/**
 * A condition on `clips` that is always true, and keeps the filmer from being deleted until the transaction ends.
 * Deletion locks the account and then its clips, so whatever locks a clip takes the same order, or could deadlock.
 */
export const filmerStays = sql`exists (select from ${users} where ${users.id} = ${clips.filmerId} for key share)`;

export const lockClip = async (tx: Db, clipId: string): Promise<ClipRow | undefined> =>
  (
    await tx
      .select()
      .from(clips)
      .where(and(eq(clips.id, clipId), filmerStays))
      .for('no key update')
  )[0];

/** Withdrawal and removal are someone's decision; the other states follow from what the server holds. */
function stateOf(clip: ClipRow): ClipState {
  if (clip.state === 'removed' || clip.state === 'withdrawn') return clip.state;
  if (clip.previewKey && !clip.hold && clip.timeSource !== 'unknown') return 'published';
  return clip.originalReceived ? 'processing' : 'uploading';
}

/** Every change to a clip comes through here, with its row locked, so that state and events cannot disagree with it. */
export async function saveClip(
  ctx: Context,
  tx: Db,
  before: ClipRow,
  changes: Partial<ClipRow>,
): Promise<ClipRow> {
  const changed = { ...before, ...changes };
  const recordedEnd = plusMs(changed.recordedStart, changed.durationS * 1000);
  const clip = onlyRow(
    await tx
      .update(clips)
      .set({ ...changes, recordedEnd, state: stateOf(changed) })
      .where(eq(clips.id, before.id))
      .returning(),
  );
  if (clip.state === 'published') {
    const moved =
      clip.spotId !== before.spotId || clip.recordedStart.getTime() !== before.recordedStart.getTime();
    if (before.state !== 'published' || moved) await ctx.emit(tx, clipListed, clip);
    // A wanted clip that was off the list when its original came still has a surfer waiting for it.
    const nowOnSale = before.state === 'published' ? !before.masterKey : clip.wanted && before.hold !== null;
    if (clip.masterKey && nowOnSale) await ctx.emit(tx, clipBuyable, clip);
  }
  if (clip.hold && !before.hold) await ctx.emit(tx, clipNeedsFilmer, clip);
  return clip;
}

/** Ends a locked clip and queues the removal of its files. Unless it was taken down, the file may be sent again. */
export async function discardClip(
  ctx: Context,
  tx: Db,
  clip: ClipRow,
  problem: ClipProblem,
): Promise<ClipRow> {
  await ctx.queue.send(tx, tidyClip, { id: clip.id, copyId: clip.copyId });
  return saveClip(ctx, tx, clip, {
    state: 'removed',
    problem,
    hold: null,
    masterKey: null,
    previewKey: null,
    thumbKey: null,
    stripKey: null,
    fingerprint: problem === 'taken_down' ? clip.fingerprint : null,
  });
}

/** Takes a clip down for everyone, buyers included, and deletes its files once `tx` commits. Safe to repeat. */
export async function removeClip(ctx: Context, tx: Db, clipId: string): Promise<void> {
  const clip = await lockClip(tx, clipId);
  if (!clip || clip.state === 'removed') return;
  await discardClip(ctx, tx, clip, 'taken_down');
  await ctx.emit(tx, clipRemoved, { clipId });
}

/** Turns down a clip that has not been verified, and tells its filmer. */
export const refuseClip = (ctx: Context, clipId: string, problem: ClipProblem): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, clipId);
    if (!clip || clip.state === 'removed' || clip.masterKey) return;
    if (problem === 'original_missing' && clip.originalReceived) return;
    await ctx.emit(tx, clipNeedsFilmer, await discardClip(ctx, tx, clip, problem));
  });

/** Records what a job made, unless the clip was verified or removed meanwhile: then its files are cleared away. */
export const commitWork = (
  ctx: Context,
  { id, copyId }: ClipRow,
  changesFor: (current: ClipRow) => Partial<ClipRow>,
): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, id);
    const open = clip && clip.state !== 'removed' && !clip.masterKey;
    const saved = open ? await saveClip(ctx, tx, clip, changesFor(clip)) : null;
    if (!saved || saved.masterKey) await ctx.queue.send(tx, tidyClip, { id, copyId });
  });
