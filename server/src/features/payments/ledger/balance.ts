import type { Earnings } from '@surf/core/earnings';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { onlyRow, type Db } from '../../../platform/database/index.ts';
import { filmerDays, ledgerEntries } from './tables.ts';

type Balance = Pick<
  Earnings,
  'earnedJpy' | 'onHoldJpy' | 'availableJpy' | 'payingOutJpy' | 'paidOutJpy' | 'unpaidJpy'
>;

export const total = (column: PgColumn): SQL<number> => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

/** One statement, so the figures agree with each other whatever is being sold meanwhile. */
export async function balanceOf(db: Db, filmerId: string, now: Date): Promise<Balance> {
  const held = db
    .select({ jpy: total(ledgerEntries.filmerJpy) })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.filmerId, filmerId), gt(ledgerEntries.availableAt, now)));
  const sums = onlyRow(
    await db
      .select({
        earnedJpy: total(filmerDays.earnedJpy),
        payingOutJpy: total(filmerDays.payingOutJpy),
        paidOutJpy: total(filmerDays.paidOutJpy),
        onHoldJpy: sql`${held}`.mapWith(Number),
      })
      .from(filmerDays)
      .where(eq(filmerDays.filmerId, filmerId)),
  );
  const unpaidJpy = sums.earnedJpy - sums.paidOutJpy;
  return { ...sums, unpaidJpy, availableJpy: unpaidJpy - sums.onHoldJpy - sums.payingOutJpy };
}
