import type { PathPoint } from '@surf/core/waves';
import { boolean, index, jsonb, pgTable, real, smallint, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { sessions } from '../sessions/tables.ts';

/** The part of a watch's recording that was in the water. A session has several if the watch was restarted. */
export const tracks = pgTable(
  'tracks',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
    shoreDeg: smallint(),
    path: jsonb().$type<PathPoint[]>().notNull(),
  },
  (table) => [index().on(table.userId, table.startAt), index().on(table.sessionId)],
);
export type TrackRow = typeof tracks.$inferSelect;

export const waves = pgTable(
  'waves',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: accountColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    trackId: uuid()
      .notNull()
      .references(() => tracks.id, { onDelete: 'cascade' }),
    /** The take-off, by satellite time. */
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
    distanceM: real().notNull(),
    topSpeedKmh: real().notNull(),
    struckOut: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.sessionId, table.startAt),
    index().on(table.userId),
    index().on(table.trackId),
  ],
);
export type WaveRow = typeof waves.$inferSelect;
