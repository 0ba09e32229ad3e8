import { implement } from '@orpc/server';
import { clipsContract } from '@surf/core/clips';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { orNotFound, Refusal } from '../../platform/refusal.ts';
import { clips, ownClips, presentAll, presentOwnClip } from '../clips/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { correctCamera } from './correct-camera.ts';
import { editClips, isListable } from './edit-clips.ts';

const api = implement(clipsContract).$context<RequestContext>().use(signedIn);

export const clipRoutes = {
  update: api.update.handler(async ({ context: { ctx, userId }, input }) => {
    if (input.state && !isListable(orNotFound((await ownClips(ctx, userId, eq(clips.id, input.id)))[0]))) {
      throw new Refusal(409, 'clip_not_ready', {
        en: 'This clip has not been published.',
        ja: 'このクリップは公開されていません。',
      });
    }
    return presentOwnClip(ctx, onlyRow(await editClips(ctx, userId, [input.id], input)));
  }),
  edit: api.edit.handler(async ({ context: { ctx, userId }, input }) =>
    presentAll(ctx, await editClips(ctx, userId, input.ids, input)),
  ),
  correctCamera: api.correctCamera.handler(async ({ context: { ctx, userId }, input }) =>
    presentAll(ctx, await correctCamera(ctx, userId, input)),
  ),
};
