import { readBytes, type FileBytes } from './bytes.ts';

const SAMPLE_BYTES = 16 * 1024;

/** FNV-1a. A fingerprint only tells one filmer's files apart, so it need not resist forgery. */
const hash = (bytes: Uint8Array): number =>
  bytes.reduce((sum, byte) => Math.imul(sum ^ byte, 0x01000193), 0x811c9dc5) >>> 0;

/** The size and four samples from first byte to last, so a renamed or copied file is still known. */
export async function fingerprintOf(file: FileBytes): Promise<string> {
  const { size } = file;
  const parts = [size];
  for (const share of [0, 1 / 3, 2 / 3, 1]) {
    const start = Math.floor(Math.max(0, size - SAMPLE_BYTES) * share);
    parts.push(hash(await readBytes(file, start, SAMPLE_BYTES)));
  }
  return parts.map((part) => part.toString(36)).join('-');
}
