import type { Feature } from '../feature.ts';
import { expireUploads } from './expire.ts';
import { tidyClip } from './files.ts';
import { processClip } from './process.ts';
import { routes } from './routes.ts';
import { clips } from './tables.ts';
import { mountUploads } from './upload.ts';
import { markWanted } from './wanted.ts';

export * from './events.ts';
export { masterDownload } from './master-download.ts';
export { tidyClip } from './files.ts';
export { filmerStays, removeClip } from './lifecycle.ts';
export { cardColumns, presentCard, presentOwnClip, type CardRow } from './present.ts';
export { publishFile } from './publish-file.ts';
export { clips, notCancelled, type ClipRow } from './tables.ts';

const { id, spotId, recordedStart, priceJpy, state, fileName } = clips;

export const clipsFeature: Feature = {
  routes,
  mount: mountUploads,
  jobs: [processClip, tidyClip, expireUploads],
  listeners: [markWanted],
  data: [
    {
      table: clips,
      owner: clips.filmerId,
      onDelete: { keep: 'Buyers keep the clips they bought; the others are removed with their files' },
      exported: { id, spotId, recordedStart, priceJpy, state, fileName },
    },
  ],
};
