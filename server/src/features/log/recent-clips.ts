import { DAY_MS, plusMs } from '@surf/core/common';
import { RECENT_CLIP_DAYS, type ClipSample } from '@surf/core/log';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { thumbUrl } from '../purchases/index.ts';
import { visibleTo } from '../safety/index.ts';
import { getSpot } from '../spots/index.ts';

const SAMPLE_SIZE = 3;

export async function recentClips(ctx: Context, userId: string, spotId: string): Promise<ClipSample> {
  await getSpot(ctx.db, spotId);
  const rows = await ctx.db
    .select({ id: clips.id, thumbKey: clips.thumbKey, total: sql<number>`(count(*) over ())::int` })
    .from(clips)
    .where(
      and(
        eq(clips.spotId, spotId),
        sql`${clips.state} = 'published'`,
        gte(clips.recordedStart, plusMs(ctx.clock.now(), -RECENT_CLIP_DAYS * DAY_MS)),
        visibleTo(userId),
      ),
    )
    .orderBy(desc(clips.recordedStart), clips.id)
    .limit(SAMPLE_SIZE);
  return {
    clipCount: rows[0]?.total ?? 0,
    clips: await Promise.all(
      rows.map(async (row) => ({ id: row.id, thumbUrl: (await thumbUrl(ctx, row)) ?? '' })),
    ),
  };
}
