import { readFile } from 'node:fs/promises';
import timeZoneAt from '@photostructure/tz-lookup';
import { parse } from 'csv-parse/sync';
import { assetPath } from '../../platform/paths.ts';
import type { Context } from '../context.ts';
import { spots } from './tables.ts';

type Row = Record<
  'slug' | 'name' | 'name_ja' | 'country_code' | 'region' | 'region_ja' | 'lat' | 'lon',
  string
>;

/** Fills an empty database. From then on the list is the operator's. */
export async function loadStarterSpots({ db }: Context): Promise<void> {
  if ((await db.select({ id: spots.id }).from(spots).limit(1)).length > 0) return;
  const rows = parse<Row>(await readFile(assetPath('spots.csv')), { columns: true });
  const values = rows.map((row) => ({
    slug: row.slug,
    name: row.name,
    nameJa: row.name_ja || null,
    region: row.region,
    regionJa: row.region_ja || null,
    countryCode: row.country_code,
    forecastEnabled: row.country_code === 'JP',
    lat: Number(row.lat),
    lon: Number(row.lon),
    timeZone: timeZoneAt(Number(row.lat), Number(row.lon)),
  }));
  await db.insert(spots).values(values).onConflictDoNothing();
}
