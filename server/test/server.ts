import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { plusMs } from '@surf/core/common';
import { contract, type ApiClient } from '@surf/core/contract';
import { eq, sql } from 'drizzle-orm';
import { accountForEmail, startSignIn } from '../src/features/auth/index.ts';
import type { Context } from '../src/features/context.ts';
import type { CommandResult, Job } from '../src/features/feature.ts';
import { spots, type SpotRow } from '../src/features/spots/index.ts';
import { onlyRow } from '../src/platform/database/index.ts';
import type { Log } from '../src/platform/log.ts';
import type { Message } from '../src/services/mail/index.ts';
import { readSettings } from '../src/settings.ts';
import { runCommand } from '../src/wiring/commands.ts';
import { serve } from '../src/wiring/serve.ts';
import { createDatabase } from './database.ts';
import { copyEmptyDatabase } from './embedded-template.ts';

export interface Person {
  id: string;
  email: string;
  api: ApiClient;
  /** A token that is good at the test clock's time. */
  accessToken(): Promise<string>;
}

export interface TestServer {
  url: string;
  ctx: Context;
  /** Real time until it is set; then it stands still. `set(null)` lets it run again. */
  clock: { set(time: Date | string | null): void; advance(ms: number): void };
  /** Mail sent so far, unless SMTP_URL is set. */
  mailbox: Message[];
  anonymous: ApiClient;
  person(displayName?: string): Promise<Person>;
  spot(slug?: string): Promise<SpotRow>;
  runJob<Data extends object>(job: Job<Data>, data: Data): Promise<void>;
  command(usage: string, input?: Record<string, unknown>): Promise<CommandResult>;
  /** Resolves when no job is running or due. */
  idle(): Promise<void>;
  stop(): Promise<void>;
}

export const apiClient = (url: string, token?: () => Promise<string> | string): ApiClient =>
  createORPCClient(
    new OpenAPILink(contract, {
      url: `${url}/api`,
      headers: async () => (token ? { authorization: `Bearer ${await token()}` } : {}),
    }),
  );

/** The whole server on a free port and an empty database: embedded, or a new one on TEST_DATABASE_URL. */
export async function startServer(env: Record<string, string> = {}, log?: Log): Promise<TestServer> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'surf-test-'));
  const database = process.env.TEST_DATABASE_URL ? await createDatabase(process.env.TEST_DATABASE_URL) : null;
  if (!database && !env.SURF_DATA_DIR) await copyEmptyDatabase(path.join(dataDir, 'database'));
  const mailbox: Message[] = [];
  let fixedTime: Date | null = null;
  const now = (): Date => fixedTime ?? new Date();
  const { ctx, close } = await serve(
    readSettings({ PORT: '0', SURF_DATA_DIR: dataDir, DATABASE_URL: database?.url, ...env }),
    {
      clock: { now },
      schedule: false,
      log,
      ...(!env.SMTP_URL && { mail: { send: (message) => Promise.resolve(void mailbox.push(message)) } }),
    },
  );
  const url = ctx.publicUrl;

  return {
    url,
    ctx,
    mailbox,
    clock: {
      set: (time) => void (fixedTime = time === null ? null : new Date(time)),
      advance: (ms) => void (fixedTime = plusMs(now(), ms)),
    },
    anonymous: apiClient(url),
    async person(displayName) {
      const email = `${randomUUID()}@example.com`;
      const id = await accountForEmail(ctx, email, 'en');
      let issued = { at: now(), ...(await startSignIn(ctx, id)) };
      const accessToken = async (): Promise<string> => {
        if (now() > plusMs(issued.at, 600_000)) issued = { at: now(), ...(await startSignIn(ctx, id)) };
        return issued.accessToken;
      };
      const api = apiClient(url, accessToken);
      if (displayName) await api.accounts.update({ displayName });
      return { id, email, api, accessToken };
    },
    spot: async (slug = 'jp-kanagawa-kugenuma') =>
      onlyRow(await ctx.db.select().from(spots).where(eq(spots.slug, slug))),
    runJob: (job, data) => job.run(ctx, data, new AbortController().signal),
    command: (usage, input = {}) => runCommand(ctx, { usage, input }),
    async idle() {
      const busy = sql`select from pgboss.job where state = 'active' or (state = 'created' and start_after <= now()) limit 1`;
      while ((await ctx.db.execute(busy)).rows.length > 0) await sleep(40);
    },
    async stop() {
      await close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
