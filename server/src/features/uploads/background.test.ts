// The client here does what an iPhone's background session does: one long PATCH, late, and repeated whole.
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { ORIGINAL_DUE_HOURS } from '@surf/core/clips';
import { HOUR_MS, MINUTE_MS } from '@surf/core/common';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';

const MB = 1024 ** 2;
let server: TestServer;
let filmer: Person;
let bytes: Buffer;
let clip: { id: string; uploadUrl: string; backgroundUploadUrl: string };

beforeAll(async () => {
  server = await startServer();
  // A box that players skip, of bytes that would show any slip in the join.
  const padding = randomBytes(3 * MB);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  bytes = Buffer.concat([await readFile(await sampleVideo()), padding]);
});
beforeEach(async () => {
  server.clock.set(null);
  filmer = await server.person();
  clip = await filmer.api.clips.create({
    id: randomUUID(),
    spotId: (await server.spot()).id,
    recordedStart: '2026-07-01T07:42:00.000Z',
    priceJpy: 1000,
    fileName: 'ride.mp4',
    sizeBytes: bytes.length,
    sha256: hash('sha256', bytes),
  });
});
afterAll(() => server.stop());

function open(url: string, offset: number, end = bytes.length): ClientRequest {
  const headers = {
    'Tus-Resumable': '1.0.0',
    'Content-Type': 'application/offset+octet-stream',
    'Upload-Offset': offset,
    'Content-Length': end - offset,
  };
  return request(url, { method: 'PATCH', headers }).on('error', () => {});
}

async function patch(url: string, offset: number, end = bytes.length): Promise<[number?, number?]> {
  const sending = open(url, offset, end).end(bytes.subarray(offset, end));
  const [reply] = (await once(sending, 'response')) as [IncomingMessage];
  return [reply.resume().statusCode, Number(reply.headers['upload-offset'])];
}

/** Sends the start of a long request, and leaves its connection hanging. */
async function hangAfter(offset: number, end: number): Promise<ClientRequest> {
  const sending = open(clip.backgroundUploadUrl, offset);
  sending.write(bytes.subarray(offset, end));
  const held = async (): Promise<number> => (await server.ctx.storage.uploads.getUpload(clip.id)).offset;
  await vi.waitFor(async () => expect(await held()).toBe(end), { timeout: 30_000 });
  return sending;
}

async function expectVerified(): Promise<void> {
  await server.idle();
  expect(await filmer.api.clips.get({ id: clip.id })).toMatchObject({ original: 'verified' });
}

test('one long PATCH, begun hours late, is cut twice and repeated from its old offset', async () => {
  await patch(clip.uploadUrl, 0, 1000);
  server.clock.advance(9 * HOUR_MS);
  expect((await patch(clip.uploadUrl, 1000, 2000))[0]).toBe(403);

  (await hangAfter(1000, MB + 7)).destroy();
  const dead = await hangAfter(1000, 2 * MB + 13);
  expect(await patch(clip.backgroundUploadUrl, 1000)).toEqual([204, bytes.length]);
  dead.destroy();
  await expectVerified();
  // The reply may be lost too.
  expect(await patch(clip.backgroundUploadUrl, 1000, 5000)).toEqual([204, bytes.length]);
});

test('a repeat with nothing new changes nothing, a gap is refused, and the ordinary link stays strict', async () => {
  await patch(clip.backgroundUploadUrl, 0, 5000);
  expect(await patch(clip.backgroundUploadUrl, 0, 5000)).toEqual([204, 5000]);
  expect((await patch(clip.backgroundUploadUrl, 5001, 6000))[0]).toBe(409);
  expect((await patch(clip.uploadUrl, 0, 6000))[0]).toBe(409);
  expect(await patch(clip.backgroundUploadUrl, 4999, 5001)).toEqual([204, 5001]);
  await patch(clip.backgroundUploadUrl, 0);
  await expectVerified();
});

test('the link allows only HEAD and PATCH, for as long as the original may take', async () => {
  const status = async (method: string): Promise<number> =>
    (await fetch(clip.backgroundUploadUrl, { method, headers: { 'Tus-Resumable': '1.0.0' } })).status;
  await patch(clip.backgroundUploadUrl, 0, 5000);
  expect(await (await fetch(clip.backgroundUploadUrl)).text()).not.toContain('ftyp');
  for (const method of ['PUT', 'POST', 'DELETE']) expect([404, 405]).toContain(await status(method));
  server.clock.advance(ORIGINAL_DUE_HOURS * HOUR_MS - 10 * MINUTE_MS);
  expect(await status('HEAD')).toBe(200);
  server.clock.advance(11 * MINUTE_MS);
  expect(await status('HEAD')).toBe(403);
});
