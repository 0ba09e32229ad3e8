import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { loopbackService, type LoopbackService } from '../../../test/loopback-service.ts';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { startSignIn } from '../auth/index.ts';
import { notifyAll, type Notice } from './notify.ts';
import { pushNotifications, readReceipts } from './push.ts';
import { devices } from './tables.ts';

let server: TestServer;
let expo: LoopbackService;
let outages: number[] = [];
const GONE = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };

beforeAll(async () => {
  // A receipt's id here is its token, and a token says what will become of it.
  expo = await loopbackService(({ url, body }) => {
    const status = outages.shift();
    if (status) return { status, json: { errors: [{ code: 'BUSY', message: 'Try later' }] } };
    if (url.pathname.endsWith('/getReceipts')) {
      const receipts = JSON.parse(body).ids.map((id: string) => [
        id,
        id.includes('dies') ? GONE : { status: 'ok' },
      ]);
      return { json: { data: Object.fromEntries(receipts) } };
    }
    const ticket = ({ to }: { to: string }) => (to.includes('dead') ? GONE : { status: 'ok', id: to });
    return { json: { data: JSON.parse(body).map(ticket) } };
  });
  // Expo's SDK fixes its address when it loads, so its requests are turned to the loopback server here.
  const { fetch } = globalThis;
  vi.stubGlobal('fetch', (target: string | Request, init?: RequestInit) =>
    fetch(typeof target === 'string' ? target.replace('https://exp.host', expo.url) : target, init),
  );
  server = await startServer({ EXPO_PUSH: 'true', EXPO_ACCESS_TOKEN: 'expo-secret' });
});
beforeEach(() => {
  expo.requests.length = 0;
  server.clock.set('2026-11-01T12:00:00+09:00');
});
afterAll(async () => {
  await server.stop();
  vi.unstubAllGlobals();
  expo.close();
});

const NOTICE = {
  kind: 'clip_matched',
  path: '/clips',
  title: { en: 'New clips', ja: '新着クリップ' },
  body: { en: 'See if it is you.', ja: 'あなたかも。' },
};

async function tell(people: Person[], changes: Partial<Notice> = {}) {
  const notices = people.map(({ id }) => ({ ...NOTICE, ...changes, userId: id }));
  await server.ctx.db.transaction((tx) => notifyAll(server.ctx, tx, notices));
  await server.idle();
}

async function withPhone(name = 'fine', person?: Person) {
  const owner = person ?? (await server.person());
  const pushToken = name.includes('[') ? name : `ExponentPushToken[${name}-${randomUUID()}]`;
  const { refreshToken } = await startSignIn(server.ctx, owner.id);
  await owner.api.notifications.registerDevice({ pushToken, refreshToken });
  return { ...owner, pushToken, refreshToken };
}

const pushes = () =>
  expo.requests.filter(({ url }) => url.pathname.endsWith('/send')).map(({ body }) => JSON.parse(body));
const mailTo = (person: Person) => server.mailbox.filter(({ to }) => to === person.email);
const devicesOf = (person: Person) => server.ctx.db.$count(devices, eq(devices.userId, person.id));

test("the inbox counts what is unread, keeps to one entry a key, and is nobody else's", async () => {
  const [{ api, ...person }, other] = [await server.person(), await server.person()];
  for (const onceKey of ['a', 'a', 'b', undefined])
    await tell([{ api, ...person }], { kind: 'spot_alert', onceKey });
  const [newest] = (await api.notifications.list({})).items;
  await other.api.notifications.markRead({ id: newest?.id });
  expect(await api.notifications.unread()).toEqual({ count: 3 });
  await api.notifications.markRead({ id: newest?.id });
  expect(await api.notifications.unread()).toEqual({ count: 2 });
  await api.notifications.markRead({});
  expect(await api.notifications.unread()).toEqual({ count: 0 });
  expect((await other.api.notifications.list({})).items).toEqual([]);
  expect(mailTo({ api, ...person })).toEqual([]);
});

