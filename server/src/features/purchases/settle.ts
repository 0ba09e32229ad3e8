import { plusMs } from '@surf/core/common';
import { CHECKOUT_LIFETIME_MS } from '@surf/core/purchases';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import type { Payment, Payments } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { cashEntry, lockFilmers, post, type Entry } from '../payments/ledger/index.ts';
import { endPurchases } from './end-purchases.ts';
import { readRefundMemo, refundMemo } from './memo.ts';
import { sell } from './sell.ts';
import { squareCheckout } from './square.ts';
import { checkouts, disputes, purchases, type CheckoutRow } from './tables.ts';

/** The filmers' locks also make two payments for one clip take turns. */
export async function lockCheckout(tx: Db, id: string): Promise<CheckoutRow> {
  const rows = await tx
    .select({ checkout: checkouts, filmerId: purchases.filmerId })
    .from(checkouts)
    .innerJoin(purchases, eq(purchases.checkoutId, checkouts.id))
    .where(eq(checkouts.id, id))
    .for('no key update', { of: checkouts });
  await lockFilmers(
    tx,
    rows.map(({ filmerId }) => filmerId),
  );
  return onlyRow(rows).checkout;
}

const failPending = (ctx: Context, which: SQL): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const failed = await tx
      .update(checkouts)
      .set({ state: 'failed' })
      .where(and(eq(checkouts.state, 'pending'), which))
      .returning({ id: checkouts.id });
    if (failed.length === 0) return;
    const ids = failed.map(({ id }) => id);
    await tx.update(purchases).set({ state: 'failed' }).where(inArray(purchases.checkoutId, ids));
  });

export const expireCheckouts = (ctx: Context): Promise<void> =>
  failPending(ctx, lte(checkouts.createdAt, plusMs(ctx.clock.now(), -CHECKOUT_LIFETIME_MS)));

/** Only adds facts, so a report that was overtaken by a newer one does no harm. */
async function recordReversals(tx: Db, checkoutId: string, payment: Payment, at: Date): Promise<void> {
  const entries: Entry[] = [];
  for (const { id, amountJpy, failed } of payment.refunds) {
    const facts = { checkoutId, reference: id, amountJpy, at };
    entries.push(cashEntry('repayment', facts), ...(failed ? [cashEntry('repayment_failed', facts)] : []));
  }
  for (const { id, amountJpy, state } of payment.disputes) {
    const facts = { checkoutId, reference: id, amountJpy, at };
    entries.push(
      cashEntry('chargeback', facts),
      ...(state === 'won' ? [cashEntry('chargeback_won', facts)] : []),
    );
    await tx
      .insert(disputes)
      .values({ id, checkoutId, amountJpy, state, createdAt: at })
      // An issuer can reverse a lost dispute, but a won one is final.
      .onConflictDoUpdate({
        target: disputes.id,
        set: { state },
        setWhere: inArray(disputes.state, state === 'won' ? ['open', 'lost'] : ['open']),
      });
  }
  await post(tx, entries);
}

/** The key moves on only once the provider lists the last refund, so a refund whose reply was lost is not made again. */
export const refundKey = (checkoutId: string, { refunds }: Payment): string =>
  `${checkoutId}/${refunds.filter(({ ours, failed }) => ours && !failed).length}`;

/** The one place where the provider's word changes a checkout. Gives the refund that is then due, if any. */
async function readAndApply(
  ctx: Context,
  checkoutId: string,
): Promise<Parameters<Payments['refund']>[0] | null> {
  const [known] = await ctx.db.select().from(checkouts).where(eq(checkouts.id, checkoutId));
  // Without a reference, nobody was ever given the page.
  if (!known?.reference) return null;
  const payment = await ctx.payments.readCheckout(known.reference);
  if (payment.status === 'failed') await failPending(ctx, eq(checkouts.id, checkoutId));
  if (payment.status !== 'paid') return null;
  if (payment.amountJpy !== known.amountJpy)
    throw new Error(
      `Checkout ${checkoutId} is for ${known.amountJpy} yen, but ${payment.amountJpy} was paid`,
    );

  const { reference } = known;
  return ctx.db.transaction(async (tx) => {
    const checkout = await lockCheckout(tx, checkoutId);
    if (checkout.state !== 'paid') await sell(ctx, tx, checkout, payment.paidAt);
    await recordReversals(tx, checkoutId, payment, ctx.clock.now());
    // After a restore, only the refund itself still says which clips it was for.
    for (const [clipId, reason] of new Map(payment.refunds.flatMap(({ memo }) => readRefundMemo(memo))))
      await endPurchases(ctx, tx, checkoutId, reason, eq(purchases.clipId, clipId));
    const amountJpy = await squareCheckout(ctx, tx, checkoutId);
    if (amountJpy === 0) return null;
    const memo = refundMemo(await tx.select().from(purchases).where(eq(purchases.checkoutId, checkoutId)));
    return { key: refundKey(checkoutId, payment), reference, amountJpy, memo };
  });
}

/** Catches a checkout up with the provider, and sends its buyer whatever is due back. */
export async function settleCheckout(ctx: Context, checkoutId: string): Promise<void> {
  const refund = await readAndApply(ctx, checkoutId);
  if (!refund) return;
  await ctx.payments.refund(refund);
  await readAndApply(ctx, checkoutId);
}

export const settleLater: Job<{ checkoutId: string }> = {
  name: 'settle-checkout',
  // Reconciliation goes on trying after these.
  retries: 3,
  run: (ctx, { checkoutId }) => settleCheckout(ctx, checkoutId),
};

/** For a webhook, which books at once and leaves a refund to a job. */
export async function refreshCheckout(ctx: Context, checkoutId: string): Promise<void> {
  if (await readAndApply(ctx, checkoutId)) await ctx.queue.send(ctx.db, settleLater, { checkoutId });
}
