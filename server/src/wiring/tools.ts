import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '../platform/clock.ts';
import { openEmbedded, openPostgres, type Database } from '../platform/database/index.ts';
import { createLog } from '../platform/log.ts';
import { migrationsDir } from '../platform/paths.ts';
import { createLinks, createSigner, type Signer } from '../platform/signing.ts';
import type { ServiceTools } from '../services/tools.ts';
import type { Settings } from '../settings.ts';
import { localSecret } from './local-secret.ts';

/** Opens and migrates the database, and makes the platform's tools. */
export async function openTools(
  settings: Settings,
  { clock = systemClock, migrations = migrationsDir, log = createLog(settings.LOG_LEVEL) } = {},
): Promise<{ database: Database; tools: ServiceTools }> {
  const dataDir = settings.SURF_DATA_DIR;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const database = await (settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, migrations, log)
    : openEmbedded(path.join(dataDir, 'database'), migrations));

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
  return { database, tools: { db: database.db, clock, log, links, signer, publicUrl, ownUrl } };
}
