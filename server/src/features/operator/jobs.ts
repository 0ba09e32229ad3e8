import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Command } from '../feature.ts';

type FailedJob = Record<'id' | 'queue' | 'failedAt' | 'error', string>;

async function failedJobs({ db }: Context): Promise<FailedJob[]> {
  const { rows } = await db.execute<FailedJob>(sql`
    select id, name as queue, completed_on::text as "failedAt", left(coalesce(output->>'message', output::text), 200) as error
    from pgboss.job where state = 'failed' order by completed_on`);
  return rows;
}

export const listFailedJobs: Command = {
  usage: 'jobs failed',
  description: 'List the jobs that failed on every try',
  async run(ctx) {
    const rows = await failedJobs(ctx);
    return { rows, summary: `${rows.length} failed` };
  },
};

export const retryJobs: Command = {
  usage: 'jobs retry [id]',
  description: 'Run a failed job again, or all of them',
  async run(ctx, input) {
    const { id } = z.object({ id: z.uuid().optional() }).parse(input);
    const rows = (await failedJobs(ctx)).filter((job) => !id || job.id === id);
    if (id && rows.length === 0) return { failed: true, summary: `No failed job has the id ${id}` };
    for (const job of rows) await ctx.queue.boss.retry(job.queue, job.id);
    return { rows, summary: `${rows.length} queued again` };
  },
};
