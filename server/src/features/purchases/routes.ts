import { implement } from '@orpc/server';
import { purchasesContract } from '@surf/core/purchases';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../platform/refusal.ts';
import { clips, masterDownload } from '../clips/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getBoughtClip } from './access.ts';
import { listBoughtClips } from './bought-clips.ts';
import { presentCheckout, startCheckout } from './checkout.ts';
import { checkouts } from './tables.ts';

const api = implement(purchasesContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  startCheckout: api.startCheckout.handler(async ({ context: { ctx, userId }, input }) =>
    presentCheckout(ctx.db, await startCheckout(ctx, userId, input)),
  ),
  checkout: api.checkout.handler(async ({ context: { ctx, userId }, input }) => {
    const [checkout] = await ctx.db
      .select()
      .from(checkouts)
      .where(and(eq(checkouts.id, input.id), eq(checkouts.buyerId, userId)));
    return presentCheckout(ctx.db, orNotFound(checkout));
  }),
  myClips: api.myClips.handler(({ context: { ctx, userId }, input }) => listBoughtClips(ctx, userId, input)),
  myClip: api.myClip.handler(async ({ context: { ctx, userId }, input }) =>
    orNotFound((await listBoughtClips(ctx, userId, { limit: 1 }, eq(clips.id, input.id))).items[0]),
  ),
  download: api.download.handler(async ({ context: { ctx, userId }, input }) =>
    masterDownload(ctx, await getBoughtClip(ctx.db, userId, input.id)),
  ),
});
