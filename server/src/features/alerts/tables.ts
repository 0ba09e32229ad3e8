import type { CompassPoint } from '@surf/core/forecasts';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accountColumn } from '../accounts/tables.ts';
import { spots } from '../spots/tables.ts';

export const spotAlerts = pgTable(
  'spot_alerts',
  {
    userId: accountColumn(),
    spotId: uuid()
      .notNull()
      .references(() => spots.id, { onDelete: 'cascade' }),
    minWindKt: integer(),
    maxWindKt: integer(),
    windFrom: text().array().$type<CompassPoint[]>().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.spotId] }), index().on(table.spotId)],
);
