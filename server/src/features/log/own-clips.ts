import type { OwnPicture, SessionPage } from '@surf/core/log';
import type { Wave } from '@surf/core/waves';
import { and, eq, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { clips, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { clipMatchesSession, overlaps, yourClips } from '../matches/index.ts';
import { verdicts } from '../matches/tables.ts';
import { coverUrl, purchases, thumbUrl, type PurchaseRow } from '../purchases/index.ts';
import { visibleTo } from '../safety/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';

const PER_SESSION = 3;
const PER_YEAR = 9;

interface OwnClip extends Pick<ClipRow, 'id' | 'thumbKey' | 'closeUp'> {
  sessionId: string;
  purchase: PurchaseRow | null;
}

/**
 * The clips of some sessions that the surfer bought or marked Me: bought ones first, then the longer.
 * A bought clip stays after its filmer withdraws it, and may be from the next spot along.
 */
function ownClips({ db, clock }: Context, userId: string, ofSessions: SQL | undefined): Promise<OwnClip[]> {
  const now = clock.now();
  const paid = and(eq(purchases.buyerId, userId), eq(purchases.state, 'paid'));
  const theirs = unionAll(
    db.select({ id: purchases.clipId }).from(purchases).where(paid),
    db
      .select({ id: verdicts.clipId })
      .from(verdicts)
      .where(and(eq(verdicts.userId, userId), eq(verdicts.verdict, 'me'))),
  );
  return db
    .select({
      id: clips.id,
      sessionId: sessions.id,
      thumbKey: clips.thumbKey,
      closeUp: clips.closeUp,
      purchase: purchases,
    })
    .from(clips)
    .innerJoin(sessions, overlaps(sessions, sql`${now.toISOString()}::timestamptz`))
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .leftJoin(purchases, and(eq(purchases.clipId, clips.id), paid))
    .where(
      and(
        inArray(clips.id, theirs),
        eq(sessions.userId, userId),
        ofSessions,
        or(
          and(isNotNull(purchases.id), ne(clips.state, 'removed')),
          and(clipMatchesSession(now), visibleTo(userId)),
        ),
      ),
    )
    .orderBy(isNull(purchases.id), sql`${clips.recordedStart} - ${clips.recordedEnd}`, clips.id);
}

const present = (ctx: Context, own: OwnClip[]): Promise<OwnPicture[]> =>
  Promise.all(
    own.map(async (clip) => ({
      id: clip.id,
      bought: clip.purchase !== null,
      thumbUrl: clip.purchase ? coverUrl(ctx, clip.purchase, clip) : ((await thumbUrl(ctx, clip)) ?? ''),
    })),
  );

/** Gives the first few pictures of any of these sessions. */
export async function picturesOfSessions(
  ctx: Context,
  userId: string,
  sessionIds: string[],
): Promise<(sessionId: string) => Promise<OwnPicture[]>> {
  const own = await ownClips(ctx, userId, inArray(sessions.id, sessionIds));
  const bySession = Map.groupBy(own, ({ sessionId }) => sessionId);
  return (sessionId) => present(ctx, bySession.get(sessionId)?.slice(0, PER_SESSION) ?? []);
}

/** Each session's best before any session's second, so that one good morning does not fill the year. */
export async function picturesOfYear(
  ctx: Context,
  userId: string,
  ofYear: SQL | undefined,
): Promise<OwnPicture[]> {
  const once = new Map((await ownClips(ctx, userId, ofYear)).map((clip) => [clip.id, clip]));
  const ranked = [...Map.groupBy(once.values(), ({ sessionId }) => sessionId).values()]
    .flatMap((own) => own.map((clip, rank) => ({ clip, rank })))
    .sort((a, b) => a.rank - b.rank);
  return present(
    ctx,
    ranked.slice(0, PER_YEAR).map(({ clip }) => clip),
  );
}

/** Gives each of a session's waves its likeliest clip. */
export async function withClips(
  ctx: Context,
  userId: string,
  sessionId: string,
  waves: Wave[],
): Promise<SessionPage['waves']> {
  if (waves.length === 0) return [];
  const ranked = await yourClips(ctx, userId, sessionId);
  const own = await present(ctx, await ownClips(ctx, userId, eq(sessions.id, sessionId)));
  return waves.map((wave) => {
    const match = ranked.find(({ waveStartAt }) => waveStartAt === wave.startAt);
    if (!match) return { ...wave, clip: null };
    const { id, thumbUrl, owned } = match;
    return { ...wave, clip: own.find((clip) => clip.id === id) ?? { id, thumbUrl, bought: owned } };
  });
}
