import { execFile } from 'node:child_process';
import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const cacheDir = path.resolve(import.meta.dirname, '../../.cache/videos');

/** Runs ffmpeg with `args` and a file called `name` as its output. The same arguments reuse the file. */
export async function generateVideo(name: string, args: string[]): Promise<string> {
  const dir = path.join(cacheDir, hash('sha1', JSON.stringify(args)));
  const file = path.join(dir, name);
  if (existsSync(file)) return file;
  await mkdir(dir, { recursive: true });
  const draft = path.join(cacheDir, `${randomUUID()}-${name}`);
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', ...args, draft]);
  await rename(draft, file);
  return file;
}

export interface SampleOptions {
  seconds?: number;
  size?: string;
  fps?: number;
  /** Container tags, written the way an iPhone writes its own. */
  tags?: Record<string, string>;
}

/** A small H.264 clip with sound. */
export const sampleVideo = ({
  seconds = 3,
  size = '320x180',
  fps = 15,
  tags = {},
}: SampleOptions = {}): Promise<string> =>
  generateVideo('ride.mp4', [
    ...[
      '-f',
      'lavfi',
      '-i',
      `testsrc2=size=${size}:rate=${fps}`,
      '-f',
      'lavfi',
      '-i',
      'sine',
      '-t',
      String(seconds),
    ],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', '-movflags', 'use_metadata_tags'],
    ...Object.entries(tags).flatMap(([key, value]) => ['-metadata', `${key}=${value}`]),
  ]);
