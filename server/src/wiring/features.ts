import type { Feature } from '../features/feature.ts';
import { accountsFeature } from '../features/accounts/index.ts';
import { alertsFeature } from '../features/alerts/index.ts';
import { artFeature } from '../features/art/index.ts';
import { authFeature } from '../features/auth/index.ts';
import { clipsFeature } from '../features/clips/index.ts';
import { demoFeature } from '../features/demo/index.ts';
import { earningsFeature } from '../features/earnings/index.ts';
import { filmersFeature } from '../features/filmers/index.ts';
import { forecastsFeature } from '../features/forecasts/index.ts';
import { legalFeature } from '../features/legal/index.ts';
import { logFeature } from '../features/log/index.ts';
import { matchesFeature } from '../features/matches/index.ts';
import { notificationsFeature } from '../features/notifications/index.ts';
import { operatorFeature } from '../features/operator/index.ts';
import { outingsFeature } from '../features/outings/index.ts';
import { paymentsFeature } from '../features/payments/index.ts';
import { purchasesFeature } from '../features/purchases/index.ts';
import { ridersFeature } from '../features/riders/index.ts';
import { safetyFeature } from '../features/safety/index.ts';
import { sessionsFeature } from '../features/sessions/index.ts';
import { spotsFeature } from '../features/spots/index.ts';
import { studioFeature } from '../features/studio/index.ts';
import { uploadsFeature } from '../features/uploads/index.ts';
import { wavesFeature } from '../features/waves/index.ts';

const withParts = (feature: Feature): Feature[] => [feature, ...(feature.parts ?? []).flatMap(withParts)];

/** Lower features come first, and their listeners and start-up work run first. */
export const features: Feature[] = [
  accountsFeature,
  authFeature,
  notificationsFeature,
  spotsFeature,
  sessionsFeature,
  wavesFeature,
  clipsFeature,
  ridersFeature,
  purchasesFeature,
  earningsFeature,
  paymentsFeature,
  safetyFeature,
  matchesFeature,
  outingsFeature,
  filmersFeature,
  uploadsFeature,
  forecastsFeature,
  logFeature,
  alertsFeature,
  studioFeature,
  artFeature,
  legalFeature,
  operatorFeature,
  demoFeature,
].flatMap(withParts);
