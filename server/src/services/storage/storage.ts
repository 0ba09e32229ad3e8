import type { Readable } from 'node:stream';
import type { Router } from '@koa/router';
import type { DataStore, Locker } from '@tus/server';
import type { Context as Http } from 'koa';

export const CACHE_CONTROL = 'private, max-age=900';

export interface LinkOptions {
  /** Makes the link a download under this name. */
  downloadAs?: string;
}

export type FileLink = (key: string, options?: LinkOptions) => Promise<string>;

/** Keys look like `clips/{id}/preview.mp4`; the extension gives the content type. Writes are durable on return. */
export interface Storage {
  /** Stores bytes, or the local file at a path. */
  put(key: string, content: Buffer | { path: string }): Promise<void>;
  get(key: string): Promise<Readable>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  /** Runs `work` with the file on this machine, for tools that need a path. Do not change the file. */
  withFile<T>(key: string, work: (path: string) => Promise<T>): Promise<T>;
  keys(): AsyncIterable<string>;
  /** Removes one key, or every key under a prefix that ends in a slash. What is missing is no error. */
  remove(keyOrPrefix: string): Promise<void>;
  /** A link that reads the file for 15 minutes, with range requests. */
  signedUrl: FileLink;
  /** Answers a request that was already checked: with the file, or with a redirect to a short-lived link. */
  serve(http: Http, key: string, options: LinkOptions): Promise<void>;
  /** Where tus keeps unfinished uploads. */
  uploads: DataStore;
  uploadLocker: Locker;
  /** Makes a finished upload the file at `key`. The upload stays until it is removed from `uploads`. */
  keepUpload(uploadId: string, key: string): Promise<void>;
  /** Where signed links lead, if not to this server. */
  origin?: string;
  /** Adds the routes that serve signed links, where the store does not serve them itself. */
  mount?(router: Router): void;
}
