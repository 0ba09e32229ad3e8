import { distanceM, plusMs } from '@surf/core/common';
import {
  CLOCK_SKEW_MS,
  manualSessionProblem,
  MAX_OPEN_SESSION_MS,
  sessionProblems,
  type CheckIn,
  type ManualSession,
  type Session,
} from '@surf/core/sessions';
import { AT_SPOT_M } from '@surf/core/spots';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { idTaken, orNotFound, Refusal } from '../../platform/refusal.ts';
import { lockUser } from '../accounts/index.ts';
import type { Context, DomainEvent } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { sessions, type SessionRow } from './tables.ts';

/** A session was added, or its spot or times changed. */
export const sessionSaved: DomainEvent<SessionRow> = { name: 'session saved' };

/** When a session ends for matching: an open one counts up to now, and at most four hours. */
export const sessionEnd = (now: Date): SQL =>
  sql`coalesce(${sessions.endAt}, least(${now.toISOString()}::timestamptz, ${sessions.startAt} + ${MAX_OPEN_SESSION_MS} * interval '1 ms'))`;

export const presentSession = (session: SessionRow): Session => ({
  ...session,
  startAt: session.startAt.toISOString(),
  endAt: session.endAt?.toISOString() ?? null,
});

async function closeActive(tx: Db, which: SQL | undefined, at: Date): Promise<void> {
  await tx
    .update(sessions)
    .set({ state: 'closed', endAt: sql`greatest(${sessions.startAt}, ${sessionEnd(at)})` })
    .where(and(which, eq(sessions.state, 'active')));
}

/** Sending the same id again gives the first result. */
function saveOnce(ctx: Context, session: SessionRow): Promise<SessionRow> {
  return ctx.db.transaction(async (tx) => {
    await lockUser(tx, session.userId);
    const [known] = await tx.select().from(sessions).where(eq(sessions.id, session.id));
    if (known && known.userId !== session.userId) throw idTaken();
    if (known) return known;
    if (session.state === 'active')
      await closeActive(tx, eq(sessions.userId, session.userId), session.startAt);
    const saved = onlyRow(await tx.insert(sessions).values(session).returning());
    await ctx.emit(tx, sessionSaved, saved);
    return saved;
  });
}

export async function checkIn(
  ctx: Context,
  userId: string,
  { id, spotId, at, ...position }: CheckIn,
): Promise<SessionRow> {
  const distance = distanceM(await getSpot(ctx.db, spotId), position);
  if (distance > AT_SPOT_M) {
    const km = (distance / 1000).toFixed(1);
    throw new Refusal(422, 'too_far', {
      en: `You are ${km} km from this spot. Check-in works within 1 km.`,
      ja: `ポイントから${km}km離れています。チェックインできるのは1km以内です。`,
    });
  }
  const startAt = new Date(at);
  if (startAt > plusMs(ctx.clock.now(), CLOCK_SKEW_MS))
    throw new Refusal(422, 'time_in_future', sessionProblems.time_in_future);
  return saveOnce(ctx, { id, userId, spotId, startAt, endAt: null, state: 'active', source: 'checkin' });
}

export async function checkOut(ctx: Context, userId: string, id: string, at: Date): Promise<SessionRow> {
  const mine = and(eq(sessions.id, id), eq(sessions.userId, userId));
  await closeActive(ctx.db, mine, at);
  return orNotFound((await ctx.db.select().from(sessions).where(mine))[0]);
}

export async function addSession(ctx: Context, userId: string, input: ManualSession): Promise<SessionRow> {
  const [startAt, endAt] = [new Date(input.startAt), new Date(input.endAt)];
  const problem = manualSessionProblem(startAt, endAt, ctx.clock.now());
  if (problem) throw new Refusal(422, problem, sessionProblems[problem]);
  await getSpot(ctx.db, input.spotId);
  return saveOnce(ctx, { ...input, userId, startAt, endAt, state: 'closed', source: 'manual' });
}
