import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { holdFor } from '@surf/core/clips';
import { withScratchDir } from '../../platform/scratch.ts';
import {
  compareWithCopy,
  inspectVideo,
  probeVideo,
  repackage,
  VideoRejected,
  withProof,
  type Likeness,
  type Video,
} from '../../services/video/index.ts';
import { formatOf } from '../../services/video/renditions.ts';
import { commitWork, receivedKey, refuseClip, repackagedKey, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { takeBackMarks } from '../matches/index.ts';
import { timeAmongChapters } from './chapters.ts';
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

/** How true to the original is what surfers have been watching. Doubtful where there is nothing to go by. */
async function likenessToPreview(
  ctx: Context,
  clip: ClipRow,
  original: Video,
  signal: AbortSignal,
): Promise<Likeness> {
  const copyKey = receivedKey(clip, 'copy');
  if (!clip.previewKey) return 'doubtful';
  // A backup taken as the original arrived may have neither.
  for (const key of [copyKey, clip.previewKey]) if (!(await ctx.storage.size(key))) return 'doubtful';
  return ctx.storage.withFile(copyKey, async (file) =>
    compareWithCopy(original, { file, facts: await probeVideo(file) }, signal),
  );
}

/** What buyers get: the filmer's own bytes, unless phones cannot save their container. */
async function storeMaster(
  ctx: Context,
  clip: ClipRow,
  { file, facts }: Video,
  signal: AbortSignal,
): Promise<Pick<ClipRow, 'masterKey' | 'format'>> {
  if (facts.container === 'mp4')
    return { masterKey: receivedKey(clip, 'original'), format: await formatOf({ file, facts }, signal) };
  return withScratchDir(async (dir) => {
    const target = path.join(dir, 'master.mp4');
    await repackage(file, facts, target, signal);
    await ctx.storage.put(repackagedKey(clip.id), { path: target });
    const format = await formatOf({ file: target, facts: await probeVideo(target) }, signal);
    return { masterKey: repackagedKey(clip.id), format };
  });
}

async function verify(ctx: Context, clip: ClipRow, file: string, signal: AbortSignal): Promise<void> {
  const sha256 = await sha256Of(file, signal);
  if (clip.sha256 && clip.sha256 !== sha256) throw new VideoRejected('Another hash', 'checksum_mismatch');
  const { problem, facts, time } = await inspectVideo(file, clip.fileName);
  if (problem) throw new VideoRejected('Failed inspection', problem);

  const original = { file, facts };
  const likeness = await likenessToPreview(ctx, clip, original, signal);
  const newPreview =
    likeness === 'same' ? null : await storePreview(ctx, clip.id, 'original', original, signal);
  const master = await storeMaster(ctx, clip, original, signal);
  const fileTime = await timeAmongChapters(ctx, clip, time);
  const { width, height, durationS, fps } = facts;
  await commitWork(ctx, clip, async (current, tx) => {
    // First, or those surfers would hear that the clip is ready to buy.
    if (likeness === 'differs') await takeBackMarks(ctx, tx, current);
    return {
      ...{ width, height, durationS, fps, ...master, sha256, ...newPreview },
      fileTime,
      hold: holdFor(current, time),
      fault: null,
    };
  });
}

/** Checks an original's bytes, limits, time and likeness to its preview. Only then can the clip be bought. */
export async function verifyOriginal(ctx: Context, clip: ClipRow, signal: AbortSignal): Promise<void> {
  try {
    await ctx.storage.withFile(receivedKey(clip, 'original'), (file) =>
      withProof(() => verify(ctx, clip, file, signal)),
    );
  } catch (error) {
    if (!(error instanceof VideoRejected)) throw error;
    ctx.log.info({ err: error, clipId: clip.id }, 'original refused');
    await refuseClip(ctx, clip.id, error.problem);
  }
}
