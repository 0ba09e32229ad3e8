import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { mountWebhook } from './settle.ts';
import { checkouts, filmerTerms, purchases } from './tables.ts';

export * from './access.ts';
export { purchases } from './tables.ts';

const { clipId, amountJpy, state, paidAt } = purchases;
const onDelete = { keep: 'Sales records, which refer only to the emptied account' };

export const purchasesFeature: Feature = {
  routes,
  mount: mountWebhook,
  data: [
    { table: purchases, owner: purchases.buyerId, onDelete, exported: { clipId, amountJpy, state, paidAt } },
    { table: checkouts, owner: checkouts.buyerId, onDelete },
    { table: filmerTerms, owner: filmerTerms.filmerId, onDelete },
  ],
};
