import { MAX_CLIP_S } from '@surf/core/clips';
import { MATCH_PADDING_MS } from '@surf/core/matches';
import { MAX_MANUAL_SESSION_MS, MAX_OPEN_SESSION_MS } from '@surf/core/sessions';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { interval } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import { sessions } from '../sessions/index.ts';

/** Written out rather than bound, so that a prepared statement can use the index of published clips. */
export const isPublished = sql`${clips.state} = 'published'`;

/**
 * The match rule's times, as a condition on `clips` and a session. The two bounds on start times
 * follow from the longest clip and session; they let an index find either side from the other.
 */
export const overlaps = (session: Record<'startAt' | 'endAt', SQLWrapper>, now: SQL): SQL => sql`(
  ${clips.recordedStart} <= coalesce(${session.endAt}, least(${now}, ${session.startAt} + ${interval(MAX_OPEN_SESSION_MS)}))
    + ${interval(MATCH_PADDING_MS)}
  and ${session.startAt} <= ${clips.recordedEnd} + ${interval(MATCH_PADDING_MS)}
  and ${clips.recordedStart} >= ${session.startAt} - ${interval(MATCH_PADDING_MS + MAX_CLIP_S * 1000)}
  and ${session.startAt} >= ${clips.recordedStart} - ${interval(MATCH_PADDING_MS + MAX_MANUAL_SESSION_MS)}
)`;

/** The match rule, as a condition on `clips` and `sessions`. */
export const clipMatchesSession = (now: Date): SQL => sql`(
  ${isPublished}
  and ${clips.spotId} = ${sessions.spotId}
  and ${clips.filmerId} <> ${sessions.userId}
  and ${overlaps(sessions, sql`${now.toISOString()}::timestamptz`)}
)`;
