import { localDay } from '@surf/core/common';
import { reelFileName, type Reel } from '@surf/core/studio';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../../platform/database/index.ts';
import { orNotFound } from '../../../platform/refusal.ts';
import { clips } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../feature.ts';
import { boughtLink, ownedBy } from '../../purchases/index.ts';
import { spots } from '../../spots/index.ts';
import { reels } from './tables.ts';

export const videoKey = (id: string): string => `reels/${id}.mp4`;
export const posterKey = (id: string): string => `reels/${id}.jpg`;

/** Whether every clip in the query's row of `reels` is still this person's. */
export const stillOwned = (userId: string): SQL =>
  sql`${reels.clipIds} <@ array(select ${clips.id} from ${clips} where ${and(
    sql`${clips.id} = any(${reels.clipIds})`,
    ne(clips.state, 'removed'),
    ownedBy(userId),
  )})`;

/** Removes the files of reels that have no row. */
export const removeReelFiles: Job<{ ids: string[] }> = {
  name: 'reels.remove-files',
  async run(ctx, { ids }) {
    for (const id of ids) {
      if ((await ctx.db.$count(reels, eq(reels.id, id))) > 0) continue;
      await Promise.all([videoKey(id), posterKey(id)].map((key) => ctx.storage.remove(key)));
    }
  },
};

export async function deleteReels(ctx: Context, tx: Db, which: SQL | undefined): Promise<number> {
  const deleted = await tx.delete(reels).where(which).returning({ id: reels.id });
  if (deleted.length > 0) await ctx.queue.send(tx, removeReelFiles, { ids: deleted.map(({ id }) => id) });
  return deleted.length;
}

/** A person's reels, newest first. They keep few enough for one page. */
export async function listReels(ctx: Context, userId: string, only?: SQL): Promise<Reel[]> {
  const rows = await ctx.db
    .select({ reel: reels, clipId: clips.id, recordedStart: clips.recordedStart, spot: spots })
    .from(reels)
    .innerJoin(clips, eq(clips.id, sql`${reels.clipIds}[1]`))
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(and(eq(reels.userId, userId), stillOwned(userId), only))
    .orderBy(desc(reels.createdAt), desc(reels.id));
  return Promise.all(
    rows.map(async ({ reel, clipId, recordedStart, spot }) => {
      const fileName = reelFileName(spot.name, localDay(recordedStart, spot.timeZone), reel.id);
      const link = reel.state === 'done' ? boughtLink(ctx, userId, ...new Set(reel.clipIds)) : null;
      return {
        ...reel,
        clipId,
        fileName,
        spotId: spot.id,
        recordedStart: recordedStart.toISOString(),
        createdAt: reel.createdAt.toISOString(),
        url: link && (await link(videoKey(reel.id), { downloadAs: fileName })),
        thumbUrl: link && (await link(posterKey(reel.id))),
      };
    }),
  );
}

export const getReel = async (ctx: Context, userId: string, id: string): Promise<Reel> =>
  orNotFound((await listReels(ctx, userId, eq(reels.id, id)))[0]);
