import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { sessions } from '../sessions/index.ts';
import { isPublished, wasOut } from './rule.ts';

const hourOf = (time: SQLWrapper): SQL => sql`date_trunc('hour', ${time}, 'UTC')`;
const at = (time: Date): SQL => sql`${time.toISOString()}::timestamptz`;

/** Counts that could point to a person move only on the hour. */
export const startOfHour = (now: Date): SQL => hourOf(at(now));

/** Counts cover whole hours only, or moving a span by seconds would find when one surfer came and went. */
const wholeHours = (from: SQLWrapper, to: SQLWrapper): SQL =>
  sql`tstzrange(${hourOf(from)}, ${hourOf(to)} + interval '59:59.999', '[]')`;

/**
 * `footage` gives rows of a key, a spot and a multirange of times. A crowded spot's sessions are read once for the
 * whole of a row, rather than once for each of its clips, and then held against its parts.
 */
async function countSurfers(ctx: Context, filmerId: string, footage: SQL): Promise<Map<string, number>> {
  const outDuring = (range: SQL): SQL =>
    wasOut(sessions, ctx.clock.now(), { start: sql`lower(${range})`, end: sql`upper(${range})` });
  const { rows } = await ctx.db.execute<{ key: string; surfers: number }>(sql`
    select key, count(distinct user_id)::int as surfers
    from (${footage}) as footage (key, spot, times), lateral (
      select ${sessions.userId} from ${sessions}
      where ${sessions.spotId} = spot and ${sessions.userId} <> ${filmerId} and ${outDuring(sql`times`)}
        -- Likewise, asking again and again must not show the moment of a check-in.
        and ${sessions.startAt} < ${startOfHour(ctx.clock.now())}
        and exists (select from unnest(times) as part where ${outDuring(sql`part`)})
      -- Keeps the planner from reading all of the spot's sessions in a join.
      offset 0) as out_then
    group by key`);
  return new Map(rows.map(({ key, surfers }) => [key, surfers]));
}

/** How many people, the filmer aside, were out in the hours that this span touches. */
export async function countSurfersOut(
  ctx: Context,
  filmerId: string,
  { spotId, from, to }: { spotId: string; from: Date; to: Date },
): Promise<number> {
  const times = wholeHours(at(from), at(to));
  const counts = await countSurfers(
    ctx,
    filmerId,
    sql`select 'span'::text, ${spotId}::uuid, multirange(${times})`,
  );
  return counts.get('span') ?? 0;
}

/** How many people were out in the hours of the filmer's clips that `which` picks, by clip or by outing. */
export const countMatchedSurfers = (
  ctx: Context,
  filmerId: string,
  by: typeof clips.id | typeof clips.outingId,
  which: SQL | undefined,
): Promise<Map<string, number>> =>
  countSurfers(
    ctx,
    filmerId,
    sql`select ${by}, ${clips.spotId}, range_agg(${wholeHours(clips.recordedStart, clips.recordedEnd)})
      from ${clips} where ${and(which, isPublished)} group by 1, 2`,
  );
