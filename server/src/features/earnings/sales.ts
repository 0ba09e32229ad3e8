import type { Page, PageQuery } from '@surf/core/common';
import type { Sale } from '@surf/core/earnings';
import { and, eq, exists, sql } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { ledgerEntries } from '../payments/ledger/index.ts';
import { disputes, purchases, thumbUrl } from '../purchases/index.ts';

export const rateBpColumn = sql`${purchases.filmerShareRate} * 10000`.mapWith(Number);

/** Nothing here says who bought. */
export async function listSales(ctx: Context, filmerId: string, query: PageQuery): Promise<Page<Sale>> {
  const paging = newestFirst(ledgerEntries.at, ledgerEntries.purchaseId, query);
  const openDispute = ctx.db
    .select()
    .from(disputes)
    .where(and(eq(disputes.checkoutId, purchases.checkoutId), eq(disputes.state, 'open')));
  const rows = await ctx.db
    .select({
      id: purchases.id,
      clipId: clips.id,
      outingId: clips.outingId,
      listed: sql<boolean>`${clips.state} = 'published'`,
      spotId: clips.spotId,
      priceJpy: purchases.amountJpy,
      rateBp: rateBpColumn,
      shareJpy: ledgerEntries.filmerJpy,
      paidAt: ledgerEntries.at,
      availableAt: ledgerEntries.availableAt,
      state: sql<Sale['state']>`case
        when ${purchases.state} = 'refunded' then 'refunded'
        when ${exists(openDispute)} then 'disputed'
        when ${ledgerEntries.availableAt} > ${ctx.clock.now().toISOString()} then 'on_hold'
        else 'available' end`,
      clip: { thumbKey: clips.thumbKey },
    })
    .from(ledgerEntries)
    .innerJoin(purchases, eq(purchases.id, ledgerEntries.purchaseId))
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .where(and(eq(ledgerEntries.filmerId, filmerId), eq(ledgerEntries.kind, 'sale'), paging.where))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ paidAt, id }) => [paidAt, id],
    async ({ clip, paidAt, availableAt, ...sale }) => ({
      ...sale,
      thumbUrl: await thumbUrl(ctx, clip),
      paidAt: paidAt.toISOString(),
      availableAt: (availableAt ?? paidAt).toISOString(),
    }),
  );
}
