import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { longRecordingsAmong } from './long-recordings.ts';
import { dropAt, keepRide, markIn, markOut, moveEdge, NO_MARKING, suggest } from './marks.ts';

const on = { durationS: 1500, keyframesS: Array.from({ length: 750 }, (_, n) => 2 * n), longestCutS: 599 };

test('one press keeps the last 15 seconds from a keyframe, and never the ride before again', () => {
  const first = keepRide(on, NO_MARKING, [], 100.5);
  expect(first.marks).toEqual([{ startS: 84, endS: 100.5 }]);
  expect(keepRide(on, first, [], 102).marks).toEqual([{ startS: 84, endS: 102 }]);
  expect(keepRide(on, first, [], 110).marks[1]).toEqual({ startS: 100, endS: 110 });
});

test('I and O make a mark, and inside one they trim it', () => {
  const made = markOut(on, markIn(on, NO_MARKING, 31), 50);
  expect(made).toMatchObject({ marks: [{ startS: 30, endS: 50 }], inS: null });
  expect(markOut(on, markIn(on, made, 35), 44).marks).toEqual([{ startS: 34, endS: 44 }]);
});

test('a suggestion is a mark only once it is accepted, and a rejected one does not come back', () => {
  const found = [
    { startS: 55, endS: 60 },
    { startS: 200, endS: 206 },
    { startS: 60.2, endS: 64 },
  ];
  const offered = suggest(on, found, NO_MARKING);
  expect(offered).toEqual([
    { startS: 52, endS: 65.5 },
    { startS: 198, endS: 207.5 },
  ]);
  const decided = dropAt(keepRide(on, NO_MARKING, offered, 67), offered, 200);
  expect(decided.marks).toEqual([offered[0]]);
  expect(suggest(on, found, decided)).toEqual([]);
});

test('whatever is pressed or dragged, every mark starts on a keyframe and can be a clip', () => {
  const steps = fc.array(fc.tuple(fc.nat(4), fc.double({ min: -20, max: 1520, noNaN: true }), fc.nat(3)));
  const staysValid = fc.property(steps, (pressed) => {
    const { marks } = pressed.reduce(
      (marking, [action, atS, index]) =>
        [
          () => keepRide(on, marking, [], atS),
          () => markIn(on, marking, atS),
          () => markOut(on, marking, atS),
          () => moveEdge(on, marking, index, 'startS', atS),
          () => moveEdge(on, marking, index, 'endS', atS),
        ][action](),
      NO_MARKING,
    );
    for (const { startS, endS } of marks) {
      expect(on.keyframesS).toContain(startS);
      expect(endS).toBeGreaterThanOrEqual(startS + 2);
      expect(endS).toBeLessThanOrEqual(Math.min(1500, startS + 600));
    }
  });
  fc.assert(staysValid, { seed: 1 });
});

test('chapters are one recording while they follow each other, and short files stay clips', () => {
  const file = (path, durationS, problem = null) => ({ path, durationS, problem, sizeBytes: 4e9 });
  const card = [
    file('a/GX030007.MP4', 1, 'too_short'),
    file('a/GX010007.MP4', 500, 'too_large'),
    file('a/GX020007.MP4', 500, 'too_large'),
    file('a/GX050007.MP4', 700, 'too_long'),
    file('b/GX040007.MP4', 30),
    file('a/GX010008.MP4', 20),
    file('C0001.MP4', 1500, 'too_long'),
  ];
  expect(longRecordingsAmong(card).map((run) => run.map(({ path }) => path))).toEqual([
    ['a/GX010007.MP4', 'a/GX020007.MP4', 'a/GX030007.MP4'],
    ['a/GX050007.MP4'],
    ['C0001.MP4'],
  ]);
});
