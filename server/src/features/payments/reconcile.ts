import { DAY_MS, plusMs } from '@surf/core/common';
import { and, eq, gt, isNotNull, not, or } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { refreshAccount, sendPayout, sendPayouts, type Hold, type RunLine } from '../earnings/index.ts';
import { payoutAccounts, payouts } from '../earnings/tables.ts';
import type { Job } from '../feature.ts';
import { checkouts, expireCheckouts, settleCheckout } from '../purchases/index.ts';
import { attempt, bookMovements, catchUp } from './catch-up.ts';
import { unsettledStrays } from './strays.ts';
import { isUnsettled, strays } from './tables.ts';

export interface Reconciliation {
  missedEvents: number;
  asked: number;
  failures: string[];
}

/** No money leaves while the books may be missing some that has left already. */
async function payoutHold(ctx: Context, payoutsKnown: boolean): Promise<Hold> {
  if (!payoutsKnown) return () => 'The provider’s payouts could not be read. See: surf reconcile';
  const open = await unsettledStrays(ctx.db);
  return (filmerId) => {
    const stray = open.find(({ filmerIds }) => filmerIds?.includes(filmerId) ?? true);
    return stray ? `The books lack ${stray.subject} ${stray.id}. Run: surf settle` : null;
  };
}

/** The operator's payout run. It reads the provider first, in case the database has just been restored. */
export async function runPayouts(ctx: Context, { dryRun }: { dryRun: boolean }): Promise<RunLine[]> {
  const { payoutsKnown } = await catchUp(ctx);
  return sendPayouts(ctx, { dryRun, hold: await payoutHold(ctx, payoutsKnown) });
}

/** Finishes whatever a lost webhook, a timeout, a crash or a restore left open. One failure does not hold up the rest. */
export async function reconcile(ctx: Context): Promise<Reconciliation> {
  const { db } = ctx;
  const { missedEvents, failures, payoutsKnown } = await catchUp(ctx);
  let asked = 0;
  async function ask(
    what: string,
    rows: { id: string }[],
    work: (ctx: Context, id: string) => Promise<void>,
  ): Promise<void> {
    asked += rows.length;
    for (const { id } of rows) await attempt(ctx, failures, `${what} ${id}`, () => work(ctx, id));
  }

  const openCheckouts = await db
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(or(eq(checkouts.state, 'pending'), gt(checkouts.owedJpy, 0), checkouts.needsSquaring))
    .orderBy(checkouts.createdAt, checkouts.id);
  await ask('checkout', openCheckouts, settleCheckout);
  await expireCheckouts(ctx);
  const hold = await payoutHold(ctx, payoutsKnown);
  const openPayouts = await db
    .select()
    .from(payouts)
    .where(and(eq(payouts.state, 'requested'), isNotNull(payouts.releasedAt)))
    .orderBy(payouts.filmerId);
  await ask(
    'payout',
    openPayouts.filter(({ filmerId }) => !hold(filmerId)),
    sendPayout,
  );
  const unfinishedAccounts = await db
    .select({ id: payoutAccounts.accountId })
    .from(payoutAccounts)
    .where(and(not(payoutAccounts.ready), gt(payoutAccounts.visitedAt, plusMs(ctx.clock.now(), -DAY_MS))))
    .orderBy(payoutAccounts.filmerId);
  await ask('account', unfinishedAccounts, refreshAccount);
  await attempt(ctx, failures, 'fees', () => bookMovements(ctx));
  const unsettled = await db.$count(strays, isUnsettled);
  if (unsettled > 0)
    failures.push(`Payments and payouts that the books lack: ${unsettled}. Run: surf settle`);
  return { missedEvents, asked, failures };
}

export const reconcilePayments: Job = {
  name: 'reconcile-payments',
  cron: '* * * * *',
  retries: 0,
  run: async (ctx) => void (await reconcile(ctx)),
};
