import { gzipSync } from 'node:zlib';
import { MAX_TRACK_BYTES } from '@surf/core/waves';
import { zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser/encoder';

const NEARLY_FULL = MAX_TRACK_BYTES - 1024;
const filled = (head: string, filling: string): Buffer =>
  Buffer.concat([Buffer.from(head), Buffer.alloc(NEARLY_FULL, filling)]);

/** A valid FIT file of millions of records with no fields. */
function emptyRecords(): Buffer {
  const file = Buffer.alloc(NEARLY_FULL);
  file.set([12, 0x20, 0, 0, 0, 0, 0, 0, ...Buffer.from('.FIT'), 0x40, 0, 0, 20, 0, 0]);
  file.writeUInt32LE(file.length - 14, 4);
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

/** An archive whose directory understates its entry's size. */
function lyingZip(): Buffer {
  const zip = Buffer.from(zipSync({ 'a.gpx': filled('<gpx>', ' ') }, { level: 1 }));
  zip.writeUInt32LE(1000, zip.lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24);
  return zip;
}

const gigabytes = (): Buffer => Buffer.concat(Array<Buffer>(4000).fill(gzipSync(Buffer.alloc(1 << 20))));
const entities = Array.from(
  { length: 12 },
  (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
);

/** Files that are made to cost time or memory, each with the refusal that it should get. */
export const hostileTracks: Record<string, { make: () => Uint8Array; code: string }> = {
  'gzip of 4 GB': { make: gigabytes, code: 'track_too_large' },
  'zip of that gzip': { make: () => zipSync({ 'a.fit.gz': gigabytes() }), code: 'track_too_large' },
  'zip past the limit': {
    make: () => zipSync({ 'a.gpx': Buffer.alloc(MAX_TRACK_BYTES + 1) }, { level: 1 }),
    code: 'track_too_large',
  },
  'zip that lies about its size': { make: lyingZip, code: 'track_damaged' },
  'zip in a zip': {
    make: () => zipSync({ 'a.gpx': zipSync({ 'b.gpx': Buffer.from('<gpx/>') }) }),
    code: 'not_a_track',
  },
  'zip of many entries': {
    make: () =>
      zipSync(Object.fromEntries(Array.from({ length: 2000 }, (_, n) => [`${n}.txt`, new Uint8Array()]))),
    code: 'several_tracks',
  },
  'nested entities': {
    make: () => Buffer.from(`<!DOCTYPE gpx [<!ENTITY e0 "a">${entities.join('')}]><gpx>&e12;</gpx>`),
    code: 'track_damaged',
  },
  'endless nesting': { make: () => filled('<gpx>', '<a>'), code: 'track_damaged' },
  'endless attribute': { make: () => filled('<gpx a="', 'a'), code: 'track_damaged' },
  'endless comment': { make: () => filled('<gpx><!--', 'a'), code: 'track_damaged' },
  'empty FIT records': { make: emptyRecords, code: 'track_too_long' },
};
