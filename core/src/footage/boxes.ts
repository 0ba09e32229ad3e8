import { latin1, readBytes, viewOf, type FileBytes } from './bytes.ts';

export interface Box {
  type: string;
  /** Where its contents lie in the file. `end` is past the file's own when the file is cut off. */
  start: number;
  end: number;
}

/** A fragmented file has thousands, and those that matter come first. */
const MAX_BOXES = 64;

/** The MP4 or QuickTime boxes between two offsets. */
export async function listBoxes(file: FileBytes, from: number, to: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = from; at + 8 <= to && boxes.length < MAX_BOXES;) {
    const header = await readBytes(file, at, 16);
    if (header.length < 8) break;
    const view = viewOf(header);
    const wide = view.getUint32(0) === 1 && header.length === 16;
    const size = wide ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : view.getUint32(0) || to - at;
    if (size < 8) break;
    boxes.push({ type: latin1(header.subarray(4, 8)), start: at + (wide ? 16 : 8), end: at + size });
    at += size;
  }
  return boxes;
}

/** The first box at this path under `parent`. */
export async function childBox(file: FileBytes, parent: Box, ...types: string[]): Promise<Box | undefined> {
  let box: Box | undefined = parent;
  for (const type of types)
    box &&= (await listBoxes(file, box.start, box.end)).find((each) => each.type === type);
  return box;
}

/** Up to `limit` bytes from the start of a box, and none of one that is missing. */
export const contentsOf = async (
  file: FileBytes,
  box: Box | undefined,
  limit: number,
): Promise<Uint8Array> =>
  box ? readBytes(file, box.start, Math.min(limit, box.end - box.start)) : new Uint8Array();

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

/** The creation time in `mvhd`, in milliseconds since 1970. mediabunny does not give it. */
export async function readCreationMs(file: FileBytes, moov: Box): Promise<number | undefined> {
  const bytes = await contentsOf(file, await childBox(file, moov, 'mvhd'), 12);
  if (bytes.length !== 12) return undefined;
  const view = viewOf(bytes);
  const seconds = bytes[0] === 1 ? view.getUint32(4) * 2 ** 32 + view.getUint32(8) : view.getUint32(4);
  return (seconds - SECONDS_FROM_1904_TO_1970) * 1000;
}
