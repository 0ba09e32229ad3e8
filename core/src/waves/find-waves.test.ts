import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '../common/index.ts';
import { findWaves, fromPlane, madeUpSurf, toPlane } from './index.ts';

const START = Date.parse('2027-01-05T22:00:00Z');
const PEAK = { lat: 35.313, lon: 139.468 };
const TAKE_OFFS = [150, 420, 700, 1010, 1300, 1620];

const surf = (plan = {}) =>
  madeUpSurf({
    peak: PEAK,
    shoreDeg: 0,
    startAt: START,
    lengthS: 1800,
    rides: TAKE_OFFS.map((startS) => ({ startS, endS: startS + 12 })),
    ...plan,
  });
const takeOffs = (found) => found.waves.map(({ startAt }) => (startAt - START) / 1000);

/** Goes on from a fix in straight legs of `[seconds, east, north]`, the last two in metres a second. */
function travel(from, ...legs) {
  const fixes = [];
  const here = { x: 0, y: 0 };
  for (const [seconds, east, north] of legs)
    for (let second = 0; second < seconds; second++) {
      here.x += east;
      here.y += north;
      fixes.push({ at: from.at + (fixes.length + 1) * 1000, ...fromPlane(from, here) });
    }
  return fixes;
}
const repeat = (times, ...legs) => Array.from({ length: times }, () => legs).flat();

test('every wave is found, wherever the beach is and faces, with a fix every 1 to 7 seconds', () => {
  const places = fc.constantFrom(PEAK, { lat: -17.9, lon: 179.9999 }, { lat: 68.26, lon: 13.58 });
  const steps = fc.array(fc.integer({ min: 1, max: 7 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(places, fc.integer({ min: 0, max: 359 }), steps, (peak, shoreDeg, stepsS) => {
      let [next, step] = [0, 0];
      const fixes = surf({ peak, shoreDeg }).filter(
        ({ at }) => at >= next && (next = at + stepsS[step++ % stepsS.length] * 1000),
      );
      const found = findWaves(fixes);
      expect(found.waves).toHaveLength(TAKE_OFFS.length);
      for (const [index, at] of takeOffs(found).entries())
        expect(Math.abs(at - TAKE_OFFS[index])).toBeLessThanOrEqual(4);
      expect(Math.cos(((found.shoreDeg - shoreDeg) * Math.PI) / 180)).toBeGreaterThan(0.8);
      expect(distanceM(found.peak, peak)).toBeLessThan(50);
    }),
    { seed: 16, numRuns: 40 },
  );
});

test('a ride has its length and top speed', () => {
  const waiting = surf({ rides: [], lengthS: 300 });
  const { waves } = findWaves([
    ...waiting,
    ...travel(waiting.at(-1), [4, 0, 5], [4, 0, 7], [4, 0, 5], [60, 0, -1]),
  ]);
  expect(waves).toEqual([
    { startAt: START + 300_000, endAt: START + 312_000, distanceM: 68, topSpeedKmh: 25.2 },
  ]);
});

test('a file that repeats each position until the next fix gives the same waves', () => {
  const fixes = surf();
  const held = fixes.map(({ at }, t) => ({ ...fixes[t - (t % 5)], at }));
  expect(takeOffs(findWaves(held))).toEqual(TAKE_OFFS);
});

test('dropouts lose no wave, and neither a jump in position nor a surge out to sea is one', () => {
  const shifted = (fix, north) => {
    const { x, y } = toPlane(PEAK, fix);
    return { at: fix.at, ...fromPlane(PEAK, { x, y: y + north }) };
  };
  const fixes = surf()
    .map((fix, t) => (t >= 300 && t < 330 ? shifted(fix, 45) : fix))
    .map((fix, t) => (t >= 880 && t < 980 ? shifted(fix, -Math.min(32, (t - 880) * 4, (980 - t) / 2)) : fix))
    .filter((_, t) => !((t > 423 && t < 429) || (t > 520 && t < 690) || (t > 1313 && t < 1400)));
  expect(takeOffs(findWaves(fixes))).toEqual(TAKE_OFFS);
});

test('the way from home and back is dropped, however long it is', () => {
  const inWater = surf();
  const walk = [150, 0, 1.4];
  const drive = repeat(40, [25, 3, 11], [20, 0, 0]);
  const away = (from) => travel(from, walk, [200, 0, 0], ...drive, [7200, 0, 0]);
  const arriving = away(inWater[0])
    .map((fix) => ({ ...fix, at: 2 * START - fix.at }))
    .reverse();
  const found = findWaves([...arriving, ...inWater, ...away(inWater.at(-1))]);
  expect(takeOffs(found)).toEqual(TAKE_OFFS);
  expect(START - found.startAt).toBeLessThan(90_000);
  expect(found.endAt - inWater.at(-1).at).toBeLessThan(90_000);
  expect(Math.max(...found.fixes.map((fix) => distanceM(fix, PEAK)))).toBeLessThan(110);
});

test.for([
  ['a run with stops', repeat(8, [100, 3, 0], [30, 0, 0]), 'too_fast'],
  ['a windsurf', repeat(12, [50, 8, 0], [30, 0, 0], [50, -8, 0], [60, 0, 0]), 'too_fast'],
  [
    'a swim out and back',
    [
      [900, 0.8, 0],
      [900, -0.8, 0],
    ],
    'never_waits',
  ],
  ['a walk', [[1800, 1.4, 0]], 'never_waits'],
  ['a minute', [[60, 0, 0]], 'track_too_short'],
  ['a watch left on for a day', [[50_000, 0, 0]], 'track_too_long'],
])('%s is refused', ([, legs, problem]) => {
  expect(findWaves(travel({ at: START, ...PEAK }, ...legs))).toBe(problem);
});
