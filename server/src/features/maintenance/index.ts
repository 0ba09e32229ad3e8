import { uploadLocks } from '../../services/storage/index.ts';
import type { Feature } from '../feature.ts';
import { backupCommand } from './backup.ts';
import { listFailedJobs, retryJobs } from './jobs.ts';

export { loadBackup, readManifest, requeueJobs } from './backup.ts';

export const maintenanceFeature: Feature = {
  commands: [backupCommand, listFailedJobs, retryJobs],
  data: [{ table: uploadLocks, onDelete: { keep: 'Names nobody, and lasts as long as one request' } }],
};
