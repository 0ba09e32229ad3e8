import type { Feature } from '../feature.ts';
import { keptForTheBooks as onDelete, ledgerPart } from './ledger/index.ts';
import { mountWebhook } from './provider-events.ts';
import { reconcilePayments } from './reconcile.ts';
import { auditStrays, settleCommand } from './strays.ts';
import { providerCursor, providerEvents, strays } from './tables.ts';

export { reconcile, runPayouts } from './reconcile.ts';

export const paymentsFeature: Feature = {
  parts: [ledgerPart],
  mount: mountWebhook,
  jobs: [reconcilePayments],
  commands: [settleCommand],
  audits: [auditStrays],
  data: [
    { table: strays, onDelete },
    { table: providerEvents, onDelete },
    { table: providerCursor, onDelete },
  ],
};
