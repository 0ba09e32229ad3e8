import type { KitColours, Ride, Verdict } from '@surf/core/matches';
import { sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn, users } from '../accounts/tables.ts';
import { clipColumn, clips } from '../clips/tables.ts';
import { sessions } from '../sessions/tables.ts';

export const verdicts = pgTable(
  'verdicts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    clipId: uuid()
      .notNull()
      .references(() => clips.id, { onDelete: 'cascade' }),
    verdict: text().$type<Verdict>().notNull(),
    givenAt: instantColumn().notNull(),
    inBasket: boolean().notNull().default(false),
    reminded: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.clipId] }),
    index().on(table.clipId),
    index('picks')
      .on(table.userId, table.givenAt, table.clipId)
      .where(sql`${table.inBasket}`),
    index('unreminded_picks')
      .on(table.givenAt)
      .where(sql`${table.inBasket} and not ${table.reminded}`),
  ],
);

/** The batches of clips that a surfer has been told about. */
export const announcedBatches = pgTable(
  'announced_batches',
  {
    userId: accountColumn(),
    /** A hash of the filmer and the outing, so that it names neither. */
    batch: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.batch] })],
);

/** Each clip's rides as ranking reads them. `json` is sent as it was stored, which `jsonb` is too slow for. */
export const appearances = pgTable('appearances', {
  clipId: clipColumn().primaryKey(),
  rides: json().$type<Ride[]>().notNull(),
  colours: json().$type<KitColours>(),
});

/** The order in which a session's first page was given, so that its later pages follow on whatever changes meanwhile. */
export const pagedOrders = pgTable(
  'paged_orders',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    clipIds: uuid().array().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Sessions that already have a job on its way to count the clips on their waves. */
export const waveCountsDue = pgTable('wave_counts_due', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
