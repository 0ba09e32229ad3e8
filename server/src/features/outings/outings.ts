import { id, instant, type Page, type PageQuery } from '@surf/core/common';
import type { Outing } from '@surf/core/outings';
import { and, count, desc, eq, inArray, isNotNull, isNull, min, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import { awaitsOriginal, clips, notCancelled } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { interestIn } from './interest/counts.ts';
import { resultsOf } from './results.ts';
import { findOuting } from './store.ts';
import { outings } from './tables.ts';

const countWhere = (...conditions: SQL[]): SQL<number> =>
  sql`count(*) filter (where ${and(...conditions)})`.mapWith(Number);

const earlier = alias(clips, 'earlier');
const inTimeOrder = sql`order by ${clips.recordedStart}, ${clips.id}`;
const notHeld = isNull(clips.hold);

const summary = {
  id: clips.outingId,
  spotId: outings.spotId,
  sessionPrice: outings.sessionPrice,
  takenDown: countWhere(eq(clips.problem, 'taken_down')),
  startAt: sql`min(${clips.recordedStart})`.mapWith(clips.recordedStart),
  endAt: sql`max(${clips.recordedEnd})`.mapWith(clips.recordedEnd),
  clipCount: count(),
  counts: {
    pending: countWhere(inArray(clips.state, ['uploading', 'processing']), notHeld),
    held: countWhere(isNotNull(clips.hold)),
    published: countWhere(eq(clips.state, 'published')),
    withdrawn: countWhere(eq(clips.state, 'withdrawn'), notHeld),
    removed: countWhere(eq(clips.state, 'removed')),
  },
  originalsAwaited: countWhere(isNull(clips.masterKey), ne(clips.state, 'removed')),
  originalsMissing: countWhere(awaitsOriginal),
  delayed: countWhere(isNotNull(clips.fault)),
  thumbKeys: sql<string[]>`to_json((array_remove(array_agg(${clips.thumbKey} ${inTimeOrder}), null))[1:4])`,
};

async function summarise(ctx: Context, filmerId: string, ids: string[]): Promise<Outing[]> {
  const [rows, results, interest] = await Promise.all([
    ctx.db
      .select(summary)
      .from(clips)
      .innerJoin(outings, and(eq(outings.filmerId, clips.filmerId), eq(outings.id, clips.outingId)))
      .where(and(eq(clips.filmerId, filmerId), inArray(clips.outingId, ids), notCancelled))
      .groupBy(clips.outingId, outings.filmerId, outings.id)
      .orderBy(desc(min(clips.recordedStart)), desc(clips.outingId)),
    resultsOf(ctx, filmerId, clips.outingId, ids),
    interestIn(ctx, filmerId, ids),
  ]);
  return Promise.all(
    rows.map(async ({ thumbKeys, startAt, endAt, ...outing }) => ({
      ...outing,
      ...results(outing.id),
      ...interest(outing.id),
      startAt: startAt.toISOString(),
      endAt: endAt.toISOString(),
      thumbUrls: await Promise.all(thumbKeys.map((key) => ctx.storage.signedUrl(key))),
    })),
  );
}

export async function getOuting(ctx: Context, filmerId: string, id: string): Promise<Outing | undefined> {
  const outing = await findOuting(ctx.db, filmerId, id);
  return outing && (await summarise(ctx, filmerId, [outing.id]))[0];
}

export async function listOutings(
  ctx: Context,
  filmerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Outing>> {
  const after = readCursor(cursor, z.tuple([instant, id]));
  // An outing's first clip stands for it, so the cost follows the page and not the filmer's whole history.
  const isFirst = sql`${notCancelled} and not exists (
    select from ${clips} ${earlier}
    where ${earlier.outingId} = ${clips.outingId} and ${earlier.filmerId} = ${clips.filmerId}
      and (${earlier.recordedStart}, ${earlier.id}) < (${clips.recordedStart}, ${clips.id})
      and ${earlier.problem} is distinct from 'cancelled')`;
  const found = await ctx.db
    .select({ id: clips.outingId, startAt: clips.recordedStart })
    .from(clips)
    .where(
      and(
        eq(clips.filmerId, filmerId),
        isFirst,
        after
          ? sql`${clips.recordedStart} <= ${after[0]} and (${clips.recordedStart}, ${clips.outingId}) < (${after[0]}, ${after[1]})`
          : undefined,
      ),
    )
    .orderBy(desc(clips.recordedStart), desc(clips.outingId))
    .limit(limit + 1);
  const page = await toPage(
    found,
    limit,
    (outing) => [outing.startAt, outing.id],
    (outing) => outing.id,
  );
  return { ...page, items: await summarise(ctx, filmerId, page.items) };
}
