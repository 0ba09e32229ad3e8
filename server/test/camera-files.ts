import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Position } from '@surf/core/common';
import { generateVideo } from './videos.ts';

const PICTURE = '-f lavfi -i testsrc2=size=160x90:rate=5 -t 3'.split(' ');

async function beside(source: string, bytes: Buffer): Promise<string> {
  const file = path.join(path.dirname(source), `${randomUUID()}${path.extname(source)}`);
  await writeFile(file, bytes);
  return file;
}

/** An AVI whose `IDIT` chunk holds `date`, written over the start of the padding that ffmpeg leaves in its header. */
export async function datedAvi(date: string): Promise<string> {
  const source = await generateVideo('plain.avi', [...PICTURE, '-c:v', 'mjpeg']);
  const bytes = await readFile(source);
  const at = bytes.lastIndexOf('JUNK', bytes.indexOf('movi'));
  const [padding, length] = [bytes.readUInt32LE(at + 4), 26];
  bytes.write('IDIT', at);
  bytes.writeUInt32LE(length, at + 4);
  bytes.write(date, at + 8);
  bytes.write('JUNK', at + 8 + length);
  bytes.writeUInt32LE(padding - length - 8, at + 12 + length);
  return beside(source, bytes);
}

const words = (...values: number[]): Buffer => Buffer.from(new Int32Array(values).buffer).swap32();
const box = (type: string, ...parts: Buffer[]): Buffer =>
  Buffer.concat([words(8 + Buffer.concat(parts).length), Buffer.from(type), ...parts]);

function entry(key: string, type: string, size: number, ...parts: Buffer[]): Buffer {
  const value = Buffer.concat(parts);
  const head = Buffer.from(`${key}${type}   `);
  head.writeUInt8(size, 5);
  head.writeUInt16BE(value.length / size, 6);
  return Buffer.concat([head, value]);
}

/** One second of GPMF, as cameras up to the HERO10 (`GPS5`) or since (`GPS9`) write it. */
function gpsSample(kind: 'GPS5' | 'GPS9', time: Date, { lat, lon }: Position, fix: number): Buffer {
  const place = [Math.round(lat * 1e7), Math.round(lon * 1e7), 0, 0, 0];
  const sinceMs = time.getTime() - Date.UTC(2000, 0);
  const entries =
    kind === 'GPS5'
      ? [
          entry('GPSF', 'L', 4, words(fix)),
          entry('GPSU', 'U', 16, Buffer.from(time.toISOString().slice(2, 23).replace(/[-T:]/g, ''))),
          entry('SCAL', 'l', 4, words(1e7, 1e7, 1000, 1000, 100)),
          entry('GPS5', 'l', 20, words(...place)),
        ]
      : [
          entry('SCAL', 'l', 4, words(1e7, 1e7, 1000, 1000, 100, 1, 1000, 100, 1)),
          entry(
            'GPS9',
            '?',
            32,
            words(...place, Math.floor(sinceMs / 86_400_000), sinceMs % 86_400_000, fix),
          ),
        ];
  return entry('DEVC', '\0', 4, entry('STRM', '\0', 4, ...entries));
}

/** An MP4 with a GoPro's data track, which says that it began at `start`. A `fix` under 2 is none. */
export async function goProClip(
  start: Date,
  position: Position,
  { kind = 'GPS5', fix = 3 }: { kind?: 'GPS5' | 'GPS9'; fix?: number } = {},
): Promise<string> {
  const source = await generateVideo('plain.mp4', [...PICTURE, '-c:v', 'libx264', '-pix_fmt', 'yuv420p']);
  const bytes = await readFile(source);
  const moovAt = bytes.lastIndexOf('moov') - 4;
  const samples = [0, 1, 2].map((second) =>
    gpsSample(kind, new Date(start.getTime() + second * 1000), position, fix),
  );
  const size = Buffer.concat(samples).length / samples.length;
  const tables = box(
    'stbl',
    box('stsd', words(0, 1), box('gpmd', words(0, 1, 0))),
    box('stts', words(0, 1, 3, 1000)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, size, 3)),
    box('stco', words(0, 3, ...samples.map((_, index) => moovAt + 8 + index * size))),
  );
  const media = box(
    'mdia',
    box('mdhd', words(0, 0, 0, 1000, 3000, 0)),
    box('hdlr', words(0, 0), Buffer.from('meta'), words(0, 0, 0), Buffer.from('GoPro MET\0')),
    box('minf', tables),
  );
  const header = box(
    'tkhd',
    words(3, 0, 0, 2, 0, 3000, 0, 0, 0, 0, 0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000, 0, 0),
  );
  const moov = box('moov', bytes.subarray(moovAt + 8), box('trak', header, media));
  return beside(source, Buffer.concat([bytes.subarray(0, moovAt), box('mdat', ...samples), moov]));
}
