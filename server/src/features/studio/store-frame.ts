import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { withUntrustedImage, type ImageLimits } from '../../platform/images.ts';
import { idTaken } from '../../platform/refusal.ts';
import { inTurn } from '../accounts/index.ts';
import type { Context } from '../context.ts';
import type { Job } from '../feature.ts';
import { savedFrames, type SavedFrameRow } from './tables.ts';

/** An 8K frame is 33 megapixels. */
export const FRAME_LIMITS: ImageLimits = { megabytes: 40, megapixels: 40 };

const THUMB_SIDE = 720;

const imageKey = (id: string): string => `frames/${id}.jpg`;
export const thumbKey = (id: string): string => `frames/${id}.thumb.jpg`;

const ownerOf = async (db: Db, id: string): Promise<string | undefined> =>
  (await db.select({ userId: savedFrames.userId }).from(savedFrames).where(eq(savedFrames.id, id)))[0]
    ?.userId;

/** Removes the files of frames that have no row. */
export const removeFrameFiles: Job<{ ids: string[] }> = {
  name: 'remove-frame-files',
  async run(ctx, { ids }) {
    for (const id of ids) {
      if (await ownerOf(ctx.db, id)) continue;
      await Promise.all([imageKey(id), thumbKey(id)].map((key) => ctx.storage.remove(key)));
    }
  },
};

export async function deleteFrames(ctx: Context, tx: Db, which: SQL | undefined): Promise<number> {
  const deleted = await tx.delete(savedFrames).where(which).returning({ id: savedFrames.id });
  if (deleted.length > 0) await ctx.queue.send(tx, removeFrameFiles, { ids: deleted.map(({ id }) => id) });
  return deleted.length;
}

type Details = Pick<
  SavedFrameRow,
  'id' | 'userId' | 'clipId' | 'frameMs' | 'look' | 'artStyle' | 'lettered'
> &
  Partial<Pick<SavedFrameRow, 'crop' | 'lettering'>>;

/**
 * Writes the picture and its thumbnail, then the row. Call it outside a transaction: `alongside` runs in
 * the row's own, and if it throws nothing is kept. Repeating it for a stored frame does nothing.
 */
export async function storeFrame(
  ctx: Context,
  frame: Details,
  picture: Buffer,
  alongside?: (tx: Db) => Promise<void>,
): Promise<void> {
  const owner = await ownerOf(ctx.db, frame.id);
  if (owner === frame.userId) return;
  if (owner) throw idTaken();
  const { jpeg, thumb, ...size } = await withUntrustedImage(
    picture,
    FRAME_LIMITS,
    async (image, { width, height, format }) => ({
      width,
      height,
      jpeg: format === 'jpeg' ? picture : await image.clone().jpeg({ quality: 95 }).toBuffer(),
      thumb: await image
        .resize(THUMB_SIDE, THUMB_SIDE, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 82 })
        .toBuffer(),
    }),
  );
  try {
    await Promise.all([
      ctx.storage.put(imageKey(frame.id), jpeg),
      ctx.storage.put(thumbKey(frame.id), thumb),
    ]);
    await inTurn(ctx, frame.userId, async (tx) => {
      const added = await tx
        .insert(savedFrames)
        .values({ ...frame, ...size, imageKey: imageKey(frame.id), createdAt: ctx.clock.now() })
        .onConflictDoNothing()
        .returning({ id: savedFrames.id });
      if (added.length > 0) await alongside?.(tx);
    });
  } catch (error) {
    // The delay leaves time for a retry to store the frame after all.
    await ctx.queue.send(ctx.db, removeFrameFiles, { ids: [frame.id] }, { delayS: 600 });
    throw error;
  }
}
