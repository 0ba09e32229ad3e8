import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { clips, type ClipRow } from './tables.ts';

/** The two files that a filmer sends. */
export type Part = 'original' | 'copy';

type ClipIds = Pick<ClipRow, 'id' | 'copyId'>;

const uploadIdOf = (clip: ClipIds, part: Part): string =>
  part === 'copy' ? `${clip.id}_${clip.copyId}` : clip.id;

/** Previews from the copy have a folder of their own, so a late job cannot overwrite one made from the original. */
export const previewFolder = (clipId: string, from: Part): string =>
  from === 'copy' ? `clips/${clipId}/from-copy/` : `clips/${clipId}/`;

export const closeUpFolder = (clipId: string, from: Part): string => `clips/${clipId}/close-up/${from}/`;

const copiesFolder = (clipId: string): string => `clips/${clipId}/copies/`;

/** Each copy has its own key, so the one that is checked is the one that was previewed. */
export const receivedKey = (clip: ClipIds, part: Part): string =>
  part === 'copy' ? `${copiesFolder(clip.id)}${clip.copyId}.mp4` : `clips/${clip.id}/master.mp4`;

export const repackagedKey = (clipId: string): string => `clips/${clipId}/master-repackaged.mp4`;

/** Whether the server holds the file that the filmer sent, and may give it back. */
export const holdsOriginal = (clip: ClipRow): boolean =>
  clip.state === 'removed' ? clip.keptUntil !== null : clip.originalReceived || clip.masterKey !== null;

export const uploadOf = (clip: ClipRow, part: Part): { id: string; size: number; received: boolean } => ({
  id: uploadIdOf(clip, part),
  size: part === 'copy' ? (clip.copyBytes ?? 0) : clip.sizeBytes,
  received: clip.originalReceived || (part === 'copy' && clip.copyReceived),
});

/** For an upload that they do not hold, tus's stores throw a plain object with a status. */
export function ignoreMissingUpload(error: unknown): null {
  const { status_code: status } = error as { status_code?: number };
  if (status === 404 || status === 410) return null;
  throw error;
}

export async function discardUpload({ storage }: Context, uploadId: string): Promise<void> {
  await storage.uploads.remove(uploadId).catch(ignoreMissingUpload);
}

/** Deletes whatever a verified, removed or deleted clip no longer refers to. The filmer's own file goes last of all. */
export const tidyClip: Job<ClipIds> = {
  name: 'clips.tidy',
  retries: 'forever',
  async run(ctx, ids) {
    const { id } = ids;
    const [clip] = await ctx.db.select().from(clips).where(eq(clips.id, id));
    if (clip && clip.state !== 'removed' && !clip.masterKey) return;
    await discardUpload(ctx, uploadIdOf(ids, 'original'));
    if (ids.copyId) await discardUpload(ctx, uploadIdOf(ids, 'copy'));
    if (!clip || !holdsOriginal(clip)) return ctx.storage.remove(`clips/${id}/`);
    const inUse = [clip.previewKey, clip.closeUp?.folder];
    for (const folder of [copiesFolder(id), previewFolder(id, 'copy'), closeUpFolder(id, 'copy')]) {
      if (!inUse.some((used) => used?.startsWith(folder))) await ctx.storage.remove(folder);
    }
  },
};
