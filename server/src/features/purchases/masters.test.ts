import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { APP_SCHEME, MINUTE_MS, plusMs } from '@surf/core/common';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buyClips, logSession, openCheckout, pay, publishClip, sendBytes } from '../../../test/actions.ts';
import { copyClip } from '../../../test/clip-copies.ts';
import { startServer } from '../../../test/server.ts';
import { generateVideo, sampleVideo } from '../../../test/videos.ts';

let server, spot, filmer, surfer, clip, original;
const recordedStart = '2026-11-01T08:00:00+09:00';

beforeAll(async () => {
  server = await startServer();
  spot = await server.spot();
  original = await readFile(await sampleVideo());
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(null);
  [filmer, surfer] = [await server.person(), await server.person()];
  clip = await publishClip(filmer, { spotId: spot.id, recordedStart });
});

const refused = { code: 'not_found' };

test('a buyer gets the filmer’s bytes, also after the clip is withdrawn', async () => {
  await buyClips(surfer, clip);
  await filmer.api.clips.update({ id: clip.id, state: 'withdrawn' });
  const { url } = await surfer.api.purchases.download({ id: clip.id });
  expect(Buffer.from(await (await fetch(url)).arrayBuffer()).equals(original)).toBe(true);
  const part = await fetch(url, { headers: { range: 'bytes=10-19' } });
  expect([part.status, (await part.arrayBuffer()).byteLength]).toEqual([206, 10]);
});

test('a refund ends the links that were already given out', async () => {
  const { id } = await buyClips(surfer, clip);
  const frame = { id: randomUUID(), clipId: clip.id, frameMs: 0, look: 'mono', lettered: false };
  const body = await sharp({ create: { width: 640, height: 360, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();
  await fetch((await surfer.api.studio.save(frame)).uploadUrl, { method: 'PUT', body });
  const { imageUrl, thumbUrl } = await surfer.api.studio.get(frame);
  const links = [
    (await surfer.api.purchases.download(clip)).url,
    (await surfer.api.studio.playback(clip)).url,
    (await surfer.api.studio.frameLink({ id: clip.id, index: 0, size: 'full' })).url,
    imageUrl,
    thumbUrl,
  ];
  const statuses = () => Promise.all(links.map(async (url) => (await fetch(url, { method: 'HEAD' })).status));
  expect(await statuses()).toEqual([200, 200, 200, 200, 200]);
  await server.command('refund <id>', { id });
  expect(await statuses()).toEqual([404, 404, 404, 404, 404]);
});

test('only a buyer’s lists show the picture with no watermark, and a refund ends its link', async () => {
  const plainSea = '-f lavfi -i color=0x205070:size=640x360:rate=15:duration=3 -pix_fmt yuv420p'.split(' ');
  const file = await generateVideo('sea.mp4', plainSea);
  const sea = await publishClip(filmer, { spotId: spot.id, recordedStart, file });
  // The footage is one flat colour, so any contrast is the watermark.
  const isMarked = async ({ thumbUrl }) =>
    (await sharp(await (await fetch(thumbUrl)).bytes()).stats()).channels[0].stdev > 2;
  const checkout = await openCheckout(surfer, sea);
  expect(await isMarked(checkout.purchases[0])).toBe(true);

  await pay(checkout);
  const [mine] = (await surfer.api.purchases.myClips({})).items;
  expect(await isMarked(mine)).toBe(false);
  expect(await isMarked((await surfer.api.purchases.checkout(checkout)).purchases[0])).toBe(false);
  expect((await fetch(mine.thumbUrl.replace(sea.id, clip.id))).status).toBe(403);

  await server.command('refund <id>', { id: checkout.id });
  expect((await fetch(mine.thumbUrl)).status).toBe(404);
  expect(await isMarked((await surfer.api.purchases.checkout(checkout)).purchases[0])).toBe(true);
});

test('clips bought together are listed in the order filmed, and their receipt leads back to the app', async () => {
  const later = await copyClip(
    server,
    clip.id,
    [10, 20, 30, 40].map((minutes) => ({ recordedStart: plusMs(recordedStart, minutes * MINUTE_MS) })),
  );
  const { id } = await buyClips(surfer, ...later, clip);
  const { items } = await surfer.api.purchases.myClips({});
  expect(items.map((each) => each.id)).toEqual([clip, ...later].map((each) => each.id));

  const { url } = await surfer.api.purchases.receipt({ id });
  const [, back] = /<nav><a href="(.*?)"/.exec(await (await fetch(`${url}&channel=ios`)).text());
  const { headers } = await fetch(back, { redirect: 'manual' });
  expect(headers.get('location')).toBe(`${APP_SCHEME}://purchases`);
});

test('an open, failed or forged payment gives no download', async () => {
  const checkout = await openCheckout(surfer, clip);
  await expect(surfer.api.purchases.download({ id: clip.id })).rejects.toMatchObject(refused);
  const body = JSON.stringify({ purchaseId: checkout.id, status: 'paid' });
  for (const headers of [{}, { 'x-signature': 'guess' }]) {
    expect((await fetch(`${server.url}/webhooks/payments`, { method: 'POST', body, headers })).status).toBe(
      400,
    );
  }
  await pay(checkout, 'failed');
  await expect(surfer.api.purchases.download({ id: clip.id })).rejects.toMatchObject(refused);
});

test('a preview link cannot be edited into a link to the master', async () => {
  await logSession(surfer, spot.id, '2026-11-01T07:30:00+09:00', '2026-11-01T09:00:00+09:00');
  const { previewUrl } = (await surfer.api.matches.list({})).items.find(({ id }) => id === clip.id);
  expect((await fetch(previewUrl)).status).toBe(200);
  for (const edited of [
    previewUrl.replace('preview.mp4', 'master.mp4'),
    previewUrl.replace('preview.mp4', 'preview.mp4%2F..%2Fmaster.mp4'),
    previewUrl.replace('expires=', 'expires=9'),
    previewUrl.replace(/preview.mp4.*/, 'master.mp4'),
  ]) {
    expect((await fetch(edited)).status).toBe(403);
  }
});

test('a download link lasts 15 minutes', async () => {
  await buyClips(surfer, clip);
  server.clock.set(new Date());
  const { url } = await surfer.api.purchases.download({ id: clip.id });
  server.clock.advance(14 * 60_000);
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  server.clock.advance(61_000);
  expect(await (await fetch(url)).json()).toMatchObject({ code: 'link_expired' });
});

test('an upload link gives no bytes back', async () => {
  const { uploadUrl } = await filmer.api.clips.create({
    id: randomUUID(),
    spotId: spot.id,
    recordedStart,
    priceJpy: 500,
    fileName: 'a.mp4',
    sizeBytes: original.length,
  });
  for (const [from, to] of [
    [0, 1000],
    [1000, original.length],
  ]) {
    expect((await sendBytes(uploadUrl, original.subarray(from, to), from)).status).toBe(204);
    expect(Buffer.from(await (await fetch(uploadUrl)).arrayBuffer()).includes(original.subarray(0, 32))).toBe(
      false,
    );
  }
});
