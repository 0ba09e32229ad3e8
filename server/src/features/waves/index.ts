import type { Feature } from '../feature.ts';
import { tracks, waves } from './tables.ts';

export { wavesChanged } from './events.ts';
export * from './tables.ts';

const { sessionId, startAt, endAt, distanceM, topSpeedKmh, struckOut } = waves;

export const wavesFeature: Feature = {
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
