import { implement } from '@orpc/server';
import { artContract, storeSchema } from '@surf/core/art';
import sharp from 'sharp';
import { orNotFound } from '../../platform/refusal.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { frameImage } from '../studio/index.ts';
import { getGeneration, startGeneration } from './generations.ts';
import { redeemReceipt } from './packs.ts';
import { countTries } from './tries.ts';

const SOURCES = { name: 'art sources', times: 60, perS: 600 };
const RECEIPTS = { name: 'art receipts', times: 60, perS: 600 };

const api = implement(artContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  tries: api.tries.handler(async ({ context: { ctx, userId } }) => ({
    ...(await countTries(ctx.db, userId)),
    stores: storeSchema.options.filter((store) => ctx.receipts[store]),
  })),
  source: api.source.handler(async ({ context: { ctx, userId }, input, signal }) => {
    await ctx.rateLimit(SOURCES, userId);
    const frame = await frameImage(
      ctx,
      await getBoughtClip(ctx.db, userId, input.clipId),
      input.frameMs,
      input.crop,
      signal,
    );
    const small = await sharp(frame)
      .resize(1100, 1100, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer();
    return { imageUrl: `data:image/jpeg;base64,${small.toString('base64')}` };
  }),
  generate: api.generate.handler(async ({ context: { ctx, userId }, input }) => {
    await startGeneration(ctx, userId, input);
    return getGeneration(ctx, userId, input.id);
  }),
  generation: api.generation.handler(({ context: { ctx, userId }, input }) =>
    getGeneration(ctx, userId, input.id),
  ),
  redeem: api.redeem.handler(async ({ context: { ctx, userId }, input }) => {
    await ctx.rateLimit(RECEIPTS, userId);
    return redeemReceipt(ctx, userId, input);
  }),
  testPurchase: api.testPurchase.handler(({ context: { ctx, userId }, input }) =>
    orNotFound(ctx.receipts['stand-in']).sell({
      transactionId: `${userId}-${input.id}`,
      productId: input.productId,
      buyerId: userId,
    }),
  ),
});
