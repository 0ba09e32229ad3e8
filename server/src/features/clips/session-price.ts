import type { ClipCard } from '@surf/core/clips';
import { sql } from 'drizzle-orm';

/** The session price of the outing of the row of `clips` in the query. Names are spelt out, since drizzle may leave off the table's. */
export const sessionPriceColumn = sql<ClipCard['sessionPrice']>`(
  select priced.session_price || jsonb_build_object('outingId', priced.id) from outings priced
  where (priced.filmer_id, priced.id) = (clips.filmer_id, clips.outing_id))`;
