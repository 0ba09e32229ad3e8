import type { Locale } from '@surf/core/common';
import type { WindUnit } from '@surf/core/forecasts';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    displayName: text().notNull().default(''),
    handle: text().unique(),
    isFilmer: boolean().notNull().default(false),
    artTries: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    /** Always an address that the person proved with a code. */
    email: text().unique(),
    locale: text().$type<Locale>().notNull().default('en'),
    mailAboutClips: boolean().notNull().default(true),
    windUnit: text().$type<WindUnit>(),
    isDemo: boolean().notNull().default(false),
    /** A deleted account keeps an empty row, which its sales refer to. */
    deletedAt: instantColumn(),
  },
  (table) => [check('art_tries_not_negative', sql`${table.artTries} >= 0`)],
);
export type User = typeof users.$inferSelect;

/** A filmer as surfers see one. */
export const filmerColumns = {
  id: users.id,
  name: users.displayName,
  handle: users.handle,
  isDemo: users.isDemo,
};

/** Every handle ever held. Printed cards may carry one for years, so none goes to anyone else. */
export const handles = pgTable(
  'handles',
  {
    /** SHA-256, which is all that stays once the account is deleted. */
    digest: text().primaryKey(),
    handle: text(),
    userId: uuid().references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);

/** A column that names an account. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the type is drizzle's builder
export const accountColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id);
