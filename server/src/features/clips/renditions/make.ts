import path from 'node:path';
import { HOUR_MS, plusMs } from '@surf/core/common';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { withScratchDir } from '../../../platform/scratch.ts';
import { probeVideo, VideoRejected, withProof } from '../../../services/video/index.ts';
import { formatOf, makeRendition, type Rendition } from '../../../services/video/renditions.ts';
import type { Context } from '../../context.ts';
import type { Job } from '../../feature.ts';
import { tidyClip } from '../files.ts';
import { clips, type ClipRow } from '../tables.ts';
import { clipRenditions } from './tables.ts';

type Master = Pick<ClipRow, 'id' | 'format'> & { masterKey: string };

const rowOf = (clipId: string, kind: Rendition): ReturnType<typeof and> =>
  and(eq(clipRenditions.clipId, clipId), eq(clipRenditions.kind, kind));

/** Gives the key of what it stored, or the master's where that will do. */
const store = (ctx: Context, clip: Master, kind: Rendition, signal: AbortSignal): Promise<string> =>
  ctx.storage.withFile(clip.masterKey, async (file) => {
    const master = { file, facts: await probeVideo(file) };
    const remedy = (clip.format ?? (await formatOf(master, signal))).remedies[kind];
    if (remedy === 'none') return clip.masterKey;
    const key = `clips/${clip.id}/${kind}.mp4`;
    await withScratchDir(async (dir) => {
      const target = path.join(dir, `${kind}.mp4`);
      await makeRendition(kind, remedy, master, target, signal);
      await ctx.storage.put(key, { path: target });
    });
    return key;
  });

const renditionJob = (kind: Rendition): Job<{ clipId: string }> => ({
  name: `clips.${kind}-file`,
  cpu: 'fresh',
  retries: 'forever',
  timeLimitS: 6 * 3600,
  async run(ctx, { clipId }, signal) {
    const [found] = await ctx.db
      .select({ clip: clips })
      .from(clipRenditions)
      .innerJoin(clips, eq(clips.id, clipRenditions.clipId))
      .where(and(rowOf(clipId, kind), isNull(clipRenditions.key)));
    const masterKey = found?.clip.masterKey;
    if (!masterKey) return;
    const { clip } = found;
    const key = await withProof(() => store(ctx, { ...clip, masterKey }, kind, signal)).catch(
      (err: unknown) => {
        if (!(err instanceof VideoRejected)) throw err;
        ctx.log.error({ err, clipId, kind }, 'a master could not be converted');
        return (kind === 'playback' && clip.previewKey) || masterKey;
      },
    );
    await ctx.db.update(clipRenditions).set({ key }).where(rowOf(clipId, kind));
    // A clip that was removed meanwhile must not leave this file behind.
    await ctx.queue.send(ctx.db, tidyClip, { id: clipId, copyId: clip.copyId });
  },
});

/** A queue each, so that a phone's quick repackaging never waits behind an encoding for the studio. */
export const renditionJobs = { phone: renditionJob('phone'), playback: renditionJob('playback') };

/** By then a job has finished, or an operator has deleted it. */
const ASK_AGAIN_MS = 6 * HOUR_MS;

/** The key of a clip's rendition. Null while it is being made, which the first call sets going. */
export async function renditionKey(
  ctx: Context,
  clip: Master,
  kind: Rendition,
  askerId: string,
): Promise<string | null> {
  if (clip.format?.remedies[kind] === 'none') return clip.masterKey;
  const [known] = await ctx.db.select().from(clipRenditions).where(rowOf(clip.id, kind));
  if (known?.key) return known.key;
  const requestedAt = ctx.clock.now();
  await ctx.db.transaction(async (tx) => {
    const asked = await tx
      .insert(clipRenditions)
      .values({ clipId: clip.id, kind, requestedAt })
      .onConflictDoUpdate({
        target: [clipRenditions.clipId, clipRenditions.kind],
        set: { requestedAt },
        setWhere: lt(clipRenditions.requestedAt, plusMs(requestedAt, -ASK_AGAIN_MS)),
      })
      .returning();
    if (asked.length > 0)
      await ctx.queue.send(tx, renditionJobs[kind], { clipId: clip.id }, { owner: askerId });
  });
  return null;
}
