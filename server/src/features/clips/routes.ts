import { implement } from '@orpc/server';
import { clipsContract, type OwnClip } from '@surf/core/clips';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { newestRows } from '../../platform/newest-rows.ts';
import { orNotFound, Refusal } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { createClip, setChecksum, startCopy } from './create.ts';
import { cancelClips, editClips, isListable } from './edit.ts';
import { presentOwnClip } from './present.ts';
import { clips, notCancelled, type ClipRow } from './tables.ts';
import { uploadUrl } from './upload.ts';

const api = implement(clipsContract).$context<RequestContext>().use(signedIn);

const ownClips = (ctx: Context, filmerId: string, which: SQL): Promise<ClipRow[]> =>
  ctx.db
    .select()
    .from(clips)
    .where(and(eq(clips.filmerId, filmerId), which));

const ownClip = async (ctx: Context, filmerId: string, clipId: string): Promise<ClipRow> =>
  orNotFound((await ownClips(ctx, filmerId, eq(clips.id, clipId)))[0]);

const presentAll = async (ctx: Context, rows: ClipRow[]): Promise<{ items: OwnClip[] }> => ({
  items: await Promise.all(rows.map((clip) => presentOwnClip(ctx, clip))),
});

export const routes = api.router({
  create: api.create.handler(async ({ context: { ctx, userId }, input }) => {
    const clip = await createClip(ctx, userId, input);
    return { ...(await presentOwnClip(ctx, clip)), uploadUrl: uploadUrl(ctx, clip, 'original') };
  }),
  startCopy: api.startCopy.handler(async ({ context: { ctx, userId }, input }) => {
    const clip = await startCopy(ctx, userId, input);
    return { uploadUrl: clip && uploadUrl(ctx, clip, 'copy') };
  }),
  setChecksum: api.setChecksum.handler(async ({ context: { ctx, userId }, input }) =>
    presentOwnClip(ctx, await setChecksum(ctx, userId, input.id, input.sha256)),
  ),
  get: api.get.handler(async ({ context: { ctx, userId }, input }) =>
    presentOwnClip(ctx, await ownClip(ctx, userId, input.id)),
  ),
  list: api.list.handler(({ context: { ctx, userId }, input }) =>
    newestRows(
      ctx.db,
      { from: clips, by: 'recordedStart', where: and(eq(clips.filmerId, userId), notCancelled) },
      input,
      (clip) => presentOwnClip(ctx, clip),
    ),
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
  update: api.update.handler(async ({ context: { ctx, userId }, input }) => {
    if (input.state && !isListable(await ownClip(ctx, userId, input.id))) {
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
  cancel: api.cancel.handler(async ({ context: { ctx, userId }, input }) =>
    presentAll(ctx, await cancelClips(ctx, userId, input.ids)),
  ),
});
