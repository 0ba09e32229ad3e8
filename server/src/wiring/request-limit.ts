import type { Middleware } from 'koa';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../features/context.ts';
import { tooManyRequests } from '../platform/rate-limit/index.ts';
import { Refusal } from '../platform/refusal.ts';

/** A node adds to the shared count once in this many requests, which spares the database a write for each. */
const BATCH = 50;
const WINDOW_S = 60;

const isLoopback = (ip: string): boolean => /^(127\.|::1$|::ffff:127\.)/.test(ip);

/** Limits the requests from one client address, across all nodes. In local mode, the operator's own machine is exempt. */
export function requestLimit(ctx: Context): Middleware {
  const perMinute = ctx.settings.SURF_REQUESTS_PER_MINUTE;
  const shared = { name: 'requests', times: Math.floor(perMinute / BATCH), perS: WINDOW_S };
  const local = new RateLimiterMemory({ points: perMinute, duration: WINDOW_S });
  return async (http, next) => {
    // A proxy on this machine connects from loopback too.
    const exempt = ctx.settings.SURF_MODE === 'local' && isLoopback(http.ip) && !http.get('X-Forwarded-For');
    if (!exempt) {
      const { consumedPoints, msBeforeNext } = await local.penalty(http.ip);
      if (consumedPoints > perMinute) {
        http.set('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
        throw tooManyRequests(msBeforeNext);
      }
      if (consumedPoints % BATCH === 0) {
        await ctx.rateLimit(shared, http.ip).catch(async (error: unknown) => {
          if (error instanceof Refusal) await local.block(http.ip, WINDOW_S);
          throw error;
        });
      }
    }
    await next();
  };
}
