import type { Feature } from '../../feature.ts';
import { mountAppLinks } from './app-links.ts';
import { mountSharedPages } from './pages.ts';
import { routes } from './routes.ts';
import { linkedClips, shareLinks } from './tables.ts';

export { renderCard } from './card.ts';
export { listedLinks, listUnlessShared } from './links.ts';
export { qrCode } from './qr.ts';

const { outingId, enabled, listed } = shareLinks;

export const sharingPart: Feature = {
  routes: { sharing: routes },
  mount(router, ctx) {
    mountSharedPages(router, ctx);
    mountAppLinks(router, ctx.settings);
  },
  data: [
    {
      table: shareLinks,
      owner: shareLinks.filmerId,
      onDelete: 'delete',
      exported: { outingId, enabled, listed },
    },
    { table: linkedClips, onDelete: { keep: 'A row goes with its link' } },
  ],
};
