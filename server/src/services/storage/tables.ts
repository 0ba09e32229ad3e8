import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';

export const uploadLocks = pgTable('upload_locks', {
  uploadId: text().primaryKey(),
  holder: uuid().notNull(),
  expiresAt: instantColumn().notNull(),
  /** Another request is waiting, so the holder should stop. */
  wanted: boolean().notNull().default(false),
});
