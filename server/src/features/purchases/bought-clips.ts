import type { Page, PageQuery } from '@surf/core/common';
import type { BoughtClip } from '@surf/core/purchases';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { users } from '../accounts/index.ts';
import { cardColumns, clips, presentCard } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { coverUrl } from './pictures.ts';
import { purchases } from './tables.ts';

export async function listBoughtClips(
  ctx: Context,
  buyerId: string,
  query: PageQuery,
  only?: SQL,
): Promise<Page<BoughtClip>> {
  const paging = newestFirst(purchases.paidAt, purchases.id, query);
  const rows = await ctx.db
    .select({ ...cardColumns, purchase: purchases })
    .from(purchases)
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .innerJoin(users, eq(users.id, clips.filmerId))
    .where(
      and(
        eq(purchases.buyerId, buyerId),
        eq(purchases.state, 'paid'),
        ne(clips.state, 'removed'),
        only,
        paging.where,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ purchase }) => [purchase.paidAt, purchase.id],
    async ({ purchase, ...row }) => ({
      ...(await presentCard(ctx, row)),
      thumbUrl: coverUrl(ctx, purchase, row.clip),
      priceJpy: purchase.amountJpy,
      purchaseId: purchase.id,
      paidAt: (purchase.paidAt ?? purchase.createdAt).toISOString(),
    }),
  );
}
