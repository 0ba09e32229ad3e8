import { randomUUID } from 'node:crypto';
import type { Tokens } from '@surf/core/auth';
import { DAY_MS, plusMs } from '@surf/core/common';
import { and, eq, gt, or } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { unauthorized } from '../request.ts';
import { signAccessToken } from './access-tokens.ts';
import { signIns } from './tables.ts';

const IDLE_LIFETIME_MS = 180 * DAY_MS;

type SignIn = typeof signIns.$inferSelect;

async function tokensFor(ctx: Context, { id, userId, generation }: SignIn): Promise<Tokens> {
  const accessToken = await signAccessToken(ctx, userId, id);
  const claim = `${id}.${generation}`;
  return { accessToken, refreshToken: `${claim}.${ctx.signer('refresh tokens').sign(claim)}` };
}

function readRefreshToken(ctx: Context, token: string): { id: string; generation: number } | null {
  const [id = '', generation = '', signature = ''] = token.split('.');
  return ctx.signer('refresh tokens').verify(`${id}.${generation}`, signature)
    ? { id, generation: Number(generation) }
    : null;
}

export async function startSignIn(ctx: Context, userId: string): Promise<Tokens> {
  const expiresAt = plusMs(ctx.clock.now(), IDLE_LIFETIME_MS);
  return tokensFor(ctx, onlyRow(await ctx.db.insert(signIns).values({ userId, expiresAt }).returning()));
}

/** The id of this person's sign-in that a refresh token belongs to. The token stays good. */
export async function findSignIn(
  ctx: Context,
  db: Db,
  userId: string,
  refreshToken: string,
): Promise<string | undefined> {
  const claim = readRefreshToken(ctx, refreshToken);
  if (!claim) return undefined;
  const [signIn] = await db
    .select()
    .from(signIns)
    .where(and(eq(signIns.id, claim.id), eq(signIns.userId, userId)));
  return signIn?.id;
}

export async function endSignIn(ctx: Context, refreshToken: string): Promise<void> {
  const claim = readRefreshToken(ctx, refreshToken);
  if (claim) await ctx.db.delete(signIns).where(eq(signIns.id, claim.id));
}

/**
 * A refresh token that was already used may have been stolen, so it ends its whole family. The exception is a device
 * whose reply was lost: it repeats the `attemptId` that it made for the first try, and gets that answer again.
 */
export async function rotateTokens(
  ctx: Context,
  refreshToken: string,
  attemptId: string = randomUUID(),
): Promise<Tokens> {
  const claim = readRefreshToken(ctx, refreshToken);
  if (!claim) throw unauthorized();
  const now = ctx.clock.now();
  const generation = claim.generation + 1;
  const repeated = and(eq(signIns.generation, generation), eq(signIns.attemptId, attemptId));
  const [rotated] = await ctx.db
    .update(signIns)
    .set({ generation, attemptId, expiresAt: plusMs(now, IDLE_LIFETIME_MS) })
    .where(
      and(
        eq(signIns.id, claim.id),
        or(eq(signIns.generation, claim.generation), repeated),
        gt(signIns.expiresAt, now),
      ),
    )
    .returning();
  if (rotated) return tokensFor(ctx, rotated);
  await endSignIn(ctx, refreshToken);
  throw unauthorized();
}
