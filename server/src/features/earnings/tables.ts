import type { PayoutProblem } from '@surf/core/earnings';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn, users } from '../accounts/tables.ts';

export const payouts = pgTable(
  'payouts',
  {
    id: uuid().primaryKey(),
    filmerId: accountColumn(),
    amountJpy: integer().notNull(),
    state: text({ enum: ['requested', 'sent', 'failed'] }).notNull(),
    createdAt: instantColumn().notNull(),
    /** When a payout run let it go. From then on, only the provider can say how it ended. */
    releasedAt: instantColumn(),
    sentAt: instantColumn(),
    /** What was asked for, where the amount has been lowered since. */
    requestedJpy: integer(),
    /** What has come back since it was sent. With all of it, the payout has failed. */
    returnedJpy: integer().notNull().default(0),
    /** Why it failed or is less than was asked for, as the filmer is told. */
    problem: text().$type<PayoutProblem>(),
    /** For the operator: the provider's words, or how it was paid by hand. */
    reason: text(),
  },
  (table) => [
    uniqueIndex('one_open_payout')
      .on(table.filmerId)
      .where(sql`${table.state} = 'requested'`),
    index().on(table.filmerId, table.createdAt, table.id),
    check('payout_is_positive', sql`${table.amountJpy} > 0`),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;

/** Bank details stay with the provider; this holds only its id for them. */
export const payoutAccounts = pgTable('payout_accounts', {
  filmerId: uuid()
    .primaryKey()
    .references(() => users.id),
  accountId: text().notNull().unique(),
  ready: boolean().notNull().default(false),
  /** When the filmer was last sent to the provider's page. */
  visitedAt: instantColumn().notNull(),
  /** The payout run asks for the filmer, once in each JST month. */
  monthly: boolean().notNull().default(false),
});
