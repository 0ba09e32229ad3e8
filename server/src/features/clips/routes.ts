import { implement } from '@orpc/server';
import { clipsContract } from '@surf/core/clips';
import { and, eq } from 'drizzle-orm';
import { newestRows } from '../../platform/newest-rows.ts';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { ownClips } from './own-clips.ts';
import { presentOwnClip } from './present.ts';
import { clips, notCancelled, type ClipRow } from './tables.ts';

const api = implement(clipsContract).$context<RequestContext>().use(signedIn);

const ownClip = async (ctx: Context, filmerId: string, clipId: string): Promise<ClipRow> =>
  orNotFound((await ownClips(ctx, filmerId, eq(clips.id, clipId)))[0]);

export const routes = {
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
};
