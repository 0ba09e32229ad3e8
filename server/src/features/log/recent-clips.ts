import { DAY_MS, fromWallClock, localDay, plusMs } from '@surf/core/common';
import { RECENT_CLIP_DAYS, type ClipSample } from '@surf/core/log';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { thumbUrl } from '../purchases/index.ts';
import { visibleTo } from '../safety/index.ts';
import { getSpot } from '../spots/index.ts';

const SAMPLE_SIZE = 3;

interface Today {
  clipCount: number;
  lastAt: string;
}

/** Once there are clips from today, only they are sampled: they are the wave report. */
export async function recentClips(
  ctx: Context,
  userId: string,
  spotId: string,
): Promise<ClipSample & { today: Today | null }> {
  const { timeZone } = await getSpot(ctx.db, spotId);
  const isToday = gte(clips.recordedStart, fromWallClock(localDay(ctx.clock.now(), timeZone), timeZone));
  const rows = await ctx.db
    .select({
      id: clips.id,
      thumbKey: clips.thumbKey,
      total: sql<number>`(count(*) over ())::int`,
      today: sql<number>`(count(*) filter (where ${isToday}) over ())::int`,
      at: clips.recordedStart,
    })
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
  const [newest] = rows;
  return {
    clipCount: newest?.total ?? 0,
    today: newest?.today ? { clipCount: newest.today, lastAt: newest.at.toISOString() } : null,
    clips: await Promise.all(
      rows
        .slice(0, newest?.today || undefined)
        .map(async (row) => ({ id: row.id, thumbUrl: (await thumbUrl(ctx, row)) ?? '' })),
    ),
  };
}
