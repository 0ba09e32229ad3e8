import { DAY_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { and, eq, gt, gte, isNotNull, lt, not, or } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { checkouts, expireCheckouts, settleCheckout } from '../purchases/index.ts';
import { refreshAccount, sendPayout } from '../earnings/index.ts';
import { handleEvent } from './provider-events.ts';
import { payoutAccounts, payouts } from '../earnings/tables.ts';
import { providerCursor, providerEvents } from './tables.ts';

/** Events are read again from this far back, since a provider may list one late and clocks differ. */
const OVERLAP_MS = 10 * MINUTE_MS;
/** As far back as Stripe keeps events. */
const FIRST_READ_MS = 30 * DAY_MS;

export interface Reconciliation {
  missedEvents: number;
  asked: number;
  failures: string[];
}

type Attempt = (what: string, work: () => Promise<void>) => Promise<void>;

async function handleMissedEvents(ctx: Context, result: Reconciliation, attempt: Attempt): Promise<void> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const [cursor] = await db.select().from(providerCursor);
  const since = cursor
    ? plusMs(cursor.readUntil < now ? cursor.readUntil : now, -OVERLAP_MS)
    : plusMs(now, -FIRST_READ_MS);
  const events = await ctx.payments.eventsSince(since);
  const seen = await db.select().from(providerEvents).where(gte(providerEvents.handledAt, since));
  const handled = new Set(seen.map(({ id }) => id));
  for (const event of events.filter(({ eventId }) => !handled.has(eventId))) {
    result.missedEvents++;
    await attempt(`${event.subject} ${event.id}`, () => handleEvent(ctx, event));
  }
  // The cursor waits for an event that failed, so that it is read again.
  if (result.failures.length > 0) return;
  await db
    .insert(providerCursor)
    .values({ readUntil: now })
    .onConflictDoUpdate({ target: providerCursor.id, set: { readUntil: now } });
  await db.delete(providerEvents).where(lt(providerEvents.handledAt, since));
}

/** Finishes whatever a lost webhook, a timeout or a crash left open. One failure does not hold up the rest. */
export async function reconcile(ctx: Context): Promise<Reconciliation> {
  const { db } = ctx;
  const result: Reconciliation = { missedEvents: 0, asked: 0, failures: [] };
  const attempt: Attempt = (what, work) =>
    work().catch((err: unknown) => {
      ctx.log.warn({ err, what }, 'not reconciled');
      result.failures.push(`${what}: ${(err as Error).message}`);
    });
  async function ask(
    what: string,
    rows: { id: string }[],
    work: (ctx: Context, id: string) => Promise<void>,
  ): Promise<void> {
    result.asked += rows.length;
    for (const { id } of rows) await attempt(`${what} ${id}`, () => work(ctx, id));
  }

  await attempt('events', () => handleMissedEvents(ctx, result, attempt));
  const openCheckouts = await db
    .select({ id: checkouts.id })
    .from(checkouts)
    .where(or(eq(checkouts.state, 'pending'), gt(checkouts.owedJpy, 0), checkouts.needsSquaring))
    .orderBy(checkouts.createdAt, checkouts.id);
  await ask('checkout', openCheckouts, settleCheckout);
  await expireCheckouts(ctx);
  const openPayouts = await db
    .select({ id: payouts.id })
    .from(payouts)
    .where(and(eq(payouts.state, 'requested'), isNotNull(payouts.releasedAt)))
    .orderBy(payouts.filmerId);
  await ask('payout', openPayouts, sendPayout);
  const unfinishedAccounts = await db
    .select({ id: payoutAccounts.accountId })
    .from(payoutAccounts)
    .where(and(not(payoutAccounts.ready), gt(payoutAccounts.visitedAt, plusMs(ctx.clock.now(), -DAY_MS))))
    .orderBy(payoutAccounts.filmerId);
  await ask('account', unfinishedAccounts, refreshAccount);
  return result;
}

export const reconcilePayments: Job = {
  name: 'reconcile-payments',
  cron: '* * * * *',
  retries: 0,
  run: async (ctx) => void (await reconcile(ctx)),
};
