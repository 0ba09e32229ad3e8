import { appendFile, copyFile, readFile, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { MAX_CLIP_BYTES } from '@surf/core/clips';
import { readFootage, type Footage } from '@surf/core/footage';
import { expect, test } from 'vitest';
import { badFiles, fileHolding, rotated } from '../../../test/odd-videos.ts';
import { generateVideo, sampleVideo } from '../../../test/videos.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { bytesOf } from './container.ts';
import { inspectVideo } from './inspect.ts';

const asTheApp = async (file: string): Promise<Footage> =>
  readFootage(await bytesOf(file), path.basename(file));

const remux = async (name: string, args: string): Promise<string> =>
  generateVideo(name, ['-i', await sampleVideo(), '-an', '-c', 'copy', ...args.split(' ')]);

test.concurrent.for([
  {
    camera: 'an iPhone',
    make: () =>
      sampleVideo({
        tags: {
          'com.apple.quicktime.creationdate': '2026-07-01T07:42:00+0900',
          'com.apple.quicktime.location.ISO6709': '+35.3125+139.4688+003.000/',
        },
      }),
    time: { recordedStart: '2026-06-30T22:42:00.000Z', wallClock: null, timeTrusted: true },
    location: { lat: 35.3125, lon: 139.4688 },
  },
  {
    camera: 'an Android phone',
    make: () =>
      sampleVideo({
        tags: {
          'com.android.version': '15',
          'com.android.capture.fps': '15',
          creation_time: '2026-06-30T22:42:03Z',
        },
      }),
    time: { recordedStart: '2026-06-30T22:42:00.000Z', wallClock: null, timeTrusted: true },
    location: null,
  },
  {
    camera: 'a camera whose local clock is marked as UTC',
    make: () =>
      remux(
        'C0001.MP4',
        '-metadata creation_time=2026-07-01T07:42:00Z -metadata location=-33.5000+151.2500/',
      ),
    time: { recordedStart: '2026-07-01T07:42:00.000Z', wallClock: null, timeTrusted: false },
    location: { lat: -33.5, lon: 151.25 },
  },
  {
    camera: 'a stripped file',
    make: () => sampleVideo(),
    time: { recordedStart: null, wallClock: null, timeTrusted: false },
    location: null,
  },
])('the app and the server read the same from $camera', async ({ make, time, location }, { expect }) => {
  const file = await make();
  const video = { width: 320, height: 180, durationS: 3, fps: 15 };
  expect(await asTheApp(file)).toMatchObject({ ...time, location, video, problem: null });
  expect(await inspectVideo(file, path.basename(file))).toMatchObject({
    time,
    location,
    facts: video,
    problem: null,
  });
});

test('the app gives the displayed size, and leaves other containers to the server', async () => {
  expect((await asTheApp(await rotated(await remux('a.mp4', '-f mp4'), 90))).video).toMatchObject({
    width: 180,
    height: 320,
  });
  for (const file of [
    await remux('00001.MTS', '-mpegts_m2ts_mode 1 -f mpegts'),
    await remux('a.avi', '-f avi'),
  ]) {
    expect(await asTheApp(file)).toMatchObject({ video: null, problem: null });
  }
});

test('the app turns down bad files before they are sent', async () => {
  expect((await asTheApp(await fileHolding('empty.mp4', ''))).problem).toBe('empty_file');
  for (const [name, problem, make] of badFiles('ride.ts')) {
    const file = await make();
    expect((await asTheApp(file)).problem, name).toBe(file.endsWith('.mkv') ? null : problem);
  }
});

test('a fingerprint follows the bytes, not the name', async () => {
  const bytes = await readFile(await sampleVideo());
  const { fingerprint } = await asTheApp(await sampleVideo());
  expect((await asTheApp(await fileHolding('renamed.mov', bytes))).fingerprint).toBe(fingerprint);
  bytes.write('x', 5000);
  expect((await asTheApp(await fileHolding('ride.mp4', bytes))).fingerprint).not.toBe(fingerprint);
});

test('a 2 GB file is read from a few small pieces, and a larger one is turned down', () =>
  withScratchDir(async (dir) => {
    const file = path.join(dir, 'huge.mp4');
    await copyFile(await sampleVideo(), file);
    const padding = Buffer.from('....free');
    padding.writeUInt32BE(MAX_CLIP_BYTES - (await stat(file)).size);
    await appendFile(file, padding);

    for (const [size, problem] of [
      [MAX_CLIP_BYTES, null],
      [MAX_CLIP_BYTES + 1, 'too_large'],
    ] as const) {
      await truncate(file, size);
      const bytes = await bytesOf(file);
      let bytesRead = 0;
      const read = (start: number, end: number): Promise<Uint8Array> => {
        bytesRead += end - start;
        return bytes.read(start, end);
      };
      expect((await readFootage({ size, read }, 'huge.mp4')).problem).toBe(problem);
      expect(bytesRead).toBeLessThan(2 * 1024 ** 2);
    }
  }));
