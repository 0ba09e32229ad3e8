import { implement } from '@orpc/server';
import { reelsContract, SAME_SURF_MS } from '@surf/core/studio';
import { and, between, eq } from 'drizzle-orm';
import { notFound } from '../../../platform/refusal.ts';
import { clips } from '../../clips/index.ts';
import { getBoughtClip, listBoughtClips } from '../../purchases/index.ts';
import { signedIn, type RequestContext } from '../../request.ts';
import { createReel } from './create.ts';
import { overlaysOf } from './overlays.ts';
import { ridesOf } from './rides.ts';
import { deleteReels, getReel, listReels } from './store.ts';
import { reels } from './tables.ts';

const api = implement(reelsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  rides: api.rides.handler(async ({ context: { ctx, userId }, input }) =>
    ridesOf(ctx, await getBoughtClip(ctx.db, userId, input.id)),
  ),
  overlays: api.overlays.handler(async ({ context: { ctx, userId }, input }) =>
    overlaysOf(ctx, (await getBoughtClip(ctx.db, userId, input.id)).id),
  ),
  companions: api.companions.handler(async ({ context: { ctx, userId }, input }) => {
    const { spotId, recordedStart } = await getBoughtClip(ctx.db, userId, input.id);
    const at = (ms: number): Date => new Date(recordedStart.getTime() + ms);
    const near = and(
      eq(clips.spotId, spotId),
      between(clips.recordedStart, at(-SAME_SURF_MS), at(SAME_SURF_MS)),
    );
    const { items } = await listBoughtClips(ctx, userId, { limit: 100 }, near);
    return { items: items.sort((a, b) => a.recordedStart.localeCompare(b.recordedStart)) };
  }),
  create: api.create.handler(async ({ context: { ctx, userId }, input }) => {
    await createReel(ctx, userId, input);
    return getReel(ctx, userId, input.id);
  }),
  list: api.list.handler(async ({ context: { ctx, userId } }) => ({
    items: await listReels(ctx, userId),
    nextCursor: null,
  })),
  get: api.get.handler(({ context: { ctx, userId }, input }) => getReel(ctx, userId, input.id)),
  remove: api.remove.handler(async ({ context: { ctx, userId }, input }) => {
    const own = and(eq(reels.id, input.id), eq(reels.userId, userId));
    if ((await ctx.db.transaction((tx) => deleteReels(ctx, tx, own))) === 0) throw notFound();
    return { ok: true };
  }),
});
