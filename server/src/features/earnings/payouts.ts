import { formatYen } from '@surf/core/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import type { PayoutStatus } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { lockFilmers, payoutEntry, post } from '../payments/ledger/index.ts';
import { notify } from '../notifications/index.ts';
import { payoutAccounts, payouts, type PayoutRow } from './tables.ts';

function announce(ctx: Context, tx: Db, { filmerId, amountJpy }: PayoutRow, sent: boolean): Promise<void> {
  const yen = formatYen(amountJpy);
  const words = sent
    ? {
        title: { en: 'Your payout is on its way', ja: '振込手続きが完了しました' },
        body: { en: `${yen} was sent to your payout account.`, ja: `${yen}を振込先口座へ送金しました。` },
      }
    : {
        title: { en: 'Your payout did not go through', ja: '振込ができませんでした' },
        body: {
          en: `${yen} is back in your balance. Check your payout account and request it again.`,
          ja: `${yen}を残高に戻しました。振込先口座を確認して、もう一度申請してください。`,
        },
      };
  return notify(ctx, tx, { ...words, userId: filmerId, kind: 'payout', path: '/earnings' });
}

/** A payout only moves forward: requested, then sent, then failed. The filmer must be locked. */
export async function advancePayout(ctx: Context, tx: Db, id: string, status: PayoutStatus): Promise<void> {
  const payout = onlyRow(await tx.select().from(payouts).where(eq(payouts.id, id)));
  const steps = {
    requested: {
      sent: ['payout_sent'],
      refused: ['payout_failed'],
      returned: ['payout_sent', 'payout_returned'],
    },
    sent: { sent: [], refused: [], returned: ['payout_returned'] },
    failed: { sent: [], refused: [], returned: [] },
  } as const;
  const kinds = steps[payout.state][status];
  if (payout.state === 'failed' && status === 'sent')
    ctx.log.error({ payoutId: id }, 'the provider sent a payout that the books have as failed');
  if (kinds.length === 0) return;
  await post(
    tx,
    kinds.map((kind) => payoutEntry(kind, payout, ctx.clock.now())),
  );
  await tx
    .update(payouts)
    .set({ state: status === 'sent' ? 'sent' : 'failed' })
    .where(eq(payouts.id, id));
  await announce(ctx, tx, payout, status === 'sent');
}

async function follow(
  ctx: Context,
  id: string,
  ask: (payout: PayoutRow, accountId: string) => Promise<PayoutStatus | null>,
): Promise<void> {
  const [found] = await ctx.db
    .select({ payout: payouts, accountId: payoutAccounts.accountId })
    .from(payouts)
    .innerJoin(payoutAccounts, eq(payoutAccounts.filmerId, payouts.filmerId))
    .where(and(eq(payouts.id, id), isNotNull(payouts.releasedAt)));
  const status = found && (await ask(found.payout, found.accountId));
  if (!status) return;
  await ctx.db.transaction(async (tx) => {
    await lockFilmers(tx, [found.payout.filmerId]);
    await advancePayout(ctx, tx, id, status);
  });
}

/** Without an answer the payout stays open, and is tried again under the same id, which pays at most once. */
export const sendPayout = (ctx: Context, payoutId: string): Promise<void> =>
  follow(ctx, payoutId, async ({ state, amountJpy }, accountId) =>
    state === 'requested' ? ctx.payments.sendPayout({ payoutId, accountId, amountJpy }) : null,
  );

export const refreshPayout = (ctx: Context, payoutId: string): Promise<void> =>
  follow(ctx, payoutId, () => ctx.payments.readPayout(payoutId));
