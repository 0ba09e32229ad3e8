import type { Feature } from '../feature.ts';
import { routes } from './routes.ts';
import { verdicts } from './tables.ts';
import { tellWhoWaited } from './verdicts.ts';

export { getOffer, listOffers, shownTo } from './offers.ts';
export { clipMatchesSession } from './rule.ts';

const { clipId, verdict, givenAt } = verdicts;

export const matchesFeature: Feature = {
  routes,
  listeners: [tellWhoWaited],
  data: [
    { table: verdicts, owner: verdicts.userId, onDelete: 'delete', exported: { clipId, verdict, givenAt } },
  ],
};
