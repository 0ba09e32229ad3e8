import { availableParallelism } from 'node:os';
import path from 'node:path';
import {
  followedRides,
  followPath,
  overlaysFor,
  planCut,
  REEL_SIZES,
  reelFps,
  type Cut,
  type FollowedRide,
} from '@surf/core/studio';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { Refusal } from '../../../platform/refusal.ts';
import { withScratchDir } from '../../../platform/scratch.ts';
import { VideoRejected, type Video } from '../../../services/video/index.ts';
import { joinReel, renderPart } from '../../../services/video/reel.ts';
import type { ClipRow } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../feature.ts';
import { getBoughtClip } from '../../purchases/index.ts';
import { withFootage } from '../../riders/index.ts';
import { layersOf } from './overlays.ts';
import { ridesOf } from './rides.ts';
import { posterKey, removeReelFiles, videoKey } from './store.ts';
import { reels, type ReelRow } from './tables.ts';

/** Joining and storing take the rest. */
const PARTS_SHARE = 0.96;

export const isUnfinished = inArray(reels.state, ['queued', 'rendering']);
const unfinished = (id: string): SQL | undefined => and(eq(reels.id, id), isUnfinished);

/** A reel does not wait behind the tracker's backlog, and is still made if the tracker fails. */
async function ridesFor(
  ctx: Context,
  cut: Cut,
  clip: ClipRow,
  video: Video,
  signal: AbortSignal,
): Promise<FollowedRide[]> {
  const { rides, looking } = await ridesOf(ctx, clip);
  if (!looking || cut.ride === null) return rides;
  try {
    return followedRides(await ctx.riders.find(video.file, video.facts, { signal }), clip.durationS);
  } catch (err) {
    signal.throwIfAborted();
    ctx.log.warn({ err, clipId: clip.id }, 'a reel follows nobody');
    return [];
  }
}

/** Writes `reel.mp4` and `poster.jpg` into `dir`, and gives the length in seconds. */
async function film(
  ctx: Context,
  { userId, cuts, style }: ReelRow,
  dir: string,
  report: (progress: number) => void,
  signal: AbortSignal,
): Promise<number> {
  const parts: string[] = [];
  let [fps, durationS] = [0, 0];
  for (const [place, cut] of cuts.entries()) {
    const clip = await getBoughtClip(ctx.db, userId, cut.clipId);
    const target = path.join(dir, `${place}.mov`);
    durationS += await withFootage(ctx, clip, async (video) => {
      const rides = await ridesFor(ctx, cut, clip, video, signal);
      const plan = planCut(cut, style, video.facts, rides);
      const aspect = plan.picture.width / plan.picture.height;
      const ride = rides[plan.ride ?? -1];
      const camera = followPath(video.facts, ride, aspect, style.zoom);
      const layers = await layersOf(ctx, clip.id, style.shape, overlaysFor(style, plan, ride, camera));
      fps ||= reelFps(video.facts.fps);
      return renderPart(
        video,
        { plan, camera, fps, layers, size: REEL_SIZES[style.shape], look: style.look },
        {
          target,
          signal,
          poster: place === 0 ? path.join(dir, 'poster.jpg') : undefined,
          onProgress: (fraction) => report((PARTS_SHARE * (place + fraction)) / cuts.length),
        },
      );
    });
    parts.push(target);
  }
  await joinReel(parts, path.join(dir, 'reel.mp4'), signal);
  return durationS;
}

async function fail(ctx: Context, { id }: { id: string }): Promise<void> {
  await ctx.db.update(reels).set({ state: 'failed' }).where(unfinished(id));
}

async function render(ctx: Context, { id }: { id: string }, signal: AbortSignal): Promise<void> {
  const [reel] = await ctx.db.update(reels).set({ state: 'rendering' }).where(unfinished(id)).returning();
  if (!reel) return;
  const deleted = new AbortController();
  const report = (progress: number): void =>
    void ctx.db
      .update(reels)
      .set({ progress: sql`greatest(${reels.progress}, ${progress})` })
      .where(unfinished(id))
      .returning({ id: reels.id })
      .then(([row]) => row ?? deleted.abort())
      .catch((err: unknown) => ctx.log.warn({ err }, 'a reel’s progress was not stored'));
  try {
    await withScratchDir(async (dir) => {
      const durationS = await film(ctx, reel, dir, report, AbortSignal.any([signal, deleted.signal]));
      await ctx.storage.put(videoKey(id), { path: path.join(dir, 'reel.mp4') });
      await ctx.storage.put(posterKey(id), { path: path.join(dir, 'poster.jpg') });
      const kept = await ctx.db
        .update(reels)
        .set({ state: 'done', progress: 1, durationS })
        .where(unfinished(id))
        .returning({ id: reels.id });
      if (kept.length === 0) await ctx.queue.send(ctx.db, removeReelFiles, { ids: [id] });
    });
  } catch (error) {
    if (deleted.signal.aborted) return;
    if (!(error instanceof VideoRejected || error instanceof Refusal)) throw error;
    ctx.log.warn({ err: error, id }, 'a reel could not be made');
    await fail(ctx, { id });
  }
}

export const renderReel: Job<{ id: string }> = {
  name: 'reels.render',
  cpu: 'fresh',
  concurrency: Math.max(1, availableParallelism() >> 2),
  retries: 4,
  timeLimitS: 4 * 3600,
  run: render,
  giveUp: fail,
};
