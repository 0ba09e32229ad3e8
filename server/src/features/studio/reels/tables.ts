import { reelStateSchema, type Cut, type ReelStyle } from '@surf/core/studio';
import { index, jsonb, pgEnum, pgTable, real, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../../platform/database/columns.ts';
import { accountColumn } from '../../accounts/tables.ts';

export const reelState = pgEnum('reel_state', reelStateSchema.enum);

export const reels = pgTable(
  'reels',
  {
    id: uuid().primaryKey(),
    userId: accountColumn(),
    /** Those of its cuts, in order. */
    clipIds: uuid().array().notNull(),
    cuts: jsonb().$type<Cut[]>().notNull(),
    style: jsonb().$type<ReelStyle>().notNull(),
    state: reelState().notNull().default('queued'),
    progress: real().notNull().default(0),
    durationS: real(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().using('gin', table.clipIds)],
);
export type ReelRow = typeof reels.$inferSelect;
