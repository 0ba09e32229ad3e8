import type { Ride, Verdict } from '@surf/core/matches';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/index.ts';
import { onceEach } from '../../platform/once-each.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { sessions } from '../sessions/index.ts';
import { waves } from '../waves/index.ts';
import { neighboursOf } from './near-misses.ts';
import { markBy, shownTo } from './offers.ts';
import { isPublished, overlaps } from './rule.ts';
import { appearances } from './tables.ts';

/** The sub-select hides the value from the planner, which then keeps one plan instead of making one a request. */
export const input = (name: string, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const surfer = input('userId', 'uuid');
const now = input('now', 'timestamptz');
const first = { startAt: input('startAt', 'timestamptz'), id: input('sessionId', 'uuid') };
const NO_ID = '00000000-0000-0000-0000-000000000000';

const other = alias(sessions, 'other');
const otherIsLater = sql`(${other.startAt}, ${other.id}) > (${sessions.startAt}, ${sessions.id})`;

/** Which clips belong to a session, by their spot. */
interface Reach {
  name: string;
  covers(spotId: SQLWrapper): SQL;
  /** When a clip that also overlaps `other`, another of the surfer's sessions, is listed there instead. */
  yieldsToOther: SQL;
}

const atSpot = (spotId: SQLWrapper): SQL => sql`${clips.spotId} = ${spotId}`;
const nearSpot = (spotId: SQLWrapper): SQL =>
  sql`${clips.spotId} = any((${input('neighbours', 'jsonb')} ->> ${spotId}::text)::uuid[])`;

const sameSpot: Reach = {
  name: 'matches',
  covers: atSpot,
  yieldsToOther: sql`${atSpot(other.spotId)} and ${otherIsLater}`,
};
const nearbySpots: Reach = {
  name: 'near_misses',
  covers: nearSpot,
  yieldsToOther: sql`(${atSpot(other.spotId)} or (${nearSpot(other.spotId)} and ${otherIsLater}))`,
};

const seconds = (time: SQLWrapper): SQL => sql`date_part('epoch', ${time})`;

type ClipFacts = [
  id: string,
  camera: number,
  startS: number,
  endS: number,
  rides: Ride[] | null,
  mark: { verdict: Verdict; inBasket: boolean } | null,
  /** For each buyer, whether it is the surfer. */
  buyers: boolean[] | null,
];

/** A session with all of its clips and waves, in no order. */
export interface SessionClips {
  id: string;
  spotId: string;
  startAt: Date;
  endAt: Date | null;
  clips: ClipFacts[];
  waves: [id: string, startS: number, endS: number][] | null;
}

const clipsOfSession = (reach: Reach): SQL => sql`(
  select count(*) as clip_count, json_agg(json_build_array(
    ${clips.id}, uuid_hash(${clips.filmerId}) # uuid_hash(${clips.cameraId}),
    ${seconds(clips.recordedStart)}, ${seconds(clips.recordedEnd)},
    (select ${appearances.rides} from ${appearances} where ${appearances.clipId} = ${clips.id}),
    ${markBy(surfer)},
    (select array_agg(${purchases.buyerId} = ${surfer}) from ${purchases}
      where ${purchases.clipId} = ${clips.id} and ${purchases.state} = 'paid')
  )) as facts from ${clips}
  where footage.id is not null and ${reach.covers(sessions.spotId)} and ${overlaps(sessions, now)}
    and ${clips.filmerId} <> ${surfer} and ${shownTo(surfer)}
    and not exists (
      select from ${sessions} ${other}
      where ${other.userId} = ${surfer} and ${overlaps(other, now)} and ${reach.yieldsToOther} offset 0
    )
)`;

/**
 * Walks the surfer's sessions from the newest and stops at the one that fills the page, so the cost follows those sessions
 * and not the tables. Lateral joins keep their left side's order; an ORDER BY here could read every session.
 * `footage` passes over a session with no clips in one index probe. Each `offset 0` keeps its subquery as written,
 * since the planner expects a handful of sessions and a surfer may have thousands. The series gives LIMIT a row for each
 * clip to count, but only one for the session that a page resumes in, which may have none left.
 */
const walk = (reach: Reach): SQL => sql`(
  select sessions.*, found.facts, nth from (
    select id, spot_id, start_at, end_at from ${sessions}
    where ${sessions.userId} = ${surfer} and (${sessions.startAt}, ${sessions.id}) <= (${first.startAt}, ${first.id})
    order by ${sessions.startAt} desc, ${sessions.id} desc offset 0
  ) sessions,
  lateral (
    select ${clips.id} from ${clips}
    where ${isPublished} and ${reach.covers(sessions.spotId)} and ${overlaps(sessions, now)} limit 1
  ) footage,
  lateral ${clipsOfSession(reach)} found,
  lateral generate_series(1, case when ${sessions.id} = ${first.id} then least(clip_count, 1) else clip_count end) nth
  limit ${input('clipCount', 'int')}
) walked`;

const prepare = (db: Db, reach: Reach) =>
  db
    .select({
      id: sql<string>`walked.id`,
      spotId: sql<string>`walked.spot_id`,
      startAt: sql`walked.start_at`.mapWith(sessions.startAt),
      endAt: sql`walked.end_at`.mapWith((time: string): Date | null => new Date(time)),
      clips: sql<ClipFacts[]>`walked.facts`,
      waves: sql<SessionClips['waves']>`(
        select json_agg(json_build_array(id, ${seconds(sql`start_at`)}, ${seconds(sql`end_at`)}) order by start_at)
        from ${waves} where session_id = walked.id and not struck_out
      )`,
    })
    .from(walk(reach))
    .where(sql`nth = 1`)
    .orderBy(sql`walked.start_at desc, walked.id desc`)
    .prepare(reach.name);

export interface Walk {
  userId: string;
  /** The session to begin with, if not the newest. */
  from?: { startAt: string; id: string };
  /** Sessions are read until those after `from` hold this many clips. */
  clipCount: number;
}

export type Walker = (ctx: Context, walk: Walk) => Promise<SessionClips[]>;

function walker(reach: Reach): (ctx: Context, walk: Walk, neighbours?: string) => Promise<SessionClips[]> {
  const statementFor = onceEach((db: Db) => prepare(db, reach));
  return (ctx, { userId, from, clipCount }, neighbours) =>
    statementFor(ctx.db).execute({
      userId,
      neighbours,
      startAt: from?.startAt ?? 'infinity',
      sessionId: from?.id ?? NO_ID,
      now: ctx.clock.now().toISOString(),
      clipCount: clipCount + (from ? 1 : 0),
    });
}

/** A clip that matches two of the surfer's sessions is listed once, under the later. */
export const walkMatches: Walker = walker(sameSpot);

const walkNeighbours = walker(nearbySpots);

/** Clips from the time of a session at a spot near it, unless another session makes them a match. */
export const walkNearMisses: Walker = async (ctx, query) => {
  const arrays = [...(await neighboursOf(ctx.db, query.userId))].map(([id, near]) => [
    id,
    `{${near.join()}}`,
  ]);
  return arrays.length > 0 ? walkNeighbours(ctx, query, JSON.stringify(Object.fromEntries(arrays))) : [];
};
