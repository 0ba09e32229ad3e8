import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { boxAt, cropAround, shotsOf, type Riders } from '@surf/core/riders';
import { withScratchDir } from '../../platform/scratch.ts';
import { planCloseUps } from '../../services/video/close-up-plan.ts';
import { makeCloseUps } from '../../services/video/close-ups.ts';
import type { Video } from '../../services/video/index.ts';
import { closeUpFolder, type ClipRow, type StoredCloseUp } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { bestPart } from './footage.ts';

/** A buyer's picture is shown large, so it keeps more of the wave. */
const COVER = { aspect: 16 / 9, tightness: 0.36, minHeight: 180 };

/** Cuts and stores a clip's close-ups. Null when nobody surely rides. */
export async function storeCloseUps(
  ctx: Context,
  clip: ClipRow,
  video: Video,
  riders: Riders,
  signal: AbortSignal,
): Promise<StoredCloseUp | null> {
  const { facts } = video;
  const plan = planCloseUps(shotsOf(riders, facts.durationS), facts, clip);
  if (!plan) return null;
  const folder = closeUpFolder(clip.id, bestPart(clip));
  await withScratchDir(async (dir) => {
    await makeCloseUps(video, plan, dir, signal);
    for (const name of await readdir(dir))
      await ctx.storage.put(folder + name, { path: path.join(dir, name) });
  });
  const { t: bestS, shot } = plan.thumb;
  const inMs = (seconds: number): number => Math.round(seconds * 1000) / 1000;
  return {
    folder,
    aspect: plan.output.width / plan.output.height,
    shots: plan.shots.map(({ startS, endS }) => ({ startS: inMs(startS), endS: inMs(endS) })),
    bestS: inMs(bestS),
    cover: cropAround(boxAt(shot.boxes, bestS), { ...COVER, frame: facts }),
    stillsS: plan.stills.map(({ t }) => inMs(t)),
  };
}
