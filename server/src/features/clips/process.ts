import { availableParallelism } from 'node:os';
import path from 'node:path';
import { holdFor, videoProblem } from '@surf/core/clips';
import type { Db } from '../../platform/database/index.ts';
import { withScratchDir } from '../../platform/scratch.ts';
import { makePreview, PREVIEW_FILES, probeVideo, VideoRejected } from '../../services/video/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { previewFolder, receivedKey, tidyClip, type Part } from './files.ts';
import { lockClip, refuseClip, saveClip } from './lifecycle.ts';
import type { ClipRow } from './tables.ts';

export const processClip: Job<{ clipId: string; part: Part }> = {
  name: 'clips.process',
  concurrency: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeLimitS: 7200,
  async run(ctx, { clipId, part }, signal) {
    const key = receivedKey(clipId, part);
    const folder = previewFolder(clipId, part);
    try {
      await ctx.storage.withFile(key, async (file) => {
        const facts = await probeVideo(file);
        const problem = videoProblem(facts);
        if (problem) return refuseClip(ctx, clipId, problem);
        await withScratchDir(async (dir) => {
          await makePreview(file, facts, dir, signal);
          for (const name of PREVIEW_FILES)
            await ctx.storage.put(folder + name, { path: path.join(dir, name) });
        });
        await ctx.db.transaction(async (tx) => {
          const clip = await lockClip(tx, clipId);
          if (!clip || clip.state === 'removed' || clip.masterKey) return;
          const { width, height, fps, durationS } = facts;
          const keys = {
            previewKey: `${folder}preview.mp4`,
            thumbKey: `${folder}thumb.jpg`,
            stripKey: `${folder}strip.jpg`,
          };
          const fileTime = { recordedStart: null, wallClock: null, timeTrusted: false };
          const verified = { width, height, fps, masterKey: key, fileTime, hold: holdFor(clip, fileTime) };
          await saveClip(ctx, tx, clip, { ...keys, durationS, ...(part === 'original' && verified) });
          await ctx.queue.send(tx, tidyClip, { id: clipId, copyId: clip.copyId });
        });
      });
    } catch (error) {
      if (!(error instanceof VideoRejected)) throw error;
      if (part === 'original') await refuseClip(ctx, clipId, 'unreadable');
    }
  },
};

export const queueProcessing = (ctx: Context, tx: Db, clip: ClipRow, part: Part): Promise<void> =>
  ctx.queue.send(tx, processClip, { clipId: clip.id, part });
