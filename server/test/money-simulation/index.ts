import { HOUR_MS } from '@surf/core/common';
import { and, isNotNull, sql } from 'drizzle-orm';
import { reconcile, runPayouts } from '../../src/features/payments/index.ts';
import { purchases } from '../../src/features/purchases/index.ts';
import { withScratchDir } from '../../src/platform/scratch.ts';
import { Refusal } from '../../src/platform/refusal.ts';
import { startServer } from '../server.ts';
import { compareWithProvider } from './compare.ts';
import { deck, join, publish, settle } from './operations.ts';
import { backUp } from './restores.ts';
import { Crash, openWorld, type Fault, type World } from './world.ts';

export interface Outcome {
  /** What the audit and the comparison with the provider found. */
  mismatches: string[];
  restores: number;
  /** Purchases paid at a session price. */
  discounted: number;
  /** The number and the sum of the entries of each kind. One seed always gives the same. */
  books: Record<string, { entries: number; jpy: number }>;
}

const isExpected = (error: unknown): boolean =>
  error instanceof Crash || error instanceof Refusal || String(error).includes('The stand-in cannot refund');

/** Each restore loses up to this many steps. */
const MOST_STEPS_LOST = 400;

/** Gives the number of restores: one in every 5,000 steps, and two in a shorter run. */
async function play(world: World, count: number, backupDir: string): Promise<number> {
  const period = Math.min(5000, Math.floor(count / 2));
  let backup = { restoreAt: 0, restore: () => Promise.resolve() };
  let restores = 0;
  for (let person = 0; person < 30; person++) await join(world, person < 5 ? world.filmers : world.buyers);
  for (let clip = 0; clip < 10; clip++) await publish(world);
  for (let step = 1; step <= count; step++) {
    if (step % period === Math.floor(period / 2)) {
      const restoreAt = step + 1 + world.dice.below(Math.min(MOST_STEPS_LOST, Math.floor(period / 2) - 1));
      backup = { restoreAt, restore: await backUp(world, backupDir) };
    }
    if (step === backup.restoreAt) {
      await backup.restore();
      restores++;
    }
    const operation = world.dice.pick(deck);
    try {
      await operation?.run(world);
    } catch (cause) {
      if (!isExpected(cause)) throw new Error(`Step ${step}, ${operation?.name}, failed`, { cause });
    }
    // Years pass in minutes here, so autovacuum would leave the planner with statistics of empty tables.
    if (step % 5000 === 1000) await world.ctx.db.execute(sql`vacuum analyze`);
  }
  return restores;
}

/** Undelivered webhooks are never delivered: what they said has to be found by reconciliation. */
async function calmDown(world: World): Promise<void> {
  world.crashRate = 0;
  for (const job of world.jobs.splice(0)) await job();
  world.pass(HOUR_MS);
  await reconcile(world.ctx);
  await settle(world);
  await runPayouts(world.ctx, { dryRun: false });
}

/** Plays `count` operations on a new server, through the functions behind the routes, jobs and commands. */
export async function simulateMoney(seed: number, count: number, fault?: Fault): Promise<Outcome> {
  const server = await startServer({ EARNINGS_HOLD_DAYS: '1', LOG_LEVEL: 'silent' });
  try {
    const { db } = server.ctx;
    const world = await openWorld(server, seed, fault);
    const restores = await withScratchDir((dir) => play(world, count, dir));
    await calmDown(world);
    const audit = await server.command('audit');
    const found = audit.rows?.map(({ mismatch }) => String(mismatch)) ?? [audit.summary];
    const { rows } = await db.execute<{ kind: string; entries: number; jpy: number }>(sql`
      select kind, count(*)::int as entries, sum(greatest(abs(cash_jpy), abs(filmer_jpy)))::float as jpy
      from ledger_entries group by kind order by kind`);
    return {
      mismatches: [...found, ...world.overpayments, ...(await compareWithProvider(db, world.fees))],
      restores,
      discounted: await db.$count(
        purchases,
        and(isNotNull(purchases.listPriceJpy), isNotNull(purchases.paidAt)),
      ),
      books: Object.fromEntries(rows.map(({ kind, ...sums }) => [kind, sums])),
    };
  } finally {
    await server.stop();
  }
}

/** A planted fault: reconciliation never hears of the events whose webhooks were lost. */
export const overlookMissedEvents: Fault = () => ({ eventsSince: () => Promise.resolve([]) });

/** A planted fault: a payout that is tried again goes out under a new id, as if its idempotency key were lost. */
export const forgetPayoutIds = (): Fault => {
  const tried = new Set<string>();
  return (payments) => ({
    readPayout: () => Promise.resolve(null),
    sendPayout(request) {
      const payoutId = tried.has(request.payoutId) ? crypto.randomUUID() : request.payoutId;
      tried.add(request.payoutId);
      return payments.sendPayout({ ...request, payoutId });
    },
  });
};
