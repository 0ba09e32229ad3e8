import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { applyLook, DEFAULT_REEL_STYLE, REEL_LIMITS } from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buyClips, publishClip } from '../../../../test/actions.ts';
import { redRider, redRiderTrack, whereIsRed } from '../../../../test/red-rider.ts';
import { startServer } from '../../../../test/server.ts';
import { generateVideo } from '../../../../test/videos.ts';
import { purchases } from '../../purchases/index.ts';
import { clipRiders } from '../../riders/index.ts';
import { reels } from './tables.ts';

let server, surfer, ridden, fast, dir;
const notFound = { code: 'not_found' };

/** 120 frames a second, each a grey of its own, in 10-bit HLG, with a mono tone. */
const fastClip = () =>
  generateVideo('fast.mp4', [
    ...['-f', 'lavfi', '-i', 'color=gray:size=320x180:rate=120', '-f', 'lavfi', '-i', 'sine=440:r=44100'],
    ...['-vf', "geq=lum='40+mod(N,8)*20':cb=128:cr=128,format=yuv420p10le", '-t', '2.2'],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-qp', '4', '-color_trc', 'arib-std-b67'],
    ...['-colorspace', 'bt2020nc', '-color_primaries', 'bt2020'],
  ]);

const start = (input) => surfer.api.reels.create({ id: randomUUID(), clipId: ridden.id, ...input });

async function make(input) {
  const { id } = await start(input);
  await server.idle();
  const reel = await surfer.api.reels.get({ id });
  expect(reel).toMatchObject({ state: 'done', progress: 1 });
  const bytes = Buffer.from(await (await fetch(reel.url)).arrayBuffer());
  const file = path.join(dir, `${id}.mp4`);
  await writeFile(file, bytes);
  const { streams } = JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', file]),
  );
  const decode = (...args) =>
    execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...args, '-'], { maxBuffer: 1e8 });
  function frames(width, height) {
    const all = decode('-vf', `scale=${width}:${height}:flags=area`, '-pix_fmt', 'rgb24', '-f', 'rawvideo');
    const size = width * height * 3;
    return Array.from({ length: all.length / size }, (_, n) => all.subarray(n * size, (n + 1) * size));
  }
  return { reel, bytes, streams, frames, decode };
}

beforeAll(async () => {
  server = await startServer();
  dir = await mkdtemp(path.join(tmpdir(), 'surf-test-'));
  const filmer = await server.person('Kai <&> 海');
  const where = { spotId: (await server.spot()).id, recordedStart: '2026-11-01T08:00:00+09:00' };
  ridden = await publishClip(filmer, { ...where, file: await redRider(360) });
  fast = await publishClip(filmer, { ...where, file: await fastClip() });
  await server.idle();
  await server.ctx.db
    .update(clipRiders)
    .set(redRiderTrack([1.8, 2.6]))
    .where(eq(clipRiders.clipId, ridden.id));
}, 240_000);
afterAll(() => Promise.all([server.stop(), rm(dir, { recursive: true })]));
beforeEach(async () => {
  surfer = await server.person();
  await buyClips(surfer, ridden, fast);
});

test('one request makes a tall, fast-starting reel of the ride that keeps the rider in the middle', async () => {
  const { reel, bytes, streams, frames } = await make();
  expect(streams).toMatchObject([
    { codec_name: 'h264', width: 1080, height: 1920, pix_fmt: 'yuv420p', color_transfer: 'bt709' },
    { codec_name: 'aac', channels: 2 },
  ]);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  expect(reel.durationS).toBeCloseTo(2.3, 1);
  const size = { width: 108, height: 192 };
  const shown = frames(size.width, size.height);
  expect(shown).toHaveLength(69);
  for (const frame of shown) expect(Math.abs(whereIsRed(frame, size).x - 0.5)).toBeLessThan(0.35);
  // The credit's white camera, on a sea that has little red.
  expect(shown[0][(156 * size.width + 8) * 3]).toBeGreaterThan(180);
  expect((await fetch(reel.thumbUrl)).headers.get('content-type')).toBe('image/jpeg');
}, 240_000);

