import type { Channel } from '@surf/core/purchases';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { returnUrl } from '../purchases/index.ts';
import { payoutAccounts } from './tables.ts';

export const findPayoutAccount = async (
  db: Db,
  filmerId: string,
): Promise<typeof payoutAccounts.$inferSelect | undefined> =>
  (await db.select().from(payoutAccounts).where(eq(payoutAccounts.filmerId, filmerId)))[0];

export async function openAccountPage(ctx: Context, filmerId: string, channel: Channel): Promise<string> {
  const accountId =
    (await findPayoutAccount(ctx.db, filmerId))?.accountId ?? (await ctx.payments.createAccount(filmerId));
  const visitedAt = ctx.clock.now();
  const account = await ctx.db
    .insert(payoutAccounts)
    .values({ filmerId, accountId, visitedAt })
    .onConflictDoUpdate({ target: payoutAccounts.filmerId, set: { visitedAt } })
    .returning();
  return ctx.payments.accountPage(onlyRow(account).accountId, returnUrl(ctx, channel, '/earnings'));
}

export async function refreshAccount(ctx: Context, accountId: string): Promise<void> {
  const account = eq(payoutAccounts.accountId, accountId);
  if ((await ctx.db.$count(payoutAccounts, account)) === 0) return;
  await ctx.db
    .update(payoutAccounts)
    .set({ ready: await ctx.payments.isAccountReady(accountId) })
    .where(account);
}
