import { oc } from '@orpc/contract';
import { z } from 'zod';
import { byId, id, instant, isoTime, pageOf, pageQuery, userText } from '../common/index.ts';
import { clipProblemSchema, priceSchema } from './limits.ts';

export const clipStateSchema = z.enum(['uploading', 'processing', 'published', 'withdrawn', 'removed']);
export type ClipState = z.infer<typeof clipStateSchema>;

/** A clip as its filmer sees it. A refused file is `removed`, with a `problem`. */
export const ownClipSchema = z.object({
  id,
  state: clipStateSchema,
  problem: clipProblemSchema.nullable(),
  spotId: id,
  outingId: id,
  stackId: id.nullable(),
  fileName: z.string(),
  recordedStart: isoTime,
  priceJpy: z.int(),
  thumbUrl: z.string().nullable(),
});
export type OwnClip = z.infer<typeof ownClipSchema>;

export const newClipSchema = z.object({
  id,
  spotId: id,
  recordedStart: instant,
  priceJpy: priceSchema,
  fileName: userText(255).min(1),
  sizeBytes: z.int().min(0),
  /** Groups the clips of one visit. Left out, the clip joins the filmer's clips from that spot and time. */
  outingId: id.optional(),
  stackId: id.optional(),
});
export type NewClip = z.infer<typeof newClipSchema>;

export const clipsContract = {
  create: oc
    .route({
      method: 'POST',
      path: '/clips',
      summary: 'Start a tus upload; repeat the call for a fresh link',
    })
    .input(newClipSchema)
    .output(ownClipSchema.extend({ uploadUrl: z.string() })),
  get: oc.route({ method: 'GET', path: '/clips/{id}' }).input(byId).output(ownClipSchema),
  list: oc.route({ method: 'GET', path: '/clips' }).input(pageQuery).output(pageOf(ownClipSchema)),
  update: oc
    .route({ method: 'PATCH', path: '/clips/{id}' })
    .input(
      z.object({
        id,
        priceJpy: priceSchema.optional(),
        state: z.enum(['published', 'withdrawn']).optional(),
      }),
    )
    .output(ownClipSchema),
};
