import { implement } from '@orpc/server';
import { sharingContract } from '@surf/core/outings';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../../platform/refusal.ts';
import { clips } from '../../clips/index.ts';
import { getOffer, listOffers } from '../../matches/index.ts';
import { signedIn, unauthorized, type RequestContext } from '../../request.ts';
import { findLiveLink, inOuting, presentShare, saveLink, summarise, type LiveLink } from './links.ts';

/** A personal visit with a stale token is refused, so that it is renewed rather than shown hidden clips. */
async function visit(
  { ctx, identify }: RequestContext,
  { token, personal }: { token: string; personal: boolean },
): Promise<{ link: LiveLink; viewerId: string | null }> {
  const viewerId = await identify();
  if (personal && !viewerId) throw unauthorized();
  return { link: orNotFound(await findLiveLink(ctx.db, token)), viewerId };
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
      presentShare(ctx, await saveLink(ctx.db, userId, input.id, input.enabled)),
    ),
  outing: api.outing.handler(async ({ context, input }) => {
    const { link, viewerId } = await visit(context, input);
    return orNotFound(await summarise(context.ctx.db, link, viewerId));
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
