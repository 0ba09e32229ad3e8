import type { Router, RouterContext } from '@koa/router';
import { clipProblems, ORIGINAL_DUE_HOURS } from '@surf/core/clips';
import { HOUR_MS } from '@surf/core/common';
import { Server, Upload } from '@tus/server';
import { eq } from 'drizzle-orm';
import { notFound, orNotFound, Refusal } from '../../platform/refusal.ts';
import { LINK_LIFETIME_MS } from '../../platform/signing.ts';
import {
  clips,
  ignoreMissingUpload,
  lockClip,
  receivedKey,
  saveClip,
  tidyClip,
  uploadOf,
  type ClipRow,
  type Part,
} from '../clips/index.ts';
import type { Context } from '../context.ts';
import { queueProcessing } from './process.ts';
import { skipHeldBytes } from './repeats.ts';

const LOCK_WAIT_MS = 30_000;

/** Whatever went wrong in storing, the device keeps its file and tries again. */
function refusalFor({ log }: Context, err: unknown): Refusal {
  if (err instanceof Refusal) return err;
  log.warn({ err }, 'upload failed');
  return new Refusal(503, 'storage_unavailable', {
    en: 'The upload could not be stored. Try again.',
    ja: 'アップロードを保存できませんでした。もう一度お試しください。',
  });
}

export const uploadUrl = (ctx: Context, clip: ClipRow, part: Part): string =>
  ctx.links.sign(`/uploads/${uploadOf(clip, part).id}`);

/** For a phone's own uploader, which may begin hours later and cannot ask for another. It lasts until the original is due. */
export function backgroundUploadUrl(ctx: Context, clip: ClipRow): string {
  const leftMs = clip.createdAt.getTime() + ORIGINAL_DUE_HOURS * HOUR_MS - ctx.clock.now().getTime();
  return ctx.links.sign(`/uploads/background/${clip.id}`, Math.max(leftMs, LINK_LIFETIME_MS));
}

async function withUploadLock<Result>(
  { storage }: Context,
  id: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const lock = storage.uploadLocker.newLock(id);
  await lock.lock(AbortSignal.timeout(LOCK_WAIT_MS), () => undefined);
  try {
    return await work();
  } finally {
    await lock.unlock();
  }
}

/** How many bytes the store holds. The upload is opened on first use, so no crash can leave a clip without one. */
export async function openUpload(ctx: Context, clip: ClipRow, part: Part): Promise<number> {
  const { uploads } = ctx.storage;
  const { id, size } = uploadOf(clip, part);
  const find = (): Promise<Upload | null> => uploads.getUpload(id).catch(ignoreMissingUpload);
  // Creating an upload empties it, so two first requests take turns.
  const create = async (): Promise<Upload> =>
    (await find()) ?? uploads.create(new Upload({ id, size, offset: 0 }));
  return ((await find()) ?? (await withUploadLock(ctx, id, create))).offset;
}

/** The bytes are durable before the row changes, and the job is queued with that change. Safe to repeat. */
export async function finishUpload(ctx: Context, uploaded: ClipRow, part: Part): Promise<void> {
  const { id, copyId } = uploaded;
  await ctx.storage.keepUpload(uploadOf(uploaded, part).id, receivedKey(uploaded, part));
  await ctx.db.transaction(async (tx) => {
    const clip = await lockClip(tx, id);
    const replaced = part === 'copy' && clip?.copyId !== copyId;
    if (!clip || clip.state === 'removed' || replaced || uploadOf(clip, part).received) {
      return ctx.queue.send(tx, tidyClip, { id, copyId });
    }
    await saveClip(ctx, tx, clip, part === 'copy' ? { copyReceived: true } : { originalReceived: true });
    await queueProcessing(ctx, tx, clip, part);
  });
}

async function findUpload(ctx: Context, uploadId: string): Promise<{ clip: ClipRow; part: Part }> {
  const [clipId = '', copyId] = uploadId.split('_');
  const clip = orNotFound((await ctx.db.select().from(clips).where(eq(clips.id, clipId)))[0]);
  if (copyId && copyId !== clip.copyId) throw notFound();
  return { clip, part: copyId ? 'copy' : 'original' };
}

/** Also finishes an upload whose last byte arrived just before a crash. */
async function isFinished(ctx: Context, clip: ClipRow, part: Part): Promise<boolean> {
  const { size, received } = uploadOf(clip, part);
  if (received) return true;
  if ((await openUpload(ctx, clip, part)) < size) return false;
  await finishUpload(ctx, clip, part);
  return true;
}

export function mountUploads(router: Router, ctx: Context): void {
  const tus = new Server({
    path: '/uploads',
    datastore: ctx.storage.uploads,
    locker: ctx.storage.uploadLocker,
    getFileIdFromRequest: (request) => new URL(request.url).pathname.split('/').at(-1),
    async onUploadFinish(_request, upload) {
      const { clip, part } = await findUpload(ctx, upload.id);
      if (!uploadOf(clip, part).received) await finishUpload(ctx, clip, part);
      return {};
    },
    onResponseError(_request, err) {
      if (!(err instanceof Error)) return undefined;
      const { status, message } = refusalFor(ctx, err);
      return { status_code: status, body: message };
    },
  });

  const refuse = (error: unknown): never => {
    throw refusalFor(ctx, error);
  };

  async function handle(http: RouterContext, background: boolean): Promise<void> {
    http.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' });
    const answer = (status: number, offset: number): void => {
      http.set({ 'Tus-Resumable': '1.0.0', 'Upload-Offset': String(offset), 'Cache-Control': 'no-store' });
      http.status = status;
    };
    if (http.method !== 'OPTIONS') {
      ctx.links.check(http.url);
      const { clip, part } = await findUpload(ctx, String(http.params.id));
      if (clip.problem) throw new Refusal(410, clip.problem, clipProblems[clip.problem]);
      const { id, size } = uploadOf(clip, part);
      if (await isFinished(ctx, clip, part).catch(refuse)) {
        http.set('Upload-Length', String(size));
        return answer(http.method === 'HEAD' ? 200 : background ? 204 : 409, size);
      }
      if (background && http.method === 'PATCH') {
        // The lock first ends the connection that was cut, which may still be writing.
        const held = await withUploadLock(ctx, id, () => ctx.storage.uploads.getUpload(id)).catch(refuse);
        if ((await skipHeldBytes(http.req, held.offset)) === 'nothing new') return answer(204, held.offset);
      }
    }
    http.respond = false;
    await tus.handle(http.req, http.res);
  }

  // GET stays out: tus would answer it with the master.
  router.register('/uploads/:id', ['HEAD', 'PATCH', 'OPTIONS'], (http) => handle(http, false));
  router.register('/uploads/background/:id', ['HEAD', 'PATCH'], (http) => handle(http, true));
}