test('slow motion takes real frames from a fast HDR clip, which is shown whole when nobody was found', async () => {
  const input = { clipId: fast.id, startS: 0.5, endS: 1, slow: true, shape: '4:5', credit: false };
  const { streams, frames, decode } = await make(input);
  expect(streams[0]).toMatchObject({
    width: 1080,
    height: 1350,
    pix_fmt: 'yuv420p',
    color_transfer: 'bt709',
  });
  const shown = frames(1, 9);
  expect(shown).toHaveLength(60);
  const middles = shown.map((frame) => frame[4 * 3]);
  expect(middles.filter((grey, n) => Math.abs(grey - middles[n - 1]) < 4)).toEqual([]);
  for (const frame of shown) expect(frame[0]).toBeLessThan(frame[4 * 3] * 0.8);
  const sound = decode('-ac', '1', '-ar', '8000', '-f', 's8');
  const rises = [...new Int8Array(sound)].filter((value, n, all) => value > 0 && all[n - 1] <= 0).length;
  expect(Math.abs(rises / 2 - 110)).toBeLessThan(6);
}, 240_000);

test('clips join in the studio’s own look, and a refund of any of them ends the reel and its links', async () => {
  const more = [{ clipId: fast.id, startS: 0, endS: 0.5 }];
  const { reel, streams, frames } = await make({
    startS: 2,
    endS: 2.5,
    shape: '16:9',
    look: 'warm',
    lettering: 'ja',
    more,
  });
  expect(streams.map(({ duration }) => Number(duration))).toEqual([
    expect.closeTo(1, 1),
    expect.closeTo(1, 1),
  ]);
  const [first] = frames(16, 9);
  const sea = new Uint8ClampedArray([0x20, 0x60, 0x80, 255]);
  applyLook(sea, 'warm');
  // The test clip is made with BT.601's matrix and labelled BT.709, which moves its colours a little.
  expect([...first.subarray(-3)]).toEqual(
    [...sea.subarray(0, 3)].map((value) => expect.closeTo(value, -1.3)),
  );
  expect(first[2]).toBeLessThan(first.at(-1) * 0.75);

  await server.ctx.db
    .update(purchases)
    .set({ state: 'refunded', refundReason: 'operator' })
    .where(eq(purchases.id, (await surfer.api.purchases.myClip(fast)).purchaseId));
  await expect(surfer.api.reels.get(reel)).rejects.toMatchObject(notFound);
  expect((await surfer.api.reels.list()).items).toEqual([]);
  expect((await fetch(reel.url)).status).toBe(404);
  await start({ startS: 0, endS: 0.5 });
  await server.idle();
  expect(await server.ctx.storage.size(`reels/${reel.id}.mp4`)).toBeNull();
}, 240_000);

test('what cannot be made is refused, and a repeat makes nothing more', async () => {
  for (const cut of [{ startS: 3, endS: 1 }, { startS: 9 }, { startS: 1, endS: 1.1 }, { ride: 4 }])
    await expect(start(cut)).rejects.toMatchObject({ code: 'bad_cut' });
  await expect(start({ more: [{ clipId: randomUUID() }] })).rejects.toMatchObject(notFound);

  const row = (state) => ({
    ...{ id: randomUUID(), userId: surfer.id, clipIds: [ridden.id], cuts: [{ clipId: ridden.id }] },
    ...{ state, style: DEFAULT_REEL_STYLE, createdAt: new Date() },
  });
  const seed = (length, state) =>
    server.ctx.db
      .insert(reels)
      .values(Array.from({ length }, () => row(state)))
      .returning();
  const [{ id }] = await seed(REEL_LIMITS.unfinished, 'queued');
  await expect(start()).rejects.toMatchObject({ code: 'reels_under_way' });
  await seed(REEL_LIMITS.kept - REEL_LIMITS.unfinished, 'failed');
  await expect(start()).rejects.toMatchObject({ code: 'too_many_reels' });
  expect(await start({ id })).toMatchObject({ id, state: 'queued', url: null });
  expect((await surfer.api.reels.list()).items).toHaveLength(REEL_LIMITS.kept);
});
