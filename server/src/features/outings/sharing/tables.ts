import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accountColumn } from '../../accounts/tables.ts';

/** A link keeps its token while it is off, so that printed cards work again when it is turned back on. */
export const shareLinks = pgTable(
  'share_links',
  {
    token: text().primaryKey(),
    filmerId: accountColumn(),
    outingId: uuid().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [unique().on(table.filmerId, table.outingId)],
);
export type ShareLink = typeof shareLinks.$inferSelect;
