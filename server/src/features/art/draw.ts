import { plusMs } from '@surf/core/common';
import { letteringText } from '@surf/core/studio';
import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { untilAborted } from '../../platform/abort.ts';
import { MODEL_LIMIT_MS } from '../../services/image-model/index.ts';
import { lockUser } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { getSpot } from '../spots/index.ts';
import { frameImage, storeFrame } from '../studio/index.ts';
import { trackedRider } from './source.ts';
import { artGenerations, type GenerationRow } from './tables.ts';
import { returnTry } from './tries.ts';

/** Every change of state is conditional on this, so a generation ends once: done, or refunded. */
const unfinished = (id: string): SQL | undefined =>
  and(eq(artGenerations.id, id), inArray(artGenerations.state, ['waiting', 'drawing']));

export async function failGeneration(ctx: Context, id: string): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const [generation] = await tx.select().from(artGenerations).where(unfinished(id));
    if (!generation) return;
    // Storing the picture locks the user and then the generation; the same order here rules out a deadlock.
    await lockUser(tx, generation.userId);
    const failed = await tx.update(artGenerations).set({ state: 'failed' }).where(unfinished(id)).returning();
    if (failed.length > 0) await returnTry(ctx, tx, id);
  });
}

async function draw(ctx: Context, generation: GenerationRow, signal: AbortSignal): Promise<void> {
  const { id, userId, clipId, frameMs, crop, style } = generation;
  const onProgress = (progress: number): void =>
    void ctx.db
      .update(artGenerations)
      .set({ progress })
      .where(and(unfinished(id), lt(artGenerations.progress, progress)))
      .catch((err: unknown) => ctx.log.warn({ err }, 'progress was not saved'));

  const clip = await getBoughtClip(ctx.db, userId, clipId);
  const lettering = letteringText(
    await getSpot(ctx.db, clip.spotId),
    clip.recordedStart,
    generation.lettering,
  );
  const frame = await frameImage(ctx, clip, frameMs, crop, signal);
  const rider = generation.rider ?? (await trackedRider(ctx, clip, generation));
  const picture = await ctx.imageModel.stylize(frame, style, lettering ?? undefined, {
    rider,
    signal,
    onProgress,
  });
  signal.throwIfAborted();
  const details = {
    id,
    userId,
    clipId,
    frameMs,
    look: 'as-shot',
    artStyle: style,
    lettered: lettering !== null,
    crop,
    lettering: generation.lettering,
  } as const;
  await storeFrame(ctx, details, picture, async (tx) => {
    const done = await tx
      .update(artGenerations)
      .set({ state: 'done', progress: 1 })
      .where(unfinished(id))
      .returning();
    if (done.length === 0) throw new Error('The try has already been given back');
  });
}

export const drawArt: Job<{ id: string }> = {
  name: 'draw-art',
  retries: 0,
  timeLimitS: MODEL_LIMIT_MS / 1000,
  async run(ctx, { id }, signal) {
    const [generation] = await ctx.db
      .update(artGenerations)
      .set({ state: 'drawing', progress: 0.05, deadline: plusMs(ctx.clock.now(), MODEL_LIMIT_MS) })
      .where(unfinished(id))
      .returning();
    if (!generation) return;
    const limit = AbortSignal.any([signal, AbortSignal.timeout(MODEL_LIMIT_MS)]);
    await untilAborted(draw(ctx, generation, limit), limit).catch((err: unknown) =>
      ctx.log.warn({ err, id }, 'art failed'),
    );
    // Does nothing to one that is done.
    await failGeneration(ctx, id);
  },
  giveUp: (ctx, { id }) => failGeneration(ctx, id),
};
