import type { Channel } from '@surf/core/purchases';
import { sql } from 'drizzle-orm';
import { date, index, integer, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { users } from '../accounts/tables.ts';
import { clips } from '../clips/tables.ts';

/** One payment, for one or more purchases. Its id is the provider's `purchaseId`. */
export const checkouts = pgTable('checkouts', {
  id: uuid().primaryKey(),
  buyerId: uuid()
    .notNull()
    .references(() => users.id),
  amountJpy: integer().notNull(),
  state: text({ enum: ['pending', 'paid', 'failed'] }).notNull(),
  channel: text().$type<Channel>().notNull(),
  url: text(),
  createdAt: instantColumn().notNull(),
});
export type CheckoutRow = typeof checkouts.$inferSelect;

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    clipId: uuid()
      .notNull()
      .references(() => clips.id),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    amountJpy: integer().notNull(),
    filmerShareRate: numeric({ precision: 5, scale: 4, mode: 'number' }),
    filmerAmountJpy: integer(),
    state: text({ enum: ['pending', 'paid', 'failed', 'refunded'] }).notNull(),
    createdAt: instantColumn().notNull(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    filmerId: uuid()
      .notNull()
      .references(() => users.id),
    paidAt: instantColumn(),
  },
  (table) => [
    uniqueIndex('one_paid_purchase')
      .on(table.clipId, table.buyerId)
      .where(sql`${table.state} = 'paid'`),
    index().on(table.checkoutId),
    index().on(table.buyerId, table.paidAt),
  ],
);

export const filmerTerms = pgTable('filmer_terms', {
  filmerId: uuid()
    .primaryKey()
    .references(() => users.id),
  firstSaleAt: instantColumn(),
  earlyRateUntil: date(),
});
