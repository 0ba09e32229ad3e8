import { implement } from '@orpc/server';
import { filmersContract } from '@surf/core/filmers';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import { signedIn, visitorOf, type RequestContext } from '../request.ts';
import { getSpot } from '../spots/index.ts';
import { awaitClips, followFilmer, followSpot, listFollows } from './follows.ts';
import { happening } from './happening.ts';
import { findFilmer, ownPage, savePage, visitPage } from './page.ts';
import { pictureUploadUrl, setPicture } from './picture.ts';
import { addPlan, endPlan, listPlans } from './plans.ts';
import { reportPage } from './reports.ts';
import { askedDays, askForFilmer, demandFor } from './requests.ts';
import { filmingPlans, spotFollows } from './tables.ts';

const open = implement(filmersContract).$context<RequestContext>();
const api = open.use(signedIn);

const done = (work: Promise<void>): Promise<{ ok: true }> => work.then(() => ({ ok: true }));

export const routes = open.router({
  page: open.page.handler(async ({ context, input }) => {
    const viewerId = await visitorOf(context, input);
    return visitPage(context.ctx, orNotFound(await findFilmer(context.ctx.db, input.handle)), viewerId);
  }),
  mine: api.mine.handler(({ context: { ctx, userId } }) => ownPage(ctx, userId)),
  update: api.update.handler(async ({ context: { ctx, userId }, input }) => {
    await inTurn(ctx, userId, async (tx) => {
      const homeSpotIds = input.homeSpotIds && [...new Set(input.homeSpotIds)];
      for (const id of homeSpotIds ?? []) await getSpot(tx, id);
      await savePage(tx, userId, { ...input, homeSpotIds });
    });
    return ownPage(ctx, userId);
  }),
  startPicture: api.startPicture.handler(({ context: { ctx, userId } }) => ({
    uploadUrl: pictureUploadUrl(ctx, userId),
  })),
  removePicture: api.removePicture.handler(({ context: { ctx, userId } }) =>
    done(setPicture(ctx, userId, null)),
  ),
  report: api.report.handler(({ context: { ctx, userId }, input }) => done(reportPage(ctx, userId, input))),
  follows: api.follows.handler(({ context: { ctx, userId } }) => listFollows(ctx.db, userId)),
  followFilmer: api.followFilmer.handler(({ context: { ctx, userId }, input }) =>
    done(followFilmer(ctx, userId, input.id, input.following)),
  ),
  followSpot: api.followSpot.handler(({ context: { ctx, userId }, input }) =>
    done(followSpot(ctx, userId, input.id, input.following)),
  ),
  awaitClips: api.awaitClips.handler(({ context: { ctx, userId }, input }) =>
    done(awaitClips(ctx, userId, input.id, input.waiting)),
  ),
  plan: api.plan.handler(({ context: { ctx, userId }, input }) => done(addPlan(ctx, userId, input))),
  endPlan: api.endPlan.handler(({ context: { ctx, userId }, input }) => done(endPlan(ctx, userId, input.id))),
  atSpot: api.atSpot.handler(async ({ context: { ctx, userId }, input: { id } }) => {
    await getSpot(ctx.db, id);
    const follow = and(eq(spotFollows.userId, userId), eq(spotFollows.spotId, id));
    return {
      plans: await listPlans(ctx, userId, eq(filmingPlans.spotId, id)),
      following: (await ctx.db.$count(spotFollows, follow)) > 0,
      askedDays: await askedDays(ctx, userId, id),
    };
  }),
  ask: api.ask.handler(({ context: { ctx, userId }, input }) => done(askForFilmer(ctx, userId, input))),
  demand: api.demand.handler(async ({ context: { ctx, userId } }) => ({
    items: await demandFor(ctx, userId),
  })),
  happening: api.happening.handler(({ context: { ctx, userId }, input }) =>
    happening(ctx, userId, input.nearSpotId),
  ),
});
