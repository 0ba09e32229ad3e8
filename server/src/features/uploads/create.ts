import {
  clipProblems,
  MAX_UNFINISHED_BYTES,
  MAX_UNFINISHED_CLIPS,
  sizeProblem,
  type NewClip,
  type NewCopy,
} from '@surf/core/clips';
import { kindOfName } from '@surf/core/uploads';
import { and, count, eq, sum } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/index.ts';
import { idTaken, orNotFound, Refusal } from '../../platform/refusal.ts';
import { inTurn, users } from '../accounts/index.ts';
import {
  awaitsOriginal,
  clips,
  discardUpload,
  insertClip,
  lockClip,
  saveClip,
  uploadOf,
  type ClipRow,
} from '../clips/index.ts';
import type { Context } from '../context.ts';
import { placeNewClip } from '../outings/index.ts';
import { getSpot } from '../spots/index.ts';

async function checkRoom(tx: Db, filmerId: string, sizeBytes: number): Promise<void> {
  const unfinished = onlyRow(
    await tx
      .select({ clips: count(), bytes: sum(clips.sizeBytes).mapWith(Number) })
      .from(clips)
      .where(and(eq(clips.filmerId, filmerId), awaitsOriginal)),
  );
  if (unfinished.clips < MAX_UNFINISHED_CLIPS && unfinished.bytes + sizeBytes <= MAX_UNFINISHED_BYTES) return;
  throw new Refusal(429, 'too_many_uploads', {
    en: 'Too many of your uploads are unfinished. Finish or cancel some first.',
    ja: '未完了のアップロードが多すぎます。完了させるか、取り消してください。',
  });
}

function refuseProxy(fileName: string): void {
  if (kindOfName(fileName.replace(/.*[/\\]/, '')) !== 'proxy') return;
  throw new Refusal(422, 'proxy_file', {
    en: 'By its name, this is a camera’s small proxy of another clip. Send the full-size file instead.',
    ja: 'このファイルは、名前からするとカメラが作った確認用の小さな動画（プロキシ）です。元の動画を送ってください。',
  });
}

async function findKnown(
  tx: Db,
  filmerId: string,
  { id, fingerprint }: NewClip,
): Promise<ClipRow | undefined> {
  const [sameId] = await tx.select().from(clips).where(eq(clips.id, id));
  if (sameId && sameId.filmerId !== filmerId) throw idTaken();
  if (sameId || !fingerprint) return sameId;
  const sameFile = and(eq(clips.filmerId, filmerId), eq(clips.fingerprint, fingerprint));
  return (await tx.select().from(clips).where(sameFile))[0];
}

/** Registers a clip. The same id, or the same file, gives the same clip. */
export async function createClip(ctx: Context, filmerId: string, input: NewClip): Promise<ClipRow> {
  const problem = sizeProblem(input.sizeBytes);
  if (problem) throw new Refusal(422, problem, clipProblems[problem]);
  await getSpot(ctx.db, input.spotId);
  const recordedStart = new Date(input.recordedStart);

  const clip = await inTurn(ctx, filmerId, async (tx, filmer) => {
    const known = await findKnown(tx, filmerId, input);
    if (known) return known;
    refuseProxy(input.fileName);
    await checkRoom(tx, filmerId, input.sizeBytes);
    if (!filmer.isFilmer) await tx.update(users).set({ isFilmer: true }).where(eq(users.id, filmerId));
    const place = await placeNewClip(ctx, tx, filmerId, input);
    const created = await insertClip(ctx, tx, { ...input, ...place, filmerId, recordedStart });
    if (!created) throw idTaken();
    return created;
  });
  const lateChecksum = clip.originalReceived || clip.sha256 === input.sha256 ? undefined : input.sha256;
  return lateChecksum ? setChecksum(ctx, filmerId, clip.id, lateChecksum) : clip;
}

async function lockOwnClip(tx: Db, filmerId: string, clipId: string): Promise<ClipRow> {
  const clip = await lockClip(tx, clipId);
  return orNotFound(clip?.filmerId === filmerId ? clip : null);
}

export const setChecksum = (
  ctx: Context,
  filmerId: string,
  clipId: string,
  sha256: string,
): Promise<ClipRow> =>
  ctx.db.transaction(async (tx) => {
    const clip = await lockOwnClip(tx, filmerId, clipId);
    if (clip.sha256 === sha256 || clip.state === 'removed') return clip;
    if (!clip.originalReceived) return saveClip(ctx, tx, clip, { sha256 });
    throw new Refusal(409, 'checksum_too_late', {
      en: 'The original has already arrived, so its checksum cannot be changed.',
      ja: 'オリジナルはすでに届いているため、チェックサムは変更できません。',
    });
  });

/** Prepares for a clip's small copy. Null when one would no longer help. */
export async function startCopy(ctx: Context, filmerId: string, copy: NewCopy): Promise<ClipRow | null> {
  const { before, after } = await ctx.db.transaction(async (tx) => {
    const clip = await lockOwnClip(tx, filmerId, copy.id);
    if (clip.state === 'removed' || clip.copyReceived || clip.originalReceived)
      return { before: clip, after: null };
    if (clip.copyId === copy.copyId) return { before: clip, after: clip };
    const changes = { ...copy.original, copyId: copy.copyId, copyBytes: copy.sizeBytes };
    return { before: clip, after: await saveClip(ctx, tx, clip, changes) };
  });
  if (after && before.copyId && before.copyId !== after.copyId) {
    await discardUpload(ctx, uploadOf(before, 'copy').id);
  }
  return after;
}
