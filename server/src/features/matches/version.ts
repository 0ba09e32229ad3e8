import { sql } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { waves } from '../waves/index.ts';
import { BAND_DEGREES } from './near-misses.ts';
import { clipDigest, markBy } from './offers.ts';
import { isPublished, overlaps } from './rule.ts';
import { verdicts } from './tables.ts';

const WATCHED_SESSIONS = 3;

type Digests = Record<'version' | 'marks', string>;

/**
 * Digests of the surfer's sessions, purchases and basket, and of the clips, waves and marks in and around the latest sessions.
 * They may change when the lists have not, which costs only a fetch.
 */
export async function matchesVersion({ db, clock }: Context, userId: string): Promise<Digests> {
  const { rows } = await db.execute<Digests>(sql`
    with watched as (
      select * from ${sessions} where user_id = ${userId} order by start_at desc limit ${WATCHED_SESSIONS}
    )
    select
      md5(concat_ws(' ',
        (select sum(hashtext(concat(spot_id, start_at, end_at))) from ${sessions} where user_id = ${userId}),
        (select count(*) from ${purchases} where buyer_id = ${userId} and state = 'paid'),
        (select sum(uuid_hash(id)) from ${waves} where session_id = any(array(select id from watched)) and not struck_out),
        sum(footage.digest)
      )) as version,
      md5(concat_ws(' ',
        (select sum(uuid_hash(clip_id)) from ${verdicts} where user_id = ${userId} and in_basket),
        sum(footage.marks)
      )) as marks
    from watched sessions
    join ${spots} on ${spots.id} = ${sessions.spotId}
    join ${spots} near on abs(near.lat - ${spots.lat}) <= ${BAND_DEGREES} and abs(near.lon - ${spots.lon}) < 0.1,
    lateral (
      select sum(${clipDigest}) as digest, sum(hashtext(${clips.id}::text || ${markBy(userId)}::text)) as marks from ${clips}
      where ${isPublished} and ${clips.spotId} = near.id and ${overlaps(sessions, clock.now())}
    ) footage`);
  return onlyRow(rows);
}
