import type { ContractRouterClient } from '@orpc/contract';
import { accountsContract } from '../accounts/index.ts';
import { authContract } from '../auth/index.ts';
import { clipsContract } from '../clips/index.ts';
import { matchesContract } from '../matches/index.ts';
import { purchasesContract } from '../purchases/index.ts';
import { sessionsContract } from '../sessions/index.ts';
import { spotsContract } from '../spots/index.ts';

/** Every route under `/api`, by feature. */
export const contract = {
  accounts: accountsContract,
  auth: authContract,
  clips: clipsContract,
  matches: matchesContract,
  purchases: purchasesContract,
  sessions: sessionsContract,
  spots: spotsContract,
};

export type ApiClient = ContractRouterClient<typeof contract>;
