import type { Page, PageQuery } from '@surf/core/common';
import { and, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database/index.ts';
import { newestFirst } from './paging.ts';

/** A page of one table's rows, newest first by the column `by`. A query with joins uses `newestFirst` itself. */
export async function newestRows<
  Time extends string,
  Table extends PgTable & Record<NoInfer<Time> | 'id', PgColumn>,
  Item,
>(
  db: Db,
  { from, by, where }: { from: Table; by: Time; where: SQL | undefined },
  query: PageQuery,
  present: (row: Table['$inferSelect']) => Item | Promise<Item>,
): Promise<Page<Item>> {
  const paging = newestFirst(from[by], from.id, query);
  const rows = await db
    .select()
    .from<PgTable>(from)
    .where(and(where, paging.where))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    (row) => [row[by] as Date, row.id as string],
    (row) => present(row as Table['$inferSelect']),
  );
}
