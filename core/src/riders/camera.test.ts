import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clipTime, playedTime } from '../clips/index.ts';
import { boxAt, cameraPath } from './camera.ts';
import type { Box, RiderBox } from './rides.ts';
import { shotsOf } from './shots.ts';

const frame = { width: 1920, height: 1080 };
const portrait = { frame, aspect: 9 / 16, tightness: 0.25 };
const tenSeconds = { startS: 0, endS: 10, fps: 30 };
const track = (at: (t: number) => Partial<Box>): RiderBox[] =>
  Array.from({ length: 101 }, (_, n) => ({ t: n / 10, x: 0.5, y: 0.5, w: 0.03, h: 0.08, ...at(n / 10) }));
const noise = (t: number): number => Math.sin(t * 7919);

test('it leads a moving rider, and a shaky box neither jitters nor pumps it', () => {
  const boxes = track((t) => ({ x: 0.2 + 0.06 * t + 0.004 * noise(t), h: 0.08 + 0.025 * Math.sin(3 * t) }));
  const path = cameraPath(boxes, portrait, tenSeconds);
  expect(new Set(path.map(({ h }) => h)).size).toBe(1);
  for (const [n, crop] of path.entries()) {
    expect(crop.x + crop.w / 2).toBeGreaterThan(0.215 + 0.06 * crop.t);
    const [before, after] = [path[n - 1], path[n + 1]];
    if (before && after) expect(Math.abs(before.x - 2 * crop.x + after.x) / crop.w).toBeLessThan(0.001);
  }
});

test('it zooms out steadily as the rider comes nearer', () => {
  const heights = cameraPath(
    track((t) => ({ h: 0.05 * 1.15 ** t * (1 + 0.1 * noise(t)) })),
    portrait,
    tenSeconds,
  ).map(({ h }) => h);
  expect(heights).toEqual(heights.toSorted((a, b) => a - b));
  expect(heights[0]).toBeCloseTo(0.2, 1);
  expect(Math.abs(Number(heights.at(-1)) / 0.81 - 1)).toBeLessThan(0.1);
});

test('any crop keeps its shape, stays in the frame and holds a swerving rider', () => {
  const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      between(0.4, 2.5),
      between(0.1, 0.6),
      between(0, 0.47),
      between(0, 2.5),
      (aspect, tightness, reach, pace) => {
        const boxes = track((t) => ({
          x: 0.485 + reach * Math.sin(pace * t),
          y: 0.46 + 0.5 * reach * Math.cos(pace * t),
        }));
        const holds = cameraPath(boxes, { frame, aspect, tightness }, tenSeconds).every(
          ({ t, x, y, w, h }) => {
            const rider = boxAt(boxes, t);
            const [across, down] = [(rider.x + rider.w / 2 - x) / w, (rider.y + rider.h / 2 - y) / h];
            const inFrame = Math.min(x, y, 1 - x - w, 1 - y - h) > -1e-9;
            const shaped = Math.abs((w * frame.width) / (h * frame.height) - aspect) < 1e-6;
            return inFrame && shaped && Math.min(across, down, 1 - across, 1 - down) > 0;
          },
        );
        expect(holds).toBe(true);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test('shots leave out doubtful rides, stop at a cut, and map to the clip and back', () => {
  const ride = (startS: number, endS: number, confidence = 1) => ({
    startS,
    endS,
    bestS: startS,
    confidence,
  });
  const shots = shotsOf(
    { rides: [ride(1, 3), ride(3, 4), ride(5, 6, 0.2), ride(8, 10)], boxes: track(() => ({})) },
    10,
  );
  expect(shots.map(({ startS, endS }) => [startS, endS])).toEqual([
    [0.7, 3],
    [3, 4.4],
    [7.7, 10],
  ]);
  expect(shots[0]?.boxes.at(-1)?.t).toBe(2.9);
  expect(clipTime(shots, playedTime(shots, 9))).toBeCloseTo(9);
  expect(clipTime(shots, playedTime(shots, 5) + 0.001)).toBeCloseTo(7.7, 2);
});
