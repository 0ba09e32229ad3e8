import { integer, pgTable } from 'drizzle-orm/pg-core';
import { clipColumn } from '../../clips/tables.ts';

export const previewViews = pgTable('preview_views', {
  clipId: clipColumn().primaryKey(),
  views: integer().notNull(),
});
