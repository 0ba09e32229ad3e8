import { openAsBlob } from 'node:fs';
import {
  AS_STORED,
  readHeaders,
  readShown,
  type FileBytes,
  type Presentation,
  type Shown,
} from '@surf/core/footage';
import { Logging, LogLevel } from 'mediabunny';
import { readMatroskaCrop } from './camera-tags.ts';
import { runVideoTool, untrustedInput } from './ffmpeg.ts';

// It would warn on the console of every track that it cannot decode, and only headers are asked of it.
Logging.level = LogLevel.Silent;

/** What a container says about its picture, which ffmpeg overlooks or lets the decoder overrule. */
export type Container = Presentation & { shown: Shown | null };

const NOTHING_STATED: Container = { ...AS_STORED, shown: null };

/** By ffmpeg's names. */
export const HDR_TRANSFERS: Record<string, Presentation['hdr']> = { 'arib-std-b67': 'hlg', smpte2084: 'pq' };

export async function bytesOf(file: string): Promise<FileBytes> {
  const blob = await openAsBlob(file);
  return { size: blob.size, read: (start, end) => blob.slice(start, end).bytes() };
}

/** By the code that the app reads it with. */
async function readMp4(file: string): Promise<Container> {
  const headers = await readHeaders(await bytesOf(file));
  if (headers.kind !== 'mp4') return NOTHING_STATED;
  using input = headers.input;
  const { presentation } = headers;
  const track = await input.getPrimaryVideoTrack();
  // ffmpeg follows some indexes that mediabunny cannot.
  return { ...presentation, shown: track && (await readShown(track, presentation).catch(() => null)) };
}

export const mp4DurationS = async (file: string): Promise<number> =>
  (await readMp4(file)).shown?.durationS ?? 0;

async function probeHdr(file: string, options: string[]): Promise<Presentation['hdr']> {
  const args = ['-select_streams', 'V:0', '-show_entries', 'stream=color_transfer', '-of', 'csv=p=0'];
  const transfer = await runVideoTool('ffprobe', [...options, ...args, ...untrustedInput(file)], {
    timeLimitMs: 30_000,
  });
  return HDR_TRANSFERS[/^[\w-]*/.exec(String(transfer))?.[0] ?? ''] ?? null;
}

export const streamStatesHdr = async (file: string): Promise<boolean> => (await probeHdr(file, [])) !== null;

type Size = { width: number; height: number };

async function readMatroska(file: string, stored: Size): Promise<Container> {
  const [left = 0, right = 0, top = 0, bottom = 0] = await readMatroskaCrop(file);
  const [width, height] = [stored.width - left - right, stored.height - top - bottom];
  const kept = { width, height, offsetX: (left - right) / 2, offsetY: (top - bottom) / 2 };
  const cropped = left + right + top + bottom > 0 && Math.min(width, height) >= 2;
  return {
    ...NOTHING_STATED,
    // Left undecoded, the stream cannot overrule the container.
    hdr: await probeHdr(file, ['-nofind_stream_info']),
    aperture: cropped ? { stored: kept, upright: kept } : null,
  };
}

export async function readContainer(file: string, container: string, stored: Size): Promise<Container> {
  if (container === 'mp4') return readMp4(file);
  return container === 'matroska' ? readMatroska(file, stored) : NOTHING_STATED;
}
