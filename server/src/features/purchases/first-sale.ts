import { earlyRateUntil } from '@surf/core/purchases';
import { sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { filmerTerms } from './tables.ts';

/** Gives the filmer's first sale, which only ever moves earlier. Rates that are already fixed stay. */
export async function recordFirstSale(tx: Db, filmerId: string, soldAt: Date): Promise<Date> {
  const terms = await tx
    .insert(filmerTerms)
    .values({ filmerId, firstSaleAt: soldAt, earlyRateUntil: earlyRateUntil(soldAt) })
    .onConflictDoUpdate({
      target: filmerTerms.filmerId,
      set: {
        firstSaleAt: sql`least(${filmerTerms.firstSaleAt}, excluded.first_sale_at)`,
        earlyRateUntil: sql`coalesce(${filmerTerms.earlyRateUntil}, excluded.early_rate_until)`,
      },
    })
    .returning();
  return onlyRow(terms).firstSaleAt ?? soldAt;
}
