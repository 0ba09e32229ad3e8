import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../test/actions.ts';
import { startServer } from '../../../test/server.ts';
import { closeForgottenSessions } from './check-ins.ts';
import { sessions } from './tables.ts';

const NOW = '2027-01-06T03:00:00.000Z';
const hoursAgo = (hours: number) => plusMs(NOW, -hours * HOUR_MS).toISOString();

let server, spot, surfer;
beforeAll(async () => {
  server = await startServer();
  spot = await server.spot();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(NOW);
  surfer = await server.person();
});

const checkIn = (at, more = {}) =>
  surfer.api.sessions.checkIn({
    id: randomUUID(),
    spotId: spot.id,
    lat: spot.lat,
    lon: spot.lon,
    at,
    ...more,
  });
const listed = async () => (await surfer.api.sessions.list({})).items;

describe('check-ins', () => {
  test('a check-out can be undone, but never past the next check-in', async () => {
    const { id } = await checkIn(hoursAgo(3));
    const checkOut = (more) => surfer.api.sessions.checkOut({ id, at: hoursAgo(2), ...more });
    expect(await checkOut({ guessed: true })).toMatchObject({ endAt: hoursAgo(2), autoClosed: true });
    for (let sent = 0; sent < 2; sent++)
      expect(await surfer.api.sessions.resume({ id })).toMatchObject({ state: 'active', autoClosed: false });
    await checkOut({});
    await checkIn(hoursAgo(1));
    expect(await surfer.api.sessions.resume({ id })).toMatchObject({ state: 'closed', endAt: hoursAgo(1) });
    const manual = await logSession(surfer, spot.id, hoursAgo(9), hoursAgo(8));
    expect(await surfer.api.sessions.resume({ id: manual.id })).toEqual(manual);
  });

  test('a new one closes the old one, and a late one never closes a newer session', async () => {
    const [first, newest] = [await checkIn(hoursAgo(3)), await checkIn(hoursAgo(1))];
    const late = await checkIn(hoursAgo(2));
    expect(await listed()).toMatchObject([
      { id: newest.id, state: 'active' },
      { id: late.id, startAt: hoursAgo(2), endAt: hoursAgo(1) },
      { id: first.id, endAt: hoursAgo(2) },
    ]);
  });

  test('the database itself allows one active session', async () => {
    await checkIn(NOW);
    const second = { id: randomUUID(), userId: surfer.id, spotId: spot.id, startAt: new Date(NOW) };
    await expect(
      server.ctx.db.insert(sessions).values({ ...second, state: 'active', source: 'checkin' }),
    ).rejects.toMatchObject({ cause: { constraint: 'one_active_session' } });
  });

  test('a forgotten session closes after four hours, and a late check-out corrects its end', async () => {
    const { id } = await checkIn(hoursAgo(3.5));
    const stored = async () => (await server.ctx.db.select().from(sessions).where(eq(sessions.id, id)))[0];
    await server.runJob(closeForgottenSessions, {});
    expect((await stored()).state).toBe('active');

    server.clock.advance(HOUR_MS);
    expect(await listed()).toMatchObject([{ state: 'closed', endAt: hoursAgo(-0.5), autoClosed: true }]);
    await server.runJob(closeForgottenSessions, {});
    expect(await stored()).toMatchObject({ state: 'closed', endAt: new Date(hoursAgo(-0.5)) });
    expect(await surfer.api.sessions.checkOut({ id, at: hoursAgo(2) })).toMatchObject({
      endAt: hoursAgo(2),
      autoClosed: false,
    });
  });

  test('any order and repetition, even at once, leaves at most one active session and none overlapping', async () => {
    const write = fc.record({ surf: fc.nat(4), out: fc.boolean(), minutes: fc.nat(300) });
    const starts = fc.array(fc.nat(12), { minLength: 5, maxLength: 5 });
    const bursts = fc.array(fc.array(write, { minLength: 1, maxLength: 4 }), { minLength: 3, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(starts, bursts, async (halfHoursAgo, deliveries) => {
        surfer = await server.person();
        const surfs = halfHoursAgo.map((halves) => ({ id: randomUUID(), at: hoursAgo(halves / 2) }));
        const send = ({ surf, out, minutes }) => {
          const { id, at } = surfs[surf];
          if (!out) return checkIn(at, { id });
          return surfer.api.sessions
            .checkOut({ id, at: plusMs(at, minutes * MINUTE_MS).toISOString() })
            .catch((error) => expect(['not_found', 'time_in_future']).toContain(error.code));
        };
        for (const burst of deliveries) await Promise.all(burst.map(send));

        const log = await listed();
        const checkedIn = deliveries.flat().filter(({ out }) => !out);
        expect(log).toHaveLength(new Set(checkedIn.map(({ surf }) => surf)).size);
        expect(log.filter(({ state }) => state === 'active').length).toBeLessThanOrEqual(1);
        const overlap = (a, b) => a !== b && a.startAt < (b.endAt ?? '9') && b.startAt < (a.endAt ?? '9');
        expect(log.filter((a) => log.some((b) => overlap(a, b)))).toEqual([]);
      }),
      { seed: 7, numRuns: 15 },
    );
  });
});

test('bad input is refused by its cause and changes nothing', async () => {
  const { api } = surfer;
  const past = await logSession(surfer, spot.id, hoursAgo(30), hoursAgo(28));
  const active = await checkIn(hoursAgo(1));
  const stranger = await server.person();
  const before = await listed();
  const attempts = [
    [() => checkIn(NOW, { lat: spot.lat + 0.03 }), 'too_far', /3\.4 km/],
    [() => checkIn(hoursAgo(-1)), 'time_in_future', /future/],
    [() => checkIn(NOW, { spotId: randomUUID() }), 'unknown_spot', /no such spot/],
    [() => checkIn(NOW, { lat: 91 }), 'invalid_input', /lat/],
    [() => api.sessions.checkOut({ id: active.id, at: hoursAgo(2) }), 'end_before_start', /after the start/],
    [() => api.sessions.checkOut({ id: active.id, at: hoursAgo(-1) }), 'time_in_future', /future/],
    [() => logSession(surfer, spot.id, hoursAgo(5), hoursAgo(6)), 'end_before_start', /after the start/],
    [() => logSession(surfer, spot.id, hoursAgo(20), hoursAgo(7)), 'session_too_long', /12 hours/],
    [
      () => api.sessions.edit({ id: past.id, startAt: hoursAgo(27), note: 'lost' }),
      'end_before_start',
      /start/,
    ],
    [() => api.sessions.edit({ id: past.id, rating: 6 }), 'invalid_input', /rating/],
    [() => api.sessions.edit({ id: active.id, startAt: hoursAgo(2) }), 'session_active', /Check out/],
    [() => stranger.api.sessions.add({ ...past }), 'id_taken', /in use/],
    [() => stranger.api.sessions.get({ id: past.id }), 'not_found', /not available/],
    [() => stranger.api.sessions.edit({ id: past.id, note: 'mine' }), 'not_found', /not available/],
    [() => stranger.api.sessions.remove({ id: past.id }), 'not_found', /not available/],
    [() => stranger.api.sessions.checkOut({ id: active.id, at: NOW }), 'not_found', /not available/],
  ];
  for (const [attempt, code, message] of attempts)
    await expect(attempt()).rejects.toMatchObject({ code, message: expect.stringMatching(message) });
  expect(await listed()).toEqual(before);
});

describe('the log', () => {
  test("a session's clips follow its edits and go with it", async () => {
    const { api } = surfer;
    const clip = await publishClip(await server.person(), { spotId: spot.id, recordedStart: hoursAgo(50) });
    const found = async () => [
      (await api.matches.list({})).items.length,
      (await api.log.entries({})).items[0]?.clipCount,
    ];
    const { id } = await logSession(surfer, spot.id, hoursAgo(49), hoursAgo(48));
    expect(await found()).toEqual([0, 0]);

    await api.sessions.edit({ id, startAt: hoursAgo(51), rating: 4 });
    expect(await found()).toEqual([1, 1]);
    expect((await api.log.entries({})).items[0].clips).toEqual([]);
    await api.matches.judge({ clipIds: [clip.id], verdict: 'me' });
    const [entry] = (await api.log.entries({})).items;
    expect(entry).toMatchObject({ rating: 4, endAt: hoursAgo(48), clips: [{ id: clip.id, bought: false }] });
    expect((await fetch(entry.clips[0].thumbUrl)).headers.get('content-type')).toBe('image/jpeg');

    await buyClips(surfer, clip);
    const year = await api.log.year({ year: 2027 });
    expect(year).toMatchObject({ clipsBought: 1, clips: [{ id: clip.id, bought: true }], waveTotals: null });
    expect(year.clips[0].thumbUrl).toContain('/covers/');
    expect((await api.log.year({ year: 2026 })).clipsBought).toBe(0);
    await api.sessions.remove({ id });
    expect(await found()).toEqual([0, undefined]);

    expect((await api.log.recentClips({ id: spot.id })).clipCount).toBe(1);
    server.clock.advance(6 * 24 * HOUR_MS);
    expect((await api.log.recentClips({ id: spot.id })).clipCount).toBe(0);
  });

  test("days and years are the spot's own, and shared time counts once", async () => {
    const pipeline = await server.spot('us-pipeline');
    // New Year's morning in Japan is still the old year in Hawaii, hours later.
    await logSession(surfer, spot.id, '2026-12-31T21:00:00Z', '2026-12-31T23:00:00Z');
    await logSession(surfer, spot.id, '2026-12-31T22:00:00Z', '2026-12-31T23:30:00Z');
    await logSession(surfer, pipeline.id, '2027-01-01T08:00:00Z', '2027-01-01T09:00:00Z');
    await logSession(surfer, pipeline.id, '2027-01-04T18:00:00Z', '2027-01-04T19:00:00Z');

    expect((await surfer.api.log.days()).days).toEqual(['2026-12-31', '2027-01-01', '2027-01-04']);
    expect((await surfer.api.log.entries({ day: '2026-12-31' })).items).toMatchObject([
      { spotId: pipeline.id },
    ]);
    expect(await surfer.api.log.year({ year: 2026 })).toMatchObject({ sessions: 1, hours: 1 });
    expect(await surfer.api.log.year({ year: 2027 })).toMatchObject({
      sessions: 3,
      hours: 3.5,
      days: 2,
      spots: 2,
      longestStreak: 2,
      months: [3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
      topSpots: [
        { spotId: spot.id, sessions: 2, hours: 2.5 },
        { spotId: pipeline.id, sessions: 1, hours: 1 },
      ],
    });
  });

  test('the CSV has local times, and a note stays text', async () => {
    const { id } = await logSession(surfer, spot.id, '2027-01-04T22:30:00Z', '2027-01-05T00:00:00Z');
    await surfer.api.sessions.edit({ id, note: '=1+1, 胸サイズ', rating: 5, board: 'Fish' });
    expect((await surfer.api.log.csv()).csv.split('\r\n')).toEqual([
      '\uFEFFDate,Start,End,Minutes,Spot,Region,Time zone,Rating,Note,Source,Board,Waves',
      `2027-01-05,07:30,09:00,90,Kugenuma,Kanagawa,Asia/Tokyo,5,"'=1+1, 胸サイズ",Manual,Fish,`,
      '',
    ]);
  });

  test('in the CSV an active session has no end, until it has run its four hours', async () => {
    await checkIn(hoursAgo(1));
    const row = async () => (await surfer.api.log.csv()).csv.split('\r\n')[1];
    expect(await row()).toMatch(/^2027-01-06,11:00,,60,/);
    server.clock.advance(5 * HOUR_MS);
    expect(await row()).toMatch(/^2027-01-06,11:00,15:00,240,/);
  });
});
