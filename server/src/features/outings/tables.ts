import type { SessionPrice } from '@surf/core/clips';
import { boolean, foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { spots } from '../spots/tables.ts';

/** One filmer's visit to one spot. A client may choose the id, so it means something only with `filmerId`. */
export const outings = pgTable(
  'outings',
  {
    filmerId: accountColumn(),
    id: uuid().notNull(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id),
    /** A client chose its clips by naming it, so it keeps them whatever their times, and is merged into no other. */
    named: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    sessionPrice: jsonb().$type<SessionPrice>(),
    /** When its followers were told. */
    announcedAt: instantColumn(),
  },
  (table) => [primaryKey({ columns: [table.filmerId, table.id] })],
);
export type OutingRow = typeof outings.$inferSelect;

/**
 * One clock within an outing. A camera has one id in all the outings of a memory card.
 * Clips that name no camera share the one that has their outing's id.
 */
export const cameras = pgTable(
  'cameras',
  {
    filmerId: uuid().notNull(),
    outingId: uuid().notNull(),
    id: uuid().notNull(),
    name: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.filmerId, table.outingId, table.id] }),
    foreignKey({
      name: 'camera_outing',
      columns: [table.filmerId, table.outingId],
      foreignColumns: [outings.filmerId, outings.id],
    }).onDelete('cascade'),
  ],
);

/** Outings that turned out to be part of another. Their ids and printed links lead there, always in one step. */
export const mergedOutings = pgTable(
  'merged_outings',
  { filmerId: uuid().notNull(), outingId: uuid().notNull(), intoId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.filmerId, table.outingId] }),
    index().on(table.filmerId, table.intoId),
    foreignKey({
      name: 'merged_outing',
      columns: [table.filmerId, table.outingId],
      foreignColumns: [outings.filmerId, outings.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'merged_into',
      columns: [table.filmerId, table.intoId],
      foreignColumns: [outings.filmerId, outings.id],
    }).onDelete('cascade'),
  ],
);
