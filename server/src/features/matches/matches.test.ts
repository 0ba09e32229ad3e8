import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS, plusMs, type Page } from '@surf/core/common';
import type { Verdict } from '@surf/core/matches';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../test/actions.ts';
import { copyClip, type ClipChanges } from '../../../test/clip-copies.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { clipBuyable, clips, type ClipRow } from '../clips/index.ts';
import { refundPurchases } from '../purchases/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { verdicts } from './tables.ts';
import { judge } from './verdicts.ts';

let server: TestServer;
let filmer: Person;
let surfer: Person;
let sourceId: string;
/** Three spots on one meridian: `near` is 1,990 m from `home`, and `far` 2,010 m on its other side. */
let home: SpotRow, near: SpotRow, far: SpotRow;
let midnight = new Date('2025-01-01T00:00:00+09:00');

/** A time on this test's own day, in Japan. */
function at(clock: string): Date {
  const [hours = 0, minutes = 0, seconds = 0] = clock.split(':').map(Number);
  return plusMs(midnight, hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000);
}
const film = (...changes: ClipChanges[]): Promise<ClipRow[]> =>
  copyClip(
    server,
    sourceId,
    changes.map((change) => ({ spotId: home.id, ...change })),
  );
const surf = (from: string, to: string, spot = home, who = surfer) =>
  logSession(who, spot.id, at(from).toISOString(), at(to).toISOString());
const ids = (items: { id: string }[]) => items.map(({ id }) => id);
const matched = async (who = surfer) => ids((await who.api.matches.list({})).items);

async function everyPage<Item>(read: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await read();
  const items = page.items;
  while (page.nextCursor) items.push(...(page = await read(page.nextCursor)).items);
  return items;
}

beforeAll(async () => {
  server = await startServer();
  const model = await server.spot();
  const north = (metres: number) => ({
    ...model,
    id: randomUUID(),
    slug: randomUUID(),
    lat: 10 + metres / 111_195,
  });
  [home, near, far] = [north(0), north(1990), north(-2010)];
  await server.ctx.db.insert(spots).values([home, near, far]);
  filmer = await server.person('Beach camera');
  sourceId = (await publishClip(filmer, { spotId: model.id, recordedStart: '2024-01-01T00:00:00Z' })).id;
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(null);
  midnight = plusMs(midnight, 2 * DAY_MS);
  surfer = await server.person();
});

