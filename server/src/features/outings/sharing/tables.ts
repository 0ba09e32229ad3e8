import { boolean, foreignKey, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { accountColumn } from '../../accounts/tables.ts';
import { clipColumn } from '../../clips/tables.ts';
import { outings } from '../tables.ts';

/** A link keeps its token while it is off, so that printed cards work again when it is turned back on. */
export const shareLinks = pgTable(
  'share_links',
  {
    token: text().primaryKey(),
    filmerId: accountColumn(),
    outingId: uuid().notNull(),
    enabled: boolean().notNull(),
    /** On the filmer's page. */
    listed: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.filmerId, table.outingId),
    foreignKey({
      name: 'link_outing',
      columns: [table.filmerId, table.outingId],
      foreignColumns: [outings.filmerId, outings.id],
    }).onDelete('cascade'),
  ],
);
export type ShareLink = typeof shareLinks.$inferSelect;

/** Clips from other spots that a link showed before an outing had one spot. Its printed cards still show them. */
export const linkedClips = pgTable(
  'linked_clips',
  {
    token: text()
      .notNull()
      .references(() => shareLinks.token, { onDelete: 'cascade' }),
    clipId: clipColumn(),
  },
  (table) => [primaryKey({ columns: [table.token, table.clipId] }), index().on(table.clipId)],
);
