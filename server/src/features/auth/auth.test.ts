import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { DAY_MS, MINUTE_MS } from '@surf/core/common';
import { jwtVerify, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { loopbackService, type LoopbackService } from '../../../test/loopback-service.ts';
import { apiClient, startServer, type TestServer } from '../../../test/server.ts';
import { startSignIn } from './tokens.ts';
import { identityProviders } from '../../services/identity/index.ts';
import { identities } from './tables.ts';

const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const [providerKeys, strangerKeys] = [rsaKeys(), rsaKeys()];
const operatorKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE = { iss: 'https://appleid.apple.com', aud: 'app.example.surf', nonce: hash('sha256', 'once') };
const GOOGLE = { iss: 'https://accounts.google.com', aud: 'web-client' };

const mails: { to: string; raw: string }[] = [];
let mailIsDown = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 100,
  onMailFrom: (_address, _session, done) =>
    done(mailIsDown ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('nobody@') ? new Error('No such user') : null),
  onData(stream, { envelope }, done) {
    void text(stream).then((raw) => done(void mails.push({ to: envelope.rcptTo[0]?.address ?? '', raw })));
  },
});

let server: TestServer;
let provider: LoopbackService;
const revoked: string[] = [];

beforeAll(async () => {
  // Apple's two endpoints check the client secret as Apple documents it. A code here is its subject.
  provider = await loopbackService(async ({ url, body }) => {
    if (url.pathname === '/down') return { status: 503 };
    if (url.pathname === '/auth/keys')
      return { json: { keys: [{ ...providerKeys.publicKey.export({ format: 'jwk' }), kid: 'k1' }] } };
    const form = Object.fromEntries(new URLSearchParams(body));
    const claims = { issuer: 'TEAM', audience: APPLE.iss, subject: form.client_id, algorithms: ['ES256'] };
    const secret = await jwtVerify(form.client_secret ?? '', operatorKeys.publicKey, claims).catch(
      () => null,
    );
    if (secret?.protectedHeader.kid !== 'KEY') return { status: 400, json: { error: 'invalid_client' } };
    if (url.pathname === '/auth/revoke') return { status: revoked.push(form.token ?? '') && 200 };
    if (form.code === 'spent') return { status: 400, json: { error: 'invalid_grant' } };
    return { json: { refresh_token: `grant-${form.code}`, id_token: await idToken({ sub: form.code }) } };
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'Surf Clips <codes@example.com>',
    APPLE_BUNDLE_ID: APPLE.aud,
    APPLE_ID_URL: provider.url,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_KEY: String(operatorKeys.privateKey.export({ type: 'pkcs8', format: 'pem' })).replaceAll(
      '\n',
      '\\n',
    ),
    GOOGLE_WEB_CLIENT_ID: GOOGLE.aud,
    GOOGLE_KEYS_URL: `${provider.url}/auth/keys`,
    LOG_LEVEL: 'error',
  });
});
afterEach(() => server.clock.set(null));
afterAll(async () => {
  await server.stop();
  provider.close();
  smtp.close();
});

const auth = () => server.anonymous.auth;
const as = (tokens: { accessToken: string }) => apiClient(server.url, () => tokens.accessToken);
const newAddress = () => `${randomUUID()}@example.com`;
const refused = (attempt: Promise<unknown>, code: string) => expect(attempt).rejects.toMatchObject({ code });
const otherThan = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(email = newAddress()) {
  await auth().requestCode({ email });
  return {
    email,
    code: /^Subject: (\d{6})/m.exec(mails.findLast(({ to }) => to === email)?.raw ?? '')?.[1] ?? '',
  };
}
const signIn = async (email?: string) => auth().verifyCode(await codeFor(email));

const idToken = (claims: JWTPayload, key = providerKeys.privateKey) =>
  new SignJWT({ exp: Date.now() / 1000 + 600, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'k1' })
    .sign(key);
const appleProof = async (sub: string, claims: JWTPayload = {}) =>
  ({
    provider: 'apple',
    identityToken: await idToken({ ...APPLE, sub, ...claims }),
    nonce: 'once',
    authorizationCode: sub,
  }) as const;
const googleProof = async (sub: string, claims: JWTPayload = {}) =>
  ({ provider: 'google', identityToken: await idToken({ ...GOOGLE, sub, ...claims }) }) as const;
const accountOf = async (tokens: Promise<{ accessToken: string }>) =>
  (await as(await tokens).accounts.me()).id;

