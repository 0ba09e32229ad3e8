import { fromWallClock, JST } from '@surf/core/common';
import { longestStreak, mostSurfedFirst, TOP_SPOTS, type YearInReview } from '@surf/core/log';
import type { WaveTotals } from '@surf/core/waves';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { sessionEnd, sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { waveTotals } from '../waves/index.ts';
import { sessionDay, startedBetween } from './days.ts';
import { picturesOfYear } from './own-clips.ts';

interface Total {
  spotId: string | null;
  day: string | null;
  sessions: number;
  hours: number;
}

/** One row for each spot and one for each day. */
async function totalsOf({ db, clock }: Context, ofYear: SQL | undefined): Promise<Total[]> {
  const end = sessionEnd(clock.now());
  const earlierEnd = sql`max(${end}) over (order by ${sessions.startAt}, ${sessions.id} rows between unbounded preceding and 1 preceding)`;
  const surfs = db
    .select({
      spotId: sessions.spotId,
      day: sessionDay.as('day'),
      // Only what lies after every earlier session counts, so overlapping entries are not added twice.
      length: sql`greatest(interval '0', ${end} - greatest(${sessions.startAt}, ${earlierEnd}))`.as('length'),
    })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(ofYear)
    .as('surfs');
  return db
    .select({
      spotId: surfs.spotId,
      day: sql<string | null>`to_char(${surfs.day}::timestamp, 'YYYY-MM-DD')`,
      sessions: sql<number>`count(*)::int`,
      hours: sql<number>`date_part('epoch', sum(${surfs.length})) / 3600`,
    })
    .from(surfs)
    .groupBy(sql`grouping sets (${surfs.spotId}, ${surfs.day})`);
}

const sum = (totals: Total[], field: 'sessions' | 'hours'): number =>
  totals.reduce((total, row) => total + row[field], 0);

export async function yearInReview(ctx: Context, userId: string, year: number): Promise<YearInReview> {
  const newYear = (of: number): Date => fromWallClock(`${of}-01-01`, JST);
  const ofYear = and(eq(sessions.userId, userId), startedBetween(`${year}-01-01`, `${year}-12-31`));
  const sessionIds = ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(ofYear);
  const [totals, pictures, waves, clipsBought] = await Promise.all([
    totalsOf(ctx, ofYear),
    picturesOfYear(ctx, userId, ofYear),
    ctx.db.execute<{ totals: WaveTotals | null }>(sql`select ${waveTotals(sessionIds.getSQL())} as totals`),
    ctx.db.$count(
      purchases,
      and(
        eq(purchases.buyerId, userId),
        eq(purchases.state, 'paid'),
        gte(purchases.paidAt, newYear(year)),
        lt(purchases.paidAt, newYear(year + 1)),
      ),
    ),
  ]);
  const byDay = totals.flatMap(({ day, ...total }) => (day ? [{ day, ...total }] : []));
  const bySpot = totals
    .flatMap(({ spotId, sessions, hours }) => (spotId ? [{ spotId, sessions, hours }] : []))
    .sort(mostSurfedFirst);
  const inMonth = (month: number): Total[] => byDay.filter(({ day }) => Number(day.slice(5, 7)) === month);
  return {
    year,
    sessions: sum(byDay, 'sessions'),
    hours: sum(byDay, 'hours'),
    days: byDay.length,
    spots: bySpot.length,
    longestStreak: longestStreak(byDay.map(({ day }) => day)),
    clipsBought,
    clips: pictures,
    waveTotals: waves.rows[0]?.totals ?? null,
    months: Array.from({ length: 12 }, (_, index) => sum(inMonth(index + 1), 'sessions')),
    topSpots: bySpot.slice(0, TOP_SPOTS),
    otherSpots: bySpot.slice(TOP_SPOTS),
  };
}
