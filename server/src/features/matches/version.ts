import { sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { BAND_DEGREES } from './near-misses.ts';
import { isPublished, overlaps } from './rule.ts';

const WATCHED_SESSIONS = 3;

/**
 * A digest of the surfer's sessions and purchases, and of the clips in and around the latest ones.
 * It may change when the lists have not, which costs only a fetch.
 */
export async function matchesVersion({ db, clock }: Context, userId: string): Promise<string> {
  const now = sql`${clock.now().toISOString()}::timestamptz`;
  const digest = sql`hashtext(concat(${clips.id}, ${clips.spotId}, ${clips.recordedStart}, ${clips.priceJpy}, ${clips.stackId}, ${clips.masterKey}))`;
  const { rows } = await db.execute<{ version: string }>(sql`
    select md5(concat(
      (select sum(hashtext(concat(spot_id, start_at, end_at))) from ${sessions} where user_id = ${userId}),
      ' ',
      (select count(*) from ${purchases} where buyer_id = ${userId} and state = 'paid'),
      ' ',
      (select sum(footage.digest)
        from (
          select * from ${sessions} where user_id = ${userId} order by start_at desc limit ${WATCHED_SESSIONS}
        ) sessions
        join ${spots} on ${spots.id} = ${sessions.spotId}
        join ${spots} near on abs(near.lat - ${spots.lat}) <= ${BAND_DEGREES} and abs(near.lon - ${spots.lon}) < 0.1,
        lateral (
          select sum(${digest}) as digest from ${clips}
          where ${isPublished} and ${clips.spotId} = near.id and ${overlaps(sessions, now)}
        ) footage)
    )) as version`);
  return onlyRow(rows).version;
}
