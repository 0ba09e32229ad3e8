import type { Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clipListed, clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { on, type Job, type Listener } from '../feature.ts';
import { notifyAll } from '../notifications/index.ts';
import { mergedOutings } from '../outings/tables.ts';
import { visibleTo } from '../safety/index.ts';
import { sessions, sessionSaved } from '../sessions/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { batchOf, batchTag } from './batches.ts';
import { clipMatchesSession } from './rule.ts';
import { announcedBatches } from './tables.ts';
import { announceWaves, recountWavesAround } from './wave-notice.ts';

const heardBeforeMerge = (userId: SQLWrapper): SQL => sql`exists (
  select from ${mergedOutings} join ${announcedBatches} on ${announcedBatches.batch} = ${batchOf(mergedOutings.outingId)}
  where ${mergedOutings.filmerId} = ${clips.filmerId} and ${mergedOutings.intoId} = ${clips.outingId}
    and ${announcedBatches.userId} = ${userId})`;

/**
 * For other news of an outing, so that each person hears of it once. Of the `user_id`s that `people` selects, gives those
 * who have not heard, and records that they now have. Those whose session it matches are left for the notice here.
 */
export async function claimUnheard(
  ctx: Context,
  tx: Db,
  { filmerId, outingId }: { filmerId: string; outingId: string },
  people: SQL,
): Promise<string[]> {
  const ofOuting = and(eq(clips.filmerId, filmerId), eq(clips.outingId, outingId));
  const { rows } = await tx.execute<{ user_id: string }>(sql`
    insert into ${announcedBatches} (user_id, batch)
    select told.user_id, ${batchOf(clips.outingId)}
    from (
      (${people}) except
      select ${sessions.userId} from ${clips} join ${sessions} on ${clipMatchesSession(ctx.clock.now())} where ${ofOuting}
    ) told, (select filmer_id, outing_id from ${clips} where ${ofOuting} limit 1) clips
    where not ${heardBeforeMerge(sql`told.user_id`)}
    order by 1
    on conflict do nothing
    returning user_id`);
  return rows.map((row) => row.user_id);
}

/** Tells each surfer once, if `which` matches them with a batch that is new to them. */
async function announce(
  ctx: Context,
  which: SQL,
  { spot, time, quietly }: { spot: SpotRow; time: Date; quietly?: boolean },
): Promise<void> {
  const day = (locale: Locale): string =>
    time.toLocaleDateString(locale, { month: 'long', day: 'numeric', timeZone: spot.timeZone });
  // The rest of the batch may still be uploading, so the text gives no count.
  const notice = {
    kind: 'clip_matched',
    spotId: spot.id,
    title: { en: `New clips at ${spotName(spot, 'en')}`, ja: `${spotName(spot, 'ja')}の新着クリップ` },
    body: {
      en: `Filmed while you were out on ${day('en')}. See if it is you.`,
      ja: `${day('ja')}のセッション中の映像です。あなたが映っているかもしれません。`,
    },
  };
  await ctx.db.transaction(async (tx) => {
    // Jobs for one batch run side by side; inserting in one order keeps them from deadlocking.
    const { rows } = await tx.execute<{
      userId: string;
      sessionId: string;
      filmerIds: string[];
      tags: string[];
    }>(sql`
      with matched as (
        select distinct ${sessions.userId}, ${sessions.id} as session_id, ${sessions.startAt}, ${clips.filmerId}, ${batchTag} as tag,
          ${batchOf(clips.outingId)} as batch
        from ${clips} join ${sessions} on ${clipMatchesSession(ctx.clock.now())}
        where ${and(which, visibleTo(sessions.userId), sql`not ${heardBeforeMerge(sessions.userId)}`)}
      ), unheard as (
        insert into ${announcedBatches} (user_id, batch)
        select user_id, batch from matched order by 1, 2
        on conflict do nothing
        returning user_id, batch
      )
      select user_id as "userId", jsonb_agg(distinct filmer_id) as "filmerIds", jsonb_agg(distinct tag) as tags,
        (array_agg(session_id order by start_at desc, session_id desc))[1] as "sessionId"
      from unheard join matched using (user_id, batch)
      group by user_id`);
    if (quietly) return;
    await notifyAll(
      ctx,
      tx,
      rows.map(({ userId, sessionId, filmerIds, tags }) => ({
        ...notice,
        userId,
        path: `/clips?session=${sessionId}&new=${tags.join('-')}`,
        filmerId: filmerIds.length > 1 ? null : filmerIds[0],
      })),
    );
  });
}

// Both run after the commit, so a clip and a session that are saved at one moment still find each other.
export const announceClip: Job<{ clipId: string }> = {
  name: 'alerts.announce-clip',
  concurrency: 2,
  async run(ctx, { clipId }) {
    const which = eq(clips.id, clipId);
    const [found] = await ctx.db
      .select({ spot: spots, time: clips.recordedStart })
      .from(clips)
      .innerJoin(spots, eq(spots.id, clips.spotId))
      .where(which);
    if (found) await announce(ctx, which, found);
    await recountWavesAround(ctx, clipId);
  },
};

export const announceToSession: Job<{ sessionId: string }> = {
  name: 'alerts.announce-to-session',
  async run(ctx, { sessionId }) {
    const which = eq(sessions.id, sessionId);
    const [found] = await ctx.db
      .select({ spot: spots, time: sessions.startAt })
      .from(sessions)
      .innerJoin(spots, eq(spots.id, sessions.spotId))
      .where(which);
    // Word of clips on the surfer's own waves says more, and leads to the same place.
    if (found) await announce(ctx, which, { ...found, quietly: await announceWaves(ctx, sessionId) });
  },
};

export const clipListeners: Listener[] = [
  on(clipListed, async (ctx, tx, { id, outingId }) => {
    // A batch's first clip brings most of its news, so it goes ahead of the long tail of other batches.
    const [sibling] = await tx
      .select({ id: clips.id })
      .from(clips)
      .where(and(eq(clips.outingId, outingId), eq(clips.state, 'published'), ne(clips.id, id)))
      .limit(1);
    await ctx.queue.send(tx, announceClip, { clipId: id }, { priority: sibling ? 0 : 1 });
  }),
  on(sessionSaved, (ctx, tx, session) => ctx.queue.send(tx, announceToSession, { sessionId: session.id })),
];
