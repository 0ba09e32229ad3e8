import { and, desc, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { followOrStore, followRiders, leaveClip } from './follow.ts';
import { clipRiders } from './tables.ts';

/** Enters the clips that have no row: those of an older version or of its backup. */
async function enterStoredClips(db: Db): Promise<void> {
  const missing = and(
    isNotNull(clips.previewKey),
    notExists(db.select({ id: clipRiders.clipId }).from(clipRiders).where(eq(clipRiders.clipId, clips.id))),
  );
  await db.execute(sql`
    insert into ${clipRiders} (clip_id, recorded_start, work)
    select ${clips.id}, ${clips.recordedStart}, 'stored' from ${clips} where ${missing}
    on conflict do nothing`);
}

/** Gives the newest stored clip a job, unless fresh clips are waiting for theirs. */
const takeNext = (ctx: Context): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const [busy] = await tx.select({ id: clipRiders.clipId }).from(clipRiders).where(isQueued).limit(1);
    if (busy) return;
    const [next] = await tx
      .select({ clipId: clipRiders.clipId })
      .from(clipRiders)
      .where(isStored)
      .orderBy(desc(clipRiders.recordedStart))
      .limit(1)
      .for('update', { skipLocked: true });
    if (!next) return;
    await tx.update(clipRiders).set({ work: 'queued' }).where(eq(clipRiders.clipId, next.clipId));
    await ctx.queue.send(tx, followStored, next);
  });

/** Spelt like the index, so that queries use it. */
const [isStored, isQueued] = [sql`${clipRiders.work} = 'stored'`, sql`${clipRiders.work} = 'queued'`];

/** One stored clip at a time, each leading to the next. */
export const followStored: Job<{ clipId: string }> = {
  name: 'riders.follow-stored',
  cpu: 'background',
  retries: 3,
  timeLimitS: followRiders.timeLimitS,
  async run(ctx, { clipId }, signal) {
    if (await followOrStore(ctx, clipId, signal)) await ctx.queue.send(ctx.db, catchUp, {});
  },
  giveUp: (ctx, { clipId }) => leaveClip(ctx, clipId),
};

/** Its schedule takes the work up again after fresh clips, and once the models have been fetched. */
export const catchUp: Job<{ atStart?: boolean }> = {
  name: 'riders.catch-up',
  cron: '* * * * *',
  async run(ctx, { atStart }) {
    if (atStart) await enterStoredClips(ctx.db);
    if (ctx.riders.available()) await takeNext(ctx);
  },
};
