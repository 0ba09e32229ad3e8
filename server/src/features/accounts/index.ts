import type { Feature } from '../feature.ts';
import { sweepDeletedAccount } from './delete-account.ts';
import { importPrintOrders } from './print-orders/import.ts';
import { printOrders } from './print-orders/tables.ts';
import { routes as profileRoutes } from './profile-routes.ts';
import { routes } from './routes.ts';
import { handles, users } from './tables.ts';

export * from './accounts.ts';
export { holderOf } from './handles.ts';
export * from './tables.ts';

const { displayName, handle, email, isFilmer, locale, artTries, mailAboutClips, windUnit, createdAt } = users;
const { reference, product, state } = printOrders;

export const accountsFeature: Feature = {
  routes: { accounts: routes, profile: profileRoutes },
  jobs: [sweepDeletedAccount],
  commands: [importPrintOrders],
  data: [
    {
      table: users,
      owner: users.id,
      onDelete: { keep: 'Emptied rather than deleted, because sales refer to it' },
      exported: {
        displayName,
        handle,
        email,
        isFilmer,
        locale,
        artTries,
        mailAboutClips,
        windUnit,
        createdAt,
      },
    },
    {
      table: handles,
      owner: handles.userId,
      onDelete: { keep: 'Only a hash stays, so that printed cards never lead to a stranger' },
      exported: { handle: handles.handle },
    },
    {
      table: printOrders,
      owner: printOrders.userId,
      onDelete: 'delete',
      exported: { reference, product, state, createdAt: printOrders.createdAt },
    },
  ],
};
