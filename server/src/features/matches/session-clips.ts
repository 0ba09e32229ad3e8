import { id, instant, type Page, type PageQuery } from '@surf/core/common';
import type { Match } from '@surf/core/matches';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from '../../platform/database/index.ts';
import { onceEach } from '../../platform/once-each.ts';
import { readCursor, toPage } from '../../platform/paging.ts';
import { users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { sessions } from '../sessions/index.ts';
import { boughtBy, offerColumns, presentOffer, shownTo } from './offers.ts';
import { isPublished, overlaps } from './rule.ts';

/** The sub-select hides the value from the planner, which then keeps one plan instead of making one a request. */
const input = (name: string, type: string): SQL => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const surfer = input('userId', 'uuid');
const now = input('now', 'timestamptz');
const rowLimit = input('limit', 'int');
const after = {
  sessionStart: input('sessionStart', 'timestamptz'),
  sessionId: input('sessionId', 'uuid'),
  unlikely: input('unlikely', 'boolean'),
  clipStart: input('clipStart', 'timestamptz'),
  clipId: input('clipId', 'uuid'),
};
const cursorSchema = z.tuple([instant, id, z.boolean(), instant, id]);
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

/** One session's clips from the cursor on: those that someone else has bought, or the rest. */
function sessionPart(reach: Reach, unlikely: boolean): SQL {
  const part = sql.raw(String(unlikely));
  const inCursorSession = sql`${sessions.id} = ${after.sessionId}`;
  const resumesAt = sql`case when ${inCursorSession} and ${after.unlikely} = ${part} then ${after.clipStart} else '-infinity' end`;
  return sql`(
    select ${clips.id} as clip_id, ${part} as unlikely from ${clips}
    where not (${inCursorSession} and ${after.unlikely} > ${part})
      and ${reach.covers(sessions.spotId)} and ${overlaps(sessions, now)}
      and ${clips.recordedStart} >= ${resumesAt}
      and (${clips.recordedStart} > ${resumesAt} or ${clips.id} > ${after.clipId})
      and ${clips.filmerId} <> ${surfer} and ${shownTo(surfer)}
      and (${boughtBy(surfer)} is false) = ${part}
      and not exists (
        select from ${sessions} ${other}
        where ${other.userId} = ${surfer} and ${overlaps(other, now)} and ${reach.yieldsToOther} offset 0
      )
    order by ${clips.recordedStart}, ${clips.id} limit ${rowLimit}
  )`;
}

/**
 * Walks the surfer's sessions from the newest and stops when the page is full, so the cost follows the page
 * and not the tables. Lateral joins keep their left side's order; an ORDER BY here could read every session.
 * `footage` passes over a session with no clips in one index probe. Each `offset 0` keeps its subquery as written,
 * since the planner expects a handful of sessions and a surfer may have thousands.
 */
const pageKeys = (reach: Reach): SQL => sql`(
  select sessions.*, part.* from (
    select id, spot_id, start_at, end_at from ${sessions}
    where ${sessions.userId} = ${surfer}
      and (${sessions.startAt}, ${sessions.id}) <= (${after.sessionStart}, ${after.sessionId})
    order by ${sessions.startAt} desc, ${sessions.id} desc offset 0
  ) sessions,
  lateral (
    select ${clips.id} from ${clips}
    where ${isPublished} and ${reach.covers(sessions.spotId)} and ${overlaps(sessions, now)} limit 1
  ) footage,
  lateral (
    select * from (${sessionPart(reach, false)} union all ${sessionPart(reach, true)}) parts
    where footage.id is not null offset 0
  ) part
  limit ${rowLimit}
) page`;

const prepare = (db: Db, reach: Reach) =>
  db
    .select({
      ...offerColumns(surfer),
      sessionId: sql<string>`page.id`,
      sessionSpotId: sql<string>`page.spot_id`,
      sessionStartAt: sql`page.start_at`.mapWith(sessions.startAt),
      sessionEndAt: sql`page.end_at`.mapWith((time: string): Date | null => new Date(time)),
      unlikely: sql<boolean>`page.unlikely`,
    })
    .from(pageKeys(reach))
    .innerJoin(clips, sql`${clips.id} = page.clip_id`)
    .innerJoin(users, eq(users.id, clips.filmerId))
    .orderBy(sql`page.start_at desc, page.id desc, page.unlikely`, clips.recordedStart, clips.id)
    .prepare(reach.name);

type Lister = (ctx: Context, userId: string, query: PageQuery, inputs?: object) => Promise<Page<Match>>;

function lister(reach: Reach): Lister {
  const statementFor = onceEach((db: Db) => prepare(db, reach));
  return async (ctx, userId, { cursor, limit }, inputs) => {
    const [sessionStart, sessionId, unlikely, clipStart, clipId] = readCursor(cursor, cursorSchema) ?? [
      'infinity',
      NO_ID,
      false,
      '-infinity',
      NO_ID,
    ];
    const rows = await statementFor(ctx.db).execute({
      ...inputs,
      ...{ sessionStart, sessionId, unlikely, clipStart, clipId },
      userId,
      now: ctx.clock.now().toISOString(),
      limit: limit + 1,
    });
    return toPage(
      rows,
      limit,
      (row) => [row.sessionStartAt, row.sessionId, row.unlikely, row.clip.recordedStart, row.clip.id],
      async (row) =>
        Object.assign(await presentOffer(ctx, userId, row), {
          sessionId: row.sessionId,
          sessionSpotId: row.sessionSpotId,
          sessionStartAt: row.sessionStartAt.toISOString(),
          sessionEndAt: row.sessionEndAt?.toISOString() ?? null,
          unlikely: row.unlikely,
        }),
    );
  };
}

/** A clip that matches two of the surfer's sessions is listed once, under the later. */
export const listMatches = lister(sameSpot);

/** Takes the input `neighbours`: JSON that gives, by spot id, the spots near it as a Postgres array. */
export const listAtNeighbours = lister(nearbySpots);
