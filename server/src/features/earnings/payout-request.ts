import { formatYen, type Localized } from '@surf/core/common';
import { and, eq, or } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { idTaken, Refusal } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { balanceOf, lockFilmers, payoutEntry, post } from '../payments/ledger/index.ts';
import { accountNeeded, findPayoutAccount } from './account.ts';
import { payouts, type PayoutRow } from './tables.ts';

type Request = Pick<PayoutRow, 'id' | 'filmerId' | 'amountJpy'>;

/** Sets the amount aside at once, so that it cannot be asked for twice. The filmer must be locked. */
export async function openPayout(tx: Db, request: Request, createdAt: Date): Promise<PayoutRow> {
  const payout = onlyRow(
    await tx
      .insert(payouts)
      .values({ ...request, state: 'requested', createdAt })
      .returning(),
  );
  await post(tx, [payoutEntry('payout', payout, createdAt)]);
  return payout;
}

export const requestPayout = (ctx: Context, request: Request): Promise<PayoutRow> =>
  ctx.db.transaction(async (tx) => {
    const { id, filmerId, amountJpy } = request;
    const refuse = (code: string, text: Localized): Refusal => new Refusal(409, code, text);
    await lockFilmers(tx, [filmerId]);
    const isOpen = and(eq(payouts.filmerId, filmerId), eq(payouts.state, 'requested'));
    const others = await tx
      .select()
      .from(payouts)
      .where(or(eq(payouts.id, id), isOpen));
    const known = others.find((payout) => payout.id === id);
    if (known && known.filmerId !== filmerId) throw idTaken();
    if (known) return known;
    if (others.length > 0) {
      throw refuse('payout_open', {
        en: 'Your last payout has not been sent yet.',
        ja: '前回の振込がまだ完了していません。',
      });
    }
    if (!(await findPayoutAccount(tx, filmerId))?.ready) throw accountNeeded();
    if (amountJpy < ctx.settings.MIN_PAYOUT_JPY) {
      const minimum = formatYen(ctx.settings.MIN_PAYOUT_JPY);
      throw refuse('below_minimum', {
        en: `Payouts start at ${minimum}.`,
        ja: `振込は${minimum}から申請できます。`,
      });
    }
    const now = ctx.clock.now();
    const { availableJpy } = await balanceOf(tx, filmerId, now);
    if (amountJpy > availableJpy) {
      const available = formatYen(Math.max(0, availableJpy));
      throw refuse('not_available', {
        en: `Only ${available} is available.`,
        ja: `振込できる金額は${available}です。`,
      });
    }
    return openPayout(tx, request, now);
  });
