import { DAY_MS, formatYen, plusMs } from '@surf/core/common';
import { filmerAmountJpy, shareRateBp, type RefundReason } from '@surf/core/purchases';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context, DomainEvent } from '../context.ts';
import { cashEntry, post, shareEntry } from '../payments/ledger/index.ts';
import { notify } from '../notifications/index.ts';
import { ownedBy } from './access.ts';
import { tellBuyer } from './end-purchases.ts';
import { recordFirstSale } from './first-sale.ts';
import { mailReceipt } from './receipt-mail.ts';
import { checkouts, purchases, type CheckoutRow, type PurchaseRow } from './tables.ts';

/** A checkout's money has arrived, whether or not each of its clips could be delivered. */
export const clipsSold: DomainEvent<{ buyerId: string; clipIds: string[] }> = { name: 'clips sold' };

interface Sale {
  filmerId: string;
  filmerAmountJpy: number;
}

function announceSales(ctx: Context, tx: Db, filmerId: string, sales: Sale[]): Promise<void> {
  const count = sales.length;
  const yen = formatYen(sales.reduce((sum, sale) => sum + sale.filmerAmountJpy, 0));
  return notify(ctx, tx, {
    userId: filmerId,
    kind: 'sale',
    title: {
      en: count === 1 ? 'You sold a clip' : `You sold ${count} clips`,
      ja: `クリップが${count}本売れました`,
    },
    body: { en: `Your share is ${yen}.`, ja: `あなたの収益は${yen}です。` },
    path: '/earnings',
  });
}

/** Books a checkout's money. Each purchase becomes a sale or, if it cannot be delivered, is marked to go back. */
export async function sell(ctx: Context, tx: Db, checkout: CheckoutRow, paidAt: Date): Promise<void> {
  const { id: checkoutId, buyerId, amountJpy } = checkout;
  await tx.update(checkouts).set({ state: 'paid', paidAt }).where(eq(checkouts.id, checkoutId));
  const lines = await tx
    .select({
      purchase: purchases,
      unsellable: sql<RefundReason | null>`case
        when ${ownedBy(buyerId)} then 'duplicate'
        when ${clips.state} = 'removed' or ${clips.masterKey} is null or ${users.deletedAt} is not null
          then 'unavailable' end`,
    })
    .from(purchases)
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .innerJoin(users, eq(users.id, purchases.buyerId))
    .where(eq(purchases.checkoutId, checkoutId));

  const entries = [cashEntry('payment', { checkoutId, reference: checkoutId, amountJpy, at: paidAt })];
  const availableAt = plusMs(paidAt, ctx.settings.EARNINGS_HOLD_DAYS * DAY_MS);
  const sales: Sale[] = [];
  const unsold = new Map<RefundReason, PurchaseRow[]>();
  for (const { purchase, unsellable } of lines) {
    const line = eq(purchases.id, purchase.id);
    if (unsellable) {
      await tx.update(purchases).set({ state: 'refunded', refundReason: unsellable, paidAt }).where(line);
      unsold.set(unsellable, [...(unsold.get(unsellable) ?? []), purchase]);
      continue;
    }
    const rateBp = shareRateBp(await recordFirstSale(tx, purchase.filmerId, paidAt), paidAt);
    const share = {
      filmerShareRate: rateBp / 10_000,
      filmerAmountJpy: filmerAmountJpy(purchase.amountJpy, rateBp),
    };
    await tx
      .update(purchases)
      .set({ ...share, state: 'paid', paidAt })
      .where(line);
    const sale = { ...purchase, ...share };
    entries.push(shareEntry('sale', sale, { at: paidAt, availableAt }));
    sales.push(sale);
  }
  await post(tx, entries);
  for (const [filmerId, own] of Map.groupBy(sales, (sale) => sale.filmerId))
    await announceSales(ctx, tx, filmerId, own);
  for (const [reason, ended] of unsold) await tellBuyer(ctx, tx, ended, reason);
  await ctx.emit(tx, clipsSold, { buyerId, clipIds: lines.map(({ purchase }) => purchase.clipId) });
  await ctx.queue.send(tx, mailReceipt, { checkoutId });
}