describe('the match rule', () => {
  test('a gap of 10:00 matches at either end, and 10:01 does not', async () => {
    await surf('08:00', '09:00');
    const [before, , after] = await film(
      { recordedStart: at('07:40'), recordedEnd: at('07:50') },
      { recordedStart: at('07:45'), recordedEnd: at('07:49:59') },
      { recordedStart: at('09:10') },
      { recordedStart: at('09:10:01') },
    );
    expect(await matched()).toEqual([before.id, after.id]);
  });

  test('an open session counts up to now, and at most four hours', async () => {
    server.clock.set(at('07:00'));
    surfer = await server.person();
    await surfer.api.sessions.checkIn({
      ...home,
      id: randomUUID(),
      spotId: home.id,
      at: at('06:00').toISOString(),
    });
    const filmed = await film(
      ...['07:10', '07:10:01', '10:10', '10:10:01'].map((clock) => ({ recordedStart: at(clock) })),
    );
    expect(await matched()).toEqual(ids(filmed.slice(0, 1)));
    server.clock.set(at('15:00'));
    expect(await matched()).toEqual(ids(filmed.slice(0, 3)));
  });

  test('the last clip of a twelve-hour session matches', async () => {
    await surf('05:00', '17:00');
    const filmed = await film({ recordedStart: at('17:10') });
    expect(await matched()).toEqual(ids(filmed));
  });

  test("other spots, the surfer's own clips and clips that are not published never match", async () => {
    await surf('07:30', '09:00');
    const recordedStart = at('08:00');
    await film(
      { recordedStart, spotId: near.id },
      { recordedStart, filmerId: surfer.id },
      ...(['uploading', 'processing', 'withdrawn', 'removed'] as const).map((state) => ({
        recordedStart,
        state,
      })),
    );
    expect(await matched()).toEqual([]);
  });

  test('any sessions and clips give the pages that a plain reading of the rule gives', async () => {
    const buyer = await server.person();
    const place = fc.record({ spot: fc.nat(2), slot: fc.nat(24) });
    const layout = fc.record({
      surfed: fc.array(fc.tuple(place, fc.integer({ min: 1, max: 10 })), { minLength: 1, maxLength: 5 }),
      filmed: fc.array(fc.tuple(place, fc.boolean()), { minLength: 12, maxLength: 24 }),
      limit: fc.integer({ min: 1, max: 7 }),
    });
    const time = (slot: number) => plusMs(midnight, slot * 5 * MINUTE_MS);
    const spotIds = [home.id, near.id, far.id];
    const isNear = (a: string, b: string) => a !== b && a !== far.id && b !== far.id;

    for (const { surfed, filmed, limit } of await fc.sample(layout, { seed: 7, numRuns: 6 })) {
      midnight = plusMs(midnight, DAY_MS);
      const who = await server.person();
      const logged = surfed.map(([{ spot, slot }, length]) => ({
        ...({ id: randomUUID(), userId: who.id, state: 'closed', source: 'manual' } as const),
        ...{ spotId: spotIds[spot], startAt: time(slot), endAt: time(slot + length) },
      }));
      await server.ctx.db.insert(sessions).values(logged);
      const rows = await film(
        ...filmed.map(([{ spot, slot }]) => ({ spotId: spotIds[spot], recordedStart: time(slot) })),
      );
      const sold = rows.filter((_, index) => filmed[index][1]);
      await buyClips(buyer, ...sold);

      const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);
      const newestFirst = logged.toSorted((a, b) => +b.startAt - +a.startAt || byId(b, a));
      const sessionOf = (clip: ClipRow, fits: (a: string, b: string) => boolean) =>
        newestFirst.find(
          (session) =>
            fits(session.spotId, clip.spotId) &&
            +clip.recordedStart <= +session.endAt + 10 * MINUTE_MS &&
            +clip.recordedEnd >= +session.startAt - 10 * MINUTE_MS,
        );
      const matchOf = (clip: ClipRow) => sessionOf(clip, (a, b) => a === b);
      const expected = (owner: typeof matchOf) =>
        newestFirst.flatMap((session) =>
          rows
            .filter((clip) => owner(clip) === session)
            .sort(
              (a, b) =>
                +sold.includes(a) - +sold.includes(b) || +a.recordedStart - +b.recordedStart || byId(a, b),
            )
            .map((clip) => ({ id: clip.id, sessionId: session.id, unlikely: sold.includes(clip) })),
        );
      expect(await everyPage((cursor) => who.api.matches.list({ cursor, limit }))).toMatchObject(
        expected(matchOf),
      );
      expect(await everyPage((cursor) => who.api.matches.nearMisses({ cursor, limit }))).toMatchObject(
        expected((clip) => (matchOf(clip) ? undefined : sessionOf(clip, isNear))),
      );
    }
  });
});

test('near misses reach 2 km and no further', async () => {
  await surf('07:30', '09:00');
  const [close] = await film(
    ...[near, far, home].map(({ id }) => ({ spotId: id, recordedStart: at('08:00') })),
  );
  expect(ids((await surfer.api.matches.nearMisses({})).items)).toEqual([close.id]);
});

