import { eq } from 'drizzle-orm';
import { accountDeleted } from '../accounts/index.ts';
import { on, type Feature } from '../feature.ts';
import { reviewCommands } from './review.ts';
import { routes } from './routes.ts';
import { blocks, reports } from './tables.ts';

export { blockedBy, hasBlocked, visibleTo } from './visible.ts';

const forgetAccount = on(accountDeleted, async (_ctx, tx, { userId }) => {
  await tx.update(reports).set({ note: '' }).where(eq(reports.reporterId, userId));
  await tx.delete(blocks).where(eq(blocks.filmerId, userId));
});

const { clipId, reason, note, state, createdAt } = reports;

export const safetyFeature: Feature = {
  routes: { safety: routes },
  commands: reviewCommands,
  listeners: [forgetAccount],
  data: [
    {
      table: reports,
      owner: reports.reporterId,
      onDelete: { keep: 'A request to remove a clip still stands; the note is emptied' },
      exported: { clipId, reason, note, state, createdAt },
    },
    {
      table: blocks,
      owner: blocks.userId,
      onDelete: 'delete',
      exported: { filmerId: blocks.filmerId, createdAt: blocks.createdAt },
    },
  ],
};
