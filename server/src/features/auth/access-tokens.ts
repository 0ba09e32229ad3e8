import { subtle } from 'node:crypto';
import { MINUTE_MS, plusMs } from '@surf/core/common';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { compactVerify, decodeJwt, jwtVerify, SignJWT } from 'jose';
import type { Db } from '../../platform/database/index.ts';
import { onceEach } from '../../platform/once-each.ts';
import { Refusal } from '../../platform/refusal.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../context.ts';
import { signIns } from './tables.ts';

const LIFETIME_MS = 15 * MINUTE_MS;
const ACCESS = { alg: 'HS256', typ: 'at+jwt', audience: 'surf-api' };

interface Claims {
  sub: string;
  /** The sign-in's id. */
  sid: string;
}

const accessKey = onceEach((ctx: Context) =>
  subtle.importKey(
    'raw',
    new Uint8Array(ctx.signer('access tokens').key),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export const signAccessToken = async (ctx: Context, userId: string, signInId: string): Promise<string> =>
  new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: ACCESS.alg, typ: ACCESS.typ })
    .setSubject(userId)
    .setAudience(ACCESS.audience)
    .setExpirationTime(plusMs(ctx.clock.now(), LIFETIME_MS))
    .sign(await accessKey(ctx));

const findSignIn = onceEach((db: Db) =>
  db
    .select({ id: signIns.id })
    .from(signIns)
    .where(eq(signIns.id, sql.placeholder('id')))
    .prepare('find_sign_in'),
);

/** The account behind an `Authorization` header. Its sign-in is read each time, so signing out acts at once. */
export async function identify(ctx: Context, authorization: string): Promise<string | null> {
  const verified = await jwtVerify<Claims>(authorization.replace(/^Bearer /i, ''), await accessKey(ctx), {
    algorithms: [ACCESS.alg],
    typ: ACCESS.typ,
    audience: ACCESS.audience,
    currentDate: ctx.clock.now(),
  }).catch(() => null);
  if (!verified) return null;
  const [live] = await findSignIn(ctx.db).execute({ id: verified.payload.sid });
  return live ? verified.payload.sub : null;
}

/** Tells a device that its account is gone, so that it wipes its copy. The token may have expired long ago. */
export async function refuseDeleted(ctx: Context, accessToken: string): Promise<void> {
  const ours = await compactVerify(accessToken, await accessKey(ctx), { algorithms: [ACCESS.alg] }).catch(
    () => null,
  );
  if (!ours) return;
  const deleted = and(eq(users.id, decodeJwt<Claims>(accessToken).sub), isNotNull(users.deletedAt));
  if ((await ctx.db.$count(users, deleted)) === 0) return;
  throw new Refusal(401, 'account_deleted', {
    en: 'This account has been deleted.',
    ja: 'このアカウントは削除されました。',
  });
}
