import type { Tries } from '@surf/core/art';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { artTryLedger as ledger } from './tables.ts';

export async function countTries(db: Db, userId: string): Promise<Tries> {
  const total = (pot: keyof Tries) =>
    sql<number>`coalesce(sum(${ledger.delta}) filter (where ${eq(ledger.pot, pot)}), 0)::int`;
  return onlyRow(
    await db
      .select({ earned: total('earned'), bought: total('bought') })
      .from(ledger)
      .where(eq(ledger.userId, userId)),
  );
}

export async function recordTries(ctx: Context, tx: Db, entry: typeof ledger.$inferInsert): Promise<void> {
  await tx.insert(ledger).values({ ...entry, createdAt: ctx.clock.now() });
}

/** Earned tries go first. The caller has locked the user. */
export async function useTry(ctx: Context, tx: Db, userId: string, generationId: string): Promise<void> {
  const { earned, bought } = await countTries(tx, userId);
  if (earned + bought === 0) {
    throw new Refusal(402, 'no_tries', {
      en: 'You have no tries left. Buy a pack or do a Beach clean-up.',
      ja: '残り回数がありません。回数パックを購入するか、ビーチクリーンに参加してください。',
    });
  }
  await recordTries(ctx, tx, {
    userId,
    generationId,
    delta: -1,
    reason: 'use',
    pot: earned > 0 ? 'earned' : 'bought',
  });
}

/** Puts a generation's try back in the pot that it came from. */
export async function returnTry(ctx: Context, tx: Db, generationId: string): Promise<void> {
  const { userId, pot } = onlyRow(
    await tx
      .select()
      .from(ledger)
      .where(and(eq(ledger.generationId, generationId), eq(ledger.reason, 'use'))),
  );
  await recordTries(ctx, tx, { userId, generationId, pot, delta: 1, reason: 'refund' });
}
