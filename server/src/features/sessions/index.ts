import type { Feature } from '../feature.ts';
import { closeForgottenSessions } from './check-ins.ts';
import { routes } from './routes.ts';
import { sessions } from './tables.ts';

export { addSession } from './manual.ts';
export { sessionForTrack } from './from-track.ts';
export { getSession, presentSession, sessionEnd, sessionSaved } from './store.ts';
export * from './tables.ts';

const { spotId, startAt, endAt, source, board, note, rating } = sessions;

export const sessionsFeature: Feature = {
  routes: { sessions: routes },
  jobs: [closeForgottenSessions],
  data: [
    {
      table: sessions,
      owner: sessions.userId,
      onDelete: 'delete',
      exported: { spotId, startAt, endAt, source, board, note, rating },
    },
  ],
};
