import { hash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ClipProblem } from '@surf/core/clips';
import { generateVideo, sampleVideo } from './videos.ts';

/** Generates a video from one ffmpeg source, with the other arguments split at spaces. */
export const lavfi = (name: string, source: string, args: string): Promise<string> =>
  generateVideo(name, ['-f', 'lavfi', '-i', source, ...args.split(' ')]);

export const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';

export async function fileHolding(name: string, content: Buffer | string): Promise<string> {
  const dir = path.resolve(import.meta.dirname, '../../.cache/videos', hash('sha1', content));
  const [draft, file] = [path.join(dir, randomUUID()), path.join(dir, name)];
  await mkdir(dir, { recursive: true });
  await writeFile(draft, content);
  await rename(draft, file);
  return file;
}

/** Sets the track's matrix by hand, since ffmpeg's option for it differs between versions. */
export async function rotated(file: string, degrees: number): Promise<string> {
  const bytes = await readFile(file);
  const matrix = bytes.lastIndexOf('tkhd') + 44;
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  [cos, sin, 0, -sin, cos].forEach((value, cell) =>
    bytes.writeInt32BE(Math.round(value) * 65_536, matrix + 4 * cell),
  );
  return fileHolding('rotated.mp4', bytes);
}

/** Like an iPhone's spatial audio: a second track in a codec that ffmpeg does not know. */
export async function withUnknownAudio(): Promise<string> {
  const bytes = await readFile(
    await generateVideo('two-tracks.mp4', [
      '-i',
      await sampleVideo(),
      ...'-map 0 -map 0:a -c copy'.split(' '),
    ]),
  );
  bytes.write('zzzz', bytes.lastIndexOf('mp4a'));
  bytes.write('free', bytes.lastIndexOf('esds'));
  return fileHolding('spatial.mov', bytes);
}

async function cutOff(name: string, args: string[]): Promise<string> {
  const bytes = await readFile(
    await generateVideo(name, ['-i', await sampleVideo({ seconds: 8 }), '-c', 'copy', ...args]),
  );
  return fileHolding(name, bytes.subarray(0, bytes.length / 2));
}

/** Files that must be refused, each with its cause. `elsewhere` is a URL for the playlist to point at. */
export const badFiles = (elsewhere: string): [string, ClipProblem, () => Promise<string>][] => [
  ['text named .mp4', 'unreadable', () => fileHolding('notes.mp4', 'Bring wax.\n'.repeat(100))],
  ['cut off before its index', 'cut_off', () => cutOff('cut.mp4', [])],
  ['cut off after its index', 'cut_off', () => cutOff('cut.mp4', ['-movflags', 'faststart'])],
  ['cut-off Matroska', 'cut_off', () => cutOff('cut.mkv', [])],
  ['audio only', 'no_video', () => lavfi('sound.mp4', 'sine', '-t 3')],
  [
    'a list of files',
    'unreadable',
    async () => fileHolding('list.mp4', `ffconcat version 1.0\nfile ${await sampleVideo()}\n`),
  ],
  [
    'a playlist of URLs',
    'unreadable',
    () =>
      fileHolding('list.mp4', `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${elsewhere}\n#EXT-X-ENDLIST\n`),
  ],
  ['one second', 'too_short', () => sampleVideo({ seconds: 1 })],
  ['eleven minutes', 'too_long', () => lavfi('long.mp4', 'color=size=16x16:rate=1', `-t 660 ${H264}`)],
];
