// Expo's own mock keeps files in memory but has no network, digests or documents. These follow the Swift and Kotlin.
import { hash } from 'node:crypto';
import { Directory, File, Paths, UploadTask } from 'expo-file-system';
import { Platform } from 'react-native';

const FileSystemFile = Object.getPrototypeOf(File);
const FileSystemUploadTask = new UploadTask()._nativeTask.constructor;

export const phone = {
  freeBytes: 64 * 1024 ** 3,
  /** What the document picker answers next, or null for a cancel. */
  documents: null,
};
Object.defineProperty(Paths, 'availableDiskSpace', { get: () => phone.freeBytes });

FileSystemFile.prototype.digest = async function digest(algorithm) {
  if (Platform.OS === 'ios') throw new Error('FileSystemFile.swift holds all that it reads');
  return hash(algorithm.replace('-', ''), Buffer.from(await this.bytes()));
};

const displayNames = new Map();

/** A file behind one of Android's document providers. Its address need not hold its name. */
export function addDocument(
  name,
  bytes,
  uri = `content://media.documents/document/video%3A${displayNames.size}`,
) {
  const document = new File(uri);
  if (bytes) {
    document.create({ intermediates: true, overwrite: true });
    document.writeSync(new Uint8Array(bytes));
  }
  displayNames.set(document.uri, name);
  return document;
}

const { copySync } = FileSystemFile.prototype;
FileSystemFile.prototype.copySync = function copy(target, options) {
  const name = target instanceof Directory && displayNames.get(this.uri);
  return copySync.call(this, name ? new File(target, name) : target, options);
};

File.pickFileAsync = jest.fn(async () => ({ result: phone.documents, canceled: !phone.documents }));

/** Puts the upload and download tasks on `send` from network.js. */
export function connectFileSystem(send) {
  Object.assign(FileSystemUploadTask.prototype, {
    async start(url, file, { httpMethod: method, headers, sessionType = 'background' }) {
      if (!file.exists) throw new Error('Unable to upload a file: File does not exist');
      this.stopping = new AbortController();
      const body = Buffer.from(file.bytesSync());
      const background = Platform.OS === 'ios' && sessionType === 'background';
      const lowerCased = Object.fromEntries(new Headers(headers));
      const request = { method, url, headers: lowerCased, body, background, signal: this.stopping.signal };
      const reply = await send(request);
      this.emit('progress', { bytesSent: body.length, totalBytes: body.length });
      return { ...reply, body: String(reply.body) };
    },
    cancel() {
      this.stopping?.abort();
    },
    release() {
      this.cancel();
    },
  });

  File.downloadFileAsync = async (url, file, { headers, idempotent, onProgress } = {}) => {
    const { status, body } = await send({
      method: 'GET',
      url,
      headers: Object.fromEntries(new Headers(headers)),
    });
    if (status >= 300) throw new Error(`Unable to download a file: response has status ${status}`);
    if (file.exists && !idempotent) throw new Error('Destination already exists');
    await file.write(new Uint8Array(body));
    onProgress?.({ bytesWritten: body.length, totalBytes: body.length });
    return file;
  };
}
