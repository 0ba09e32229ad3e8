import { randomUUID } from 'node:crypto';
import type { Router } from '@koa/router';
import { sql } from 'drizzle-orm';
import type { Middleware } from 'koa';
import { Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../features/context.ts';
import { unauthorized } from '../features/request.ts';
import type { Log } from '../platform/log.ts';
import { watchReadiness } from './readiness.ts';

export interface RequestState {
  log: Log;
  /** The route's name. Paths stay out of logs and metrics, because some hold tokens. */
  route?: string;
}

function queueGauges(ctx: Context, registers: Registry[]): () => Promise<void> {
  const gauge = (name: string, help: string): Gauge<'queue'> =>
    new Gauge({ name, help, labelNames: ['queue'], registers });
  const gauges = {
    depth: gauge('surf_queue_depth', 'Jobs that are due and not yet started'),
    age: gauge('surf_queue_age_seconds', 'How long the oldest due job has waited'),
    failed: gauge('surf_jobs_failed', 'Jobs that failed for good and have not been retried'),
  };
  return async () => {
    const { rows } = await ctx.db.execute<{ queue: string; depth: number; age: number; failed: number }>(sql`
      select queue.name as queue, (count(*) filter (where job.state < 'active'))::int as depth,
        coalesce(extract(epoch from now() - min(job.start_after) filter (where job.state < 'active')), 0)::float as age,
        (count(*) filter (where job.state = 'failed'))::int as failed
      from pgboss.queue left join pgboss.job on job.name = queue.name
        and (job.state = 'failed' or (job.state < 'active' and job.start_after <= now()))
      group by queue.name`);
    for (const row of rows)
      for (const name of ['depth', 'age', 'failed'] as const)
        gauges[name].set({ queue: row.queue }, row[name]);
  };
}

/** Adds health, readiness and metrics to the router, and gives the middleware that logs and times each request. */
export function observe(router: Router, ctx: Context): Middleware<RequestState> {
  const registry = new Registry();
  const readQueues = queueGauges(ctx, [registry]);
  const latency = new Histogram({
    name: 'surf_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  const memory = new Gauge({
    name: 'process_resident_memory_bytes',
    help: 'Resident memory',
    registers: [registry],
  });

  const readiness = watchReadiness(ctx);

  router.get('/healthz', (http) => {
    http.body = { ok: true };
  });
  router.get('/readyz', async (http) => {
    const { ready, ...checks } = await readiness();
    http.status = ready ? 200 : 503;
    http.body = checks;
  });
  router.get('/metrics', async (http) => {
    const signer = ctx.signer('metrics');
    const token = ctx.settings.METRICS_TOKEN;
    if (!token || !signer.verify(http.get('Authorization'), signer.sign(`Bearer ${token}`)))
      throw unauthorized();
    await readQueues();
    memory.set(process.memoryUsage.rss());
    http.type = registry.contentType;
    http.body = await registry.metrics();
  });

  return (http, next) => {
    const requestId = randomUUID();
    const start = performance.now();
    http.state.log = ctx.log.child({ requestId });
    http.set('X-Request-Id', requestId);
    http.res.once('close', () => {
      const ms = performance.now() - start;
      const line = {
        route: http.state.route ?? (http as { routerPath?: string }).routerPath ?? 'app',
        status: http.res.statusCode,
      };
      latency.observe(line, ms / 1000);
      http.state.log.info({ method: http.method, ...line, ms: Math.round(ms) }, 'request');
    });
    return next();
  };
}
