import type { SessionPrice } from '@surf/core/clips';
import type { Locale } from '@surf/core/common';
import type { Channel, RefundReason } from '@surf/core/purchases';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn, users } from '../accounts/tables.ts';
import { clips } from '../clips/tables.ts';

/** One payment, for one or more purchases. Its id is the provider's `purchaseId`. */
export const checkouts = pgTable(
  'checkouts',
  {
    id: uuid().primaryKey(),
    buyerId: accountColumn(),
    amountJpy: integer().notNull(),
    state: text({ enum: ['pending', 'paid', 'failed'] }).notNull(),
    channel: text().$type<Channel>().notNull(),
    locale: text().$type<Locale>().notNull().default('en'),
    url: text(),
    /** The provider's id for it. */
    reference: text(),
    /** What is due back to the buyer and can be sent now. */
    owedJpy: integer().notNull().default(0),
    /** One of its clips was removed, and the books have not followed yet. */
    needsSquaring: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    paidAt: instantColumn(),
  },
  (table) => [
    index().on(table.buyerId, table.paidAt, table.id),
    index('open_checkouts')
      .on(table.createdAt)
      .where(sql`${table.state} = 'pending' or ${table.owedJpy} > 0 or ${table.needsSquaring}`),
  ],
);
export type CheckoutRow = typeof checkouts.$inferSelect;

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    clipId: uuid()
      .notNull()
      .references(() => clips.id),
    buyerId: accountColumn(),
    amountJpy: integer().notNull(),
    /** Null until the clip is sold. Money that is sent straight back is never a sale. */
    filmerShareRate: numeric({ precision: 5, scale: 4, mode: 'number' }),
    filmerAmountJpy: integer(),
    state: text({ enum: ['pending', 'paid', 'failed', 'refunded'] }).notNull(),
    createdAt: instantColumn().notNull(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    filmerId: accountColumn(),
    paidAt: instantColumn(),
    refundReason: text().$type<RefundReason>(),
    /** The clip's own price, where a session price made it cost less. */
    listPriceJpy: integer(),
  },
  (table) => [
    uniqueIndex('one_paid_purchase')
      .on(table.clipId, table.buyerId)
      .where(sql`${table.state} = 'paid'`),
    index().on(table.checkoutId),
    index().on(table.clipId),
    index().on(table.buyerId, table.paidAt),
    check(
      'share_follows_rate',
      sql`${table.filmerAmountJpy} = floor(${table.amountJpy} * ${table.filmerShareRate})`,
    ),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;

export const disputes = pgTable(
  'disputes',
  {
    /** The provider's id for it. */
    id: text().primaryKey(),
    checkoutId: uuid()
      .notNull()
      .references(() => checkouts.id),
    amountJpy: integer().notNull(),
    state: text({ enum: ['open', 'won', 'lost'] }).notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.checkoutId)],
);

export const filmerTerms = pgTable('filmer_terms', {
  filmerId: uuid()
    .primaryKey()
    .references(() => users.id),
  firstSaleAt: instantColumn(),
  earlyRateUntil: date(),
  /** The last one that the filmer set, with which their next outing starts. */
  sessionPrice: jsonb().$type<SessionPrice>(),
});
