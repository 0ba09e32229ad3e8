import { implement } from '@orpc/server';
import { clipsContract } from '@surf/core/clips';
import { inArray } from 'drizzle-orm';
import { cancelClips, clips, ownClips, presentAll, presentOwnClip } from '../clips/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { createClip, setChecksum, startCopy } from './create.ts';
import { backgroundUploadUrl, uploadUrl } from './upload.ts';

const api = implement(clipsContract).$context<RequestContext>().use(signedIn);

export const routes = {
  create: api.create.handler(async ({ context: { ctx, userId }, input }) => {
    const clip = await createClip(ctx, userId, input);
    return {
      ...(await presentOwnClip(ctx, clip)),
      uploadUrl: uploadUrl(ctx, clip, 'original'),
      backgroundUploadUrl: backgroundUploadUrl(ctx, clip),
    };
  }),
  startCopy: api.startCopy.handler(async ({ context: { ctx, userId }, input }) => {
    const clip = await startCopy(ctx, userId, input);
    return { uploadUrl: clip && uploadUrl(ctx, clip, 'copy') };
  }),
  setChecksum: api.setChecksum.handler(async ({ context: { ctx, userId }, input }) =>
    presentOwnClip(ctx, await setChecksum(ctx, userId, input.id, input.sha256)),
  ),
  status: api.status.handler(async ({ context: { ctx, userId }, input }) =>
    presentAll(ctx, await ownClips(ctx, userId, inArray(clips.id, input.ids))),
  ),
  known: api.known.handler(async ({ context: { ctx, userId }, input }) => {
    const rows = await ownClips(ctx, userId, inArray(clips.fingerprint, input.fingerprints));
    const items = rows.map(async (clip) => ({
      ...(await presentOwnClip(ctx, clip)),
      fingerprint: clip.fingerprint ?? '',
    }));
    return { items: await Promise.all(items) };
  }),
  cancel: api.cancel.handler(async ({ context: { ctx, userId }, input }) =>
    presentAll(ctx, await cancelClips(ctx, userId, input.ids)),
  ),
};
