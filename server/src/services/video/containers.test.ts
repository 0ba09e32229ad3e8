import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readFootage, type Footage } from '@surf/core/footage';
import { afterAll, describe, test } from 'vitest';
import {
  box,
  clap,
  colr,
  HEVC,
  joinedSizes,
  lumaRows,
  patches,
  patchLumas,
  withEdits,
  withExtension,
  withSonyGamma,
} from '../../../test/edited-videos.ts';
import { numberedClips, readFrameNumber } from '../../../test/numbered-clips.ts';
import { fileHolding, H264, lavfi, rotated } from '../../../test/odd-videos.ts';
import { generateVideo } from '../../../test/videos.ts';
import { encode } from './encode.ts';
import { extractFrames, readTimeline } from './frames.ts';
import { bytesOf, inspectVideo, makePreview, probeVideo } from './index.ts';

const root = await mkdtemp(path.join(tmpdir(), 'surf-containers-'));
afterAll(() => rm(root, { recursive: true }));

const onDevice = async (file: string): Promise<Footage> => readFootage(await bytesOf(file), 'clip.mp4');

async function previewOf(file: string): Promise<string> {
  const dir = await mkdtemp(path.join(root, 'clip-'));
  await makePreview(file, await probeVideo(file), dir);
  return path.join(dir, 'preview.mp4');
}

async function playbackOf(file: string): Promise<string> {
  const target = path.join(await mkdtemp(path.join(root, 'clip-')), 'playback.mp4');
  await encode(file, await probeVideo(file), target, { shortSide: 1080, crf: 21, maxKbps: 8000 });
  return target;
}

/** The number burnt into each frame of a video. */
const numbersIn = async (file: string): Promise<number[]> =>
  (await lumaRows(file, 10, 'crop=iw:ih/2:0:0')).map((bars) =>
    bars.reduce((sum, luma, bit) => sum + (luma > 150 ? 2 ** bit : 0), 0),
  );

const range = (from: number, to: number): number[] => Array.from({ length: to - from }, (_, n) => from + n);
const tenSeconds = numberedClips['long keyframe gaps'].make;

describe.concurrent('an edit list', () => {
  test.for([
    { edits: [[1.5, 3]], frames: range(45, 135) },
    {
      edits: [
        [0, 1],
        [8.5, 1.5],
      ],
      frames: [...range(0, 30), ...range(255, 300)],
    },
  ] as { edits: [number, number][]; frames: number[] }[])(
    'of $edits shows only those frames, everywhere',
    async ({ edits, frames }, { expect }) => {
      const file = await withEdits(await tenSeconds(), edits);
      const facts = await probeVideo(file);
      const durationS = expect.closeTo(frames.length / 30, 2);
      expect([facts, (await onDevice(file)).video]).toMatchObject([
        { durationS },
        { durationS, partial: true },
      ]);
      expect(await numbersIn(await previewOf(file))).toEqual(frames);
      expect(await numbersIn(await playbackOf(file))).toEqual(frames);
      const timeline = await readTimeline(file, facts);
      const last = {
        first: frames.length - 1,
        count: 1,
        width: 320,
        height: 180,
        quality: 'screen',
      } as const;
      expect(timeline.framesUs).toHaveLength(frames.length);
      expect(await readFrameNumber(await extractFrames(file, facts, timeline, last))).toBe(frames.at(-1));
    },
  );

  test('moves the start by the footage that it hides, and not by the delay of reordered frames', async ({
    expect,
  }) => {
    const args = '-t 20 -c:v libx264 -bf 2 -metadata creation_time=2026-07-01T00:00:00Z';
    const slow = await lavfi('slow.mp4', 'color=size=32x32:rate=0.5', args);
    const starts = await Promise.all([slow, await withEdits(slow, [[6, 10]])].map(onDevice));
    expect(starts.map(({ recordedStart }) => recordedStart)).toEqual([
      '2026-07-01T00:00:00.000Z',
      '2026-07-01T00:00:06.000Z',
    ]);
  });

  test.for([0.25, 2, 0])('with a speed of %d is refused for that', async (rate, { expect }) => {
    const file = await withEdits(await tenSeconds(), [
      [0, 1],
      [1, 4, rate],
    ]);
    const problems = [(await onDevice(file)).problem, (await inspectVideo(file, 'clip.mp4')).problem];
    expect(problems).toEqual(['speed_edit', 'speed_edit']);
  });
});

describe.concurrent('a picture that changes size', () => {
  test.for([
    [
      [
        ['320x180', 2],
        ['480x270', 2],
      ],
    ],
    [
      [
        ['320x180', 0.1],
        ['160x90', 3.9],
      ],
    ],
  ] as [[string, number][]][])('as %j keeps its length and its watermark', async ([parts], { expect }) => {
    const preview = await previewOf(await joinedSizes(parts));
    expect(await probeVideo(preview)).toMatchObject({ width: 320, height: 180, durationS: 4 });
    const brightest = "lutyuv=y='255*gt(val,145)'";
    expect(Math.max(...((await lumaRows(preview, 10, brightest)).at(-1) ?? []))).toBeGreaterThan(2);
  });

  test('to another shape gets bars, and is not stretched', async ({ expect }) => {
    const file = await joinedSizes([
      ['320x180', 1],
      ['180x320', 2],
    ]);
    const [left, middle] =
      (await lumaRows(await playbackOf(file), 5)).at(-1)?.filter((_, n) => n % 2 === 0) ?? [];
    expect([left, middle]).toEqual([expect.closeTo(16, -1), expect.closeTo(126, -1)]);
  });
});

