import { implement } from '@orpc/server';
import { sharingContract } from '@surf/core/outings';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../../platform/refusal.ts';
import { clips } from '../../clips/index.ts';
import { getOffer, listOffers } from '../../matches/index.ts';
import { signedIn, visitorOf, type RequestContext } from '../../request.ts';
import { hasBlocked } from '../../safety/index.ts';
import { findLiveLink, inOuting, presentShare, saveLink, summarise, type LiveLink } from './links.ts';

async function visit(
  context: RequestContext,
  input: { token: string; personal: boolean },
): Promise<{ link: LiveLink; viewerId: string | null }> {
  const viewerId = await visitorOf(context, input);
  return { link: orNotFound(await findLiveLink(context.ctx.db, input.token)), viewerId };
}

const api = implement(sharingContract).$context<RequestContext>();

export const routes = api.router({
  open: api.open
    .use(signedIn)
    .handler(async ({ context: { ctx, userId }, input }) =>
      presentShare(ctx, await saveLink(ctx.db, userId, input.id)),
    ),
  set: api.set
    .use(signedIn)
    .handler(async ({ context: { ctx, userId }, input }) =>
      presentShare(ctx, await saveLink(ctx.db, userId, input.id, input)),
    ),
  outing: api.outing.handler(async ({ context, input }) => {
    const { link, viewerId } = await visit(context, input);
    const { db } = context.ctx;
    const blocked = viewerId !== null && (await hasBlocked(db, viewerId, link.filmerId));
    return { ...orNotFound(await summarise(db, link, blocked ? null : viewerId)), blocked };
  }),
  clips: api.clips.handler(async ({ context, input }) => {
    const { link, viewerId } = await visit(context, input);
    return listOffers(context.ctx, viewerId, inOuting(link), input);
  }),
  clip: api.clip.handler(async ({ context, input }) => {
    const { link, viewerId } = await visit(context, input);
    return getOffer(context.ctx, viewerId, and(inOuting(link), eq(clips.id, input.id)));
  }),
});
