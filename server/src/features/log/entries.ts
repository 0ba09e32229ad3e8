import type { Page, PageQuery } from '@surf/core/common';
import type { LogEntry } from '@surf/core/log';
import { asOf } from '@surf/core/sessions';
import { and, eq } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import type { Context } from '../context.ts';
import { presentSession, sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { presentSample, sampleOfSession } from './clip-samples.ts';
import { startedBetween } from './days.ts';

export async function logEntries(
  ctx: Context,
  userId: string,
  { day, ...page }: PageQuery & { day?: string },
): Promise<Page<LogEntry>> {
  const now = ctx.clock.now();
  const paging = newestFirst(sessions.startAt, sessions.id, page);
  const rows = await ctx.db
    .select({ session: sessions, sampled: sampleOfSession(userId, now) })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(and(eq(sessions.userId, userId), paging.where, day ? startedBetween(day, day) : undefined))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    ({ session }) => [session.startAt, session.id],
    async ({ session, sampled }) => ({
      ...asOf(presentSession(session), now),
      ...(await presentSample(ctx, sampled)),
    }),
  );
}
