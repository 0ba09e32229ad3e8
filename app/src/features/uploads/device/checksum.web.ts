import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { blobOf } from './blobs.web';
import type * as Native from './checksum';
import { readRange } from './files';

/** Small enough to hash between two frames of the screen. */
const STEP_BYTES = 1024 ** 2;
/** The browser's own digest is ten times as fast, but holds the file in memory twice and needs HTTPS. */
const MAX_WHOLE_BYTES = 200 * 1024 ** 2;

export const checksumOf: typeof Native.checksumOf = async (file, signal) => {
  if (file.size <= MAX_WHOLE_BYTES && window.isSecureContext)
    return bytesToHex(
      new Uint8Array(await crypto.subtle.digest('SHA-256', await blobOf(file).arrayBuffer())),
    );
  const hash = sha256.create();
  for (let start = 0; start < file.size; start += STEP_BYTES) {
    signal.throwIfAborted();
    hash.update(await readRange(file, start, start + STEP_BYTES));
  }
  return bytesToHex(hash.digest());
};
