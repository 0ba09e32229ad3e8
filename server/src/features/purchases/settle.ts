import type { Router } from '@koa/router';
import { earlyRateUntil, filmerAmountJpy, shareRateBp } from '@surf/core/purchases';
import { eq } from 'drizzle-orm';
import getRawBody from 'raw-body';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { PAYMENT_WEBHOOK_PATH, type PaymentEvent } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { checkouts, filmerTerms, purchases } from './tables.ts';

async function rateForSale(tx: Db, filmerId: string, paidAt: Date): Promise<number> {
  await tx
    .insert(filmerTerms)
    .values({ filmerId, firstSaleAt: paidAt, earlyRateUntil: earlyRateUntil(paidAt) })
    .onConflictDoNothing();
  const terms = onlyRow(await tx.select().from(filmerTerms).where(eq(filmerTerms.filmerId, filmerId)));
  return shareRateBp(terms.firstSaleAt ?? paidAt, paidAt);
}

/** Events repeat and arrive in any order: paid is final, and it overrules failed. */
function applyPaymentEvent(ctx: Context, { purchaseId, status }: PaymentEvent): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [checkout] = await tx.select().from(checkouts).where(eq(checkouts.id, purchaseId)).for('update');
    if (!checkout || checkout.state === 'paid') return;
    await tx.update(checkouts).set({ state: status }).where(eq(checkouts.id, purchaseId));
    const lines = await tx
      .update(purchases)
      .set({ state: status })
      .where(eq(purchases.checkoutId, purchaseId))
      .returning();
    if (status === 'failed') return;
    const paidAt = ctx.clock.now();
    for (const line of lines) {
      const rateBp = await rateForSale(tx, line.filmerId, paidAt);
      await tx
        .update(purchases)
        .set({
          paidAt,
          filmerShareRate: rateBp / 10_000,
          filmerAmountJpy: filmerAmountJpy(line.amountJpy, rateBp),
        })
        .where(eq(purchases.id, line.id));
    }
  });
}

export function mountWebhook(router: Router, ctx: Context): void {
  router.post(PAYMENT_WEBHOOK_PATH, async (http) => {
    await applyPaymentEvent(
      ctx,
      ctx.payments.readWebhook(await getRawBody(http.req, { limit: '1mb' }), http.headers),
    );
    http.body = { ok: true };
  });
}
