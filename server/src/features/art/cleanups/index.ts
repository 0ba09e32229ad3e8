import type { Feature } from '../../feature.ts';
import { mountPhotoUpload, routes } from './routes.ts';
import { cleanupChecks } from './tables.ts';

const { userId, accepted, reason, createdAt } = cleanupChecks;

export const cleanupsPart: Feature = {
  routes: { cleanup: routes },
  mount: mountPhotoUpload,
  data: [
    { table: cleanupChecks, owner: userId, onDelete: 'delete', exported: { accepted, reason, createdAt } },
  ],
};
