import { z } from 'zod';

export const earningsSettings = {
  EARNINGS_HOLD_DAYS: z.coerce.number().int().min(0).max(180).default(14),
  MIN_PAYOUT_JPY: z.coerce.number().int().min(1).max(1_000_000).default(3000),
};
