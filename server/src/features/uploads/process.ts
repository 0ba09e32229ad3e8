import { availableParallelism } from 'node:os';
import { and, count, eq, isNull, not, or } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { faultOf } from '../../platform/faults.ts';
import { checkVideoTools } from '../../services/video/index.ts';
import { clips, unverified, type ClipRow, type Part } from '../clips/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { noteOnUnverified, previewCopy } from './previews.ts';
import { verifyOriginal } from './verify.ts';

const findUnverified = async (ctx: Context, clipId: string): Promise<ClipRow | undefined> =>
  (
    await ctx.db
      .select()
      .from(clips)
      .where(and(eq(clips.id, clipId), unverified))
  )[0];

async function advance(ctx: Context, waiting: ClipRow, part: Part, signal: AbortSignal): Promise<void> {
  // While a fault lasts, this spares reading gigabytes again at every try.
  if (waiting.fault) await checkVideoTools('quick');
  if (part === 'copy') return previewCopy(ctx, waiting, signal);
  // An original that overtakes its copy's job does that work too, which is far less than previewing itself.
  await previewCopy(ctx, waiting, signal).catch((err: unknown) =>
    ctx.log.warn({ err, clipId: waiting.id }, 'going on without the copy'),
  );
  const clip = await findUnverified(ctx, waiting.id);
  if (clip?.originalReceived) await verifyOriginal(ctx, clip, signal);
}

/** Only a verdict on the file ends this job early. Any other failure is shown on the clip, and outwaited. */
export const processClip: Job<{ clipId: string; part: Part }> = {
  name: 'clips.process',
  concurrency: availableParallelism(),
  cpu: 'fresh',
  retries: 'forever',
  timeLimitS: 6 * 3600,
  async run(ctx, { clipId, part }, signal) {
    const clip = await findUnverified(ctx, clipId);
    try {
      if (clip) await advance(ctx, clip, part, signal);
    } catch (error) {
      if (!signal.aborted) await noteOnUnverified(ctx, clipId, { fault: faultOf(error) });
      throw error;
    }
  },
  // A job keeps the limit on tries that it was queued with.
  async giveUp(ctx, { clipId, part }) {
    const clip = await findUnverified(ctx, clipId);
    if (clip) await queueProcessing(ctx, ctx.db, clip, part);
  },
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
