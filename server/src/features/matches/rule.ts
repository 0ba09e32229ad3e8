import { MAX_CLIP_S } from '@surf/core/clips';
import { MATCH_PADDING_MS } from '@surf/core/matches';
import { MAX_MANUAL_SESSION_MS } from '@surf/core/sessions';
import { sql, type SQL } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import { sessionEnd, sessions } from '../sessions/index.ts';

const interval = (ms: number): SQL => sql.raw(`interval '${ms} ms'`);

/**
 * The match rule, as a condition on `clips` and `sessions`. The two bounds on start times
 * follow from the longest clip and session; they let an index find either side from the other.
 */
export const clipMatchesSession = (now: Date): SQL => sql`(
  ${clips.state} = 'published'
  and ${clips.spotId} = ${sessions.spotId}
  and ${clips.filmerId} <> ${sessions.userId}
  and ${clips.recordedStart} <= ${sessionEnd(now)} + ${interval(MATCH_PADDING_MS)}
  and ${sessions.startAt} <= ${clips.recordedEnd} + ${interval(MATCH_PADDING_MS)}
  and ${clips.recordedStart} >= ${sessions.startAt} - ${interval(MATCH_PADDING_MS + MAX_CLIP_S * 1000)}
  and ${sessions.startAt} >= ${clips.recordedStart} - ${interval(MATCH_PADDING_MS + MAX_MANUAL_SESSION_MS)}
)`;
