import { and, gt, isNotNull, isNull } from 'drizzle-orm';
import { mp4DurationS, streamStatesHdr } from '../../services/video/container.ts';
import { previewSlackS, probeVideo, type Video } from '../../services/video/index.ts';
import { formatOf } from '../../services/video/renditions.ts';
import { clips, lockClip, saveClip, tidyClip, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { storePreview } from './previews.ts';

type Cursor = { after?: string };

/** Clips were once verified without a look at their format, or at what only their container says. */
const nextUnsurveyed = async ({ db }: Context, { after }: Cursor): Promise<ClipRow | undefined> =>
  (
    await db
      .select()
      .from(clips)
      .where(and(isNotNull(clips.masterKey), isNull(clips.format), after ? gt(clips.id, after) : undefined))
      .orderBy(clips.id)
      .limit(1)
  )[0];

async function previewMisleads(
  ctx: Context,
  { previewKey }: ClipRow,
  { file, facts }: Video,
): Promise<boolean> {
  if (!previewKey) return false;
  if (facts.log || facts.crop || facts.edited || facts.leadInS > 0) return true;
  if (facts.hdr && !(await streamStatesHdr(file))) return true;
  return (await ctx.storage.withFile(previewKey, mp4DurationS)) < facts.durationS - previewSlackS(facts);
}

async function survey(ctx: Context, clip: ClipRow, file: string, signal: AbortSignal): Promise<void> {
  const master = { file, facts: await probeVideo(file) };
  const { width, height, durationS } = master.facts;
  const format = await formatOf(master, signal);
  const remade = (await previewMisleads(ctx, clip, master))
    ? { width, height, durationS, ...(await storePreview(ctx, clip.id, 'original', master, signal)) }
    : null;
  if (remade) await ctx.storage.remove(`clips/${clip.id}/cover.jpg`);
  await ctx.db.transaction(async (tx) => {
    const current = await lockClip(tx, clip.id);
    // A close-up has a thumbnail of its own.
    const kept = current?.closeUp && { thumbKey: current.thumbKey };
    if (current?.masterKey) await saveClip(ctx, tx, current, { format, ...remade, ...kept });
    if (remade) await ctx.queue.send(tx, tidyClip, { id: clip.id, copyId: clip.copyId });
  });
}

/** Goes through the clips that have no `format`, one a job. One that keeps failing is tried again at the next start. */
export const surveyMasters: Job<Cursor> = {
  name: 'clips.survey',
  cpu: 'background',
  retries: 3,
  timeLimitS: 6 * 3600,
  async run(ctx, cursor, signal) {
    const clip = await nextUnsurveyed(ctx, cursor);
    if (!clip?.masterKey) return;
    await ctx.storage.withFile(clip.masterKey, (file) => survey(ctx, clip, file, signal));
    await ctx.queue.send(ctx.db, surveyMasters, { after: clip.id });
  },
  async giveUp(ctx, cursor) {
    const failed = await nextUnsurveyed(ctx, cursor);
    if (failed) await ctx.queue.send(ctx.db, surveyMasters, { after: failed.id });
  },
};

export async function startSurvey(ctx: Context): Promise<void> {
  if (await nextUnsurveyed(ctx, {})) await ctx.queue.send(ctx.db, surveyMasters, {});
}
