import { randomUUID } from 'node:crypto';
import { fromWallClock, JST, localDay } from '@surf/core/common';
import { and, eq, gt, gte, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { balanceOf, filmerDays, lockFilmers } from '../payments/ledger/index.ts';
import { trimPayout } from './payout-books.ts';
import { openPayout } from './payout-request.ts';
import { sendPayout } from './payouts.ts';
import { payoutAccounts, payouts, type PayoutRow } from './tables.ts';

export type RunLine = {
  payout: string | null;
  filmer: string;
  amountJpy: number;
  outcome: 'would send' | 'would return' | 'sent' | 'failed' | 'no answer' | 'held' | 'owed';
  reason: string;
};

/** Why a filmer must not be paid now, if there is a reason. */
export type Hold = (filmerId: string) => string | null;

interface Run {
  dryRun: boolean;
  hold: Hold;
}

/** Those who do not ask: a deleted account, which cannot, and a filmer who is paid monthly. */
const unaskedFilmers = (
  ctx: Context,
): Promise<{ filmerId: string; deletedAt: Date | null; ready: boolean | null }[]> =>
  ctx.db
    .select({ filmerId: users.id, deletedAt: users.deletedAt, ready: payoutAccounts.ready })
    .from(filmerDays)
    .innerJoin(users, eq(users.id, filmerDays.filmerId))
    .leftJoin(payoutAccounts, eq(payoutAccounts.filmerId, users.id))
    .where(or(isNotNull(users.deletedAt), and(payoutAccounts.monthly, payoutAccounts.ready)))
    .groupBy(users.id, payoutAccounts.ready)
    .having(gt(sql`sum(${filmerDays.earnedJpy} - ${filmerDays.paidOutJpy})`, 0))
    .orderBy(users.id);

/** Opens their payouts, and lists those that it leaves unopened. A deleted account is paid below the minimum too. */
async function askForOthers(ctx: Context, { dryRun, hold }: Run): Promise<RunLine[]> {
  const now = ctx.clock.now();
  const thisMonth = gte(payouts.createdAt, fromWallClock(`${localDay(now, JST).slice(0, 7)}-01`, JST));
  const lines: RunLine[] = [];
  for (const { filmerId, deletedAt, ready } of await unaskedFilmers(ctx)) {
    await ctx.db.transaction(async (tx) => {
      await lockFilmers(tx, [filmerId]);
      const { availableJpy: amountJpy, onHoldJpy, payingOutJpy } = await balanceOf(tx, filmerId, now);
      const isDue = deletedAt
        ? amountJpy > 0 && onHoldJpy === 0
        : amountJpy >= ctx.settings.MIN_PAYOUT_JPY &&
          (await tx.$count(payouts, and(eq(payouts.filmerId, filmerId), thisMonth))) === 0;
      if (!isDue || payingOutJpy > 0) return;
      const line = { payout: null, filmer: filmerId, amountJpy };
      const held = hold(filmerId);
      if (held) lines.push({ ...line, outcome: 'held', reason: held });
      else if (!ready)
        lines.push({
          ...line,
          outcome: 'owed',
          reason: 'Deleted, with no payout account. See: surf payouts --help',
        });
      else if (dryRun) lines.push({ ...line, outcome: 'would send', reason: '' });
      else await openPayout(tx, { id: randomUUID(), filmerId, amountJpy }, now);
    });
  }
  return lines;
}

type Result = Pick<RunLine, 'amountJpy' | 'outcome' | 'reason'>;

async function plan(ctx: Context, { filmerId, amountJpy, releasedAt, reason }: PayoutRow): Promise<Result> {
  const { availableJpy } = await balanceOf(ctx.db, filmerId, ctx.clock.now());
  const leftJpy = amountJpy + (releasedAt ? 0 : Math.min(0, availableJpy));
  return leftJpy > 0
    ? { amountJpy: leftJpy, outcome: 'would send', reason: reason ?? '' }
    : { amountJpy, outcome: 'would return', reason: 'Nothing is left of it' };
}

async function send(ctx: Context, { id, filmerId }: PayoutRow): Promise<Result> {
  await ctx.db.transaction(async (tx) => {
    await lockFilmers(tx, [filmerId]);
    await trimPayout(ctx, tx, filmerId, 'refund');
    const waiting = and(eq(payouts.id, id), eq(payouts.state, 'requested'), isNull(payouts.releasedAt));
    await tx.update(payouts).set({ releasedAt: ctx.clock.now() }).where(waiting);
  });
  const silence = await sendPayout(ctx, id).catch((err: unknown) => {
    ctx.log.warn({ err, payoutId: id }, 'payout left open');
    return (err as Error).message;
  });
  const { state, amountJpy, reason } = onlyRow(await ctx.db.select().from(payouts).where(eq(payouts.id, id)));
  if (state === 'requested') return { amountJpy, outcome: 'no answer', reason: silence ?? '' };
  return { amountJpy, outcome: state, reason: reason ?? '' };
}

/** Sends every payout that is due and not held. Reconciliation finishes any that gets no answer. */
export async function sendPayouts(ctx: Context, run: Run): Promise<RunLine[]> {
  const lines = await askForOthers(ctx, run);
  const requested = await ctx.db
    .select()
    .from(payouts)
    .where(eq(payouts.state, 'requested'))
    .orderBy(payouts.createdAt, payouts.filmerId);
  for (const payout of requested) {
    const held = run.hold(payout.filmerId);
    const result: Result = held
      ? { amountJpy: payout.amountJpy, outcome: 'held', reason: held }
      : await (run.dryRun ? plan : send)(ctx, payout);
    lines.push({ payout: payout.id, filmer: payout.filmerId, ...result });
  }
  return lines;
}
