import { availableParallelism } from 'node:os';
import path from 'node:path';
import { durationProblem, type ClipProblem } from '@surf/core/clips';
import { plusMs } from '@surf/core/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { withScratchDir } from '../../platform/scratch.ts';
import { makePreview, PREVIEW_FILES, probeVideo, VideoRejected } from '../../services/video/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { clipListed, clipNeedsFilmer } from './events.ts';
import { clips, type ClipRow } from './tables.ts';

const stillProcessing = (clipId: string): SQL | undefined =>
  and(eq(clips.id, clipId), eq(clips.state, 'processing'));

async function refuseClip(ctx: Context, clipId: string, problem: ClipProblem): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const [clip] = await tx
      .update(clips)
      .set({ state: 'removed', problem })
      .where(stillProcessing(clipId))
      .returning();
    if (!clip) return;
    await ctx.storage.remove(`clips/${clipId}/`);
    await ctx.emit(tx, clipNeedsFilmer, clip);
  });
}

async function publishFrom(
  ctx: Context,
  clip: ClipRow,
  masterKey: string,
  file: string,
  signal: AbortSignal,
): Promise<void> {
  const facts = await probeVideo(file);
  const problem = durationProblem(facts.durationS);
  if (problem) return refuseClip(ctx, clip.id, problem);
  const folder = `clips/${clip.id}`;
  await withScratchDir(async (dir) => {
    await makePreview(file, facts, dir, signal);
    await Promise.all(
      PREVIEW_FILES.map((name) => ctx.storage.put(`${folder}/${name}`, { path: path.join(dir, name) })),
    );
  });
  await ctx.db.transaction(async (tx) => {
    const [published] = await tx
      .update(clips)
      .set({
        ...facts,
        state: 'published',
        recordedEnd: plusMs(clip.recordedStart, facts.durationS * 1000),
        masterKey,
        previewKey: `${folder}/preview.mp4`,
        thumbKey: `${folder}/thumb.jpg`,
        stripKey: `${folder}/strip.jpg`,
      })
      .where(stillProcessing(clip.id))
      .returning();
    if (published) await ctx.emit(tx, clipListed, published);
  });
}

export const processClip: Job<{ clipId: string; masterKey: string }> = {
  name: 'clips.process',
  concurrency: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeLimitS: 7200,
  async run(ctx, { clipId, masterKey }, signal) {
    const [clip] = await ctx.db.select().from(clips).where(stillProcessing(clipId));
    if (!clip) return;
    try {
      await ctx.storage.withFile(masterKey, (file) => publishFrom(ctx, clip, masterKey, file, signal));
    } catch (error) {
      if (!(error instanceof VideoRejected)) throw error;
      await refuseClip(ctx, clipId, 'unreadable');
    }
  },
  giveUp: (ctx, { clipId }) => refuseClip(ctx, clipId, 'processing_failed'),
};
