import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { eq, inArray } from 'drizzle-orm';
import { assetPath } from '../../platform/paths.ts';
import type { Context } from '../context.ts';
import { mergeDetails, readSpots, toSpot } from './spot-input.ts';
import { spots } from './tables.ts';

/**
 * Fills an empty database. From then on the list is the operator's: a starter spot only
 * gains the details that it lacks.
 */
export async function loadStarterSpots({ db }: Context): Promise<void> {
  const starters = readSpots(await readFile(assetPath('spots.csv'), 'utf8')).map(({ value }) =>
    toSpot(value),
  );
  if ((await db.select({ id: spots.id }).from(spots).limit(1)).length === 0) {
    await db.insert(spots).values(starters).onConflictDoNothing();
    return;
  }
  const bySlug = new Map(starters.map((spot) => [spot.slug, spot]));
  await db.transaction(async (tx) => {
    const stored = await tx
      .select()
      .from(spots)
      .where(inArray(spots.slug, [...bySlug.keys()]))
      .orderBy(spots.id)
      .for('no key update');
    for (const spot of stored) {
      const starter = bySlug.get(spot.slug);
      const details = mergeDetails(spot, {
        ...starter,
        ...(starter?.name !== spot.name && { nameJa: null, reading: null }),
      });
      if (!isDeepStrictEqual(details, mergeDetails(spot)))
        await tx.update(spots).set(details).where(eq(spots.id, spot.id));
    }
  });
}
