import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkClocks } from './clocks.ts';
import { rankClips, type Candidate, type Evidence, type Ride } from './ranking.ts';

const wearing = (suit: number) => ({ body: [0, 1, 2].map((each) => (each === suit ? 130 : 0)), board: [70] });
const ride = (changes: Partial<Ride> = {}): Ride => ({
  startS: 2,
  endS: 10,
  x: 0.5,
  appearance: null,
  ...changes,
});
/** A clip whose ride begins at `takeOffS`, which also names it. */
const clip = (takeOffS: number, changes: Partial<Candidate> = {}): Candidate => ({
  ...{ id: String(takeOffS), cameraId: 'a', startS: takeOffS - 2, endS: takeOffS + 10, rides: [ride()] },
  ...{ verdict: null, owned: false, otherBuyers: 0, ...changes },
});
const dressed = (takeOffS: number, suit: number, changes = {}) =>
  clip(takeOffS, { rides: [ride({ appearance: wearing(suit) })], ...changes });
const wavesAt = (...starts: number[]) => starts.map((startS) => ({ startS, endS: startS + 8 }));
const rank = (clips: Candidate[], evidence: Partial<Evidence> = {}) =>
  rankClips(clips, { waves: [], earlier: [], ...evidence });
const onWaves = (...given: Parameters<typeof rank>) =>
  rank(...given)
    .filter(({ reason }) => reason === 'wave')
    .map((placed) => Number(placed.clip.id))
    .sort((a, b) => a - b);

const TAKE_OFFS = [310, 905, 1720, 2260, 3480, 4115];
const strangers = [120, 660, 1290, 2010, 2890, 3790].map((time) => clip(time));

test('a ride later in a long clip counts, and so does the start of a clip with no ride found', () => {
  const long = clip(200, { endS: 400, rides: [ride(), ride({ startS: 112, endS: 120 })] });
  const unseen = clip(906, { rides: [] });
  expect(onWaves([long, unseen, ...strangers], { waves: wavesAt(...TAKE_OFFS) })).toEqual([200, 906]);
});

test.each([47, -118, 400])('six waves show a clock to be %i s off, and one does not', (offsetS) => {
  const shifted = TAKE_OFFS.map((time) => time + offsetS);
  const waves = wavesAt(...TAKE_OFFS);
  expect(onWaves([...shifted.map((time) => clip(time)), ...strangers], { waves })).toEqual(shifted);
  expect(onWaves([clip(905 + offsetS), ...strangers], { waves })).toEqual([]);
});

test("one Me sets its own camera's clock and no other's", () => {
  const waves = wavesAt(...TAKE_OFFS);
  const others = [
    clip(995, { rides: [] }),
    clip(1810, { cameraId: 'b' }),
    clip(2260, { cameraId: 'b' }),
    ...strangers,
  ];
  expect(onWaves([clip(400, { rides: [] }), ...others], { waves })).toEqual([2260]);
  expect(onWaves([clip(400, { rides: [], verdict: 'me' }), ...others], { waves })).toEqual([400, 995, 2260]);
});

test('two cameras that saw the same waves are put on one clock, and two that did not are left apart', () => {
  const times = (seed: number) =>
    Array.from({ length: 60 }, (_, n) => (seed * 7919 * (n + 3) ** 3) % 7207).sort((a, b) => a - b);
  const leads = (other: number[]) =>
    linkClocks([{ takeOffs: times(1) }, { takeOffs: other }]).map((group) => group.map(({ leadS }) => leadS));
  expect(
    leads(
      times(1)
        .filter((_, n) => n % 2)
        .map((time) => time - 83),
    ),
  ).toEqual([[0, -83]]);
  expect(leads(times(2))).toEqual([[0], [0]]);
});

test('Me lifts its like, and Not me sinks its like unless that is the surfer too', () => {
  const crowd = [dressed(100, 2), dressed(200, 0), dressed(300, 1)];
  const [me, notMe] = [dressed(400, 1, { verdict: 'me' }), dressed(500, 2, { verdict: 'not_me' })];
  expect(rank([...crowd, me, notMe])).toMatchObject([
    { clip: me },
    { clip: { id: '300' }, reason: 'likeness' },
    { clip: { id: '200' }, reason: null, unlikelyBecause: null },
    { clip: { id: '100' }, unlikelyBecause: 'another' },
    { clip: notMe },
  ]);
  const twin = dressed(600, 1, { verdict: 'not_me' });
  expect(rank([...crowd, me, twin])[1]).toMatchObject({ clip: { id: '300' }, reason: 'likeness' });
});

test('of two riders as like the surfer, one with many lookalikes of their own comes second', () => {
  const looking = (takeOffS: number, body: number[], changes: Partial<Candidate> = {}) =>
    clip(takeOffS, { rides: [ride({ appearance: { body, board: [70] } })], ...changes });
  const regular = [100, 200, 300, 400].map((time) => looking(time, [130, 40, 0]));
  const others = Array.from({ length: 30 }, (_, nth) => dressed(1000 + 100 * nth, 2));
  const me = dressed(600, 0, { verdict: 'me' });
  expect(rank([...regular, looking(500, [130, 0, 42]), me, ...others]).slice(0, 3)).toMatchObject([
    { clip: me },
    { clip: { id: '500' }, reason: 'likeness' },
    { clip: { id: '100' }, reason: 'likeness' },
  ]);
});

test('a twin who rides at the same moment elsewhere is someone else, but the same ride from another camera is not', () => {
  const elsewhere = clip(101, { rides: [ride({ x: 0.1, appearance: wearing(1) })] });
  const otherAngle = dressed(102, 1, { cameraId: 'b' });
  expect(
    rank([dressed(100, 1, { verdict: 'me' }), elsewhere, otherAngle, ...strangers]).slice(1),
  ).toMatchObject([
    { clip: otherAngle, reason: 'likeness' },
    ...strangers.map((stranger) => ({ clip: stranger })),
    { clip: elsewhere, reason: null, unlikelyBecause: 'another' },
  ]);
});

test('any clips and evidence give each clip once, and no evidence leaves them in time order', () => {
  const time = fc.nat(900);
  const candidate = fc.record({
    takeOffS: time,
    cameraId: fc.constantFrom('a', 'b'),
    verdict: fc.constantFrom(null, null, 'me', 'not_me'),
    otherBuyers: fc.nat(1),
    rides: fc.array(
      fc.option(fc.nat(2)).map((suit) => ride({ appearance: suit === null ? null : wearing(suit) })),
      { maxLength: 3 },
    ),
  });
  fc.assert(
    fc.property(fc.array(candidate, { maxLength: 50, size: 'max' }), fc.array(time), (drawn, takeOffs) => {
      const clips = drawn.map(({ takeOffS, ...changes }, n) => clip(takeOffS, { ...changes, id: String(n) }));
      const placed = rank(clips, { waves: wavesAt(...takeOffs), earlier: [wearing(0)] });
      expect(placed.map((each) => each.clip.id).sort()).toEqual(clips.map(({ id }) => id).sort());
      const plain = clips.map((each) => ({ ...each, verdict: null, otherBuyers: 0 }));
      expect(rank(plain).map((each) => each.clip)).toEqual(plain);
    }),
    { seed: 16, numRuns: 40 },
  );
});
