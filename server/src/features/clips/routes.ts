import { implement } from '@orpc/server';
import { clipsContract } from '@surf/core/clips';
import { and, eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/database/index.ts';
import { newestFirst } from '../../platform/paging.ts';
import { orNotFound, Refusal } from '../../platform/refusal.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { createClip } from './create.ts';
import { presentOwnClip } from './present.ts';
import { clips } from './tables.ts';
import { uploadUrl } from './upload.ts';

const api = implement(clipsContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  create: api.create.handler(async ({ context: { ctx, userId }, input }) => {
    const clip = await createClip(ctx, userId, input);
    return { ...(await presentOwnClip(ctx, clip)), uploadUrl: uploadUrl(ctx, clip.id) };
  }),
  get: api.get.handler(async ({ context: { ctx, userId }, input }) => {
    const [clip] = await ctx.db
      .select()
      .from(clips)
      .where(and(eq(clips.id, input.id), eq(clips.filmerId, userId)));
    return presentOwnClip(ctx, orNotFound(clip));
  }),
  list: api.list.handler(async ({ context: { ctx, userId }, input }) => {
    const paging = newestFirst(clips.recordedStart, clips.id, input);
    const rows = await ctx.db
      .select()
      .from(clips)
      .where(and(eq(clips.filmerId, userId), paging.where))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(
      rows,
      (clip) => [clip.recordedStart, clip.id],
      (clip) => presentOwnClip(ctx, clip),
    );
  }),
  update: api.update.handler(({ context: { ctx, userId }, input }) =>
    ctx.db.transaction(async (tx) => {
      const mine = and(eq(clips.id, input.id), eq(clips.filmerId, userId));
      const clip = orNotFound((await tx.select().from(clips).where(mine).for('update'))[0]);
      if (input.state && clip.state !== 'published' && clip.state !== 'withdrawn') {
        throw new Refusal(409, 'clip_not_ready', {
          en: 'This clip has not been published.',
          ja: 'このクリップは公開されていません。',
        });
      }
      return presentOwnClip(ctx, onlyRow(await tx.update(clips).set(input).where(mine).returning()));
    }),
  ),
});
