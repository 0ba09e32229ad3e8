import { and, eq, exists, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips, removeClip, tidyClip } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';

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

  const deleted = await tx
    .delete(clips)
    .where(and(mine, not(hasPurchase())))
    .returning({ id: clips.id, copyId: clips.copyId });
  for (const clip of deleted) await ctx.queue.send(tx, tidyClip, clip);

  const unsold = and(mine, ne(clips.state, 'removed'), not(hasPurchase(eq(purchases.state, 'paid'))));
  for (const { id } of await tx.select({ id: clips.id }).from(clips).where(unsold))
    await removeClip(ctx, tx, id);

  await tx
    .update(clips)
    .set({ state: 'withdrawn' })
    .where(and(mine, eq(clips.state, 'published')));
  // The extension stays, since a download is named by it.
  const fileName = sql`case when ${clips.fileName} ilike '%.mov' then 'clip.mov' else 'clip.mp4' end`;
  await tx.update(clips).set({ fileName, fingerprint: null, fileTime: null }).where(mine);
}
