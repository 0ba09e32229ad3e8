import type { Router } from '@koa/router';
import type { FileLink } from '../../services/storage/index.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from './access.ts';

const PREFIX = '/bought/';

/** Makes links to a bought clip's files, and to files made from it. Each request checks the purchase again. */
export const boughtLink =
  (ctx: Context, buyerId: string, clipId: string): FileLink =>
  (key, { downloadAs } = {}) => {
    const query = new URLSearchParams({
      buyer: buyerId,
      clip: clipId,
      ...(downloadAs && { name: downloadAs }),
    });
    return Promise.resolve(ctx.links.sign(`${PREFIX}${key}?${query.toString()}`));
  };

export function mountBoughtFiles(router: Router, ctx: Context): void {
  router.get(`${PREFIX}*key`, async (http) => {
    ctx.links.check(http.url);
    const { buyer, clip, name } = http.query;
    await getBoughtClip(ctx.db, String(buyer), String(clip));
    await ctx.storage.serve(http, String(http.params.key), { downloadAs: name?.toString() });
  });
}
