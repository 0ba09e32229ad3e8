import type { Page, PageQuery } from '@surf/core/common';
import type { LogEntry, SessionPage } from '@surf/core/log';
import { asOf } from '@surf/core/sessions';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { clipMatchesSession } from '../matches/index.ts';
import { visibleTo } from '../safety/index.ts';
import { presentSession, sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { tracksOfSession, waveTotals } from '../waves/index.ts';
import { startedBetween } from './days.ts';
import { picturesOfSessions, withClips } from './own-clips.ts';
import { windOf } from './winds.ts';

async function entriesWhere(
  ctx: Context,
  userId: string,
  where: SQL | undefined,
  page: PageQuery,
): Promise<Page<LogEntry>> {
  const now = ctx.clock.now();
  const paging = newestFirst(sessions.startAt, sessions.id, page);
  const rows = await ctx.db
    .select({
      session: sessions,
      clipCount: sql<number>`(select count(*)::int from ${clips} where ${and(clipMatchesSession(now), visibleTo(userId))})`,
      waveTotals: waveTotals(sql`${sessions.id}`),
    })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(and(eq(sessions.userId, userId), paging.where, where))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const picturesOf = await picturesOfSessions(
    ctx,
    userId,
    rows.map(({ session }) => session.id),
  );
  return paging.page(
    rows,
    ({ session }) => [session.startAt, session.id],
    async ({ session, ...totals }) => ({
      ...asOf(presentSession(session), now),
      ...totals,
      clips: await picturesOf(session.id),
    }),
  );
}

export const logEntries = (
  ctx: Context,
  userId: string,
  { day, ...page }: PageQuery & { day?: string },
): Promise<Page<LogEntry>> => entriesWhere(ctx, userId, day ? startedBetween(day, day) : undefined, page);

export async function sessionPage(ctx: Context, userId: string, id: string): Promise<SessionPage> {
  const entry = orNotFound((await entriesWhere(ctx, userId, eq(sessions.id, id), { limit: 1 })).items[0]);
  const { tracks, waves } = await tracksOfSession(ctx.db, id);
  return {
    ...entry,
    tracks,
    waves: await withClips(ctx, userId, id, waves),
    wind: await windOf(ctx, entry),
  };
}
