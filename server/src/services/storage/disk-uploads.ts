import { appendFile, open } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import type { Upload } from '@tus/server';

const WRITE_BUFFER_BYTES = 2 * 1024 ** 2;
const SYNC_EVERY_MS = 100;

/** tus's file store never syncs. This one does, so an offset that was acknowledged survives a power cut. */
export class DiskUploads extends FileStore {
  /** tus takes any failure to read an upload's record for a missing upload, and its own `create` would empty the file. */
  override async create(upload: Upload): Promise<Upload> {
    await appendFile(path.join(this.directory, upload.id), '');
    await this.configstore.set(upload.id, upload);
    return this.getUpload(upload.id);
  }

  override async write(body: Readable, id: string, offset: number): Promise<number> {
    const handle = await open(path.join(this.directory, id), 'r+');
    const file = handle.createWriteStream({ start: offset, highWaterMark: WRITE_BUFFER_BYTES, flush: true });
    // Syncing while a fast upload arrives leaves little for the last sync, which the sender waits for.
    let [syncing, syncedBytes] = [false, 0];
    const early = setInterval(() => {
      if (syncing || file.bytesWritten - syncedBytes < 16 * WRITE_BUFFER_BYTES) return;
      [syncing, syncedBytes] = [true, file.bytesWritten];
      handle.datasync().then(
        () => (syncing = false),
        (error: Error) => file.destroy(error),
      );
    }, SYNC_EVERY_MS);
    await pipeline(body, file).finally(() => clearInterval(early));
    return offset + file.bytesWritten;
  }
}
