import { HOUR_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { eq, ne, notInArray } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { importFile, importForecast } from '../../../test/imports.ts';
import { loopbackService, type LoopbackService, type ServiceReply } from '../../../test/loopback-service.ts';
import { startServer, type TestServer } from '../../../test/server.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { forecasts } from './tables.ts';

const NOW = '2027-01-13T00:20:00.000Z';
const SLUG = 'jp-kanagawa-kugenuma';
const OTHER_SLUG = 'jp-hokkaido-hamaatsuma';
const MODIFIED = 'Wed, 13 Jan 2027 00:10:00 GMT';
const HEADER = 'spot,time,air_temperature,wind_speed,wind_from_direction\n';

let server: TestServer;
let service: LoopbackService;
let spot: SpotRow;
let met: ServiceReply, marine: ServiceReply;

beforeAll(async () => {
  service = await loopbackService(({ url }) => (url.pathname === '/v1/marine' ? marine : met));
  server = await startServer({
    MET_NORWAY_CONTACT: 'ops@example.com',
    MET_NORWAY_URL: service.url,
    OPEN_METEO_KEY: 'the-key',
    OPEN_METEO_URL: service.url,
    LOG_LEVEL: 'error',
  });
  spot = await server.spot(SLUG);
  const others = notInArray(spots.slug, [SLUG, OTHER_SLUG]);
  await server.ctx.db.update(spots).set({ forecastEnabled: false }).where(others);
});
beforeEach(async () => {
  server.clock.set(NOW);
  service.requests.length = 0;
  await server.ctx.db.delete(forecasts).where(ne(forecasts.origin, 'sample'));
});
afterAll(async () => {
  await server.stop();
  service.close();
});

const read = (spotId = spot.id) => server.anonymous.forecasts.get({ spotId });
const importText = (content: string, options = {}) =>
  importFile(server, 'forecasts import <file>', content, options);

test('until there is real data, a spot in Japan has 48 hours labelled as a sample', async () => {
  const { state, hours } = await read();
  expect([state, hours.length, hours[0]?.time]).toEqual(['sample', 48, '2027-01-13T00:00:00.000Z']);
  // The sun is up from 06:50 to 16:50.
  expect(hours.filter((hour) => hour.daylight)).toHaveLength(20);
});

test('each starter spot in Japan is seeded from a file of its own', async () => {
  const samples = await server.ctx.db.select().from(forecasts);
  expect(new Set(samples.map(({ readings }) => JSON.stringify(readings))).size).toBe(
    await server.ctx.db.$count(spots, eq(spots.countryCode, 'JP')),
  );
});

test('a spot outside Japan has none, whatever its flag says', async () => {
  const [abroad] = await server.ctx.db
    .update(spots)
    .set({ forecastEnabled: true })
    .where(ne(spots.countryCode, 'JP'))
    .returning();
  expect(await read(abroad?.id)).toMatchObject({ state: 'unavailable', hours: [] });
  expect((await importForecast(server, abroad?.slug ?? '', NOW, () => [1, 0])).summary).toContain(
    'only spots in Japan',
  );
});

describe('import', () => {
  const record = {
    time: '2027-01-13T06:00:00Z',
    air_temperature: 22.4,
    wind_speed: 3.1,
    wind_from_direction: 210,
  };

  test.each([
    ['a list of records', JSON.stringify([record])],
    ['records by spot', `\uFEFF${JSON.stringify({ 鵠沼: [record] })}`],
    ['CSV', `${HEADER}${SLUG},2027-01-13T06:00:00Z,22.4,3.1,210`],
    ['a Japanese sheet', '予報;\r\n\r\n日時;気温(℃);風速(m/s);風向\r\n2027/1/13 15:00;22,4;3,1;210\r\n'],
  ])('reads %s', async (_name, content) => {
    expect(await importText(content, { spot: 'Kugenuma' })).not.toHaveProperty('failed');
    expect(await read()).toMatchObject({
      state: 'fresh',
      hours: [{ time: '2027-01-13T06:00:00.000Z', airC: 22.4, windKt: 6, windFromDeg: 210, waveM: null }],
    });
  });

  test.each([
    [
      `${SLUG},2027-01-13 16:00,20,strong,0`,
      'Line 3: wind_speed is "strong". Expected a number from 0 to 100.',
    ],
    [`${SLUG},2027-01-13 16:00,20,3,400`, 'Line 3: wind_from_direction is "400"'],
    [`${SLUG},2027-01-13 16:00,,3,0`, 'Line 3: air_temperature is empty.'],
    [`${SLUG},01/02/2027 16:00,20,3,0`, 'Write the year first.'],
    [`${SLUG},2027-01-13 15:00,20,9,0`, 'Line 3: an earlier row gives other values'],
    ['atlantis,2027-01-13 16:00,20,3,0', 'Line 3: no spot is called "atlantis"'],
  ])('the row %s is named and nothing changes', async (row, message) => {
    const result = await importText(`${HEADER}${SLUG},2027-01-13 15:00,20,3,0\n${row}`);
    expect(result).toMatchObject({ failed: true, summary: expect.stringContaining(message) });
    expect((await read()).state).toBe('sample');
  });

  test('broken JSON is refused, and a dry run changes nothing', async () => {
    expect((await importText('[{"time":')).summary).toContain('not valid JSON');
    expect((await importText(JSON.stringify([record]), { spot: SLUG, dryRun: true })).rows).toHaveLength(1);
    expect((await read()).state).toBe('sample');
  });

  test('an import is current until its readings run out, and then stays in view', async () => {
    await importForecast(server, SLUG, NOW, () => [5, 0]);
    server.clock.advance(47 * HOUR_MS);
    expect((await read()).state).toBe('fresh');
    server.clock.advance(HOUR_MS);
    expect((await read()).state).toBe('out_of_date');
    server.clock.advance(100 * HOUR_MS);
    expect(await read()).toMatchObject({ state: 'out_of_date', hours: { length: 48 } });
  });
});

describe('live sources', () => {
  const expires = (minutes: number) => ({ Expires: plusMs(NOW, minutes * MINUTE_MS).toUTCString() });
  const step = (hour: number, details: object) => ({
    time: `2027-01-13T0${hour}:00:00Z`,
    data: { instant: { details } },
  });
  const refresh = () => server.command('forecasts refresh');
  const askedMet = () => service.requests.filter(({ url }) => url.pathname.endsWith('/2.0/compact'));

  beforeEach(() => {
    const timeseries = [
      step(0, { air_temperature: 8, wind_speed: 5, wind_from_direction: 10 }),
      step(1, { air_temperature: null, wind_speed: 0 }),
      step(2, { air_temperature: 9, wind_speed: null }),
    ];
    met = {
      headers: { ...expires(30), 'Last-Modified': MODIFIED },
      json: { properties: { meta: { updated_at: '2027-01-12T23:00:00Z' }, timeseries } },
    };
    const hourly = {
      time: ['2027-01-13T09:00', '2027-01-13T10:00'],
      wave_height: [0.8, null],
      sea_level_height_msl: [-0.2, 0],
    };
    marine = { json: { utc_offset_seconds: 32_400, hourly } };
  });

  test('wind and waves are joined by time, and a null is never a zero', async () => {
    await refresh();
    expect(await read()).toMatchObject({
      state: 'fresh',
      origins: ['met-norway', 'open-meteo'],
      hours: [
        { windKt: 9.7, airC: 8, waveM: 0.8, seaLevelM: -0.2, waterC: null },
        { windKt: 0, airC: null, windFromDeg: null, waveM: null, seaLevelM: 0 },
      ],
    });
    expect(askedMet()[0]?.headers['user-agent']).toContain('ops@example.com');
    expect(askedMet()[0]?.url.search).toMatch(/^\?lat=\d+\.\d{4}&lon=\d+\.\d{4}$/);
    expect(service.requests.some(({ url }) => url.searchParams.get('apikey') === 'the-key')).toBe(true);
  });

  test('it waits for Expires, then asks conditionally and keeps its data on 304', async () => {
    await refresh();
    await refresh();
    expect(askedMet()).toHaveLength(2);
    server.clock.advance(31 * MINUTE_MS);
    met = { status: 304, headers: expires(90) };
    await refresh();
    await refresh();
    expect(askedMet().map(({ headers }) => headers['if-modified-since'])).toEqual([
      undefined,
      undefined,
      MODIFIED,
      MODIFIED,
    ]);
    expect((await read()).state).toBe('fresh');
  });

  test.each<[string, ServiceReply, number]>([
    ['429 stops the run', { status: 429 }, 1],
    ['500 moves on to the next spot', { status: 500 }, 2],
    ['a reply of another shape moves on too', { json: { hello: 1 } }, 2],
  ])('%s, and the old data stays', async (_name, reply, failed) => {
    await refresh();
    server.clock.advance(4 * HOUR_MS);
    const before = await read();
    met = marine = reply;
    const result = await refresh();
    expect(result).toMatchObject({ failed: true, rows: [{ failed }, { failed }] });
    expect(JSON.stringify(result)).not.toContain('the-key');
    expect(await read()).toEqual(before);
  });
});
