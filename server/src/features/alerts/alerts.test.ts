import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { SpotAlert } from '@surf/core/alerts';
import { ne } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { logSession, publishClip } from '../../../test/actions.ts';
import { copyClip } from '../../../test/clip-copies.ts';
import { importForecast } from '../../../test/imports.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { clipListed } from '../clips/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { sendWindAlerts } from './wind-alerts.ts';

let server: TestServer;
let spot: SpotRow;
beforeAll(async () => {
  server = await startServer();
  spot = await server.spot();
});
afterEach(() => server.clock.set(null));
afterAll(() => server.stop());

async function inbox(person: Person) {
  await server.idle();
  return (await person.api.notifications.list({})).items;
}

test('a change to an alert leaves its other fields, and its wind limits never cross', async () => {
  const { alerts } = (await server.person()).api;
  const change = (fields) => alerts.change({ spotId: spot.id, ...fields });
  expect(await change({ maxWindKt: 8 })).toMatchObject({ enabled: false, minWindKt: null, maxWindKt: 8 });
  expect(await change({ minWindKt: 12 })).toMatchObject({ minWindKt: 12, maxWindKt: 12 });
  expect(await change({ maxWindKt: 6 })).toMatchObject({ minWindKt: 6, maxWindKt: 6 });
  expect(await change({ minWindKt: null })).toMatchObject({ minWindKt: null, maxWindKt: 6 });
});

describe('spot alerts', () => {
  async function watcher(rule: Partial<SpotAlert>, spotId = spot.id) {
    const person = await server.person();
    await person.api.alerts.set({ spotId, enabled: true, ...rule });
    return person;
  }
  async function checkAt(jst: string) {
    await server.idle();
    server.clock.set(`${jst}+09:00`);
    await Promise.all([server.runJob(sendWindAlerts, {}), server.runJob(sendWindAlerts, {})]);
  }
  // 4 kt from the north until noon, 16 kt from the south-west until 18:00, and a gale in the night.
  const breeze = (hour: number): [number, number] =>
    hour % 24 < 12 ? [2, 355] : hour % 24 < 18 ? [8, 225] : [20, 90];
  async function importAt(jst: string) {
    server.clock.set(`${jst}+09:00`);
    await importForecast(server, spot.slug, `${jst.slice(0, 10)}T00:00:00+09:00`, breeze);
  }

  test('each rule fires for the daylight hours that suit it', async () => {
    const cases: [Partial<SpotAlert>, string | null][] = [
      [{}, '07:00–17:00: wind 4–16 kt from the SW, onshore, 20°C.'],
      [{ minWindKt: 16 }, '12:00–17:00: wind 16 kt from the SW, onshore, 20°C.'],
      [{ maxWindKt: 8, windFrom: ['N', 'NE'] }, '07:00–12:00: wind 4 kt from the N, offshore, 20°C.'],
      [{ minWindKt: 17 }, null],
      [{ minWindKt: 5, maxWindKt: 15 }, null],
      [{ minWindKt: 10, windFrom: ['N'] }, null],
      [{ enabled: false }, null],
    ];
    const people = await Promise.all(cases.map(([rule]) => watcher(rule)));
    await importAt('2027-01-13T06:30:00');
    const got = await Promise.all(people.map(async (person) => (await inbox(person))[0]?.body ?? null));
    expect(got).toEqual(cases.map(([, body]) => body));
  });

  test('never at night, once a JST day, and not on samples or old data', async () => {
    await importAt('2027-02-01T05:59:00');
    await server.idle();
    const person = await watcher({});
    await person.api.alerts.set({ spotId: (await server.spot('jp-hokkaido-hamaatsuma')).id, enabled: true });
    const countAt = async (jst: string) => checkAt(jst).then(async () => (await inbox(person)).length);
    expect(await countAt('2027-02-01T05:59:00')).toBe(0);
    expect(await countAt('2027-02-01T06:00:00')).toBe(1);
    expect(await countAt('2027-02-01T10:00:00')).toBe(1);
    expect(await countAt('2027-02-02T06:00:00')).toBe(2);
    expect(await countAt('2027-02-03T08:00:00')).toBe(2);
    await importAt('2027-02-03T08:30:00');
    expect(await inbox(person)).toMatchObject(
      Array(3).fill({ kind: 'spot_alert', path: `/spots/${spot.id}` }),
    );
  });

  test('a spot abroad and crossed limits are refused, and change nothing', async () => {
    const [abroad] = await server.ctx.db.select().from(spots).where(ne(spots.countryCode, 'JP'));
    const { alerts } = (await watcher({ minWindKt: 5 })).api;
    await expect(alerts.set({ spotId: abroad?.id ?? '', enabled: true })).rejects.toMatchObject({
      code: 'no_forecast',
    });
    await expect(alerts.set({ spotId: spot.id, enabled: true, minWindKt: 9, maxWindKt: 8 })).rejects.toThrow(
      'below the minimum',
    );
    expect((await alerts.list()).items).toMatchObject([{ minWindKt: 5, maxWindKt: null }]);
    await alerts.remove({ spotId: spot.id });
    expect((await alerts.list()).items).toEqual([]);
  });
});

