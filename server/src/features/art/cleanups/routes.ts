import type { Router } from '@koa/router';
import { implement } from '@orpc/server';
import { cleanupContract, type Verdict } from '@surf/core/art';
import { id } from '@surf/core/common';
import { z } from 'zod';
import { readImageBody } from '../../../platform/images.ts';
import { requestLocale } from '../../../platform/request-locale.ts';
import { PHOTO_LIMITS } from '../../../services/image-model/index.ts';
import type { Context } from '../../context.ts';
import { signedIn, type RequestContext } from '../../request.ts';
import { checkCleanup, nextCleanupAt, requireBeach } from './checks.ts';
import { messages } from './messages.ts';

const PHOTO_PATH = '/cleanup-photos';

const api = implement(cleanupContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  today: api.today.handler(async ({ context: { ctx, userId } }) => ({
    nextAt: (await nextCleanupAt(ctx.db, userId, ctx.clock.now()))?.toISOString() ?? null,
  })),
  start: api.start.handler(async ({ context: { ctx, userId }, input }) => {
    await requireBeach(ctx.db, input);
    return { uploadUrl: ctx.links.sign(`${PHOTO_PATH}?id=${input.id}&userId=${userId}`) };
  }),
});

/** The body is the bare image, so no multipart parser can spill it to a temporary file. */
export function mountPhotoUpload(router: Router, ctx: Context): void {
  router.put(PHOTO_PATH, async (http) => {
    ctx.links.check(http.url);
    const link = z.object({ id, userId: id }).parse(http.query);
    const { accepted, reason } = await checkCleanup(ctx, link.userId, link.id, () =>
      readImageBody(http.req, PHOTO_LIMITS),
    );
    http.body = { accepted, reason, message: messages[reason][requestLocale(http)] } satisfies Verdict;
  });
}
