import { readdir, readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { assetPath } from '../../platform/paths.ts';
import type { Reading } from './source.ts';

const readingsSchema = z.array(
  z.object({
    time: z.iso.datetime(),
    air_temperature: z.coerce.number(),
    wind_speed: z.coerce.number().min(0),
    wind_from_direction: z.coerce.number().min(0).max(360),
  }),
);

export async function readBundled(slugs: string[]): Promise<Map<string, Reading[]>> {
  const files = new Set(await readdir(assetPath('forecasts')));
  const read = async (slug: string): Promise<[string, Reading[]]> => [
    slug,
    readingsSchema.parse(parse(await readFile(assetPath(`forecasts/${slug}.csv`)), { columns: true })),
  ];
  return new Map(await Promise.all(slugs.filter((slug) => files.has(`${slug}.csv`)).map(read)));
}
