import { readFile } from 'node:fs/promises';
import { assetPath } from '../../platform/paths.ts';
import type { Context } from '../context.ts';
import { readSpots, toSpot } from './spot-input.ts';
import { spots } from './tables.ts';

/** Fills an empty database. From then on the list is the operator's. */
export async function loadStarterSpots({ db }: Context): Promise<void> {
  if ((await db.select({ id: spots.id }).from(spots).limit(1)).length > 0) return;
  const rows = readSpots(await readFile(assetPath('spots.csv'), 'utf8'));
  await db
    .insert(spots)
    .values(rows.map(({ value }) => toSpot(value)))
    .onConflictDoNothing();
}
