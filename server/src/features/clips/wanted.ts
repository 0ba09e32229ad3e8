import { and, eq, inArray } from 'drizzle-orm';
import { on } from '../feature.ts';
import { clipsWanted } from './events.ts';
import { clips, unverified } from './tables.ts';

export const markWanted = on(clipsWanted, async (_ctx, tx, { clipIds }) => {
  // Locked in id order, as a bulk edit locks them.
  const waiting = tx
    .select({ id: clips.id })
    .from(clips)
    .where(and(inArray(clips.id, clipIds), unverified, eq(clips.wanted, false)))
    .orderBy(clips.id)
    .for('no key update');
  await tx.update(clips).set({ wanted: true }).where(inArray(clips.id, waiting));
});
