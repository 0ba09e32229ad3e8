import { setImmediate } from 'node:timers/promises';
import { SaxesParser } from 'saxes';
import type { AddPoint } from './recording.ts';
import { trackRefusal } from './refusal.ts';

const ROOTS = new Set(['gpx', 'TrainingCenterDatabase']);
const POINTS = new Set(['trkpt', 'rtept', 'Trackpoint']);
const CHUNK_BYTES = 64 * 1024;
// Real files stay far below these, which bound what the parser holds at once.
const MAX_DEPTH = 32;
const MAX_CHUNKS_IN_ONE_TAG = 8;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);
const degrees = (text = ''): number => (text.trim() === '' ? NaN : Number(text));

/** Both formats are in UTC, whether or not a time says so. */
function readTime(text: string): number {
  const [, time, zone = 'Z'] = /^(\d{4}-\d\d-\d\dT[\d:.]{5,20})(Z|[+-][\d:]{4,5})?$/.exec(text.trim()) ?? [];
  return time ? Date.parse(time + zone) : NaN;
}

/** Strava's TCX files start with spaces, which XML forbids. -1 for what is not XML. */
export function xmlStart(bytes: Buffer): number {
  const before = /^(?:\xef\xbb\xbf)?\s*</.exec(bytes.toString('latin1', 0, 1024));
  return before ? before[0].length - 1 : -1;
}

/** Reads GPX or TCX as a stream, giving way to other requests between chunks. It expands no entities. */
export async function readXml(bytes: Buffer, add: AddPoint): Promise<void> {
  const parser = new SaxesParser();
  let point = { at: NaN, lat: NaN, lon: NaN };
  let [depth, chunksSinceTag, text] = [0, 0, ''];
  parser.on('opentag', ({ name, attributes }) => {
    if (depth === 0 && !ROOTS.has(withoutPrefix(name))) throw trackRefusal('not_a_track');
    if (++depth > MAX_DEPTH) throw trackRefusal('track_damaged');
    [chunksSinceTag, text] = [0, ''];
    if (POINTS.has(withoutPrefix(name)))
      point = { at: NaN, lat: degrees(attributes.lat), lon: degrees(attributes.lon) };
  });
  parser.on('text', (read) => (text = read));
  parser.on('closetag', (tag) => {
    depth--;
    const name = withoutPrefix(tag.name);
    if (name === 'time' || name === 'Time') point.at = readTime(text);
    else if (name === 'LatitudeDegrees') point.lat = degrees(text);
    else if (name === 'LongitudeDegrees') point.lon = degrees(text);
    else if (POINTS.has(name)) add(point);
  });
  for (let at = xmlStart(bytes); at < bytes.length; at += CHUNK_BYTES) {
    if (++chunksSinceTag > MAX_CHUNKS_IN_ONE_TAG) throw trackRefusal('track_damaged');
    // Only digits and tag names matter, so the encoding of names and notes is left alone.
    parser.write(bytes.toString('utf8', at, at + CHUNK_BYTES));
    await setImmediate();
  }
  parser.close();
}
