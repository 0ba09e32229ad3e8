import { implement } from '@orpc/server';
import { artContract, storeSchema } from '@surf/core/art';
import { orNotFound } from '../../platform/refusal.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { getGeneration, recentGenerations, startGeneration } from './generations.ts';
import { redeemReceipt } from './packs.ts';
import { showPreview, showSource } from './source.ts';
import { countTries } from './tries.ts';

const SOURCES = { name: 'art sources', times: 60, perS: 600 };
const PREVIEWS = { name: 'art previews', times: 150, perS: 600 };
const RECEIPTS = { name: 'art receipts', times: 60, perS: 600 };

const api = implement(artContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  tries: api.tries.handler(async ({ context: { ctx, userId } }) => ({
    ...(await countTries(ctx.db, userId)),
    stores: storeSchema.options.filter((store) => ctx.receipts[store]),
  })),
  source: api.source.handler(async ({ context: { ctx, userId }, input }) => {
    await ctx.rateLimit(SOURCES, userId);
    return showSource(ctx, userId, input);
  }),
  preview: api.preview.handler(async ({ context: { ctx, userId }, input, signal }) => {
    await ctx.rateLimit(PREVIEWS, userId);
    return showPreview(ctx, userId, input, signal);
  }),
  generate: api.generate.handler(async ({ context: { ctx, userId }, input }) =>
    getGeneration(ctx, userId, await startGeneration(ctx, userId, input)),
  ),
  generations: api.generations.handler(async ({ context: { ctx, userId } }) => ({
    items: await recentGenerations(ctx, userId),
  })),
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
