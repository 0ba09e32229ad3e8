import { DAY_MS, localDay, plusMs } from '@surf/core/common';
import { askingDays, type Demand } from '@surf/core/filmers';
import { shownSurfers } from '@surf/core/outings';
import { and, count, eq, gte, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { startOfHour } from '../matches/index.ts';
import { getSpot, spots } from '../spots/index.ts';
import { storedPage } from './page.ts';
import { placeColumns } from './shown.ts';
import { filmerRequests } from './tables.ts';

const LISTED = 30;
const { userId: asker, spotId: where, day: when, askedAt, withdrawnAt } = filmerRequests;

export const askForFilmer = (
  ctx: Context,
  userId: string,
  { id: spotId, day, asking }: { id: string; day: string; asking: boolean },
): Promise<void> =>
  inTurn(ctx, userId, async (tx) => {
    const now = ctx.clock.now();
    if (!asking) {
      const theOne = and(eq(asker, userId), eq(where, spotId), eq(when, day), isNull(withdrawnAt));
      return void (await tx.update(filmerRequests).set({ withdrawnAt: now }).where(theOne));
    }
    if (!askingDays(now, (await getSpot(tx, spotId)).timeZone).includes(day)) {
      throw new Refusal(422, 'day_out_of_reach', {
        en: 'You can ask for today and the next six days.',
        ja: 'リクエストできるのは今日から1週間です。',
      });
    }
    const wasCounted = sql`${withdrawnAt} is null or ${withdrawnAt} >= ${startOfHour(now)}`;
    await tx
      .insert(filmerRequests)
      .values({ userId, spotId, day, askedAt: now })
      .onConflictDoUpdate({
        target: [asker, where, when],
        set: {
          withdrawnAt: null,
          askedAt: sql`case when ${wasCounted} then ${askedAt} else excluded.asked_at end`,
        },
      });
  });

export async function askedDays({ db }: Context, userId: string, spotId: string): Promise<string[]> {
  const rows = await db
    .select({ day: when })
    .from(filmerRequests)
    .where(and(eq(asker, userId), eq(where, spotId), isNull(withdrawnAt)));
  return rows.map(({ day }) => day);
}

/** As it stood on the hour and in bands, so that watching it shows nobody's plans. */
export async function demandFor(ctx: Context, filmerId: string): Promise<Demand[]> {
  const now = ctx.clock.now();
  const hour = startOfHour(now);
  const { homeSpotIds } = await storedPage(ctx.db, filmerId);
  const rows = await ctx.db
    .select({ spot: placeColumns, day: when, surfers: count() })
    .from(filmerRequests)
    .innerJoin(spots, eq(spots.id, where))
    .where(
      and(
        gte(when, localDay(plusMs(now, -DAY_MS), 'UTC')),
        ne(asker, filmerId),
        lt(askedAt, hour),
        or(isNull(withdrawnAt), gte(withdrawnAt, hour)),
      ),
    )
    .groupBy(spots.id, when)
    // Never by the count, whose order would tell more than its band.
    .orderBy(when, spots.name);
  return rows
    .flatMap((row) => {
      const surfers = shownSurfers(row.surfers);
      return surfers && row.day >= localDay(now, row.spot.timeZone) ? { ...row, surfers } : [];
    })
    .toSorted((a, b) => Number(homeSpotIds.includes(b.spot.id)) - Number(homeSpotIds.includes(a.spot.id)))
    .slice(0, LISTED);
}