test("a phone gets one push in its owner's language and no mail, even if the job repeats", async () => {
  const person = await withPhone();
  await person.api.accounts.update({ locale: 'ja' });
  const spotId = (await server.spot()).id;
  await tell([person], { spotId });
  const ids = (await person.api.notifications.list({})).items.map(({ id }) => id);
  await server.runJob(pushNotifications, { ids });
  expect(pushes()).toMatchObject([
    [
      {
        to: person.pushToken,
        title: '新着クリップ',
        data: { id: ids[0], kind: 'clip_matched', path: '/clips', spotId },
      },
    ],
  ]);
  expect(expo.requests[0]?.headers.authorization).toBe('Bearer expo-secret');
  expect(mailTo(person)).toEqual([]);
});

test('a push waits out the night at its spot, and a topic that is turned off sends nothing', async () => {
  const [sleeper, quitter] = [await withPhone(), await withPhone()];
  server.clock.set('2026-11-01T23:00:00+09:00');
  await tell([sleeper, quitter], { spotId: (await server.spot()).id });
  expect([pushes(), mailTo(sleeper), await sleeper.api.notifications.unread()]).toEqual([
    [],
    [],
    { count: 1 },
  ]);

  const topics = await quitter.api.notifications.setTopic({ topic: 'matches', enabled: false });
  expect(topics).toEqual({ matches: false, outings: true, filming: true, reminders: true });
  server.clock.set('2026-11-02T06:00:00+09:00');
  const inboxes = await Promise.all([sleeper, quitter].map(({ api }) => api.notifications.list({})));
  await server.runJob(pushNotifications, { ids: inboxes.flatMap(({ items }) => items.map(({ id }) => id)) });
  await tell([quitter]);
  expect(pushes()).toMatchObject([[{ to: sleeper.pushToken }]]);
  expect(await quitter.api.notifications.unread()).toEqual({ count: 1 });
});

test('a request holds 100 pushes at most', async () => {
  const person = await withPhone('fine', await withPhone());
  await tell(Array(60).fill(person));
  expect(pushes().map((batch) => batch.length)).toEqual([100, 20]);
});

test('429 is waited out, and 500 fails the job so that the queue repeats it', async () => {
  const push = {
    token: 'ExponentPushToken[a]',
    title: '',
    body: '',
    data: { id: '', kind: '', path: '/', spotId: null },
  };
  outages = [500, 429];
  await expect(server.ctx.notifier.push([push])).rejects.toMatchObject({ statusCode: 500 });
  expect(await server.ctx.notifier.push([push])).toMatchObject([{ state: 'sent' }]);
});

test('a token is dropped when its ticket or its receipt says that the device has gone', async () => {
  const [fine, dead, dying] = [await withPhone(), await withPhone('dead'), await withPhone('dies')];
  await tell([fine, dead, dying]);
  expect(mailTo(dead)).toHaveLength(1);
  await server.runJob(readReceipts, { receiptIds: [fine.pushToken, dying.pushToken] });
  expect(await Promise.all([fine, dead, dying].map(devicesOf))).toEqual([1, 0, 0]);
});

test('a phone follows whoever signed in last, and goes quiet at sign-out', async () => {
  const first = await withPhone();
  const second = await withPhone(first.pushToken);
  expect([await devicesOf(first), await devicesOf(second)]).toEqual([0, 1]);
  await expect(first.api.notifications.registerDevice(second)).rejects.toMatchObject({ code: 'not_found' });
  await server.anonymous.auth.signOut({ refreshToken: second.refreshToken });
  expect(await devicesOf(second)).toBe(0);
});

test('someone with no phone gets a mail, until they use its link', async () => {
  const person = await server.person();
  await tell([person]);
  const { text = '', unsubscribeUrl = '' } = mailTo(person)[0] ?? {};
  expect(text).toContain(`${server.url}/clips`);
  expect(text).toContain(unsubscribeUrl);

  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<form method="post">');
  expect((await fetch(unsubscribeUrl.replace(person.id, randomUUID()), { method: 'POST' })).status).toBe(404);
  await tell([person]);
  expect(mailTo(person)).toHaveLength(2);

  await fetch(unsubscribeUrl, { method: 'POST', body: 'List-Unsubscribe=One-Click' });
  await tell([person]);
  expect(mailTo(person)).toHaveLength(2);
  expect(await person.api.notifications.unread()).toEqual({ count: 3 });
});
