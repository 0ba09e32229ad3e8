import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { distanceM } from '@surf/core/common';
import { eq } from 'drizzle-orm';
import iconv from 'iconv-lite';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../../test/server.ts';
import { loadStarterSpots } from './starter-list.ts';
import { spots } from './tables.ts';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const stored = () => server.ctx.db.select().from(spots).orderBy(spots.slug);

async function importSpots(content, options = {}) {
  const file = path.join(server.ctx.settings.SURF_DATA_DIR, 'spots.csv');
  await writeFile(file, content);
  return server.command('spots import <file>', { file, ...options });
}

test('pages of spots are nearest first, from anywhere', async () => {
  const all = await stored();
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const examples = [[{ lat: 35.3, lon: 139.5 }], [{ lat: -17, lon: 180 }], [{ lat: 90, lon: 0 }]];
  await fc.assert(
    fc.asyncProperty(fc.record({ lat: degrees(90), lon: degrees(180) }), async (here) => {
      const first = await server.anonymous.spots.list({ ...here, limit: 20 });
      const second = await server.anonymous.spots.list({ ...here, limit: 20, cursor: first.nextCursor });
      const km = (list) => list.map((spot) => Math.round(distanceM(spot, here) / 1000));
      expect(km([...first.items, ...second.items])).toEqual(
        km(all)
          .sort((a, b) => a - b)
          .slice(0, 40),
      );
    }),
    { seed: 2, numRuns: 15, examples },
  );
});

test('the operator adds, finds and moves a spot', async () => {
  const input = {
    name: 'Ōhama',
    nameJa: '大浜',
    region: 'Tokyo',
    countryCode: 'jp',
    lat: '34.37',
    lon: '139.27',
  };
  expect((await server.command('spots add <name>', input)).summary).toBe('Added jp-tokyo-ohama.');
  expect(await server.command('spots add <name>', input)).toMatchObject({ failed: true });
  const move = (lon) => server.command('spots move <slug>', { slug: 'jp-tokyo-ohama', lat: '34.38', lon });
  expect(await move('-139.27')).toEqual({ failed: true, summary: '34.38, -139.27 is not in Japan.' });
  expect((await move('139.27')).summary).toMatch(/by 1112 m/);
  expect((await server.command('spots list [search]', { search: '大浜 tokyo' })).rows).toMatchObject([
    { lat: 34.38 },
  ]);
  expect(await server.spot('jp-tokyo-ohama')).toMatchObject({
    timeZone: 'Asia/Tokyo',
    forecastEnabled: true,
  });
});

test('an import from Japanese Excel adds and updates, and repeating it changes nothing', async () => {
  const lines = [
    'ポイント一覧,,,,,',
    '英語名,ポイント名,Region,国,緯度,経度',
    'Minami-hama,南浜,Chiba,JP,３５．５,140.45',
    'Tsujido,,Kanagawa,JP,35.318,139.447',
  ];
  const file = iconv.encode(lines.join('\r\n'), 'shift_jis');
  const [before, tsujido] = [await stored(), await server.spot('jp-kanagawa-tsujido')];
  expect((await importSpots(file, { dryRun: true })).summary).toBe(
    'Dry run: 1 added, 1 changed, 0 unchanged.',
  );
  expect(await stored()).toEqual(before);

  await importSpots(file);
  expect(await server.spot('jp-chiba-minami-hama')).toMatchObject({ nameJa: '南浜', lat: 35.5 });
  expect(await server.spot('jp-kanagawa-tsujido')).toEqual({ ...tsujido, lat: 35.318 });
  expect((await importSpots(file)).summary).toBe('0 added, 0 changed, 2 unchanged.');
});

test.each([
  ['Swapped,Chiba,JP,140.4,35.5', /Line 3: lat is "140.4"/],
  ['Nowhere,Chiba,Japan,35.5,140.4', /Line 3: countryCode is "Japan"/],
  [',Chiba,JP,35.5,140.4', /Line 3: name is empty/],
  ['Adrift,Chiba,JP,35.5,14.04', /Line 3: 35.5, 14.04 is not in Japan/],
  ['Fine,Chiba,JP,35.6,140.5', /Line 3: jp-chiba-fine is also on line 2/],
])('the row %s stops the whole import', async (row, message) => {
  const before = await stored();
  const result = await importSpots(`name,region,country_code,lat,lon\nFine,Chiba,JP,35.5,140.4\n${row}\n`);
  expect(result).toEqual({ failed: true, summary: expect.stringMatching(message) });
  expect(await stored()).toEqual(before);
});

test('a new spot on an existing pin is flagged, and a dry run prints every row', async () => {
  const { lat, lon, slug } = await server.spot();
  const { summary, rows } = await importSpots(
    `name,region,country_code,lat,lon\nKugenuma,Kanagawa,JP,${lat},${lon}\nKugenuma Beach,Kanagawa,JP,${lat + 0.0001},${lon}`,
    { dryRun: true },
  );
  expect(rows).toMatchObject([{ change: 'unchanged' }, { change: 'added', likelyDuplicateOf: slug }]);
  expect(summary).toContain('Likely duplicates');
});

test('a suggestion reaches the operator once, until it is closed', async () => {
  const [{ api }, spot] = [await server.person(), await server.spot()];
  const pin = { id: randomUUID(), spotId: spot.id, name: spot.name, lat: spot.lat + 0.001, lon: spot.lon };
  await api.spots.suggest(pin);
  await api.spots.suggest(pin);
  expect((await server.command('spots suggestions')).rows).toMatchObject([{ moves: spot.slug, byM: 111 }]);
  await server.command('spots suggestions', { close: pin.id });
  expect((await server.command('spots suggestions')).rows).toEqual([]);
});

test.each([
  ...[
    'くげぬま',
    'クゲヌマ',
    '鵠沼海岸',
    'くげぬまかいがん',
    'Kugenuma Beach',
    'kugenma',
    'Kugenmua',
    'くげのま',
    '湘南 鵠沼',
  ].map((text) => [text, 'Kugenuma']),
  ['一ノ宮', 'Ichinomiya'],
  ['茅ケ崎', 'Chigasaki Park'],
  ['江の島', 'Katase Nishihama'],
  ['パイプライン', 'Pipeline'],
])('searching for %s finds %s first', async (search, name) => {
  expect((await server.command('spots list [search]', { search })).rows[0].name).toBe(name);
});

test.each([
  ['湘南', 'Kugenuma'],
  ['しょうなん', 'Zushi'],
  ['藤沢', 'Tsujido'],
  ['Fujisawa', 'Kugenuma'],
  ['ハワイ', 'Pipeline'],
])('the place %s holds %s', async (search, name) => {
  const names = (await server.command('spots list [search]', { search })).rows.map((row) => row.name);
  expect(names).toContain(name);
  expect(names).not.toContain('Ichinomiya');
});

test('stored spots gain the details that they lack, and keep the operator’s own', async () => {
  const slug = 'jp-chiba-onjuku';
  const own = { nameJa: '御宿メイン', lat: 35.18, area: 'Sotobo' };
  await server.ctx.db
    .update(spots)
    .set({ ...own, reading: null, facesDeg: null })
    .where(eq(spots.slug, slug));
  await loadStarterSpots(server.ctx);
  expect(await server.spot(slug)).toMatchObject({ ...own, reading: 'おんじゅく', facesDeg: 165 });
});