describe('codes', () => {
  test('a code arrives by SMTP and works once, however the address is typed', async () => {
    const { code } = await codeFor('surfer@example.com');
    expect(mails.at(-1)?.raw).toContain('From: Surf Clips <codes@example.com>');
    const proof = { email: ' Ｓurfer@Example.com ', code };
    expect(await as(await auth().verifyCode(proof)).accounts.me()).toMatchObject({
      email: 'surfer@example.com',
    });
    await refused(auth().verifyCode(proof), 'code_expired');
  });

  test('a code lasts ten minutes', async () => {
    server.clock.set(new Date());
    const [early, late] = [await codeFor(), await codeFor()];
    server.clock.advance(10 * MINUTE_MS - 1);
    await expect(auth().verifyCode(early)).resolves.toHaveProperty('accessToken');
    server.clock.advance(1);
    await refused(auth().verifyCode(late), 'code_expired');
  });

  test('only five guesses count, even at once, and they use the code up', async () => {
    const proof = await codeFor();
    const guess = () =>
      auth()
        .verifyCode({ ...proof, code: otherThan(proof.code) })
        .catch((error) => error.code);
    const answers = await Promise.all(Array.from({ length: 12 }, guess));
    expect(answers.filter((answer) => answer === 'code_wrong')).toHaveLength(5);
    await refused(auth().verifyCode(proof), 'code_expired');
  });

  test('a code is good only for its address, and an address gets eight an hour', async () => {
    const { email, code } = await codeFor();
    await refused(auth().verifyCode({ email: newAddress(), code }), 'code_expired');
    await Promise.all(Array.from({ length: 7 }, () => auth().requestCode({ email })));
    await refused(auth().requestCode({ email }), 'too_many_requests');
  });

  test('an address that the mail server refuses is said to be at fault', async () => {
    await refused(auth().requestCode({ email: 'nobody@example.com' }), 'address_refused');
  });
});

