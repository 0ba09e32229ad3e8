import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { hasForecast, isFresh, toKnots } from '@surf/core/forecasts';
import { z } from 'zod';
import { encodingOption, readTextFile, refuseRows } from '../../platform/spreadsheet.ts';
import type { Reading } from '../../services/forecast/index.ts';
import type { Command } from '../feature.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { readForecastFile, type ForecastFileRow } from './forecast-file.ts';
import { forecastsUpdated, storeForecast } from './store.ts';

const fold = (name: string): string => name.normalize('NFKC').trim().toLowerCase();

/** Finds a spot by slug, id or either name, or says why it cannot. */
function spotFinder(all: SpotRow[]): (name: string) => SpotRow | string {
  const names = all.flatMap((spot) =>
    [spot.slug, spot.id, spot.name, spot.nameJa].flatMap((name) => (name ? { name: fold(name), spot } : [])),
  );
  const byName = Map.groupBy(names, ({ name }) => name);
  return (name) => {
    const found = [...new Set(byName.get(fold(name))?.map(({ spot }) => spot))];
    if (found.length > 1)
      return `"${name}" could be ${found.map(({ slug }) => slug).join(' or ')}. Use the slug.`;
    if (!found[0]) return `no spot is called "${name}". Give its slug in a spot column, or with --spot.`;
    return hasForecast(found[0]) ? found[0] : `${found[0].slug} has no forecast: only spots in Japan do.`;
  };
}

function readingsBySpot(
  rows: ForecastFileRow[],
  all: SpotRow[],
  defaultSpot: string,
): [SpotRow, Reading[]][] {
  const findSpot = spotFinder(all);
  const bySpot = new Map<SpotRow, Map<string, Reading>>();
  const problems = new Map<string, string>();
  for (const { where, value } of rows) {
    const { spot: name = defaultSpot, ...values } = value;
    const spot = findSpot(name);
    if (typeof spot === 'string') {
      if (!problems.has(name)) problems.set(name, `${where}: ${spot}`);
      continue;
    }
    const reading = { ...values, time: values.time.toISOString() };
    const byTime = bySpot.get(spot) ?? new Map<string, Reading>();
    if (!isDeepStrictEqual(byTime.get(reading.time) ?? reading, reading))
      problems.set(where, `${where}: an earlier row gives other values for ${spot.slug} at ${reading.time}.`);
    bySpot.set(spot, byTime.set(reading.time, reading));
  }
  refuseRows([...problems.values()]);
  return [...bySpot].map(([spot, byTime]) => [
    spot,
    [...byTime.values()].sort((a, b) => a.time.localeCompare(b.time)),
  ]);
}

const describeFirst = ({ name, nameJa }: SpotRow, [first]: Reading[]): object => ({
  name: nameJa ?? name,
  firstAirC: first?.air_temperature,
  firstWindMs: first?.wind_speed,
  firstWindFromDeg: first?.wind_from_direction,
});

const inputSchema = z.object({
  file: z.string(),
  spot: z.string().optional(),
  dryRun: z.boolean().default(false),
});

export const importCommand: Command = {
  usage: 'forecasts import <file>',
  description: 'Replace the imported forecast of each spot in a CSV or JSON file',
  options: {
    '--spot <slug>': 'The spot for rows that name none (default: the name of the file)',
    '--dry-run': 'Print what was read, and change nothing',
    ...encodingOption,
  },
  async run(ctx, input) {
    const { file, spot: defaultSpot = path.parse(file).name, dryRun } = inputSchema.parse(input);
    const rows = readForecastFile(await readTextFile(input));
    const imported = readingsBySpot(rows, await ctx.db.select().from(spots), defaultSpot);
    const now = ctx.clock.now();
    if (!dryRun) {
      await ctx.db.transaction(async (tx) => {
        const edition = { origin: 'import', issuedAt: now, expiresAt: null, lastModified: null } as const;
        for (const [spot, readings] of imported)
          await storeForecast(tx, { ...edition, spotId: spot.id, readings });
        await ctx.emit(tx, forecastsUpdated, null);
      });
    }
    return {
      summary: `${dryRun ? 'Would import' : 'Imported'} forecasts for ${imported.length} spot(s).`,
      rows: imported.map(([spot, readings]) => ({
        spot: spot.slug,
        readings: readings.length,
        from: readings[0]?.time,
        to: readings.at(-1)?.time,
        ...(dryRun && describeFirst(spot, readings)),
        peakWindKt: toKnots(readings.reduce((peak, { wind_speed }) => Math.max(peak, wind_speed ?? 0), 0)),
        state: isFresh({ origin: 'import', issuedAt: now, readings }, now) ? 'fresh' : 'out of date',
      })),
    };
  },
};
