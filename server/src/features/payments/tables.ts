import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';

/** Events that have been dealt with, so that reconciliation passes over them. */
export const providerEvents = pgTable(
  'provider_events',
  { id: text().primaryKey(), handledAt: instantColumn().notNull() },
  (table) => [index().on(table.handledAt)],
);

/** One row: the provider's events have been read up to this time. */
export const providerCursor = pgTable('provider_cursor', {
  id: boolean().primaryKey().default(true),
  readUntil: instantColumn().notNull(),
});
