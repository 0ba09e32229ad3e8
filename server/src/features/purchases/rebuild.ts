import { formatYen } from '@surf/core/common';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Payment } from '../../services/payments/index.ts';
import { users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { notify } from '../notifications/index.ts';
import { insertCheckout } from './checkout.ts';
import { readCheckoutMemo } from './memo.ts';
import { refundKey } from './settle.ts';
import { checkouts } from './tables.ts';

interface LostCheckout {
  id: string;
  reference: string;
}

/** Why a record could not be rebuilt, and whose money it concerns. Null means that it could be anybody's. */
export interface Obstacle {
  reason: string;
  filmerIds: string[] | null;
}

/** Makes a paid checkout that the database has lost again, as it was before its payment. Gives what prevents that. */
export async function rebuildCheckout(
  ctx: Context,
  { id, reference }: LostCheckout,
  payment: Payment,
): Promise<Obstacle | null> {
  const { db } = ctx;
  // A backup can hold a checkout from the moment before the provider named it.
  await db
    .update(checkouts)
    .set({ reference })
    .where(and(eq(checkouts.id, id), isNull(checkouts.reference)));
  if ((await db.$count(checkouts, eq(checkouts.id, id))) > 0) return null;

  const memo = readCheckoutMemo(payment.memo);
  if (!memo) return { reason: 'the provider’s record names no buyer or clips', filmerIds: null };
  const { lines, ...order } = memo;
  const known = await db
    .select({ id: clips.id, filmerId: clips.filmerId })
    .from(clips)
    .where(
      inArray(
        clips.id,
        lines.map(([clipId]) => clipId),
      ),
    );
  const filmerOf = new Map(known.map((clip) => [clip.id, clip.filmerId]));
  const filmerIds = [...new Set(filmerOf.values())];
  if ((await db.$count(users, eq(users.id, order.buyerId))) === 0)
    return { reason: 'its buyer’s account is not in this database', filmerIds };
  const bought = lines.flatMap(([clipId, amountJpy, listPriceJpy]) => {
    const filmerId = filmerOf.get(clipId);
    return filmerId ? [{ clipId, filmerId, amountJpy, listPriceJpy }] : [];
  });
  if (bought.length < lines.length) return { reason: 'one of its clips is not in this database', filmerIds };
  const checkout = { ...order, id, reference, amountJpy: payment.amountJpy, createdAt: payment.paidAt };
  await db.transaction((tx) => insertCheckout(tx, checkout, bought));
  return null;
}

/** Sends back a payment whose checkout cannot be rebuilt, and tells its buyer if they have an account. */
export async function refundLostCheckout(
  ctx: Context,
  { id, reference }: LostCheckout,
  amountJpy: number,
): Promise<void> {
  const payment = await ctx.payments.readCheckout(reference);
  if (payment.status !== 'paid') return;
  await ctx.payments.refund({ key: refundKey(id, payment), reference, amountJpy });
  const userId = readCheckoutMemo(payment.memo)?.buyerId;
  if (!userId) return;
  const yen = formatYen(amountJpy);
  await ctx.db.transaction((tx) =>
    notify(ctx, tx, {
      userId,
      kind: 'refund',
      title: { en: 'Your payment is being refunded', ja: 'ご購入代金を返金します' },
      body: {
        en: `We lost the record of a purchase of yours, and are sorry. ${yen} goes back the way you paid.`,
        ja: `システム障害により、ご購入の記録が失われました。申し訳ありません。${yen}をお支払い方法へ返金します。`,
      },
      path: '/clips',
      onceKey: `refund:${id}`,
    }),
  );
}
