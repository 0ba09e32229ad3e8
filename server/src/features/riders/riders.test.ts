import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Riders } from '@surf/core/riders';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { buyClips, publishClip, sendBytes } from '../../../test/actions.ts';
import { redRider, redRiderTrack, whereIsRed } from '../../../test/red-rider.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { MachineFault } from '../../platform/faults.ts';
import { removeClip } from '../clips/index.ts';
import { catchUp } from './catch-up.ts';
import { clipRiders } from './tables.ts';

let server: TestServer, filmer: Person, surfer: Person, spotId: string;
const find = vi.fn<() => Promise<Riders>>();
const available = vi.fn<() => boolean>();

beforeAll(async () => {
  server = await startServer();
  server.ctx.riders = { available, find };
  [filmer, surfer, spotId] = [await server.person(), await server.person(), (await server.spot()).id];
});
afterAll(() => server.stop());
beforeEach(() => {
  available.mockReturnValue(true);
  find.mockReset().mockResolvedValue(redRiderTrack([0.5, 1.5], [2.6, 3.8]));
});

const publish = async (recordedStart = '2026-07-01T00:00:00Z') =>
  publishClip(filmer, { spotId, recordedStart, file: await redRider(360) });
const offerOf = async (id: string) => server.idle().then(() => surfer.api.matches.offer({ id }));
const redIn = async (url: string) => {
  const { data, info } = await sharp(await (await fetch(url)).bytes())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return whereIsRed(data, info);
};
const filesOf = async (id: string) =>
  (await Array.fromAsync(server.ctx.storage.keys())).filter((key) => key.includes(`${id}/close-up`));

async function listFromCopy(copyFile: string): Promise<{ id: string; sendOriginal: () => Promise<unknown> }> {
  const [original, copy] = [await readFile(await redRider(720)), await readFile(copyFile)];
  const { id, uploadUrl } = await filmer.api.clips.create({
    ...{ id: randomUUID(), spotId, recordedStart: '2026-07-01T00:00:00Z', priceJpy: 1000 },
    ...{ fileName: 'ride.mp4', sizeBytes: original.length },
  });
  const started = await filmer.api.clips.startCopy({
    ...{ id, copyId: randomUUID(), sizeBytes: copy.length },
    original: { width: 1280, height: 720, fps: 15 },
  });
  await sendBytes(String(started.uploadUrl), copy);
  return { id, sendOriginal: () => sendBytes(uploadUrl, original) };
}

test('close-ups come from the copy, again from the original, reach the buyer and go with the clip', async () => {
  const { id, sendOriginal } = await listFromCopy(await redRider(540));
  const listed = await offerOf(id);
  expect(listed.closeUp?.videoUrl).toContain('/close-up/copy/');
  expect(listed.closeUp?.shots).toHaveLength(2);
  expect((await redIn(listed.thumbUrl)).height).toBeCloseTo(0.5, 1);
  expect((await redIn(String(listed.closeUp?.frameUrl))).height).toBeLessThan(0.12);

  await sendOriginal();
  const verified = await offerOf(id);
  expect(verified.thumbUrl).toContain('/close-up/original/');
  expect(find).toHaveBeenCalledOnce();
  expect((await filesOf(id)).filter((key) => key.includes('/copy/'))).toEqual([]);
  expect(await server.ctx.db.select().from(clipRiders).where(eq(clipRiders.clipId, id))).toMatchObject([
    { work: 'done', rideStartsS: [0.5, 2.6] },
  ]);

  await buyClips(surfer, verified);
  const [bought] = (await surfer.api.purchases.myClips({})).items;
  expect((await redIn(String(bought?.thumbUrl))).height).toBeGreaterThan(0.3);
  await server.ctx.db.transaction((tx) => removeClip(server.ctx, tx, id));
  await server.idle();
  expect(await filesOf(id)).toEqual([]);
});

test('a rider too distant for the copy is looked for again in the original', async () => {
  find.mockResolvedValueOnce(redRiderTrack());
  const { id, sendOriginal } = await listFromCopy(await redRider(540));
  expect((await offerOf(id)).closeUp).toBeNull();
  await sendOriginal();
  expect((await offerOf(id)).closeUp?.videoUrl).toContain('/close-up/original/');
});

test('the close-ups of a copy that proves unlike its original are not kept', async () => {
  const { id, sendOriginal } = await listFromCopy(await sampleVideo({ seconds: 4 }));
  expect((await offerOf(id)).closeUp).not.toBeNull();
  find.mockResolvedValue(redRiderTrack());
  await sendOriginal();
  const offer = await offerOf(id);
  expect(offer).toMatchObject({ buyable: true, closeUp: null });
  expect((await fetch(offer.thumbUrl)).status).toBe(200);
  expect(await filesOf(id)).toEqual([]);
});

test('a clip is on sale while it is tracked, and stays so with whole frames when that runs out of time', async () => {
  const search = Promise.withResolvers<Riders>();
  find.mockReturnValue(search.promise);
  const { id } = await publish();
  await vi.waitUntil(() => find.mock.calls.length > 0, 60_000);
  expect(await surfer.api.matches.offer({ id })).toMatchObject({ buyable: true, closeUp: null });
  search.reject(new DOMException('Too slow', 'TimeoutError'));
  expect(await offerOf(id)).toMatchObject({ buyable: true, closeUp: null });
  expect(find).toHaveBeenCalledOnce();
});

test('close-ups outwait a full disk, however long it lasts', async () => {
  find.mockRejectedValue(new MachineFault('no_room', 'No space left on device'));
  const { id } = await publish();
  expect((await offerOf(id)).closeUp).toBeNull();
  await server.runJob(catchUp, {});
  await server.idle();
  expect(await server.ctx.db.select().from(clipRiders).where(eq(clipRiders.clipId, id))).toMatchObject([
    { work: 'stored', cutFrom: null },
  ]);
  find.mockResolvedValue(redRiderTrack([1, 2]));
  await server.runJob(catchUp, {});
  expect((await offerOf(id)).closeUp).not.toBeNull();
});

test('a doubtful ride keeps the whole frame', async () => {
  const track = redRiderTrack([0.5, 3]);
  find.mockResolvedValue({ ...track, rides: track.rides.map((ride) => ({ ...ride, confidence: 0.3 })) });
  expect((await offerOf((await publish()).id)).closeUp).toBeNull();
});

test('stored clips are done newest first, once the models are there', async () => {
  available.mockReturnValue(false);
  const [older, newer] = [await publish('2026-05-01T00:00:00Z'), await publish('2026-06-01T00:00:00Z')];
  // As if an earlier version had stored it.
  await server.ctx.db.delete(clipRiders).where(eq(clipRiders.clipId, newer.id));
  expect((await offerOf(older.id)).closeUp).toBeNull();

  available.mockReturnValue(true);
  find.mockResolvedValueOnce(redRiderTrack([1, 2])).mockResolvedValueOnce(redRiderTrack());
  await server.runJob(catchUp, { atStart: true });
  expect((await offerOf(newer.id)).closeUp).not.toBeNull();
  expect((await offerOf(older.id)).closeUp).toBeNull();
  expect(find).toHaveBeenCalledTimes(2);
});
