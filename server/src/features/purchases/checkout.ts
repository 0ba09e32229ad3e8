import { randomUUID } from 'node:crypto';
import { formatYen, MINUTE_MS, plusMs, type Locale } from '@surf/core/common';
import { CHECKOUT_LIFETIME_MS, SALE_TERMS, type NewCheckout } from '@surf/core/purchases';
import { and, eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { idTaken, Refusal } from '../../platform/refusal.ts';
import { providerUnreachable } from '../../services/payments/index.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { lineName, readLines } from './lines.ts';
import { checkoutMemo } from './memo.ts';
import { quote, type NewLine } from './quote.ts';
import { returnUrl } from './return-url.ts';
import { checkouts, purchases, type CheckoutRow } from './tables.ts';

/** Reconciliation asks the provider about each of these every minute. */
const MAX_UNPAID_CHECKOUTS = 100;

async function checkRoom(tx: Db, buyerId: string): Promise<void> {
  const unpaid = and(eq(checkouts.buyerId, buyerId), eq(checkouts.state, 'pending'));
  if ((await tx.$count(checkouts, unpaid)) < MAX_UNPAID_CHECKOUTS) return;
  throw new Refusal(429, 'too_many_checkouts', {
    en: 'Too many of your checkouts are unpaid. Try again in 30 minutes.',
    ja: 'お支払いが済んでいないご注文が多すぎます。30分後にもう一度お試しください。',
  });
}

const priceChanged = (amountJpy: number): Refusal =>
  new Refusal(409, 'price_changed', {
    en: `The price has changed to ${formatYen(amountJpy)}.`,
    ja: `価格が${formatYen(amountJpy)}に変更されました。`,
  });

const COLON = { en: ': ', ja: '：' };
const legalNoticeLabel = { en: 'Seller’s legal notice', ja: '特定商取引法に基づく表記' };

async function openPaymentPage(ctx: Context, checkout: CheckoutRow): Promise<CheckoutRow> {
  const { id, amountJpy, locale, channel, createdAt } = checkout;
  const lines = await readLines(ctx.db, eq(purchases.checkoutId, id));
  const page = await ctx.payments
    .createCheckout({
      purchaseId: id,
      amountJpy,
      locale,
      lines: lines.map((line) => ({ name: lineName(line, locale), amountJpy: line.purchase.amountJpy })),
      memo: checkoutMemo(
        checkout,
        lines.map(({ purchase }) => purchase),
      ),
      terms: SALE_TERMS.map(({ heading, text }) => heading[locale] + COLON[locale] + text[locale]),
      legalNotice: { label: legalNoticeLabel[locale], url: `${ctx.publicUrl}/legal/notice` },
      returnUrl: returnUrl(ctx, channel, `/checkout/${id}`),
      // Stripe wants 31 minutes or more from the call, which may be retried until our own checkout expires.
      expiresAt: plusMs(createdAt, CHECKOUT_LIFETIME_MS + 32 * MINUTE_MS),
    })
    .catch(providerUnreachable(ctx.log));
  return onlyRow(await ctx.db.update(checkouts).set(page).where(eq(checkouts.id, id)).returning());
}

/** Gives nothing when the id is taken. */
export async function insertCheckout(
  tx: Db,
  checkout: Omit<typeof checkouts.$inferInsert, 'state'>,
  lines: NewLine[],
): Promise<CheckoutRow | undefined> {
  const { id: checkoutId, buyerId, createdAt } = checkout;
  const [created] = await tx
    .insert(checkouts)
    .values({ ...checkout, state: 'pending' })
    .onConflictDoNothing()
    .returning();
  if (!created) return undefined;
  // Lists order one payment's purchases by id, highest first, so this keeps the lines in reverse order.
  const ids = lines.map(() => randomUUID()).sort();
  await tx.insert(purchases).values(
    lines.map((line, index) => ({
      ...line,
      id: ids[index],
      checkoutId,
      buyerId,
      createdAt,
      state: 'pending' as const,
    })),
  );
  return created;
}

export async function startCheckout(
  ctx: Context,
  buyerId: string,
  input: NewCheckout & { locale: Locale },
): Promise<CheckoutRow> {
  const { id, amountJpy, channel, locale } = input;
  const checkout = await inTurn(ctx, buyerId, async (tx) => {
    const [known] = await tx.select().from(checkouts).where(eq(checkouts.id, id));
    if (known && known.buyerId !== buyerId) throw idTaken();
    if (known) return known;
    await checkRoom(tx, buyerId);
    const { lines, amountJpy: dueJpy } = await quote(tx, buyerId, input.clipIds);
    if (dueJpy !== amountJpy) throw priceChanged(dueJpy);
    const created = await insertCheckout(
      tx,
      { id, buyerId, amountJpy, channel, locale, createdAt: ctx.clock.now() },
      lines,
    );
    if (!created) throw idTaken();
    return created;
  });
  return checkout.url || checkout.state !== 'pending' ? checkout : openPaymentPage(ctx, checkout);
}
