import type { ReportReason } from '@surf/core/safety';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { clipColumn } from '../clips/tables.ts';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: accountColumn(),
    clipId: clipColumn(),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull(),
    state: text({ enum: ['open', 'dismissed', 'upheld'] }).notNull(),
    createdAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
    /** The operator's own words, which the reporter never sees. */
    resolution: text(),
  },
  (table) => [
    index().on(table.reporterId, table.clipId),
    index().on(table.clipId),
    index('open_reports')
      .on(table.createdAt)
      .where(sql`${table.state} = 'open'`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    userId: accountColumn(),
    filmerId: accountColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.filmerId] })],
);
