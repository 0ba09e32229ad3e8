import { originalDueAt } from '@surf/core/clips';
import { HOUR_MS, JST, localDay, plusMs } from '@surf/core/common';
import { and, lte, sql } from 'drizzle-orm';
import { awaitsOriginal, clipNeedsFilmer, clips } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { on } from '../feature.ts';
import { notify, notifyAll } from '../notifications/index.ts';

export const tellFilmer = on(clipNeedsFilmer, (ctx, tx, clip) =>
  notify(ctx, tx, {
    userId: clip.filmerId,
    kind: 'clip_needs_filmer',
    path: '/film',
    spotId: clip.spotId,
    onceKey: `clip_needs_filmer ${clip.outingId} ${localDay(clip.createdAt, JST)}`,
    title: { en: 'Your upload needs a look', ja: 'アップロードをご確認ください' },
    body: {
      en: 'Not every clip could be published. My uploads says which, and what to do.',
      ja: '公開できなかったクリップがあります。アップロード一覧で理由と対処方法をご確認ください。',
    },
  }),
);

/** Hours after a clip was created: once a card has had time to upload, and a day before the clip is removed. */
const REMIND_AFTER_HOURS = { first: 3, last: 48 };

/** Tells filmers, twice an outing, that originals have not come. */
export async function remindFilmers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const hoursAgo = (hours: number): Date => plusMs(now, -hours * HOUR_MS);
  const { filmerId, outingId, spotId } = clips;
  const late = await ctx.db
    .select({ filmerId, outingId, spotId, since: sql`min(${clips.createdAt})`.mapWith(clips.createdAt) })
    .from(clips)
    .where(and(awaitsOriginal, lte(clips.createdAt, hoursAgo(REMIND_AFTER_HOURS.first))))
    .groupBy(filmerId, outingId, spotId);
  const notices = late.map(({ since, ...outing }) => {
    const hoursLeft = Math.max(1, Math.floor((originalDueAt(since).getTime() - now.getTime()) / HOUR_MS));
    const round = since <= hoursAgo(REMIND_AFTER_HOURS.last) ? 'last' : 'first';
    return {
      userId: outing.filmerId,
      kind: 'original_awaited',
      path: `/outings/${outing.outingId}`,
      spotId: outing.spotId,
      onceKey: `original_awaited ${outing.outingId} ${localDay(since, JST)} ${round}`,
      title: { en: 'Your upload is not finished', ja: 'アップロードが完了していません' },
      body: {
        en: `Some originals have not arrived, so those clips cannot be sold. Keep the files, and resume within ${hoursLeft} h or the clips are removed.`,
        ja: `オリジナルが届いていないため、販売できないクリップがあります。ファイルは消さずに、${hoursLeft}時間以内に再開してください。過ぎるとクリップは削除されます。`,
      },
    };
  });
  await ctx.db.transaction((tx) => notifyAll(ctx, tx, notices));
}
