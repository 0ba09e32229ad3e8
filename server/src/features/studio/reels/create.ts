import { planCut, REEL_LIMITS, type Cut, type NewReel, type ReelStyle } from '@surf/core/studio';
import { and, eq, not } from 'drizzle-orm';
import type { Db } from '../../../platform/database/index.ts';
import { idTaken, Refusal } from '../../../platform/refusal.ts';
import { inTurn } from '../../accounts/index.ts';
import type { Context } from '../../context.ts';
import { getBoughtClip } from '../../purchases/index.ts';
import { isUnfinished, renderReel } from './render.ts';
import { ridesOf } from './rides.ts';
import { deleteReels, stillOwned } from './store.ts';
import { reels } from './tables.ts';

const { shortestCutS, longestCutS, lengthS, kept, unfinished, perDay } = REEL_LIMITS;
const RENDERS = { name: 'reels', times: perDay, perS: 86_400 };
/** Leaves room for rounding in the ends that a client sends. */
const SLACK_S = 0.05;

const badCut = (): Refusal =>
  new Refusal(422, 'bad_cut', {
    en: `Choose a ride and a part that are in the clip, from ${shortestCutS} to ${longestCutS} seconds long.`,
    ja: `クリップの中のライディングと、${shortestCutS}〜${longestCutS}秒の範囲を選んでください。`,
  });

const tooLong = (): Refusal =>
  new Refusal(422, 'reel_too_long', {
    en: `A reel lasts ${lengthS / 60} minutes at most. Shorten it, or take a clip out.`,
    ja: `リールは最長${lengthS / 60}分です。短くするか、クリップを減らしてください。`,
  });

async function checkCuts(ctx: Context, userId: string, cuts: Cut[], style: ReelStyle): Promise<void> {
  let totalS = 0;
  for (const cut of cuts) {
    const clip = await getBoughtClip(ctx.db, userId, cut.clipId);
    const { rides } = await ridesOf(ctx, clip);
    const plan = planCut(cut, style, clip, rides);
    const { startS = plan.startS, endS = plan.endS, ride = plan.ride } = cut;
    const moved = Math.abs(startS - plan.startS) + Math.abs(Math.min(endS, clip.durationS) - plan.endS);
    if (ride !== plan.ride || moved > SLACK_S) throw badCut();
    totalS += plan.lengthS;
  }
  if (totalS > lengthS + SLACK_S) throw tooLong();
}

async function checkRoom(ctx: Context, tx: Db, userId: string): Promise<void> {
  const own = eq(reels.userId, userId);
  // Those that a refund has ended are out of sight, so their owner could not delete them.
  await deleteReels(ctx, tx, and(own, not(stillOwned(userId))));
  if ((await tx.$count(reels, own)) >= kept)
    throw new Refusal(409, 'too_many_reels', {
      en: `You can keep ${kept} reels. Delete one to make another.`,
      ja: `保存できるリールは${kept}本までです。不要なリールを削除してください。`,
    });
  if ((await tx.$count(reels, and(own, isUnfinished))) >= unfinished)
    throw new Refusal(409, 'reels_under_way', {
      en: `${unfinished} of your reels are being made. Try again when one is ready.`,
      ja: `作成中のリールが${unfinished}本あります。完成してからもう一度お試しください。`,
    });
}

async function exists(db: Db, userId: string, id: string): Promise<boolean> {
  const [reel] = await db.select({ userId: reels.userId }).from(reels).where(eq(reels.id, id));
  if (reel && reel.userId !== userId) throw idTaken();
  return Boolean(reel);
}

/** Repeating it makes one reel, and counts once. */
export async function createReel(ctx: Context, userId: string, input: NewReel): Promise<void> {
  const { id, more, clipId, ride, startS, endS, ...style } = input;
  if (await exists(ctx.db, userId, id)) return;
  const cuts = [{ clipId, ride, startS, endS }, ...more];
  await checkCuts(ctx, userId, cuts, style);
  const takeBack = await ctx.rateLimit(RENDERS, userId);
  let added = false;
  try {
    added = await inTurn(ctx, userId, async (tx) => {
      if (await exists(tx, userId, id)) return false;
      await checkRoom(ctx, tx, userId);
      const clipIds = cuts.map((cut) => cut.clipId);
      await tx.insert(reels).values({ id, userId, clipIds, cuts, style, createdAt: ctx.clock.now() });
      await ctx.queue.send(tx, renderReel, { id }, { owner: userId });
      return true;
    });
  } finally {
    if (!added) await takeBack();
  }
}
