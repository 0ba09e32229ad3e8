import { distanceM } from '@surf/core/common';
import { searchSpots } from '@surf/core/spots';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { encodingOption, readTextFile } from '../../platform/spreadsheet.ts';
import type { Command } from '../feature.ts';
import { applyImport, planImport, type Change } from './import.ts';
import { samePinFinder } from './same-pin.ts';
import { misplaced, pinAt, positionInput, readSpots, spotInput, toSpot } from './spot-input.ts';
import { changeSpot } from './spots.ts';
import { spots, type SpotRow } from './tables.ts';

const shown = ({
  slug,
  name,
  nameJa,
  region,
  regionJa,
  countryCode,
  lat,
  lon,
}: Omit<SpotRow, 'id'>): Record<string, unknown> => ({
  slug,
  name,
  nameJa,
  region,
  regionJa,
  countryCode,
  lat,
  lon,
});

const positionOptions = {
  '--lat <degrees>': 'Latitude, negative in the south',
  '--lon <degrees>': 'Longitude, negative in the west',
};

function requireInCountry(spot: Parameters<typeof misplaced>[0]): void {
  const problem = misplaced(spot);
  if (problem) throw new Error(problem);
}

const list: Command = {
  usage: 'spots list [search]',
  description: 'List the spots, or those that the app’s search finds',
  async run({ db }, input) {
    const { search } = z.object({ search: z.string().default('') }).parse(input);
    const found = searchSpots(await db.select().from(spots).orderBy(spots.slug), search);
    return {
      summary: `Spots: ${found.length}.`,
      rows: found.map((spot) => ({ ...shown(spot), id: spot.id })),
    };
  },
};

const add: Command = {
  usage: 'spots add <name>',
  description: 'Add a spot. Its time zone follows from its position',
  options: {
    ...positionOptions,
    '--country-code <code>': 'Two letters, such as JP',
    '--region <name>': 'The prefecture or state',
    '--name-ja <name>': 'The name in Japanese (optional)',
    '--region-ja <name>': 'The region in Japanese (optional)',
    '--reading <kana>': 'The name in hiragana (optional)',
    '--area <name>': 'The surf area, such as Shonan (optional)',
    '--faces-deg <degrees>': 'The bearing from the beach out to sea (optional)',
    '--slug <slug>': 'Its name in commands and imports (made from the others if left out)',
  },
  async run({ db }, input) {
    const spot = toSpot(spotInput.parse(input));
    requireInCountry(spot);
    const [added] = await db.insert(spots).values(spot).onConflictDoNothing().returning();
    if (!added) throw new Error(`${spot.slug} exists already. Use spots move, or give another --slug.`);
    const twin = samePinFinder(await db.select().from(spots))(added);
    return {
      summary: `Added ${added.slug}.${twin ? ` It is a likely duplicate of ${twin}, on the same pin.` : ''}`,
      rows: [{ ...shown(added), id: added.id }],
    };
  },
};

const move: Command = {
  usage: 'spots move <slug>',
  description: "Move a spot's pin. Its sessions and clips stay with it",
  options: positionOptions,
  async run(ctx, input) {
    const { slug, ...position } = positionInput.extend({ slug: z.string() }).parse(input);
    const [spot] = await ctx.db.select().from(spots).where(eq(spots.slug, slug));
    if (!spot) throw new Error(`There is no spot ${slug}. spots list shows the slugs.`);
    requireInCountry({ ...spot, ...position });
    await ctx.db.transaction((tx) => changeSpot(ctx, tx, slug, pinAt(position)));
    return {
      summary: `Moved ${slug} by ${Math.round(distanceM(spot, position))} m, from ${spot.lat}, ${spot.lon}.`,
      rows: [shown({ ...spot, ...position })],
    };
  },
};

const importFile: Command = {
  usage: 'spots import <file>',
  description:
    'Add and update spots from CSV: name, region, country_code, lat, lon, and optionally slug, name_ja, region_ja, reading, other_names, town, town_ja, area, area_ja, faces_deg',
  options: { '--dry-run': 'Print what was read, and change nothing', ...encodingOption },
  async run(ctx, input) {
    const { dryRun } = z.object({ dryRun: z.boolean().default(false) }).parse(input);
    const changes = await planImport(ctx.db, readSpots(await readTextFile(input)));
    if (!dryRun) await applyImport(ctx, changes);
    const count = (kind: Change['kind']): string =>
      `${changes.filter((change) => change.kind === kind).length} ${kind}`;
    const twins = changes.filter((change) => change.likelyDuplicateOf).length;
    const warning = twins > 0 ? ` Likely duplicates, on another spot's pin: ${twins}.` : '';
    return {
      summary: `${dryRun ? 'Dry run: ' : ''}${count('added')}, ${count('changed')}, ${count('unchanged')}.${warning}`,
      rows: changes
        .filter(({ kind }) => dryRun || kind !== 'unchanged')
        .map(({ kind, spot, likelyDuplicateOf }) => ({
          change: kind,
          ...shown(spot),
          ...(likelyDuplicateOf && { likelyDuplicateOf }),
        })),
    };
  },
};

export const spotCommands = [list, add, move, importFile];
