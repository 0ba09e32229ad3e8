import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { spots } from '../spots/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id),
    startAt: instantColumn().notNull(),
    endAt: instantColumn(),
    state: text({ enum: ['active', 'closed'] }).notNull(),
    source: text({ enum: ['checkin', 'manual', 'watch'] }).notNull(),
    autoClosed: boolean().notNull().default(false),
    board: text().notNull().default(''),
    note: text().notNull().default(''),
    rating: smallint(),
  },
  (table) => [
    uniqueIndex('one_active_session')
      .on(table.userId)
      .where(sql`${table.state} = 'active'`),
    index().on(table.userId, table.startAt, table.id),
    index().on(table.spotId, table.startAt),
    check('open_while_active', sql`(${table.state} = 'active') = (${table.endAt} is null)`),
    check('ends_after_start', sql`${table.endAt} >= ${table.startAt}`),
    check('rating_in_range', sql`${table.rating} between 1 and 5`),
  ],
);
export type SessionRow = typeof sessions.$inferSelect;
