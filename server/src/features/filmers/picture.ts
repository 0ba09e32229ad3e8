import { randomUUID } from 'node:crypto';
import type { Router } from '@koa/router';
import { PICTURE_LIMITS } from '@surf/core/filmers';
import { readImageBody, withUntrustedImage } from '../../platform/images.ts';
import type { Limit } from '../../platform/rate-limit/index.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { savePage, storedPage } from './page.ts';

const SIDE = 512;
const PICTURES: Limit = { name: 'page-pictures', times: 30, perS: 3600 };

export const picturesOf = (filmerId: string): string => `filmers/${filmerId}/`;

export const removePictures: Job<{ keyOrPrefix: string }> = {
  name: 'filmers.remove-pictures',
  run: ({ storage }, { keyOrPrefix }) => storage.remove(keyOrPrefix),
};

export const pictureUploadUrl = ({ links }: Context, filmerId: string): string =>
  links.sign(`/page-pictures/${filmerId}`);

export const setPicture = (ctx: Context, filmerId: string, pictureKey: string | null): Promise<void> =>
  inTurn(ctx, filmerId, async (tx) => {
    const former = (await storedPage(tx, filmerId)).pictureKey;
    await savePage(tx, filmerId, { pictureKey });
    if (former) await ctx.queue.send(tx, removePictures, { keyOrPrefix: former });
  });

export function mountPictureUpload(router: Router, ctx: Context): void {
  router.put('/page-pictures/:filmerId', async (http) => {
    ctx.links.check(http.url);
    const filmerId = String(http.params.filmerId);
    await ctx.rateLimit(PICTURES, filmerId);
    // Only pixels survive the new encoding, so the camera's position and every other tag are left behind.
    const jpeg = await withUntrustedImage(
      await readImageBody(http.req, PICTURE_LIMITS),
      PICTURE_LIMITS,
      (image) => image.resize(SIDE, SIDE).flatten({ background: '#ffffff' }).jpeg({ quality: 82 }).toBuffer(),
    );
    const key = `${picturesOf(filmerId)}${randomUUID()}.jpg`;
    await ctx.storage.put(key, jpeg);
    await setPicture(ctx, filmerId, key).catch(async (error: unknown) => {
      await ctx.storage.remove(key);
      throw error;
    });
    http.body = { ok: true };
  });
}
