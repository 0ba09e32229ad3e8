import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@surf/core/common';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { buffer } from 'node:stream/consumers';
import { fileHolding } from '../../../test/odd-videos.ts';
import { apiClient, startServer, type TestServer } from '../../../test/server.ts';
import { beginUpload, isListed, isSettled } from '../../../test/uploading.ts';
import { sampleVideo } from '../../../test/videos.ts';
import { readSettings } from '../../settings.ts';
import { restore } from '../../wiring/restore.ts';
import { removeClip } from '../clips/index.ts';
import { expireUploads } from './expire.ts';

const SURF_SECRET = 'the same secret on the old and the new server';
let server: TestServer;
let spotId: string;

beforeAll(async () => {
  server = await startServer({ SURF_SECRET });
  spotId = (await server.spot()).id;
});
afterAll(() => server.stop());

const bytesAt = async (url: string): Promise<Buffer> => Buffer.from(await (await fetch(url)).arrayBuffer());

test('a filmer gets back what is on sale, held or refused, alone or as one archive, but not what was taken down', async () => {
  const filmer = await server.person();
  const send = async (file: string, fileName: string, minute: number, timeSource?: 'unknown') => {
    const recordedStart = `2026-07-01T07:0${minute}:00.000Z`;
    const upload = await beginUpload(filmer, file, { spotId, fileName, recordedStart, timeSource });
    await upload.sendOriginal();
    return { ...(await upload.until(isSettled)), bytes: upload.bytes };
  };
  const kept = [
    await send(await sampleVideo(), '波 1.MP4', 1),
    await send(await sampleVideo({ seconds: 2 }), '波 1.mp4', 2),
    await send(await fileHolding('notes.mp4', 'Bring wax.'), '../../notes.mp4', 3),
  ];
  const takenDown = await send(await sampleVideo(), 'gone.mp4', 4);
  await server.ctx.db.transaction((tx) => removeClip(server.ctx, tx, takenDown.id));
  await beginUpload(filmer, await sampleVideo(), { spotId, recordedStart: takenDown.recordedStart });

  const { url, clipCount } = await filmer.api.outings.download({ id: takenDown.outingId });
  const reply = await fetch(url);
  const archive = Buffer.from(await reply.arrayBuffer());
  expect([clipCount, reply.headers.get('Content-Length')]).toEqual([3, String(archive.length)]);
  const [zip, files] = [await fromBufferPromise(archive), new Map<string, Buffer>()];
  for await (const entry of zip.eachEntry())
    files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  expect([...files.keys()]).toEqual(['波 1.MP4', '波 1 (2).mp4', '_.._notes.mp4']);
  expect([...files.values()].every((bytes, n) => kept[n]?.bytes.equals(bytes))).toBe(true);
  expect((await fetch(url.replace(filmer.id, takenDown.id))).status).toBe(403);

  const held = await send(await sampleVideo(), 'held.mp4', 5, 'unknown');
  expect(held.hold).toBe('time_unknown');
  for (const { id, bytes } of [...kept, held])
    expect((await bytesAt((await filmer.api.purchases.download({ id })).url)).equals(bytes)).toBe(true);
  await expect(filmer.api.purchases.download({ id: takenDown.id })).rejects.toMatchObject({ status: 404 });
});

test('a backup whose files are newer than its rows restores clips that go on to verify', async () => {
  const [filmer, file] = [await server.person(), await sampleVideo()];
  const [arrived, arriving] = [
    await beginUpload(filmer, file, { spotId }),
    await beginUpload(filmer, file, { spotId }),
  ];
  for (const upload of [arrived, arriving]) {
    await upload.sendCopy(file);
    await upload.until(isListed);
  }
  const dir = await mkdtemp(path.join(tmpdir(), 'surf-backup-'));
  await using cleanUp = new AsyncDisposableStack();
  cleanUp.defer(() => rm(dir, { recursive: true }));

  // The rows are read while one original waits for its check, and the files only once both are verified.
  const { storage } = server.ctx;
  const checking = Promise.withResolvers<void>();
  cleanUp.defer(() => void (server.ctx.storage = storage));
  server.ctx.storage = {
    ...storage,
    withFile: (key, work) => checking.promise.then(() => storage.withFile(key, work)),
    async *keys() {
      checking.resolve();
      await arriving.sendOriginal();
      for (const upload of [arrived, arriving]) await upload.until(isSettled);
      await server.idle();
      yield* storage.keys();
    },
  };
  await arrived.sendOriginal();
  await server.command('backup <dir>', { dir: path.join(dir, 'backup') });
  expect(await readdir(path.join(dir, 'backup/files/clips', arrived.id))).not.toContain('copies');

  const target = { DATABASE_URL: '', SURF_DATA_DIR: path.join(dir, 'data'), SURF_SECRET };
  await restore(readSettings(target), path.join(dir, 'backup'));
  const restored = cleanUp.adopt(await startServer(target), (started) => started.stop());
  await restored.idle();
  const api = apiClient(restored.url, () => filmer.accessToken());
  for (const { id } of [arrived, arriving]) {
    const clip = await api.clips.get({ id });
    expect(clip).toMatchObject({ state: 'published', original: 'verified' });
    expect((await fetch(String(clip.previewUrl))).status).toBe(200);
  }
});

test('an original that has not come is flagged, and its filmer is reminded twice', async () => {
  const [filmer, file] = [await server.person(), await sampleVideo()];
  server.clock.set('2026-07-01T09:00:00Z');
  const upload = await beginUpload(filmer, file, { spotId });
  await beginUpload(filmer, file, { spotId });
  await upload.sendCopy(file);
  const { originalDueAt, outingId } = await upload.until(isListed);
  expect(originalDueAt).toBe('2026-07-04T09:00:00.000Z');
  expect(await filmer.api.outings.get({ id: outingId })).toMatchObject({ originalsMissing: 2 });

  const reminders: number[] = [];
  for (const hours of [2, 1, 1, 44, 1]) {
    server.clock.advance(hours * HOUR_MS);
    await server.runJob(expireUploads, {});
    reminders.push((await filmer.api.notifications.list({})).items.length);
  }
  expect(reminders).toEqual([0, 1, 1, 2, 2]);
  const [last] = (await filmer.api.notifications.list({})).items;
  expect(last).toMatchObject({ kind: 'original_awaited', path: `/outings/${outingId}` });
  expect(last?.body).toContain('24 h');
});
