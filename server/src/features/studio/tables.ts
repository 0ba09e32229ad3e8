import { artStyleSchema, lookSchema, type Crop, type Lettering } from '@surf/core/studio';
import { boolean, index, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import type { Timeline } from '../../services/video/frames.ts';
import type { VideoFacts } from '../../services/video/index.ts';
import { accountColumn } from '../accounts/tables.ts';
import { clipColumn, clips } from '../clips/tables.ts';

export const frameLook = pgEnum('frame_look', lookSchema.enum);
export const frameArtStyle = pgEnum('frame_art_style', artStyleSchema.enum);

export const savedFrames = pgTable(
  'saved_frames',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    clipId: clipColumn(),
    frameMs: integer().notNull(),
    look: frameLook().notNull(),
    artStyle: frameArtStyle(),
    lettered: boolean().notNull(),
    /** These two are null where the frame was saved without them. */
    crop: text().$type<Crop>(),
    lettering: text().$type<Lettering>(),
    imageKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id), index().on(table.clipId)],
);
export type SavedFrameRow = typeof savedFrames.$inferSelect;

/** What was read from a master when it was first opened in the studio. Masters never change. */
export const clipTimelines = pgTable('clip_timelines', {
  clipId: uuid()
    .primaryKey()
    .references(() => clips.id, { onDelete: 'cascade' }),
  facts: jsonb().$type<VideoFacts>().notNull(),
  timeline: jsonb().$type<Timeline>().notNull(),
});
