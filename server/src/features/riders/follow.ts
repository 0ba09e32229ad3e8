import { availableParallelism } from 'node:os';
import { takeOffsOf, type Riders } from '@surf/core/riders';
import { COPY_SHORT_SIDE, isFirstLook } from '@surf/core/uploads';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { faultOf } from '../../platform/faults.ts';
import { VideoRejected, type Video } from '../../services/video/index.ts';
import { clips, lockClip, showCloseUp, tidyClip, type ClipRow, type StoredCloseUp } from '../clips/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { storeCloseUps } from './close-ups.ts';
import { ridersFound } from './events.ts';
import { bestPart, withFootage } from './footage.ts';
import { clipRiders } from './tables.ts';

const NOBODY = { foundFor: null, rides: [], boxes: [], others: [], rideStartsS: [] };

const findClip = async (db: Db, clipId: string): Promise<ClipRow | undefined> =>
  (await db.select().from(clips).where(eq(clips.id, clipId)))[0];

const update = (db: Db, clipId: string, changes: Partial<typeof clipRiders.$inferInsert>): Promise<unknown> =>
  db.update(clipRiders).set(changes).where(eq(clipRiders.clipId, clipId));

/** Asks for the close-ups of a locked, listed clip, unless it has the best that can be made or a job is on its way. */
export async function queueFollowing(ctx: Context, tx: Db, clip: ClipRow): Promise<void> {
  const { id: clipId, recordedStart } = clip;
  const [row] = await tx
    .select({ work: clipRiders.work, cutFrom: clipRiders.cutFrom, foundFor: clipRiders.foundFor })
    .from(clipRiders)
    .where(eq(clipRiders.clipId, clipId));
  if (row?.foundFor && row.foundFor !== clip.previewKey) await update(tx, clipId, NOBODY);
  if (row?.work === 'queued' || row?.cutFrom === bestPart(clip)) return;
  const work = ctx.riders.available() ? 'queued' : 'stored';
  await tx
    .insert(clipRiders)
    .values({ clipId, recordedStart, work })
    .onConflictDoUpdate({ target: clipRiders.clipId, set: { recordedStart, work } });
  // A clip with no close-ups yet goes ahead of those that only wait for sharper ones.
  if (work === 'queued')
    await ctx.queue.send(
      tx,
      followRiders,
      { clipId },
      { priority: row?.cutFrom ? 0 : 1, owner: clip.filmerId },
    );
}

/**
 * The track that was found in the copy holds for the original, so long as the two were found alike. Where it has no
 * ride, a larger original may yet show a distant one.
 */
async function findRiders(ctx: Context, clip: ClipRow, video: Video, signal: AbortSignal): Promise<Riders> {
  const [row] = await ctx.db.select().from(clipRiders).where(eq(clipRiders.clipId, clip.id));
  const showsMore =
    bestPart(clip) === 'original' && Math.min(video.facts.width, video.facts.height) > COPY_SHORT_SIDE;
  const holds = row?.foundFor === clip.previewKey && (row.rides.length > 0 || !showsMore);
  const { rides, boxes, others } = holds ? row : await ctx.riders.find(video.file, video.facts, { signal });
  const riders = { rides, boxes, others };
  await ctx.db.transaction(async (tx) => {
    if ((await lockClip(tx, clip.id))?.previewKey !== clip.previewKey) return;
    await update(tx, clip.id, { ...riders, foundFor: clip.previewKey, rideStartsS: takeOffsOf(riders) });
    await ctx.emit(tx, ridersFound, { clipId: clip.id, riders, from: bestPart(clip) });
  });
  return riders;
}

/** Ends the work on `clip` as it was read. If its original has come since, the work begins again from that. */
const finish = (ctx: Context, clip: ClipRow, closeUp: StoredCloseUp | null): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const current = await lockClip(tx, clip.id);
    const unchanged = current?.previewKey && bestPart(current) === bestPart(clip);
    await update(tx, clip.id, { work: 'done', ...(unchanged && { cutFrom: bestPart(clip) }) });
    if (unchanged && closeUp) await showCloseUp(ctx, tx, current, closeUp);
    if (!unchanged && current?.previewKey) await queueFollowing(ctx, tx, current);
    if (closeUp) await ctx.queue.send(tx, tidyClip, { id: clip.id, copyId: clip.copyId });
  });

/** Leaves a clip with the pictures that it has. */
export async function leaveClip(ctx: Context, clipId: string): Promise<void> {
  const clip = await findClip(ctx.db, clipId);
  if (clip) await finish(ctx, clip, null);
}

const wouldFailAgain = (error: unknown): boolean =>
  error instanceof VideoRejected || (error instanceof Error && error.name === 'TimeoutError');

/** Finds a clip's riders and cuts its close-ups, from the best file that the server holds. */
export async function followClip(ctx: Context, clipId: string, signal: AbortSignal): Promise<void> {
  const clip = await findClip(ctx.db, clipId);
  if (!clip?.previewKey) return leaveClip(ctx, clipId);
  if (!ctx.riders.available()) return void (await update(ctx.db, clipId, { work: 'stored' }));
  const closeUp = await withFootage(ctx, clip, async (video) =>
    // Nobody can be followed through a row of stills.
    isFirstLook(video.facts)
      ? null
      : storeCloseUps(ctx, clip, video, await findRiders(ctx, clip, video, signal), signal),
  ).catch(async (error: unknown) => {
    const copyHasGone = (await findClip(ctx.db, clipId))?.masterKey !== clip.masterKey;
    if (copyHasGone) return null;
    if (!wouldFailAgain(error)) throw error;
    ctx.log.warn({ err: error, clipId }, 'no close-ups could be made');
    return null;
  });
  await finish(ctx, clip, closeUp);
}

/** A full disk or a missing tool can outlast a job's retries, so the clip joins the stored ones. Says whether it was done. */
export const followOrStore = (ctx: Context, clipId: string, signal: AbortSignal): Promise<boolean> =>
  followClip(ctx, clipId, signal).then(
    () => true,
    async (err: unknown) => {
      if (!['no_room', 'no_tools'].includes(faultOf(err))) throw err;
      ctx.log.warn({ err, clipId }, 'close-ups put off');
      await update(ctx.db, clipId, { work: 'stored' });
      return false;
    },
  );

export const followRiders: Job<{ clipId: string }> = {
  name: 'riders.follow',
  cpu: 'background',
  // Never just one, so that a long clip does not keep everyone else's close-ups waiting.
  concurrency: Math.max(2, availableParallelism() >> 1),
  timeLimitS: 6 * 3600,
  run: async (ctx, { clipId }, signal) => void (await followOrStore(ctx, clipId, signal)),
  giveUp: (ctx, { clipId }) => leaveClip(ctx, clipId),
};
