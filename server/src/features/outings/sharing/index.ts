import type { Feature } from '../../feature.ts';
import { mountAppLinks } from './app-links.ts';
import { mountSharedPages } from './pages.ts';
import { routes } from './routes.ts';
import { linkedClips, shareLinks } from './tables.ts';

const { outingId, enabled } = shareLinks;

export const sharingPart: Feature = {
  routes: { sharing: routes },
  mount(router, ctx) {
    mountSharedPages(router, ctx);
    mountAppLinks(router, ctx.settings);
  },
  data: [
    { table: shareLinks, owner: shareLinks.filmerId, onDelete: 'delete', exported: { outingId, enabled } },
    { table: linkedClips, onDelete: { keep: 'A row goes with its link' } },
  ],
};
