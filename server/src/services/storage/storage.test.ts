import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Upload } from '@tus/server';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startMinio } from '../../../../scripts/minio.ts';
import { findProgram } from '../../../../scripts/system-tools.ts';
import { buyClips, publishClip } from '../../../test/actions.ts';
import { startServer } from '../../../test/server.ts';
import { sampleVideo } from '../../../test/videos.ts';

describe.for(['disk', 's3'])('%s storage', (kind) => {
  if (kind === 's3' && !findProgram('minio')) return test.skip('needs minio on PATH');
  let minio, server, storage;

  beforeAll(async () => {
    minio = kind === 's3' ? await startMinio() : null;
    for (const [name, value] of Object.entries(minio?.env ?? {}))
      if (name.startsWith('AWS')) vi.stubEnv(name, value);
    server = await startServer(minio?.env);
    storage = server.ctx.storage;
  });
  afterAll(async () => {
    await server.stop();
    await minio?.stop();
    vi.unstubAllEnvs();
  });

  test('stores, reads, lists and removes files', async () => {
    await storage.put('a/1/one.jpg', Buffer.from('one'));
    await storage.withFile('a/1/one.jpg', (path) => storage.put('a/10/two.jpg', { path }));
    expect(String(await buffer(await storage.get('a/10/two.jpg')))).toBe('one');
    expect((await Array.fromAsync(storage.keys())).sort()).toEqual(['a/1/one.jpg', 'a/10/two.jpg']);
    await storage.remove('a/1/');
    await storage.remove('a/missing.jpg');
    expect([await storage.size('a/1/one.jpg'), await storage.size('a/10/two.jpg')]).toEqual([null, 3]);
    await expect(storage.get('a/1/one.jpg')).rejects.toThrow();
  });

  test('a signed link serves ranges and downloads, and nothing once altered or expired', async () => {
    await storage.put('b/clip.mp4', Buffer.from('0123456789'));
    await storage.put('b/other.mp4', Buffer.from('secret'));
    const url = await storage.signedUrl('b/clip.mp4', { downloadAs: 'my ride.mp4' });
    const part = await fetch(url, { headers: { range: 'bytes=2-4' } });
    expect([part.status, await part.text(), part.headers.get('content-type')]).toEqual([
      206,
      '234',
      'video/mp4',
    ]);
    expect(part.headers.get('content-disposition')).toBe('attachment; filename="my ride.mp4"');
    expect((await fetch(url.replace('clip.mp4', 'other.mp4'))).status).toBe(403);
    server.clock.advance(-16 * 60_000);
    const old = await storage.signedUrl('b/clip.mp4');
    server.clock.set(null);
    expect((await fetch(old)).status).toBe(403);
  });

  test('an upload sent in uneven pieces is kept whole, and leaves nothing behind', async () => {
    const [id, bytes] = [randomUUID(), randomBytes(20_000_000)];
    await storage.uploads.create(new Upload({ id, size: bytes.length, offset: 0 }));
    for (const end of [1000, 18_000_000, bytes.length]) {
      const { offset } = await storage.uploads.getUpload(id);
      expect(await storage.uploads.write(Readable.from([bytes.subarray(offset, end)]), id, offset)).toBe(end);
    }
    await storage.keepUpload(id, 'c/master.mp4');
    await storage.keepUpload(id, 'c/master.mp4');
    await storage.uploads.remove(id);
    expect((await buffer(await storage.get('c/master.mp4'))).equals(bytes)).toBe(true);
    await expect(storage.uploads.getUpload(id)).rejects.toMatchObject({ status_code: 404 });
    expect(await storage.size(id)).toBeNull();
  });

  test('a second writer makes the first let go of an upload', async () => {
    const [first, second] = [storage.uploadLocker.newLock('u'), storage.uploadLocker.newLock('u')];
    const order = [];
    await first.lock(new AbortController().signal, () => {
      order.push('first let go');
      return first.unlock();
    });
    await second.lock(new AbortController().signal, () => undefined);
    order.push('second holds');
    await second.unlock();
    expect(order).toEqual(['first let go', 'second holds']);
  });

  test('a clip goes from upload to its buyer', async () => {
    const [filmer, surfer] = [await server.person(), await server.person()];
    const clip = await publishClip(filmer, {
      spotId: (await server.spot()).id,
      recordedStart: '2026-11-01T08:00:00+09:00',
    });
    const { id } = await buyClips(surfer, clip);
    const { url } = await surfer.api.purchases.download({ id: clip.id });
    expect(
      Buffer.from(await (await fetch(url)).arrayBuffer()).equals(await readFile(await sampleVideo())),
    ).toBe(true);
    const head = await fetch(url, { method: 'HEAD' });
    expect([head.status, head.url.includes('X-Amz-Expires=60&')]).toEqual([200, kind === 's3']);
    await server.command('refund <id>', { id });
    expect((await fetch(url)).status).toBe(404);
  });
});
