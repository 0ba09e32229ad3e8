import { DAY_MS, fromWallClock, localDay, plusMs, type Page, type PageQuery } from '@surf/core/common';
import type { Offer } from '@surf/core/matches';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { listOffers, shownTo } from './offers.ts';

const LISTED_DAYS = 30;

/** Hops down the index from each day to the one before, so a crowded spot costs no more than a quiet one. */
export async function daysWithClips({ db }: Context, userId: string, spotId: string): Promise<string[]> {
  const { timeZone } = await getSpot(db, spotId);
  const lastDayBefore = (limit: SQL): SQL => sql`(
    select (${clips.recordedStart} at time zone ${timeZone})::date from ${clips}
    where ${clips.spotId} = ${spotId} and ${shownTo(userId)} and ${clips.recordedStart} < ${limit}
    order by ${clips.recordedStart} desc limit 1
  )`;
  const { rows } = await db.execute<{ day: string }>(sql`
    with recursive days (day) as (
      select ${lastDayBefore(sql`'infinity'`)}
      union
      select ${lastDayBefore(sql`(day::timestamp at time zone ${timeZone})`)} from days where day is not null
    )
    select to_char(day, 'YYYY-MM-DD') as day from days where day is not null limit ${LISTED_DAYS}`);
  return rows.map((row) => row.day);
}

export async function clipsOfDay(
  ctx: Context,
  userId: string,
  { id, day, ...query }: PageQuery & { id: string; day: string },
): Promise<Page<Offer>> {
  const { timeZone } = await getSpot(ctx.db, id);
  const nextDay = localDay(plusMs(day, DAY_MS), 'UTC');
  const onThatDay = and(
    eq(clips.spotId, id),
    gte(clips.recordedStart, fromWallClock(day, timeZone)),
    lt(clips.recordedStart, fromWallClock(nextDay, timeZone)),
  );
  return listOffers(ctx, userId, onThatDay, query);
}
