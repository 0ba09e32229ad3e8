import type { Feature } from '../feature.ts';
import { sweepDeletedAccount } from './delete-account.ts';
import { importPrintOrders } from './import-print-orders.ts';
import { routes } from './routes.ts';
import { printOrders } from './tables.ts';

const { reference, product, state, createdAt } = printOrders;

export const profileFeature: Feature = {
  routes,
  jobs: [sweepDeletedAccount],
  commands: [importPrintOrders],
  data: [
    {
      table: printOrders,
      owner: printOrders.userId,
      onDelete: 'delete',
      exported: { reference, product, state, createdAt },
    },
  ],
};