describe('tokens', () => {
  test('a device hears that its account was deleted, however old its token, and nobody else does', async () => {
    const person = await server.person();
    const tokens = await startSignIn(server.ctx, person.id);
    const refresh = (sent) => apiClient(server.url).auth.refresh(sent);
    await apiClient(server.url).auth.signOut(tokens);
    await expect(refresh(tokens)).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    await person.api.profile.deleteAccount();
    server.clock.advance(30 * DAY_MS);
    await expect(refresh(tokens)).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
    const unsigned = new UnsecuredJWT({ sub: person.id }).encode();
    await expect(refresh({ ...tokens, accessToken: unsigned })).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('an access token lasts 15 minutes, and its refresh token 180 idle days', async () => {
    const tokens = await signIn();
    server.clock.advance(14 * MINUTE_MS);
    await expect(as(tokens).accounts.me()).resolves.toHaveProperty('id');
    server.clock.advance(MINUTE_MS + 1000);
    await refused(as(tokens).accounts.me(), 'unauthorized');
    const next = await auth().refresh(tokens);
    await expect(as(next).accounts.me()).resolves.toHaveProperty('id');
    server.clock.advance(180 * DAY_MS);
    await refused(auth().refresh(next), 'unauthorized');
  });

  test('a device whose reply was lost can repeat its refresh, and nobody else can', async () => {
    const { refreshToken } = await startSignIn(server.ctx, (await server.person()).id);
    const attempt = { refreshToken, attemptId: crypto.randomUUID() };
    const lost = await auth().refresh(attempt);
    expect((await auth().refresh(attempt)).refreshToken).toBe(lost.refreshToken);
    await refused(auth().refresh({ refreshToken, attemptId: crypto.randomUUID() }), 'unauthorized');
    await refused(auth().refresh(lost), 'unauthorized');
  });

  test('reusing a refresh token ends its family and no other', async () => {
    const email = newAddress();
    const [first, otherDevice] = [await signIn(email), await signIn(email)];
    const second = await auth().refresh(first);
    await refused(auth().refresh(first), 'unauthorized');
    await refused(auth().refresh(second), 'unauthorized');
    await refused(as(second).accounts.me(), 'unauthorized');
    await expect(as(otherDevice).accounts.me()).resolves.toMatchObject({ email });
  });

  test('an altered token is refused and signs nobody out; signing out acts at once', async () => {
    const tokens = await signIn();
    await refused(
      auth().refresh({ refreshToken: tokens.refreshToken.replace('.0.', '.1.') }),
      'unauthorized',
    );
    await refused(as({ accessToken: tokens.refreshToken }).accounts.me(), 'unauthorized');
    await expect(as(tokens).accounts.me()).resolves.toHaveProperty('id');
    await auth().signOut(tokens);
    await refused(as(tokens).accounts.me(), 'unauthorized');
    await refused(auth().refresh(tokens), 'unauthorized');
  });
});

describe('Apple and Google', () => {
  test('the app is told which are set up', async () => {
    expect(await auth().methods()).toEqual({
      codeInTerminal: false,
      apple: true,
      google: { webClientId: GOOGLE.aud, iosClientId: null },
    });
  });

  test('an identity is its provider and subject, never the address in its token', async () => {
    const email = newAddress();
    const google = await accountOf(auth().verifyIdentity(await googleProof('same', { email })));
    expect(
      await accountOf(auth().verifyIdentity(await googleProof('same', { iss: 'accounts.google.com' }))),
    ).toBe(google);
    expect(await accountOf(auth().verifyIdentity(await appleProof('same', { email })))).not.toBe(google);
    expect(await accountOf(signIn(email))).not.toBe(google);
  });

  test.each<[string, () => Promise<object>]>([
    ['another audience', () => appleProof('a', { aud: 'another.app' })],
    ['another issuer', () => appleProof('a', { iss: GOOGLE.iss })],
    ['a past expiry', () => appleProof('a', { exp: 1 })],
    ['no expiry', () => appleProof('a', { exp: undefined })],
    ['another nonce', async () => ({ nonce: 'other' })],
    ['no nonce', async () => ({ ...(await appleProof('a', { nonce: undefined })), nonce: undefined })],
    [
      'another key',
      async () => ({ identityToken: await idToken({ ...APPLE, sub: 'a' }, strangerKeys.privateKey) }),
    ],
    [
      'no signature',
      async () => ({ identityToken: new UnsecuredJWT({ ...APPLE, sub: 'a', exp: 4e9 }).encode() }),
    ],
    ['no token in it', async () => ({ identityToken: 'hello' })],
  ])('a proof with %s is refused', async (_name, change) => {
    await refused(
      auth().verifyIdentity({ ...(await appleProof('a')), ...(await change()) }),
      'identity_invalid',
    );
  });

  test('a provider that is off takes no token, and one that is down says so', async () => {
    const { settings, clock } = server.ctx;
    const proof = await googleProof('a');
    expect(
      await identityProviders({ ...settings, GOOGLE_WEB_CLIENT_ID: undefined }, clock).verify(proof),
    ).toBeNull();
    const down = identityProviders({ ...settings, GOOGLE_KEYS_URL: `${provider.url}/down` }, clock);
    await refused(down.verify(proof), 'provider_unreachable');
  });

  test("deleting the account revokes Apple's grant, which was kept encrypted", async () => {
    await auth().verifyIdentity(await appleProof('leaver'));
    const tokens = await auth().verifyIdentity({
      ...(await appleProof('leaver')),
      authorizationCode: 'spent',
    });
    expect(JSON.stringify(await server.ctx.db.select().from(identities))).not.toContain('grant-leaver');
    await as(tokens).profile.deleteAccount();
    await server.idle();
    expect(revoked).toContain('grant-leaver');
  });
});

describe('linked methods', () => {
  test('Apple, Google and e-mail reach one account once each is proved', async () => {
    const tokens = auth().verifyIdentity(await appleProof('linker'));
    const [api, id, proof] = [as(await tokens), await accountOf(tokens), await codeFor()];
    await refused(api.auth.unlink({ method: 'apple' }), 'last_method');
    await refused(api.auth.linkEmail({ ...proof, code: otherThan(proof.code) }), 'code_wrong');
    await api.auth.linkEmail(proof);
    await api.auth.linkIdentity(await googleProof('linker'));
    expect(await accountOf(signIn(proof.email))).toBe(id);
    expect(await accountOf(auth().verifyIdentity(await googleProof('linker')))).toBe(id);

    expect(await api.auth.unlink({ method: 'apple' })).toEqual({
      email: proof.email,
      apple: false,
      google: true,
    });
    await server.idle();
    expect(revoked).toContain('grant-linker');
  });

  test("another account's method cannot be taken, and a replaced address is told", async () => {
    const [owner, other] = [await server.person(), await server.person()];
    await owner.api.auth.linkIdentity(await googleProof('owned'));
    await refused(other.api.auth.linkIdentity(await googleProof('owned')), 'method_taken');
    await refused(other.api.auth.linkEmail(await codeFor(owner.email)), 'method_taken');
    await other.api.auth.linkEmail(await codeFor());
    expect(mails.at(-1)).toMatchObject({
      to: other.email,
      raw: expect.stringContaining('no longer signs in'),
    });
  });
});

test('codes that could not be mailed use no allowance, and leave the last good code working', async () => {
  const email = 'outage@example.com';
  await server.anonymous.auth.requestCode({ email });
  const code = /\d{6}(?= is your)/.exec(mails.at(-1).raw)[0];
  mailIsDown = true;
  server.ctx.log.level = 'silent';
  for (let request = 0; request < 10; request++)
    await expect(server.anonymous.auth.requestCode({ email })).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
  mailIsDown = false;
  expect(await server.anonymous.auth.verifyCode({ email, code })).toHaveProperty('accessToken');
  await server.anonymous.auth.requestCode({ email });
});
