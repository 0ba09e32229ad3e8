import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type WorkOptions } from 'pg-boss';
import { inCpuTurn } from './cpu.ts';
import type { Database, Db } from './database/index.ts';
import { RepeatedCrash } from './faults.ts';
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
  /**
   * For work that keeps cores busy, sent with its `owner`. `fresh` work has spare places for owners who have nothing
   * running, so one owner's backlog keeps nobody out. `background` work gets the CPU that the rest leaves.
   */
  cpu?: 'fresh' | 'background';
  /** `forever` tries at least once a minute, for work that must outlast any fault. */
  retries?: number | 'forever';
  timeLimitS?: number;
}

interface SendOptions {
  /** Higher runs first. */
  priority?: number;
  delayS?: number;
  /** Whose work it is, for a job that has `cpu`. */
  owner?: string;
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

/** Each may hold a 4K decode of some 500 MB. */
const SPARE_PLACES = 4;
export const FOREVER = { retryLimit: 2 ** 30, retryBackoff: true, retryDelayMax: 40 };

/** Work that keeps crashing rests this many times as long as it ran. */
const REST_PER_TRY = 10;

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
      ...(job.retries === 'forever' ? FOREVER : { retryLimit: job.retries ?? 8 }),
      expireInSeconds: job.timeLimitS ?? 900,
      ...(job.giveUp && { deadLetter: givenUpQueue(job) }),
    });
    // A queue that exists keeps the options it was made with.
    if (job.retries === 'forever') await boss.updateQueue(job.name, FOREVER);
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
    { cpu: urgency = 'fresh', ...options }: Pick<JobSpec<Ctx, object>, 'cpu'> & WorkOptions = {},
  ): Promise<void> {
    const workerId: string = await boss.work<object | null>(
      name,
      { notifyPollingIntervalSeconds: 3, ...options },
      async (batch) => {
        const startMs = performance.now();
        try {
          for (const { data, signal, groupId } of batch)
            await inCpuTurn({ owner: groupId ?? name, urgency }, () => run(data ?? {}, signal));
        } catch (err) {
          log.error({ err, job: name }, 'job failed');
          const restS = Math.round((REST_PER_TRY * (performance.now() - startMs)) / 1000);
          if (err instanceof RepeatedCrash && restS > FOREVER.retryDelayMax) {
            for (const { data, groupId } of batch)
              await boss.send(
                name,
                { ...data, restsAfter: err.message },
                { startAfter: restS, ...(groupId && { group: { id: groupId } }) },
              );
            return;
          }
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
    async send(db, job, data, { priority = 0, delayS = 0, owner } = {}) {
      await boss.send(job.name, data, {
        db: fromDrizzle(db, sql),
        priority,
        startAfter: delayS,
        ...(owner && { group: { id: owner } }),
      });
    },
    async work(ctx) {
      for (const job of jobs) {
        const { name, cpu, concurrency = 1 } = job;
        for (let place = 0; place < concurrency + (cpu === 'fresh' ? SPARE_PLACES : 0); place++) {
          const options = { cpu, ...(place >= concurrency && { groupConcurrency: 1 }) };
          await startWorker(name, (data, signal) => job.run(ctx, data, signal), options);
        }
        if (job.giveUp) await startWorker(givenUpQueue(job), (data) => job.giveUp?.(ctx, data));
        if (job.cron && schedule) await boss.schedule(job.name, job.cron);
      }
    },
    stop: () => boss.stop({ graceful: true, timeout: 20_000 }),
  };
}
