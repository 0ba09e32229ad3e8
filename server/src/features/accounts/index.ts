import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { users } from './tables.ts';

export * from './accounts.ts';
export * from './tables.ts';

const { displayName, email, isFilmer, locale, artTries, mailAboutClips, createdAt } = users;

export const accountsFeature: Feature = {
  routes,
  data: [
    {
      table: users,
      owner: users.id,
      onDelete: { keep: 'Emptied rather than deleted, because sales refer to it' },
      exported: { displayName, email, isFilmer, locale, artTries, mailAboutClips, createdAt },
    },
  ],
};
