import {
  asOf,
  edited,
  isMoved,
  manualSession,
  manualSessionProblem,
  type ManualSession,
  type Session,
  type SessionEdit,
} from '@surf/core/sessions';
import type { Db } from '../../platform/database/index.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { getSpot } from '../spots/index.ts';
import { createOnce, getSession, presentSession, refusalFor, sessionSaved, updateSession } from './store.ts';
import type { SessionRow } from './tables.ts';

async function validated(tx: Db, session: Session, now: Date): Promise<Session> {
  const problem = session.endAt
    ? manualSessionProblem(new Date(session.startAt), new Date(session.endAt), now)
    : 'session_active';
  if (problem) throw refusalFor(problem);
  await getSpot(tx, session.spotId);
  return session;
}

export const addSession = (ctx: Context, userId: string, input: ManualSession): Promise<SessionRow> =>
  createOnce(ctx, { userId, id: input.id }, (tx) => validated(tx, manualSession(input), ctx.clock.now()));

export function editSession(ctx: Context, userId: string, edit: SessionEdit): Promise<SessionRow> {
  return inTurn(ctx, userId, async (tx) => {
    const now = ctx.clock.now();
    const before = asOf(presentSession(await getSession(tx, userId, edit.id)), now);
    const after = edited(before, edit);
    if (!isMoved(before, after)) return updateSession(tx, after);
    const saved = await updateSession(tx, await validated(tx, after, now));
    await ctx.emit(tx, sessionSaved, saved);
    return saved;
  });
}
