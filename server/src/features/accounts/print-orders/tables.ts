import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../../platform/database/columns.ts';
import { accountColumn } from '../tables.ts';

/** Orders from when the app sold paper prints. Only the operator's import writes here. */
export const printOrders = pgTable(
  'print_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: accountColumn(),
    /** The order's number in the old shop. */
    reference: text().notNull().unique(),
    product: text().notNull(),
    state: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);
