import { distanceM, plusMs, type Position } from '@surf/core/common';
import {
  checkedOut,
  isInFuture,
  MAX_OPEN_SESSION_MS,
  placeCheckIn,
  resumed,
  type CheckIn,
  type CheckOut,
} from '@surf/core/sessions';
import { AT_SPOT_M } from '@surf/core/spots';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { getSpot } from '../spots/index.ts';
import { createOnce, getSession, presentSession, refusalFor, sessionEnd, updateSession } from './store.ts';
import { sessions, type SessionRow } from './tables.ts';

function requireAtSpot(spot: Position, position: Position): void {
  const distance = distanceM(spot, position);
  if (distance <= AT_SPOT_M) return;
  const km = (Math.ceil(distance / 100) / 10).toFixed(1);
  throw new Refusal(422, 'too_far', {
    en: `You are ${km} km from this spot. Check-in works within 1 km.`,
    ja: `ポイントから${km}km離れています。チェックインできるのは1km以内です。`,
  });
}

/** Check-ins never overlap, so only the one before and the one after can be touched by a new one. */
async function checkInsAround(tx: Db, userId: string, at: Date): Promise<SessionRow[]> {
  const mine = and(eq(sessions.userId, userId), eq(sessions.source, 'checkin'));
  const before = await tx
    .select()
    .from(sessions)
    .where(and(mine, lte(sessions.startAt, at)))
    .orderBy(desc(sessions.startAt), desc(sessions.endAt))
    .limit(1);
  const after = await tx
    .select()
    .from(sessions)
    .where(and(mine, gt(sessions.startAt, at)))
    .orderBy(sessions.startAt)
    .limit(1);
  return [...before, ...after];
}

export function checkIn(ctx: Context, userId: string, input: CheckIn): Promise<SessionRow> {
  return createOnce(ctx, { userId, id: input.id }, async (tx) => {
    const at = new Date(input.at);
    requireAtSpot(await getSpot(tx, input.spotId), input);
    if (isInFuture(at, ctx.clock.now())) throw refusalFor('time_in_future');
    const { added, ended } = placeCheckIn((await checkInsAround(tx, userId, at)).map(presentSession), input);
    for (const session of ended) await updateSession(tx, session);
    return added;
  });
}

export function checkOut(ctx: Context, userId: string, { id, at, guessed }: CheckOut): Promise<SessionRow> {
  return inTurn(ctx, userId, async (tx) => {
    const session = await getSession(tx, userId, id);
    if (isInFuture(new Date(at), ctx.clock.now())) throw refusalFor('time_in_future');
    if (new Date(at) < session.startAt && session.source === 'checkin') throw refusalFor('end_before_start');
    return updateSession(tx, checkedOut(presentSession(session), { at, guessed }));
  });
}

export function resume(ctx: Context, userId: string, id: string): Promise<SessionRow> {
  return inTurn(ctx, userId, async (tx) => {
    const session = await getSession(tx, userId, id);
    const others = await checkInsAround(tx, userId, session.startAt);
    return updateSession(tx, resumed(presentSession(session), others.map(presentSession)));
  });
}

/** Replies show such sessions as closed at once; this stores it. */
export const closeForgottenSessions: Job = {
  name: 'close-forgotten-sessions',
  cron: '* * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db
      .update(sessions)
      .set({ state: 'closed', endAt: sessionEnd(now), autoClosed: true })
      .where(and(eq(sessions.state, 'active'), lte(sessions.startAt, plusMs(now, -MAX_OPEN_SESSION_MS))));
  },
};
