import type { ForecastOrigin } from '@surf/core/forecasts';
import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import type { Reading } from '../../services/forecast/source.ts';
import { spots } from '../spots/tables.ts';

/** The latest edition that each origin gave for a spot. It is always read and replaced whole. */
export const forecasts = pgTable(
  'forecasts',
  {
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
    origin: text().$type<ForecastOrigin>().notNull(),
    issuedAt: instantColumn().notNull(),
    readings: jsonb().$type<Reading[]>().notNull(),
    expiresAt: instantColumn(),
    lastModified: text(),
  },
  (table) => [primaryKey({ columns: [table.spotId, table.origin] })],
);
export type ForecastRow = typeof forecasts.$inferSelect;
