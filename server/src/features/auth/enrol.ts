import type { IdentityProof } from '@surf/core/auth';
import type { Locale } from '@surf/core/common';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { sealedGrant } from './apple.ts';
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

type Identity = Omit<typeof identities.$inferInsert, 'userId'>;

export async function provedIdentity(ctx: Context, proof: IdentityProof): Promise<Identity> {
  const { provider, authorizationCode: code } = proof;
  const subject = await ctx.identity.verify(proof);
  if (!subject) {
    throw new Refusal(400, 'identity_invalid', {
      en: 'That sign-in could not be confirmed. Try again.',
      ja: 'ログインを確認できませんでした。もう一度お試しください。',
    });
  }
  return {
    provider,
    subject,
    grant: provider === 'apple' && code ? await sealedGrant(ctx, subject, code) : undefined,
  };
}

/** Whose identity this is, if anyone's; it keeps the newer grant. Nobody else can claim it until `tx` ends. */
export async function ownerOf(tx: Db, { provider, subject, grant }: Identity): Promise<string | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${provider + subject}))`);
  const [known] = await tx
    .update(identities)
    .set({ subject, grant })
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)))
    .returning();
  return known?.userId;
}

/** An identity is its provider and subject. An address in the token never joins it to another account. */
export async function accountForIdentity(
  ctx: Context,
  proof: IdentityProof,
  locale: Locale,
): Promise<string> {
  const identity = await provedIdentity(ctx, proof);
  return ctx.db.transaction(async (tx) => {
    const owner = await ownerOf(tx, identity);
    if (owner) return owner;
    const newcomer = { displayName: proof.displayName, locale, createdAt: ctx.clock.now() };
    const user = onlyRow(await tx.insert(users).values(newcomer).returning());
    await tx.insert(identities).values({ ...identity, userId: user.id });
    return user.id;
  });
}
