import type { ClipCard } from '@surf/core/clips';
import type { Place } from '@surf/core/filmers';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { notFound, Refusal } from '../../platform/refusal.ts';
import { filmerColumns, inTurn, users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { getSpot, spots } from '../spots/index.ts';
import { announceToWaiter } from './outing-news.ts';
import { recentWait } from './page.ts';
import { pageIsOpen, placeColumns } from './shown.ts';
import { clipWaits, filmerFollows, spotFollows } from './tables.ts';

const MAX_FOLLOWS = 500;

function requireRoom(count: number): void {
  if (count <= MAX_FOLLOWS) return;
  throw new Refusal(409, 'too_many_follows', {
    en: `You can follow up to ${MAX_FOLLOWS}. Unfollow one first.`,
    ja: `フォローできるのは${MAX_FOLLOWS}件までです。`,
  });
}

/** Only someone with a page can be followed, or the list of follows would give out any account's name. */
async function requireOthersPage(tx: Db, userId: string, filmerId: string): Promise<void> {
  if (filmerId === userId) {
    throw new Refusal(409, 'own_account', {
      en: 'This is your own page.',
      ja: 'これはあなた自身のページです。',
    });
  }
  if (!(await pageIsOpen(tx, filmerId))) throw notFound();
}

export const followFilmer = (
  ctx: Context,
  userId: string,
  filmerId: string,
  following: boolean,
): Promise<void> =>
  inTurn(ctx, userId, async (tx) => {
    const mine = eq(filmerFollows.userId, userId);
    if (!following)
      return void (await tx.delete(filmerFollows).where(and(mine, eq(filmerFollows.filmerId, filmerId))));
    await requireOthersPage(tx, userId, filmerId);
    await tx.insert(filmerFollows).values({ userId, filmerId }).onConflictDoNothing();
    requireRoom(await tx.$count(filmerFollows, mine));
  });

export const followSpot = (ctx: Context, userId: string, spotId: string, following: boolean): Promise<void> =>
  inTurn(ctx, userId, async (tx) => {
    const mine = eq(spotFollows.userId, userId);
    if (!following)
      return void (await tx.delete(spotFollows).where(and(mine, eq(spotFollows.spotId, spotId))));
    await getSpot(tx, spotId);
    await tx.insert(spotFollows).values({ userId, spotId }).onConflictDoNothing();
    requireRoom(await tx.$count(spotFollows, mine));
  });

export const awaitClips = (ctx: Context, userId: string, filmerId: string, waiting: boolean): Promise<void> =>
  inTurn(ctx, userId, async (tx) => {
    await tx.delete(clipWaits).where(recentWait(ctx, userId, filmerId));
    if (!waiting) return;
    await requireOthersPage(tx, userId, filmerId);
    await tx.insert(clipWaits).values({ userId, filmerId, askedAt: ctx.clock.now() });
    await ctx.queue.send(tx, announceToWaiter, { userId, filmerId });
  });

export const listFollows = async (
  db: Db,
  userId: string,
): Promise<{ filmers: ClipCard['filmer'][]; spots: Place[] }> => ({
  filmers: await db
    .select(filmerColumns)
    .from(filmerFollows)
    .innerJoin(users, eq(users.id, filmerFollows.filmerId))
    .where(eq(filmerFollows.userId, userId))
    .orderBy(users.displayName),
  spots: await db
    .select(placeColumns)
    .from(spotFollows)
    .innerJoin(spots, eq(spots.id, spotFollows.spotId))
    .where(eq(spotFollows.userId, userId))
    .orderBy(spots.name),
});
