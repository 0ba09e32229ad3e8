import type { Feature } from '../feature.ts';
import { tidyClip } from './files.ts';
import { renditionsPart } from './renditions/index.ts';
import { routes } from './routes.ts';
import { clips } from './tables.ts';

export { cancelClips } from './cancel.ts';
export * from './events.ts';
export * from './files.ts';
export * from './lifecycle.ts';
export { masterDownload } from './master-download.ts';
export { ownClips } from './own-clips.ts';
export * from './own-original.ts';
export * from './present.ts';
export { sessionPriceColumn } from './session-price.ts';
export { renditionKey, withPhoneFile } from './renditions/index.ts';
export * from './tables.ts';

const { id, spotId, recordedStart, priceJpy, state, fileName } = clips;

export const clipsFeature: Feature = {
  routes: { clips: routes },
  parts: [renditionsPart],
  jobs: [tidyClip],
  data: [
    {
      table: clips,
      owner: clips.filmerId,
      onDelete: { keep: 'Buyers keep the clips they bought; the others are removed with their files' },
      exported: { id, spotId, recordedStart, priceJpy, state, fileName },
    },
  ],
};
