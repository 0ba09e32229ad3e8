import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../common/index.ts';
import {
  copySize,
  kindOfName,
  likelyShiftsMs,
  moveClips,
  nextCopies,
  nextTransfers,
  outingsOnCard,
  parsePrice,
  sendingOrder,
  timeWarning,
  type CardClip,
  type Unsent,
} from './index.ts';

test('only clips are taken from a card, whatever the case of their names', () => {
  const clips = ['GX010042.MP4', 'IMG_1.mov', '00001.MTS', 'MVI_1.Avi', 'C0003.MP4'];
  const clutter = [
    'GL010042.LRV',
    'GX010042.THM',
    '._GX010042.MP4',
    'DJI_1.SRT',
    'a.JPG',
    'C0003S03.MP4',
    'mp4',
  ];
  expect([...clips, ...clutter].filter((name) => kindOfName(name) === 'clip')).toEqual(clips);
});

test.each([
  ['1500', 1500],
  ['￥１，５００', 1500],
  ['300円', 300],
  ['299', null],
  ['10001', null],
  ['1e3', null],
  ['', null],
])('the price %j is %j', (text, price) => expect(parsePrice(text)).toBe(price));

test.each([
  [3840, 2160, 960, 540],
  [1080, 1920, 540, 960],
  [641, 361, 640, 360],
])('the copy of %ix%i is %ix%i', (width, height, ...size) => {
  expect(Object.values(copySize({ width, height }))).toEqual(size);
});

describe('grouping', () => {
  const [x, y] = ['x', 'y'].map((id) => ({ id, timeZone: 'Asia/Tokyo' }));
  const clip = (fileName: string, time: string | null, more: Partial<CardClip> = {}): CardClip => ({
    fileName,
    stamp: time && `2027-01-06T${time}:00Z`,
    spot: null,
    own: {},
    ...more,
  });
  const names = (...clips: CardClip[]) =>
    outingsOnCard(clips, 'UTC').map((outing) => outing.clips.map((each) => each.fileName).join(''));

  test('a pause of over three hours starts another outing', () => {
    expect(names(clip('c', '07:01'), clip('a', '01:00'), clip('b', '04:00'))).toEqual(['ab', 'c']);
  });

  test('so does another spot, and a clip with no place takes that of the clip nearest in time', () => {
    const [a, c] = [clip('a', '01:00', { spot: x }), clip('c', '03:45', { spot: y })];
    expect(names(a, clip('b', '01:10'), c)).toEqual(['ab', 'c']);
    expect(names(a, clip('b', '03:40'), c)).toEqual(['a', 'bc']);
    expect(names(a, clip('b', null, { stamp: '2027-01-06T12:40:00' }), c)).toEqual(['a', 'bc']);
  });

  test('a clip that is moved to another spot takes no neighbour along', () => {
    expect(names(clip('a', '01:00', { spot: x, own: { spot: y } }), clip('b', '01:10'))).toEqual(['a', 'b']);
  });

  test('clips with no time come last, by name', () => {
    expect(names(clip('10', null), clip('9', null), clip('g', '01:01'), clip('p', '01:00'))).toEqual([
      'pg',
      '910',
    ]);
  });
});

describe('the clock', () => {
  const shonan = { lat: 35.315, lon: 139.468, timeZone: 'Asia/Tokyo' };
  const at = (time: string) => new Date(`2027-01-06T${time}:00+09:00`);
  const nextWeek = new Date('2027-01-13');

  test.each([
    ['06:25', null],
    ['05:30', 'night'],
    ['19:00', 'night'],
  ])('a clip at %s in January: %s', (time, warning) =>
    expect(timeWarning([at(time)], shonan, nextWeek)).toBe(warning),
  );

  test('local time written as UTC is in the future at first, and nine hours back is offered', () => {
    expect(timeWarning([at('16:00')], shonan, at('09:00'))).toBe('future');
    expect(likelyShiftsMs([at('16:00')], shonan, at('09:00'))).toEqual([-9 * HOUR_MS]);
  });

  test('UTC read as local time is offered nine hours on, and plausible times nothing', () => {
    expect(likelyShiftsMs([at('02:30'), at('03:00')], shonan, nextWeek)).toEqual([9 * HOUR_MS]);
    expect(likelyShiftsMs([at('07:00')], shonan, nextWeek)).toEqual([]);
  });

  const moved = (stamps: (string | null)[]) => [
    ...moveClips(
      stamps.map((stamp, index) => ({ id: String(index), stamp, durationS: 20, timeZone: 'Asia/Tokyo' })),
      { clipId: '1', wallClock: '2027-01-06T00:02:00' },
    ).values(),
  ];

  test('one correction moves every clip and keeps the gaps', () => {
    expect(moved(['2020-05-01T10:00:00Z', '2020-05-01T19:05:00'])).toEqual([
      '2027-01-05T23:57:00',
      '2027-01-06T00:02:00',
    ]);
  });

  test('clips with no time are laid end to end', () => {
    expect(moved([null, null, null])).toEqual([
      '2027-01-06T00:01:40',
      '2027-01-06T00:02:00',
      '2027-01-06T00:02:20',
    ]);
  });
});

describe('the order of the queue', () => {
  const unsent = (id: string, megabytes: number, copy: Unsent['copy'], wanted = false): Unsent => ({
    id,
    originalLeftBytes: megabytes * 1e6,
    durationS: 12,
    copy,
    copyLeftBytes: copy === 'ready' ? 3e6 : 0,
    wanted,
  });

  test('copies, then wanted originals, then clips that cannot be seen yet, and last those being copied', () => {
    const clips = [
      unsent('seen', 10, 'sent'),
      unsent('encoding', 20, 'making'),
      unsent('later', 30, 'possible'),
      unsent('direct', 90, 'none'),
      unsent('wanted', 150, 'sent', true),
      unsent('copy', 150, 'ready'),
    ];
    expect(sendingOrder(clips).map(({ id }) => id)).toEqual([
      'copy',
      'wanted',
      'direct',
      'later',
      'seen',
      'encoding',
    ]);
    expect(nextTransfers(clips)).toEqual([{ id: 'copy', part: 'copy' }]);
  });

  test('an original that is about as quick as its copy goes directly', () => {
    expect(nextCopies([unsent('small', 5, 'possible')])).toEqual([]);
    expect(nextTransfers([unsent('nearly sent', 5, 'ready')])).toEqual([
      { id: 'nearly sent', part: 'original' },
    ]);
  });

  test('the encoders start with the largest clips', () => {
    expect(nextCopies([20, 150, 90].map((size) => unsent(String(size), size, 'possible')))).toEqual([
      '150',
      '90',
    ]);
  });

  test('a quick copy does not wait behind larger, slow ones', () => {
    const slow = [150, 90].map((size) => unsent(String(size), size, 'possible'));
    expect(nextCopies([...slow, { ...unsent('quick', 20, 'possible'), quickToCopy: true }])).toEqual([
      'quick',
      '150',
    ]);
  });

  test('the uplink is never idle while anything is unsent', () => {
    const states = fc.constantFrom<Unsent['copy']>('possible', 'making', 'ready', 'sent', 'none');
    const queues = fc.array(fc.tuple(fc.nat(2000), states, fc.boolean()), { minLength: 1 });
    fc.assert(
      fc.property(queues, (queue) => {
        expect(nextTransfers(queue.map((clip, index) => unsent(String(index), ...clip)))).not.toEqual([]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
