import { ne } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
  /** The same for fees and the platform's own funds. */
  movementsReadUntil: instantColumn(),
});

/** A payment or payout at the provider that our records lack and cannot rebuild, as after a restore. */
export const strays = pgTable('provider_strays', {
  /** The id that its checkout or payout had. */
  id: uuid().primaryKey(),
  subject: text({ enum: ['checkout', 'payout'] }).notNull(),
  /** The provider's id for a checkout. */
  reference: text(),
  /** What it adds to the provider's balance, and how much of that the books have. */
  cashJpy: integer().notNull(),
  bookedJpy: integer().notNull().default(0),
  reason: text().notNull(),
  /** Whose payouts wait for it. Null means everybody's. */
  filmerIds: uuid().array(),
  foundAt: instantColumn().notNull(),
});
export type Stray = typeof strays.$inferSelect;
export const isUnsettled = ne(strays.cashJpy, strays.bookedJpy);
