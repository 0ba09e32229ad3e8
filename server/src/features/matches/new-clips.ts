import type { Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { clipListed, clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { on, type Job, type Listener } from '../feature.ts';
import { notifyAll } from '../notifications/index.ts';
import { mergedOutings } from '../outings/tables.ts';
import { visibleTo } from '../safety/index.ts';
import { sessions, sessionSaved } from '../sessions/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { clipMatchesSession } from './rule.ts';
import { announcedBatches } from './tables.ts';

const batchOf = (outingId: SQLWrapper): SQL => sql`md5(${clips.filmerId}::text || ${outingId}::text)::uuid`;

const heardBeforeMerge = sql`exists (
  select from ${mergedOutings} join ${announcedBatches} on ${announcedBatches.batch} = ${batchOf(mergedOutings.outingId)}
  where ${mergedOutings.filmerId} = ${clips.filmerId} and ${mergedOutings.intoId} = ${clips.outingId}
    and ${announcedBatches.userId} = ${sessions.userId})`;

/** Tells each surfer once, if `which` matches them with a batch that is new to them. */
async function announce(
  ctx: Context,
  which: SQL,
  { spot, time }: { spot: SpotRow; time: Date },
): Promise<void> {
  const day = (locale: Locale): string =>
    time.toLocaleDateString(locale, { month: 'long', day: 'numeric', timeZone: spot.timeZone });
  // The rest of the batch may still be uploading, so the text gives no count.
  const notice = {
    kind: 'clip_matched',
    path: '/clips',
    spotId: spot.id,
    title: { en: `New clips at ${spotName(spot, 'en')}`, ja: `${spotName(spot, 'ja')}の新着クリップ` },
    body: {
      en: `Filmed while you were out on ${day('en')}. See if it is you.`,
      ja: `${day('ja')}のセッション中の映像です。あなたが映っているかもしれません。`,
    },
  };
  await ctx.db.transaction(async (tx) => {
    // Jobs for one batch run side by side; inserting in one order keeps them from deadlocking.
    const { rows } = await tx.execute<{ userId: string; filmerIds: string[] }>(sql`
      with matched as (
        select distinct ${sessions.userId}, ${clips.filmerId},
          ${batchOf(clips.outingId)} as batch
        from ${clips} join ${sessions} on ${clipMatchesSession(ctx.clock.now())}
        where ${and(which, visibleTo(sessions.userId), sql`not ${heardBeforeMerge}`)}
      ), unheard as (
        insert into ${announcedBatches} (user_id, batch)
        select user_id, batch from matched order by 1, 2
        on conflict do nothing
        returning user_id, batch
      )
      select user_id as "userId", jsonb_agg(distinct filmer_id) as "filmerIds"
      from unheard join matched using (user_id, batch)
      group by user_id`);
    await notifyAll(
      ctx,
      tx,
      rows.map(({ userId, filmerIds }) => ({
        ...notice,
        userId,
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
    if (found) await announce(ctx, which, found);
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
