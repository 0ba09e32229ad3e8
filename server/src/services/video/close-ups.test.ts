import path from 'node:path';
import { boxAt, shotsOf } from '@surf/core/riders';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { redRider, redRiderTrack, whereIsRed } from '../../../test/red-rider.ts';
import { generateVideo } from '../../../test/videos.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { detailLimit, planCloseUps, type CloseUpPlan } from './close-up-plan.ts';
import { makeCloseUps } from './close-ups.ts';
import { runVideoTool } from './ffmpeg.ts';
import { movingCrop } from './moving-crop.ts';
import { probeVideo } from './probe.ts';

async function framesOf(file: string, filters: string, bytes: number): Promise<Buffer[]> {
  const args = ['-i', file, '-vf', `${filters},format=rgb24`, '-f', 'rawvideo', 'pipe:1'];
  const pixels = await runVideoTool('ffmpeg', args, { timeLimitMs: 120_000 });
  return Array.from({ length: pixels.length / bytes }, (_, n) => pixels.subarray(n * bytes, (n + 1) * bytes));
}

async function cut(file: string, dir: string, ...rides: [number, number][]): Promise<CloseUpPlan> {
  const facts = await probeVideo(file);
  const plan = planCloseUps(shotsOf(redRiderTrack(...rides), facts.durationS), facts, facts);
  if (!plan) throw new Error('No plan');
  await makeCloseUps({ file, facts }, plan, dir);
  return plan;
}

test('a crop pans and zooms by fractions of a pixel', () =>
  withScratchDir(async (dir) => {
    const { boxes } = redRiderTrack([0, 4]);
    const crops = Array.from({ length: 50 }, (_, n) => {
      const [rider, h] = [boxAt(boxes, n / 15), 0.15 + n * 0.0031];
      const w = (h * 360) / 640;
      return { x: rider.x + rider.w / 2 - w * (0.3 + n * 0.007), y: rider.y + rider.h / 2 - h / 2, w, h };
    });
    const [source, output] = [
      { width: 640, height: 360 },
      { width: 400, height: 400 },
    ];
    const filters = await movingCrop(crops, { source, output, fps: 15 }, path.join(dir, 'moves'));
    const frames = await framesOf(await redRider(360), filters, 400 * 400 * 3);
    for (const [n, { h }] of crops.entries()) {
      const red = whereIsRed(frames[n] ?? Buffer.of(), output);
      // One pixel of the source is four to seven of these.
      expect(Math.abs(red.x - (0.3 + n * 0.007)) * 400).toBeLessThan(2);
      expect(Math.abs(red.y - 0.5) * 400).toBeLessThan(2);
      expect(red.height).toBeCloseTo(0.1 / h, 1);
    }
  }));

test('the video is upright, silent, as long as its shots, and has the rider in the middle of every frame', () =>
  withScratchDir(async (dir) => {
    const { shots, output } = await cut(await redRider(720), dir, [0.4, 1.4], [2.7, 4]);
    const video = path.join(dir, 'video.mp4');
    expect(await probeVideo(video)).toMatchObject({ width: 360, height: 640, audioTracks: [] });
    const frames = await framesOf(video, 'null', output.width * output.height * 3);
    expect(frames).toHaveLength(shots.flatMap(({ crops }) => crops).length);
    for (const frame of frames) expect(Math.abs(whereIsRed(frame, output).x - 0.5)).toBeLessThan(0.3);
  }));

test('every part of every picture is watermarked', () =>
  withScratchDir(async (dir) => {
    const plain = await generateVideo('plain.mp4', [
      '-f',
      'lavfi',
      '-i',
      'color=gray:size=640x360:rate=10:d=4',
    ]);
    const { output } = await cut(plain, dir, [1, 2]);
    const [frame] = await framesOf(path.join(dir, 'video.mp4'), 'null', output.width * output.height * 3);
    const pictures = ['thumb.jpg', 'strip.jpg', 'still-0.jpg'].map((name) => sharp(path.join(dir, name)));
    for (const picture of [...pictures, sharp(frame, { raw: { ...output, channels: 3 } })]) {
      const size = await picture.metadata();
      expect(Math.min(size.width, size.height)).toBeLessThanOrEqual(540);
      const [width, height] = [Math.floor(size.width / 3), Math.floor(size.height / 3)];
      for (let part = 0; part < 9; part++) {
        const area = { left: (part % 3) * width, top: Math.floor(part / 3) * height, width, height };
        const { channels } = await sharp(await picture.clone().extract(area).png().toBuffer()).stats();
        expect(channels[0]?.stdev).toBeGreaterThan(1);
      }
    }
  }));

test.each([
  ['4K', 2160, 2160, 1080],
  ['1080p', 1080, 1080, 540],
  ['720p', 720, 720, 540],
  ['360p', 360, 360, 360],
  ['a 720p copy of 4K', 720, 2160, 720],
  ['a 720p copy of 1080p', 720, 1080, 540],
])(
  'what moves has no more detail than the preview or half the original: %s',
  async (_name, lines, original, limit) => {
    const size = (height: number) => ({ width: (height * 16) / 9, height });
    const facts = { ...(await probeVideo(await redRider(360))), ...size(lines) };
    expect(detailLimit(facts, size(original))).toEqual(size(limit));
  },
);
