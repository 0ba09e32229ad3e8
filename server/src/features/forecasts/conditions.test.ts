import { shoreWind } from '@surf/core/forecasts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { publishClip } from '../../../test/actions.ts';
import { importForecast } from '../../../test/imports.ts';
import { startServer } from '../../../test/server.ts';

let server, spotId, forecasts;
beforeAll(async () => {
  server = await startServer();
  spotId = (await server.spot()).id;
  forecasts = server.anonymous.forecasts;
});
afterAll(() => server.stop());

const minutesFrom = (time, jst) =>
  Math.abs(Date.parse(time) - Date.parse(`2024-01-12T${jst}+09:00`)) / 60_000;

test('Shonan’s tide is within 15 minutes and 12 cm of the Japan Meteorological Agency’s table', async () => {
  const { extremes, cycle, sunrise, sunset, curve } = await forecasts.tides({ spotId, day: '2024-01-12' });
  const table = [
    ['high', '06:32', 148],
    ['low', '11:31', 94],
    ['high', '16:35', 153],
  ];
  table.forEach(([kind, time, heightCm], index) => {
    expect(extremes[index].kind).toBe(kind);
    expect(minutesFrom(extremes[index].at, time)).toBeLessThanOrEqual(15);
    expect(Math.abs(extremes[index].heightCm - heightCm)).toBeLessThanOrEqual(12);
  });
  expect([cycle, curve.length]).toEqual(['spring', 73]);
  expect(Math.max(minutesFrom(sunrise, '06:51'), minutesFrom(sunset, '16:49'))).toBeLessThan(3);
});

test('a fortnight passes through every name, with highs and lows in turn', async () => {
  const days = await Promise.all(
    Array.from({ length: 15 }, (_, day) => forecasts.tides({ spotId, day: `2024-01-${12 + day}` })),
  );
  expect(days.map(({ cycle }) => cycle).filter((name, day, all) => name !== all[day - 1])).toEqual([
    'spring',
    'middle',
    'neap',
    'long',
    'young',
    'middle',
    'spring',
  ]);
  expect(days.flatMap(({ extremes }) => extremes.map(({ kind }) => kind[0])).join('')).toMatch(/^(hl)+h?$/);
});

test('a spot abroad has no tide', async () => {
  const { id } = await server.spot('us-pipeline');
  expect(await forecasts.tides({ spotId: id })).toMatchObject({ extremes: [], station: null });
});

test.each([
  ['2027-01-20', 0, 12],
  ['2027-08-05', 20, 32],
])('the sample on %s has air between %d and %d °C', async (day, least, most) => {
  server.clock.set(day);
  const air = (await forecasts.get({ spotId })).hours.map(({ airC }) => airC);
  expect(air.filter((value) => value < least || value > most)).toEqual([]);
});

test('an area lists its spots’ present hour, and says which are samples', async () => {
  server.clock.set('2027-01-20');
  await importForecast(server, 'jp-kanagawa-kugenuma', '2027-01-20', () => [5, 20]);
  const { items } = await forecasts.area({ area: 'Shonan' });
  expect(items.length).toBeGreaterThan(10);
  expect(items.filter(({ isSample }) => !isSample)).toMatchObject([{ spotId, hour: { windKt: 9.7 } }]);
});

test.each([
  [20, 205, 'offshore'],
  [180, 205, 'onshore'],
  [290, 205, 'cross'],
  [350, 10, 'onshore'],
  [20, null, null],
])('wind from %d° on a beach facing %s° is %s', (from, faces, kind) => {
  expect(shoreWind(from, faces)).toBe(kind);
});

test('a spot’s sample is today’s clips once it has some', async () => {
  const [filmer, surfer] = [await server.person(), await server.person()];
  await publishClip(filmer, { spotId, recordedStart: '2027-01-19T23:30:00+09:00' });
  expect(await surfer.api.log.recentClips({ id: spotId })).toMatchObject({
    today: null,
    clips: { length: 1 },
  });
  const { id } = await publishClip(filmer, { spotId, recordedStart: '2027-01-20T07:00:00+09:00' });
  expect(await surfer.api.log.recentClips({ id: spotId })).toMatchObject({
    clipCount: 2,
    today: { clipCount: 1 },
    clips: [{ id }],
  });
});
