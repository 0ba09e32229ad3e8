import type { Feature } from '../feature.ts';
import { mountSharedPages } from './pages.ts';
import { routes } from './routes.ts';
import { shareLinks } from './tables.ts';

const { outingId, enabled } = shareLinks;

export const sharingFeature: Feature = {
  routes,
  mount: mountSharedPages,
  data: [
    { table: shareLinks, owner: shareLinks.filmerId, onDelete: 'delete', exported: { outingId, enabled } },
  ],
};
