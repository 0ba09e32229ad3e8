import { id, instant, type Page, type PageQuery } from '@surf/core/common';
import { desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { Refusal } from './refusal.ts';

/** The sort key at which the previous page ended, or null on the first page. */
export function readCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'invalid_cursor', {
      en: 'The cursor is not one that this list gave out.',
      ja: 'カーソルが正しくありません。',
    });
  }
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export async function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item | Promise<Item>,
): Promise<Page<Item>> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: await Promise.all(rows.slice(0, limit).map(async (row) => present(row))),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url'),
  };
}

export interface Paging {
  where: SQL | undefined;
  order: SQL[];
  limit: number;
  page<Row, Item>(
    rows: Row[],
    keyOf: (row: Row) => [Date | null, string],
    present: (row: Row) => Item | Promise<Item>,
  ): Promise<Page<Item>>;
}

/** The clauses that page a query by a time and an id, newest first. */
export function newestFirst(
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
  { cursor, limit }: PageQuery,
): Paging {
  const after = readCursor(cursor, z.tuple([instant, id]));
  return {
    where: after ? sql`(${timeColumn}, ${idColumn}) < (${after[0]}, ${after[1]})` : undefined,
    order: [desc(timeColumn), desc(idColumn)],
    limit: limit + 1,
    page: (rows, keyOf, present) => toPage(rows, limit, keyOf, present),
  };
}
