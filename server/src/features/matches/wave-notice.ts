import type { Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { and, eq, sql } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { on, type Job } from '../feature.ts';
import { notifyOrRevise, retract } from '../notifications/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';
import { waves, wavesChanged } from '../waves/index.ts';
import { clipMatchesSession } from './rule.ts';
import { clipsOfWaves } from './standings.ts';
import { waveCountsDue } from './tables.ts';

/** Clips arrive in a stream, and those of this many seconds are counted together. */
const GATHER_S = 3;

/** Keeps the session's one notice true to the number of clips on its waves, and says whether there are any. */
export async function announceWaves(ctx: Context, sessionId: string): Promise<boolean> {
  const [found] = await ctx.db
    .select({ userId: sessions.userId, startAt: sessions.startAt, spot: spots })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(eq(sessions.id, sessionId));
  if (!found) return false;
  const { userId, startAt, spot } = found;
  const once = { userId, onceKey: `waves:${sessionId}` };
  const hasWaves = (await ctx.db.$count(waves, eq(waves.sessionId, sessionId))) > 0;
  const count = hasWaves ? [...(await clipsOfWaves(ctx, userId, sessionId)).values()].flat().length : 0;
  if (count === 0) {
    await retract(ctx.db, once);
    return false;
  }
  const day = (locale: Locale): string =>
    startAt.toLocaleDateString(locale, { month: 'long', day: 'numeric', timeZone: spot.timeZone });
  await ctx.db.transaction((tx) =>
    notifyOrRevise(ctx, tx, {
      ...once,
      kind: 'clip_matched',
      path: `/clips?session=${sessionId}`,
      spotId: spot.id,
      title: {
        en: count === 1 ? '1 clip matches your waves' : `${count} clips match your waves`,
        ja: `あなたの波と一致するクリップが${count}本`,
      },
      body: {
        en: `Filmed at ${spotName(spot, 'en')} on ${day('en')}, just as you took off.`,
        ja: `${day('ja')}の${spotName(spot, 'ja')}で、あなたのテイクオフと同じ瞬間に撮られた映像です。`,
      },
    }),
  );
  return true;
}

export const countWaveClips: Job<{ sessionId: string }> = {
  name: 'matches.count-wave-clips',
  async run(ctx, { sessionId }) {
    await ctx.db.delete(waveCountsDue).where(eq(waveCountsDue.sessionId, sessionId));
    await announceWaves(ctx, sessionId);
  },
};

/** Call once what is known of a clip has been committed. */
export const recountWavesAround = (ctx: Context, clipId: string): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    const tracked = tx
      .select({ sessionId: sessions.id })
      .from(clips)
      .innerJoin(sessions, clipMatchesSession(ctx.clock.now()))
      .where(
        and(
          eq(clips.id, clipId),
          sql`exists (select from ${waves} where ${waves.sessionId} = ${sessions.id})`,
        ),
      )
      .orderBy(sessions.id);
    for (const due of await tx.insert(waveCountsDue).select(tracked).onConflictDoNothing().returning())
      await ctx.queue.send(tx, countWaveClips, due, { delayS: GATHER_S });
  });

export const recountChangedWaves = on(wavesChanged, (ctx, tx, { sessionId }) =>
  ctx.queue.send(tx, countWaveClips, { sessionId }),
);