describe('new clips', () => {
  const at = (time: string) => `2026-05-05T${time}:00+09:00`;
  async function surfer(from = '07:30', to = '09:00') {
    const person = await server.person();
    await logSession(person, spot.id, at(from), at(to));
    return person;
  }

  test('a batch is one notification for each surfer who was there, whenever their session syncs', async () => {
    const [filmer, early, absent, blocker] = [
      await surfer(),
      await surfer(),
      await surfer('12:00', '13:00'),
      await surfer(),
    ];
    await filmer.api.accounts.update({ displayName: 'Pier camera' });
    const first = await publishClip(filmer, { spotId: spot.id, recordedStart: at('05:00') });
    await blocker.api.safety.block({ id: filmer.id });
    const list = async (count: number, outingId: string) => {
      const copies = Array.from({ length: count }, () => ({
        recordedStart: new Date(at('08:00')),
        outingId,
      }));
      for (const clip of await copyClip(server, first.id, copies))
        await server.ctx.emit(server.ctx.db, clipListed, clip);
    };

    await list(20, first.outingId);
    expect(await inbox(early)).toMatchObject([
      {
        kind: 'clip_matched',
        spotId: spot.id,
        path: expect.stringMatching(/^\/clips\?session=[\w-]{36}&new=\w{8}$/),
        title: 'New clips at Kugenuma · Pier camera',
        body: expect.stringContaining('May 5'),
      },
    ]);
    await list(2, randomUUID());
    expect(await inbox(early)).toHaveLength(2);
    for (const person of [filmer, absent, blocker]) expect(await inbox(person)).toEqual([]);

    const late = await server.person();
    const { id } = await logSession(late, spot.id, at('07:30'), at('09:00'));
    expect(await inbox(late)).toHaveLength(1);
    await late.api.sessions.edit({ id, endAt: at('09:30') });
    expect(await inbox(late)).toMatchObject([{ title: 'New clips at Kugenuma · Pier camera' }]);

    await filmer.api.profile.deleteAccount();
    expect(await inbox(late)).toMatchObject([{ title: 'New clips at Kugenuma' }]);
  });

  test('a filmer hears once of a batch that has refused clips', async () => {
    const filmer = await server.person();
    const file = path.join(server.ctx.settings.SURF_DATA_DIR, 'broken.mp4');
    await writeFile(file, 'not a video');
    for (const time of ['15:00', '15:05'])
      await publishClip(filmer, { spotId: spot.id, recordedStart: at(time), file });
    expect(await inbox(filmer)).toMatchObject([{ kind: 'clip_needs_filmer', path: '/film' }]);
  });
});
