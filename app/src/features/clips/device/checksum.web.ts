import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type * as Native from './checksum';
import { readRange } from './files';

/** Small enough to hash between two frames of the screen. */
const STEP_BYTES = 1024 ** 2;

// The browser's own digest wants the whole file in memory.
export const checksumOf: typeof Native.checksumOf = async (file, signal) => {
  const hash = sha256.create();
  for (let start = 0; start < file.size; start += STEP_BYTES) {
    signal.throwIfAborted();
    hash.update(await readRange(file, start, start + STEP_BYTES));
  }
  return bytesToHex(hash.digest());
};
