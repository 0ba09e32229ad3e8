import type { Page, PageQuery } from '@surf/core/common';
import type { OutingEarnings } from '@surf/core/earnings';
import { and, eq, sql } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { ledgerEntries, total } from '../payments/ledger/index.ts';
import { purchases, thumbUrl } from '../purchases/index.ts';

/** The outings that have had a sale, by when their first sold clip was filmed. The figures are the ledger's. */
export async function listOutingEarnings(
  ctx: Context,
  filmerId: string,
  query: PageQuery,
): Promise<Page<OutingEarnings>> {
  const { db } = ctx;
  const outings = db
    .select({
      id: clips.outingId,
      spotId: sql<string>`(array_agg(${clips.spotId} order by ${clips.recordedStart}))[1]`.as('spot_id'),
      thumbKey: sql<string | null>`min(${clips.thumbKey})`.as('thumb_key'),
      filmedAt: sql`min(${clips.recordedStart})`.mapWith(clips.recordedStart).as('filmed_at'),
      sales: sql`sum(case when ${ledgerEntries.kind} in ('sale', 'dispute_won') then 1 else -1 end)`
        .mapWith(Number)
        .as('sales'),
      earnedJpy: total(ledgerEntries.filmerJpy).as('earned_jpy'),
    })
    .from(ledgerEntries)
    .innerJoin(purchases, eq(purchases.id, ledgerEntries.purchaseId))
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .where(and(eq(ledgerEntries.filmerId, filmerId), eq(clips.filmerId, filmerId)))
    .groupBy(clips.outingId)
    .as('earned');
  const paging = newestFirst(outings.filmedAt, outings.id, query);
  const rows = await db
    .select()
    .from(outings)
    .where(paging.where)
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ filmedAt, id }) => [filmedAt, id],
    async (row) => ({ ...row, filmedAt: row.filmedAt.toISOString(), thumbUrl: await thumbUrl(ctx, row) }),
  );
}
