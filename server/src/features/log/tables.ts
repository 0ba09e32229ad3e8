import { pgTable, primaryKey, real, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { spots } from '../spots/tables.ts';

/** Each forecast replaces the one before, so what it said of each hour is kept here for the sessions surfed then. */
export const keptWinds = pgTable(
  'kept_winds',
  {
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
    at: instantColumn().notNull(),
    /** Metres a second. */
    speed: real().notNull(),
    fromDeg: real(),
    origin: text({ enum: ['import', 'met-norway'] }).notNull(),
    issuedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.spotId, table.at] })],
);
