import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@surf/core/common';
import { RUN_FRAMES, splitJpegs } from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, publishClip } from '../../../test/actions.ts';
import { NUMBERED_SIZE, numberedClips, readFrameNumber } from '../../../test/numbered-clips.ts';
import { startServer } from '../../../test/server.ts';
import { getBoughtClip, purchases } from '../purchases/index.ts';
import { frameImage, storeFrame } from './index.ts';

let server, filmer, surfer, clip, jpeg;
const notFound = { code: 'not_found' };

const publish = async (file) =>
  publishClip(filmer, { file, spotId: (await server.spot()).id, recordedStart: '2026-11-01T08:00:00+09:00' });
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const frames = async (id, index, size) =>
  bytesAt((await surfer.api.studio.frameLink({ id, index, size })).url);
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: '#0d4f63' } });
const details = () => ({ id: randomUUID(), clipId: clip.id, frameMs: 500, look: 'mono', lettered: false });

async function save(body = jpeg, frame = details(), person = surfer) {
  const response = await fetch((await person.api.studio.save(frame)).uploadUrl, { method: 'PUT', body });
  return { id: frame.id, status: response.status, code: response.ok ? null : (await response.json()).code };
}

beforeAll(async () => {
  server = await startServer();
  filmer = await server.person();
  clip = await publish(await numberedClips['24 fps'].make());
  jpeg = await blank(320, 180).jpeg().toBuffer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(null);
  surfer = await server.person();
  await buyClips(surfer, clip);
});

describe('frames of a clip', () => {
  test.each(Object.entries(numberedClips))('shown and saved frames agree: %s', async (name, kind) => {
    const numbered = name === '24 fps' ? clip : await publish(await kind.make());
    if (numbered !== clip) await buyClips(surfer, numbered);
    const { timesMs } = await surfer.api.studio.frameTimes({ id: numbered.id });
    expect(timesMs).toHaveLength(kind.frames);
    const master = await getBoughtClip(server.ctx.db, surfer.id, numbered.id);

    // 19 comes just before a keyframe in the HEVC clip, and is stored after it.
    const indexes = [0, 19, Math.floor(kind.frames * 0.83), kind.frames - 1];
    const agrees = async (index) => {
      const number = index + (kind.first ?? 0);
      const run = splitJpegs(await frames(numbered.id, index, 'screen'));
      expect(await Promise.all(run.map(readFrameNumber))).toEqual(
        Array.from({ length: Math.min(RUN_FRAMES, kind.frames - index) }, (_, step) => number + step),
      );
      const saved = await frameImage(server.ctx, master, Math.round(timesMs[index]), 'original');
      expect(await readFrameNumber(saved)).toBe(number);
      expect(await sharp(saved).metadata()).toMatchObject(NUMBERED_SIZE);
    };
    await Promise.all(indexes.map(agrees));
  });

  test('a frame keeps its colours, and a crop is cut where it was placed', async () => {
    const master = await getBoughtClip(server.ctx.db, surfer.id, clip.id);
    const pixel = async (image, left, top) => [
      ...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
    ];
    const [left, right] = await Promise.all(
      ['square_0', 'square_1000'].map((crop) => frameImage(server.ctx, master, 42, crop)),
    );
    expect(await sharp(left).metadata()).toMatchObject({ width: 180, height: 180 });
    expect(await pixel(left, 90, 140)).toEqual([230, 120, 40].map((value) => expect.closeTo(value, -1)));
    expect([(await pixel(left, 5, 40))[0] > 240, (await pixel(right, 5, 40))[0] > 240]).toEqual([
      true,
      false,
    ]);
  });

  test('only buyers get frames, and only frames that exist', async () => {
    const { studio } = (await server.person()).api;
    const { id } = clip;
    await expect(studio.frameTimes({ id })).rejects.toMatchObject(notFound);
    await expect(studio.playback({ id })).rejects.toMatchObject(notFound);
    await expect(studio.frameLink({ id, index: 0, size: 'full' })).rejects.toMatchObject(notFound);
    await expect(studio.save(details())).rejects.toMatchObject(notFound);
    const { url } = await surfer.api.studio.frameLink({ id, index: 54, size: 'full' });
    expect((await fetch(url)).status).toBe(404);
    expect((await fetch(url.replace('request=', 'request=A'))).status).toBe(403);
  });
});

