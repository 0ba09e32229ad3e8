import path from 'node:path';
import { videoProblem } from '@surf/core/clips';
import { isFirstLook } from '@surf/core/uploads';
import { withScratchDir } from '../../platform/scratch.ts';
import {
  makePreview,
  PREVIEW_FILES,
  probeVideo,
  VideoRejected,
  withProof,
  type Video,
} from '../../services/video/index.ts';
import {
  commitWork,
  lockClip,
  previewFolder,
  receivedKey,
  saveClip,
  type ClipRow,
  type Part,
} from '../clips/index.ts';
import type { Context } from '../context.ts';

type PreviewKeys = Pick<ClipRow, 'previewKey' | 'thumbKey' | 'stripKey'>;

/** Anything larger would cost as much as the original, unless it is only a few keyframes. */
const MAX_COPY_PIXELS = 1920 * 1088;

export async function storePreview(
  ctx: Context,
  clipId: string,
  from: Part,
  { file, facts }: Video,
  signal: AbortSignal,
): Promise<PreviewKeys> {
  const folder = previewFolder(clipId, from);
  await withScratchDir(async (dir) => {
    await makePreview(file, facts, dir, signal);
    for (const name of PREVIEW_FILES) await ctx.storage.put(folder + name, { path: path.join(dir, name) });
  });
  return {
    previewKey: `${folder}preview.mp4`,
    thumbKey: `${folder}thumb.jpg`,
    stripKey: `${folder}strip.jpg`,
  };
}

/** Records how processing is going, unless the clip has been verified or removed meanwhile. */
export const noteOnUnverified = (
  ctx: Context,
  clipId: string,
  note: Partial<Pick<ClipRow, 'fault' | 'copyFailed'>>,
): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, clipId);
    if (clip && clip.state !== 'removed' && !clip.masterKey) await saveClip(ctx, tx, clip, note);
  });

/** Lists a clip from its small copy. The copy is untrusted: only what the server draws from it is ever served. */
export async function previewCopy(ctx: Context, clip: ClipRow, signal: AbortSignal): Promise<void> {
  if (!clip.copyReceived || clip.copyFailed || clip.previewKey) return;
  try {
    await ctx.storage.withFile(receivedKey(clip, 'copy'), (file) =>
      withProof(async () => {
        const facts = await probeVideo(file);
        const isSmall = facts.width * facts.height <= MAX_COPY_PIXELS || isFirstLook(facts);
        if (videoProblem(facts) || !isSmall) throw new VideoRejected('Over a limit');
        const keys = await storePreview(ctx, clip.id, 'copy', { file, facts }, signal);
        await commitWork(ctx, clip, () => ({ ...keys, durationS: facts.durationS, fault: null }));
      }),
    );
  } catch (error) {
    if (!(error instanceof VideoRejected)) throw error;
    // The clip is left to its original. The copy still counts as received, so no other is taken.
    await noteOnUnverified(ctx, clip.id, { copyFailed: true, fault: null });
  }
}
