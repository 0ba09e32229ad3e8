import type { Db } from '../platform/database/index.ts';
import type { Queue } from '../platform/queue.ts';
import type { RateLimit } from '../platform/rate-limit/index.ts';
import type { IdentityProviders } from '../services/identity/index.ts';
import type { Mail } from '../services/mail/index.ts';
import type { Notifier } from '../services/notifier/index.ts';
import type { ForecastSource } from '../services/forecast/index.ts';
import type { ImageModel } from '../services/image-model/index.ts';
import type { Receipts } from '../services/receipts/index.ts';
import type { RiderFinder } from '../services/riders/index.ts';
import type { Payments } from '../services/payments/index.ts';
import type { Storage } from '../services/storage/index.ts';
import type { ServiceTools } from '../services/tools.ts';
import type { Settings } from '../settings.ts';
import type { Audit } from './audit.ts';
import type { DataRule } from './data-rule.ts';

/** Something that happened in one feature, for features above it to act on. */
export interface DomainEvent<Payload> {
  name: string;
  /** Carries the type only. */
  payload?: Payload;
}

/** What routes, jobs and commands work with. */
export interface Context extends ServiceTools {
  settings: Settings;
  dataRules: DataRule[];
  audits: Audit[];
  queue: Queue<Context>;
  rateLimit: RateLimit;
  /** Runs the event's listeners inside `tx`. */
  emit<Payload>(tx: Db, event: DomainEvent<Payload>, payload: Payload): Promise<void>;
  identity: IdentityProviders;
  mail: Mail;
  notifier: Notifier;
  forecast: ForecastSource;
  imageModel: ImageModel;
  riders: RiderFinder;
  receipts: Receipts;
  payments: Payments;
  storage: Storage;
}
