import type { Router } from '@koa/router';
import { DAY_MS } from '@surf/core/common';
import { GOODS_LINK_DAYS } from '@surf/core/studio';
import type { Context } from '../../context.ts';
import { getLinkedFrame } from '../gallery.ts';

export const IMAGE_PATH = '/goods/images/';

export const imageLink = (ctx: Context, frameId: string): string =>
  ctx.links.sign(`${IMAGE_PATH}${frameId}.jpg`, GOODS_LINK_DAYS * DAY_MS);

export function mountImages(router: Router, ctx: Context): void {
  router.get(`${IMAGE_PATH}:id.jpg`, async (http) => {
    ctx.links.check(http.url);
    const frame = await getLinkedFrame(ctx.db, String(http.params.id));
    http.set({
      // Not cached, so that deleting the frame ends the link at once.
      'Cache-Control': 'no-store',
      // Stores' editors load the picture in the buyer's browser.
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    http.type = 'image/jpeg';
    http.body = await ctx.storage.get(frame.imageKey);
  });
}
