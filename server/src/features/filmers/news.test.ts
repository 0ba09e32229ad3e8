import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@surf/core/common';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buyClips, logSession, publishClip } from '../../../test/actions.ts';
import { copyClip } from '../../../test/clip-copies.ts';
import { startServer } from '../../../test/server.ts';
import { clipListed } from '../clips/index.ts';
import { remindOfMarks } from '../matches/reminder.ts';
import { pushNotifications } from '../notifications/push.ts';

let server, source, spotId, day, filmer, spotIds;
let tests = 0;
const at = (time) => `${day}T${time}:00+09:00`;

beforeAll(async () => {
  server = await startServer();
  spotIds = (await server.anonymous.spots.list({ limit: 500 })).items
    .filter(({ countryCode }) => countryCode === 'JP')
    .map(({ id }) => id);
  source = await publishClip(await server.person(), {
    spotId: spotIds[0],
    recordedStart: '2025-03-01T08:00:00+09:00',
  });
});
// Each test has a month and a spot of its own.
beforeEach(async () => {
  spotId = spotIds[++tests];
  day = `2026-${String(tests).padStart(2, '0')}-10`;
  server.clock.set(at('10:30'));
  filmer = await server.person('Kai\n<b>');
  await filmer.api.accounts.update({ handle: `kai${tests}` });
});
afterAll(() => server.stop());

const people = (count) => Promise.all(Array.from({ length: count }, () => server.person()));
const inbox = async ({ api }) => (await api.notifications.list({})).items;
const kinds = (list) =>
  Promise.all(list.map(async (person) => (await inbox(person)).map(({ kind }) => kind)));
const mailTo = ({ email }) => server.mailbox.filter(({ to }) => to === email);
const follow = ({ api }) => api.filmers.followFilmer({ id: filmer.id, following: true });

async function film(times, outingId = randomUUID()) {
  const changes = times.map((time) => ({
    filmerId: filmer.id,
    spotId,
    outingId,
    recordedStart: new Date(at(time)),
  }));
  const clips = await copyClip(server, source.id, changes);
  await server.ctx.db.transaction(async (tx) => {
    for (const clip of clips) await server.ctx.emit(tx, clipListed, clip);
  });
  await server.idle();
  return clips;
}

async function plan(times) {
  const id = randomUUID();
  await filmer.api.filmers.plan({ id, spotId, times });
  await server.idle();
  return id;
}

test('whoever follows or waits hears once of an outing, unless they turned it off or blocked the filmer', async () => {
  const all = await people(6);
  const [everyWay, ofSpot, waiter, surfer, muted, blocker] = all;
  for (const person of [everyWay, surfer, muted, blocker]) await follow(person);
  for (const { api } of [everyWay, ofSpot, filmer])
    await api.filmers.followSpot({ id: spotId, following: true });
  for (const { api } of [everyWay, waiter]) await api.filmers.awaitClips({ id: filmer.id, waiting: true });
  await logSession(surfer, spotId, at('07:00'), at('09:00'));
  await muted.api.notifications.setTopic({ topic: 'outings', enabled: false });
  await blocker.api.safety.block({ id: filmer.id });
  await server.idle();

  const [{ outingId }] = await film(['08:00', '08:05', '08:10']);
  await film(['08:20'], outingId);
  expect(await kinds([...all, filmer])).toEqual([
    ['outing_up'],
    ['outing_up'],
    ['outing_up'],
    ['clip_matched'],
    [],
    [],
    [],
  ]);
  expect(mailTo(waiter)).toMatchObject([
    {
      subject: expect.stringMatching(/are up · Kai <b>$/),
      text: expect.stringContaining(`/spots/${spotId}/clips?day=${day}`),
    },
  ]);

  const mine = [await filmer.api.filmers.mine(), await filmer.api.profile.exportData()];
  expect(mine[0].followers).toBe(4);
  expect(JSON.stringify(mine)).not.toMatch(new RegExp(all.map(({ id }) => id).join('|')));
});

test("a wait is for that day's clips, whether they are up already or come days later", async () => {
  const [late, tomorrow] = await people(2);
  await filmer.api.filmers.update({ listsNew: true });
  await film(['08:00']);
  await late.api.filmers.awaitClips({ id: filmer.id, waiting: true });
  await server.idle();
  const [{ token }] = (await server.anonymous.filmers.page({ handle: `kai${tests}` })).outings;
  expect(await inbox(late)).toMatchObject([{ path: `/o/${token}` }]);

  server.clock.advance(DAY_MS);
  await tomorrow.api.filmers.awaitClips({ id: filmer.id, waiting: true });
  server.clock.advance(DAY_MS);
  await film(['16:00']);
  expect(await kinds([late, tomorrow])).toEqual([['outing_up', 'outing_up'], []]);
});

