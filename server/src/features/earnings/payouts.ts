import { eq } from 'drizzle-orm';
import type { PayoutStatus, Transfer } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { lockFilmers } from '../payments/ledger/index.ts';
import type { Obstacle } from '../purchases/index.ts';
import { adoptAccount } from './account.ts';
import { bookPayout } from './payout-books.ts';
import { payoutAccounts, payouts, type PayoutRow } from './tables.ts';

async function follow(
  ctx: Context,
  id: string,
  ask: (payout: PayoutRow, accountId: string) => Promise<PayoutStatus | null>,
): Promise<void> {
  const [found] = await ctx.db
    .select({ payout: payouts, accountId: payoutAccounts.accountId })
    .from(payouts)
    .innerJoin(payoutAccounts, eq(payoutAccounts.filmerId, payouts.filmerId))
    .where(eq(payouts.id, id));
  const status = found && (await ask(found.payout, found.accountId));
  if (!status) return;
  await ctx.db.transaction(async (tx) => {
    await lockFilmers(tx, [found.payout.filmerId]);
    await bookPayout(ctx, tx, id, status);
  });
}

/** Without an answer the payout stays open, and is tried again under the same id, which pays at most once. */
export const sendPayout = (ctx: Context, payoutId: string): Promise<void> =>
  follow(ctx, payoutId, async ({ state, releasedAt, amountJpy }, accountId) =>
    state === 'requested' && releasedAt ? ctx.payments.sendPayout({ payoutId, accountId, amountJpy }) : null,
  );

export const refreshPayout = (ctx: Context, payoutId: string): Promise<void> =>
  follow(ctx, payoutId, () => ctx.payments.readPayout(payoutId));

/** Makes a sent payout that the database has lost again. Gives what prevents that. */
export async function rebuildPayout(ctx: Context, id: string, transfer: Transfer): Promise<Obstacle | null> {
  const { accountId, amountJpy, sentAt } = transfer;
  const { filmerId, isHere } = await adoptAccount(ctx, accountId);
  if (!filmerId)
    return { reason: `the provider does not say whose account ${accountId} is`, filmerIds: null };
  if (!isHere) return { reason: 'its filmer’s account is not in this database', filmerIds: [filmerId] };
  await ctx.db.transaction(async (tx) => {
    await lockFilmers(tx, [filmerId]);
    // A failed payout has nothing in the books, which is where this one starts.
    await tx
      .insert(payouts)
      .values({ id, filmerId, amountJpy, state: 'failed', createdAt: sentAt, releasedAt: sentAt })
      .onConflictDoNothing();
    await bookPayout(ctx, tx, id, transfer);
  });
  return null;
}
