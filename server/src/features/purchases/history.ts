import type { Page, PageQuery } from '@surf/core/common';
import type { Checkout } from '@surf/core/purchases';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { newestRows } from '../../platform/newest-rows.ts';
import { filmerColumns, users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { coverUrl, thumbUrl } from './pictures.ts';
import { checkouts, purchases, type CheckoutRow } from './tables.ts';

async function presentCheckouts(ctx: Context, rows: CheckoutRow[]): Promise<Checkout[]> {
  const { spotId, recordedStart, thumbKey, closeUp } = clips;
  const lines = await ctx.db
    .select({
      purchase: purchases,
      clip: { spotId, recordedStart, thumbKey, closeUp },
      filmer: filmerColumns,
    })
    .from(purchases)
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .innerJoin(users, eq(users.id, purchases.filmerId))
    .where(
      inArray(
        purchases.checkoutId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(clips.recordedStart, clips.id);
  const presented = await Promise.all(
    lines.map(async ({ purchase, clip, filmer }) => ({
      ...purchase,
      filmer,
      spotId: clip.spotId,
      recordedStart: clip.recordedStart.toISOString(),
      thumbUrl: purchase.state === 'paid' ? coverUrl(ctx, purchase, clip) : await thumbUrl(ctx, clip),
    })),
  );
  const byCheckout = Map.groupBy(presented, ({ checkoutId }) => checkoutId);
  return rows.map((checkout) => ({
    ...checkout,
    checkoutUrl: checkout.url ?? '',
    paidAt: checkout.paidAt?.toISOString() ?? null,
    purchases: byCheckout.get(checkout.id) ?? [],
  }));
}

export const presentCheckout = async (ctx: Context, checkout: CheckoutRow): Promise<Checkout> =>
  onlyRow(await presentCheckouts(ctx, [checkout]));

export async function listPaidCheckouts(
  ctx: Context,
  buyerId: string,
  query: PageQuery,
): Promise<Page<Checkout>> {
  const where = and(eq(checkouts.buyerId, buyerId), isNotNull(checkouts.paidAt));
  const { items, nextCursor } = await newestRows(
    ctx.db,
    { from: checkouts, by: 'paidAt', where },
    query,
    (row) => row,
  );
  return { items: await presentCheckouts(ctx, items), nextCursor };
}
