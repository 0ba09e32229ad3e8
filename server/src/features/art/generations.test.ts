import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { artistsOf } from '../../../test/art.ts';
import { startServer } from '../../../test/server.ts';
import { users } from '../accounts/index.ts';
import { clipRiders } from '../riders/index.ts';
import { drawArt } from './draw.ts';
import { artGenerations, artTryLedger } from './tables.ts';

let server, clipId, artist;
beforeAll(async () => {
  server = await startServer();
  ({ clipId, artist } = await artistsOf(server));
});
afterAll(() => server.stop());

const useModel = (stylize) => (server.ctx.imageModel = { ...server.ctx.imageModel, stylize });
beforeEach(() => void useModel(async (frame) => frame));
afterEach(async () => {
  server.clock.set(null);
  expect(await mismatches()).toEqual([]);
});

const mismatches = async () => (await server.command('audit')).rows.map(({ mismatch }) => mismatch);
const generate = (person, changes = {}) =>
  person.api.art.generate({ id: randomUUID(), clipId, frameMs: 400, style: 'minimal', ...changes });
const stateOf = async (person, id) => (await person.api.art.generation({ id })).state;
const triesOf = async (person) => (await person.api.accounts.me()).artTries;

/** A generation whose model has started and waits to be let go. */
async function stalled(person) {
  const [started, release] = [Promise.withResolvers(), Promise.withResolvers()];
  useModel(async (frame, _style, _lettering, { onProgress }) => {
    onProgress(0.5);
    started.resolve();
    await release.promise;
    return frame;
  });
  const { id } = await generate(person);
  await started.promise;
  return { id, finish: () => (release.resolve(), server.idle()) };
}

test('one try draws the cropped frame with its lettering, however often the request is sent', async () => {
  const person = await artist(2);
  const stylize = vi.fn(async (frame) => frame);
  useModel(stylize);
  const order = { id: randomUUID(), crop: 'square', lettering: 'ja', style: 'pastel' };
  await Promise.all([generate(person, order), generate(person, order)]);
  await server.idle();
  expect(await generate(person, order)).toMatchObject({ state: 'done', progress: 1 });
  expect(stylize.mock.calls.map((call) => call.slice(1, 3))).toMatchObject([
    ['pastel', { script: 'ja', date: '2025年5月17日' }],
  ]);
  expect(await person.api.studio.get({ id: order.id })).toMatchObject({
    artStyle: 'pastel',
    lettered: true,
    width: 180,
    height: 180,
  });
  expect(await triesOf(person)).toBe(1);
});

test('50 different generations at once on 3 tries yield exactly 3', async () => {
  const person = await artist(3);
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, (_, n) =>
      generate(person, { rider: { x: (n % 10) / 10, y: Math.floor(n / 10) / 10 } }),
    ),
  );
  await server.idle();
  expect(results.filter(({ reason }) => reason?.code === 'no_tries')).toHaveLength(47);
  expect((await person.api.studio.list({})).items).toHaveLength(3);
  expect(await triesOf(person)).toBe(0);
});

test('the same order is charged once, however it is written, and drawn again free after its picture is deleted', async () => {
  const person = await artist(1);
  const order = { crop: 'square', rider: { x: 0.5, y: 0.5 } };
  const again = { crop: 'square_500', frameMs: 401, rider: { x: 0.51, y: 0.5 } };
  const [{ id }, twin] = await Promise.all([generate(person, order), generate(person, order)]);
  await server.idle();
  expect([twin, await generate(person, again)]).toMatchObject([{ id }, { id, state: 'done' }]);
  await expect(generate(person, { ...order, lettering: 'ja' })).rejects.toMatchObject({ code: 'no_tries' });

  await person.api.studio.remove({ id });
  await server.idle();
  expect(await generate(person, order)).toMatchObject({ id });
  await server.idle();
  expect((await person.api.studio.list({})).items).toMatchObject([{ id }]);
  expect(await person.api.art.generations()).toEqual({
    items: [{ id, style: 'minimal', state: 'done', progress: 1 }],
  });
});

test('a crop of the original’s shape zooms in', async () => {
  const { art } = (await artist()).api;
  const size = await art.source({ clipId, frameMs: 400, crop: 'original_0_0_200' });
  expect(size).toMatchObject({ width: 160, height: 90 });
});

test('another order under a used id is refused, and does not deliver the old picture', async () => {
  const person = await artist(2);
  const { id } = await generate(person);
  await expect(generate(person, { id, style: 'pastel' })).rejects.toMatchObject({ code: 'id_taken' });
  await server.idle();
  expect(await triesOf(person)).toBe(1);
});

test('the tracked rider is the default within the crop, and a tap overrides it', async () => {
  const person = await artist(1);
  const boxes = [{ t: 0.4, x: 0.2, y: 0.4, w: 0.1, h: 0.2 }];
  await server.ctx.db
    .insert(clipRiders)
    .values({ clipId, boxes })
    .onConflictDoUpdate({ target: clipRiders.clipId, set: { boxes } });
  const riderIn = async (changes) =>
    (await person.api.art.source({ clipId, frameMs: 400, ...changes })).rider;
  expect(await riderIn({ crop: 'square_0' })).toEqual({ x: expect.closeTo(4 / 9), y: expect.closeTo(0.5) });
  expect([await riderIn({ crop: 'square_1000' }), await riderIn({ frameMs: 0 })]).toEqual([null, null]);

  const stylize = vi.fn(async (frame) => frame);
  useModel(stylize);
  await person.api.art.preview({ clipId, frameMs: 400, style: 'pastel', rider: { x: 0.9, y: 0.1 } });
  await generate(person);
  await server.idle();
  expect(stylize.mock.calls.map((call) => call[3].rider)).toMatchObject([
    { x: 0.9, y: 0.1 },
    { x: expect.closeTo(0.25), size: { h: expect.closeTo(0.2) } },
  ]);
});

