import type { OtherRide, Ride, RiderBox } from '@surf/core/riders';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { clipColumn } from '../clips/tables.ts';

export const clipRiders = pgTable(
  'clip_riders',
  {
    clipId: clipColumn().primaryKey(),
    /** A `queued` clip has a job of its own, and a `stored` one waits its turn in the background. */
    work: text().$type<'stored' | 'queued' | 'done'>().notNull().default('done'),
    /** The clip's, to take the newest of the stored first. */
    recordedStart: instantColumn(),
    /** The clip's preview when its riders were found. A clip gets another when its copy proves unlike its original. */
    foundFor: text(),
    /** The last file from which close-ups were cut, or from which that was tried in vain. */
    cutFrom: text().$type<'copy' | 'original'>(),
    rides: jsonb().$type<Ride[]>().notNull().default([]),
    boxes: jsonb().$type<RiderBox[]>().notNull().default([]),
    others: jsonb().$type<OtherRide[]>().notNull().default([]),
    /** Seconds into the clip at which anyone surely takes off, ascending. */
    rideStartsS: real().array().notNull().default([]),
  },
  (table) => [
    index('unfinished_clip_riders')
      .on(table.work, table.recordedStart)
      .where(sql`${table.work} <> 'done'`),
  ],
);
