import path from 'node:path';
import { loadBackup, readManifest, requeueJobs } from '../features/operator/index.ts';
import { mendRestoredUploads } from '../features/uploads/index.ts';
import { chooseStorage } from '../services/storage/index.ts';
import type { Settings } from '../settings.ts';
import { openContext } from './context.ts';
import { openTools } from './tools.ts';

/** The rows are loaded into the schema they were saved from; later migrations then run as in any upgrade. */
export async function restore(settings: Settings, dir: string): Promise<void> {
  const manifest = await readManifest(dir);
  const { database, tools } = await openTools(settings, { migrations: path.join(dir, 'migrations') });
  try {
    await loadBackup(database.db, await chooseStorage(settings, tools), dir, manifest);
  } finally {
    await database.close();
  }
  const { ctx, close } = await openContext(settings, { schedule: false });
  try {
    await requeueJobs(ctx, dir);
    await mendRestoredUploads(ctx);
  } finally {
    await close();
  }
}
