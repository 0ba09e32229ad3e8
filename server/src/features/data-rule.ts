import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** What account deletion and data export do with one table. Every table needs one. */
export interface DataRule {
  table: PgTable;
  /** The column that holds the account's id, if there is one. */
  owner?: PgColumn;
  /** Delete the owner's rows, or keep them for the reason given. Other work listens to `accountDeleted`. */
  onDelete: 'delete' | { keep: string };
  /** The columns that go into the owner's export. */
  exported?: Record<string, PgColumn>;
}
