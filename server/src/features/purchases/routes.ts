import { implement } from '@orpc/server';
import { purchasesContract } from '@surf/core/purchases';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../platform/refusal.ts';
import type { FileLink } from '../../services/storage/index.ts';
import { clips, masterDownload, ownClips, ownDownload, withPhoneFile } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getBoughtClip } from './access.ts';
import { listBoughtClips } from './bought-clips.ts';
import { boughtLink } from './bought-files.ts';
import { startCheckout } from './checkout.ts';
import { listPaidCheckouts, presentCheckout } from './history.ts';
import { quote } from './quote.ts';
import { receiptUrl } from './receipt-page.ts';
import { checkouts, type CheckoutRow } from './tables.ts';

async function ownCheckout({ db }: Context, buyerId: string, id: string): Promise<CheckoutRow> {
  const [checkout] = await db
    .select()
    .from(checkouts)
    .where(and(eq(checkouts.id, id), eq(checkouts.buyerId, buyerId)));
  return orNotFound(checkout);
}

const api = implement(purchasesContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  quote: api.quote.handler(({ context: { ctx, userId }, input }) => quote(ctx.db, userId, input.clipIds)),
  startCheckout: api.startCheckout.handler(async ({ context: { ctx, userId, locale }, input }) =>
    presentCheckout(ctx, await startCheckout(ctx, userId, { ...input, locale })),
  ),
  checkout: api.checkout.handler(async ({ context: { ctx, userId }, input }) =>
    presentCheckout(ctx, await ownCheckout(ctx, userId, input.id)),
  ),
  history: api.history.handler(({ context: { ctx, userId }, input }) =>
    listPaidCheckouts(ctx, userId, input),
  ),
  receipt: api.receipt.handler(async ({ context: { ctx, userId, locale }, input }) => {
    orNotFound((await ownCheckout(ctx, userId, input.id)).paidAt);
    return { url: receiptUrl(ctx, input.id, locale) };
  }),
  myClips: api.myClips.handler(({ context: { ctx, userId }, input }) => listBoughtClips(ctx, userId, input)),
  myClip: api.myClip.handler(async ({ context: { ctx, userId }, input }) =>
    orNotFound((await listBoughtClips(ctx, userId, { limit: 1 }, eq(clips.id, input.id))).items[0]),
  ),
  download: api.download.handler(async ({ context: { ctx, userId }, input }) => {
    const [own] = await ownClips(ctx, userId, eq(clips.id, input.id));
    if (own) {
      const link: FileLink = (key, options) => ctx.storage.signedUrl(key, options);
      return withPhoneFile(ctx, own, await ownDownload(ctx, own), { askerId: userId, link });
    }
    const [clip, link] = [await getBoughtClip(ctx.db, userId, input.id), boughtLink(ctx, userId, input.id)];
    return withPhoneFile(ctx, clip, await masterDownload(ctx, clip, link), { askerId: userId, link });
  }),
});
