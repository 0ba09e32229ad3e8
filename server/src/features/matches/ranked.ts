import { rankClips, type Candidate, type Match, type Ride, type Standing } from '@surf/core/matches';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { onceEach } from '../../platform/once-each.ts';
import { users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { purchases } from '../purchases/index.ts';
import { batchTag } from './batches.ts';
import { offerColumns, presentOffer } from './offers.ts';
import { input, type SessionClips, type Walk, type Walker } from './session-clips.ts';
import { appearances, verdicts } from './tables.ts';

const EARLIER_PURCHASES = 6;

export interface RankedClip extends Standing {
  session: Omit<SessionClips, 'clips' | 'waves'>;
  startS: number;
  owned: boolean;
  waveId: string | null;
}

export const byTime = (a: { startS: number; id: string }, b: { startS: number; id: string }): number =>
  a.startS - b.startS || Number(a.id > b.id) - Number(a.id < b.id);

const surfer = input('userId', 'uuid');

/** Clips with one rider, unless they were bought for somebody else and marked so. */
const latestBought = onceEach((db: Db) =>
  db
    .select({ id: appearances.clipId, rides: appearances.rides })
    .from(purchases)
    .innerJoin(appearances, eq(appearances.clipId, purchases.clipId))
    .leftJoin(verdicts, and(eq(verdicts.userId, purchases.buyerId), eq(verdicts.clipId, purchases.clipId)))
    .where(
      sql`${purchases.buyerId} = ${surfer} and ${purchases.state} = 'paid'
        and ${verdicts.verdict} is distinct from 'not_me' and json_array_length(${appearances.rides}) = 1`,
    )
    .orderBy(desc(purchases.paidAt))
    .limit(EARLIER_PURCHASES)
    .prepare('latest_bought'),
);

function rankSession(
  { clips: facts, waves: stored, ...session }: SessionClips,
  bought: { id: string; rides: Ride[] }[],
): RankedClip[] {
  const candidates = facts
    .map(([id, camera, startS, endS, rides, mark, buyers]): Candidate & { inBasket: boolean } => ({
      id,
      cameraId: String(camera),
      startS,
      endS,
      rides: rides ?? [],
      verdict: mark?.verdict ?? null,
      inBasket: mark?.inBasket ?? false,
      owned: buyers?.includes(true) ?? false,
      otherBuyers: buyers?.filter((isSurfer) => !isSurfer).length ?? 0,
    }))
    .sort(byTime);
  const waves = stored?.map(([id, startS, endS]) => ({ id, startS, endS })) ?? [];
  const earlier = bought
    .filter(({ id }) => !candidates.some((clip) => clip.id === id))
    .flatMap(({ rides }) => rides[0]?.appearance ?? []);
  return rankClips(candidates, { waves, earlier }).map(({ clip, reason, wave: index, unlikelyBecause }) => {
    const wave = index === null ? undefined : waves[index];
    const { id, startS, verdict, inBasket, owned } = clip;
    return {
      id,
      session,
      startS,
      verdict,
      inBasket,
      owned,
      reason,
      waveId: wave?.id ?? null,
      waveStartAt: wave ? new Date(Math.round(wave.startS * 1000)).toISOString() : null,
      unlikely: unlikelyBecause !== null,
      unlikelyBecause,
    };
  });
}

/** Each session's clips, the likeliest first. A session is ranked only when it is reached. */
export async function rankSessions(
  ctx: Context,
  walker: Walker,
  walk: Walk,
): Promise<Iterable<RankedClip[]>> {
  const [walked, bought] = await Promise.all([
    walker(ctx, walk),
    latestBought(ctx.db).execute({ userId: walk.userId }),
  ]);
  return walked.values().map((session) => rankSession(session, bought));
}

const offersById = onceEach((db: Db) =>
  db
    .select({ ...offerColumns(surfer), batch: batchTag })
    .from(sql`unnest(${input('ids', 'uuid[]')}) as wanted (id)`)
    .innerJoin(clips, sql`${clips.id} = wanted.id`)
    .innerJoin(users, eq(users.id, clips.filmerId))
    .prepare('offers_by_id'),
);

export async function presentMatches(ctx: Context, userId: string, ranked: RankedClip[]): Promise<Match[]> {
  if (ranked.length === 0) return [];
  const rows = await offersById(ctx.db).execute({ userId, ids: `{${ranked.map(({ id }) => id).join()}}` });
  const rowById = new Map(rows.map((row) => [row.clip.id, row]));
  const matches: Match[] = [];
  for (const { id, session, reason, waveStartAt, unlikely, unlikelyBecause } of ranked) {
    const row = rowById.get(id);
    if (!row) continue;
    matches.push(
      Object.assign(await presentOffer(ctx, userId, row), {
        reason,
        waveStartAt,
        unlikely,
        unlikelyBecause,
        batch: row.batch,
        sessionId: session.id,
        sessionSpotId: session.spotId,
        sessionStartAt: session.startAt.toISOString(),
        sessionEndAt: session.endAt?.toISOString() ?? null,
      }),
    );
  }
  return matches;
}
