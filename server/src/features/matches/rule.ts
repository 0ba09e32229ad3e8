import { MAX_CLIP_S } from '@surf/core/clips';
import { MATCH_PADDING_MS } from '@surf/core/matches';
import { MAX_MANUAL_SESSION_MS } from '@surf/core/sessions';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { interval } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import { sessionEnd, sessions } from '../sessions/index.ts';

/** Written out rather than bound, so that a prepared statement can use the index of published clips. */
export const isPublished = sql`${clips.state} = 'published'`;

type SessionTimes = Record<'startAt' | 'endAt', SQLWrapper>;

/**
 * The match rule's times: a session, widened at each end, and footage from `start` to `end` touch.
 * The last bound follows from the longest session, and lets an index find the sessions.
 */
export const wasOut = (
  session: SessionTimes,
  now: Date | SQL,
  { start, end }: Record<'start' | 'end', SQLWrapper>,
): SQL => sql`(
  ${start} <= ${sessionEnd(now, session)} + ${interval(MATCH_PADDING_MS)}
  and ${session.startAt} <= ${end} + ${interval(MATCH_PADDING_MS)}
  and ${session.startAt} >= ${start} - ${interval(MATCH_PADDING_MS + MAX_MANUAL_SESSION_MS)}
)`;

/** `wasOut` as a condition on `clips`. The bound follows from the longest clip, and lets an index find the clips. */
export const overlaps = (session: SessionTimes, now: Date | SQL): SQL => sql`(
  ${wasOut(session, now, { start: clips.recordedStart, end: clips.recordedEnd })}
  and ${clips.recordedStart} >= ${session.startAt} - ${interval(MATCH_PADDING_MS + MAX_CLIP_S * 1000)}
)`;

/** The match rule, as a condition on `clips` and `sessions`. */
export const clipMatchesSession = (now: Date): SQL => sql`(
  ${isPublished}
  and ${clips.spotId} = ${sessions.spotId}
  and ${clips.filmerId} <> ${sessions.userId}
  and ${overlaps(sessions, now)}
)`;
