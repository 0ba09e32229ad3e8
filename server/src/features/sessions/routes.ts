import { implement } from '@orpc/server';
import { sessionsContract } from '@surf/core/sessions';
import { and, eq } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { addSession, checkIn, checkOut, presentSession } from './sessions.ts';
import { sessions } from './tables.ts';

const api = implement(sessionsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  checkIn: api.checkIn.handler(async ({ context: { ctx, userId }, input }) =>
    presentSession(await checkIn(ctx, userId, input)),
  ),
  checkOut: api.checkOut.handler(async ({ context: { ctx, userId }, input }) =>
    presentSession(await checkOut(ctx, userId, input.id, new Date(input.at))),
  ),
  add: api.add.handler(async ({ context: { ctx, userId }, input }) =>
    presentSession(await addSession(ctx, userId, input)),
  ),
  list: api.list.handler(async ({ context: { ctx, userId }, input }) => {
    const paging = newestFirst(sessions.startAt, sessions.id, input);
    const rows = await ctx.db
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, userId), paging.where))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(rows, (row) => [row.startAt, row.id], presentSession);
  }),
});
