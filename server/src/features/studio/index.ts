import { eq } from 'drizzle-orm';
import { accountDeleted } from '../accounts/index.ts';
import type { Audit } from '../audit.ts';
import { clipRemoved } from '../clips/index.ts';
import { on, type Feature } from '../feature.ts';
import { goodsPart } from './goods/index.ts';
import { reelsPart } from './reels/index.ts';
import { routes } from './routes.ts';
import { deleteFrames, removeFrameFiles } from './store-frame.ts';
import { clipTimelines, savedFrames } from './tables.ts';
import { mountTransfers } from './transfer.ts';

export { frameImage, frameTimesMs } from './clip-frames.ts';
export { storeFrame } from './store-frame.ts';
export { savedFrames } from './tables.ts';

const { id, clipId, frameMs, look, crop, artStyle, lettered, imageKey, createdAt } = savedFrames;

const auditFrames: Audit = async (ctx, report) => {
  for (const frame of await ctx.db.select({ id, imageKey }).from(savedFrames)) {
    if ((await ctx.storage.size(frame.imageKey)) === null) report(`Saved frame ${frame.id} has no file`);
  }
};

export const studioFeature: Feature = {
  routes: { studio: routes },
  parts: [goodsPart, reelsPart],
  mount: mountTransfers,
  jobs: [removeFrameFiles],
  listeners: [
    on(accountDeleted, async (ctx, tx, { userId }) => {
      await deleteFrames(ctx, tx, eq(savedFrames.userId, userId));
    }),
    on(clipRemoved, async (ctx, tx, removed) => {
      await deleteFrames(ctx, tx, eq(savedFrames.clipId, removed.clipId));
      await tx.delete(clipTimelines).where(eq(clipTimelines.clipId, removed.clipId));
    }),
  ],
  audits: [auditFrames],
  data: [
    {
      table: savedFrames,
      owner: savedFrames.userId,
      onDelete: 'delete',
      exported: { id, clipId, frameMs, look, crop, artStyle, lettered, createdAt },
    },
    { table: clipTimelines, onDelete: { keep: 'Names nobody' } },
  ],
};
