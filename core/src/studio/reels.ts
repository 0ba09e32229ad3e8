import { oc } from '@orpc/contract';
import { z } from 'zod';
import { clipCardSchema, MAX_CLIP_S } from '../clips/index.ts';
import { byId, done, HOUR_MS, id, isoTime } from '../common/index.ts';
import { lookSchema } from './contract.ts';
import { letteringSchema } from './lettering.ts';

export const REEL_LIMITS = {
  clips: 10,
  /** Of one clip, before it is slowed. */
  shortestCutS: 0.5,
  longestCutS: 60,
  lengthS: 180,
  /** The rest are for each account. */
  kept: 50,
  unfinished: 5,
  perDay: 30,
};

/** Clips of one spot that are no further apart than the longest session can be joined. */
export const SAME_SURF_MS = 12 * HOUR_MS;

export const reelShapeSchema = z.enum(['9:16', '4:5', '16:9']);
export type ReelShape = z.infer<typeof reelShapeSchema>;

export const reelZoomSchema = z.enum(['wide', 'normal', 'tight']);
export type ReelZoom = z.infer<typeof reelZoomSchema>;

const moment = z
  .number()
  .min(0)
  .max(MAX_CLIP_S + 60);

const cutSchema = z.object({
  clipId: id,
  /** Whom to follow, as a place in the clip's `rides`. Left out, the main ride; null, nobody. */
  ride: z.int().min(0).max(1000).nullable().optional(),
  /** Seconds into the clip. Left out, the ride's own ends. */
  startS: moment.optional(),
  endS: moment.optional(),
});
export type Cut = z.infer<typeof cutSchema>;

const styleSchema = z.object({
  shape: reelShapeSchema.default('9:16'),
  zoom: reelZoomSchema.default('normal'),
  look: lookSchema.default('as-shot'),
  /** Slows each clip's best moment. */
  slow: z.boolean().default(false),
  lettering: letteringSchema.default('none'),
  credit: z.boolean().default(true),
});
export type ReelStyle = z.infer<typeof styleSchema>;
export const DEFAULT_REEL_STYLE = styleSchema.parse({});

const newReelSchema = z.object({
  id,
  ...cutSchema.shape,
  ...styleSchema.shape,
  /** The clips that follow the first. */
  more: z
    .array(cutSchema)
    .max(REEL_LIMITS.clips - 1)
    .default([]),
});
export type NewReel = z.infer<typeof newReelSchema>;

export const reelStateSchema = z.enum(['queued', 'rendering', 'done', 'failed']);

const reelSchema = z.object({
  id,
  state: reelStateSchema,
  /** From 0 to 1. */
  progress: z.number(),
  /** These three are null until the reel is `done`. The links last 15 minutes. */
  url: z.string().nullable(),
  thumbUrl: z.string().nullable(),
  durationS: z.number().nullable(),
  fileName: z.string(),
  cuts: z.array(cutSchema),
  style: styleSchema,
  /** Of its first clip. */
  clipId: id,
  spotId: id,
  recordedStart: isoTime,
  createdAt: isoTime,
});
export type Reel = z.infer<typeof reelSchema>;

const boxSchema = z.object({ t: z.number(), x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const followedRideSchema = z.object({
  /** The take-off and the end, in seconds into the clip. */
  startS: z.number(),
  endS: z.number(),
  bestS: z.number(),
  /** False for someone who rides while the clip's main rider does. */
  main: z.boolean(),
  /** Where the rider is, between one cut in the footage and the next. */
  shots: z.array(z.array(boxSchema)),
});
export type FollowedRide = z.infer<typeof followedRideSchema>;

export const overlaySchema = z.enum(['credit', 'ja-top', 'ja-bottom', 'latin-top', 'latin-bottom']);
export type Overlay = z.infer<typeof overlaySchema>;

export const reelsContract = {
  rides: oc
    .route({ method: 'GET', path: '/clips/{id}/rides', summary: 'The rides in a bought clip' })
    .input(byId)
    .output(z.object({ rides: z.array(followedRideSchema), looking: z.boolean() })),
  overlays: oc
    .route({
      method: 'GET',
      path: '/clips/{id}/reel-overlays',
      summary: 'The credit and lettering that a reel of a bought clip can carry, as SVG',
    })
    .input(byId)
    .output(z.record(reelShapeSchema, z.record(overlaySchema, z.string()))),
  companions: oc
    .route({
      method: 'GET',
      path: '/clips/{id}/companions',
      summary: 'The caller’s bought clips from the same surf as this one, in order',
    })
    .input(byId)
    .output(z.object({ items: z.array(clipCardSchema) })),
  create: oc
    .route({
      method: 'POST',
      path: '/reels',
      summary: 'Starts a reel. Ask for it until it is done or failed',
    })
    .input(newReelSchema)
    .output(reelSchema),
  list: oc
    .route({ method: 'GET', path: '/reels' })
    .output(z.object({ items: z.array(reelSchema), nextCursor: z.null() })),
  get: oc.route({ method: 'GET', path: '/reels/{id}' }).input(byId).output(reelSchema),
  remove: oc.route({ method: 'DELETE', path: '/reels/{id}' }).input(byId).output(done),
};
