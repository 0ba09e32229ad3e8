import { childBox, contentsOf, listBoxes, type Box } from './boxes.ts';
import { viewOf, type FileBytes } from './bytes.ts';
import { videoTrackBox } from './presentation.ts';

const MAX_ENTRY_BYTES = 1024 ** 2;
const HEADER_BYTES = 8;

/** The boxes from `moov` down to the picture's `stsd`, or none. */
async function pathToEntry(file: FileBytes): Promise<Box[]> {
  const moov = (await listBoxes(file, 0, file.size)).find(({ type }) => type === 'moov');
  let box = moov && (await videoTrackBox(file, moov));
  const path = [moov, box];
  for (const type of ['mdia', 'minf', 'stbl', 'stsd']) path.push((box &&= await childBox(file, box, type)));
  return path.every((each) => each !== undefined) ? path : [];
}

/** How a file describes its picture: the codec's settings, colour, HDR, Dolby Vision and crop. */
export const sampleEntryOf = async (file: FileBytes): Promise<Uint8Array> =>
  contentsOf(file, (await pathToEntry(file)).at(-1), MAX_ENTRY_BYTES);

/** A `moov` box, with another description of its picture. It must lie after the frames, whose offsets it holds. */
export async function withSampleEntry(moov: Uint8Array, entry: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const path = await pathToEntry({
    size: moov.length,
    read: (start, end) => Promise.resolve(moov.subarray(start, end)),
  });
  const old = path.at(-1);
  if (!old) throw new Error('The index has no picture');
  const growth = entry.length - (old.end - old.start);
  const changed = new Uint8Array(moov.length + growth);
  changed.set(moov.subarray(0, old.start));
  changed.set(entry, old.start);
  changed.set(moov.subarray(old.end), old.end + growth);
  for (const { start, end } of path)
    viewOf(changed).setUint32(start - HEADER_BYTES, HEADER_BYTES + end - start + growth);
  return changed;
}
