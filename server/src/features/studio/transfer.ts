import type { Router } from '@koa/router';
import { id } from '@surf/core/common';
import { frameRequestSchema, newFrameSchema, type NewFrame } from '@surf/core/studio';
import type { Context as Http } from 'koa';
import { z } from 'zod';
import { readImageBody } from '../../platform/images.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { decodeFrames } from './clip-frames.ts';
import { FRAME_LIMITS, storeFrame } from './store-frame.ts';

const DECODE_PATH = '/studio/frames';
const UPLOAD_PATH = '/studio/saved-frames';
const DECODES = { name: 'frame decodes', times: 900, perS: 600 };
const UPLOADS = { name: 'frame uploads', times: 300, perS: 86_400 };

const decodeSchema = frameRequestSchema.extend({ userId: id });
const uploadSchema = newFrameSchema.extend({ userId: id });

const signRequest = (ctx: Context, path: string, request: object): string =>
  ctx.links.sign(`${path}?request=${Buffer.from(JSON.stringify(request)).toString('base64url')}`);

function readRequest<Request>(ctx: Context, http: Http, schema: z.ZodType<Request>): Request {
  ctx.links.check(http.url);
  return schema.parse(JSON.parse(Buffer.from(String(http.query.request), 'base64url').toString()));
}

export const decodeLink = (ctx: Context, request: z.infer<typeof decodeSchema>): string =>
  signRequest(ctx, DECODE_PATH, request);

export const uploadLink = (ctx: Context, userId: string, frame: NewFrame): string =>
  signRequest(ctx, UPLOAD_PATH, { ...frame, userId });

/** Pictures travel outside the JSON API. The purchase is checked again, so a link ends with it. */
export function mountTransfers(router: Router, ctx: Context): void {
  router.get(DECODE_PATH, async (http) => {
    const { id: clipId, userId, index, size } = readRequest(ctx, http, decodeSchema);
    // Someone who has moved on no longer waits for these frames, so their decode stops.
    const left = new AbortController();
    http.res.once('close', () => left.abort());
    await ctx.rateLimit(DECODES, userId);
    const clip = await getBoughtClip(ctx.db, userId, clipId);
    try {
      http.body = await decodeFrames(ctx, clip, index, size, left.signal);
    } catch (error) {
      if (!left.signal.aborted) throw error;
    }
    http.type = size === 'full' ? 'image/jpeg' : 'video/x-motion-jpeg';
    http.set('Cache-Control', 'no-store');
  });

  router.put(UPLOAD_PATH, async (http) => {
    const frame = readRequest(ctx, http, uploadSchema);
    await ctx.rateLimit(UPLOADS, frame.userId);
    await getBoughtClip(ctx.db, frame.userId, frame.clipId);
    await storeFrame(ctx, { ...frame, artStyle: null }, await readImageBody(http.req, FRAME_LIMITS));
    http.status = 204;
  });
}
