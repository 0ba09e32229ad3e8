import type { NewGeneration } from '@surf/core/art';
import { MINUTE_MS, plusMs } from '@surf/core/common';
import { and, eq } from 'drizzle-orm';
import { idTaken, orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { savedFrames } from '../studio/index.ts';
import { drawArt, failGeneration } from './draw.ts';
import { artGenerations, artTryLedger, type GenerationRow } from './tables.ts';
import { useTry } from './tries.ts';

/** How long a generation may wait for a worker. */
const WAIT_LIMIT_MS = 5 * MINUTE_MS;

/** The try, the row and the job commit together. Sending the same id again uses no second try. */
export async function startGeneration(ctx: Context, userId: string, input: NewGeneration): Promise<void> {
  await getBoughtClip(ctx.db, userId, input.clipId);
  const { id } = input;
  const now = ctx.clock.now();
  await inTurn(ctx, userId, async (tx) => {
    const [added] = await tx
      .insert(artGenerations)
      .values({ ...input, userId, createdAt: now, deadline: plusMs(now, WAIT_LIMIT_MS) })
      .onConflictDoNothing()
      .returning();
    if (!added) return;
    const earlierUses =
      (await tx.$count(savedFrames, eq(savedFrames.id, id))) +
      (await tx.$count(artTryLedger, eq(artTryLedger.generationId, id)));
    if (earlierUses > 0) throw idTaken();
    await useTry(ctx, tx, userId, id);
    await ctx.queue.send(tx, drawArt, { id });
  });
}

/** Fails an overdue generation on the spot, so that its owner need not wait for the queue to notice a dead worker. */
export async function getGeneration(ctx: Context, userId: string, id: string): Promise<GenerationRow> {
  const own = and(eq(artGenerations.id, id), eq(artGenerations.userId, userId));
  const generation = orNotFound((await ctx.db.select().from(artGenerations).where(own))[0]);
  const overdue = ['waiting', 'drawing'].includes(generation.state) && generation.deadline < ctx.clock.now();
  if (!overdue) return generation;
  await failGeneration(ctx, id);
  return getGeneration(ctx, userId, id);
}
