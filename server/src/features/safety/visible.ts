import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import { blocks, reports } from './tables.ts';

type Account = string | SQLWrapper;

export const blockedBy = (userId: Account, filmerId: Account): SQL =>
  sql`exists (select from ${blocks} where ${and(eq(blocks.userId, userId), eq(blocks.filmerId, filmerId))})`;

export const hasBlocked = async (db: Db, userId: string, filmerId: string): Promise<boolean> =>
  (await db.execute(sql`select where ${blockedBy(userId, filmerId)}`)).rows.length > 0;

/** A condition on `clips`: this person (an id, or a column of ids) has neither reported it nor blocked its filmer. */
export const visibleTo = (userId: Account): SQL => sql`(
  not ${blockedBy(userId, clips.filmerId)}
  and not exists (select from ${reports} where ${and(
    eq(reports.reporterId, userId),
    eq(reports.clipId, clips.id),
    ne(reports.reason, 'purchase_problem'),
  )})
)`;
