import { shownSurfers, type Outing } from '@surf/core/outings';
import { and, count, eq, inArray, sum } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { countMatchedSurfers } from '../matches/index.ts';

type Results = Pick<Outing, 'surfers' | 'sales' | 'earnedJpy'>;

/** Looks up the matched surfers and sales of a filmer's clips or outings, and gives them by id. */
export async function resultsOf(
  ctx: Context,
  filmerId: string,
  by: typeof clips.id | typeof clips.outingId,
  ids: string[],
): Promise<(id: string) => Results> {
  const which = and(eq(clips.filmerId, filmerId), inArray(by, ids));
  const [surfers, sold] = await Promise.all([
    countMatchedSurfers(ctx, filmerId, by, which),
    ctx.db
      .select({ key: by, sales: count(), earnedJpy: sum(purchases.filmerAmountJpy).mapWith(Number) })
      .from(clips)
      .innerJoin(purchases, and(eq(purchases.clipId, clips.id), eq(purchases.state, 'paid')))
      .where(which)
      .groupBy(by),
  ]);
  return (id) => {
    const { sales = 0, earnedJpy = 0 } = sold.find(({ key }) => key === id) ?? {};
    return { surfers: shownSurfers(surfers.get(id) ?? 0), sales, earnedJpy };
  };
}
