import {
  clipStateSchema,
  type ClipHold,
  type ClipProblem,
  type CloseUp,
  type FileTime,
  type TimeSource,
} from '@surf/core/clips';
import type { Box } from '@surf/core/riders';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import type { Fault } from '../../platform/faults.ts';
import type { MasterFormat } from '../../services/video/renditions.ts';
import { accountColumn } from '../accounts/tables.ts';
import { cameras, outings } from '../outings/tables.ts';
import { spots } from '../spots/tables.ts';

export const clipState = pgEnum('clip_state', clipStateSchema.enum);

export interface StoredCloseUp extends Pick<CloseUp, 'aspect' | 'shots' | 'bestS'> {
  folder: string;
  stillsS: number[];
  /** The crop at `bestS` for a buyer's clean picture. */
  cover: Box;
}

export const clips = pgTable(
  'clips',
  {
    id: uuid().primaryKey(),
    filmerId: accountColumn(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id),
    recordedStart: instantColumn().notNull(),
    recordedEnd: instantColumn().notNull(),
    priceJpy: integer().notNull(),
    state: clipState().notNull(),
    previewKey: text(),
    /** Set once the server holds the verified original; until then the clip cannot be bought. */
    masterKey: text(),
    thumbKey: text(),
    stripKey: text(),
    closeUp: jsonb().$type<StoredCloseUp>(),
    /** Null until the master has been looked at. */
    format: jsonb().$type<MasterFormat>(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationS: real().notNull().default(0),
    fps: real().notNull().default(0),
    fileName: text().notNull(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** Outing, camera and stack ids may come from the filmer's device, so they mean something only together with `filmerId`. */
    outingId: uuid().notNull(),
    cameraId: uuid().notNull(),
    stackId: uuid(),
    problem: text().$type<ClipProblem>(),
    hold: text().$type<ClipHold>(),
    timeSource: text().$type<TimeSource>().notNull().default('filmer'),
    /** The time was read from a clock with no zone, as local time at the spot. */
    localTime: boolean().notNull().default(false),
    fileTime: jsonb().$type<FileTime>(),
    fingerprint: text(),
    /** Of the file as uploaded, in hex: the device's word until `masterKey` is set, and then the server's. */
    sha256: text(),
    originalReceived: boolean().notNull().default(false),
    copyId: uuid(),
    copyBytes: integer(),
    copyReceived: boolean().notNull().default(false),
    copyFailed: boolean().notNull().default(false),
    /** Why the last try at processing failed through no fault of the file. It is being tried again. */
    fault: text().$type<Fault>(),
    /** Until when a refused original is kept for its filmer. */
    keptUntil: instantColumn(),
    wanted: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index('published_clips')
      .on(table.spotId, table.recordedStart, table.id)
      .where(sql`${table.state} = 'published'`),
    index().on(table.filmerId, table.recordedStart, table.id),
    index().on(table.outingId, table.filmerId, table.recordedStart, table.id),
    foreignKey({
      name: 'clip_outing',
      columns: [table.filmerId, table.outingId],
      foreignColumns: [outings.filmerId, outings.id],
    }),
    foreignKey({
      name: 'clip_camera',
      columns: [table.filmerId, table.outingId, table.cameraId],
      foreignColumns: [cameras.filmerId, cameras.outingId, cameras.id],
    }),
    uniqueIndex('one_clip_a_file')
      .on(table.filmerId, table.fingerprint)
      .where(sql`${table.fingerprint} is not null`),
    index('unverified_clips')
      .on(table.filmerId)
      .where(sql`${table.masterKey} is null and ${table.state} <> 'removed'`),
    index('kept_files')
      .on(table.keptUntil)
      .where(sql`${table.keptUntil} is not null`),
    check('price_in_range', sql`${table.priceJpy} between 300 and 10000`),
  ],
);
export type ClipRow = typeof clips.$inferSelect;

/** A column that names a clip, for rows that go when it does. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the type is drizzle's builder
export const clipColumn = () =>
  uuid()
    .notNull()
    .references(() => clips.id, { onDelete: 'cascade' });

/** Spelt like the index `unverified_clips`, so that queries use it. */
export const unverified = sql`(${clips.masterKey} is null and ${clips.state} <> 'removed')`;
export const awaitsOriginal = sql`(${unverified} and not ${clips.originalReceived})`;
export const notCancelled = sql`${clips.problem} is distinct from 'cancelled'`;
