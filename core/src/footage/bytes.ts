import type { Source } from 'mediabunny';

/** The method that every mediabunny source implements. Its typings leave it out, and it has no public twin. */
interface Readable {
  _read(
    start: number,
    end: number,
    minPosition: number,
    maxPosition: number,
  ): Promise<{ bytes: Uint8Array; offset: number } | null> | { bytes: Uint8Array; offset: number } | null;
}

/** Up to `length` bytes from `start`, fewer at the end of the file. */
export async function readBytes(source: Source, start: number, length: number): Promise<Uint8Array> {
  const end = Math.min(start + length, await source.getSize());
  const result = start < end ? await (source as unknown as Readable)._read(start, end, start, end) : null;
  return result ? result.bytes.subarray(start - result.offset, end - result.offset) : new Uint8Array();
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const latin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 256));
