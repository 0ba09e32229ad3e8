import { DAY_MS, localDay, plusMs } from '@surf/core/common';
import { eq, lt } from 'drizzle-orm';
import { accountDeleted } from '../accounts/index.ts';
import { on, type Feature, type Job } from '../feature.ts';
import { announceListedClip, announceOuting, announceToWaiter } from './outing-news.ts';
import { mountPictureUpload, picturesOf, removePictures } from './picture.ts';
import { announcePlan } from './plan-news.ts';
import { pageCommands } from './reports.ts';
import { routes } from './routes.ts';
import {
  clipWaits,
  filmerFollows,
  filmerPages,
  filmerRequests,
  filmingPlans,
  pageReports,
  spotFollows,
} from './tables.ts';
import { mountFilmerPages } from './web-pages.ts';

/** A filmer may take this long to upload a day's clips, and those who wait for them are still told. */
const WAITS_KEPT_MS = 14 * DAY_MS;

const forgetPast: Job = {
  name: 'filmers.forget-past',
  cron: '41 18 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(clipWaits).where(lt(clipWaits.askedAt, plusMs(now, -WAITS_KEPT_MS)));
    await db.delete(filmingPlans).where(lt(filmingPlans.endAt, plusMs(now, -DAY_MS)));
    await db.delete(filmerRequests).where(lt(filmerRequests.day, localDay(plusMs(now, -DAY_MS), 'UTC')));
  },
};

const forgetFilmer = on(accountDeleted, async (ctx, tx, { userId }) => {
  for (const table of [filmerFollows, clipWaits, pageReports])
    await tx.delete(table).where(eq(table.filmerId, userId));
  await tx.update(pageReports).set({ note: '' }).where(eq(pageReports.reporterId, userId));
  await ctx.queue.send(tx, removePictures, { keyOrPrefix: picturesOf(userId) });
});

const { about, instagram, homeSpotIds, listsNew } = filmerPages;

export const filmersFeature: Feature = {
  routes: { filmers: routes },
  mount(router, ctx) {
    mountFilmerPages(router, ctx);
    mountPictureUpload(router, ctx);
  },
  jobs: [announceOuting, announceToWaiter, announcePlan, removePictures, forgetPast],
  listeners: [announceListedClip, forgetFilmer],
  commands: pageCommands,
  data: [
    {
      table: filmerPages,
      owner: filmerPages.filmerId,
      onDelete: 'delete',
      exported: { about, instagram, homeSpotIds, listsNew },
    },
    {
      table: filmerFollows,
      owner: filmerFollows.userId,
      onDelete: 'delete',
      exported: { filmerId: filmerFollows.filmerId },
    },
    {
      table: spotFollows,
      owner: spotFollows.userId,
      onDelete: 'delete',
      exported: { spotId: spotFollows.spotId },
    },
    {
      table: clipWaits,
      owner: clipWaits.userId,
      onDelete: 'delete',
      exported: { filmerId: clipWaits.filmerId, askedAt: clipWaits.askedAt },
    },
    {
      table: filmingPlans,
      owner: filmingPlans.filmerId,
      onDelete: 'delete',
      exported: { spotId: filmingPlans.spotId, startAt: filmingPlans.startAt, endAt: filmingPlans.endAt },
    },
    {
      table: filmerRequests,
      owner: filmerRequests.userId,
      onDelete: 'delete',
      exported: {
        spotId: filmerRequests.spotId,
        day: filmerRequests.day,
        withdrawnAt: filmerRequests.withdrawnAt,
      },
    },
    {
      table: pageReports,
      owner: pageReports.reporterId,
      onDelete: { keep: 'An operator still has to look at the page; the note is emptied' },
      exported: { filmerId: pageReports.filmerId, reason: pageReports.reason, note: pageReports.note },
    },
  ],
};
