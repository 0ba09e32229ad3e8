import { DAY_MS, plusMs } from '@surf/core/common';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';

/** A session belongs to the day on which it started, at its spot. Needs `spots` joined. */
export const sessionDay = sql<string>`(${sessions.startAt} at time zone ${spots.timeZone})::date`;

/** The bounds on the start, which hold in any zone, are there for the index. */
export const startedBetween = (firstDay: string, lastDay: string): SQL | undefined =>
  and(
    between(sessions.startAt, plusMs(firstDay, -DAY_MS), plusMs(lastDay, 2 * DAY_MS)),
    between(sessionDay, firstDay, lastDay),
  );

export async function surfDays(db: Db, userId: string): Promise<string[]> {
  const { days } = onlyRow(
    await db
      .select({ days: sql<string[] | null>`json_agg(distinct ${sessionDay})` })
      .from(sessions)
      .innerJoin(spots, eq(spots.id, sessions.spotId))
      .where(eq(sessions.userId, userId)),
  );
  return days ?? [];
}
