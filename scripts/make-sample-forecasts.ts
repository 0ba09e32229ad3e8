// Writes server/assets/forecasts: 48 made-up October hours for each starter spot in Japan. The air follows the
// latitude and the wind turns with the sun. Every curve has a period of 24 or 48 hours, so a sample can loop.
import { hash } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { assetPath } from '../server/src/platform/paths.ts';

const MIDNIGHT = '2026-10-02T00:00:00+09:00';

function sample(slug: string, lat: number): object[] {
  const [strength = 0, bearing = 0, phase = 0] = hash('sha256', slug, 'buffer')
    .values()
    .map((byte) => byte / 255);
  return Array.from({ length: 48 }, (_, hour) => {
    const sun = Math.cos(((hour - 14) / 24) * 2 * Math.PI);
    const weather = Math.sin((hour / 48 + phase) * 2 * Math.PI);
    return {
      time: plusMs(MIDNIGHT, hour * HOUR_MS).toISOString(),
      air_temperature: (26 - 0.68 * (lat - 26) + 2.8 * sun + 0.9 * weather).toFixed(1),
      wind_speed: (3.2 + 1.6 * strength + 1.5 * sun + 1.1 * weather).toFixed(1),
      wind_from_direction: Math.round(420 + 60 * bearing + 85 * sun + 15 * weather) % 360,
    };
  });
}

const spots = parse<Record<'slug' | 'country_code' | 'lat', string>>(await readFile(assetPath('spots.csv')), {
  columns: true,
});
await rm(assetPath('forecasts'), { recursive: true, force: true });
await mkdir(assetPath('forecasts'));
for (const { slug, lat } of spots.filter((spot) => spot.country_code === 'JP')) {
  await writeFile(assetPath(`forecasts/${slug}.csv`), stringify(sample(slug, Number(lat)), { header: true }));
}
