import { and, eq, isNull, lte } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import type { PayoutStatus, Transfer } from '../../services/payments/index.ts';
import type { Context } from '../context.ts';
import { balanceOf, payoutEntry, post } from '../payments/ledger/index.ts';
import { tellFilmer } from './payout-notices.ts';
import { payouts, type PayoutRow } from './tables.ts';

// Everything here needs the payout's filmer to be locked.

const save = async (tx: Db, { id }: PayoutRow, changes: Partial<PayoutRow>): Promise<PayoutRow> =>
  onlyRow(await tx.update(payouts).set(changes).where(eq(payouts.id, id)).returning());

async function giveBack(
  ctx: Context,
  tx: Db,
  payout: PayoutRow,
  why: Partial<PayoutRow>,
): Promise<PayoutRow> {
  await post(tx, [payoutEntry('payout_failed', payout, ctx.clock.now())]);
  return save(tx, payout, { ...why, state: 'failed' });
}

const shortfalls = {
  refund: 'Refunds or disputes since the request',
  already_paid: 'An earlier payout had sent the money',
};

/** Lowers a filmer's waiting payout to what they still have, or cancels it when that is nothing. */
export async function trimPayout(
  ctx: Context,
  tx: Db,
  filmerId: string,
  problem: keyof typeof shortfalls,
): Promise<void> {
  const [payout] = await tx
    .select()
    .from(payouts)
    .where(and(eq(payouts.filmerId, filmerId), eq(payouts.state, 'requested'), isNull(payouts.releasedAt)));
  if (!payout) return;
  const now = ctx.clock.now();
  const shortJpy = -(await balanceOf(tx, filmerId, now)).availableJpy;
  if (shortJpy <= 0) return;
  const why = { problem, reason: shortfalls[problem] };
  const leftJpy = payout.amountJpy - shortJpy;
  if (leftJpy <= 0) return tellFilmer(ctx, tx, 'cancelled', await giveBack(ctx, tx, payout, why));
  const reduced = await save(tx, payout, {
    ...why,
    amountJpy: leftJpy,
    requestedJpy: payout.requestedJpy ?? payout.amountJpy,
  });
  await post(tx, [payoutEntry('payout_reduced', reduced, now, { amountJpy: shortJpy, leftJpy })]);
  await tellFilmer(ctx, tx, 'reduced', reduced);
}

/** Books a transfer that the books did not expect. The money has left, so the balance may go below zero. */
async function bookFound(
  ctx: Context,
  tx: Db,
  payout: PayoutRow,
  { amountJpy, sentAt }: Transfer,
): Promise<PayoutRow> {
  if (payout.state === 'requested') await giveBack(ctx, tx, payout, {});
  const found = await save(tx, payout, {
    state: 'sent',
    amountJpy,
    sentAt,
    requestedJpy: null,
    problem: null,
    reason: null,
  });
  await post(tx, [payoutEntry('payout_found', found, sentAt)]);
  // A filmer has one payout open at a time, so one released before this transfer is no longer in flight.
  await tx
    .update(payouts)
    .set({ releasedAt: null })
    .where(
      and(
        eq(payouts.filmerId, payout.filmerId),
        eq(payouts.state, 'requested'),
        lte(payouts.releasedAt, sentAt),
      ),
    );
  return found;
}

async function bookSent(ctx: Context, tx: Db, payout: PayoutRow, { sentAt }: Transfer): Promise<PayoutRow> {
  await post(tx, [payoutEntry('payout_sent', payout, sentAt)]);
  const sent = await save(tx, payout, { state: 'sent', sentAt });
  await tellFilmer(ctx, tx, 'sent', sent);
  return sent;
}

async function bookReturn(ctx: Context, tx: Db, payout: PayoutRow, { returnedJpy }: Transfer): Promise<void> {
  const part = { amountJpy: returnedJpy - payout.returnedJpy, leftJpy: payout.amountJpy - returnedJpy };
  if (part.amountJpy <= 0) return;
  const state = part.leftJpy > 0 ? 'sent' : 'failed';
  const returned = await save(tx, payout, {
    state,
    returnedJpy,
    problem: 'returned',
    reason: 'Reversed at the provider',
  });
  await post(tx, [payoutEntry('payout_returned', returned, ctx.clock.now(), part)]);
  await tellFilmer(ctx, tx, 'back', { ...returned, amountJpy: part.amountJpy });
}

/** Adds what the provider says to a payout. It only adds facts, so a report that was overtaken does no harm. */
export async function bookPayout(ctx: Context, tx: Db, id: string, status: PayoutStatus): Promise<void> {
  const payout = onlyRow(await tx.select().from(payouts).where(eq(payouts.id, id)));
  if (status.status === 'refused') {
    if (payout.state !== 'requested') return;
    return tellFilmer(
      ctx,
      tx,
      'back',
      await giveBack(ctx, tx, payout, { problem: status.cause, reason: status.reason }),
    );
  }
  if (payout.sentAt) return bookReturn(ctx, tx, payout, status);
  const expected = payout.state === 'requested' && payout.amountJpy === status.amountJpy;
  await bookReturn(ctx, tx, await (expected ? bookSent : bookFound)(ctx, tx, payout, status), status);
  if (!expected) await trimPayout(ctx, tx, payout.filmerId, 'already_paid');
}
