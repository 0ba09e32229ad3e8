import { and, eq, type SQL } from 'drizzle-orm';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { identities } from './tables.ts';

const sealingKey = (ctx: Context): Buffer => ctx.signer('apple grants').key;

/** Apple's refresh token, encrypted. Sign-in goes on without it, and the next sign-in tries again. */
export async function sealedGrant(ctx: Context, subject: string, code: string): Promise<string | undefined> {
  const grant = await ctx.identity.apple?.exchange(code).catch((err: unknown) => {
    ctx.log.warn({ err }, 'Apple gave no refresh token');
  });
  if (!grant || grant.subject !== subject) return undefined;
  return new CompactEncrypt(Buffer.from(grant.refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(ctx));
}

export const revokeApple: Job<{ grant: string }> = {
  name: 'auth.revoke-apple',
  // Ten minutes apart at the end, so it outlasts a day of Apple being down.
  retries: 160,
  async run(ctx, { grant }) {
    const { plaintext } = await compactDecrypt(grant, sealingKey(ctx));
    await ctx.identity.apple?.revoke(Buffer.from(plaintext).toString());
  },
};

/** Deletes a person's identities, and tells Apple. */
export async function dropIdentities(ctx: Context, tx: Db, userId: string, which?: SQL): Promise<void> {
  const dropped = await tx
    .delete(identities)
    .where(and(eq(identities.userId, userId), which))
    .returning();
  for (const { grant } of dropped) if (grant) await ctx.queue.send(tx, revokeApple, { grant });
}
