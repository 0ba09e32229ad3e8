import { Directory, File, Paths } from 'expo-file-system';
import { fileUrl, readRange, type LocalFile } from './files';

/** A connection that dies on a beach often hangs rather than fails. The native uploaders time out by themselves. */
const HEAD_TIMEOUT_MS = 45_000;
/** Resuming copies this much at a time. It is well over the 5 MiB that S3 wants of a part. */
const PIECE_BYTES = 32 * 1024 ** 2;
/** The most that is held in memory. */
const STEP_BYTES = 4 * 1024 ** 2;
const TUS = { 'Tus-Resumable': '1.0.0' };

export interface Transfer {
  file: LocalFile;
  url: string;
  signal: AbortSignal;
  /** Its first call says where the upload resumes. */
  onProgress: (sentBytes: number) => void;
  /** The upload's last byte waits for it. */
  beforeEnd?: Promise<unknown>;
  /** Leaves it to the system, as one request that carries on while the app is suspended. */
  background?: boolean;
}

async function heldBytes({ url, signal }: Transfer): Promise<number> {
  const asking = new AbortController();
  const stop = (): void => asking.abort();
  const timer = setTimeout(stop, HEAD_TIMEOUT_MS);
  signal.addEventListener('abort', stop);
  try {
    const { status, headers } = await fetch(url, { method: 'HEAD', headers: TUS, signal: asking.signal });
    const offset = headers.get('Upload-Offset');
    if (offset === null) throw new Error(`The upload answered ${status}`);
    return Number(offset);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', stop);
  }
}

/** The native uploaders send only whole files. The name tells the range, since a task from an earlier launch may still read one. */
async function writeRange(
  { file, signal }: Transfer,
  folder: Directory,
  start: number,
  end: number,
): Promise<File> {
  folder.create({ intermediates: true, idempotent: true });
  const range = new File(folder, `${start}-${end}`);
  if (!range.exists) range.create();
  for (let at = start + range.size; at < end && !signal.aborted; at += STEP_BYTES) {
    const stepEnd = Math.min(end, at + STEP_BYTES);
    const bytes = await readRange(file, at, stepEnd);
    if (bytes.length < stepEnd - at) throw new Error('The file has shrunk');
    await range.write(bytes, { append: true });
  }
  return range;
}

async function patch(
  { url, signal, onProgress, background }: Transfer,
  body: File,
  offset: number,
): Promise<void> {
  const task = body.createUploadTask(url, {
    httpMethod: 'PATCH',
    headers: { ...TUS, 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': String(offset) },
    sessionType: background ? 'background' : 'foreground',
    signal,
    // The library reports the whole file as sent after any reply, a refusal too.
    onProgress: ({ bytesSent }) => void (task.state === 'active' && onProgress(offset + bytesSent)),
  });
  onProgress(offset);
  try {
    const { status } = await task.uploadAsync();
    if (status !== 204) throw new Error(`The upload answered ${status}`);
  } finally {
    // This also holds the task until now: one that is collected is cancelled.
    task.release();
  }
}

/** Sends what the server still lacks of a file. It does not retry: the queue does, with a fresh link. */
export async function sendFile(transfer: Transfer): Promise<void> {
  const { file, url, background } = transfer;
  let [offset] = await Promise.all([heldBytes(transfer), transfer.beforeEnd]);
  // With no room for the remainder, the background link takes the file from its start.
  if (background && offset < file.size && Paths.availableDiskSpace < 2 * (file.size - offset)) offset = 0;
  const ranges = new Directory(Paths.cache, 'ranges', Paths.basename(url));
  while (offset < file.size) {
    const end = offset === 0 || background ? file.size : Math.min(file.size, offset + PIECE_BYTES);
    try {
      const body = offset === 0 ? new File(fileUrl(file)) : await writeRange(transfer, ranges, offset, end);
      await patch(transfer, body, offset);
    } finally {
      if (ranges.exists) ranges.delete();
    }
    offset = end;
  }
  transfer.onProgress(file.size);
}
