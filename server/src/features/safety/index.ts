import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { blocks, reports } from './tables.ts';

export { visibleTo } from './visible.ts';

const { clipId, reason, note, state, createdAt } = reports;

export const safetyFeature: Feature = {
  routes,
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
