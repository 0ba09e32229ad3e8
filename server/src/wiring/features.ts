import type { contract } from '@surf/core/contract';
import type { Feature } from '../features/feature.ts';
import { accountsFeature } from '../features/accounts/index.ts';
import { alertsFeature } from '../features/alerts/index.ts';
import { artFeature } from '../features/art/index.ts';
import { authFeature } from '../features/auth/index.ts';
import { cleanupFeature } from '../features/cleanup/index.ts';
import { clipsFeature } from '../features/clips/index.ts';
import { demoFeature } from '../features/demo/index.ts';
import { earningsFeature } from '../features/earnings/index.ts';
import { forecastsFeature } from '../features/forecasts/index.ts';
import { goodsFeature } from '../features/goods/index.ts';
import { ledgerFeature } from '../features/ledger/index.ts';
import { legalFeature } from '../features/legal/index.ts';
import { logFeature } from '../features/log/index.ts';
import { maintenanceFeature } from '../features/maintenance/index.ts';
import { matchesFeature } from '../features/matches/index.ts';
import { notificationsFeature } from '../features/notifications/index.ts';
import { operatorFeature } from '../features/operator/index.ts';
import { outingsFeature } from '../features/outings/index.ts';
import { profileFeature } from '../features/profile/index.ts';
import { purchasesFeature } from '../features/purchases/index.ts';
import { safetyFeature } from '../features/safety/index.ts';
import { sessionsFeature } from '../features/sessions/index.ts';
import { sharingFeature } from '../features/sharing/index.ts';
import { spotsFeature } from '../features/spots/index.ts';
import { studioFeature } from '../features/studio/index.ts';

/** Lower features come first: each may import only those before it. */
export const featuresByName = {
  accounts: accountsFeature,
  auth: authFeature,
  notifications: notificationsFeature,
  spots: spotsFeature,
  sessions: sessionsFeature,
  clips: clipsFeature,
  ledger: ledgerFeature,
  purchases: purchasesFeature,
  earnings: earningsFeature,
  safety: safetyFeature,
  matches: matchesFeature,
  outings: outingsFeature,
  sharing: sharingFeature,
  log: logFeature,
  forecasts: forecastsFeature,
  alerts: alertsFeature,
  studio: studioFeature,
  goods: goodsFeature,
  art: artFeature,
  cleanup: cleanupFeature,
  legal: legalFeature,
  operator: operatorFeature,
  profile: profileFeature,
  maintenance: maintenanceFeature,
  demo: demoFeature,
} satisfies Record<keyof typeof contract, Feature> & Record<string, Feature>;

export const features: Feature[] = Object.values(featuresByName);
