import { DAY_MS, type Position } from '../common/index.ts';
import { childBox, contentsOf, listBoxes, type Box } from './boxes.ts';
import { inBlocks, latin1, readBytes, viewOf, type FileBytes } from './bytes.ts';
import type { CameraTags } from './tag-rules.ts';

/** Enough to outvote a bad fix, and to find one when the camera got it late. */
const SAMPLES_READ = 7;
const MAX_SAMPLE_BYTES = 128 * 1024;
const MAX_TABLE_BYTES = 64 * 1024;

/** GoPro's GPMF is nested entries of a key, a type, a size and a count. Gives each stream's entries by key. */
function streamsIn(bytes: Uint8Array, depth = 0): Map<string, Uint8Array>[] {
  const entries = new Map<string, Uint8Array>();
  const nested: Map<string, Uint8Array>[] = [];
  for (let at = 0; at + 8 <= bytes.length;) {
    const length = (bytes[at + 5] ?? 0) * viewOf(bytes).getUint16(at + 6);
    const value = bytes.subarray(at + 8, at + 8 + length);
    if (bytes[at + 4] !== 0) entries.set(latin1(bytes.subarray(at, at + 4)), value);
    else if (depth < 2) nested.push(...streamsIn(value, depth + 1));
    at += 8 + Math.ceil(length / 4) * 4;
  }
  return [entries, ...nested];
}

const words = (bytes: Uint8Array = new Uint8Array()): number[] =>
  Array.from({ length: Math.floor(bytes.length / 4) }, (_, index) => viewOf(bytes).getInt32(index * 4));

/** `GPS9` since the HERO11, `GPS5` before it, and `GLPI` from the Karma drone, which gives no time. */
function fixOf(stream: Map<string, Uint8Array>): { position: Position; utcMs: number }[] {
  const scales = words(stream.get('SCAL'));
  const scaled = (key: string): number[] =>
    words(stream.get(key)?.subarray(0, 32)).map((value, index) => value / (scales[index] ?? scales[0] ?? 1));
  if (stream.has('GPS9')) {
    const [lat = 0, lon = 0, , , , days = NaN, seconds = NaN] = scaled('GPS9');
    const utcMs = Date.UTC(2000, 0) + days * DAY_MS + Math.round(seconds * 1000);
    return (stream.get('GPS9')?.[31] ?? 0) >= 2 ? [{ position: { lat, lon }, utcMs }] : [];
  }
  if (stream.has('GPS5')) {
    const [lat = 0, lon = 0] = scaled('GPS5');
    const digits = latin1(stream.get('GPSU') ?? new Uint8Array());
    const iso = digits.replace(/^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)([\d.]+).*/s, '20$1-$2-$3T$4:$5:$6Z');
    // With no fix, a camera repeats its last place and its own clock.
    const hasFix = (words(stream.get('GPSF'))[0] ?? 0) >= 2;
    return hasFix ? [{ position: { lat, lon }, utcMs: Date.parse(iso) }] : [];
  }
  const [, lat = 0, lon = 0] = scaled('GLPI');
  return lat === 0 ? [] : [{ position: { lat, lon }, utcMs: NaN }];
}

/** Where and when the first sample of each of a track's chunks lies. */
async function chunksOf(
  file: FileBytes,
  media: Box,
  tables: Box,
): Promise<{ offset: number; size: number; atS: number }[]> {
  const read = async (parent: Box, type: string): Promise<number[]> =>
    words(await contentsOf(file, await childBox(file, parent, type), MAX_TABLE_BYTES)).map(
      (word) => word >>> 0,
    );
  const header = await read(media, 'mdhd');
  const ticksPerS = header[(header[0] ?? 0) >>> 24 === 1 ? 5 : 3] ?? NaN;
  const [, fixedSize, , ...sizes] = await read(tables, 'stsz');
  const [, , ...runs] = await read(tables, 'stsc');
  const [, , ...spans] = await read(tables, 'stts');
  const [, , ...narrow] = await read(tables, 'stco');
  const [, , ...wide] = await read(tables, 'co64');
  const offsets = [
    ...narrow,
    ...wide.flatMap((high, at) => (at % 2 ? [] : high * 2 ** 32 + (wide[at + 1] ?? 0))),
  ];

  let [sample, run, span, spanStart, spanTicks] = [0, 0, 0, 0, 0];
  return offsets.map((offset, chunk) => {
    while ((runs[run + 3] ?? Infinity) <= chunk + 1) run += 3;
    for (; span + 2 < spans.length && sample >= spanStart + (spans[span] ?? 0); span += 2) {
      spanStart += spans[span] ?? 0;
      spanTicks += (spans[span] ?? 0) * (spans[span + 1] ?? 0);
    }
    const atS = (spanTicks + (sample - spanStart) * (spans[span + 1] ?? 0)) / ticksPerS;
    const size = fixedSize || (sizes[sample] ?? 0);
    sample += runs[run + 1] ?? 1;
    return { offset, size, atS };
  });
}

/** The place and satellite times in a GoPro's data track, from a few samples spread over the clip. */
export async function readTelemetry(whole: FileBytes): Promise<Pick<CameraTags, 'position' | 'gpsTimes'>> {
  const file = inBlocks(whole);
  const moov = (await listBoxes(file, 0, file.size)).find(({ type }) => type === 'moov');
  for (const track of moov ? await listBoxes(file, moov.start, moov.end) : []) {
    const media = track.type === 'trak' ? await childBox(file, track, 'mdia') : undefined;
    const tables = media && (await childBox(file, media, 'minf', 'stbl'));
    const format = tables && (await contentsOf(file, await childBox(file, tables, 'stsd'), 16));
    if (!media || !tables || !format || !latin1(format).endsWith('gpmd')) continue;

    const chunks = await chunksOf(file, media, tables);
    const step = Math.ceil(chunks.length / SAMPLES_READ);
    const fixes = [];
    for (const { offset, size, atS } of chunks.filter((_, index) => index % step === 0)) {
      const [fix] = streamsIn(await readBytes(whole, offset, Math.min(size, MAX_SAMPLE_BYTES))).flatMap(
        fixOf,
      );
      if (fix) fixes.push({ ...fix, atS });
    }
    const position = fixes.find(({ position: { lat } }) => lat !== 0)?.position;
    return {
      gpsTimes: fixes.filter(({ utcMs, atS }) => Number.isFinite(utcMs + atS)),
      ...(position && { position }),
    };
  }
  return {};
}