test('a preview is free, and small and marked even if the model gives a large, clean picture', async () => {
  useModel(() =>
    sharp({ create: { width: 1600, height: 900, channels: 3, background: '#345' } })
      .jpeg()
      .toBuffer(),
  );
  const { imageUrl } = await (await artist(0)).api.art.preview({ clipId, frameMs: 400, style: 'minimal' });
  const preview = sharp(Buffer.from(imageUrl.split(',')[1], 'base64'));
  expect(await preview.metadata()).toMatchObject({ width: 480, height: 270 });
  expect((await preview.stats()).channels[0].max).toBeGreaterThan(100);
});

test('earned tries go first, and a failure puts the try back where it came from', async () => {
  const person = await artist(1);
  await person.api.art.redeem(
    await person.api.art.testPurchase({ id: randomUUID(), productId: 'art_tries_5' }),
  );
  await generate(person);
  await server.idle();
  expect(await person.api.art.tries()).toMatchObject({ earned: 0, bought: 5 });
  useModel(() => Promise.reject(new Error('The model broke')));
  const { id } = await generate(person, { style: 'pastel' });
  await server.idle();
  expect(await stateOf(person, id)).toBe('failed');
  expect(await person.api.art.tries()).toMatchObject({ earned: 0, bought: 5 });
});

test('past 60 s the try comes back once, and a late picture is not kept', async () => {
  const person = await artist(1);
  server.clock.set(new Date());
  const { id, finish } = await stalled(person);
  await expect
    .poll(() => person.api.art.generation({ id }))
    .toMatchObject({ state: 'drawing', progress: 0.5 });
  server.clock.advance(60_000);
  expect(await stateOf(person, id)).toBe('drawing');
  server.clock.advance(1);
  expect(await Promise.all([stateOf(person, id), stateOf(person, id)])).toEqual(['failed', 'failed']);
  await finish();
  expect(await triesOf(person)).toBe(1);
  expect((await person.api.studio.list({})).items).toEqual([]);
});

test('when the queue gives a job up for dead, the try comes back once', async () => {
  const person = await artist(1);
  const { id, finish } = await stalled(person);
  const { rows } = await server.ctx.db.execute(
    sql`select id from pgboss.job where name = ${drawArt.name} and state = 'active'`,
  );
  await server.ctx.queue.boss.fail(drawArt.name, rows[0].id);
  await expect.poll(() => stateOf(person, id), { timeout: 20_000 }).toBe('failed');
  await drawArt.giveUp(server.ctx, { id });
  await finish();
  expect(await triesOf(person)).toBe(1);
});

test('only a buyer can generate, and only the owner sees a generation', async () => {
  const [owner, other] = [await artist(1), await artist(1)];
  const { id } = await generate(owner);
  await expect(generate(await server.person())).rejects.toMatchObject({ status: 404 });
  await expect(stateOf(other, id)).rejects.toMatchObject({ status: 404 });
  await expect(generate(other, { id })).rejects.toMatchObject({ status: 404 });
  expect(await triesOf(other)).toBe(1);
  await server.idle();
});

test('the database refuses an overdrawn pot and any rewriting, and the audit sees a changed balance', async () => {
  const { id: userId } = await artist(2);
  const { db } = server.ctx;
  const why = (statement) => statement.catch((error) => error.cause.message);
  expect(await why(db.insert(artTryLedger).values({ userId, delta: -3, reason: 'use' }))).toMatch(
    'art_tries_not_negative',
  );
  expect(
    await why(db.insert(artTryLedger).values({ userId, delta: -1, reason: 'use', pot: 'bought' })),
  ).toMatch('no bought tries');
  expect(await why(db.update(artTryLedger).set({ delta: 9 }))).toMatch('append-only');
  expect(await why(db.delete(artTryLedger))).toMatch('append-only');
  await db.update(users).set({ artTries: 7 }).where(eq(users.id, userId));
  expect(await mismatches()).toEqual([`Account ${userId} shows 7 art tries, but its ledger holds 2`]);
  await db.update(users).set({ artTries: 2 }).where(eq(users.id, userId));
});

test('a model that never answers gives up its place, and the try, when its time ends', async () => {
  const [person, timeUp] = [await artist(1), new AbortController()];
  const { id } = await generate(person);
  await server.idle();
  await server.ctx.db.update(artGenerations).set({ state: 'waiting' }).where(eq(artGenerations.id, id));
  useModel(() => new Promise(() => timeUp.abort()));
  await drawArt.run(server.ctx, { id }, timeUp.signal);
  expect([await stateOf(person, id), await triesOf(person)]).toEqual(['failed', 1]);
});
