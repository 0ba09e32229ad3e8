import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Database, Db } from './database/index.ts';
import { describeError, type Log } from './log.ts';

export interface JobSpec<Ctx, Data> {
  name: string;
  /** May run more than once for the same data, so it must be safe to repeat. */
  run(ctx: Ctx, data: Data, signal: AbortSignal): Promise<void>;
  /** Runs once the last retry has failed, timed out or died with its worker. */
  giveUp?(ctx: Ctx, data: Data): Promise<void>;
  /** Also run on this schedule (UTC), on one node, with no data. */
  cron?: string;
  /** Jobs at once in each worker process; 1 by default. */
  concurrency?: number;
  retries?: number;
  timeLimitS?: number;
}

interface SendOptions {
  /** Higher runs first. */
  priority?: number;
  delayS?: number;
}

export interface Queue<Ctx> {
  boss: PgBoss;
  /** Enqueues through `db`, so inside a transaction the job commits or rolls back with it. */
  send<Data extends object>(
    db: Db,
    job: JobSpec<Ctx, Data>,
    data: Data,
    options?: SendOptions,
  ): Promise<void>;
  work(ctx: Ctx): Promise<void>;
  stop(): Promise<void>;
}

const givenUpQueue = (job: { name: string }): string => `${job.name}.given-up`;

/** Every queue is created here, since creating one during a transaction deadlocks the embedded database. */
async function createQueues<Ctx>(boss: PgBoss, jobs: JobSpec<Ctx, object>[]): Promise<void> {
  const shared = {
    notify: true,
    retryDelay: 2,
    retryBackoff: true,
    retryDelayMax: 600,
    heartbeatSeconds: 20,
  };
  for (const job of jobs) {
    if (job.giveUp) await boss.createQueue(givenUpQueue(job), { ...shared, retryLimit: 20 });
    await boss.createQueue(job.name, {
      ...shared,
      retryLimit: job.retries ?? 8,
      expireInSeconds: job.timeLimitS ?? 900,
      ...(job.giveUp && { deadLetter: givenUpQueue(job) }),
    });
  }
}

export async function openQueue<Ctx>(
  database: Database,
  jobs: JobSpec<Ctx, object>[],
  { log, schedule }: { log: Log; schedule: boolean },
): Promise<Queue<Ctx>> {
  const boss = new PgBoss({
    ...database.queueOptions,
    schedule,
    useListenNotify: true,
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 10,
  });
  boss.on('error', (err) => log.error({ err }, 'queue error'));
  await boss.start();
  await createQueues(boss, jobs);

  async function startWorker(
    name: string,
    run: (data: object, signal: AbortSignal) => Promise<void> | undefined,
  ): Promise<void> {
    const workerId: string = await boss.work<object | null>(
      name,
      { notifyPollingIntervalSeconds: 3 },
      async (batch) => {
        try {
          for (const { data, signal } of batch) await run(data ?? {}, signal);
        } catch (err) {
          log.error({ err, job: name }, 'job failed');
          // pg-boss stores what is thrown, and the raw error may hold people's data.
          throw describeError(err) as unknown;
        } finally {
          // Look for the next job at once rather than at the next poll.
          boss.notifyWorker(workerId);
        }
      },
    );
  }

  return {
    boss,
    async send(db, job, data, { priority = 0, delayS = 0 } = {}) {
      await boss.send(job.name, data, { db: fromDrizzle(db, sql), priority, startAfter: delayS });
    },
    async work(ctx) {
      for (const job of jobs) {
        for (let slot = 0; slot < (job.concurrency ?? 1); slot++) {
          await startWorker(job.name, (data, signal) => job.run(ctx, data, signal));
        }
        if (job.giveUp) await startWorker(givenUpQueue(job), (data) => job.giveUp?.(ctx, data));
        if (job.cron && schedule) await boss.schedule(job.name, job.cron);
      }
    },
    stop: () => boss.stop({ graceful: true, timeout: 20_000 }),
  };
}
