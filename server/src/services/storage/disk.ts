import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { copyFile, glob, link, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@surf/core/common';
import type { Locker } from '@tus/server';
import send from 'send';
import type { Links } from '../../platform/signing.ts';
import { DiskUploads } from './disk-uploads.ts';
import { CACHE_CONTROL, type Storage } from './storage.ts';

async function sync(file: string): Promise<void> {
  await using handle = await open(file);
  await handle.sync();
}

/** After a crash, `target` is either whole or as it was. */
async function writeThrough(
  draft: string,
  target: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  await mkdir(path.dirname(target), { recursive: true });
  try {
    await write(draft);
    await sync(draft);
    await rename(draft, target);
    await sync(path.dirname(target));
  } finally {
    await rm(draft, { force: true });
  }
}

/** Another node may be writing a fresh one. A link keeps its file's times, all but `ctime`. */
async function clearOldDrafts(dir: string): Promise<void> {
  for (const name of await readdir(dir)) {
    const draft = await stat(path.join(dir, name), { throwIfNoEntry: false });
    if (draft && Date.now() - draft.ctimeMs > 10 * MINUTE_MS) await rm(path.join(dir, name), { force: true });
  }
}

export async function openDiskStorage(dir: string, links: Links, uploadLocker: Locker): Promise<Storage> {
  const [filesDir, uploadsDir] = [path.join(dir, 'files'), path.join(dir, 'uploads')];
  const draftsDir = path.join(filesDir, '.drafts');
  for (const folder of [uploadsDir, draftsDir]) await mkdir(folder, { recursive: true });
  await clearOldDrafts(draftsDir);
  const writeDurably = (target: string, write: (draft: string) => Promise<void>): Promise<void> =>
    writeThrough(path.join(draftsDir, randomUUID()), target, write);
  const pathOf = (key: string): string => path.join(filesDir, key);
  const serve: Storage['serve'] = (http, key, { downloadAs }) => {
    if (downloadAs) http.attachment(downloadAs);
    http.set({ 'Cache-Control': CACHE_CONTROL, 'Access-Control-Allow-Origin': '*' });
    http.status = 200;
    http.respond = false;
    const options = { root: filesDir, cacheControl: false, highWaterMark: 512 * 1024 };
    send(http.req, encodeURI(`/${key}`), options).pipe(http.res);
    return Promise.resolve();
  };

  return {
    put: (key, content) =>
      writeDurably(pathOf(key), (draft) =>
        Buffer.isBuffer(content) ? writeFile(draft, content) : copyFile(content.path, draft),
      ),
    get: async (key) => createReadStream('', { fd: await open(pathOf(key)) }),
    size: async (key) => (await stat(pathOf(key), { throwIfNoEntry: false }))?.size ?? null,
    withFile: (key, work) => work(pathOf(key)),
    async *keys() {
      for await (const entry of glob('**', { cwd: filesDir, withFileTypes: true })) {
        if (entry.isFile() && !entry.name.endsWith('.draft'))
          yield path.relative(filesDir, path.join(entry.parentPath, entry.name));
      }
    },
    remove: (keyOrPrefix) => rm(pathOf(keyOrPrefix), { recursive: true, force: true }),
    signedUrl: (key, { downloadAs } = {}) =>
      Promise.resolve(
        links.sign(
          `/media/${key}${downloadAs ? `?${new URLSearchParams({ name: downloadAs }).toString()}` : ''}`,
        ),
      ),
    serve,
    uploads: new DiskUploads({ directory: uploadsDir }),
    uploadLocker,
    keepUpload: (uploadId, key) =>
      writeDurably(pathOf(key), (draft) => link(path.join(uploadsDir, uploadId), draft)),
    mount(router) {
      router.get('/media/*key', (http) => {
        links.check(http.url);
        return serve(http, String(http.params.key), { downloadAs: http.query.name?.toString() });
      });
    },
  };
}