test.concurrent('a file whose later frames cannot be decoded gets no short preview', async ({ expect }) => {
  const bytes = await readFile(await tenSeconds());
  const [start, end] = [bytes.indexOf('mdat'), bytes.lastIndexOf('moov') - 4];
  const file = await fileHolding('damaged.mp4', bytes.fill(0, (start + end) >> 1, end));
  await expect(previewOf(file)).rejects.toMatchObject({
    problem: expect.stringMatching(/cut_off|unreadable/),
  });
});

test.concurrent.for([
  ['H.264', 'cut.mp4', numberedClips['60 fps'], 15],
  ['H.264 in MPEG-TS', 'cut.ts', numberedClips['60 fps'], 15],
  ['HEVC', 'cut.mp4', numberedClips.HEVC, 20],
] as const)(
  '%s that starts between keyframes starts at the next one',
  async ([, name, clip, key], { expect }) => {
    const args = [
      '-i',
      await clip.make(),
      '-c',
      'copy',
      '-copyinkf',
      '-bsf:v',
      'noise=amount=0:drop=lt(n\\,3)',
    ];
    const file = await generateVideo(name, args);
    const facts = await probeVideo(file);
    const frames = range(key, clip.frames);
    expect(facts.durationS).toBeCloseTo(frames.length / facts.nominalFps, 1);
    expect(await numbersIn(await playbackOf(file))).toEqual(frames);
    expect((await numbersIn(await previewOf(file)))[0]).toBeLessThanOrEqual(key + 1);
    if (facts.container !== 'mp4') return;
    expect((await onDevice(file)).video?.durationS).toBe(facts.durationS);
    const timeline = await readTimeline(file, facts);
    expect(timeline.framesUs).toHaveLength(frames.length);
    const second = { first: 1, count: 1, width: 320, height: 180, quality: 'screen' } as const;
    expect(await readFrameNumber(await extractFrames(file, facts, timeline, second))).toBe(key + 1);
  },
);

test.concurrent.for([
  // The code values of black, 18% grey and 90% white in each maker's paper.
  { log: 's-log3-cine', make: async () => withSonyGamma(await patches([95, 420, 598], 'pc'), 's-log3-cine') },
  { log: 's-log2', make: async () => withSonyGamma(await patches([90, 347, 582], 'pc'), 's-log2') },
  {
    log: 'apple-log',
    make: async () =>
      withExtension(await patches([196, 492, 661], 'tv'), box('logs', 'com.apple.rec2020.apple-log')),
  },
])('$log is shown with an ordinary picture’s tones', async ({ log, make }, { expect }) => {
  const file = await make();
  expect([(await probeVideo(file)).log, (await onDevice(file)).video?.log]).toEqual([log, true]);
  for (const shown of [await previewOf(file), await playbackOf(file)]) {
    const [black, grey, white] = await patchLumas(shown);
    expect([black, grey]).toEqual([expect.closeTo(17, -1), expect.closeTo(120, -1)]);
    expect(white).toBeGreaterThan(190);
  }
});

test.concurrent('a Sony file in an ordinary gamma is left alone', async ({ expect }) => {
  const file = await withSonyGamma(await patches([95, 420, 598], 'pc'), 'rec709');
  expect((await probeVideo(file)).log).toBeNull();
});

test.concurrent.for([
  [0, 100, 120],
  [90, 120, 100],
  [180, 100, 120],
])('a crop is followed everywhere, turned by %d°', async ([degrees = 0, width, height], { expect }) => {
  const marked = 'color=black:size=320x180:rate=10,drawbox=200:10:100:120:white:fill';
  const cropped = await withExtension(
    await lavfi('marked.mp4', marked, `-t 2 ${H264}`),
    clap(100, 120, 90, -20),
  );
  const file = await rotated(cropped, degrees);
  const size = { width, height };
  expect([await probeVideo(file), (await onDevice(file)).video]).toMatchObject([size, size]);
  for (const shown of [await previewOf(file), await playbackOf(file)]) {
    expect(await probeVideo(shown)).toMatchObject(size);
    expect(Math.min(...((await lumaRows(shown, 10))[0] ?? []))).toBeGreaterThan(200);
  }
});

test.concurrent.for([
  ['hlg', 18],
  ['pq', 16],
] as const)('%s that only the container states is tone-mapped', async ([hdr, transfer], { expect }) => {
  const plain = await patches([64, 400, 700], 'tv');
  const file = await withExtension(plain, colr(transfer));
  expect([(await probeVideo(file)).hdr, (await onDevice(file)).video?.hdr]).toEqual([hdr, true]);
  const name = hdr === 'hlg' ? 'arib-std-b67' : 'smpte2084';
  const inStream = await generateVideo('stated.mp4', ['-i', plain, ...HEVC.split(' '), '-color_trc', name]);
  const expected = (await patchLumas(await previewOf(inStream))).map((luma) => expect.closeTo(luma, -0.7));
  expect(await patchLumas(await previewOf(file))).toEqual(expected);
  const matroska = await generateVideo('stated.mkv', ['-i', plain, '-c', 'copy', '-color_trc', name]);
  expect((await probeVideo(matroska)).hdr).toBe(hdr);
});
