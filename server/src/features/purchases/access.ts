import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { orNotFound } from '../../platform/refusal.ts';
import { clips, type ClipRow } from '../clips/index.ts';
import { purchases } from './tables.ts';

/** Whether this person has paid for the row of `clips` in the query. */
export const ownedBy = (userId: string): SQL<boolean> =>
  sql`exists (select from ${purchases} where ${and(eq(purchases.clipId, clips.id), eq(purchases.buyerId, userId), eq(purchases.state, 'paid'))})`;

/** The one gate to a master: a paid purchase of a clip that the operator has not removed. */
export async function getBoughtClip(
  db: Db,
  userId: string,
  clipId: string,
): Promise<ClipRow & { masterKey: string; buyerId: string }> {
  const [found] = await db
    .select()
    .from(clips)
    .where(and(eq(clips.id, clipId), ne(clips.state, 'removed'), ownedBy(userId)));
  const clip = orNotFound(found);
  return { ...clip, buyerId: userId, masterKey: orNotFound(clip.masterKey) };
}
