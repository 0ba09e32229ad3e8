import type { ListedOuting } from '@surf/core/filmers';
import { and, count, desc, eq, inArray, min, sql } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { shownTo } from '../matches/index.ts';
import { listedLinks } from '../outings/sharing/index.ts';
import { outings } from '../outings/tables.ts';
import { spots } from '../spots/index.ts';
import { firstThumbs, signThumbs } from './thumbs.ts';
import { placeColumns } from './shown.ts';

const LISTED = 60;

/** Newest first, and only those with a clip that the visitor may see. */
export async function listedOutings(
  ctx: Context,
  filmerId: string,
  viewerId: string | null,
): Promise<ListedOuting[]> {
  const tokens = await listedLinks(ctx.db, filmerId);
  const latest = ctx.db
    .select({ id: outings.id })
    .from(outings)
    .where(and(eq(outings.filmerId, filmerId), inArray(outings.id, [...tokens.keys()])))
    .orderBy(desc(outings.createdAt))
    .limit(LISTED);
  const rows = await ctx.db
    .select({
      id: clips.outingId,
      spot: placeColumns,
      startAt: sql`min(${clips.recordedStart})`.mapWith(clips.recordedStart),
      clipCount: count(),
      thumbs: firstThumbs,
    })
    .from(clips)
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(and(eq(clips.filmerId, filmerId), inArray(clips.outingId, latest), shownTo(viewerId)))
    .groupBy(clips.outingId, spots.id)
    .orderBy(desc(min(clips.recordedStart)));
  return Promise.all(
    rows.map(async ({ id, startAt, thumbs, ...outing }) => ({
      ...outing,
      token: tokens.get(id) ?? '',
      startAt: startAt.toISOString(),
      clips: await signThumbs(ctx, thumbs),
    })),
  );
}
