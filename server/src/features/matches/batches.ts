import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { clips } from '../clips/index.ts';

/** For a row of `clips`: a hash of its filmer and an outing, so that it names neither. */
export const batchOf = (outingId: SQLWrapper): SQL =>
  sql`md5(${clips.filmerId}::text || ${outingId}::text)::uuid`;

/** Enough of a clip's batch to tell it from the session's others in a link. */
export const batchTag = sql<string>`left(${batchOf(clips.outingId)}::text, 8)`;