test('at night the inbox has it, and mail waits for morning unless it is out of date by then', async () => {
  const [follower] = await people(1);
  await follow(follower);
  server.clock.set(at('22:00'));
  await film(['08:00']);
  await plan();
  expect([(await inbox(follower)).length, mailTo(follower)]).toEqual([2, []]);
  const { rows } = await server.ctx.db.execute(sql`
    select data, round(extract(epoch from start_after - now()) / 3600)::int as hours
    from pgboss.job where name = ${pushNotifications.name} and state = 'created'`);
  expect(rows.map(({ hours }) => hours)).toEqual([8, 8]);
  server.clock.advance(8 * HOUR_MS);
  for (const { data } of rows) await server.runJob(pushNotifications, data);
  await server.idle();
  expect(mailTo(follower)).toMatchObject([{ subject: expect.stringContaining('are up') }]);
});

test('"filming here now" ends by itself, a plan can be called off, and each is told once', async () => {
  const [follower, asker, other] = await people(3);
  await follow(follower);
  await asker.api.filmers.ask({ id: spotId, day, asking: true });
  await plan();
  await plan();
  const later = await plan({ startAt: at('15:00'), endAt: at('17:00') });
  expect(await kinds([follower, asker, other])).toEqual([['filming', 'filming'], ['filming', 'filming'], []]);
  expect(await other.api.filmers.happening({ nearSpotId: spotId })).toMatchObject({
    plans: { length: 2 },
    pins: [{ spotId, now: true }],
  });

  server.clock.advance(2 * HOUR_MS);
  expect((await other.api.filmers.atSpot({ id: spotId })).plans).toMatchObject([{ id: later }]);
  await filmer.api.filmers.endPlan({ id: later });
  expect([(await other.api.filmers.atSpot({ id: spotId })).plans, await kinds([follower])]).toEqual([
    [],
    [['filming']],
  ]);
  await expect(plan({ startAt: at('07:00'), endAt: at('09:00') })).rejects.toMatchObject({
    code: 'plan_over',
  });
  await expect(other.api.filmers.plan({ id: randomUUID(), spotId })).rejects.toMatchObject({
    code: 'page_needed',
  });
});

test('demand shows in bands from three, and moves only on the hour', async () => {
  const askers = await people(4);
  const ask = ({ api }, asking = true) => api.filmers.ask({ id: spotId, day, asking });
  const demand = async () => (await filmer.api.filmers.demand()).items.map(({ surfers }) => surfers);
  for (const person of [...askers.slice(0, 2), filmer]) await ask(person);
  server.clock.advance(HOUR_MS);
  for (const person of askers) await ask(person);
  expect(await demand()).toEqual([]);
  server.clock.advance(HOUR_MS);
  for (const person of askers.slice(0, 2)) await ask(person, false);
  expect(await demand()).toEqual([3]);
  server.clock.advance(HOUR_MS);
  expect(await demand()).toEqual([]);
  await expect(filmer.api.filmers.ask({ id: spotId, day: '2027-01-01', asking: true })).rejects.toMatchObject(
    { code: 'day_out_of_reach' },
  );
});

test('Home says that nobody filmed, then counts the clips that wait', async () => {
  const [surfer] = await people(1);
  const home = () => surfer.api.filmers.happening({});
  await logSession(surfer, spotId, at('07:00'), at('09:00'));
  expect(await home()).toMatchObject({ unfilmed: { spotId }, waiting: { clipCount: 0 }, filmedToday: [] });
  const [judged] = await film(['08:00', '08:10', '10:00']);
  await surfer.api.matches.judge({ clipIds: [judged.id], verdict: 'not_me' });
  expect(await home()).toMatchObject({
    unfilmed: null,
    waiting: { clipCount: 1, clips: { length: 1 } },
    filmedToday: [{ spot: { id: spotId }, clipCount: 3 }],
  });
});

test('an outing counts views and marks, and unbought marks are reminded of once', async () => {
  const [surfer] = await people(1);
  const clips = await film(['08:00', '08:10', '08:20', '08:30']);
  for (const api of [surfer.api, surfer.api, server.anonymous, filmer.api])
    await api.outings.watched({ id: clips[0].id });
  await surfer.api.matches.judge({ clipIds: clips.map(({ id }) => id), verdict: 'me' });
  await buyClips(surfer, clips[0]);
  const results = () => filmer.api.outings.get({ id: clips[0].outingId });
  expect(await results()).toMatchObject({ watched: 2, marked: null, sales: 1 });

  const reminders = [];
  for (const hours of [23, 2, 24]) {
    server.clock.advance(hours * HOUR_MS);
    await server.runJob(remindOfMarks, {});
    reminders.push((await inbox(surfer)).map(({ title }) => title));
  }
  expect(reminders).toEqual([
    [],
    ['3 clips of you are in your basket'],
    ['3 clips of you are in your basket'],
  ]);
  expect((await results()).marked).toBe(3);
});
