import { plusMs } from '@surf/core/common';
import { MATCH_PADDING_MS } from '@surf/core/matches';
import { MAX_MANUAL_SESSION_MS } from '@surf/core/sessions';
import { and, between, countDistinct, eq, ne, sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { clipMatchesSession } from '../matches/index.ts';
import { sessionEnd, sessions } from '../sessions/index.ts';

/** How many people, the filmer aside, a clip that covered this whole span would match. */
export async function countSurfersOut(
  ctx: Context,
  filmerId: string,
  { spotId, from, to }: { spotId: string; from: Date; to: Date },
): Promise<number> {
  const [first, last] = [plusMs(from, -MATCH_PADDING_MS), plusMs(to, MATCH_PADDING_MS)];
  const rows = await ctx.db
    .select({ surfers: countDistinct(sessions.userId) })
    .from(sessions)
    .where(
      and(
        eq(sessions.spotId, spotId),
        ne(sessions.userId, filmerId),
        between(sessions.startAt, plusMs(first, -MAX_MANUAL_SESSION_MS), last),
        sql`${sessionEnd(ctx.clock.now())} >= ${first.toISOString()}`,
      ),
    );
  return onlyRow(rows).surfers;
}

/** How many people match the clips that `which` picks, by clip or by outing. */
export async function countMatchedSurfers(
  ctx: Context,
  by: typeof clips.id | typeof clips.outingId,
  which: SQL | undefined,
): Promise<Map<string, number>> {
  const rows = await ctx.db
    .select({ key: by, surfers: countDistinct(sessions.userId) })
    .from(clips)
    .innerJoin(sessions, clipMatchesSession(ctx.clock.now()))
    .where(which)
    .groupBy(by);
  return new Map(rows.map(({ key, surfers }) => [key, surfers]));
}
