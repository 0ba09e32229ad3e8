import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../../platform/database/columns.ts';
import type { Rendition } from '../../../services/video/renditions.ts';
import { clipColumn } from '../tables.ts';

/** The files that are made from a master when someone first asks, since most clips are never bought. */
export const clipRenditions = pgTable(
  'clip_renditions',
  {
    clipId: clipColumn(),
    kind: text().$type<Rendition>().notNull(),
    /** Null while it is being made. */
    key: text(),
    requestedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.clipId, table.kind] })],
);
