import type { Feature } from '../feature.ts';
import { keptForTheBooks as onDelete, ledgerPart } from './ledger/index.ts';
import { mountWebhook } from './provider-events.ts';
import { reconcilePayments } from './reconcile.ts';
import { providerCursor, providerEvents } from './tables.ts';

export { reconcile } from './reconcile.ts';

export const paymentsFeature: Feature = {
  parts: [ledgerPart],
  mount: mountWebhook,
  jobs: [reconcilePayments],
  data: [
    { table: providerEvents, onDelete },
    { table: providerCursor, onDelete },
  ],
};
