import type { NewGeneration } from '@surf/core/art';
import { DAY_MS, MINUTE_MS, plusMs } from '@surf/core/common';
import { cropRect, nearestFrame } from '@surf/core/studio';
import { and, desc, eq, gt, ne } from 'drizzle-orm';
import { idTaken, notFound, orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { frameTimesMs, savedFrames } from '../studio/index.ts';
import { drawArt, failGeneration } from './draw.ts';
import { artGenerations, artTryLedger, type GenerationRow } from './tables.ts';
import { useTry } from './tries.ts';

/** How long a generation may wait for a worker. */
const WAIT_LIMIT_MS = 5 * MINUTE_MS;
/** Two taps this near, in shares of the frame, mean one rider. */
const SAME_TAP = 0.02;
const MOST_LISTED = 50;

/** Tells whether a generation of the same clip is of this very picture, however its frame and crop were written. */
async function sameAs(
  ctx: Context,
  userId: string,
  order: NewGeneration,
): Promise<(other: GenerationRow) => boolean> {
  const clip = await getBoughtClip(ctx.db, userId, order.clipId);
  const timesMs = await frameTimesMs(ctx, clip);
  const size = { width: clip.width ?? 1, height: clip.height ?? 1 };
  const pictureOf = ({ clipId, frameMs, crop, style, lettering }: Omit<NewGeneration, 'rider'>): string =>
    JSON.stringify([clipId, nearestFrame(timesMs, frameMs), cropRect(size, crop), style, lettering]);
  const { rider: own } = order;
  return ({ rider, ...other }) =>
    pictureOf(other) === pictureOf(order) &&
    (rider && own ? Math.hypot(rider.x - own.x, rider.y - own.y) <= SAME_TAP : !rider && !own);
}

/**
 * Gives the id of the generation that fills the order. An order that has been paid for keeps its first id and uses no
 * second try, and is drawn again if its picture was deleted. Otherwise the try, the row and the job commit together.
 */
export async function startGeneration(ctx: Context, userId: string, order: NewGeneration): Promise<string> {
  const isSame = await sameAs(ctx, userId, order);
  const { id } = order;
  const now = ctx.clock.now();
  const deadline = plusMs(now, WAIT_LIMIT_MS);
  return inTurn(ctx, userId, async (tx) => {
    const [known] = await tx.select().from(artGenerations).where(eq(artGenerations.id, id));
    if (known) {
      if (known.userId !== userId) throw notFound();
      if (!isSame(known)) throw idTaken();
      return id;
    }
    const ofClip = and(eq(artGenerations.userId, userId), eq(artGenerations.clipId, order.clipId));
    const paid = (
      await tx
        .select()
        .from(artGenerations)
        .where(and(ofClip, ne(artGenerations.state, 'failed')))
    ).find(isSame);
    if (paid) {
      if (paid.state === 'done' && (await tx.$count(savedFrames, eq(savedFrames.id, paid.id))) === 0) {
        await tx
          .update(artGenerations)
          .set({ state: 'waiting', progress: 0, deadline })
          .where(eq(artGenerations.id, paid.id));
        await ctx.queue.send(tx, drawArt, { id: paid.id });
      }
      return paid.id;
    }
    const earlierUses =
      (await tx.$count(savedFrames, eq(savedFrames.id, id))) +
      (await tx.$count(artTryLedger, eq(artTryLedger.generationId, id)));
    if (earlierUses > 0) throw idTaken();
    await tx.insert(artGenerations).values({ ...order, userId, createdAt: now, deadline });
    await useTry(ctx, tx, userId, id);
    await ctx.queue.send(tx, drawArt, { id });
    return id;
  });
}

/** Fails an overdue generation on the spot, so that its owner need not wait for the queue to notice a dead worker. */
async function upToDate(ctx: Context, generation: GenerationRow): Promise<GenerationRow> {
  const overdue = ['waiting', 'drawing'].includes(generation.state) && generation.deadline < ctx.clock.now();
  if (!overdue) return generation;
  await failGeneration(ctx, generation.id);
  return getGeneration(ctx, generation.userId, generation.id);
}

export async function getGeneration(ctx: Context, userId: string, id: string): Promise<GenerationRow> {
  const own = and(eq(artGenerations.id, id), eq(artGenerations.userId, userId));
  return upToDate(ctx, orNotFound((await ctx.db.select().from(artGenerations).where(own))[0]));
}

/** Those of the last week, newest first. */
export async function recentGenerations(ctx: Context, userId: string): Promise<GenerationRow[]> {
  const rows = await ctx.db
    .select()
    .from(artGenerations)
    .where(
      and(
        eq(artGenerations.userId, userId),
        gt(artGenerations.deadline, plusMs(ctx.clock.now(), -7 * DAY_MS)),
      ),
    )
    .orderBy(desc(artGenerations.deadline))
    .limit(MOST_LISTED);
  return Promise.all(rows.map((row) => upToDate(ctx, row)));
}
