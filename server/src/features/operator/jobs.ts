import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { FOREVER } from '../../platform/queue.ts';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';

type FailedJob = Record<'id' | 'queue' | 'failedAt' | 'error', string> & { retrying: boolean };

/** A job that never gives up counts from its first failure, or the operator would never see it. */
async function failedJobs({ db }: Context): Promise<FailedJob[]> {
  const { rows } = await db.execute<FailedJob>(sql`
    select id, name as queue, coalesce(completed_on, started_on, created_on)::text as "failedAt", state <> 'failed' as retrying,
      left(coalesce(output->>'message', output::text, data->>'restsAfter'), 200) as error
    from pgboss.job
    where state = 'failed' or (retry_limit = ${FOREVER.retryLimit} and state = 'retry')
      or (state = 'created' and data->>'restsAfter' is not null)
    order by coalesce(completed_on, started_on, created_on)`);
  return rows;
}

export const listFailedJobs: Command = {
  usage: 'jobs failed',
  description: 'List the jobs that failed on every try so far',
  async run(ctx) {
    const rows = await failedJobs(ctx);
    return { rows, summary: `${rows.length} failed` };
  },
};

export const retryJobs: Command = {
  usage: 'jobs retry [id]',
  description: 'Run a failed job again now, or all of them',
  async run(ctx, input) {
    const { id } = z.object({ id: z.uuid().optional() }).parse(input);
    const rows = (await failedJobs(ctx)).filter((job) => !id || job.id === id);
    if (id && rows.length === 0) return { failed: true, summary: `No failed job has the id ${id}` };
    for (const job of rows) {
      if (job.retrying)
        await ctx.queue.boss.update(job.queue, undefined, { id: job.id, startAfter: new Date() });
      else await ctx.queue.boss.retry(job.queue, job.id);
    }
    return { rows, summary: `${rows.length} queued again` };
  },
};
