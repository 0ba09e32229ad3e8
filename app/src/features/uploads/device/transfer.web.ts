import { Upload } from 'tus-js-client';
import { blobOf } from './blobs.web';
import type * as Native from './transfer';

/** A connection that dies on a beach often hangs rather than fails. */
const STALL_MS = 45_000;

/** The browser streams a slice from the disk, so its size costs no memory. */
const CHUNK_BYTES = 64 * 1024 ** 2;

export function sendFile({ file, url, signal, onProgress, beforeEnd }: Native.Transfer): Promise<void> {
  return new Promise((resolve, reject) => {
    let stall: ReturnType<typeof setTimeout> | undefined;
    let finished = false;
    let mayEnd = !beforeEnd;
    const finish = (error?: Error): void => {
      finished = true;
      clearTimeout(stall);
      signal.removeEventListener('abort', stop);
      if (!error) return resolve();
      void upload.abort();
      reject(error);
    };
    const stop = (): void => finish(new Error('The upload was stopped'));
    const watch = (): void => {
      clearTimeout(stall);
      stall = setTimeout(stop, STALL_MS);
    };
    const ending = beforeEnd?.then(() => (mayEnd = true), finish);
    const source = {
      size: file.size,
      async slice(start: number, wantedEnd: number) {
        if (!mayEnd && start === file.size - 1) {
          clearTimeout(stall);
          await ending;
        }
        const end = Math.min(wantedEnd, mayEnd ? file.size : file.size - 1);
        const value = blobOf(file).slice(start, end);
        // tus would send a chunk that was waiting when it was aborted.
        if (finished) throw new Error('The upload was stopped');
        return { value, done: end === file.size };
      },
      close() {},
    };
    const upload = new Upload(file, {
      uploadUrl: url,
      chunkSize: CHUNK_BYTES,
      retryDelays: null,
      storeFingerprintForResuming: false,
      fingerprint: () => Promise.resolve(url),
      fileReader: { openFile: () => Promise.resolve(source) },
      onProgress(sentBytes) {
        if (finished) return;
        watch();
        onProgress(sentBytes);
      },
      onSuccess: () => finish(),
      onError: finish,
    });
    if (signal.aborted) return stop();
    signal.addEventListener('abort', stop);
    watch();
    upload.start();
  });
}
