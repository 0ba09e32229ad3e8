import type { Match, Standing } from '@surf/core/matches';
import type { Context } from '../context.ts';
import { getSession } from '../sessions/index.ts';
import { presentMatches, rankSessions, type RankedClip } from './ranked.ts';
import { walkMatches, walkNearMisses, type Walker } from './session-clips.ts';

async function rankOne(ctx: Context, userId: string, id: string, walker: Walker): Promise<RankedClip[]> {
  const { startAt } = await getSession(ctx.db, userId, id);
  const from = { id, startAt: startAt.toISOString() };
  const [ranked = []] = await rankSessions(ctx, walker, { userId, from, clipCount: 0 });
  return ranked.filter(({ session }) => session.id === id);
}

/** One session's matches and then its near misses, each the likeliest first. */
export const standingsOf = async (ctx: Context, userId: string, sessionId: string): Promise<Standing[]> =>
  (
    await Promise.all([walkMatches, walkNearMisses].map((each) => rankOne(ctx, userId, sessionId, each)))
  ).flat();

/** The session's clips that are bought, marked Me or on one of its waves, in that order. */
export async function yourClips(ctx: Context, userId: string, sessionId: string): Promise<Match[]> {
  const ranked = await rankOne(ctx, userId, sessionId, walkMatches);
  const yours = ranked.filter(({ owned, verdict, waveId }) => (verdict ? verdict === 'me' : owned || waveId));
  return presentMatches(ctx, userId, yours);
}

/** By a wave's id, the ids of the clips whose rides begin with it, the likeliest first. */
export async function clipsOfWaves(
  ctx: Context,
  userId: string,
  sessionId: string,
): Promise<Map<string, string[]>> {
  const byWave = new Map<string, string[]>();
  for (const { id, waveId } of await rankOne(ctx, userId, sessionId, walkMatches))
    if (waveId) byWave.set(waveId, [...(byWave.get(waveId) ?? []), id]);
  return byWave;
}
