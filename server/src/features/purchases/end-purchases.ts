import { formatYen, type Locale, type Localized } from '@surf/core/common';
import type { RefundReason } from '@surf/core/purchases';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { notify } from '../notifications/index.ts';
import { lineName, readLines } from './lines.ts';
import { disputes, purchases, type PurchaseRow } from './tables.ts';

const refunded = { en: 'Your purchase is being refunded', ja: 'ご購入代金を返金します' };
const titles: Record<RefundReason, Localized> = {
  operator: refunded,
  provider: refunded,
  duplicate: { en: 'You paid twice for a clip', ja: '購入済みのクリップにお支払いがありました' },
  unavailable: { en: 'A clip you paid for was removed', ja: 'ご購入のクリップが削除されました' },
  dispute: { en: 'Your payment was charged back', ja: 'お支払いが取り消されました' },
};

export const hasOpenDispute = async (db: Db, checkoutId: string): Promise<boolean> =>
  (await db.$count(disputes, and(eq(disputes.checkoutId, checkoutId), eq(disputes.state, 'open')))) > 0;

/** Tells a buyer which purchases of one checkout have ended, why, and what becomes of the money. */
export async function tellBuyer(
  ctx: Context,
  tx: Db,
  ended: PurchaseRow[],
  reason: RefundReason,
): Promise<void> {
  const [first] = ended;
  if (!first) return;
  const [line] = await readLines(tx, eq(purchases.id, first.id));
  const more = ended.length - 1;
  const name = (locale: Locale): string => (line ? lineName(line, locale) : '');
  const what = {
    en: name('en') + (more ? ` and ${more} more` : ''),
    ja: name('ja') + (more ? ` ほか${more}本` : ''),
  };
  const yen = formatYen(ended.reduce((sum, { amountJpy }) => sum + amountJpy, 0));
  const money =
    reason === 'dispute'
      ? { en: 'it is no longer in My clips.', ja: 'マイクリップから削除されました。' }
      : (await hasOpenDispute(tx, first.checkoutId))
        ? {
            en: `${yen} is refunded once your card’s dispute has ended.`,
            ja: `異議申し立ての終了後に${yen}を返金します。`,
          }
        : { en: `a refund of ${yen} goes back the way you paid.`, ja: `${yen}をお支払い方法へ返金します。` };
  await notify(ctx, tx, {
    userId: first.buyerId,
    kind: 'refund',
    title: titles[reason],
    body: { en: `${what.en}: ${money.en}`, ja: `${what.ja}：${money.ja}` },
    path: '/purchases',
  });
}

/** Ends the paid purchases of a locked checkout that `which` chooses, and gives them. The checkout must then be squared. */
export async function endPurchases(
  ctx: Context,
  tx: Db,
  checkoutId: string,
  refundReason: RefundReason,
  which?: SQL,
): Promise<PurchaseRow[]> {
  const ended = await tx
    .update(purchases)
    .set({ state: 'refunded', refundReason })
    .where(and(eq(purchases.checkoutId, checkoutId), eq(purchases.state, 'paid'), which))
    .returning();
  await tellBuyer(ctx, tx, ended, refundReason);
  return ended;
}
