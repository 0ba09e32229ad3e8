import {
  isFutureStart,
  REFUSED_KEPT_DAYS,
  type ClipHold,
  type ClipProblem,
  type ClipState,
} from '@surf/core/clips';
import { DAY_MS, plusMs } from '@surf/core/common';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { clipBuyable, clipListed, clipNeedsFilmer, clipRemoved } from './events.ts';
import { tidyClip } from './files.ts';
import { clips, unverified, type ClipRow, type StoredCloseUp } from './tables.ts';

// The only module that writes `clips`; ESLint holds the others to that.

/** The state machine: the states that can follow each state. `stateOf` says which applies. */
const NEXT: Record<ClipState, ClipState[]> = {
  /** Unlisted, and the original has not arrived. */
  uploading: ['processing', 'published', 'removed'],
  /** Unlisted, while the original is checked or the clip is held for its time. */
  processing: ['uploading', 'published', 'removed'],
  /** Surfers can watch it, and buy it once `masterKey` is set. A hold takes it off the list again. */
  published: ['uploading', 'processing', 'withdrawn', 'removed'],
  /** Its filmer took it off the list. Buyers keep it. */
  withdrawn: ['uploading', 'processing', 'published', 'removed'],
  /** Refused, cancelled or taken down; `problem` says which. */
  removed: [],
};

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

/** In id order, so that two bulk changes cannot deadlock. */
export const lockOwnClips = (tx: Db, filmerId: string, which: SQL | undefined): Promise<ClipRow[]> =>
  tx
    .select()
    .from(clips)
    .where(and(eq(clips.filmerId, filmerId), which, filmerStays))
    .orderBy(clips.id)
    .for('no key update');

/** Starts a clip. Undefined when its id or its file is taken. */
export async function insertClip(
  ctx: Context,
  tx: Db,
  clip: Omit<typeof clips.$inferInsert, 'state' | 'recordedEnd' | 'createdAt'>,
): Promise<ClipRow | undefined> {
  const start = { state: 'uploading', recordedEnd: clip.recordedStart, createdAt: ctx.clock.now() } as const;
  return (
    await tx
      .insert(clips)
      .values({ ...clip, ...start })
      .onConflictDoNothing()
      .returning()
  )[0];
}

/** A clip dated in the future waits until its filmer gives it a time, even if that date passes first. */
function holdOf(before: ClipRow, changes: Partial<ClipRow>, now: Date): ClipHold | null {
  const { hold, previewKey, timeSource, recordedStart } = { ...before, ...changes };
  if (hold || before.masterKey || !previewKey || timeSource === 'unknown') return hold;
  const unanswered = before.hold === 'time_future' && !changes.timeSource;
  return unanswered || isFutureStart(recordedStart, now) ? 'time_future' : null;
}

/** Withdrawal and removal are someone's decision; the other states follow from what the server holds. */
function stateOf(clip: ClipRow): ClipState {
  if (clip.state === 'removed' || clip.state === 'withdrawn') return clip.state;
  if (clip.previewKey && !clip.hold && clip.timeSource !== 'unknown') return 'published';
  return clip.originalReceived ? 'processing' : 'uploading';
}

