import { DAY_MS } from '@surf/core/common';
import { create } from 'zustand';
import { newId } from '@/platform/new-id';
import { blobOf, blobs, holdBlob } from '../../device/blobs.web';
import type * as Native from './cut-files';

/** Cuts go to the site's own files, which keeps them out of memory and lets them outlast a reload. */
const FOLDER = 'cuts';
const PREFIX = 'cut-';
/** By then nothing waits for a cut: the tab that made it was closed midway. */
const ABANDONED_MS = 14 * DAY_MS;

/** It rejects on a page without HTTPS, and in some private windows. */
const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });

/** Does nothing for a file that is not a stored cut. */
export function forgetCut(uri: string): void {
  if (uri.startsWith(PREFIX))
    void folder()
      .then((cuts) => cuts.removeEntry(uri))
      .catch(() => {});
}

export const forgetCuts = async (): Promise<void> =>
  (await navigator.storage.getDirectory()).removeEntry(FOLDER, { recursive: true });

async function restore(): Promise<void> {
  for await (const [uri, entry] of await folder()) {
    const file = await (entry as FileSystemFileHandle).getFile();
    if (file.lastModified < Date.now() - ABANDONED_MS) forgetCut(uri);
    else blobs.set(uri, file);
  }
}

export const useCutsRestored = create<boolean>(() => false);
export const cutsRestored: typeof Native.cutsRestored = restore()
  .catch(() => {})
  .then(() => useCutsRestored.setState(true, true));

/** Where there are no such files, as on the local network, the browser holds the cut until the page is closed. */
const writeBlob: typeof Native.writeCutFile = async (fill) => {
  let blob = new Blob();
  const name = await fill((position, bytes) => {
    blob = new Blob([blob.slice(0, position), bytes, blob.slice(position + bytes.length)]);
    return Promise.resolve();
  });
  return holdBlob(blob, name);
};

export const writeCutFile: typeof Native.writeCutFile = async (fill) => {
  const cuts = await folder().catch(() => null);
  if (!cuts || !('createWritable' in FileSystemFileHandle.prototype)) return writeBlob(fill);
  const uri = PREFIX + newId();
  const handle = await cuts.getFileHandle(uri, { create: true });
  const stream = await handle.createWritable();
  try {
    const name = await fill((position, data) => stream.write({ type: 'write', position, data }));
    await stream.close();
    const file = await handle.getFile();
    blobs.set(uri, file);
    return { uri, name, size: file.size };
  } catch (error) {
    await stream.abort().catch(() => {});
    forgetCut(uri);
    throw error;
  }
};

/** One for each file that was played. It names a file on the disk, so it holds no memory. */
const urls = new WeakMap<Blob, string>();

export const playableUrl: typeof Native.playableUrl = (file) => {
  const blob = blobOf(file);
  const url = urls.get(blob) ?? URL.createObjectURL(blob);
  urls.set(blob, url);
  return url;
};
