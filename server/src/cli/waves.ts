import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_TRACK_BYTES } from '@surf/core/waves';
import type { Command } from 'commander';
import { readSurf } from '../features/waves/files/index.ts';
import { Refusal } from '../platform/refusal.ts';

const times = ({
  startAt,
  endAt,
}: Record<'startAt' | 'endAt', number>): Record<'startAt' | 'endAt', string> => ({
  startAt: new Date(startAt).toISOString(),
  endAt: new Date(endAt).toISOString(),
});

async function describe(file: string): Promise<object> {
  // `end` is inclusive, and the one byte over the limit is what gets a larger file refused.
  const bytes = await buffer(createReadStream(file, { end: MAX_TRACK_BYTES }));
  try {
    const surf = await readSurf(bytes);
    const waves = surf.waves.map((wave) => ({ ...wave, ...times(wave) }));
    const [lat, lon] = [surf.peak.lat, surf.peak.lon].map((degrees) => Number(degrees.toFixed(6)));
    return { ...times(surf), lat, lon, shoreDeg: surf.shoreDeg, waves, problem: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {
      startAt: null,
      endAt: null,
      lat: null,
      lon: null,
      shoreDeg: null,
      waves: [],
      problem: error.message,
    };
  }
}

export function addWaves(program: Command): void {
  program
    .command('waves <file>')
    .description("Print the waves in a watch's FIT, GPX or TCX file, as JSON")
    .action(async (file: string) => console.log(JSON.stringify(await describe(file))));
}
