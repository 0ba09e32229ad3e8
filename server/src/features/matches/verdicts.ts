import { type Page, type PageQuery } from '@surf/core/common';
import type { Offer, Verdict } from '@surf/core/matches';
import { and, eq, inArray, ne, not, sql } from 'drizzle-orm';
import { newestFirst } from '../../platform/paging.ts';
import { users } from '../accounts/index.ts';
import { clipBuyable, clips, markWanted } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { on } from '../feature.ts';
import { notifyAll } from '../notifications/index.ts';
import { clipsSold, ownedBy } from '../purchases/index.ts';
import { visibleTo } from '../safety/index.ts';
import { offerColumns, presentOffer, shownTo } from './offers.ts';
import { isPublished } from './rule.ts';
import { verdicts } from './tables.ts';

const isMe = sql`${verdicts.verdict} = 'me'`;

/** Clips that have gone are passed over, since a verdict may arrive long after it was given offline. */
export async function judge(
  ctx: Context,
  userId: string,
  clipIds: string[],
  verdict: Verdict | null,
): Promise<void> {
  if (!verdict) {
    await ctx.db.delete(verdicts).where(and(eq(verdicts.userId, userId), inArray(verdicts.clipId, clipIds)));
    return;
  }
  await ctx.db.transaction(async (tx) => {
    const judged = await tx
      .select({ id: clips.id, masterKey: clips.masterKey, owned: ownedBy(userId) })
      .from(clips)
      .where(and(inArray(clips.id, clipIds), isPublished, ne(clips.filmerId, userId)))
      .orderBy(clips.id);
    if (judged.length === 0) return;
    const given = { verdict, givenAt: ctx.clock.now() };
    await tx
      .insert(verdicts)
      .values(
        judged.map(({ id, owned }) => ({
          ...given,
          userId,
          clipId: id,
          inBasket: verdict === 'me' && !owned,
        })),
      )
      .onConflictDoUpdate({
        target: [verdicts.userId, verdicts.clipId],
        set: { ...given, inBasket: sql`excluded.in_basket` },
      });
    const awaited = judged.filter((clip) => verdict === 'me' && !clip.masterKey).map((clip) => clip.id);
    if (awaited.length > 0) await markWanted(tx, awaited);
  });
}

/** Leaves the marks as they are. Only a clip that is marked Me and not yet bought can be in the basket. */
export async function setBasket(
  { db }: Context,
  userId: string,
  clipIds: string[],
  inBasket: boolean,
): Promise<void> {
  await db
    .update(verdicts)
    .set({ inBasket })
    .from(clips)
    .where(
      and(
        eq(verdicts.userId, userId),
        inArray(verdicts.clipId, clipIds),
        isMe,
        eq(clips.id, verdicts.clipId),
        not(ownedBy(userId)),
      ),
    );
}

export const emptyBasket = on(clipsSold, async (_ctx, tx, { buyerId, clipIds }) => {
  await tx
    .update(verdicts)
    .set({ inBasket: false })
    .where(and(eq(verdicts.userId, buyerId), inArray(verdicts.clipId, clipIds)));
});

export async function listPicks(ctx: Context, userId: string, query: PageQuery): Promise<Page<Offer>> {
  const paging = newestFirst(verdicts.givenAt, verdicts.clipId, query);
  const rows = await ctx.db
    .select({ ...offerColumns(userId), givenAt: verdicts.givenAt })
    .from(verdicts)
    .innerJoin(clips, eq(clips.id, verdicts.clipId))
    .innerJoin(users, eq(users.id, clips.filmerId))
    .where(
      and(
        eq(verdicts.userId, userId),
        sql`${verdicts.inBasket}`,
        shownTo(userId),
        not(ownedBy(userId)),
        paging.where,
      ),
    )
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(
    rows,
    (row) => [row.givenAt, row.clip.id],
    (row) => presentOffer(ctx, userId, row),
  );
}

export const tellWhoWaited = on(clipBuyable, async (ctx, tx, clip) => {
  const waiting = await tx
    .select({ userId: verdicts.userId })
    .from(verdicts)
    .innerJoin(clips, eq(clips.id, verdicts.clipId))
    .where(and(eq(verdicts.clipId, clip.id), isMe, isPublished, visibleTo(verdicts.userId)));
  await notifyAll(
    ctx,
    tx,
    waiting.map(({ userId }) => ({
      userId,
      kind: 'clip_buyable',
      title: { en: 'Your clip is ready to buy', ja: 'クリップを購入できるようになりました' },
      body: {
        en: 'The original of a clip that you marked Me has arrived.',
        ja: '「自分」を付けたクリップのオリジナルが届きました。',
      },
      path: `/preview/${clip.id}`,
      spotId: clip.spotId,
      onceKey: `buyable:${clip.id}`,
    })),
  );
});
