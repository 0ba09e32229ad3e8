import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull, isNull, ne, notExists, or, gt, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { balanceOf, filmerDays, lockFilmers } from '../payments/ledger/index.ts';
import { openPayout } from './payout-request.ts';
import { advancePayout, sendPayout } from './payouts.ts';
import { payoutAccounts, payouts, type PayoutRow } from './tables.ts';

export type RunLine = {
  payout: string | null;
  filmer: string;
  amountJpy: number;
  outcome: 'would send' | 'would return' | 'sent' | 'failed' | 'no answer';
};

/** A deleted account cannot ask, so what it is owed goes out unasked and below the minimum, until one attempt fails. */
async function payDeletedAccounts(ctx: Context, dryRun: boolean): Promise<RunLine[]> {
  const unsettled = or(
    eq(payouts.state, 'requested'),
    and(ne(payouts.state, 'sent'), gt(payouts.createdAt, users.deletedAt)),
  );
  const owed = sql`(select sum(${filmerDays.earnedJpy} - ${filmerDays.paidOutJpy}) from ${filmerDays} where ${filmerDays.filmerId} = ${users.id})`;
  const filmers = await ctx.db
    .select({ filmerId: users.id })
    .from(payoutAccounts)
    .innerJoin(users, eq(users.id, payoutAccounts.filmerId))
    .where(
      and(
        payoutAccounts.ready,
        isNotNull(users.deletedAt),
        gt(owed, 0),
        notExists(
          ctx.db
            .select()
            .from(payouts)
            .where(and(eq(payouts.filmerId, users.id), unsettled)),
        ),
      ),
    );
  const planned: RunLine[] = [];
  for (const { filmerId } of filmers) {
    await ctx.db.transaction(async (tx) => {
      await lockFilmers(tx, [filmerId]);
      const now = ctx.clock.now();
      const { availableJpy: amountJpy, onHoldJpy, payingOutJpy } = await balanceOf(tx, filmerId, now);
      if (amountJpy <= 0 || onHoldJpy > 0 || payingOutJpy > 0) return;
      if (dryRun) planned.push({ payout: null, filmer: filmerId, amountJpy, outcome: 'would send' });
      else await openPayout(tx, { id: randomUUID(), filmerId, amountJpy }, now);
    });
  }
  return planned;
}

/** Refunds since the request can leave a filmer owing more than even their held sales cover. */
async function isCovered(ctx: Context, db: Context['db'], payout: PayoutRow): Promise<boolean> {
  const { availableJpy, onHoldJpy } = await balanceOf(db, payout.filmerId, ctx.clock.now());
  return payout.releasedAt !== null || availableJpy + onHoldJpy >= 0;
}

async function release(ctx: Context, { id, filmerId }: PayoutRow): Promise<RunLine['outcome']> {
  await ctx.db.transaction(async (tx) => {
    await lockFilmers(tx, [filmerId]);
    const waiting = and(eq(payouts.id, id), eq(payouts.state, 'requested'), isNull(payouts.releasedAt));
    const [payout] = await tx.select().from(payouts).where(waiting);
    if (!payout) return;
    if (await isCovered(ctx, tx, payout))
      await tx.update(payouts).set({ releasedAt: ctx.clock.now() }).where(waiting);
    else await advancePayout(ctx, tx, id, 'refused');
  });
  await sendPayout(ctx, id).catch((err: unknown) => ctx.log.warn({ err, payoutId: id }, 'payout left open'));
  const { state } = onlyRow(await ctx.db.select().from(payouts).where(eq(payouts.id, id)));
  return state === 'requested' ? 'no answer' : state;
}

/** Sends every requested payout. Reconciliation finishes any that gets no answer. */
export async function runPayouts(ctx: Context, { dryRun }: { dryRun: boolean }): Promise<RunLine[]> {
  const lines = await payDeletedAccounts(ctx, dryRun);
  const requested = await ctx.db
    .select()
    .from(payouts)
    .where(eq(payouts.state, 'requested'))
    .orderBy(payouts.createdAt, payouts.filmerId);
  for (const payout of requested) {
    const plan = async (): Promise<RunLine['outcome']> =>
      (await isCovered(ctx, ctx.db, payout)) ? 'would send' : 'would return';
    const outcome = await (dryRun ? plan() : release(ctx, payout));
    lines.push({ payout: payout.id, filmer: payout.filmerId, amountJpy: payout.amountJpy, outcome });
  }
  return lines;
}
