import { oc } from '@orpc/contract';
import { z } from 'zod';
import { MAX_CLIP_S } from '../clips/index.ts';
import { byId, done, id, isoTime, pageOf, pageQuery } from '../common/index.ts';
import { cropSchema } from './crops.ts';
import { letteringSchema } from './lettering.ts';

export const lookSchema = z.enum(['as-shot', 'mono', 'warm', 'cool', 'faded', 'punch']);
export type Look = z.infer<typeof lookSchema>;

export const artStyleSchema = z.enum(['ukiyo-e', 'mid-century', 'pastel', 'minimal', 'duotone']);

/** A moment of a clip. It stands for the frame that starts nearest to it. */
export const frameMsSchema = z
  .int()
  .min(0)
  .max((MAX_CLIP_S + 60) * 1000);

export const newFrameSchema = z.object({
  id,
  clipId: id,
  frameMs: frameMsSchema,
  look: lookSchema,
  lettered: z.boolean(),
  /** With these two, the moment can be opened again as it was saved. */
  crop: cropSchema.optional(),
  lettering: letteringSchema.optional(),
});
export type NewFrame = z.infer<typeof newFrameSchema>;

const savedFrameSchema = newFrameSchema.extend({
  crop: cropSchema,
  /** Null where the frame was saved without it. */
  lettering: letteringSchema.nullable(),
  artStyle: artStyleSchema.nullable(),
  width: z.int(),
  height: z.int(),
  spotId: id,
  recordedStart: isoTime,
  createdAt: isoTime,
  fileName: z.string(),
  imageUrl: z.string(),
  thumbUrl: z.string(),
});
export type SavedFrame = z.infer<typeof savedFrameSchema>;

export const frameRequestSchema = z.object({
  id,
  index: z.int().min(0).max(1_000_000),
  /** `screen` is a run of small JPEGs from `index` on, back to back; `full` is that one frame at source size. */
  size: z.enum(['screen', 'full']),
});

export const studioContract = {
  frameTimes: oc
    .route({
      method: 'GET',
      path: '/clips/{id}/frame-times',
      summary: 'When each frame of a bought clip starts',
    })
    .input(byId)
    .output(z.object({ timesMs: z.array(z.number()) })),
  frameLink: oc
    .route({
      method: 'GET',
      path: '/clips/{id}/frames/{index}',
      summary: 'A 15-minute link to frames of a bought clip',
    })
    .input(frameRequestSchema)
    .output(z.object({ url: z.string() })),
  playback: oc
    .route({
      method: 'GET',
      path: '/clips/{id}/playback',
      summary: 'A 15-minute link that any player can play. While `preparing`, it leads to the preview',
    })
    .input(byId)
    .output(z.object({ url: z.string(), preparing: z.boolean() })),
  save: oc
    .route({ method: 'POST', path: '/frames', summary: 'A link to PUT a JPEG to, which saves the frame' })
    .input(newFrameSchema)
    .output(z.object({ uploadUrl: z.string() })),
  list: oc.route({ method: 'GET', path: '/frames' }).input(pageQuery).output(pageOf(savedFrameSchema)),
  get: oc.route({ method: 'GET', path: '/frames/{id}' }).input(byId).output(savedFrameSchema),
  remove: oc.route({ method: 'DELETE', path: '/frames/{id}' }).input(byId).output(done),
};
