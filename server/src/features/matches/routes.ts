import { implement } from '@orpc/server';
import { id, instant } from '@surf/core/common';
import { matchesContract } from '@surf/core/matches';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/paging.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { users } from '../accounts/index.ts';
import { cardColumns, clips, presentCard } from '../clips/index.ts';
import { ownedBy } from '../purchases/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { sessions } from '../sessions/index.ts';
import { clipMatchesSession } from './rule.ts';

const api = implement(matchesContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  list: api.list.handler(async ({ context: { ctx, userId }, input: { cursor, limit } }) => {
    const after = readCursor(cursor, z.tuple([instant, instant, id]));
    // A clip that matches two of the surfer's sessions is listed once, under the later.
    const session = ctx.db
      .select({ id: sessions.id, startAt: sessions.startAt })
      .from(sessions)
      .where(and(eq(sessions.userId, userId), clipMatchesSession(ctx.clock.now())))
      .orderBy(desc(sessions.startAt))
      .limit(1)
      .as('session');
    const rows = await ctx.db
      .select({
        ...cardColumns,
        owned: ownedBy(userId),
        sessionId: session.id,
        sessionStartAt: session.startAt,
      })
      .from(clips)
      .innerJoinLateral(session, sql`true`)
      .innerJoin(users, eq(users.id, clips.filmerId))
      .where(
        after
          ? sql`${session.startAt} < ${after[0]} or (${session.startAt} = ${after[0]} and (${clips.recordedStart}, ${clips.id}) > (${after[1]}, ${after[2]}))`
          : undefined,
      )
      .orderBy(desc(session.startAt), clips.recordedStart, clips.id)
      .limit(limit + 1);
    return toPage(
      rows,
      limit,
      (row) => [row.sessionStartAt, row.clip.recordedStart, row.clip.id],
      async (row) => ({
        ...(await presentCard(ctx, row)),
        owned: row.owned,
        sessionId: row.sessionId,
        sessionStartAt: row.sessionStartAt.toISOString(),
      }),
    );
  }),
  offer: api.offer.handler(async ({ context: { ctx, userId }, input }) => {
    const [found] = await ctx.db
      .select({ ...cardColumns, owned: ownedBy(userId) })
      .from(clips)
      .innerJoin(users, eq(users.id, clips.filmerId))
      .where(and(eq(clips.id, input.id), eq(clips.state, 'published')));
    const row = orNotFound(found);
    return { ...(await presentCard(ctx, row)), owned: row.owned };
  }),
});
