import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';

/** Both the address and the code are kept as keyed hashes. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull().default(0),
  expiresAt: instantColumn().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    subject: text().notNull(),
    /** Apple's refresh token, encrypted. It is kept only to be revoked. */
    grant: text(),
    userId: accountColumn(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** One signed-in device: a family of refresh tokens, of which only the latest generation is good. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: accountColumn(),
    generation: integer().notNull().default(0),
    /** Names the request that made this generation. */
    attemptId: uuid(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
