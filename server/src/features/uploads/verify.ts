import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { holdFor } from '@surf/core/clips';
import { withScratchDir } from '../../platform/scratch.ts';
import {
  copyAgrees,
  inspectVideo,
  probeVideo,
  repackage,
  VideoRejected,
  type Video,
} from '../../services/video/index.ts';
import { commitWork, receivedKey, refuseClip, repackagedKey, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { storePreview } from './previews.ts';

/** Reads into one buffer: a stream's fresh ones would cost more in garbage collection than the hash does. */
async function sha256Of(file: string, signal: AbortSignal): Promise<string> {
  const [hash, buffer] = [createHash('sha256'), Buffer.allocUnsafe(1024 ** 2)];
  await using handle = await open(file);
  for (;;) {
    signal.throwIfAborted();
    const { bytesRead } = await handle.read(buffer);
    if (bytesRead === 0) return hash.digest('hex');
    hash.update(buffer.subarray(0, bytesRead));
  }
}

/** Whether what surfers have been watching, if anything, is true to the original. */
async function previewStands(
  ctx: Context,
  clip: ClipRow,
  original: Video,
  signal: AbortSignal,
): Promise<boolean> {
  if (!clip.previewKey) return false;
  return ctx.storage.withFile(receivedKey(clip, 'copy'), async (file) =>
    copyAgrees(original, { file, facts: await probeVideo(file) }, signal),
  );
}

/** The key of what buyers get: the filmer's own bytes, unless phones cannot save their container. */
async function storeMaster(
  ctx: Context,
  clip: ClipRow,
  { file, facts }: Video,
  signal: AbortSignal,
): Promise<string> {
  if (facts.container === 'mp4') return receivedKey(clip, 'original');
  await withScratchDir(async (dir) => {
    const target = path.join(dir, 'master.mp4');
    await repackage(file, facts, target, signal);
    await ctx.storage.put(repackagedKey(clip.id), { path: target });
  });
  return repackagedKey(clip.id);
}

async function verify(ctx: Context, clip: ClipRow, file: string, signal: AbortSignal): Promise<void> {
  const sha256 = await sha256Of(file, signal);
  if (clip.sha256 && clip.sha256 !== sha256) return refuseClip(ctx, clip.id, 'checksum_mismatch');
  const { problem, facts, time } = await inspectVideo(file, clip.fileName);
  if (problem) return refuseClip(ctx, clip.id, problem);

  const original = { file, facts };
  const newPreview = (await previewStands(ctx, clip, original, signal))
    ? null
    : await storePreview(ctx, clip.id, 'original', original, signal);
  const masterKey = await storeMaster(ctx, clip, original, signal);
  const { width, height, durationS, fps } = facts;
  await commitWork(ctx, clip, (current) => ({
    ...{ width, height, durationS, fps, masterKey, sha256, ...newPreview },
    fileTime: time,
    hold: holdFor(current, time),
  }));
}

/** Checks an original's bytes, limits, time and likeness to its preview. Only then can the clip be bought. */
export async function verifyOriginal(ctx: Context, clip: ClipRow, signal: AbortSignal): Promise<void> {
  try {
    await ctx.storage.withFile(receivedKey(clip, 'original'), (file) => verify(ctx, clip, file, signal));
  } catch (error) {
    if (!(error instanceof VideoRejected)) throw error;
    ctx.log.info({ err: error, clipId: clip.id }, 'original refused');
    await refuseClip(ctx, clip.id, error.problem);
  }
}
