import { id } from '@surf/core/common';
import type { Channel } from '@surf/core/purchases';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { returnUrl } from '../purchases/index.ts';
import { payoutAccounts } from './tables.ts';

export const findPayoutAccount = async (
  db: Db,
  filmerId: string,
): Promise<typeof payoutAccounts.$inferSelect | undefined> =>
  (await db.select().from(payoutAccounts).where(eq(payoutAccounts.filmerId, filmerId)))[0];

export const accountNeeded = (): Refusal =>
  new Refusal(409, 'payout_account_needed', {
    en: 'Set up your payout account first.',
    ja: '先に振込先口座を登録してください。',
  });

/** The provider wants an address for a new account. `email` is for a deleted filmer, who has none here. */
export async function openAccountPage(
  ctx: Context,
  filmerId: string,
  channel: Channel,
  email?: string,
): Promise<string> {
  const filmer = onlyRow(await ctx.db.select().from(users).where(eq(users.id, filmerId)));
  const accountId =
    (await findPayoutAccount(ctx.db, filmerId))?.accountId ??
    (await ctx.payments.createAccount(filmerId, email ?? filmer.email));
  const visitedAt = ctx.clock.now();
  const account = await ctx.db
    .insert(payoutAccounts)
    .values({ filmerId, accountId, visitedAt })
    .onConflictDoUpdate({ target: payoutAccounts.filmerId, set: { visitedAt } })
    .returning();
  return ctx.payments.accountPage(onlyRow(account).accountId, returnUrl(ctx, channel, '/earnings'));
}

/** Whose account this is, by the provider's word where we have no record. A restore may have lost ours. */
export async function adoptAccount(
  ctx: Context,
  accountId: string,
): Promise<{ filmerId: string | null; isHere: boolean }> {
  const { db } = ctx;
  const [known] = await db.select().from(payoutAccounts).where(eq(payoutAccounts.accountId, accountId));
  if (known) return { filmerId: known.filmerId, isHere: true };
  const account = await ctx.payments.readAccount(accountId);
  const filmerId = id.safeParse(account.filmerId).data ?? null;
  if (!filmerId || (await db.$count(users, eq(users.id, filmerId))) === 0) return { filmerId, isHere: false };
  await db
    .insert(payoutAccounts)
    .values({ filmerId, accountId, ready: account.ready, visitedAt: ctx.clock.now() })
    .onConflictDoNothing();
  return { filmerId, isHere: true };
}

export async function refreshAccount(ctx: Context, accountId: string): Promise<void> {
  if (!(await adoptAccount(ctx, accountId)).isHere) return;
  const { ready } = await ctx.payments.readAccount(accountId);
  await ctx.db.update(payoutAccounts).set({ ready }).where(eq(payoutAccounts.accountId, accountId));
}

export async function setMonthly(db: Db, filmerId: string, monthly: boolean): Promise<void> {
  const changed = await db
    .update(payoutAccounts)
    .set({ monthly })
    .where(eq(payoutAccounts.filmerId, filmerId))
    .returning();
  if (monthly && changed.length === 0) throw accountNeeded();
}
