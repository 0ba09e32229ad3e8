import { uploadLocks } from '../../services/storage/index.ts';
import type { Feature } from '../feature.ts';
import { backupCommand } from './backup.ts';
import { bookCommands } from './books.ts';
import { firstSaleCommands } from './first-sales.ts';
import { listFailedJobs, retryJobs } from './jobs.ts';
import { moneyCommands } from './money.ts';
import { operatorLog } from './tables.ts';

export { loadBackup, readManifest, requeueJobs } from './backup.ts';
export { logCommand } from './log.ts';

export const operatorFeature: Feature = {
  commands: [
    ...bookCommands,
    ...moneyCommands,
    ...firstSaleCommands,
    backupCommand,
    listFailedJobs,
    retryJobs,
  ],
  data: [
    { table: operatorLog, onDelete: { keep: 'What the operator did, with addresses left out' } },
    { table: uploadLocks, onDelete: { keep: 'Names nobody, and lasts as long as one request' } },
  ],
};
