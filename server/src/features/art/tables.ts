import { generationStateSchema, storeSchema, type RiderPoint } from '@surf/core/art';
import type { Crop, Lettering } from '@surf/core/studio';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { clipColumn } from '../clips/tables.ts';
import { frameArtStyle } from '../studio/tables.ts';

export const artTryReason = pgEnum('art_try_reason', ['purchase', 'cleanup', 'use', 'refund']);
export const artTryPot = pgEnum('art_try_pot', ['earned', 'bought']);
export const artStore = pgEnum('art_store', storeSchema.enum);
export const artGenerationState = pgEnum('art_generation_state', generationStateSchema.enum);

export const artPacks = pgTable(
  'art_packs',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: accountColumn(),
    store: artStore().notNull(),
    transactionId: text().notNull(),
    productId: text().notNull(),
    tries: integer().notNull(),
    refunded: boolean().notNull(),
    /** The time of the store's latest word on it. */
    asOf: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.store, table.transactionId), index().on(table.userId)],
);
export type ArtPack = typeof artPacks.$inferSelect;

/** Triggers keep it append-only, each pot at 0 or more, and `users.artTries` equal to its sum. */
export const artTryLedger = pgTable(
  'art_try_ledger',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: accountColumn(),
    delta: integer().notNull(),
    /** A `refund` gives back a failed generation's try, or takes back a pack that its store refunded. */
    reason: artTryReason().notNull(),
    pot: artTryPot().notNull().default('earned'),
    /** No foreign key: the entry outlives the generation. */
    generationId: uuid(),
    packId: uuid().references(() => artPacks.id),
    createdAt: instantColumn().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId),
    unique().on(table.generationId, table.reason),
    check('art_try_delta_not_zero', sql`${table.delta} <> 0`),
  ],
);

export const artGenerations = pgTable(
  'art_generations',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    clipId: clipColumn(),
    frameMs: integer().notNull(),
    crop: text().$type<Crop>().notNull(),
    style: frameArtStyle().notNull(),
    lettering: text().$type<Lettering>().notNull(),
    /** Where the surfer tapped, if they did. */
    rider: jsonb().$type<RiderPoint>(),
    state: artGenerationState().notNull().default('waiting'),
    progress: real().notNull().default(0),
    /** Unfinished at this time, it fails. */
    deadline: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.clipId)],
);
export type GenerationRow = typeof artGenerations.$inferSelect;
