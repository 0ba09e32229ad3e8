import type { Clock } from '../platform/clock.ts';
import type { Db } from '../platform/database/index.ts';
import type { Log } from '../platform/log.ts';
import type { Links, Signer } from '../platform/signing.ts';

/** What the platform offers to adapters and features. */
export interface ServiceTools {
  db: Db;
  clock: Clock;
  log: Log;
  links: Links;
  signer: (purpose: string) => Signer;
  /** The address at which people reach the server, with no trailing slash. */
  publicUrl: string;
  /** The address at which this process reaches itself; stand-ins send their webhooks there. */
  ownUrl: string;
}
