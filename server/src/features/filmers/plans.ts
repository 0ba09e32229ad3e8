import { plusMs, type Localized } from '@surf/core/common';
import { FILMING_NOW_MS, planProblem, type Plan, type PlanProblem } from '@surf/core/filmers';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Limit } from '../../platform/rate-limit/index.ts';
import { idTaken, Refusal } from '../../platform/refusal.ts';
import { filmerColumns, inTurn, users } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import { blockedBy } from '../safety/index.ts';
import { getSpot, spots } from '../spots/index.ts';
import { announcePlan, takeBackNews } from './plan-news.ts';
import { hasPage, pageIsOpen, placeColumns } from './shown.ts';
import { filmingPlans } from './tables.ts';

const LISTED = 50;
/** Each may send a message to thousands. */
const PLANS_A_DAY: Limit = { name: 'filming-plans', times: 20, perS: 86_400 };

const PROBLEMS: Record<PlanProblem, Localized> = {
  ends_before_start: { en: 'The end must be after the start.', ja: '終了は開始より後の時刻にしてください。' },
  too_long: { en: 'A plan lasts at most 12 hours.', ja: '撮影予定は12時間までです。' },
  over: { en: 'That time is already over.', ja: 'その時間はすでに過ぎています。' },
  too_far_ahead: { en: 'You can plan up to 30 days ahead.', ja: '予定を入れられるのは30日先までです。' },
};

/** A condition on `filmingPlans` joined with its filmer in `users`. */
export const planIsShown = ({ clock }: Context, viewerId: string | null): SQL | undefined =>
  and(
    gt(filmingPlans.endAt, clock.now()),
    hasPage,
    viewerId ? not(blockedBy(viewerId, users.id)) : undefined,
  );

/** Plans under way and to come, soonest first. */
export async function listPlans(
  ctx: Context,
  viewerId: string | null,
  which: SQL | undefined,
): Promise<Plan[]> {
  const rows = await ctx.db
    .select({ plan: filmingPlans, filmer: filmerColumns, spot: placeColumns })
    .from(filmingPlans)
    .innerJoin(users, eq(users.id, filmingPlans.filmerId))
    .innerJoin(spots, eq(spots.id, filmingPlans.spotId))
    .where(and(which, planIsShown(ctx, viewerId)))
    .orderBy(filmingPlans.startAt, filmingPlans.id)
    .limit(LISTED);
  return rows.map(({ plan: { id, startAt, endAt }, ...rest }) => ({
    ...rest,
    id,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
  }));
}

interface NewPlan {
  id: string;
  spotId: string;
  times?: { startAt: string; endAt: string };
}

async function isKnown(db: Db, filmerId: string, id: string): Promise<boolean> {
  const [known] = await db.select().from(filmingPlans).where(eq(filmingPlans.id, id));
  if (known && known.filmerId !== filmerId) throw idTaken();
  return known !== undefined;
}

export async function addPlan(ctx: Context, filmerId: string, { id, spotId, times }: NewPlan): Promise<void> {
  if (await isKnown(ctx.db, filmerId, id)) return;
  const now = ctx.clock.now();
  const [startAt, endAt] = times
    ? [new Date(times.startAt), new Date(times.endAt)]
    : [now, plusMs(now, FILMING_NOW_MS)];
  const problem = planProblem(startAt, endAt, now);
  if (problem) throw new Refusal(422, `plan_${problem}`, PROBLEMS[problem]);
  await getSpot(ctx.db, spotId);
  if (!(await pageIsOpen(ctx.db, filmerId))) {
    throw new Refusal(409, 'page_needed', {
      en: 'Make your page first, so that surfers can see who is filming.',
      ja: '誰が撮影しているか伝わるよう、先に撮影者ページを作成してください。',
    });
  }
  await ctx.rateLimit(PLANS_A_DAY, filmerId);
  await inTurn(ctx, filmerId, async (tx) => {
    if (await isKnown(tx, filmerId, id)) return;
    // Nobody films at two spots at once.
    if (!times)
      await tx
        .delete(filmingPlans)
        .where(and(eq(filmingPlans.filmerId, filmerId), eq(filmingPlans.impromptu, true)));
    await tx.insert(filmingPlans).values({ id, filmerId, spotId, startAt, endAt, impromptu: !times });
    await ctx.queue.send(tx, announcePlan, { id });
  });
}

export const endPlan = (ctx: Context, filmerId: string, id: string): Promise<void> =>
  inTurn(ctx, filmerId, async (tx) => {
    const [plan] = await tx
      .delete(filmingPlans)
      .where(and(eq(filmingPlans.id, id), eq(filmingPlans.filmerId, filmerId)))
      .returning();
    if (plan) await takeBackNews(ctx, tx, plan);
  });