test('a clip that someone else bought moves down, stays in place for its buyer, and names nobody', async () => {
  const buyer = await server.person('Dawn patrol');
  await Promise.all([surf('07:30', '09:00'), surf('07:30', '09:00', home, buyer)]);
  const [first, second] = await film({ recordedStart: at('08:00') }, { recordedStart: at('08:10') });
  await buyClips(buyer, first);
  const page = await surfer.api.matches.list({});
  expect(page.items).toMatchObject([{ id: second.id }, { id: first.id, owned: false, unlikely: true }]);
  expect(JSON.stringify(page)).not.toMatch(new RegExp(`${buyer.id}|Dawn patrol|master`));
  expect((await buyer.api.matches.list({})).items[0]).toMatchObject({
    id: first.id,
    owned: true,
    unlikely: false,
  });
});

test('verdicts are private, can be changed and taken off, and Me fills the picks until bought', async () => {
  const other = await server.person();
  await surf('07:30', '09:00');
  const [a, b, c] = await film(...['08:00', '08:10', '08:20'].map((clock) => ({ recordedStart: at(clock) })));
  await surfer.api.matches.judge({ clipIds: [a.id, b.id, b.id, c.id, randomUUID()], verdict: 'me' });
  await surfer.api.matches.judge({ clipIds: [b.id], verdict: 'not_me' });
  await surfer.api.matches.judge({ clipIds: [c.id], verdict: null });
  expect((await surfer.api.matches.list({})).items.map(({ verdict }) => verdict)).toEqual([
    'me',
    null,
    'not_me',
  ]);
  expect((await other.api.matches.offer({ id: a.id })).verdict).toBeNull();
  expect(ids((await surfer.api.matches.picks({})).items)).toEqual([a.id]);
  await buyClips(surfer, a);
  expect((await surfer.api.matches.picks({})).items).toEqual([]);
});

test('Me outlasts the basket: taken out, put back, bought and refunded', async () => {
  await surf('07:30', '09:00');
  const [a, b, unmarked] = await film(
    ...['08:00', '08:10', '08:20'].map((clock) => ({ recordedStart: at(clock) })),
  );
  const basket = async () => ids((await surfer.api.matches.picks({})).items).sort();
  const digests = new Set<string>();
  const look = async () => digests.add((await surfer.api.matches.version()).marks).size;
  await look();
  await surfer.api.matches.judge({ clipIds: [a.id, b.id], verdict: 'me' });
  expect(await look()).toBe(2);
  await surfer.api.matches.setBasket({ clipIds: [a.id], inBasket: false });
  expect(await look()).toBe(3);
  expect(await basket()).toEqual([b.id]);
  expect(await surfer.api.matches.offer({ id: a.id })).toMatchObject({ verdict: 'me', inBasket: false });
  await surfer.api.matches.setBasket({ clipIds: [a.id, unmarked.id], inBasket: true });
  expect(await basket()).toEqual([a.id, b.id].sort());

  const checkout = await buyClips(surfer, a);
  await surfer.api.matches.judge({ clipIds: [a.id], verdict: 'me' });
  await surfer.api.matches.setBasket({ clipIds: [a.id], inBasket: true });
  await refundPurchases(server.ctx, checkout.id);
  expect(await basket()).toEqual([b.id]);
  expect(await surfer.api.matches.offer({ id: a.id })).toMatchObject({ verdict: 'me', owned: false });
});

test('Me marks from before the basket had a column are migrated into it', async () => {
  const [kept, bought, other] = await film(
    ...['08:00', '08:10', '08:20'].map((clock) => ({ recordedStart: at(clock) })),
  );
  await buyClips(surfer, bought);
  const mark = ({ id }: ClipRow, verdict: Verdict) => ({
    userId: surfer.id,
    clipId: id,
    verdict,
    givenAt: midnight,
  });
  await server.ctx.db.insert(verdicts).values([mark(kept, 'me'), mark(bought, 'me'), mark(other, 'not_me')]);
  const migration = await readFile(
    new URL('../../../migrations/0013_ranking_and_basket.sql', import.meta.url),
    'utf8',
  );
  await server.ctx.db.execute(migration.slice(migration.indexOf('UPDATE "verdicts"')));
  const offers = await Promise.all([kept, bought, other].map(({ id }) => surfer.api.matches.offer({ id })));
  expect(offers.map(({ inBasket }) => inBasket)).toEqual([true, false, false]);
});

