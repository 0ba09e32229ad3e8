import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { sessions } from './tables.ts';

export { addSession, presentSession, sessionEnd, sessionSaved } from './sessions.ts';
export * from './tables.ts';

const { spotId, startAt, endAt, source } = sessions;

export const sessionsFeature: Feature = {
  routes,
  data: [
    {
      table: sessions,
      owner: sessions.userId,
      onDelete: 'delete',
      exported: { spotId, startAt, endAt, source },
    },
  ],
};
