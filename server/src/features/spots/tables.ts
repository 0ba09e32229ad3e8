import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const spots = pgTable('spots', {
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
});
export type SpotRow = typeof spots.$inferSelect;
