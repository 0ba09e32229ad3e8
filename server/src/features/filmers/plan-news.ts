import { createHash } from 'node:crypto';
import { localDay, toWallClock, type Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { expireAll, notifyAll, retractAll, type Notice } from '../notifications/index.ts';
import { getSpot, type SpotRow } from '../spots/index.ts';
import { followersOf, willingToHear } from './audience.ts';
import { filmerRequests, filmingPlans, type PlanRow } from './tables.ts';

/** One message for a filmer's day at a spot, and one more when they are there. It is hashed so that it names nobody. */
const onceKeyOf = ({ filmerId, startAt, impromptu }: PlanRow, spot: SpotRow): string =>
  createHash('md5')
    .update(['filming', filmerId, spot.id, localDay(startAt, spot.timeZone), impromptu].join())
    .digest('hex');

function wording({ startAt, endAt, impromptu }: PlanRow, spot: SpotRow): Pick<Notice, 'title' | 'body'> {
  const [en, ja] = [spotName(spot, 'en'), spotName(spot, 'ja')];
  const [from, to] = [startAt, endAt].map((time) => toWallClock(time, spot.timeZone).slice(11, 16));
  const day = (locale: Locale): string =>
    startAt.toLocaleDateString(locale, {
      weekday: 'short',
      month: 'long',
      day: 'numeric',
      timeZone: spot.timeZone,
    });
  return {
    title: impromptu
      ? { en: `Filming at ${en} now`, ja: `${ja}で撮影中` }
      : { en: `A filmer is coming to ${en}`, ja: `${ja}で撮影予定` },
    body: {
      en: `${day('en')}, ${from}–${to}. Check in when you paddle out.`,
      ja: `${day('ja')} ${from}〜${to}。海に入る前にチェックインを。`,
    },
  };
}

/** Tells the followers of the filmer and of the spot, and whoever asked for a filmer on that day. */
export const announcePlan: Job<{ id: string }> = {
  name: 'filmers.announce-plan',
  run: (ctx, { id }) =>
    ctx.db.transaction(async (tx) => {
      // Held, so that a plan that is being called off is either told and taken back, or not told.
      const [plan] = await tx.select().from(filmingPlans).where(eq(filmingPlans.id, id)).for('share');
      if (!plan || plan.endAt <= ctx.clock.now()) return;
      const spot = await getSpot(tx, plan.spotId);
      const people = sql`${followersOf(plan)} union select user_id from ${filmerRequests}
        where spot_id = ${spot.id} and day = ${localDay(plan.startAt, spot.timeZone)} and withdrawn_at is null`;
      const { rows } = await tx.execute<{ user_id: string }>(willingToHear(people, plan.filmerId));
      const notice = {
        ...wording(plan, spot),
        kind: 'filming',
        path: `/spots/${spot.id}`,
        spotId: spot.id,
        filmerId: plan.filmerId,
        onceKey: onceKeyOf(plan, spot),
        staleAt: plan.endAt,
      };
      await notifyAll(
        ctx,
        tx,
        rows.map(({ user_id: userId }) => ({ ...notice, userId })),
      );
    }),
};

/** A plan that is called off leaves the inboxes. One that has begun stays there, and is only no longer sent. */
export async function takeBackNews(ctx: Context, tx: Db, plan: PlanRow): Promise<void> {
  const now = ctx.clock.now();
  const news = { filmerId: plan.filmerId, onceKey: onceKeyOf(plan, await getSpot(tx, plan.spotId)) };
  await (plan.startAt > now ? retractAll(tx, news) : expireAll(tx, news, now));
}
