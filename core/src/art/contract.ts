import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, id } from '../common/index.ts';
import { artStyleSchema, cropSchema, frameMsSchema, letteringSchema } from '../studio/index.ts';
import { productIdSchema, receiptSchema, storeSchema } from './packs.ts';

export type ArtStyle = z.infer<typeof artStyleSchema>;
export const ART_STYLES = artStyleSchema.options;

export const artSourceSchema = z.object({
  clipId: id,
  frameMs: frameMsSchema,
  crop: cropSchema.default('original'),
});
export type ArtSource = z.output<typeof artSourceSchema>;

/** A point on the rider, in shares of the cropped frame from its top left. */
const riderPointSchema = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export type RiderPoint = z.infer<typeof riderPointSchema>;

/** `rider` is whoever was followed through the clip. */
const shownSourceSchema = z.object({
  imageUrl: z.string(),
  width: z.int(),
  height: z.int(),
  rider: riderPointSchema.nullable(),
});
export type ShownSource = z.infer<typeof shownSourceSchema>;

const previewSchema = artSourceSchema.extend({ style: artStyleSchema, rider: riderPointSchema.optional() });
export type PreviewOrder = z.output<typeof previewSchema>;

const newGenerationSchema = previewSchema.extend({
  id,
  lettering: letteringSchema.default('none'),
});
export type NewGeneration = z.output<typeof newGenerationSchema>;

export const generationStateSchema = z.enum(['waiting', 'drawing', 'done', 'failed']);

/** Once it is `done`, a saved frame has the same id. A `failed` one has given its try back. */
const generationSchema = z.object({
  id,
  style: artStyleSchema,
  state: generationStateSchema,
  progress: z.number(),
});
export type Generation = z.infer<typeof generationSchema>;

const triesSchema = z.object({ earned: z.int(), bought: z.int() });
export type Tries = z.infer<typeof triesSchema>;

export const artContract = {
  tries: oc
    .route({ method: 'GET', path: '/art/tries', summary: 'The tries left, and the stores that sell more' })
    .output(triesSchema.extend({ stores: z.array(storeSchema) })),
  source: oc
    .route({ method: 'GET', path: '/art/source', summary: 'A small copy of the frame, as a data URL' })
    .input(artSourceSchema)
    .output(shownSourceSchema),
  preview: oc
    .route({
      method: 'GET',
      path: '/art/preview',
      summary: 'The frame in a style: small, watermarked and free',
    })
    .input(previewSchema)
    .output(z.object({ imageUrl: z.string() })),
  generate: oc
    .route({
      method: 'POST',
      path: '/art/generations',
      summary: 'Uses one try to redraw a frame. An order that was paid for gives its first generation, free',
    })
    .input(newGenerationSchema)
    .output(generationSchema),
  generations: oc
    .route({ method: 'GET', path: '/art/generations', summary: 'Those of the last week, newest first' })
    .output(z.object({ items: z.array(generationSchema) })),
  generation: oc.route({ method: 'GET', path: '/art/generations/{id}' }).input(byId).output(generationSchema),
  redeem: oc
    .route({
      method: 'POST',
      path: '/art/packs',
      summary: 'Credits a purchase, once. Finish it in the store unless it is pending',
    })
    .input(receiptSchema)
    .output(z.object({ state: z.enum(['bought', 'pending', 'refunded']), added: z.int() })),
  testPurchase: oc
    .route({
      method: 'POST',
      path: '/art/test-purchases',
      summary: 'Buys from the stand-in store, in local mode only',
    })
    .input(z.object({ id, productId: productIdSchema }))
    .output(receiptSchema),
};
