import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buyClips, logSession, openCheckout, pay, publishClip, sendBytes } from '../../../test/actions.ts';
import { startServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';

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
