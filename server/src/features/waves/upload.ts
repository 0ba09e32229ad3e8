import type { Router } from '@koa/router';
import { MAX_TRACK_BYTES } from '@surf/core/waves';
import getRawBody from 'raw-body';
import pLimit from 'p-limit';
import { requestLocale } from '../../platform/request-locale.ts';
import type { Context } from '../context.ts';
import { trackRefusal } from './files/index.ts';
import { importTrack, NoSpotNearby } from './import-track.ts';

const UPLOADS = { name: 'track uploads', times: 500, perS: 86_400 };
/** A small archive may unpack to the whole limit, so only so many are open at once. */
const inPairs = pLimit(2);

export const uploadLink = (ctx: Context, userId: string, id: string): string =>
  ctx.links.sign(`/tracks/${id}?surfer=${userId}`);

export function mountUpload(router: Router, ctx: Context): void {
  router.put('/tracks/:id', async (http) => {
    ctx.links.check(http.url);
    const whose = { userId: String(http.query.surfer), id: String(http.params.id) };
    await ctx.rateLimit(UPLOADS, whose.userId);
    const limits = { limit: MAX_TRACK_BYTES, length: http.req.headers['content-length'] };
    const file = await getRawBody(http.req, limits).catch((error: { status?: number }) => {
      throw error.status === 413 ? trackRefusal('track_too_large') : (error as Error);
    });
    try {
      http.body = await inPairs(() => importTrack(ctx, whose, file));
    } catch (error) {
      if (!(error instanceof NoSpotNearby)) throw error;
      const { status, code, text, position } = error;
      http.status = status;
      http.body = { status, code, message: text[requestLocale(http)], ...position };
    }
  });
}
