import { randomUUID } from 'node:crypto';
import type { OwnClip } from '@surf/core/clips';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buyClips, logSession, openCheckout, publishClip } from '../../../test/actions.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { clips } from '../clips/index.ts';
import { getBoughtClip } from '../purchases/index.ts';

let server: TestServer;
let spotId: string;

beforeAll(async () => {
  server = await startServer();
  spotId = (await server.spot()).id;
});
afterAll(() => server.stop());

const at = (day: number, time: string): string => new Date(`2026-07-0${day}T${time}+09:00`).toISOString();

async function surferOut(day: number, from: string, to: string): Promise<Person> {
  const surfer = await server.person();
  await logSession(surfer, spotId, at(day, from), at(day, to));
  return surfer;
}

const begin = (filmer: Person, recordedStart: string): Promise<OwnClip> =>
  filmer.api.clips.create({
    id: randomUUID(),
    spotId,
    recordedStart,
    priceJpy: 1000,
    fileName: 'a.mp4',
    sizeBytes: 9,
  });

test('one correction moves a published outing nine hours, once, onto the surfers who were there', async () => {
  const filmer = await server.person();
  const surfer = await surferOut(1, '07:00', '09:00');
  await surferOut(1, '07:00', '09:00');
  await surferOut(1, '07:00', '07:40');
  const first = await publishClip(filmer, { spotId, recordedStart: at(1, '16:42') });
  const second = await publishClip(filmer, { spotId, recordedStart: at(1, '17:30') });
  const ids = [first.id, second.id];
  expect(await filmer.api.outings.get({ id: first.outingId })).toMatchObject({ clipCount: 2, surfers: null });

  const time = { kind: 'move', clipId: first.id, recordedStart: at(1, '07:42') } as const;
  await filmer.api.clips.edit({ ids, time, priceJpy: 2000 });
  await filmer.api.clips.edit({ ids, time, priceJpy: 2000 });
  expect((await surfer.api.matches.list({})).items.map((clip) => clip.id)).toEqual(ids);

  await buyClips(surfer, { id: first.id, priceJpy: 2000 });
  const outing = await filmer.api.outings.get({ id: first.outingId });
  expect(outing).toMatchObject({ startAt: at(1, '07:42'), endAt: at(1, '08:30:03'), surfers: 3, sales: 1 });
  expect(outing.thumbUrls).toHaveLength(2);
  expect([1500, 1700]).toContain(outing.earnedJpy);
  const page = await filmer.api.outings.clips({ id: outing.id, limit: 1 });
  expect(page.items).toMatchObject([{ id: first.id, surfers: 3, sales: 1 }]);
  const rest = await filmer.api.outings.clips({ id: outing.id, cursor: String(page.nextCursor) });
  expect(rest.items).toMatchObject([{ id: second.id, surfers: null, sales: 0, earnedJpy: 0 }]);

  await filmer.api.clips.edit({ ids, state: 'withdrawn' });
  expect((await surfer.api.matches.list({})).items).toEqual([]);
  await filmer.api.clips.edit({ ids: [second.id], state: 'published' });
  expect((await filmer.api.outings.get({ id: outing.id })).counts).toMatchObject({
    published: 1,
    withdrawn: 1,
  });
});

test('outings are paged newest first, and are nobody else’s to see or change', async () => {
  const [filmer, other] = [await server.person(), await server.person()];
  const morning = await begin(filmer, at(2, '06:00'));
  await begin(filmer, at(2, '08:00'));
  const evening = await begin(filmer, at(2, '17:00'));
  await filmer.api.clips.cancel({ ids: [(await begin(filmer, at(3, '06:00'))).id] });

  const page = await filmer.api.outings.list({ limit: 1 });
  expect(page.items).toMatchObject([{ id: evening.outingId, originalsAwaited: 1, thumbUrls: [] }]);
  expect(await filmer.api.outings.list({ cursor: String(page.nextCursor) })).toMatchObject({
    items: [{ id: morning.outingId, counts: { pending: 2 } }],
    nextCursor: null,
  });

  const own = await begin(other, at(2, '06:00'));
  await expect(other.api.outings.get({ id: morning.outingId })).rejects.toMatchObject({ status: 404 });
  await expect(other.api.outings.clips({ id: morning.outingId })).rejects.toMatchObject({ status: 404 });
  await expect(other.api.clips.edit({ ids: [own.id, morning.id], priceJpy: 300 })).rejects.toMatchObject({
    status: 404,
  });
  expect((await other.api.clips.cancel({ ids: [morning.id] })).items).toEqual([]);
  expect((await other.api.clips.status({ ids: [own.id, morning.id] })).items).toMatchObject([
    { id: own.id, priceJpy: 1000 },
  ]);
  const [unfinished] = (await filmer.api.clips.edit({ ids: [morning.id], state: 'published' })).items;
  expect(unfinished?.state).toBe('uploading');
});

test('surfers out are counted over whole hours and in bands, without the filmer', async () => {
  const filmer = await surferOut(4, '06:00', '10:00');
  const outAt = async (time: string): Promise<number | null> =>
    (await filmer.api.outings.surfersOut({ spotId, from: at(4, time), to: at(4, time) })).surfers;
  // Two extra accounts bring a lone surfer to the floor, and still learn only the hours.
  for (let extra = 0; extra < 2; extra++) await surferOut(4, '05:00', '11:00');
  await surferOut(4, '07:23:41', '08:17:05');
  const times = ['06:59:59', '07:00:00', '07:13:40', '08:27:06', '08:59:59', '09:00:00'];
  expect(await Promise.all(times.map(outAt))).toEqual([null, 3, 3, 3, 3, null]);
  await surferOut(4, '07:00', '07:30');
  expect(await outAt('07:15')).toBe(3);
  await surferOut(4, '07:00', '07:30');
  expect(await outAt('07:15')).toBe(5);

  // Asking while it happens does not show the moment of a check-in either.
  server.clock.set(at(4, '07:59'));
  expect(await outAt('07:15')).toBe(null);
  server.clock.set(null);
});

test('a filmer who leaves takes their unsold clips along; a sold one stays for its buyer, naming nobody', async () => {
  const [filmer, buyer] = [await server.person('Beach camera'), await server.person()];
  const details = {
    file: await sampleVideo(),
    spotId,
    recordedStart: at(5, '07:00'),
    fileName: 'my name.MOV',
  };
  const publish = (): Promise<OwnClip> => publishClip(filmer, details);
  const [sold, unpaid, unsold] = await Promise.all([publish(), publish(), publish()]);
  await buyClips(buyer, sold);
  await openCheckout(buyer, unpaid);

  await filmer.api.profile.deleteAccount();
  await server.idle();
  const kept = await getBoughtClip(server.ctx.db, buyer.id, sold.id);
  expect(kept).toMatchObject({ state: 'withdrawn', fileName: 'clip.mov' });
  const left = await server.ctx.db
    .select()
    .from(clips)
    .where(eq(clips.filmerId, filmer.id))
    .orderBy(clips.state);
  expect(left).toMatchObject([{ id: sold.id }, { id: unpaid.id, state: 'removed', fileName: 'clip.mov' }]);
  const sizes = [sold, unpaid, unsold].map(({ id }) => server.ctx.storage.size(`clips/${id}/master.mp4`));
  expect(await Promise.all(sizes)).toEqual([sold.sizeBytes, null, null]);
});
