import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MAX_TRACK_BYTES, toGpx } from '@surf/core/waves';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../test/actions.ts';
import { startServer } from '../../../test/server.ts';
import { importSurf, sendTrack, shortSurf, toFit } from '../../../test/tracks.ts';
import { forecastsUpdated } from '../forecasts/index.ts';
import { forecasts } from '../forecasts/tables.ts';
import { tracks, waves } from './tables.ts';

const at = (time: string) => `2027-01-06T${time}:00.000Z`;
const START = at('01:00');

let server, spot, surfer;
beforeAll(async () => {
  server = await startServer();
  server.clock.set(at('03:00'));
  spot = await server.spot();
});
afterAll(() => server.stop());
beforeEach(async () => {
  surfer = await server.person();
});

const sessions = async () => (await surfer.api.sessions.list({})).items;
const stored = async () => [
  await server.ctx.db.$count(tracks, eq(tracks.userId, surfer.id)),
  await server.ctx.db.$count(waves, eq(waves.userId, surfer.id)),
];

test('a track makes its session, and importing it again in any format changes nothing', async () => {
  const [first, racing] = await Promise.all([
    importSurf(surfer, spot, START),
    importSurf(surfer, spot, START),
  ]);
  expect(racing).toEqual(first);
  expect(first.waves.map(({ startAt }) => startAt.slice(11, 19))).toEqual([
    '01:02:00',
    '01:06:40',
    '01:11:40',
    '01:16:40',
  ]);
  await surfer.api.waves.strike({ id: first.waves[0].id, struckOut: true });
  const before = await surfer.api.log.session({ id: first.sessionId });

  const again = await (await sendTrack(surfer, gzipSync(toFit(shortSurf(spot, START))))).json();
  expect(again.sessionId).toBe(first.sessionId);
  expect(await surfer.api.log.session({ id: first.sessionId })).toEqual(before);
  expect(await sessions()).toMatchObject([
    { spotId: spot.id, startAt: START, endAt: at('01:20'), source: 'watch' },
  ]);

  const ridden = first.waves.slice(1);
  const totals = {
    count: 3,
    longestM: Math.max(...ridden.map(({ distanceM }) => distanceM)),
    topSpeedKmh: Math.max(...ridden.map(({ topSpeedKmh }) => topSpeedKmh)),
  };
  expect(before.waveTotals).toEqual(totals);
  expect((await surfer.api.log.year({ year: 2027 })).waveTotals).toEqual(totals);
  expect((await surfer.api.log.year({ year: 2026 })).waveTotals).toBeNull();
  expect((await surfer.api.log.csv()).csv).toContain(',Watch,,3\r\n');
});

test('a track joins the session logged at its time and place, which grows to hold it', async () => {
  const elsewhere = await logSession(surfer, (await server.spot('us-pipeline')).id, at('00:30'), at('02:00'));
  const logged = await logSession(surfer, spot.id, at('01:10'), at('02:30'));
  await surfer.api.sessions.edit({ id: logged.id, note: 'Glassy' });
  expect((await importSurf(surfer, spot, START)).sessionId).toBe(logged.id);
  expect((await importSurf(surfer, spot, at('02:00'))).sessionId).toBe(logged.id);
  expect(await sessions()).toMatchObject([{ startAt: START, endAt: at('02:30'), note: 'Glassy' }, elsewhere]);
  expect((await surfer.api.log.session({ id: logged.id })).waveTotals.count).toBe(8);
});

test("each wave shows its clip, and only a bought or marked one becomes the session's picture", async () => {
  const { sessionId: id, waves: found } = await importSurf(surfer, spot, at('00:00'));
  const clip = await publishClip(await server.person(), { spotId: spot.id, recordedStart: found[1].startAt });
  const page = await surfer.api.log.session({ id });
  expect(page.waves.map((wave) => wave.clip?.id)).toEqual([undefined, clip.id, undefined, undefined]);
  expect(page).toMatchObject({ clipCount: 1, clips: [] });
  await buyClips(surfer, clip);
  const bought = { id: clip.id, bought: true, thumbUrl: expect.stringContaining('/covers/') };
  expect(await surfer.api.log.session({ id })).toMatchObject({
    clips: [bought],
    waves: [{}, { clip: bought }, {}, {}],
  });
});

