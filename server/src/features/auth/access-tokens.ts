import { subtle } from 'node:crypto';
import { MINUTE_MS, plusMs } from '@surf/core/common';
import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import QuickLRU from 'quick-lru';
import type { Db } from '../../platform/database/index.ts';
import { onceEach } from '../../platform/once-each.ts';
import type { Context } from '../context.ts';
import { signIns } from './tables.ts';

const LIFETIME_MS = 15 * MINUTE_MS;
const ACCESS = { alg: 'HS256', typ: 'at+jwt', audience: 'surf-api' };

interface Claims {
  sub: string;
  /** The sign-in's id. */
  sid: string;
  /** In seconds. */
  exp: number;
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

/** A device sends one token with every request for a quarter of an hour, so its signature is checked once. */
const verified = onceEach((_ctx: Context) => new QuickLRU<string, Claims>({ maxSize: 10_000 }));

async function verify(ctx: Context, token: string): Promise<Claims> {
  const { payload } = await jwtVerify<Claims>(token, await accessKey(ctx), {
    algorithms: [ACCESS.alg],
    typ: ACCESS.typ,
    audience: ACCESS.audience,
    currentDate: ctx.clock.now(),
  });
  verified(ctx).set(token, payload);
  return payload;
}

/** Requests that arrive in one turn of the event loop share a query. Nothing is remembered between them. */
const liveSignIns = onceEach((db: Db) => {
  const query = db
    .select({ id: signIns.id })
    .from(signIns)
    .where(sql`${signIns.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('live_sign_ins');
  return new DataLoader<string, boolean>(
    async (ids) => {
      const live = new Set((await query.execute({ ids })).map(({ id }) => id));
      return ids.map((id) => live.has(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
});

/** The account behind an `Authorization` header. Its sign-in is read each time, so signing out acts at once. */
export async function identify(ctx: Context, authorization: string): Promise<string | null> {
  const token = authorization.replace(/^Bearer /i, '');
  const claims = verified(ctx).get(token) ?? (await verify(ctx, token).catch(() => null));
  if (!claims || claims.exp * 1000 <= ctx.clock.now().getTime()) return null;
  return (await liveSignIns(ctx.db).load(claims.sid)) ? claims.sub : null;
}
