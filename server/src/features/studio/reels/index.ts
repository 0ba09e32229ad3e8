import { arrayContains, eq } from 'drizzle-orm';
import { accountDeleted } from '../../accounts/index.ts';
import type { Audit } from '../../audit.ts';
import { clipRemoved } from '../../clips/index.ts';
import { on, type Feature } from '../../feature.ts';
import { renderReel } from './render.ts';
import { routes } from './routes.ts';
import { deleteReels, removeReelFiles, videoKey } from './store.ts';
import { reels } from './tables.ts';

const { id, cuts, style, state, createdAt } = reels;

const auditReels: Audit = async (ctx, report) => {
  for (const reel of await ctx.db.select({ id }).from(reels).where(eq(state, 'done'))) {
    if ((await ctx.storage.size(videoKey(reel.id))) === null) report(`Reel ${reel.id} has no file`);
  }
};

export const reelsPart: Feature = {
  routes: { reels: routes },
  jobs: [renderReel, removeReelFiles],
  listeners: [
    on(accountDeleted, async (ctx, tx, { userId }) => {
      await deleteReels(ctx, tx, eq(reels.userId, userId));
    }),
    on(clipRemoved, async (ctx, tx, { clipId }) => {
      await deleteReels(ctx, tx, arrayContains(reels.clipIds, [clipId]));
    }),
  ],
  audits: [auditReels],
  data: [
    {
      table: reels,
      owner: reels.userId,
      onDelete: 'delete',
      exported: { id, cuts, style, state, createdAt },
    },
  ],
};
