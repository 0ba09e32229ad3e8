import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runVideoTool } from '../src/services/video/index.ts';
import { fileHolding, lavfi } from './odd-videos.ts';
import { generateVideo } from './videos.ts';

const int32s = (...values: number[]): Buffer => {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, place) => bytes.writeInt32BE(value, 4 * place));
  return bytes;
};

export function box(type: string, ...contents: (Buffer | string)[]): Buffer {
  const body = Buffer.concat(contents.map((part) => Buffer.from(part)));
  return Buffer.concat([int32s(body.length + 8), Buffer.from(type), body]);
}

/** Rewrites the contents of the first box at a path. The index must follow the frames, so that none of them moves. */
function rewrite(boxes: Buffer, [type, ...below]: string[], change: (contents: Buffer) => Buffer): Buffer {
  if (!type) return change(boxes);
  for (let at = 0; at < boxes.length; at += boxes.readUInt32BE(at)) {
    if (boxes.toString('latin1', at + 4, at + 8) !== type) continue;
    const end = at + boxes.readUInt32BE(at);
    const changed = box(type, rewrite(boxes.subarray(at + 8, end), below, change));
    return Buffer.concat([boxes.subarray(0, at), changed, boxes.subarray(end)]);
  }
  throw new Error(`No ${type} box`);
}

const changeFile = async (file: string, change: (bytes: Buffer) => Buffer): Promise<string> =>
  fileHolding(path.basename(file), change(await readFile(file)));

/** Gives the video track these edits: where each starts in the frames, how long it shows, and its speed. */
export const withEdits = (
  file: string,
  edits: [fromS: number, durationS: number, rate?: number][],
): Promise<string> =>
  changeFile(file, (bytes) => {
    const ticks = bytes.readUInt32BE(bytes.indexOf('mdhd', bytes.lastIndexOf('moov')) + 16);
    return rewrite(bytes, ['moov', 'trak', 'edts', 'elst'], (old) =>
      int32s(
        ...[0, edits.length],
        // The encoder's own edit says how late its first frame is stored.
        ...edits.flatMap(([fromS, durationS, rate = 1]) => [
          durationS * 1000,
          old.readInt32BE(12) + fromS * ticks,
          rate * 65_536,
        ]),
      ),
    );
  });

/** Adds a box to the video track's sample entry. */
export const withExtension = (file: string, extension: Buffer): Promise<string> =>
  changeFile(file, (bytes) =>
    rewrite(bytes, ['moov', 'trak', 'mdia', 'minf', 'stbl', 'stsd'], (stsd) =>
      Buffer.concat([
        stsd.subarray(0, 8),
        box(stsd.toString('latin1', 12, 16), stsd.subarray(16), extension),
      ]),
    ),
  );

export const clap = (width: number, height: number, offsetX = 0, offsetY = 0): Buffer =>
  box('clap', int32s(width, 1, height, 1, offsetX, 1, offsetY, 1));

/** BT.2020, with a transfer by its number in ITU-T H.273. */
export const colr = (transfer: number): Buffer => box('colr', 'nclc', Buffer.from([0, 9, 0, transfer, 0, 9]));

export const withSonyGamma = (file: string, gamma: string): Promise<string> =>
  changeFile(file, (bytes) => {
    const xml = `<NonRealTimeMeta><Item name="CaptureGammaEquation" value="${gamma}"/></NonRealTimeMeta>`;
    return Buffer.concat([bytes, box('meta', int32s(0), box('xml ', int32s(0), xml))]);
  });

export const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=error';

/** Three upright patches of these 10-bit code values. */
export const patches = ([left, middle, right]: number[], range: 'pc' | 'tv'): Promise<string> =>
  lavfi(
    'patches.mov',
    `color=size=192x108:rate=10,format=yuv420p10le,geq=lum='if(lt(X,64),${left},if(lt(X,128),${middle},${right}))':cb=512:cr=512,setparams=range=${range}`,
    `-t 2 ${HEVC} -tag:v hvc1 -color_range ${range}`,
  );

/** One stream of H.264 whose picture changes size after each part. */
export async function joinedSizes(parts: [size: string, seconds: number][]): Promise<string> {
  const streams = await Promise.all(
    parts.map(([size, seconds]) =>
      lavfi('part.h264', `color=gray:size=${size}:rate=10`, `-t ${seconds} -c:v libx264 -preset ultrafast`),
    ),
  );
  const joined = await fileHolding(
    'joined.h264',
    Buffer.concat(await Promise.all(streams.map((file) => readFile(file)))),
  );
  return generateVideo('joined.mp4', ['-r', '10', '-i', joined, '-c', 'copy']);
}

/** Every frame of a video as a row of 8-bit luma, `across` wide, in the stream's own range. */
export async function lumaRows(file: string, across: number, filters = 'null'): Promise<number[][]> {
  const shrink = `${filters},extractplanes=y,scale=${across}:1:flags=area:in_range=pc:out_range=pc`;
  const args = ['-i', file, '-vf', shrink, '-fps_mode', 'passthrough', '-f', 'rawvideo', '-'];
  const bytes = await runVideoTool('ffmpeg', args, { timeLimitMs: 60_000 });
  return Array.from({ length: bytes.length / across }, (_, n) => [
    ...bytes.subarray(n * across, (n + 1) * across),
  ]);
}

/** The median luma of each third of a video's first frame, which looks past the watermark. */
export async function patchLumas(file: string): Promise<number[]> {
  const args = ['-i', file, '-vf', 'scale=48:27:flags=neighbor', '-frames:v', '1', '-f', 'rawvideo', '-'];
  const luma = (await runVideoTool('ffmpeg', args, { timeLimitMs: 60_000 })).subarray(0, 48 * 27);
  return [0, 1, 2].map(
    (third) => luma.filter((_, at) => Math.floor((at % 48) / 16) === third).sort()[100] ?? NaN,
  );
}
