import { standInTables } from '../../services/payments/index.ts';
import type { Feature } from '../feature.ts';
import { keptForTheBooks as onDelete } from '../payments/ledger/index.ts';
import { auditMasters, auditPurchases } from './audit.ts';
import { mountBoughtFiles } from './bought-files.ts';
import { mountCovers } from './pictures.ts';
import { mailReceipt } from './receipt-mail.ts';
import { mountReceipts } from './receipt-page.ts';
import { mountReturn } from './return-url.ts';
import { routes } from './routes.ts';
import { settleLater } from './settle.ts';
import { checkouts, disputes, filmerTerms, purchases } from './tables.ts';

export * from './access.ts';
export { listBoughtClips } from './bought-clips.ts';
export { boughtLink } from './bought-files.ts';
export { hasOpenDispute } from './end-purchases.ts';
export { shareTakenBack } from './events.ts';
export { recordFirstSale } from './first-sale.ts';
export { coverUrl, thumbUrl } from './pictures.ts';
export { rebuildCheckout, refundLostCheckout, type Obstacle } from './rebuild.ts';
export { refundPurchases, takeDownClip } from './refund.ts';
export { returnUrl } from './return-url.ts';
export { clipsSold } from './sell.ts';
export { expireCheckouts, refreshCheckout, settleCheckout } from './settle.ts';
export { checkouts, disputes, filmerTerms, purchases, type PurchaseRow } from './tables.ts';

const { clipId, amountJpy, state, paidAt } = purchases;
const { firstSaleAt, earlyRateUntil, sessionPrice } = filmerTerms;

export const purchasesFeature: Feature = {
  routes: { purchases: routes },
  mount(router, ctx) {
    mountBoughtFiles(router, ctx);
    mountCovers(router, ctx);
    mountReceipts(router, ctx);
    mountReturn(router);
  },
  jobs: [settleLater, mailReceipt],
  audits: [auditPurchases, auditMasters],
  data: [
    { table: purchases, owner: purchases.buyerId, onDelete, exported: { clipId, amountJpy, state, paidAt } },
    { table: checkouts, owner: checkouts.buyerId, onDelete },
    { table: disputes, onDelete },
    {
      table: filmerTerms,
      owner: filmerTerms.filmerId,
      onDelete,
      exported: { firstSaleAt, earlyRateUntil, sessionPrice },
    },
    ...Object.values(standInTables).map((table) => ({
      table,
      onDelete: { keep: 'The test provider’s own books, which refer only to the emptied account' },
    })),
  ],
};
