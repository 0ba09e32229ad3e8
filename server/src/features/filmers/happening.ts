import { DAY_MS, plusMs } from '@surf/core/common';
import type { Happening } from '@surf/core/filmers';
import { and, between, count, desc, eq, gt, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { clipMatchesSession, shownTo } from '../matches/index.ts';
import { verdicts } from '../matches/tables.ts';
import { ownedBy } from '../purchases/index.ts';
import { sessions, type SessionRow } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { listPlans, planIsShown } from './plans.ts';
import { placeColumns } from './shown.ts';
import { filmerFollows, filmingPlans, spotFollows } from './tables.ts';
import { firstThumbs, signThumbs } from './thumbs.ts';

const WEEK_MS = 7 * DAY_MS;
const UNFILMED_SHOWN_MS = 2 * DAY_MS;
/** About 50 km each way. */
const NEARBY_DEG = 0.5;
const SPOTS_LISTED = 8;

const matchedClips = ({ db, clock }: Context, userId: string, which: SQL) =>
  db
    .select({ id: clips.id })
    .from(sessions)
    .innerJoin(clips, clipMatchesSession(clock.now()))
    .where(and(eq(sessions.userId, userId), which, shownTo(userId)));

async function waitingFor(ctx: Context, userId: string): Promise<Happening['waiting']> {
  const recent = gt(sessions.startAt, plusMs(ctx.clock.now(), -WEEK_MS));
  const judged = sql`exists (select from ${verdicts} where user_id = ${userId} and clip_id = clips.id)`;
  const { clipCount, thumbs } = onlyRow(
    await ctx.db
      .select({ clipCount: count(), thumbs: firstThumbs })
      .from(clips)
      .where(
        and(
          inArray(clips.id, matchedClips(ctx, userId, recent)),
          sql`not ${judged} and not ${ownedBy(userId)}`,
        ),
      ),
  );
  return { clipCount, clips: await signThumbs(ctx, thumbs) };
}

async function unfilmed(ctx: Context, session: SessionRow | undefined): Promise<Happening['unfilmed']> {
  if (!session?.endAt || session.endAt < plusMs(ctx.clock.now(), -UNFILMED_SHOWN_MS)) return null;
  const [clip] = await matchedClips(ctx, session.userId, eq(sessions.id, session.id)).limit(1);
  return clip ? null : { sessionId: session.id, spotId: session.spotId };
}

/** A condition on `spots`. With nothing to go by, every spot is of interest. */
async function ofInterest({ db }: Context, userId: string, nearId: string | undefined): Promise<SQL> {
  const [near] = nearId ? await db.select().from(spots).where(eq(spots.id, nearId)) : [];
  if (!near) return sql`true`;
  const followed = db
    .select({ id: spotFollows.spotId })
    .from(spotFollows)
    .where(eq(spotFollows.userId, userId));
  return sql`(${and(
    between(spots.lat, near.lat - NEARBY_DEG, near.lat + NEARBY_DEG),
    between(spots.lon, near.lon - NEARBY_DEG, near.lon + NEARBY_DEG),
  )} or ${inArray(spots.id, followed)})`;
}

async function filmedToday(ctx: Context, userId: string, which: SQL): Promise<Happening['filmedToday']> {
  const now = ctx.clock.now();
  const midnight = sql`date_trunc('day', ${now.toISOString()}::timestamptz, ${spots.timeZone})`;
  const rows = await ctx.db
    .select({ spot: placeColumns, clipCount: count(), thumbs: firstThumbs })
    .from(spots)
    .innerJoin(clips, and(eq(clips.spotId, spots.id), sql`${clips.recordedStart} >= ${midnight}`))
    .where(and(which, gt(clips.recordedStart, plusMs(now, -2 * DAY_MS)), shownTo(userId)))
    .groupBy(spots.id)
    .orderBy(desc(count()), spots.name)
    .limit(SPOTS_LISTED);
  return Promise.all(
    rows.map(async ({ thumbs, ...row }) => ({
      ...row,
      thumbUrl: (await signThumbs(ctx, thumbs))[0]?.thumbUrl ?? null,
    })),
  );
}

export async function happening(ctx: Context, userId: string, nearSpotId?: string): Promise<Happening> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const [latest] = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(sessions.startAt))
    .limit(1);
  const nearby = await ofInterest(ctx, userId, nearSpotId ?? latest?.spotId);
  const thisWeek = lt(filmingPlans.startAt, plusMs(now, WEEK_MS));
  const followed = db
    .select({ id: filmerFollows.filmerId })
    .from(filmerFollows)
    .where(eq(filmerFollows.userId, userId));
  return {
    waiting: await waitingFor(ctx, userId),
    unfilmed: await unfilmed(ctx, latest),
    plans: await listPlans(ctx, userId, and(thisWeek, or(nearby, inArray(filmingPlans.filmerId, followed)))),
    filmedToday: await filmedToday(ctx, userId, nearby),
    pins: await db
      .select({
        spotId: filmingPlans.spotId,
        now: sql<boolean>`bool_or(${filmingPlans.startAt} <= ${now.toISOString()})`,
      })
      .from(filmingPlans)
      .innerJoin(users, eq(users.id, filmingPlans.filmerId))
      .where(and(thisWeek, planIsShown(ctx, userId)))
      .groupBy(filmingPlans.spotId),
  };
}
