import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { publishClip } from '../../test/actions.ts';
import { startServer } from '../../test/server.ts';
import { createLog } from '../platform/log.ts';
import { errorReply } from './errors.ts';

const METRICS_TOKEN = 'a-token-for-prometheus';
const logged = [];
let server;

beforeAll(async () => {
  const log = createLog('info', { write: (line) => logged.push(line) });
  server = await startServer({ METRICS_TOKEN, SURF_PROXY_HOPS: '1', SURF_REQUESTS_PER_MINUTE: '100' }, log);
});
afterAll(() => server.stop());

const get = (path, headers) => fetch(server.url + path, { headers });

test('reports health and readiness, and describes the API', async () => {
  expect((await get('/healthz')).status).toBe(200);
  expect(await (await get('/readyz')).json()).toEqual({
    database: true,
    storage: true,
    room: true,
    video: true,
    delayedClips: 0,
  });
  expect((await (await get('/api/openapi.json')).json()).paths).toHaveProperty('/check-ins');
});

test('a list is compressed for a client that accepts it, and only then', async () => {
  const [small, plain] = [
    await get('/api/spots', { 'accept-encoding': 'gzip' }),
    await get('/api/spots', { 'accept-encoding': 'identity' }),
  ];
  expect([small, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(await small.json()).toEqual(await plain.json());
});

test('every reply has security headers and a request id', async () => {
  const { headers } = await get('/api/me');
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  await expect.poll(() => logged.join('')).toContain(headers.get('x-request-id'));
});

test('errors have a code and a message that names the cause', async () => {
  const post = async (body) => {
    const reply = await fetch(`${server.url}/api/auth/code`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json' },
    });
    return { ...(await reply.json()), status: reply.status };
  };
  expect(await post('{"email":"nobody"}')).toMatchObject({
    status: 400,
    code: 'invalid_input',
    message: expect.stringContaining('email'),
  });
  expect(await post('{"email":')).toMatchObject({ status: 400, code: 'bad_request' });
  expect(await post(JSON.stringify({ email: 'x'.repeat(1_100_000) }))).toMatchObject({
    status: 413,
    code: 'payload_too_large',
  });
  expect(await (await get('/api/nothing', { 'accept-language': 'ja' })).json()).toMatchObject({
    code: 'not_found',
    message: '見つかりませんでした。',
  });
});

test('the request limit counts the address that the proxy saw, not one that the client claims', async () => {
  const from = async (forwardedFor) =>
    (await get('/api/auth/methods', { 'x-forwarded-for': forwardedFor })).status;
  for (let request = 0; request < 100; request++)
    expect(await from(`198.51.100.${request}, 203.0.113.7`)).toBe(200);
  expect(await from('127.0.0.1, 203.0.113.7')).toBe(429);
  expect(await from('203.0.113.8')).toBe(200);
});

test.each([
  [undefined, 'a request passed 0', 1],
  ['203.0.113.9, 10.0.0.2', 'from a private address', 2],
])(
  'traffic forwarded for %s contradicts one proxy, and the log says so once',
  async (forwardedFor, complaint, hours) => {
    server.clock.advance(hours * 3_600_000);
    const before = logged.length;
    await get('/api/auth/methods', { 'x-forwarded-for': '10.0.0.1, 203.0.113.9' });
    for (let request = 0; request < 3; request++)
      await get('/api/auth/methods', forwardedFor && { 'x-forwarded-for': forwardedFor });
    expect(logged.slice(before).filter((line) => line.includes('SURF_PROXY_HOPS'))).toEqual([
      expect.stringContaining(complaint),
    ]);
    server.clock.set(null);
  },
);

test('a proxy on the same machine does not switch the request limit off', async () => {
  const replies = [];
  for (let request = 0; request < 101; request++)
    replies.push(await get('/api/auth/methods', { 'x-forwarded-for': '127.0.0.2' }));
  expect(replies.at(-1).status).toBe(429);
});

test('of two accounts that post one checkout id at once, one is told that it is taken', async () => {
  const [filmer, ...buyers] = [await server.person(), await server.person(), await server.person()];
  const clip = await publishClip(filmer, {
    spotId: (await server.spot()).id,
    recordedStart: '2026-11-01T08:00:00Z',
  });
  const order = { id: randomUUID(), clipIds: [clip.id], amountJpy: clip.priceJpy };
  const replies = await Promise.allSettled(buyers.map(({ api }) => api.purchases.startCheckout(order)));
  expect(replies.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['id_taken']);

  // The embedded database has one connection and cannot race, so the clash itself is made too.
  const clash = await server.ctx.db
    .execute(sql`insert into checkouts select * from checkouts`)
    .catch((error) => error);
  expect(errorReply(clash, 'en', server.ctx.log).code).toBe('id_taken');
});

test('logs hold no address, code, token or signed link', async () => {
  const filmer = await server.person();
  await server.anonymous.auth.requestCode({ email: filmer.email });
  const clip = await publishClip(filmer, {
    spotId: (await server.spot()).id,
    recordedStart: '2026-11-01T08:00:00Z',
  });
  await fetch(clip.thumbUrl);
  await server.ctx.db
    .execute(sql`select ${filmer.email}::text, 1 / 0`)
    .catch((err) => server.ctx.log.error({ err }, 'request failed'));
  const text = logged.join('');
  expect(text).toContain('division by zero');
  for (const secret of [filmer.email, await filmer.accessToken(), 'signature', server.mailbox.at(-1).subject])
    expect(text).not.toContain(secret);
});

test('a failed job shows in the metrics and the command, and can be retried', async () => {
  const { boss } = server.ctx.queue;
  const id = await boss.send('auth.forget-expired', {}, { retryLimit: 0, startAfter: 3600 });
  await boss.fail('auth.forget-expired', id, { message: 'the disk was full' });

  expect((await get('/metrics')).status).toBe(401);
  const metrics = await (await get('/metrics', { authorization: `Bearer ${METRICS_TOKEN}` })).text();
  expect(metrics).toContain('surf_jobs_failed{queue="auth.forget-expired"} 1');
  expect(metrics).toContain('surf_request_seconds_count{route="accounts.me",status="401"} 1');
  expect((await server.command('jobs failed')).rows).toMatchObject([{ id, error: 'the disk was full' }]);

  await server.command('jobs retry [id]', { id });
  expect((await server.command('jobs failed')).rows).toEqual([]);
});
