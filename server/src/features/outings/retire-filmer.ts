import { and, eq, exists, ne, not, notInArray, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips, deleteClips, removeClip, saveClip } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { cameras, outings } from './tables.ts';

/**
 * Unsold clips go, with their files. Sold ones stay for their buyers, off the list and naming nobody.
 * A clip that only an unpaid or refunded purchase refers to keeps an empty row for that record.
 */
export async function retireFilmer(ctx: Context, tx: Db, { userId }: { userId: string }): Promise<void> {
  const mine = eq(clips.filmerId, userId);
  const hasPurchase = (which?: SQL): SQL =>
    exists(
      tx
        .select({ id: purchases.id })
        .from(purchases)
        .where(and(eq(purchases.clipId, clips.id), which)),
    );

  // Waits for payments and jobs in flight, so that the statements below see what they did.
  await tx.select({ id: clips.id }).from(clips).where(mine).orderBy(clips.id).for('update');

  await deleteClips(ctx, tx, and(mine, not(hasPurchase())));

  const unsold = and(mine, ne(clips.state, 'removed'), not(hasPurchase(eq(purchases.state, 'paid'))));
  for (const { id } of await tx.select({ id: clips.id }).from(clips).where(unsold))
    await removeClip(ctx, tx, id);

  for (const clip of await tx.select().from(clips).where(mine)) {
    await saveClip(ctx, tx, clip, {
      ...(clip.state === 'published' && { state: 'withdrawn' }),
      // The extension stays, since a download is named by it.
      fileName: /\.mov$/i.test(clip.fileName) ? 'clip.mov' : 'clip.mp4',
      fingerprint: null,
      fileTime: null,
    });
  }

  const inUse = tx.select({ id: clips.outingId }).from(clips).where(mine);
  await tx.delete(outings).where(and(eq(outings.filmerId, userId), notInArray(outings.id, inUse)));
  await tx.update(cameras).set({ name: '' }).where(eq(cameras.filmerId, userId));
}
