import { MATCH_PADDING_MS } from '@surf/core/matches';
import { MAX_MANUAL_SESSION_MS } from '@surf/core/sessions';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { interval } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { sessionEnd, sessions } from '../sessions/index.ts';

const padded = (start: SQLWrapper, end: SQLWrapper): SQL =>
  sql`tstzrange(${start} - ${interval(MATCH_PADDING_MS)}, ${end} + ${interval(MATCH_PADDING_MS)}, '[]')`;

/**
 * The match rule turned round. `spans` gives rows of a key, a spot and a multirange of padded times, so that
 * a crowded spot's sessions are read once for a whole outing rather than once for each of its clips.
 */
async function countSurfers(ctx: Context, filmerId: string, spans: SQL): Promise<Map<string, number>> {
  const { rows } = await ctx.db.execute<{ key: string; surfers: number }>(sql`
    select key, count(distinct user_id)::int as surfers
    from (${spans}) as spans (key, spot, times), lateral (
      select ${sessions.userId} from ${sessions}
      where ${sessions.spotId} = spot and ${sessions.userId} <> ${filmerId}
        and ${sessions.startAt} between lower(times) - ${interval(MAX_MANUAL_SESSION_MS)} and upper(times)
        and times && tstzrange(${sessions.startAt}, greatest(${sessions.startAt}, ${sessionEnd(ctx.clock.now())}), '[]')
      -- Keeps the planner from reading all of the spot's sessions in a join.
      offset 0) as out_then
    group by key`);
  return new Map(rows.map(({ key, surfers }) => [key, surfers]));
}

/** How many people, the filmer aside, a clip that covered this whole span would match. */
export async function countSurfersOut(
  ctx: Context,
  filmerId: string,
  { spotId, from, to }: { spotId: string; from: Date; to: Date },
): Promise<number> {
  const times = padded(sql`${from.toISOString()}::timestamptz`, sql`${to.toISOString()}::timestamptz`);
  const counts = await countSurfers(
    ctx,
    filmerId,
    sql`select 'span'::text, ${spotId}::uuid, multirange(${times})`,
  );
  return counts.get('span') ?? 0;
}

/** How many people match the filmer's clips that `which` picks, by clip or by outing. */
export const countMatchedSurfers = (
  ctx: Context,
  filmerId: string,
  by: typeof clips.id | typeof clips.outingId,
  which: SQL | undefined,
): Promise<Map<string, number>> =>
  countSurfers(
    ctx,
    filmerId,
    sql`select ${by}, ${clips.spotId}, range_agg(${padded(clips.recordedStart, clips.recordedEnd)})
      from ${clips} where ${and(which, eq(clips.state, 'published'))} group by 1, 2`,
  );
