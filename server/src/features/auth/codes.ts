import { randomInt } from 'node:crypto';
import { MINUTE_MS, plusMs, type Locale } from '@surf/core/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Limit } from '../../platform/rate-limit/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { isMailRefused } from '../../services/mail/index.ts';
import type { Context } from '../context.ts';
import { signInCodes } from './tables.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;
const codesPerAddress: Limit = { name: 'codes-per-address', times: 8, perS: 3600 };
// Mobile carriers put many people behind one IP address.
const codesPerClient: Limit = { name: 'codes-per-client', times: 600, perS: 3600 };

const codeMail = {
  en: (code: string) => ({
    subject: `${code} is your Surf Clips sign-in code`,
    text: `Enter ${code} to sign in. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this mail.`,
  }),
  ja: (code: string) => ({
    subject: `Surf Clipsの確認コード: ${code}`,
    text: `確認コード ${code} を入力してログインしてください。有効期限は10分です。\n\nお心当たりがない場合は、このメールを破棄してください。`,
  }),
};

const hashOf = (ctx: Context, ...parts: string[]): string =>
  ctx.signer('sign-in codes').sign(parts.join('\n'));

export async function sendCode(ctx: Context, email: string, locale: Locale, ip: string): Promise<void> {
  const uses = [await ctx.rateLimit(codesPerClient, ip), await ctx.rateLimit(codesPerAddress, email)];
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await ctx.mail.send({ to: email, ...codeMail[locale](code) }).catch(async (err: unknown) => {
    if (isMailRefused(err)) {
      throw new Refusal(422, 'address_refused', {
        en: 'Mail cannot be sent to that address. Check its spelling.',
        ja: 'このアドレスにはメールを送信できません。入力内容をご確認ください。',
      });
    }
    for (const takeBack of uses) await takeBack();
    ctx.log.error({ err }, 'a sign-in code could not be mailed');
    throw new Refusal(503, 'mail_unavailable', {
      en: 'We cannot send mail just now. Try again in a few minutes.',
      ja: '現在メールを送信できません。数分後にもう一度お試しください。',
    });
  });
  // Stored only once it is mailed: a request that is not counted must not bring five more guesses.
  const fresh = {
    codeHash: hashOf(ctx, email, code),
    attempts: 0,
    expiresAt: plusMs(ctx.clock.now(), CODE_LIFETIME_MS),
  };
  await ctx.db
    .insert(signInCodes)
    .values({ emailHash: hashOf(ctx, email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
}

/** Uses the code up, or refuses. The attempt is counted first, so parallel guesses cannot pass the limit. */
export async function redeemCode(ctx: Context, email: string, code: string): Promise<void> {
  const forAddress = eq(signInCodes.emailHash, hashOf(ctx, email));
  const allowed = await ctx.db
    .update(signInCodes)
    .set({ attempts: sql`${signInCodes.attempts} + 1` })
    .where(
      and(forAddress, lt(signInCodes.attempts, MAX_ATTEMPTS), gt(signInCodes.expiresAt, ctx.clock.now())),
    )
    .returning();
  if (allowed.length === 0) {
    throw new Refusal(400, 'code_expired', {
      en: 'That code no longer works. Ask for a new one.',
      ja: 'このコードは使えなくなりました。コードを再送信してください。',
    });
  }
  const used = await ctx.db
    .delete(signInCodes)
    .where(and(forAddress, eq(signInCodes.codeHash, hashOf(ctx, email, code))))
    .returning();
  if (used.length === 0) {
    throw new Refusal(400, 'code_wrong', { en: 'That is not the code we sent.', ja: 'コードが違います。' });
  }
}
