import type { Router } from '@koa/router';
import { Server } from '@tus/server';
import { and, eq } from 'drizzle-orm';
import { orNotFound } from '../../platform/refusal.ts';
import type { Context } from '../context.ts';
import { processClip } from './process.ts';
import { clips } from './tables.ts';

export const uploadUrl = (ctx: Context, clipId: string): string => ctx.links.sign(`/uploads/${clipId}`);

export const masterKeyOf = (clipId: string): string => `clips/${clipId}/master.mp4`;

/** The bytes are on disk before the state changes, and the job is queued with that change. */
export async function finishUpload(ctx: Context, clipId: string): Promise<void> {
  await ctx.storage.keepUpload(clipId, masterKeyOf(clipId));
  await ctx.db.transaction(async (tx) => {
    const changed = await tx
      .update(clips)
      .set({ state: 'processing' })
      .where(and(eq(clips.id, clipId), eq(clips.state, 'uploading')))
      .returning({ id: clips.id });
    if (changed.length > 0) await ctx.queue.send(tx, processClip, { clipId, masterKey: masterKeyOf(clipId) });
  });
  await ctx.storage.uploads.remove(clipId);
}

export function mountUploads(router: Router, ctx: Context): void {
  const tus = new Server({
    path: '/uploads',
    datastore: ctx.storage.uploads,
    getFileIdFromRequest: (request) => new URL(request.url).pathname.split('/').at(-1),
    async onUploadFinish(_request, upload) {
      await finishUpload(ctx, upload.id);
      return {};
    },
  });

  // GET stays out: tus would answer it with the master.
  router.register('/uploads/:id', ['HEAD', 'PATCH', 'OPTIONS'], async (http) => {
    http.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' });
    if (http.method !== 'OPTIONS') {
      ctx.links.check(http.url);
      const clip = orNotFound(
        (
          await ctx.db
            .select()
            .from(clips)
            .where(eq(clips.id, String(http.params.id)))
        )[0],
      );
      // A crash after the last byte leaves a whole upload that nobody has finished.
      const unfinished = clip.state === 'uploading';
      if (!unfinished || (await ctx.storage.uploads.getUpload(clip.id)).offset === clip.sizeBytes) {
        if (unfinished) await finishUpload(ctx, clip.id);
        const size = String(clip.sizeBytes);
        http.set({
          'Tus-Resumable': '1.0.0',
          'Upload-Offset': size,
          'Upload-Length': size,
          'Cache-Control': 'no-store',
        });
        http.status = http.method === 'HEAD' ? 200 : 409;
        return;
      }
    }
    http.respond = false;
    await tus.handle(http.req, http.res);
  });
}
