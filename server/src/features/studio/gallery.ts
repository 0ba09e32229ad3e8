import { localDay, type Page, type PageQuery } from '@surf/core/common';
import { frameFileName, shapeOf, type SavedFrame } from '@surf/core/studio';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { newestFirst } from '../../platform/paging.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { boughtLink, getBoughtClip, ownedBy } from '../purchases/index.ts';
import { spots } from '../spots/index.ts';
import { thumbKey } from './store-frame.ts';
import { savedFrames, type SavedFrameRow } from './tables.ts';

/** A person's frames, of the clips that are still theirs. */
export async function listFrames(
  ctx: Context,
  userId: string,
  query: PageQuery,
  only?: SQL,
): Promise<Page<SavedFrame>> {
  const paging = newestFirst(savedFrames.createdAt, savedFrames.id, query);
  const rows = await ctx.db
    .select({
      frame: savedFrames,
      recordedStart: clips.recordedStart,
      source: { width: clips.width, height: clips.height },
      spot: spots,
    })
    .from(savedFrames)
    .innerJoin(clips, eq(clips.id, savedFrames.clipId))
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(
      and(eq(savedFrames.userId, userId), ne(clips.state, 'removed'), ownedBy(userId), only, paging.where),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ frame }) => [frame.createdAt, frame.id],
    async ({ frame: row, recordedStart, source, spot }) => {
      const frame = { ...row, crop: row.crop ?? shapeOf(row, source) };
      const fileName = frameFileName(spot.name, localDay(recordedStart, spot.timeZone), frame);
      const link = boughtLink(ctx, userId, frame.clipId);
      return {
        ...frame,
        fileName,
        spotId: spot.id,
        recordedStart: recordedStart.toISOString(),
        createdAt: frame.createdAt.toISOString(),
        imageUrl: await link(frame.imageKey, { downloadAs: fileName }),
        thumbUrl: await link(thumbKey(frame.id)),
      };
    },
  );
}

export const getFrame = async (ctx: Context, userId: string, id: string): Promise<SavedFrame> =>
  orNotFound((await listFrames(ctx, userId, { limit: 1 }, eq(savedFrames.id, id))).items[0]);

/** A frame for the holder of a link to it. It is gone once it is deleted or its purchase has ended. */
export async function getLinkedFrame(db: Db, id: string): Promise<SavedFrameRow> {
  const frame = orNotFound((await db.select().from(savedFrames).where(eq(savedFrames.id, id)))[0]);
  await getBoughtClip(db, frame.userId, frame.clipId);
  return frame;
}
