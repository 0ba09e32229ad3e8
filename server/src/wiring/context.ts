import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../features/context.ts';
import { systemClock, type Clock } from '../platform/clock.ts';
import { openEmbedded, openPostgres } from '../platform/database/index.ts';
import { createLog } from '../platform/log.ts';
import { openQueue } from '../platform/queue.ts';
import { createRateLimit } from '../platform/rate-limit/index.ts';
import { createLinks, createSigner, type Signer } from '../platform/signing.ts';
import { identityProviders } from '../services/identity/index.ts';
import { smtpMail, terminalMail, type Mail } from '../services/mail/index.ts';
import { chooseNotifier } from '../services/notifier/index.ts';
import { chooseForecastSource } from '../services/forecast/index.ts';
import { chooseImageModel } from '../services/image-model/index.ts';
import { chooseReceipts } from '../services/receipts/index.ts';
import { choosePayments } from '../services/payments/index.ts';
import { openDiskStorage } from '../services/storage/index.ts';
import type { ServiceTools } from '../services/tools.ts';
import type { Settings } from '../settings.ts';
import { features } from './features.ts';
import { localSecret } from './local-secret.ts';

/** What tests may replace. No setting reaches these. */
export interface Overrides {
  clock?: Clock;
  mail?: Mail;
  /** False keeps scheduled jobs from starting by themselves. */
  schedule?: boolean;
}

export interface OpenContext {
  ctx: Context;
  close: () => Promise<void>;
}

/** Opens the database and chooses every adapter. */
export async function openContext(settings: Settings, overrides: Overrides = {}): Promise<OpenContext> {
  const { clock = systemClock, schedule = true } = overrides;
  const dataDir = settings.SURF_DATA_DIR;
  const log = createLog(settings.LOG_LEVEL);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const database = await (settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, log)
    : openEmbedded(path.join(dataDir, 'database')));

  const secret = settings.SURF_SECRET ?? (await localSecret(dataDir));
  const signers = new Map<string, Signer>();
  const signer = (purpose: string): Signer => {
    const made = signers.get(purpose) ?? createSigner(secret, purpose);
    signers.set(purpose, made);
    return made;
  };
  const publicUrl = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  const ownUrl = `http://${settings.SURF_HOST.replace('0.0.0.0', '127.0.0.1')}:${settings.PORT}`;
  const links = createLinks(signer('links'), clock, publicUrl);
  const tools: ServiceTools = { db: database.db, clock, log, links, signer, publicUrl, ownUrl };
  const listeners = features.flatMap((feature) => feature.listeners ?? []);

  const ctx: Context = {
    ...tools,
    settings,
    dataRules: features.flatMap((feature) => feature.data ?? []),
    queue: await openQueue(
      database,
      features.flatMap((feature) => feature.jobs ?? []),
      { log, schedule },
    ),
    rateLimit: createRateLimit(database, signer('rate limits')),
    async emit(tx, event, payload) {
      for (const listener of listeners) if (listener.event === event) await listener.handle(ctx, tx, payload);
    },
    identity: identityProviders(settings, clock),
    mail:
      overrides.mail ?? (settings.SMTP_URL ? smtpMail(settings.SMTP_URL, settings.MAIL_FROM) : terminalMail),
    notifier: chooseNotifier(settings, tools),
    forecast: chooseForecastSource(settings, tools),
    imageModel: chooseImageModel(settings, tools),
    receipts: chooseReceipts(settings, tools),
    payments: choosePayments(settings, tools),
    storage: await openDiskStorage(dataDir, links),
  };
  for (const feature of features) await feature.prepare?.(ctx);

  return {
    ctx,
    async close() {
      await ctx.queue.stop();
      await database.close();
    },
  };
}
