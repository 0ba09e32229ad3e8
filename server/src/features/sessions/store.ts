import { MAX_OPEN_SESSION_MS, sessionProblems, type Session, type SessionProblem } from '@surf/core/sessions';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { interval, onlyRow, type Db } from '../../platform/database/index.ts';
import { idTaken, orNotFound, Refusal } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context, DomainEvent } from '../context.ts';
import { sessions, type SessionRow } from './tables.ts';

/** A session was added, or the surfer changed its spot or times. */
export const sessionSaved: DomainEvent<SessionRow> = { name: 'session saved' };

/** When a session ends for matching: an open one counts up to now, and at most four hours. */
export const sessionEnd = (
  now: Date | SQL,
  session: Record<'startAt' | 'endAt', SQLWrapper> = sessions,
): SQL =>
  sql`coalesce(${session.endAt}, least(${now instanceof Date ? now.toISOString() : now}::timestamptz, ${session.startAt} + ${interval(MAX_OPEN_SESSION_MS)}))`;

export const presentSession = ({ userId, ...session }: SessionRow): Session => ({
  ...session,
  startAt: session.startAt.toISOString(),
  endAt: session.endAt?.toISOString() ?? null,
});

const toColumns = (session: Session): Omit<SessionRow, 'userId'> => ({
  ...session,
  startAt: new Date(session.startAt),
  endAt: session.endAt === null ? null : new Date(session.endAt),
});

export const refusalFor = (problem: SessionProblem): Refusal =>
  new Refusal(422, problem, sessionProblems[problem]);

export const ownSession = (userId: string, id: string): SQL | undefined =>
  and(eq(sessions.id, id), eq(sessions.userId, userId));

export const getSession = async (db: Db, userId: string, id: string): Promise<SessionRow> =>
  orNotFound((await db.select().from(sessions).where(ownSession(userId, id)))[0]);

export const updateSession = async (tx: Db, session: Session): Promise<SessionRow> =>
  onlyRow(await tx.update(sessions).set(toColumns(session)).where(eq(sessions.id, session.id)).returning());

export async function insertSession(
  ctx: Context,
  tx: Db,
  userId: string,
  session: Session,
): Promise<SessionRow> {
  const [saved] = await tx
    .insert(sessions)
    .values({ ...toColumns(session), userId })
    .onConflictDoNothing({ target: sessions.id })
    .returning();
  if (!saved) throw idTaken();
  await ctx.emit(tx, sessionSaved, saved);
  return saved;
}

/** Stores what `make` gives, unless the id is known: then the stored session is the answer. */
export function createOnce(
  ctx: Context,
  { userId, id }: { userId: string; id: string },
  make: (tx: Db) => Promise<Session>,
): Promise<SessionRow> {
  return inTurn(ctx, userId, async (tx) => {
    const [known] = await tx.select().from(sessions).where(ownSession(userId, id));
    return known ?? insertSession(ctx, tx, userId, await make(tx));
  });
}
