import type { Feature } from '../feature.ts';
import { auditTries } from './audit.ts';
import { cleanupsPart } from './cleanups/index.ts';
import { drawArt } from './draw.ts';
import { routes } from './routes.ts';
import { mountAppleNotifications, readGoogleRefunds } from './store-news.ts';
import { artGenerations as generations, artPacks as packs, artTryLedger as ledger } from './tables.ts';

const onDelete = { keep: 'Records of prepaid tries, which refer only to the emptied account' };

export const artFeature: Feature = {
  routes: { art: routes },
  parts: [cleanupsPart],
  mount: mountAppleNotifications,
  jobs: [drawArt, readGoogleRefunds],
  audits: [auditTries],
  data: [
    {
      table: generations,
      owner: generations.userId,
      onDelete: 'delete',
      exported: {
        clipId: generations.clipId,
        style: generations.style,
        state: generations.state,
        createdAt: generations.createdAt,
      },
    },
    {
      table: ledger,
      owner: ledger.userId,
      onDelete,
      exported: { delta: ledger.delta, reason: ledger.reason, createdAt: ledger.createdAt },
    },
    {
      table: packs,
      owner: packs.userId,
      onDelete,
      exported: {
        store: packs.store,
        tries: packs.tries,
        refunded: packs.refunded,
        createdAt: packs.createdAt,
      },
    },
  ],
};
