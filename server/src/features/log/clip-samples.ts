import { DAY_MS, plusMs } from '@surf/core/common';
import { RECENT_CLIP_DAYS, type ClipSample } from '@surf/core/log';
import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { clipMatchesSession } from '../matches/index.ts';
import { visibleTo } from '../safety/index.ts';
import { getSpot } from '../spots/index.ts';

const SAMPLE_SIZE = 3;

export interface SampledClip {
  id: string;
  thumbKey: string | null;
  total: number;
}

const sample = (where: SQL | undefined, order: SQL): SQL => sql`
  select ${clips.id} as id, ${clips.thumbKey} as "thumbKey", (count(*) over ())::int as total
  from ${clips} where ${where} order by ${order}, ${clips.id} limit ${sql.raw(String(SAMPLE_SIZE))}`;

/** A column for a query on `sessions`: the first of the clips that Might be you lists for each. */
export const sampleOfSession = (userId: string, now: Date): SQL<SampledClip[]> =>
  sql`(select coalesce(json_agg(sampled), '[]') from (${sample(and(clipMatchesSession(now), visibleTo(userId)), sql`${clips.recordedStart}`)}) sampled)`;

export async function presentSample({ storage }: Context, sampled: SampledClip[]): Promise<ClipSample> {
  return {
    clipCount: sampled[0]?.total ?? 0,
    clips: await Promise.all(
      sampled.map(async ({ id, thumbKey }) => ({
        id,
        thumbUrl: thumbKey ? await storage.signedUrl(thumbKey) : '',
      })),
    ),
  };
}

export async function recentClips(ctx: Context, userId: string, spotId: string): Promise<ClipSample> {
  await getSpot(ctx.db, spotId);
  const recent = and(
    eq(clips.spotId, spotId),
    sql`${clips.state} = 'published'`,
    gte(clips.recordedStart, plusMs(ctx.clock.now(), -RECENT_CLIP_DAYS * DAY_MS)),
    visibleTo(userId),
  );
  const { rows } = await ctx.db.execute<SampledClip & Record<string, unknown>>(
    sample(recent, desc(clips.recordedStart)),
  );
  return presentSample(ctx, rows);
}
