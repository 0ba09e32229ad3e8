import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS, plusMs } from '@surf/core/common';
import type { CommandResult } from '../src/features/feature.ts';
import type { TestServer } from './server.ts';

/** Runs an import command on a file with this content. */
export async function importFile(
  server: TestServer,
  usage: string,
  content: string | Uint8Array,
  options: Record<string, unknown> = {},
): Promise<CommandResult> {
  const file = path.join(server.ctx.settings.SURF_DATA_DIR, randomUUID());
  await writeFile(file, content);
  return server.command(usage, { file, ...options }).finally(() => rm(file));
}

/** Imports 48 hours from `start`, with the wind that `windAt` gives as m/s and degrees. */
export function importForecast(
  server: TestServer,
  spot: string,
  start: Date | string,
  windAt: (hour: number) => [number, number],
): Promise<CommandResult> {
  const records = Array.from({ length: 48 }, (_, hour) => ({
    time: plusMs(start, hour * HOUR_MS),
    air_temperature: 20,
    wind_speed: windAt(hour)[0],
    wind_from_direction: windAt(hour)[1],
  }));
  return importFile(server, 'forecasts import <file>', JSON.stringify(records), { spot });
}
