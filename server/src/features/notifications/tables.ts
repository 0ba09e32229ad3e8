import type { Localized } from '@surf/core/common';
import type { Topic } from '@surf/core/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../platform/database/columns.ts';
import { accountColumn } from '../accounts/tables.ts';
import { signIns } from '../auth/tables.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: accountColumn(),
    kind: text().notNull(),
    title: jsonb().$type<Localized>().notNull(),
    body: jsonb().$type<Localized>().notNull(),
    path: text().notNull(),
    spotId: uuid(),
    /** The inbox looks up their name when it is read, so that the name goes with their account. */
    filmerId: uuid(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    /** Went out as a push or a mail, so a repeated job leaves it alone. */
    sent: boolean().notNull().default(false),
    /** From then on it is not worth a push or a mail. */
    staleAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('notified_once').on(table.userId, table.onceKey),
    index().on(table.userId, table.createdAt, table.id),
    index()
      .on(table.filmerId)
      .where(sql`${table.filmerId} is not null`),
    index('unread_notifications')
      .on(table.userId)
      .where(sql`not ${table.read}`),
  ],
);

/** A device goes with its sign-in, so a phone that was signed out gets no more pushes. */
export const devices = pgTable(
  'devices',
  {
    pushToken: text().primaryKey(),
    userId: accountColumn(),
    signInId: uuid()
      .notNull()
      .unique()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** Of the latest push, for finding the device when its receipt comes. */
    receiptId: text(),
  },
  (table) => [index().on(table.userId), index().on(table.receiptId)],
);

export const mutedTopics = pgTable(
  'muted_topics',
  { userId: accountColumn(), topic: text().$type<Topic>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.topic] })],
);
