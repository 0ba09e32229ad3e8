import { expect, test } from 'vitest';
import { kindOfName, proxiesAmong } from '../uploads/index.ts';
import { chapterTime, type Take } from './chapters.ts';
import { NO_TIME, timeOf } from './tag-rules.ts';

const timing = { durationS: 3, fps: 30 };
const iPhone = { captureDate: '2026-12-06T07:42:00+0900' };

test.for([
  ['PXL_20261205_224200123-00.08.20.000-00.08.23.000.mp4', {}, '2026-12-05T22:50:20.123Z', false],
  ['PXL_20261205_224200123~2.mp4', {}, '2026-12-05T22:42:00.123Z', false],
  ['PXL_20261205_224200123_wave3.mp4', {}, '2026-12-05T22:42:00.123Z', false],
  ['PXL_20261205_224200123.TS (1).mp4', {}, '2026-12-05T22:42:00.123Z', true],
  [
    'IMG_0042-00.01.00.000-00.02.00.000-00.00.05.500-00.00.08.500-seg2.MOV',
    iPhone,
    '2026-12-05T22:43:05.500Z',
    false,
  ],
  ['IMG_0042 - Trim.MOV', iPhone, '2026-12-05T22:42:00.000Z', false],
  ['cutback.MOV', iPhone, '2026-12-05T22:42:00.000Z', true],
  ['IMG_0042.MOV', { ...iPhone, trimmedS: 200.07 }, '2026-12-05T22:45:20.000Z', true],
] as const)(
  '%s starts at its own time, and is trusted only if it is whole',
  ([name, tags, recordedStart, timeTrusted]) => {
    expect(timeOf(tags, name, timing)).toEqual({ recordedStart, wallClock: null, timeTrusted });
  },
);

test('a cut of an Android recording goes by the clock in its name, since the stamp is its parent’s end', () => {
  const tags = { android: true, captureFps: 30, containerMs: Date.parse('2026-12-05T22:52:00Z') };
  const name = 'VID_20261206_074200-00.08.20.000-00.08.23.000.mp4';
  expect(timeOf(tags, name, timing)).toEqual({ ...NO_TIME, wallClock: '2026-12-06T07:50:20' });
});

const take = (fileName: string, clock = '07:42:00', durationS = 532): Take => ({
  fileName,
  time: { ...NO_TIME, wallClock: `2026-12-06T${clock}` },
  durationS,
});

test.for([
  ['GX020123.MP4', [take('GX010123.MP4')], '07:50:52'],
  [
    'GH030123.MP4',
    [take('GH010123.MP4'), take('GH020123.MP4', '07:42:00', 528), take('GH040123.MP4')],
    '07:59:40',
  ],
  ['GX030123.MP4', [take('GX010123.MP4')], '07:59:44'],
  ['GP010123.MP4', [take('GOPR0123.MP4')], '07:50:52'],
  ['GX010123.MP4', [take('GX020123.MP4')], '07:42:00'],
  ['GX020123.MP4', [take('GX010124.MP4')], '07:42:00'],
  ['GX020123.MP4', [take('GX010123.MP4', '07:33:08')], '07:42:00'],
] as [string, Take[], string][])(
  '%s follows the chapters before it that bear its stamp (%#)',
  ([name, others, clock]) => {
    expect(chapterTime(take(name), others).wallClock).toBe(`2026-12-06T${clock}`);
  },
);

test('names tell clips from proxies, other videos and photos', () => {
  const kinds = {
    clip: ['VID_20261206_074200_00_001.mp4', 'GX010123.MP4', '00001.MTS', 'proxy surf.mov'],
    proxy: [
      'LRV_20261206_074200_01_001.mp4',
      'C0001S03.MP4',
      'GL010123.LRV',
      'GL010123.mp4',
      'A001_Proxy.mov',
    ],
    other_video: ['M2U00001.MPG', 'A001.MXF', 'GS010123.360', 'VID_20261206_074200_00_001.insv'],
    photo: ['DSC00001.JPG', 'IMG_0001.HEIC'],
    other: ['C0001M01.XML', '._GX010123.MP4'],
  };
  for (const [kind, names] of Object.entries(kinds))
    expect(new Set(names.map(kindOfName))).toEqual(new Set([kind]));
});

test('a smaller twin of the same name, time and length is a proxy', () => {
  const file = (name: string, width: number, durationS = 9) => ({
    name,
    stamp: 'noon',
    video: { width, height: width, durationS },
  });
  const proxies = [file('P1000001.MP4', 720), file('A001_P.MP4', 720)];
  const clips = [
    file('P1000001.MOV', 2160),
    file('A001.MP4', 2160),
    file('A001.MOV', 720, 4),
    file('A002.MP4', 720),
  ];
  expect([...proxiesAmong([...proxies, ...clips])]).toEqual(proxies);
});
