import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips, unverified } from './tables.ts';

/** A surfer marked these clips as theirs, so their originals should be uploaded first. */
export async function markWanted(tx: Db, clipIds: string[]): Promise<void> {
  // Locked in id order, as a bulk edit locks them.
  const waiting = tx
    .select({ id: clips.id })
    .from(clips)
    .where(and(inArray(clips.id, clipIds), unverified, eq(clips.wanted, false)))
    .orderBy(clips.id)
    .for('no key update');
  await tx.update(clips).set({ wanted: true }).where(inArray(clips.id, waiting));
}
