import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { users } from '../accounts/tables.ts';

export const spots = pgTable(
  'spots',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    countryCode: text().notNull(),
    forecastEnabled: boolean().notNull(),
    slug: text().notNull().unique(),
    nameJa: text(),
    region: text().notNull(),
    regionJa: text(),
    timeZone: text().notNull(),
    reading: text(),
    otherNames: text(),
    town: text(),
    townJa: text(),
    area: text(),
    areaJa: text(),
    facesDeg: doublePrecision(),
  },
  (table) => [index().on(table.lat)],
);
export type SpotRow = typeof spots.$inferSelect;

export const spotSuggestions = pgTable(
  'spot_suggestions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The spot whose pin should move; null for a missing spot. */
    spotId: uuid().references(() => spots.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    note: text().notNull(),
    createdAt: instantColumn().notNull(),
    closedAt: instantColumn(),
  },
  (table) => [index().on(table.userId)],
);
