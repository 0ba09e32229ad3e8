import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Context, DomainEvent } from '../context.ts';
import { spots, type SpotRow } from './tables.ts';

export async function getSpot(db: Db, spotId: string): Promise<SpotRow> {
  const [spot] = await db.select().from(spots).where(eq(spots.id, spotId));
  if (spot) return spot;
  throw new Refusal(404, 'unknown_spot', {
    en: 'There is no such spot.',
    ja: 'このポイントは登録されていません。',
  });
}

/** A spot's pin moved from one time zone to another. */
export const spotRezoned: DomainEvent<{ spotId: string; from: string; to: string }> = {
  name: 'spot rezoned',
};

export async function changeSpot(
  ctx: Context,
  tx: Db,
  slug: string,
  changes: Partial<SpotRow>,
): Promise<void> {
  const which = eq(spots.slug, slug);
  const { id, timeZone: from } = onlyRow(await tx.select().from(spots).where(which).for('no key update'));
  await tx.update(spots).set(changes).where(which);
  const to = changes.timeZone ?? from;
  if (to !== from) await ctx.emit(tx, spotRezoned, { spotId: id, from, to });
}
