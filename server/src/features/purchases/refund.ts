import { and, eq, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { removeClip } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { lockCheckout, settleLater } from './settle.ts';
import { squareCheckout } from './square.ts';
import { checkouts, purchases, type PurchaseRow } from './tables.ts';

/** Refunds a paid purchase, or every one of a checkout, and gives them. Access ends at once; a job sends the money. */
export const refundPurchases = (ctx: Context, id: string): Promise<PurchaseRow[]> =>
  ctx.db.transaction(async (tx) => {
    const named = or(eq(purchases.id, id), eq(purchases.checkoutId, id));
    const [found] = await tx.select().from(purchases).where(named).limit(1);
    if (!found) return [];
    const { checkoutId } = found;
    await lockCheckout(tx, checkoutId);
    const refunded = await tx
      .update(purchases)
      .set({ state: 'refunded', refundReason: 'operator' })
      .where(and(named, eq(purchases.checkoutId, checkoutId), eq(purchases.state, 'paid')))
      .returning();
    if (refunded.length === 0) return [];
    await squareCheckout(ctx, tx, checkoutId);
    await ctx.queue.send(tx, settleLater, { checkoutId });
    return refunded;
  });

/** Removes a clip for everyone and has its buyers refunded by jobs. Gives the purchases that were paid. */
export async function takeDownClip(ctx: Context, tx: Db, clipId: string): Promise<PurchaseRow[]> {
  await removeClip(ctx, tx, clipId);
  const rows = await tx
    .select()
    .from(purchases)
    .where(eq(purchases.clipId, clipId))
    .orderBy(purchases.checkoutId);
  for (const { checkoutId } of rows.filter(({ state }) => state !== 'refunded')) {
    // The mark lets reconciliation finish what the job cannot. Updating unpaid rows too waits for a payment in flight.
    const [marked] = await tx
      .update(checkouts)
      .set({ needsSquaring: sql`${checkouts.state} = 'paid'` })
      .where(eq(checkouts.id, checkoutId))
      .returning();
    if (marked?.needsSquaring) await ctx.queue.send(tx, settleLater, { checkoutId });
  }
  return rows.filter(({ state }) => state === 'paid');
}
