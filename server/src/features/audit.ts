import type { SQL } from 'drizzle-orm';
import type { DomainEvent } from './context.ts';
import { on, type Listener } from './feature.ts';

interface Audit {
  report: (mismatch: string) => void;
}

/** `surf audit` emits this; each feature reports what it finds wrong in its own records. */
export const auditing: DomainEvent<Audit> = { name: 'auditing' };

/** Adds queries to `surf audit`. Each gives one `mismatch` sentence for every fault it finds. */
export const auditBy = (...queries: SQL[]): Listener<Audit> =>
  on(auditing, async (_ctx, db, { report }) => {
    for (const query of queries)
      for (const { mismatch } of (await db.execute<{ mismatch: string }>(query)).rows) report(mismatch);
  });