test('Me on a clip with no original asks for it, and the surfer is told once when it can be bought', async () => {
  const passer = await server.person();
  const [waiting, ready] = await film(
    { recordedStart: at('08:00'), masterKey: null },
    { recordedStart: at('08:10') },
  );
  const wanted = async () =>
    (await server.ctx.db.select().from(clips).where(eq(clips.wanted, true))).map(({ id }) => id);
  await judge(server.ctx, passer.id, [waiting.id], 'not_me');
  expect(await wanted()).not.toContain(waiting.id);
  await judge(server.ctx, surfer.id, [waiting.id, ready.id], 'me');
  expect(await wanted()).toContain(waiting.id);
  expect(await wanted()).not.toContain(ready.id);
  expect(await surfer.api.matches.offer({ id: waiting.id })).toMatchObject({ buyable: false, verdict: 'me' });

  for (let times = 0; times < 2; times++) await server.ctx.emit(server.ctx.db, clipBuyable, waiting);
  expect((await surfer.api.notifications.list({})).items).toMatchObject([
    { kind: 'clip_buyable', path: `/preview/${waiting.id}` },
  ]);
  expect((await passer.api.notifications.list({})).items).toEqual([]);
});

test('the version changes with a session, a clip, a price, a near miss and a withdrawal, and only then', async () => {
  const seen = new Set<string>();
  const look = async () => seen.add((await surfer.api.matches.version()).version).size;
  await look();
  await surf('07:30', '09:00');
  expect(await look()).toBe(2);
  const [clip] = await film({ recordedStart: at('08:00') });
  expect(await look()).toBe(3);
  await film({ recordedStart: at('12:00') });
  await surfer.api.matches.judge({ clipIds: [clip.id], verdict: 'me' });
  expect(await look()).toBe(3);
  await server.ctx.db.update(clips).set({ priceJpy: 500 }).where(eq(clips.id, clip.id));
  expect(await look()).toBe(4);
  await film({ recordedStart: at('08:00'), spotId: near.id });
  expect(await look()).toBe(5);
  await server.ctx.db.update(clips).set({ state: 'withdrawn' }).where(eq(clips.id, clip.id));
  expect(await look()).toBe(6);
});

test("a spot's clips are browsed by its own calendar day", async () => {
  const spot = await server.spot('jp-kanagawa-shichirigahama');
  const [late, first, last] = await film(
    ...['01T23:59:59', '03T00:00:00', '03T23:59:59'].map((time) => ({
      spotId: spot.id,
      recordedStart: new Date(`2024-06-${time}+09:00`),
    })),
    { spotId: spot.id, recordedStart: new Date('2024-06-04T00:00:00+09:00'), state: 'withdrawn' },
  );
  const onDay = (day: string) =>
    everyPage((cursor) => surfer.api.matches.spotClips({ id: spot.id, day, cursor, limit: 1 })).then(ids);
  expect(await surfer.api.matches.spotDays({ id: spot.id })).toEqual({ days: ['2024-06-03', '2024-06-01'] });
  expect(await onDay('2024-06-03')).toEqual([first.id, last.id]);
  expect(await onDay('2024-06-01')).toEqual([late.id]);
  await expect(onDay('2024-02-30')).rejects.toMatchObject({ status: 400 });
});

test('a forged cursor and a stranger are refused', async () => {
  await expect(surfer.api.matches.list({ cursor: 'WyJ4Il0' })).rejects.toMatchObject({
    code: 'invalid_cursor',
  });
  await expect(server.anonymous.matches.list({})).rejects.toMatchObject({ status: 401 });
});
