import type { contract } from '@surf/core/contract';
import { accountsFeature } from '../features/accounts/index.ts';
import { authFeature } from '../features/auth/index.ts';
import { clipsFeature } from '../features/clips/index.ts';
import type { Feature } from '../features/feature.ts';
import { matchesFeature } from '../features/matches/index.ts';
import { purchasesFeature } from '../features/purchases/index.ts';
import { sessionsFeature } from '../features/sessions/index.ts';
import { spotsFeature } from '../features/spots/index.ts';

/** Lower features come first: each may import only those before it. */
export const featuresByName = {
  accounts: accountsFeature,
  auth: authFeature,
  spots: spotsFeature,
  sessions: sessionsFeature,
  clips: clipsFeature,
  purchases: purchasesFeature,
  matches: matchesFeature,
} satisfies Record<keyof typeof contract, Feature> & Record<string, Feature>;

export const features: Feature[] = Object.values(featuresByName);
