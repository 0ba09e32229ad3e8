import { implement } from '@orpc/server';
import { asOf, sessionsContract, type Session } from '@surf/core/sessions';
import { eq } from 'drizzle-orm';
import { newestRows } from '../../platform/newest-rows.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { checkIn, checkOut, resume } from './check-ins.ts';
import { addSession, editSession } from './manual.ts';
import { getSession, ownSession, presentSession } from './store.ts';
import { sessions, type SessionRow } from './tables.ts';

const api = implement(sessionsContract).$context<RequestContext>().use(signedIn);

const present = (ctx: Context, row: SessionRow): Session => asOf(presentSession(row), ctx.clock.now());

export const routes = api.router({
  checkIn: api.checkIn.handler(async ({ context: { ctx, userId }, input }) =>
    present(ctx, await checkIn(ctx, userId, input)),
  ),
  checkOut: api.checkOut.handler(async ({ context: { ctx, userId }, input }) =>
    present(ctx, await checkOut(ctx, userId, input)),
  ),
  resume: api.resume.handler(async ({ context: { ctx, userId }, input }) =>
    present(ctx, await resume(ctx, userId, input.id)),
  ),
  add: api.add.handler(async ({ context: { ctx, userId }, input }) =>
    present(ctx, await addSession(ctx, userId, input)),
  ),
  edit: api.edit.handler(async ({ context: { ctx, userId }, input }) =>
    present(ctx, await editSession(ctx, userId, input)),
  ),
  remove: api.remove.handler(async ({ context: { ctx, userId }, input }) => {
    const [removed] = await inTurn(ctx, userId, (tx) =>
      tx.delete(sessions).where(ownSession(userId, input.id)).returning(),
    );
    orNotFound(removed);
    return { ok: true };
  }),
  get: api.get.handler(async ({ context: { ctx, userId }, input }) =>
    present(ctx, await getSession(ctx.db, userId, input.id)),
  ),
  list: api.list.handler(({ context: { ctx, userId }, input }) =>
    newestRows(ctx.db, { from: sessions, by: 'startAt', where: eq(sessions.userId, userId) }, input, (row) =>
      present(ctx, row),
    ),
  ),
});
