import { DAY_MS, localDay, plusMs, type Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clipListed, clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { on, type Job } from '../feature.ts';
import { claimUnheard, shownTo } from '../matches/index.ts';
import { notifyAll } from '../notifications/index.ts';
import { listedLinks, listUnlessShared } from '../outings/sharing/index.ts';
import { outings } from '../outings/tables.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { followersOf, willingToHear } from './audience.ts';
import { storedPage } from './page.ts';
import { clipWaits } from './tables.ts';

interface Filmed {
  clip: Pick<typeof clips.$inferSelect, 'filmerId' | 'outingId' | 'spotId' | 'recordedStart'>;
  spot: SpotRow;
}

const clip = {
  filmerId: clips.filmerId,
  outingId: clips.outingId,
  spotId: clips.spotId,
  recordedStart: clips.recordedStart,
};

/** One published clip of each outing that `which` touches. */
const filmedOutings = (db: Db, which: SQL | undefined): Promise<Filmed[]> =>
  db
    .selectDistinctOn([clips.outingId], { clip, spot: spots })
    .from(clips)
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(and(which, shownTo(null)))
    .orderBy(clips.outingId, sql`${clips.recordedStart} desc`);

const waitersFor = ({ clip, spot }: Filmed): SQL => sql`
  select distinct user_id from ${clipWaits} where filmer_id = ${clip.filmerId}
    and (asked_at at time zone ${spot.timeZone})::date = ${localDay(clip.recordedStart, spot.timeZone)}::date`;

async function tell(ctx: Context, tx: Db, { clip, spot }: Filmed, people: SQL): Promise<void> {
  const userIds = await claimUnheard(ctx, tx, clip, willingToHear(people, clip.filmerId));
  if (userIds.length === 0) return;
  // An unlisted outing's link stays its filmer's to give out. Any account can see the clips under their spot.
  const token = (await listedLinks(tx, clip.filmerId)).get(clip.outingId);
  const day = (locale: Locale): string =>
    clip.recordedStart.toLocaleDateString(locale, { month: 'long', day: 'numeric', timeZone: spot.timeZone });
  const notice = {
    kind: 'outing_up',
    spotId: spot.id,
    filmerId: clip.filmerId,
    path: token
      ? `/o/${token}`
      : `/spots/${spot.id}/clips?day=${localDay(clip.recordedStart, spot.timeZone)}`,
    title: {
      en: `Clips from ${spotName(spot, 'en')} are up`,
      ja: `${spotName(spot, 'ja')}のクリップが公開されました`,
    },
    body: {
      en: `Filmed on ${day('en')}. Watching is free.`,
      ja: `${day('ja')}に撮影された映像です。無料で見られます。`,
    },
  };
  await notifyAll(
    ctx,
    tx,
    userIds.map((userId) => ({ ...notice, userId })),
  );
}

/** Followers hear with an outing's first clip. Those who wait hear with the first that was filmed on their day. */
export const announceOuting: Job<{ clipId: string }> = {
  name: 'filmers.announce-outing',
  concurrency: 2,
  async run(ctx, { clipId }) {
    const [filmed] = await filmedOutings(ctx.db, eq(clips.id, clipId));
    if (!filmed) return;
    const { filmerId, outingId } = filmed.clip;
    await ctx.db.transaction(async (tx) => {
      const [first] = await tx
        .update(outings)
        .set({ announcedAt: ctx.clock.now() })
        .where(and(eq(outings.filmerId, filmerId), eq(outings.id, outingId), isNull(outings.announcedAt)))
        .returning();
      if (first && (await storedPage(tx, filmerId)).listsNew) await listUnlessShared(tx, first);
      const waiters = waitersFor(filmed);
      await tell(ctx, tx, filmed, first ? sql`${waiters} union ${followersOf(filmed.clip)}` : waiters);
    });
  },
};

/** Today's clips may be up already. */
export const announceToWaiter: Job<{ userId: string; filmerId: string }> = {
  name: 'filmers.announce-to-waiter',
  async run(ctx, { userId, filmerId }) {
    const recent = and(
      eq(clips.filmerId, filmerId),
      gt(clips.recordedStart, plusMs(ctx.clock.now(), -DAY_MS)),
    );
    for (const filmed of await filmedOutings(ctx.db, recent))
      await ctx.db.transaction((tx) =>
        tell(ctx, tx, filmed, sql`${waitersFor(filmed)} and user_id = ${userId}`),
      );
  },
};

export const announceListedClip = on(clipListed, async (ctx, tx, { id, filmerId, outingId }) => {
  const unannounced = and(
    eq(outings.filmerId, filmerId),
    eq(outings.id, outingId),
    isNull(outings.announcedAt),
  );
  const { rows } = await tx.execute(sql`
    select from ${outings} where ${unannounced}
    union all select from ${clipWaits} where filmer_id = ${filmerId} limit 1`);
  if (rows.length > 0) await ctx.queue.send(tx, announceOuting, { clipId: id });
});
