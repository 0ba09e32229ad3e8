import type { Router } from '@koa/router';
import { clipProblems } from '@surf/core/clips';
import { Server, Upload } from '@tus/server';
import { eq } from 'drizzle-orm';
import { notFound, orNotFound, Refusal } from '../../platform/refusal.ts';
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

/** How many bytes the store holds. The upload is opened on first use, so no crash can leave a clip without one. */
export async function openUpload({ storage }: Context, clip: ClipRow, part: Part): Promise<number> {
  const { id, size } = uploadOf(clip, part);
  const find = (): Promise<Upload | null> => storage.uploads.getUpload(id).catch(ignoreMissingUpload);
  const upload = await find();
  if (upload) return upload.offset;
  // Creating an upload empties it, so two first requests take turns.
  const lock = storage.uploadLocker.newLock(id);
  await lock.lock(AbortSignal.timeout(LOCK_WAIT_MS), () => undefined);
  try {
    return ((await find()) ?? (await storage.uploads.create(new Upload({ id, size, offset: 0 })))).offset;
  } finally {
    await lock.unlock();
  }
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

  // GET stays out: tus would answer it with the master.
  router.register('/uploads/:id', ['HEAD', 'PATCH', 'OPTIONS'], async (http) => {
    http.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' });
    if (http.method !== 'OPTIONS') {
      ctx.links.check(http.url);
      const { clip, part } = await findUpload(ctx, String(http.params.id));
      if (clip.problem) throw new Refusal(410, clip.problem, clipProblems[clip.problem]);
      const finished = await isFinished(ctx, clip, part).catch((error: unknown) => {
        throw refusalFor(ctx, error);
      });
      if (finished) {
        const size = String(uploadOf(clip, part).size);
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
