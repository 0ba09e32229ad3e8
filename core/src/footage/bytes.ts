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

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const latin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 256));
