import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { contract } from '@surf/core/contract';
import { serverUrl } from '@/platform/server-url';
import { acceptSignIn } from '@/platform/sign-in-state';
import { connectFileSystem } from './file-system';
import { createNetwork } from './network';

const START_MS = 180_000;

/**
 * Call at the top of a test file: its tests then talk to the whole server, on an empty database of their own,
 * through the app's own API client.
 */
export function withRealServer() {
  let child, url;
  const waiting = new Map();
  const replyTo = (id) => new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
  const call =
    (name) =>
    (...args) => {
      const id = randomUUID();
      child.send({ id, name, args });
      return replyTo(id);
    };
  // The app's address for the server is fixed when it is built, and this one's port is whichever was free.
  const { link, fetch, send } = createNetwork((address) => address.replace(serverUrl, url));
  globalThis.fetch = fetch;
  connectFileSystem(send);

  beforeAll(async () => {
    child = fork(path.join(__dirname, '../../server/test/serve-for-app.ts'), { execArgv: [] });
    child.on('message', ({ id, result, error }) =>
      error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(result),
    );
    child.on('exit', () => waiting.forEach(({ reject }) => reject(new Error('The server stopped'))));
    await replyTo(0);
    url = await call('url')();
  }, START_MS);
  beforeEach(() => Object.assign(link, { sent: [], drop: () => false, hold: null }) && undefined);
  afterAll(() => new Promise((resolve) => child.on('exit', () => resolve()).disconnect()), START_MS);

  const tokensFor = (email = `${randomUUID()}@example.com`) => call('signIn')(email);
  return {
    link,
    /** Signs the app in, as someone new unless an address is given. */
    signIn: async (email) => acceptSignIn(await tokensFor(email)),
    /** Someone else, with an API client of their own, as the helpers in server/test/actions.ts take. */
    async person(email) {
      const headers = { authorization: `Bearer ${(await tokensFor(email)).accessToken}` };
      return { api: createORPCClient(new OpenAPILink(contract, { url: `${url}/api`, headers })) };
    },
    /** These work as on `TestServer` in server/test/server.ts, but all give promises. */
    /** Calls a helper of server/test/actions.ts in the server's process, as the person with this address. */
    act: call('act'),
    idle: call('idle'),
    setClock: call('setClock'),
    command: call('command'),
    mailbox: call('mailbox'),
  };
}
