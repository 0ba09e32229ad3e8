/**
 * Replays recorded MET Norway and Open-Meteo replies through the real adapters, from a loopback server.
 * Usage: node scripts/checks/forecast-replies.ts SHARED_DIR
 */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { readForecastFile } from '../../server/src/features/forecasts/forecast-file.ts';
import { systemClock } from '../../server/src/platform/clock.ts';
import { chooseForecastSource, FeedBusy } from '../../server/src/services/forecast/index.ts';
import { loopbackService, type ServiceReply } from '../../server/test/loopback-service.ts';

const readReply = async (name: string): Promise<unknown> =>
  JSON.parse(await readFile(path.join(z.string().parse(process.argv[2]), 'service-replies', name), 'utf8'));
const recordingSchema = z.object({
  headers: z.object({ Expires: z.string(), 'Last-Modified': z.string() }),
  data: z.unknown(),
});
const place = { lat: 35.31512345, lon: 139.468 };

let reply: ServiceReply = {};
const service = await loopbackService(() => reply);
try {
  const [met, marine] = chooseForecastSource(
    {
      MET_NORWAY_CONTACT: 'ops@example.com',
      MET_NORWAY_URL: service.url,
      OPEN_METEO_KEY: 'key',
      OPEN_METEO_URL: service.url,
    },
    { clock: systemClock },
  ).feeds;
  assert.ok(met && marine);

  for (const name of ['beijing-compact', 'london-complete']) {
    const { headers, data } = recordingSchema.parse(await readReply(`metno/${name}.json`));
    reply = { headers, json: data };
    const { edition, expiresAt } = await met.fetch(place, null);
    assert.equal(edition?.readings.length, 82);
    assert.ok(
      edition.readings.every((step) => [step.wind_speed, step.air_temperature].every(Number.isFinite)),
    );
    assert.deepEqual(expiresAt, new Date(headers.Expires));

    reply = { status: 304, headers };
    assert.equal((await met.fetch(place, edition.lastModified)).edition, null);
    assert.equal(service.requests.at(-1)?.headers['if-modified-since'], headers['Last-Modified']);
    assert.equal(readForecastFile(JSON.stringify(data)).length, 82);
    console.log(`${name}: 82 steps fetched and imported, then 304`);
  }

  reply = { json: await readReply('open-meteo/marine-hourly-excerpt.json') };
  const readings = (await marine.fetch(place, null)).edition?.readings;
  assert.equal(readings?.length, 3);
  assert.partialDeepStrictEqual(readings[0], {
    time: '2026-10-02T22:00:00.000Z',
    wave_height: 0.76,
    wave_period: 3.8,
  });
  console.log('marine-hourly-excerpt: 3 hours, moved from local time to UTC');

  for (const feed of [met, marine]) {
    reply = { status: 429 };
    await assert.rejects(feed.fetch(place, null), FeedBusy);
    reply = { status: 500 };
    await assert.rejects(feed.fetch(place, null), (error) => !(error instanceof FeedBusy));
  }
} finally {
  service.close();
}
