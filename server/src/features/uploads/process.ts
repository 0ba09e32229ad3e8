import { availableParallelism } from 'node:os';
import { and, count, eq, isNull, not, or } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { clips, refuseClip, unverified, type ClipRow, type Part } from '../clips/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { ignoreCopy, previewCopy } from './previews.ts';
import { verifyOriginal } from './verify.ts';

const findUnverified = async (ctx: Context, clipId: string): Promise<ClipRow | undefined> =>
  (
    await ctx.db
      .select()
      .from(clips)
      .where(and(eq(clips.id, clipId), unverified))
  )[0];

export const processClip: Job<{ clipId: string; part: Part }> = {
  name: 'clips.process',
  concurrency: availableParallelism(),
  cpu: 'fresh',
  timeLimitS: 6 * 3600,
  async run(ctx, { clipId, part }, signal) {
    // An original that overtakes its copy's job does that work too, which is far less than previewing itself.
    const waiting = await findUnverified(ctx, clipId);
    if (waiting) await previewCopy(ctx, waiting, signal);
    const clip = waiting && part === 'original' && (await findUnverified(ctx, clipId));
    if (clip) await verifyOriginal(ctx, clip, signal);
  },
  giveUp: (ctx, { clipId, part }) =>
    part === 'copy' ? ignoreCopy(ctx, clipId) : refuseClip(ctx, clipId, 'processing_failed'),
};

/** A job ranks by how many of its filmer's clips are already waiting, so one clip goes ahead of someone's 200th. */
export async function queueProcessing(ctx: Context, tx: Db, clip: ClipRow, part: Part): Promise<void> {
  const copyWaiting = and(eq(clips.copyReceived, true), not(clips.copyFailed), isNull(clips.previewKey));
  const { backlog } = onlyRow(
    await tx
      .select({ backlog: count() })
      .from(clips)
      .where(
        and(eq(clips.filmerId, clip.filmerId), unverified, or(eq(clips.originalReceived, true), copyWaiting)),
      ),
  );
  await ctx.queue.send(
    tx,
    processClip,
    { clipId: clip.id, part },
    { priority: clip.wanted ? 0 : -backlog, owner: clip.filmerId },
  );
}