describe('saved frames', () => {
  test('the gallery keeps the bytes, once however often they are sent, for their owner only', async () => {
    const frame = details();
    await Promise.all([save(jpeg, frame), save(jpeg, frame)]);
    const other = await server.person();
    await buyClips(other, clip);
    expect(await save(await blank(8, 8).jpeg().toBuffer(), frame, other)).toMatchObject({ code: 'id_taken' });
    await expect(other.api.studio.get(frame)).rejects.toMatchObject(notFound);
    await expect(other.api.studio.remove(frame)).rejects.toMatchObject(notFound);
    await expect(other.api.goods.link(frame)).rejects.toMatchObject(notFound);

    const { items } = await surfer.api.studio.list({});
    expect(items).toMatchObject([
      { ...frame, ...NUMBERED_SIZE, fileName: 'kugenuma-2026-11-01-500-mono.jpg' },
    ]);
    expect((await bytesAt(items[0].imageUrl)).equals(jpeg)).toBe(true);
  });

  test('huge, corrupt and non-image uploads are refused, and leave nothing', async () => {
    const enormous = Buffer.from(jpeg);
    const header = enormous.indexOf(Buffer.from([0xff, 0xc0]));
    for (const side of [5, 7]) enormous.writeUInt16BE(60_000, header + side);
    const photo = await frames(clip.id, 5, 'full');
    const refusals = [
      [Buffer.alloc(40_000_001), 'image_too_large'],
      [enormous, 'image_too_large'],
      [photo.subarray(0, photo.length - 300), 'image_unreadable'],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'image_unreadable'],
      [Buffer.from([0xff, 0xd8, 0xff, 0]), 'image_unreadable'],
      [Buffer.alloc(0), 'image_unreadable'],
    ];
    for (const [body, code] of refusals) {
      const refused = await save(body);
      expect([refused.code, await server.ctx.storage.size(`frames/${refused.id}.jpg`)]).toEqual([code, null]);
    }
    expect((await surfer.api.studio.list({})).items).toEqual([]);
  });

  test('a frame is not kept when the work beside it fails', async () => {
    const frame = { ...details(), userId: surfer.id, artStyle: 'pastel' };
    const failing = () => Promise.reject(new Error('too late'));
    await expect(storeFrame(server.ctx, frame, jpeg, failing)).rejects.toThrow('too late');
    await expect(surfer.api.studio.get({ id: frame.id })).rejects.toMatchObject(notFound);
  });

  test('deleting a frame, its clip or the account removes the files', async () => {
    const reported = await publish(await numberedClips['24 fps'].make());
    await buyClips(surfer, reported);
    const [one, two, three] = [
      await save(),
      await save(),
      await save(jpeg, { ...details(), clipId: reported.id }),
    ];
    const files = async ({ id }) => {
      await server.idle();
      const sizes = await Promise.all(
        ['jpg', 'thumb.jpg'].map((end) => server.ctx.storage.size(`frames/${id}.${end}`)),
      );
      return sizes.filter(Boolean).length;
    };
    await surfer.api.studio.remove({ id: one.id });
    expect([await files(one), await files(two), await files(three)]).toEqual([0, 2, 2]);
    await server.command('clips remove <id>', { id: reported.id });
    expect([await files(two), await files(three)]).toEqual([2, 0]);
    await surfer.api.profile.deleteAccount();
    expect(await files(two)).toBe(0);
  });
});

describe('goods', () => {
  async function goods() {
    const { id } = await save();
    const { storeUrl } = await surfer.api.goods.link({ id });
    return { id, storeUrl, imageUrl: new URL(storeUrl).searchParams.get('image') };
  }

  test('the link gives that one picture for 7 days', async () => {
    server.clock.set(new Date());
    const [{ id, imageUrl, storeUrl }, other] = [await goods(), await save()];
    expect((await fetch(imageUrl.replace(id, other.id))).status).toBe(403);
    server.clock.advance(7 * DAY_MS - 1000);
    expect((await bytesAt(imageUrl)).equals(jpeg)).toBe(true);
    expect(await (await fetch(storeUrl)).text()).toContain('320 × 180');
    server.clock.advance(2000);
    expect([(await fetch(imageUrl)).status, (await fetch(storeUrl)).status]).toEqual([403, 404]);
  });

  test('the link dies with the frame', async () => {
    const { id, imageUrl } = await goods();
    await surfer.api.studio.remove({ id });
    expect((await fetch(imageUrl)).status).toBe(404);
  });

  test('a refund ends frames, gallery and links', async () => {
    const { imageUrl } = await goods();
    const { url } = await surfer.api.studio.frameLink({ id: clip.id, index: 0, size: 'full' });
    await server.ctx.db.update(purchases).set({ state: 'refunded' }).where(eq(purchases.buyerId, surfer.id));
    expect([(await fetch(imageUrl)).status, (await fetch(url)).status]).toEqual([404, 404]);
    expect((await surfer.api.studio.list({})).items).toEqual([]);
  });

  test('the stand-in store fetches nothing but goods links', async () => {
    const { imageUrl } = await surfer.api.studio.get({ id: (await save()).id });
    for (const image of [imageUrl, `${server.url}/goods/images/../../healthz`, '"><script>']) {
      const response = await fetch(`${server.url}/stand-in/store?${new URLSearchParams({ image })}`);
      expect(response.status).toBe(404);
    }
  });

  test('a configured store gets the link in its template', async () => {
    server.ctx.settings.GOODS_STORE_URL = 'https://store.example/create?image={image}&shop=7';
    const { storeUrl, imageUrl } = await goods().finally(() => delete server.ctx.settings.GOODS_STORE_URL);
    expect(storeUrl).toMatch(/^https:\/\/store\.example\/create\?image=[^&]+&shop=7$/);
    expect((await bytesAt(imageUrl)).equals(jpeg)).toBe(true);
  });
});
