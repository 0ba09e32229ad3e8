import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, plusMs } from '@surf/core/common';
import type { Match } from '@surf/core/matches';
import type { Riders } from '@surf/core/riders';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../test/actions.ts';
import { copyClip } from '../../../test/clip-copies.ts';
import { addWaves, dress } from '../../../test/ranking.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { generateVideo } from '../../../test/videos.ts';
import { clipListed } from '../clips/index.ts';
import { waves, wavesChanged } from '../waves/index.ts';
import { yourClips } from './standings.ts';
import { appearances } from './tables.ts';

let server: TestServer;
let filmer: Person, surfer: Person;
let spotId: string, sourceId: string, sessionId: string;
let dawn = new Date('2025-03-01T06:00:00+09:00');

const at = (seconds: number): Date => plusMs(dawn, seconds * 1000);
const surf = async (who: Person) =>
  (await logSession(who, spotId, dawn.toISOString(), plusMs(dawn, 2 * HOUR_MS).toISOString())).id;
const film = (...starts: number[]) =>
  copyClip(
    server,
    sourceId,
    starts.map((seconds) => ({ recordedStart: at(seconds) })),
  );
const list = async (who = surfer) => (await who.api.matches.list({})).items;
const ids = (items: { id: string }[]) => items.map(({ id }) => id);
const withReason = (items: Match[], reason: Match['reason']) =>
  ids(items.filter((item) => item.reason === reason));
const mark = (clip: { id: string }, verdict: Match['verdict']) =>
  surfer.api.matches.judge({ clipIds: [clip.id], verdict });
async function nextMorning(): Promise<void> {
  dawn = plusMs(dawn, DAY_MS);
  sessionId = await surf(surfer);
}

beforeAll(async () => {
  server = await startServer();
  spotId = (await server.spot()).id;
  filmer = await server.person();
  sourceId = (await publishClip(filmer, { spotId, recordedStart: '2024-01-01T00:00:00Z' })).id;
});
afterAll(() => server.stop());
beforeEach(async () => {
  surfer = await server.person();
  await nextMorning();
});

test("clips that begin with the surfer's waves come first, for that surfer alone, and a notice counts them", async () => {
  const other = await server.person();
  await surf(other);
  await server.idle();
  const filmed = await film(100, 400, 999, 1500, 2599, 3300, 4000);
  const own = [filmed[2], filmed[4], filmed[6]];
  const [first] = await addWaves(server.ctx.db, surfer.id, sessionId, [1000, 2000, 2600, 4001].map(at));
  await server.ctx.emit(server.ctx.db, clipListed, filmed[0]);

  const items = await list();
  expect(ids(items.slice(0, 3)).sort()).toEqual(ids(own).sort());
  expect(items.map(({ reason }) => reason)).toEqual(['wave', 'wave', 'wave', null, null, null, null]);
  expect(await yourClips(server.ctx, surfer.id, sessionId)).toContainEqual(
    expect.objectContaining({ id: own[0].id, waveStartAt: at(1000).toISOString() }),
  );
  expect(withReason(await list(other), null)).toEqual(ids(filmed));
  const titles = async () => (await surfer.api.notifications.list({})).items.map(({ title }) => title);
  await vi.waitFor(async () => expect(await titles()).toContain('3 clips match your waves'), {
    timeout: 30_000,
  });

  const { version } = await surfer.api.matches.version();
  await server.ctx.db.update(waves).set({ struckOut: true }).where(eq(waves.id, first.id));
  await server.ctx.emit(server.ctx.db, wavesChanged, { userId: surfer.id, sessionId });
  await server.idle();
  expect(withReason(await list(), 'wave')).toHaveLength(2);
  expect((await titles()).filter((title) => title.includes('waves'))).toEqual(['2 clips match your waves']);
  expect((await surfer.api.matches.version()).version).not.toBe(version);
});

test('a notice of new clips names their session and their batch', async () => {
  await server.idle();
  const [old] = await film(100);
  const [fresh] = await copyClip(server, sourceId, [{ recordedStart: at(200), outingId: randomUUID() }]);
  await server.ctx.emit(server.ctx.db, clipListed, fresh);
  await server.idle();
  const batchOf = async ({ id }: { id: string }) => (await list()).find((item) => item.id === id)?.batch;
  expect((await surfer.api.notifications.list({})).items).toMatchObject([
    { path: `/clips?session=${sessionId}&new=${await batchOf(fresh)}` },
  ]);
  expect(await batchOf(old)).not.toBe(await batchOf(fresh));
});

