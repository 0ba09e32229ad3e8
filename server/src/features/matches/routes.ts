import { implement } from '@orpc/server';
import { matchesContract } from '@surf/core/matches';
import { eq } from 'drizzle-orm';
import { clips } from '../clips/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getOffer } from './offers.ts';
import { listMatches, listNearMisses } from './pages.ts';
import { clipsOfDay, daysWithClips } from './spot-days.ts';
import { standingsOf } from './standings.ts';
import { judge, listPicks, setBasket } from './verdicts.ts';
import { matchesVersion } from './version.ts';

const api = implement(matchesContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  list: api.list.handler(({ context: { ctx, userId }, input }) => listMatches(ctx, userId, input)),
  nearMisses: api.nearMisses.handler(({ context: { ctx, userId }, input }) =>
    listNearMisses(ctx, userId, input),
  ),
  version: api.version.handler(({ context: { ctx, userId } }) => matchesVersion(ctx, userId)),
  standings: api.standings.handler(async ({ context: { ctx, userId }, input }) => ({
    items: await standingsOf(ctx, userId, input.id),
  })),
  offer: api.offer.handler(({ context: { ctx, userId }, input }) =>
    getOffer(ctx, userId, eq(clips.id, input.id)),
  ),
  judge: api.judge.handler(async ({ context: { ctx, userId }, input }) => {
    await judge(ctx, userId, input.clipIds, input.verdict);
    return { ok: true };
  }),
  setBasket: api.setBasket.handler(async ({ context: { ctx, userId }, input }) => {
    await setBasket(ctx, userId, input.clipIds, input.inBasket);
    return { ok: true };
  }),
  picks: api.picks.handler(({ context: { ctx, userId }, input }) => listPicks(ctx, userId, input)),
  spotDays: api.spotDays.handler(async ({ context: { ctx, userId }, input }) => ({
    days: await daysWithClips(ctx, userId, input.id),
  })),
  spotClips: api.spotClips.handler(({ context: { ctx, userId }, input }) => clipsOfDay(ctx, userId, input)),
});
