import type { PageReportReason } from '@surf/core/filmers';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { spots } from '../spots/tables.ts';

const spotColumn = () =>
  uuid()
    .notNull()
    .references(() => spots.id);

/** What a filmer has put on their page. The page itself exists as soon as the account has a handle. */
export const filmerPages = pgTable('filmer_pages', {
  filmerId: accountColumn().primaryKey(),
  about: text().notNull().default(''),
  instagram: text().notNull().default(''),
  pictureKey: text(),
  homeSpotIds: uuid().array().notNull().default([]),
  listsNew: boolean().notNull().default(false),
  /** By an operator. */
  hidden: boolean().notNull().default(false),
});

export const filmerFollows = pgTable(
  'filmer_follows',
  { userId: accountColumn(), filmerId: accountColumn() },
  (table) => [primaryKey({ columns: [table.userId, table.filmerId] }), index().on(table.filmerId)],
);

export const spotFollows = pgTable(
  'spot_follows',
  { userId: accountColumn(), spotId: spotColumn() },
  (table) => [primaryKey({ columns: [table.userId, table.spotId] }), index().on(table.spotId)],
);

/** "Tell me when today's clips are up". The day is that of `askedAt` wherever the filmer turns out to have been. */
export const clipWaits = pgTable(
  'clip_waits',
  { userId: accountColumn(), filmerId: accountColumn(), askedAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.filmerId, table.askedAt] }),
    index().on(table.filmerId),
  ],
);

export const filmingPlans = pgTable(
  'filming_plans',
  {
    id: uuid().primaryKey(),
    filmerId: accountColumn(),
    spotId: spotColumn(),
    startAt: instantColumn().notNull(),
    endAt: instantColumn().notNull(),
    /** Said with "filming here now", rather than planned. */
    impromptu: boolean().notNull(),
  },
  (table) => [
    index().on(table.filmerId),
    index().on(table.spotId, table.endAt),
    check('plan_ends_after_start', sql`${table.endAt} > ${table.startAt}`),
  ],
);
export type PlanRow = typeof filmingPlans.$inferSelect;

export const filmerRequests = pgTable(
  'filmer_requests',
  {
    userId: accountColumn(),
    spotId: spotColumn(),
    day: date().notNull(),
    askedAt: instantColumn().notNull(),
    /** The row stays, since demand is counted as it stood on the hour. */
    withdrawnAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.spotId, table.day] }),
    index().on(table.day, table.spotId),
  ],
);

export const pageReports = pgTable(
  'page_reports',
  {
    id: uuid().primaryKey(),
    reporterId: accountColumn(),
    filmerId: accountColumn(),
    reason: text().$type<PageReportReason>().notNull(),
    note: text().notNull(),
    createdAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
  },
  (table) => [index().on(table.reporterId), index().on(table.filmerId)],
);
