import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import { blocks, reports } from './tables.ts';

/** A condition on `clips`: this person (an id, or a column of ids) has neither reported it nor blocked its filmer. */
export const visibleTo = (userId: string | SQLWrapper): SQL => sql`(
  not exists (select from ${blocks} where ${and(eq(blocks.userId, userId), eq(blocks.filmerId, clips.filmerId))})
  and not exists (select from ${reports} where ${and(
    eq(reports.reporterId, userId),
    eq(reports.clipId, clips.id),
    ne(reports.reason, 'purchase_problem'),
  )})
)`;