/** Every change that can bear on a clip's state comes through here, with its row locked, so that state and events cannot disagree with it. */
export async function saveClip(
  ctx: Context,
  tx: Db,
  before: ClipRow,
  changes: Partial<ClipRow>,
): Promise<ClipRow> {
  const hold = holdOf(before, changes, ctx.clock.now());
  const changed = { ...before, ...changes, hold };
  const state = stateOf(changed);
  if (state !== before.state && !NEXT[before.state].includes(state))
    throw new Error(`Clip ${before.id} cannot go from ${before.state} to ${state}`);
  const recordedEnd = plusMs(changed.recordedStart, changed.durationS * 1000);
  // Close-ups stand or fall with the preview that they go with.
  const closeUp = changed.previewKey === before.previewKey ? changed.closeUp : null;
  const clip = onlyRow(
    await tx
      .update(clips)
      .set({ ...changes, recordedEnd, hold, closeUp, state })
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

/** From now on a locked clip's thumbnail shows its rider, wherever it appears. */
export const showCloseUp = (ctx: Context, tx: Db, clip: ClipRow, closeUp: StoredCloseUp): Promise<ClipRow> =>
  saveClip(ctx, tx, clip, { closeUp, thumbKey: `${closeUp.folder}thumb.jpg` });

/** Ends a locked clip and queues the removal of its files. Unless it was taken down, the file may be sent again. */
export async function discardClip(
  ctx: Context,
  tx: Db,
  clip: ClipRow,
  problem: ClipProblem,
  keptUntil: Date | null = null,
): Promise<ClipRow> {
  await ctx.queue.send(tx, tidyClip, { id: clip.id, copyId: clip.copyId });
  return saveClip(ctx, tx, clip, {
    state: 'removed',
    problem,
    keptUntil,
    fault: null,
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
  if (!clip || (clip.state === 'removed' && !clip.keptUntil)) return;
  await discardClip(ctx, tx, clip, 'taken_down');
  await ctx.emit(tx, clipRemoved, { clipId });
}

/** Turns down a clip that has not been verified, and tells its filmer, who can still fetch the file for a week. */
export const refuseClip = (ctx: Context, clipId: string, problem: ClipProblem): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, clipId);
    if (!clip || clip.state === 'removed' || clip.masterKey) return;
    if (problem === 'original_missing' && clip.originalReceived) return;
    const keptUntil = clip.originalReceived ? plusMs(ctx.clock.now(), REFUSED_KEPT_DAYS * DAY_MS) : null;
    await ctx.emit(tx, clipNeedsFilmer, await discardClip(ctx, tx, clip, problem, keptUntil));
  });

/** Queues the removal of refused files whose week is over. */
export const dropKeptFiles = (ctx: Context): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const due = lte(clips.keptUntil, ctx.clock.now());
    const found = await tx.select({ id: clips.id, copyId: clips.copyId }).from(clips).where(due);
    await relabel(tx, due, { keptUntil: null });
    for (const clip of found) await ctx.queue.send(tx, tidyClip, clip);
  });

/** Records what a job made, unless the clip was verified or removed meanwhile: then its files are cleared away. */
export const commitWork = (
  ctx: Context,
  { id, copyId }: ClipRow,
  changesFor: (current: ClipRow, tx: Db) => Partial<ClipRow> | Promise<Partial<ClipRow>>,
): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, id);
    const open = clip && clip.state !== 'removed' && !clip.masterKey;
    const saved = open ? await saveClip(ctx, tx, clip, await changesFor(clip, tx)) : null;
    if (!saved || saved.masterKey) await ctx.queue.send(tx, tidyClip, { id, copyId });
  });

/** Changes many clips at once, in ways that bear on no clip's state. They are locked in id order, as everywhere. */
async function relabel(tx: Db, which: SQL | undefined, changes: Partial<ClipRow>): Promise<void> {
  const locked = tx.select({ id: clips.id }).from(clips).where(which).orderBy(clips.id).for('no key update');
  await tx.update(clips).set(changes).where(inArray(clips.id, locked));
}

/** A surfer marked these clips as theirs, so their originals should be uploaded first. */
export const markWanted = (tx: Db, clipIds: string[]): Promise<void> =>
  relabel(tx, and(inArray(clips.id, clipIds), unverified, eq(clips.wanted, false)), { wanted: true });

/** Files clips under another outing and camera. */
export const refileClips = (
  tx: Db,
  which: SQL | undefined,
  place: Pick<ClipRow, 'outingId' | 'cameraId'>,
): Promise<void> => relabel(tx, which, place);

/** Deletes rows that nothing refers to, and queues the removal of their files. */
export async function deleteClips(ctx: Context, tx: Db, which: SQL | undefined): Promise<void> {
  const deleted = await tx.delete(clips).where(which).returning({ id: clips.id, copyId: clips.copyId });
  for (const clip of deleted) await ctx.queue.send(tx, tidyClip, clip);
}
