import path from 'node:path';
import type { CameraTags } from '@surf/core/footage';
import { z } from 'zod';
import { runVideoTool, VideoRejected } from './ffmpeg.ts';

type Tags = Record<string, unknown>;

/** A file that ffmpeg plays is not refused because exiftool cannot follow it. */
async function readTags(file: string, args: string[]): Promise<Tags> {
  try {
    const json = await runVideoTool('exiftool', ['-json', '-n', ...args, path.resolve(file)], {
      timeLimitMs: 300_000,
    });
    return z.array(z.record(z.string(), z.unknown())).parse(JSON.parse(String(json) || '[]'))[0] ?? {};
  } catch (error) {
    if (error instanceof VideoRejected) return {};
    throw error;
  }
}

/** exiftool writes `2019:11:18 23:45:16.470`. */
const toIso = (date: unknown): string => String(date).replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');

/** The date in an AVI, AVCHD or Matroska stream. AVCHD's offset is dropped, since cameras leave it unset. */
export async function readStreamClock(file: string): Promise<CameraTags> {
  const { DateTimeOriginal } = await readTags(file, ['-DateTimeOriginal']);
  return { streamClock: toIso(DateTimeOriginal).replace(/[+-]\d\d:\d\d.*$/, '') };
}

/** The pixels that a Matroska file cuts from each edge. */
export async function readMatroskaCrop(file: string): Promise<number[]> {
  const edges = ['CropLeft', 'CropRight', 'CropTop', 'CropBottom'];
  const tags = await readTags(
    file,
    edges.map((edge) => `-${edge}`),
  );
  return edges.map((edge) => Number(tags[edge]) || 0);
}

/** The place and satellite times in GoPro's GPMF track, which exiftool gives as one document a second. */
export async function readTelemetry(file: string): Promise<CameraTags> {
  const wanted = ['SampleTime', 'GPSDateTime', 'GPSMeasureMode', 'GPSLatitude', 'GPSLongitude'];
  const tags = await readTags(file, [
    '-ee',
    '-G3',
    '-api',
    'LargeFileSupport=1',
    ...wanted.map((tag) => `-${tag}`),
  ]);
  const samples = Object.keys(tags)
    .flatMap((key) => /^(Doc\d+):GPSLatitude$/.exec(key)?.[1] ?? [])
    .map((doc) => ({
      atS: Number(tags[`${doc}:SampleTime`]),
      utcMs: Date.parse(`${toIso(tags[`${doc}:GPSDateTime`]).replace(/Z$/, '')}Z`),
      dimensions: Number(tags[`${doc}:GPSMeasureMode`]),
      position: { lat: Number(tags[`${doc}:GPSLatitude`]), lon: Number(tags[`${doc}:GPSLongitude`]) },
    }));
  // With no fix, a camera repeats its last place and its own clock. A drone's track states no fix either way.
  const placed = samples.find(({ dimensions, position }) => !(dimensions < 2) && position.lat !== 0);
  const gpsTimes = samples.filter(
    ({ dimensions, atS, utcMs }) => dimensions >= 2 && Number.isFinite(atS + utcMs),
  );
  return { gpsTimes, ...(placed && { position: placed.position }) };
}
