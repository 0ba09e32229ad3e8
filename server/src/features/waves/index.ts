import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { mountUpload } from './upload.ts';
import { tracks, waves } from './tables.ts';

export { wavesChanged } from './events.ts';
export { importTrack } from './import-track.ts';
export { tracksOfSession, waveTotals } from './read.ts';
export * from './tables.ts';

const { sessionId, startAt, endAt, distanceM, topSpeedKmh, struckOut } = waves;

export const wavesFeature: Feature = {
  routes: { waves: routes },
  mount: mountUpload,
  data: [
    {
      table: waves,
      owner: waves.userId,
      onDelete: 'delete',
      exported: { sessionId, startAt, endAt, distanceM, topSpeedKmh, struckOut },
    },
    {
      table: tracks,
      owner: tracks.userId,
      onDelete: 'delete',
      exported: {
        sessionId: tracks.sessionId,
        startAt: tracks.startAt,
        endAt: tracks.endAt,
        path: tracks.path,
      },
    },
  ],
};