test('an open check-in that holds the track stays open', async () => {
  const open = await surfer.api.sessions.checkIn({
    id: randomUUID(),
    spotId: spot.id,
    lat: spot.lat,
    lon: spot.lon,
    at: at('00:50'),
  });
  await importSurf(surfer, spot, START);
  expect(await sessions()).toEqual([open]);
});

test('a refusal names its cause and stores nothing', async () => {
  const refusal = async (file, id?) => (await sendTrack(surfer, file, id)).json();
  const othersId = randomUUID();
  await importSurf(await server.person(), spot, START, othersId);
  expect(await refusal(toGpx(shortSurf({ lat: 10, lon: -30 }, START)))).toMatchObject({
    code: 'no_spot_nearby',
    lat: expect.closeTo(10),
    lon: expect.closeTo(-30),
  });
  expect(await refusal(toGpx(shortSurf(spot, at('05:00'))))).toMatchObject({ code: 'time_in_future' });
  expect(await refusal(toGpx(shortSurf(spot, START)), othersId)).toMatchObject({ code: 'id_taken' });
  expect(await refusal(gzipSync(Buffer.alloc(MAX_TRACK_BYTES + 1)))).toMatchObject({
    status: 413,
    code: 'track_too_large',
  });
  const { uploadUrl } = await surfer.api.waves.startImport({ id: randomUUID() });
  expect((await fetch(uploadUrl.replace(surfer.id, othersId), { method: 'PUT', body: '' })).status).toBe(403);
  expect([await sessions(), await stored()]).toEqual([[], [0, 0]]);
});

test('a track is exported, and is deleted by itself, with its session and with its account', async () => {
  const id = randomUUID();
  const { sessionId } = await importSurf(surfer, spot, START, id);
  const { data } = await surfer.api.profile.exportData();
  expect(data.waves).toHaveLength(4);
  expect(data.tracks[0].path[0]).toEqual([0, expect.closeTo(spot.lat, 3), expect.closeTo(spot.lon, 3)]);
  for (const remove of [
    () => surfer.api.waves.removeTrack({ id }),
    () => surfer.api.sessions.remove({ id: sessionId }),
    () => surfer.api.profile.deleteAccount(),
  ]) {
    await importSurf(surfer, spot, START);
    expect(await stored()).toEqual([1, 4]);
    await remove();
    expect(await stored()).toEqual([0, 0]);
  }
});

test('a session keeps the wind of its hour after the forecast has moved on, and never shows the sample', async () => {
  const { id } = await logSession(surfer, spot.id, at('00:30'), at('02:00'));
  const wind = async () => (await surfer.api.log.session({ id })).wind;
  async function publish(issuedAt, speeds) {
    const { db } = server.ctx;
    const readings = Object.entries(speeds).map(([time, wind_speed]) => ({
      time: at(time),
      wind_speed,
      wind_from_direction: 20,
    }));
    await db.delete(forecasts).where(eq(forecasts.origin, 'met-norway'));
    await db
      .insert(forecasts)
      .values({ spotId: spot.id, origin: 'met-norway', issuedAt: new Date(at(issuedAt)), readings });
    await server.ctx.emit(db, forecastsUpdated, null);
  }
  await publish('00:00', { '09:00': 9 });
  expect(await wind()).toBeNull();
  await publish('00:10', { '00:00': 1, '01:00': 2, '02:00': 3 });
  await publish('00:50', { '01:00': 5, '02:00': 6 });
  await publish('03:00', { '03:00': 7 });
  expect(await wind()).toEqual({
    at: at('01:00'),
    windKt: expect.closeTo(9.7, 0),
    fromDeg: 20,
    origin: 'met-norway',
  });
});
