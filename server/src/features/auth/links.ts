import type { IdentityProof, LinkedMethods, SignInMethod } from '@surf/core/auth';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { getUser, inTurn, users, type User } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { dropIdentities } from './apple.ts';
import { ownerOf, provedIdentity } from './enrol.ts';
import { identities } from './tables.ts';

const taken = (): Refusal =>
  new Refusal(409, 'method_taken', {
    en: 'Another account signs in this way. Sign in to that one and remove it there first, or delete that account.',
    ja: 'このログイン方法は別のアカウントで使われています。先にそのアカウントで連携を解除するか、アカウントを削除してください。',
  });

const addressGoneMail = {
  en: {
    subject: 'This address no longer signs in to Surf Clips',
    text: 'It was changed or removed in your profile. If that was not you, contact us at once:',
  },
  ja: {
    subject: 'Surf Clipsのメールアドレスが変更されました',
    text: 'このアドレスはマイページで変更または解除されたため、ログインに使えなくなりました。お心当たりがない場合は、至急ご連絡ください:',
  },
};

async function warnOldAddress(ctx: Context, { email, locale }: User): Promise<void> {
  if (!email) return;
  const { subject, text } = addressGoneMail[locale];
  await ctx.mail
    .send({ to: email, subject, text: `${text} ${ctx.publicUrl}/legal/notice` })
    .catch(() => ctx.log.warn('the former address of an account could not be told'));
}

export async function linkedMethods(db: Db, userId: string): Promise<LinkedMethods> {
  const linked = await db.select().from(identities).where(eq(identities.userId, userId));
  const has = (provider: string): boolean => linked.some((identity) => identity.provider === provider);
  return { email: (await getUser(db, userId)).email, apple: has('apple'), google: has('google') };
}

const uniqueViolation = z.object({ cause: z.object({ code: z.literal('23505') }) });

/** Sets or replaces the account's address with one that was just proved. */
export async function linkEmail(ctx: Context, userId: string, email: string): Promise<void> {
  const before = await getUser(ctx.db, userId);
  await ctx.db
    .update(users)
    .set({ email })
    .where(eq(users.id, userId))
    .catch((error: unknown) => {
      throw uniqueViolation.safeParse(error).success ? taken() : error;
    });
  if (before.email !== email) await warnOldAddress(ctx, before);
}

/** Takes the place of any other identity that the account has with the same provider. */
export async function linkIdentity(ctx: Context, userId: string, proof: IdentityProof): Promise<void> {
  const identity = await provedIdentity(ctx, proof);
  await inTurn(ctx, userId, async (tx) => {
    const owner = await ownerOf(tx, identity);
    if (owner === userId) return;
    if (owner) throw taken();
    await dropIdentities(ctx, tx, userId, eq(identities.provider, identity.provider));
    await tx.insert(identities).values({ ...identity, userId });
  });
}

export async function unlink(ctx: Context, userId: string, method: SignInMethod): Promise<void> {
  const before = await inTurn(ctx, userId, async (tx, user) => {
    const { [method]: _leaving, ...others } = await linkedMethods(tx, userId);
    if (!Object.values(others).some(Boolean)) {
      throw new Refusal(409, 'last_method', {
        en: 'This is your only way to sign in. Add another one first.',
        ja: 'ほかにログイン方法がないため解除できません。先に別の方法を追加してください。',
      });
    }
    if (method === 'email') await tx.update(users).set({ email: null }).where(eq(users.id, userId));
    else await dropIdentities(ctx, tx, userId, eq(identities.provider, method));
    return user;
  });
  if (method === 'email') await warnOldAddress(ctx, before);
}
