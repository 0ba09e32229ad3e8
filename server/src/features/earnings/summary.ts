import { DAY_MS, JST, localDay, plusMs } from '@surf/core/common';
import type { Earnings } from '@surf/core/earnings';
import { mondayOf } from '@surf/core/log';
import { EARLY_RATE_BP, EARLY_RATE_UNTIL, shareRateBp } from '@surf/core/purchases';
import { and, desc, eq, gte, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { balanceOf, filmerDays, total } from '../payments/ledger/index.ts';
import { filmerTerms } from '../purchases/index.ts';
import { findPayoutAccount } from './account.ts';

const CHART_WEEKS = 12;

async function recentWeeks(db: Db, filmerId: string, now: Date): Promise<Earnings['weeks']> {
  const monday = (weeksAgo: number): string => mondayOf(localDay(plusMs(now, -7 * weeksAgo * DAY_MS), JST));
  const week = sql<string>`to_char(date_trunc('week', ${filmerDays.day}::timestamp), 'YYYY-MM-DD')`;
  const rows = await db
    .select({ start: week, earnedJpy: total(filmerDays.earnedJpy), sales: total(filmerDays.sales) })
    .from(filmerDays)
    .where(and(eq(filmerDays.filmerId, filmerId), gte(filmerDays.day, monday(CHART_WEEKS - 1))))
    .groupBy(week);
  return Array.from({ length: CHART_WEEKS }, (_, index) => monday(CHART_WEEKS - 1 - index)).map(
    (start) => rows.find((row) => row.start === start) ?? { start, earnedJpy: 0, sales: 0 },
  );
}

function earningMonths(db: Db, filmerId: string): Promise<Earnings['months']> {
  const month = sql<string>`to_char(${filmerDays.day}, 'YYYY-MM')`;
  return db
    .select({ month, earnedJpy: total(filmerDays.earnedJpy), sales: total(filmerDays.sales) })
    .from(filmerDays)
    .where(and(eq(filmerDays.filmerId, filmerId), or(ne(filmerDays.earnedJpy, 0), ne(filmerDays.sales, 0))))
    .groupBy(month)
    .orderBy(month);
}

export async function summarize({ db, clock, settings }: Context, filmerId: string): Promise<Earnings> {
  const now = clock.now();
  const year = sql`extract(year from ${filmerDays.day})`.mapWith(Number);
  const [balance, weeks, months, years, [terms], account] = await Promise.all([
    balanceOf(db, filmerId, now),
    recentWeeks(db, filmerId, now),
    earningMonths(db, filmerId),
    db.selectDistinct({ year }).from(filmerDays).where(eq(filmerDays.filmerId, filmerId)).orderBy(desc(year)),
    db.select().from(filmerTerms).where(eq(filmerTerms.filmerId, filmerId)),
    findPayoutAccount(db, filmerId),
  ]);
  const rateBp = shareRateBp(terms?.firstSaleAt ?? now, now);
  return {
    ...balance,
    weeks,
    months,
    monthly: account?.monthly ?? false,
    years: years.map((row) => row.year),
    rateBp,
    rateUntil: rateBp === EARLY_RATE_BP ? EARLY_RATE_UNTIL : null,
    holdDays: settings.EARNINGS_HOLD_DAYS,
    minPayoutJpy: settings.MIN_PAYOUT_JPY,
    payoutAccount: account ? (account.ready ? 'ready' : 'incomplete') : 'none',
  };
}
