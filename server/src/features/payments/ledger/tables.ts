import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../../platform/database/columns.ts';
import { accountColumn, users } from '../../accounts/tables.ts';

export const entryKind = pgEnum('entry_kind', [
  'payment',
  'repayment',
  'repayment_failed',
  'chargeback',
  'chargeback_won',
  'sale',
  'refund',
  'dispute',
  'dispute_won',
  'payout',
  'payout_sent',
  'payout_failed',
  'payout_returned',
  'payout_reduced',
  'payout_found',
  'provider_fee',
  'own_funds',
]);

/**
 * One row is one balanced entry: the change in cash at the provider equals the change in
 * whose it is. Triggers add the rules that span rows, and forbid edits.
 */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    kind: entryKind().notNull(),
    at: instantColumn().notNull(),
    cashJpy: integer().notNull().default(0),
    buyerJpy: integer().notNull().default(0),
    filmerJpy: integer().notNull().default(0),
    platformJpy: integer().notNull().default(0),
    payoutJpy: integer().notNull().default(0),
    /** What the entry is for. The same kind of entry is never made twice for it. */
    reference: text().notNull(),
    checkoutId: uuid(),
    purchaseId: uuid(),
    payoutId: uuid(),
    filmerId: uuid().references(() => users.id),
    /** The end of the sale's hold, on the sale and on whatever reverses it. */
    availableAt: instantColumn(),
  },
  (table) => [
    unique('once_each').on(table.reference, table.kind),
    check(
      'balanced',
      sql`${table.cashJpy} = ${table.buyerJpy} + ${table.filmerJpy} + ${table.platformJpy} + ${table.payoutJpy}`,
    ),
    index().on(table.checkoutId),
    index('payout_entries')
      .on(table.payoutId)
      .where(sql`${table.payoutId} is not null`),
    index().on(table.filmerId, table.at, table.purchaseId),
    index('held_earnings').on(table.filmerId, table.availableAt, table.filmerJpy),
  ],
);
export type EntryKind = (typeof entryKind.enumValues)[number];

/** Each filmer's entries summed by JST day. A trigger keeps it, and `surf audit` recomputes it. */
export const filmerDays = pgTable(
  'filmer_days',
  {
    filmerId: accountColumn(),
    day: date().notNull(),
    /** That day's sales that have not been refunded or disputed since. */
    sales: integer().notNull(),
    earnedJpy: bigint({ mode: 'number' }).notNull(),
    payingOutJpy: bigint({ mode: 'number' }).notNull(),
    paidOutJpy: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.filmerId, table.day] })],
);
