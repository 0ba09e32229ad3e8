import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, plusMs, toWallClock } from '@surf/core/common';
import { readFootage } from '@surf/core/footage';
import { correctedWith } from '@surf/core/outings';
import { instantOf, moveClips, outingsOnCard } from '@surf/core/uploads';
import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { logSession, openCheckout, publishClip } from '../../../test/actions.ts';
import { datedAvi, goProClip } from '../../../test/camera-files.ts';
import { startServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { bytesOf } from '../../services/video/index.ts';
import { announceToSession } from '../matches/new-clips.ts';
import { spots } from '../spots/index.ts';

let server, filmer, spot, nextDoor, bali;

beforeAll(async () => {
  server = await startServer();
  [spot, nextDoor] = [await server.spot(), await server.spot('jp-kanagawa-tsujido')];
  const abroad = { id: randomUUID(), slug: 'id-bali', countryCode: 'ID', lat: -8.7, lon: 115.2 };
  [bali] = await server.ctx.db
    .insert(spots)
    .values({ ...spot, ...abroad, timeZone: 'Asia/Makassar' })
    .returning();
});
afterAll(() => server.stop());
beforeEach(async () => void (filmer = await server.person()));

const at = (time, day = 1) => new Date(`2026-07-0${day}T${time}+09:00`).toISOString();
const begin = (recordedStart, more = {}) =>
  filmer.api.clips.create({
    id: randomUUID(),
    spotId: spot.id,
    recordedStart,
    priceJpy: 500,
    fileName: 'a.mp4',
    sizeBytes: 9,
    ...more,
  });
const publish = (recordedStart, more = {}) =>
  publishClip(filmer, { spotId: spot.id, recordedStart, ...more });
const now = (clips, field) =>
  Promise.all(clips.map(async ({ id }) => (await filmer.api.clips.get({ id }))[field]));
const read = async (file, name) => readFootage(await bytesOf(file), name);
async function cardOf({ outingId }) {
  const token = (await filmer.api.sharing.open({ id: outingId })).url.split('/').at(-1);
  return async () => (await server.anonymous.sharing.clips({ token })).items.map(({ id }) => id);
}

describe('an outing', () => {
  test('takes a second upload, loses a clip moved to another spot, and follows all of its clips', async () => {
    const first = await publish(at('07:00'), { camera: { id: randomUUID() }, timeSource: 'guess' });
    const card = await cardOf(first);
    const later = await publish(at('09:00'), {
      camera: { id: randomUUID(), name: 'DJI' },
      timeSource: 'guess',
    });
    expect(await card()).toEqual([first.id, later.id]);

    const left = await filmer.api.clips.update({ id: first.id, spotId: nextDoor.id });
    expect(left.outingId).not.toBe(first.outingId);
    expect(await card()).toEqual([later.id]);
    expect(await filmer.api.outings.get({ id: first.outingId })).toMatchObject({ spotId: spot.id });

    await filmer.api.clips.update({ id: later.id, spotId: bali.id });
    expect(await card()).toEqual([later.id]);
    expect(await filmer.api.outings.get({ id: first.outingId })).toMatchObject({ spotId: bali.id });
    expect((await filmer.api.outings.clips({ id: first.outingId })).items).toMatchObject([
      { cameraName: 'DJI' },
    ]);
  });

  test('that turns out to be part of another keeps its id and its card, and is not announced again', async () => {
    const surfer = await server.person();
    const session = await logSession(surfer, spot.id, at('10:30', 2), at('11:30', 2));
    const [early, late] = [await publish(at('06:00', 2)), await publish(at('11:00', 2))];
    const cards = [await cardOf(early), await cardOf(late)];
    await server.idle();
    const between = await publish(at('08:30', 2));
    for (const card of cards) expect(await card()).toEqual([early.id, between.id, late.id]);
    expect(await filmer.api.outings.get({ id: late.outingId })).toMatchObject({
      id: early.outingId,
      clipCount: 3,
    });
    await server.runJob(announceToSession, { sessionId: session.id });
    expect((await surfer.api.notifications.list({})).items).toHaveLength(1);

    await filmer.api.sharing.set({ id: early.outingId, enabled: false });
    for (const card of cards) await expect(card()).rejects.toMatchObject({ status: 404 });
  });

  test('that a script names holds its clips at one spot, on one camera, whoever else uses the id', async () => {
    const outingId = randomUUID();
    const clips = [
      await begin(at('07:00'), { outingId }),
      await begin(at('17:00'), { outingId }),
      await begin(at('07:30')),
    ];
    expect(new Set(clips.map((clip) => `${clip.outingId} ${clip.cameraId}`)).size).toBe(1);
    expect((await begin(at('07:10'), { outingId, spotId: nextDoor.id })).outingId).not.toBe(outingId);
    filmer = await server.person();
    await begin(at('07:00'), { outingId, spotId: bali.id });
    expect(await filmer.api.outings.get({ id: outingId })).toMatchObject({ spotId: bali.id, clipCount: 1 });
  });
});

describe('a correction', () => {
  test('covers its camera in every outing, and leaves other cameras and proven times', async () => {
    const [dji, goPro] = [{ id: randomUUID() }, { id: randomUUID() }];
    const guess = (camera) => ({ camera, timeSource: 'guess' });
    const file = await goProClip(new Date(at('08:05')), spot);
    const clips = [
      await begin(at('08:00'), guess(dji)),
      await begin(at('09:00', 2), guess(dji)),
      await begin(at('07:20'), guess(goPro)),
      await publish(at('08:05'), { ...guess(goPro), file }),
    ];
    const correct = ({ id }, time) =>
      filmer.api.clips.correctCamera({ id, wallClock: `2026-07-01T${time}:00` });
    await correct(clips[0], '07:00');
    await correct(clips[0], '07:00');
    await correct(clips[2], '07:25');
    expect(await now(clips, 'recordedStart')).toEqual([
      at('07:00'),
      at('08:00', 2),
      at('07:25'),
      at('08:05'),
    ]);
    await correct(clips[3], '08:30');
    expect(await now(clips.slice(2), 'recordedStart')).toEqual([at('07:25'), at('08:30')]);
  });

  test('made before the server finds proof of another time holds that clip', async () => {
    const file = await goProClip(new Date(at('08:05')), spot);
    expect(await publish(at('07:05'), { file, timeSource: 'corrected' })).toMatchObject({
      hold: 'time_differs',
    });
  });

  test.each(['edit', 'correctCamera'])('by %s keeps the spacing that only the files know', async (route) => {
    const clips = [];
    for (const [index, time] of ['07:00', '07:45', '09:30'].entries()) {
      const file = await datedAvi(`Sat Jan 01 ${time}:00 2000`);
      clips.push(
        await publish(plusMs(at('20:00', 5), index * 1000).toISOString(), { file, timeSource: 'unknown' }),
      );
    }
    const [{ id }] = clips;
    const time = { kind: 'move', clipId: id, recordedStart: at('06:00') };
    await filmer.api.clips[route](
      route === 'edit'
        ? { ids: clips.map((clip) => clip.id), time }
        : { id, wallClock: '2026-07-01T06:00:00' },
    );
    expect(await now(clips, 'recordedStart')).toEqual([at('06:00'), at('06:45'), at('08:30')]);
    expect(await now(clips, 'state')).toEqual(['published', 'published', 'published']);
  });
});

test('a clock with no zone is read again in the zone of a new spot, and an instant is not', async () => {
  const clips = [
    await begin(at('07:00'), { timeSource: 'guess', localTime: true }),
    await begin(at('07:00')),
  ];
  await filmer.api.clips.edit({ ids: clips.map(({ id }) => id), spotId: bali.id });
  expect(await now(clips, 'recordedStart')).toEqual([at('08:00'), at('07:00')]);
  const toJava = await server.command('spots move <slug>', { slug: bali.slug, lat: -8.2, lon: 111.1 });
  expect(toJava.failed).toBeFalsy();
  expect(await now(clips, 'recordedStart')).toEqual([at('09:00'), at('07:00')]);
});

test('a clip dated in the future waits for its time, and none can be moved there', async () => {
  const ahead = plusMs(new Date(), 180 * DAY_MS).toISOString();
  const clip = await publish(ahead);
  expect(clip).toMatchObject({ state: 'processing', hold: 'time_future' });
  await expect(openCheckout(await server.person(), clip)).rejects.toThrow();
  const set = (time) => filmer.api.clips.update({ id: clip.id, time });
  await expect(set({ kind: 'keep' })).rejects.toMatchObject({ code: 'time_in_future' });
  const move = { kind: 'move', clipId: clip.id };
  expect(await set({ ...move, recordedStart: at('07:00') })).toMatchObject({
    state: 'published',
    hold: null,
  });
  await expect(set({ ...move, recordedStart: ahead })).rejects.toMatchObject({ code: 'time_in_future' });
});

describe('the device', () => {
  test.each(['GPS5', 'GPS9'])('reads the place and time in a GoPro’s %s, given a fix', async (kind) => {
    const start = new Date(at('07:12'));
    const footage = await read(await goProClip(start, spot, { kind }), 'GX010001.MP4');
    expect(footage).toMatchObject({ recordedStart: at('07:12'), timeTrusted: true });
    expect([footage.location.lat, footage.location.lon]).toEqual([
      expect.closeTo(spot.lat),
      expect.closeTo(spot.lon),
    ]);
    const unfixed = await read(await goProClip(start, spot, { kind, fix: 0 }), 'GX010001.MP4');
    expect(unfixed).toMatchObject({ location: null, timeTrusted: false });
  });

  test.each(['Wed Jul 01 19:05:00 2026', '2026:07:01 19:05:00', '2026/ 7/ 1  7:05PM'])(
    'reads an AVI dated %s',
    async (date) => {
      expect((await read(await datedAvi(date), 'MVI_0001.AVI')).wallClock).toBe('2026-07-01T19:05:00');
    },
  );

  test('tells cameras apart by their tags, or else by how they name files', async () => {
    const keyOf = async (name, tags) => (await read(await sampleVideo({ tags }), name)).camera?.key;
    const same = [
      [await keyOf('GX010001.MP4'), await keyOf('GH020007.MP4')],
      [await keyOf('DJI_0001.MP4'), await keyOf('DJI_20260701070000_0002_D.MP4')],
      [await keyOf('C0001.MP4'), await keyOf('c0002.mp4')],
      [await keyOf('C0001.MP4', { model: 'A' }), await keyOf('sunrise.mp4', { model: 'A' })],
      [await keyOf('sunrise.mp4'), await keyOf('big set.mp4')],
    ];
    for (const [one, other] of same) expect(one).toBe(other);
    expect(new Set(same.flat()).size).toBe(same.length);
  });
});

test('on any mix of cameras, clock errors and upload orders, one correction each leaves every clip right', async () => {
  const zone = spot.timeZone;
  const camera = fc.record({
    errorMs: fc.oneof(
      fc.constantFrom(0, HOUR_MS, -9 * HOUR_MS, 9 * HOUR_MS, -3650 * DAY_MS),
      fc.integer({ min: -2000, max: 2000 }).map((minutes) => minutes * MINUTE_MS),
    ),
    zoneless: fc.boolean(),
    correctedInReview: fc.boolean(),
  });
  const shot = fc.record({
    camera: fc.nat(),
    minute: fc.nat(1500),
    spot: fc.constantFrom(spot, nextDoor),
    proven: fc.constantFrom(false, false, true),
    turn: fc.nat(),
  });
  const cards = fc.tuple(
    fc.array(camera, { minLength: 1, maxLength: 3 }),
    fc.array(shot, { minLength: 4, maxLength: 9 }),
  );
  const partition = (groups) => groups.map((group) => group.map(({ id }) => id).sort()).sort();

  await fc.assert(
    fc.asyncProperty(cards, async ([kinds, shots]) => {
      filmer = await server.person();
      const cameras = kinds.map((kind) => ({ ...kind, id: randomUUID() }));
      const card = shots.map(({ camera: index, minute, ...clip }) => {
        const { id: cameraId, errorMs, zoneless } = cameras[index % cameras.length];
        const truth = plusMs(at('05:00'), minute * MINUTE_MS);
        const clock = plusMs(truth, errorMs);
        const stamp = clip.proven
          ? truth.toISOString()
          : zoneless
            ? toWallClock(clock, zone)
            : clock.toISOString();
        const shared = { fileName: 'a.mp4', own: {}, timeZone: zone, durationS: 3, placeholder: false };
        return { ...clip, ...shared, id: randomUUID(), cameraId, truth, stamp };
      });
      card.sort((a, b) => a.turn - b.turn);
      const pickedFrom = (inReview) =>
        cameras
          .filter(({ correctedInReview }) => correctedInReview === inReview)
          .flatMap(({ id }) => card.findLast((clip) => clip.cameraId === id && !clip.proven) ?? []);

      for (const picked of pickedFrom(true)) {
        const really = { clipId: picked.id, wallClock: toWallClock(picked.truth, zone) };
        const stamps = moveClips(correctedWith(picked, card), really);
        for (const clip of card) clip.stamp = stamps.get(clip.id) ?? clip.stamp;
      }
      for (const { id, stamp, cameraId, proven, spot } of card) {
        const details = {
          id,
          spotId: spot.id,
          camera: { id: cameraId },
          timeSource: proven ? 'file' : 'guess',
        };
        await begin(instantOf(stamp, zone).toISOString(), details);
      }
      for (const { id, truth } of pickedFrom(false))
        await filmer.api.clips.correctCamera({ id, wallClock: toWallClock(truth, zone) });

      const { items } = await filmer.api.clips.list({});
      expect(new Map(items.map((clip) => [clip.id, clip.recordedStart]))).toEqual(
        new Map(card.map((clip) => [clip.id, clip.truth.toISOString()])),
      );
      const onDevice = outingsOnCard(
        card.map((clip) => ({ ...clip, stamp: clip.truth.toISOString() })),
        zone,
      );
      expect(partition([...Map.groupBy(items, (clip) => clip.outingId).values()])).toEqual(
        partition(onDevice.map(({ clips }) => clips)),
      );
    }),
    { seed: 1, numRuns: 40, endOnFailure: true },
  );
  expect((await server.command('audit')).failed).toBeFalsy();
}, 120_000);
