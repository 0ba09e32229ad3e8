import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startOf, type FileTime } from '../clips/index.ts';
import { instant } from '../common/index.ts';
import { placeOf, timeOf, type CameraTags } from './tag-rules.ts';

const ms = (time: string): number => Date.parse(`2026-07-01T${time}Z`);
const proved = (time: string): FileTime => ({
  recordedStart: `2026-07-01T${time}.000Z`,
  wallClock: null,
  timeTrusted: true,
});
const guessed = (time: string): FileTime => ({ ...proved(time), timeTrusted: false });
const clock = (time: string): FileTime => ({
  recordedStart: null,
  wallClock: `2026-07-01T${time}`,
  timeTrusted: false,
});
const unknown = { recordedStart: null, wallClock: null, timeTrusted: false };

const timing = { durationS: 40, fps: 30 };
const container = { containerMs: ms('08:00:40') };
const android = { ...container, android: true };
const fixes = (...pairs: [number, string][]): CameraTags => ({
  gpsTimes: pairs.map(([atS, time]) => ({ atS, utcMs: ms(time) })),
});

test.each<[string, CameraTags, string, FileTime]>([
  [
    'Apple, exported later',
    { ...container, captureDate: '2026-07-01T16:30:00+0900' },
    'IMG_1.MOV',
    proved('07:30:00'),
  ],
  ['Apple, in a half-hour zone', { captureDate: '2026-07-01T04:00:00-03:30' }, 'a.mov', proved('07:30:00')],
  ['an editor’s date', { captureDate: '2026-07-01T07:30:00Z' }, 'a.mp4', guessed('07:30:00')],
  ['a date with no zone', { captureDate: '2026-07-01T07:30:00' }, 'a.mp4', clock('07:30:00')],
  ['a day with no time', { captureDate: '2026-07-01' }, 'a.avi', unknown],
  ['a day that does not exist', { captureDate: '2026-02-30T07:30:00+0900' }, 'a.mov', unknown],
  ['Samsung', { ...android, samsungCamera: true }, 'ride.mp4', proved('08:00:00')],
  ['Android, named in local time', android, 'VID_20260701_165958.mp4', proved('08:00:00')],
  [
    'Android, trimmed later',
    { ...android, samsungCamera: true },
    '20260701_150322_1.mp4',
    guessed('08:00:00'),
  ],
  ['Android, from a messenger', android, 'VID-20260701-WA0001.mp4', guessed('08:00:00')],
  ['Android slow motion', { ...android, captureFps: 240 }, 'a.mp4', guessed('08:00:35')],
  ['Android time-lapse', { ...android, captureFps: 2 }, 'a.mp4', guessed('07:50:40')],
  ['Pixel', android, 'DCIM/PXL_20260701_075959000.TS.mp4', proved('07:59:59')],
  [
    'GoPro with a fix',
    { ...container, ...fixes([0, '22:59:58'], [1, '23:00:01'], [2, '23:00:02']) },
    'GX01.MP4',
    proved('23:00:00'),
  ],
  [
    'GoPro time-lapse with a late fix',
    fixes([5, '23:02:35'], [6, '23:03:05'], [7, '23:03:35']),
    'GX01.MP4',
    guessed('23:02:30'),
  ],
  [
    'an older GoPro with no fix',
    { ...container, goProFirmware: 'HD9.01.01.72.00' },
    'GX01.MP4',
    clock('08:00:40'),
  ],
  [
    'a HERO12 with no fix',
    { ...container, goProFirmware: 'H23.01.02.20.00' },
    'GX01.MP4',
    guessed('08:00:40'),
  ],
  ['Nikon', { ...container, localClock: true }, 'DSC_0001.MOV', clock('08:00:40')],
  ['DJI', container, 'DJI_20260701170040_0001_D.MP4', clock('17:00:40')],
  ['AVCHD', { streamClock: '2026-07-01T17:00:00' }, '00001.MTS', clock('17:00:00')],
  ['a local clock marked as UTC', container, 'C0001.MP4', guessed('08:00:40')],
  ['1904', { containerMs: Date.UTC(1904, 0, 1), android: true }, 'a.mp4', unknown],
  ['1970', { containerMs: 0 }, 'a.mp4', unknown],
])('the start of a clip: %s', (_name, tags, fileName, expected) => {
  expect(timeOf(tags, fileName, timing)).toEqual(expected);
});

test('a zoneless clock is read in the spot’s zone', () => {
  expect(startOf(clock('17:00:00'), 'Asia/Tokyo')).toEqual(new Date(ms('08:00:00')));
});

test('any tags give a start that the API accepts, or none', () => {
  const tags = fc.record(
    { containerMs: fc.double(), captureDate: fc.string(), android: fc.boolean(), captureFps: fc.double() },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(tags, fc.stringMatching(/^(PXL_)?\d{8}_\d{6,9}\.mp4$/), (given, fileName) => {
      const start = startOf(timeOf(given, fileName, timing), 'Pacific/Kiritimati');
      expect(start === null || instant.safeParse(start.toISOString()).success).toBe(true);
    }),
    { seed: 4 },
  );
});

test('0,0 and places off the globe are no place', () => {
  const places = [
    { lat: 0, lon: 0 },
    { lat: 95, lon: 10 },
    { lat: 0, lon: 139 },
  ];
  expect(places.map((position) => placeOf({ position }))).toEqual([null, null, { lat: 0, lon: 139 }]);
});
