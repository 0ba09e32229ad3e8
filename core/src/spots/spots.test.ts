import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetFrom, placePins, project, readPosition, searchSpots, unproject } from './index.ts';

const spots = [
  { name: 'Kugenuma', nameJa: '鵠沼', region: 'Kanagawa', regionJa: '神奈川県' },
  { name: 'Shichirigahama', nameJa: '七里ヶ浜', region: 'Kanagawa', regionJa: '神奈川県' },
  { name: 'Ōiso', nameJa: '大磯', region: 'Kanagawa', regionJa: '神奈川県' },
  { name: 'Southern Beach', nameJa: 'サザンビーチ', region: 'Kanagawa', regionJa: '神奈川県' },
  { name: 'Hamaatsuma', nameJa: null, region: 'Hokkaido', regionJa: '北海道' },
];

test.each([
  ...['鵠沼', 'Kugenuma', 'kugenuma', 'ＫＵＧＥＮＵＭＡ', 'Kūgenuma', 'kanagawa kuge'].map((query) => [
    query,
    ['Kugenuma'],
  ]),
  ...['oiso', 'ooiso', 'Ôiso'].map((query) => [query, ['Ōiso']]),
  ...['ｻｻﾞﾝ', 'さざん', 'southern-beach'].map((query) => [query, ['Southern Beach']]),
  ...['七里ケ浜', '七里が浜'].map((query) => [query, ['Shichirigahama']]),
  ...['北海道', 'Hokkaidō', 'hokkaidou'].map((query) => [query, ['Hamaatsuma']]),
  ['hama', ['Hamaatsuma', 'Shichirigahama']],
  ['pipeline', []],
])('searching for %s', (query, names) => {
  expect(searchSpots(spots, query).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['35.315, 139.468', { lat: 35.315, lon: 139.468 }],
  ['(-33.89,151.27)', { lat: -33.89, lon: 151.27 }],
  ['３５．３　１３９．４', { lat: 35.3, lon: 139.4 }],
  ['35.315° N, 139.468° E', { lat: 35.315, lon: 139.468 }],
  ['33.89°S 151.27°E', { lat: -33.89, lon: 151.27 }],
  [`21°39'54.0"N 158°03′00″W`, { lat: 21.665, lon: -158.05 }],
  ['北緯35度18分54秒 東経139度30分', { lat: 35.315, lon: 139.5 }],
  ["35°75'N 139°E", null],
  ['139.468, 35.315', null],
  ['35.315', null],
  ['', null],
])('the position "%s"', (text, position) => {
  expect(readPosition(text)).toEqual(position);
});

const position = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('projecting and back gives the same place', () => {
  fc.assert(
    fc.property(position, fc.integer({ min: 0, max: 16 }), (place, zoom) => {
      const back = unproject(project(place, zoom), zoom);
      expect(back.lat).toBeCloseTo(place.lat, 6);
      expect(back.lon).toBeCloseTo(place.lon, 6);
    }),
    { seed: 1 },
  );
});

test('pins account for every spot in view, and stay a thumb apart', () => {
  const camera = { lat: 0, lon: 170, zoom: 0 };
  fc.assert(
    fc.property(fc.array(position, { maxLength: 60 }), (places) => {
      const pins = placePins(places, camera, { width: 600, height: 600 });
      expect(pins.reduce((sum, pin) => sum + pin.count, 0)).toBe(places.length);
      const points = pins.map((pin) => offsetFrom(camera, pin.spot));
      const gaps = points.flatMap((a, i) => points.slice(i + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(44);
    }),
    { seed: 1 },
  );
});
