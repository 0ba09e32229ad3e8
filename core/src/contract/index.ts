import type { ContractRouterClient } from '@orpc/contract';
import { accountsContract } from '../accounts/index.ts';
import { alertsContract } from '../alerts/index.ts';
import { artContract } from '../art/index.ts';
import { authContract } from '../auth/index.ts';
import { cleanupContract } from '../art/cleanups.ts';
import { clipsContract } from '../clips/index.ts';
import { demoContract } from '../demo/index.ts';
import { earningsContract } from '../earnings/index.ts';
import { filmersContract } from '../filmers/index.ts';
import { forecastsContract } from '../forecasts/index.ts';
import { goodsContract } from '../studio/goods.ts';
import { legalContract } from '../legal/index.ts';
import { logContract } from '../log/index.ts';
import { matchesContract } from '../matches/index.ts';
import { notificationsContract } from '../notifications/index.ts';
import { outingsContract } from '../outings/index.ts';
import { profileContract } from '../accounts/profile.ts';
import { purchasesContract } from '../purchases/index.ts';
import { safetyContract } from '../safety/index.ts';
import { sessionsContract } from '../sessions/index.ts';
import { sharingContract } from '../outings/sharing.ts';
import { spotsContract } from '../spots/index.ts';
import { reelsContract, studioContract } from '../studio/index.ts';
import { wavesContract } from '../waves/index.ts';

/** Every route under `/api`, by subject. */
export const contract = {
  accounts: accountsContract,
  alerts: alertsContract,
  art: artContract,
  auth: authContract,
  cleanup: cleanupContract,
  clips: clipsContract,
  demo: demoContract,
  earnings: earningsContract,
  filmers: filmersContract,
  forecasts: forecastsContract,
  goods: goodsContract,
  legal: legalContract,
  log: logContract,
  matches: matchesContract,
  notifications: notificationsContract,
  outings: outingsContract,
  profile: profileContract,
  purchases: purchasesContract,
  reels: reelsContract,
  safety: safetyContract,
  sessions: sessionsContract,
  sharing: sharingContract,
  spots: spotsContract,
  studio: studioContract,
  waves: wavesContract,
};

export type ApiClient = ContractRouterClient<typeof contract>;
