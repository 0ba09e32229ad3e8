/** A file that is read a range at a time. */
export interface FileBytes {
  size: number;
  /** Only asked for a range that lies within the file and is not empty. */
  read(start: number, end: number): Promise<Uint8Array>;
}

/** Up to `length` bytes from `start`, fewer at the end of the file. */
export async function readBytes(file: FileBytes, start: number, length: number): Promise<Uint8Array> {
  const end = Math.min(start + length, file.size);
  return start < end ? file.read(start, end) : new Uint8Array();
}

const BLOCK_BYTES = 4096;

/** Serves small reads from blocks that it keeps, since each read of a card or a browser's file is a round trip. */
export function inBlocks(file: FileBytes): FileBytes {
  let block: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  return {
    size: file.size,
    async read(start, end) {
      const held = start >= block.start && end <= block.start + block.bytes.length;
      const from = held
        ? block
        : { start, bytes: await readBytes(file, start, Math.max(BLOCK_BYTES, end - start)) };
      block = from;
      return from.bytes.subarray(start - from.start, end - from.start);
    },
  };
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const latin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 256));
