import type { SQL } from 'drizzle-orm';
import type { Context } from './context.ts';

/** A feature's part of `surf audit`: it reports what it finds wrong in its own records. */
export type Audit = (ctx: Context, report: (mismatch: string) => void) => Promise<void>;

/** Each query gives one `mismatch` sentence for every fault it finds. */
export const auditBy =
  (...queries: SQL[]): Audit =>
  async ({ db }, report) => {
    for (const query of queries)
      for (const { mismatch } of (await db.execute<{ mismatch: string }>(query)).rows) report(mismatch);
  };
