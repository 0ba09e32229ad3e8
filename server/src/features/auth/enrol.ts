import type { IdentityProof } from '@surf/core/auth';
import type { Locale } from '@surf/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { identities } from './tables.ts';

/** The id of the account with this proved address, created if it is new. */
export async function accountForEmail(ctx: Context, email: string, locale: Locale): Promise<string> {
  const upserted = await ctx.db
    .insert(users)
    .values({ email, locale, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return onlyRow(upserted).id;
}

export async function provedSubject(ctx: Context, proof: IdentityProof): Promise<string> {
  const subject = await ctx.identity.verify(proof);
  if (subject) return subject;
  throw new Refusal(400, 'identity_invalid', {
    en: 'That sign-in could not be confirmed. Try again.',
    ja: 'ログインを確認できませんでした。もう一度お試しください。',
  });
}

/** An identity is its provider and subject. An address in the token never joins it to another account. */
export async function accountForIdentity(
  ctx: Context,
  proof: IdentityProof,
  locale: Locale,
): Promise<string> {
  const { provider, displayName } = proof;
  const subject = await provedSubject(ctx, proof);
  return ctx.db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${provider + subject}))`);
    const [known] = await tx
      .select()
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    if (known) return known.userId;
    const user = onlyRow(
      await tx.insert(users).values({ displayName, locale, createdAt: ctx.clock.now() }).returning(),
    );
    await tx.insert(identities).values({ provider, subject, userId: user.id });
    return user.id;
  });
}
