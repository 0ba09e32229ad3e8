import type { Router } from '@koa/router';
import { sharingWork, takingTurns } from '../../platform/turns.ts';
import { CACHE_CONTROL } from '../../services/storage/index.ts';
import { makeCover } from '../../services/video/cover.ts';
import { tidyClip, type ClipRow } from '../clips/index.ts';
import type { Context } from '../context.ts';
import { getBoughtClip } from './access.ts';
import type { PurchaseRow } from './tables.ts';

/** The watermarked picture, for as long as the clip has one. */
export const thumbUrl = async (
  ctx: Context,
  { thumbKey }: Pick<ClipRow, 'thumbKey'>,
): Promise<string | null> => thumbKey && ctx.storage.signedUrl(thumbKey);

/** The clean picture. Its route checks the purchase again, so the link ends with a refund. */
export const coverUrl = (
  ctx: Context,
  { clipId, buyerId }: PurchaseRow,
  { closeUp }: Pick<ClipRow, 'closeUp'>,
): string =>
  // Devices keep a picture by its path, so the close-up has another.
  ctx.links.sign(`/covers/${closeUp ? 'close-up/' : ''}${clipId}.jpg?buyer=${buyerId}`);

/** A line of their own, since a list asks for a screenful at once and must not hold up the studio. */
const inTurn = takingTurns();
const makeOnce = sharingWork<string>();

/** Most clips are never bought, so a cover is made when a buyer first asks for it. */
function coverKey(ctx: Context, clip: ClipRow & { masterKey: string; buyerId: string }): Promise<string> {
  const { storage } = ctx;
  const key = `${clip.closeUp?.folder ?? `clips/${clip.id}/`}cover.jpg`;
  return makeOnce(key, async () => {
    if (await storage.size(key)) return key;
    const make = (): Promise<Buffer> =>
      storage.withFile(clip.masterKey, (file) => makeCover(file, clip.closeUp));
    await storage.put(key, await inTurn(clip.buyerId, make));
    // A clip that was removed meanwhile must not leave this file behind.
    await ctx.queue.send(ctx.db, tidyClip, { id: clip.id, copyId: clip.copyId });
    return key;
  });
}

export function mountCovers(router: Router, ctx: Context): void {
  router.get('/covers{/close-up}/:id.jpg', async (http) => {
    ctx.links.check(http.url);
    const clip = await getBoughtClip(ctx.db, String(http.query.buyer), String(http.params.id));
    http.body = await ctx.storage.get(await coverKey(ctx, clip));
    http.type = 'image/jpeg';
    http.set('Cache-Control', CACHE_CONTROL);
  });
}
