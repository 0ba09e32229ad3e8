import type { Context } from '../features/context.ts';
import type { Clock } from '../platform/clock.ts';
import type { Log } from '../platform/log.ts';
import { openQueue } from '../platform/queue.ts';
import { createRateLimit } from '../platform/rate-limit/index.ts';
import { identityProviders } from '../services/identity/index.ts';
import { smtpMail, terminalMail, type Mail } from '../services/mail/index.ts';
import { chooseNotifier } from '../services/notifier/index.ts';
import { chooseForecastSource } from '../services/forecast/index.ts';
import { builtInModel } from '../services/image-model/index.ts';
import { chooseReceipts } from '../services/receipts/index.ts';
import { riderFinder, type RiderFinder } from '../services/riders/index.ts';
import { choosePayments } from '../services/payments/index.ts';
import { chooseStorage } from '../services/storage/index.ts';
import type { Settings } from '../settings.ts';
import { features } from './features.ts';
import { openTools } from './tools.ts';

/** What tests may replace. No setting reaches these. */
export interface Overrides {
  clock?: Clock;
  log?: Log;
  mail?: Mail;
  riders?: RiderFinder;
  /** False keeps scheduled jobs from starting by themselves. */
  schedule?: boolean;
}

export interface OpenContext {
  ctx: Context;
  close: () => Promise<void>;
}

/** Opens the database and chooses every adapter. */
export async function openContext(settings: Settings, overrides: Overrides = {}): Promise<OpenContext> {
  const { schedule = true } = overrides;
  const { database, tools } = await openTools(settings, overrides);
  const { clock, log, signer } = tools;
  const listeners = features.flatMap((feature) => feature.listeners ?? []);

  const ctx: Context = {
    ...tools,
    settings,
    dataRules: features.flatMap((feature) => feature.data ?? []),
    audits: features.flatMap((feature) => feature.audits ?? []),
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
    imageModel: builtInModel(settings.SURF_MODELS_DIR),
    riders: overrides.riders ?? riderFinder(settings.SURF_MODELS_DIR),
    receipts: chooseReceipts(settings, tools),
    payments: choosePayments(settings, tools),
    storage: await chooseStorage(settings, tools),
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
