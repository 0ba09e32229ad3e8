import {
  clips,
  lockClip,
  receivedKey,
  repackagedKey,
  saveClip,
  unverified,
  type ClipRow,
} from '../clips/index.ts';
import type { Context } from '../context.ts';
import { queueProcessing } from './process.ts';

async function whatIsHeld({ storage }: Context, clip: ClipRow): Promise<Partial<ClipRow>> {
  const has = async (key: string | null): Promise<boolean> =>
    key !== null && (await storage.size(key)) !== null;
  const [original, repackaged] = [receivedKey(clip, 'original'), repackagedKey(clip.id)];
  // Some backups hold a file that was repackaged meanwhile only in its new form.
  const onlyRepackaged = !(await has(original)) && (await has(repackaged));
  if (onlyRepackaged) await storage.withFile(repackaged, (path) => storage.put(original, { path }));
  return {
    originalReceived: await has(original),
    ...(onlyRepackaged && { sha256: null }),
    ...(clip.copyReceived && !(await has(receivedKey(clip, 'copy'))) && { copyFailed: true }),
    ...(!(await has(clip.previewKey)) && { previewKey: null, thumbKey: null, stripKey: null }),
    fault: null,
  };
}

/**
 * A backup's rows are older than its files. Meanwhile an original may have arrived, whose filmer has since erased the
 * card, and its copy may have been cleared away. This sets the unverified clips by the files that are there.
 */
export async function mendRestoredUploads(ctx: Context): Promise<void> {
  for (const found of await ctx.db.select().from(clips).where(unverified)) {
    const changes = await whatIsHeld(ctx, found);
    await ctx.db.transaction(async (tx) => {
      const clip = await saveClip(ctx, tx, (await lockClip(tx, found.id)) ?? found, changes);
      if (clip.originalReceived && !found.originalReceived) await queueProcessing(ctx, tx, clip, 'original');
    });
  }
}
