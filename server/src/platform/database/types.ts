import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/**
 * The database, or a transaction on it. Inside a transaction use only the transaction:
 * the embedded database has one connection, so any other query would wait for ever.
 */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  db: Db;
  /** For libraries that bring their own SQL. */
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  queueOptions: ConstructorOptions;
  close(): Promise<void>;
}
