import type { Router } from '@koa/router';
import type { FileLink } from '../../services/storage/index.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from './access.ts';

const PREFIX = '/bought/';

/** Makes links to bought clips' files, and to files made from them. Each request checks the purchases again. */
export const boughtLink =
  (ctx: Context, buyerId: string, ...clipIds: string[]): FileLink =>
  (key, { downloadAs } = {}) => {
    const query = new URLSearchParams({
      buyer: buyerId,
      clip: clipIds.join(),
      ...(downloadAs && { name: downloadAs }),
    });
    return Promise.resolve(ctx.links.sign(`${PREFIX}${key}?${query.toString()}`));
  };

export function mountBoughtFiles(router: Router, ctx: Context): void {
  router.get(`${PREFIX}*key`, async (http) => {
    ctx.links.check(http.url);
    const { buyer, clip, name } = http.query;
    for (const clipId of String(clip).split(',')) await getBoughtClip(ctx.db, String(buyer), clipId);
    await ctx.storage.serve(http, String(http.params.key), { downloadAs: name?.toString() });
  });
}