test('pages follow on from the first, whatever is marked, bought or published between them', async () => {
  const buyer = await server.person();
  const filmed = await film(...Array.from({ length: 14 }, (_, n) => 100 * n));
  await dress(server.ctx.db, filmed, (n) => (n % 4 === 1 ? 'red' : n % 4 === 2 ? 'blue' : 'black'));
  const everyPage = async (between: (() => Promise<unknown>)[]) => {
    let page = await surfer.api.matches.list({ limit: 3 });
    const items = [...page.items];
    while (page.nextCursor) {
      await between.shift()?.();
      items.push(...(page = await surfer.api.matches.list({ limit: 3, cursor: page.nextCursor })).items);
    }
    return ids(items);
  };
  expect(await everyPage([() => mark(filmed[13], 'me')])).toEqual(ids(filmed));

  const ranked = ids(await list());
  expect(ranked.slice(0, 4).sort()).toEqual(ids([13, 1, 5, 9].map((n) => filmed[n])).sort());
  const late: string[] = [];
  const paged = await everyPage([
    () => mark(filmed[13], 'not_me'),
    () => mark(filmed[10], 'me'),
    () => buyClips(buyer, filmed[0]),
    async () => late.push(...ids(await film(50, 60, 70))),
  ]);
  expect(paged).toEqual([...ranked, ...late]);
  expect(ids((await surfer.api.matches.standings({ id: sessionId })).items)).toEqual(ids(await list()));
});

test('an earlier purchase seeds the next session, and one buyer does not sink a clip of two rides', async () => {
  const buyer = await server.person();
  const [bought] = await film(100);
  await dress(server.ctx.db, [bought], () => 'red');
  await buyClips(surfer, bought);
  await nextMorning();
  const filmed = await film(100, 200, 300, 400);
  await dress(server.ctx.db, filmed, (n) => (n === 3 ? 'red' : 'black'));
  const rides = [0, 1].map((startS) => ({ startS, endS: startS + 1, x: null, appearance: null }));
  await server.ctx.db.update(appearances).set({ rides }).where(eq(appearances.clipId, filmed[1].id));
  await buyClips(buyer, filmed[0], filmed[1]);
  expect((await list()).slice(0, 4)).toMatchObject([
    { id: filmed[3].id, reason: 'likeness' },
    { id: filmed[1].id, unlikely: false },
    { id: filmed[2].id, reason: null },
    { id: filmed[0].id, unlikelyBecause: 'sold' },
  ]);
});

test('riders are described from the footage, by their kit and not by the water or the head', async () => {
  const box = { x: 0.45, y: 0.3, w: 0.1, h: 0.4 };
  const riders: Riders = {
    rides: [{ startS: 0, endS: 1.9, bestS: 1, confidence: 0.9 }],
    boxes: Array.from({ length: 3 }, (_, n) => ({ t: 0.4 + n / 2, ...box })),
    others: [],
  };
  server.ctx.riders = { ...server.ctx.riders, available: () => true, find: async () => riders };
  const takes = [
    { sea: '0x3a7f9a', head: 'tan', suit: '0xc02820', board: 'yellow' },
    { sea: '0x3a7f9a', head: 'tan', suit: '0x141618', board: 'white' },
    { sea: '0x56785a', head: 'blue', suit: '0xb82a24', board: 'yellow' },
  ];
  const published = [];
  for (const [n, { sea, head, suit, board }] of takes.entries()) {
    const parts = [`154:54:12:12:${head}`, `150:68:20:54:${suit}`, `120:122:80:9:${board}`];
    const picture = [
      `color=${sea}:size=320x180:rate=10:duration=2`,
      ...parts.map((part) => `drawbox=${part}:fill`),
    ];
    const file = await generateVideo(`rider-${n}.mp4`, [
      '-f',
      'lavfi',
      '-i',
      picture.join(),
      '-pix_fmt',
      'yuv420p',
    ]);
    published.push(await publishClip(filmer, { spotId, recordedStart: at(100 * n).toISOString(), file }));
  }
  await server.idle();
  await mark(published[0], 'me');
  const items = await list();
  expect(items).toMatchObject([
    { id: published[0].id, colours: { wetsuit: ['red'], board: ['yellow'] } },
    { id: published[2].id, reason: 'likeness' },
    { id: published[1].id, reason: null, colours: { wetsuit: ['black'], board: ['white'] } },
  ]);
  expect(JSON.stringify(items)).not.toMatch(/appearance|body/);
}, 120_000);
