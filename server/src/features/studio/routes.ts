import { implement } from '@orpc/server';
import { studioContract } from '@surf/core/studio';
import { and, eq } from 'drizzle-orm';
import { notFound } from '../../platform/refusal.ts';
import { getBoughtClip } from '../purchases/index.ts';
import { signedIn, type RequestContext } from '../request.ts';
import { frameTimesMs, playbackLink } from './clip-frames.ts';
import { getFrame, listFrames } from './gallery.ts';
import { deleteFrames } from './store-frame.ts';
import { savedFrames } from './tables.ts';
import { decodeLink, uploadLink } from './transfer.ts';

const api = implement(studioContract).$context<RequestContext>().use(signedIn);

export const routes = api.router({
  frameTimes: api.frameTimes.handler(async ({ context: { ctx, userId }, input }) => ({
    timesMs: await frameTimesMs(ctx, await getBoughtClip(ctx.db, userId, input.id)),
  })),
  frameLink: api.frameLink.handler(async ({ context: { ctx, userId }, input }) => {
    await getBoughtClip(ctx.db, userId, input.id);
    return { url: decodeLink(ctx, { ...input, userId }) };
  }),
  playback: api.playback.handler(async ({ context: { ctx, userId }, input }) =>
    playbackLink(ctx, await getBoughtClip(ctx.db, userId, input.id), userId),
  ),
  save: api.save.handler(async ({ context: { ctx, userId }, input }) => {
    await getBoughtClip(ctx.db, userId, input.clipId);
    return { uploadUrl: uploadLink(ctx, userId, input) };
  }),
  list: api.list.handler(({ context: { ctx, userId }, input }) => listFrames(ctx, userId, input)),
  get: api.get.handler(({ context: { ctx, userId }, input }) => getFrame(ctx, userId, input.id)),
  remove: api.remove.handler(async ({ context: { ctx, userId }, input }) => {
    const own = and(eq(savedFrames.id, input.id), eq(savedFrames.userId, userId));
    if ((await ctx.db.transaction((tx) => deleteFrames(ctx, tx, own))) === 0) throw notFound();
    return { ok: true };
  }),
});
