import type { Verdict } from '@surf/core/matches';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn, users } from '../accounts/tables.ts';
import { clips } from '../clips/tables.ts';

export const verdicts = pgTable(
  'verdicts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clipId: uuid()
      .notNull()
      .references(() => clips.id, { onDelete: 'cascade' }),
    verdict: text().$type<Verdict>().notNull(),
    givenAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.clipId] }),
    index().on(table.clipId),
    index('picks')
      .on(table.userId, table.givenAt, table.clipId)
      .where(sql`${table.verdict} = 'me'`),
  ],
);

/** The batches of clips that a surfer has been told about. */
export const announcedBatches = pgTable(
  'announced_batches',
  {
    userId: accountColumn(),
    /** A hash of the filmer and the outing, so that it names neither. */
    batch: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.batch] })],
);
