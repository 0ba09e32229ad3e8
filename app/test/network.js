import { request } from 'node:http';
import { runInThisContext } from 'node:vm';

/** Node's own, from outside the test's sandbox. React Native's does not read bytes as UTF-8. */
const Response = runInThisContext('Response');

/**
 * `fetch`, and `send` for the native transfers, over real HTTP, in place of the phone's. `route` may change each request's address.
 * `link.sent` logs every request that left, and one for which `link.drop` is true fails as a lost signal would.
 * With `link.hold`, a promise, what was left to the system waits for it, as its queue may for hours.
 */
export function createNetwork(route) {
  const link = { sent: [], drop: () => false, hold: null };

  const send = ({ method, url, headers, body, signal, background }) =>
    new Promise((resolve, reject) => {
      const call = { method, url: new URL(route(url)), headers, bytes: body?.length ?? 0, background };
      if (link.drop(call)) return reject(new TypeError('Network request failed'));
      link.sent.push(call);
      const sending = request(call.url.href, { method, headers, agent: false }, (reply) => {
        const chunks = [];
        reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
        reply.on('end', () =>
          resolve({ status: reply.statusCode, headers: reply.headers, body: Buffer.concat(chunks) }),
        );
      });
      signal?.addEventListener('abort', () => sending.destroy(new Error('Aborted')));
      sending.on('error', reject);
      void Promise.resolve(background && link.hold).then(() => sending.end(body));
    });

  async function fetch(input, init) {
    const asked = new Request(input, init);
    const { method, url, signal } = asked;
    const sent = { headers: Object.fromEntries(asked.headers), body: Buffer.from(await asked.text()) };
    const { status, headers, body } = await send({ method, url, signal, ...sent });
    return new Response(body.length > 0 ? body : null, { status, headers });
  }

  return { link, fetch, send };
}
