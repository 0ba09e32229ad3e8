import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../../platform/database/columns.ts';
import type { LitterReason } from '../../../services/image-model/index.ts';
import { accountColumn } from '../../accounts/tables.ts';

/** Verdicts only. Nothing of a photo is kept, not even a hash. */
export const cleanupChecks = pgTable(
  'cleanup_checks',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    accepted: boolean().notNull(),
    reason: text().$type<LitterReason>().notNull(),
    /** In Japan. */
    day: date().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('one_cleanup_a_day')
      .on(table.userId, table.day)
      .where(sql`${table.accepted}`),
  ],
);
