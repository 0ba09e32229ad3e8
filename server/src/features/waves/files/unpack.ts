import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { MAX_TRACK_BYTES } from '@surf/core/waves';
import yauzl, { type Entry } from 'yauzl';
import { trackRefusal } from './refusal.ts';

const MAX_ENTRIES = 1000;
/** macOS adds a hidden twin of each file to the archives that it makes. */
const TRACK_NAME = /(^|\/)[^./][^/]*\.(fit|gpx|tcx)(\.gz)?$/i;

const startsWith = (bytes: Buffer, magic: string): boolean =>
  bytes.toString('latin1', 0, magic.length) === magic;

async function gunzip(bytes: Buffer): Promise<Buffer> {
  try {
    return await promisify(zlib.gunzip)(bytes, { maxOutputLength: MAX_TRACK_BYTES });
  } catch (error) {
    throw error instanceof RangeError ? trackRefusal('track_too_large') : error;
  }
}

/** yauzl stops an entry as soon as it outgrows the size that it declared. */
async function unzip(bytes: Buffer): Promise<Buffer> {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_ENTRIES) throw trackRefusal('several_tracks');
  const tracks: Entry[] = [];
  for await (const entry of zip.eachEntry()) if (TRACK_NAME.test(entry.fileName)) tracks.push(entry);
  const [track, another] = tracks;
  if (!track) throw trackRefusal('not_a_track');
  if (another) throw trackRefusal('several_tracks');
  if (track.uncompressedSize > MAX_TRACK_BYTES) throw trackRefusal('track_too_large');
  const file = await buffer(await zip.openReadStreamPromise(track));
  if (zlib.crc32(file) !== track.crc32) throw trackRefusal('track_damaged');
  return file;
}

/** Takes off at most a zip and then a gzip, so archives within archives go no deeper. */
export async function unpack(bytes: Buffer): Promise<Buffer> {
  const file = startsWith(bytes, 'PK') ? await unzip(bytes) : bytes;
  return startsWith(file, '\x1f\x8b') ? gunzip(file) : file;
}
