import type { Feature } from '../../feature.ts';
import { renditionJobs } from './make.ts';
import { clipRenditions } from './tables.ts';

export { renditionKey } from './make.ts';
export { withPhoneFile } from './phone-file.ts';

export const renditionsPart: Feature = {
  jobs: Object.values(renditionJobs),
  data: [{ table: clipRenditions, onDelete: { keep: 'Names nobody' } }],
};
