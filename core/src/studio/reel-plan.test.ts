import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { frameFileName } from './file-name.ts';
import { cropRect, cropShapes, shapeOf } from './crops.ts';
import { alignRides, followedRides, followPath, mainRide } from './following.ts';
import { cropsOf, overlaysFor, planCut, reelFps, sourceTime } from './reel-plan.ts';
import { DEFAULT_REEL_STYLE, REEL_LIMITS } from './reels.ts';

const footage = { width: 3840, height: 2160, fps: 60, durationS: 40 };
const ride = (startS, endS) => ({ startS, endS, bestS: (startS + endS) / 2, confidence: 1 });
const boxes = (startS, endS, x) =>
  Array.from({ length: (endS - startS) * 10 }, (_, n) => ({
    t: startS + n / 10,
    x,
    y: 0.5,
    w: 0.02,
    h: 0.08,
  }));
const rides = followedRides(
  {
    rides: [ride(1, 3), ride(10, 14), ride(14, 16)],
    boxes: [...boxes(1, 3, 0.5), ...boxes(10, 14, 0.2), ...boxes(14, 16, 0.8)],
    others: [{ ...ride(9, 20), boxes: boxes(9, 20, 0.6) }],
  },
  footage.durationS,
);

test('a ride goes on across a cut, where the camera cuts too, and the main rider’s longest comes first', () => {
  expect(rides).toMatchObject([{ startS: 1 }, { startS: 9, main: false }, { startS: 10, endS: 16 }]);
  expect(mainRide(rides)).toBe(2);
  const plan = planCut({}, DEFAULT_REEL_STYLE, footage, rides);
  for (const { t, x, w } of cropsOf(plan, followPath(footage, rides[2], 9 / 16, 'normal'), 60, 30))
    if (Math.abs(t - 14) > 0.04) expect(x + w / 2).toBeCloseTo(t < 14 ? 0.21 : 0.81, 1);
});

test('any request gives a part inside the clip, whose time runs forward from one end to the other', () => {
  const moment = fc.option(fc.double({ min: 0, max: 200, noNaN: true }), { nil: undefined });
  const clips = fc.record({
    durationS: fc.double({ min: 0.2, max: 180, noNaN: true }),
    fps: fc.constantFrom(25, 60, 240),
  });
  fc.assert(
    fc.property(
      fc.record({ startS: moment, endS: moment }),
      clips,
      fc.boolean(),
      fc.boolean(),
      (cut, clip, slow, found) => {
        const plan = planCut(
          cut,
          { ...DEFAULT_REEL_STYLE, slow },
          { ...footage, ...clip },
          found ? rides : [],
        );
        expect(plan.startS).toBeGreaterThanOrEqual(0);
        expect(plan.endS).toBeLessThanOrEqual(clip.durationS);
        expect(plan.endS).toBeGreaterThan(plan.startS);
        expect(plan.endS - plan.startS).toBeLessThan(REEL_LIMITS.longestCutS + 1e-6);
        expect(sourceTime(plan, 0)).toBeCloseTo(plan.startS);
        expect(sourceTime(plan, plan.lengthS)).toBeCloseTo(plan.endS);
      },
    ),
    { seed: 1 },
  );
});

test('a reel’s rate divides its clip’s', () => {
  expect([15, 23.976, 25, 29.97, 50, 59.94, 100, 240, 119.88, 59.894, 40].map(reelFps)).toEqual([
    30, 23.976, 25, 29.97, 25, 29.97, 25, 30, 29.97, 29.97, 30,
  ]);
});

test('each crop and lettering of a frame has a file name of its own, and a picture tells its shape', () => {
  const names = ['original_500', 'square', 'square_0', 'story'].flatMap((crop) =>
    ['none', 'ja', 'latin'].map((lettering) =>
      frameFileName('Shōnan', '2026-11-01', { frameMs: 0, look: 'mono', crop, lettering }),
    ),
  );
  expect(new Set(names).size).toBe(12);
  expect(names[0]).toBe('shonan-2026-11-01-0-mono.jpg');
  expect(cropShapes.map((shape) => shapeOf(cropRect(footage, shape), footage))).toEqual(cropShapes);
});

test('two rides share a clock from the shorter run-up to the later end', () => {
  const sides = [
    { clip: footage, ride: ride(0.5, 3) },
    { clip: footage, ride: ride(10, 16) },
  ];
  expect(alignRides(sides)).toEqual({
    offsetsS: [0.5, 10],
    span: { startS: -0.5, endS: expect.closeTo(6.7) },
    leader: 1,
  });
  expect(alignRides([sides[0], { clip: footage }], 0.2)).toMatchObject({
    offsetsS: [0.5, 0.2],
    span: { startS: -0.2 },
  });
});

test('lettering leaves the top to a rider who is up there', () => {
  const whole = followPath(footage, undefined, 16 / 9, 'normal');
  const overlays = (y) =>
    overlaysFor(
      { ...DEFAULT_REEL_STYLE, lettering: 'ja' },
      ride(0, 2),
      { shots: [[{ t: 1, x: 0, y, w: 0.1, h: 0.3 }]] },
      whole,
    );
  expect([overlays(0.35), overlays(0.1)]).toEqual([
    ['ja-top', 'credit'],
    ['ja-bottom', 'credit'],
  ]);
});
