import { shownSurfers, type Outing } from '@surf/core/outings';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Limit } from '../../../platform/rate-limit/index.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { clips } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import { shownTo, startOfHour } from '../../matches/index.ts';
import { verdicts } from '../../matches/tables.ts';
import { previewViews } from './tables.ts';

const ONCE_A_DAY: Limit = { name: 'preview-views', times: 1, perS: 86_400 };

/** Counts a viewer once a day for each clip, by their account or else their address. Neither is kept with the count. */
export async function countView(
  ctx: Context,
  clipId: string,
  { userId, ip }: { userId: string | null; ip: string },
): Promise<void> {
  const [clip] = await ctx.db
    .select({ filmerId: clips.filmerId })
    .from(clips)
    .where(and(eq(clips.id, clipId), shownTo(null)));
  if (!clip || clip.filmerId === userId) return;
  try {
    await ctx.rateLimit(ONCE_A_DAY, `${userId ?? ip} ${clipId}`);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  await ctx.db
    .insert(previewViews)
    .values({ clipId, views: 1 })
    .onConflictDoUpdate({ target: previewViews.clipId, set: { views: sql`${previewViews.views} + 1` } });
}

/** Looks up how often a filmer's outings were watched and marked, and gives that by id. */
export async function interestIn(
  ctx: Context,
  filmerId: string,
  ids: string[],
): Promise<(id: string) => Pick<Outing, 'watched' | 'marked'>> {
  // A mark says that its owner was in the water, so marks are counted as surfers are.
  const isMarked = sql`exists (select from ${verdicts} where ${verdicts.clipId} = ${clips.id}
    and ${verdicts.verdict} = 'me' and ${verdicts.givenAt} < ${startOfHour(ctx.clock.now())})`;
  const rows = await ctx.db
    .select({
      id: clips.outingId,
      watched: sql`coalesce(sum(${previewViews.views}), 0)`.mapWith(Number),
      marked: sql`count(*) filter (where ${isMarked})`.mapWith(Number),
    })
    .from(clips)
    .leftJoin(previewViews, eq(previewViews.clipId, clips.id))
    .where(and(eq(clips.filmerId, filmerId), inArray(clips.outingId, ids)))
    .groupBy(clips.outingId);
  return (id) => {
    const { watched = 0, marked = 0 } = rows.find((row) => row.id === id) ?? {};
    return { watched, marked: shownSurfers(marked) };
  };
}
