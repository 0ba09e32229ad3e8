import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/index.ts';
import { Refusal } from '../refusal.ts';
import type { Signer } from '../signing.ts';

export { rateLimits } from './tables.ts';

export interface Limit {
  name: string;
  times: number;
  perS: number;
}

/** Counts one use by `subject` and refuses past the limit. Call it outside a transaction. The result takes the use back. */
export type RateLimit = (limit: Limit, subject: string) => Promise<() => Promise<unknown>>;

export function tooManyRequests(waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  return new Refusal(429, 'too_many_requests', {
    en: `Too many attempts. Try again in ${minutes} min.`,
    ja: `回数の上限に達しました。${minutes}分後にもう一度お試しください。`,
  });
}

/** Counts live in the database, so they hold across nodes. Subjects are stored as keyed hashes. */
export function createRateLimit(database: Database, signer: Signer): RateLimit {
  const storeClient = {
    query: (query: { text: string; values: unknown[] }) => database.query(query.text, query.values),
  };
  const limiters = new Map<string, RateLimiterPostgres>();
  return async ({ name, times, perS }, subject) => {
    const limiter =
      limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient,
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: times,
        duration: perS,
      });
    limiters.set(name, limiter);
    const key = signer.sign(subject);
    await limiter.consume(key).catch((error: unknown) => {
      throw error instanceof RateLimiterRes ? tooManyRequests(error.msBeforeNext) : error;
    });
    return () => limiter.reward(key);
  };
}
