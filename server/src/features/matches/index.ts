import type { Feature } from '../feature.ts';
import { announceClip, announceToSession, clipListeners } from './new-clips.ts';
import { routes } from './routes.ts';
import { announcedBatches, verdicts } from './tables.ts';
import { tellWhoWaited } from './verdicts.ts';

export { getOffer, listOffers, shownTo } from './offers.ts';
export { clipMatchesSession, overlaps } from './rule.ts';
export { takeBackMarks } from './take-back-marks.ts';
export { countMatchedSurfers, countSurfersOut } from './surfer-counts.ts';

const { clipId, verdict, givenAt } = verdicts;

export const matchesFeature: Feature = {
  routes: { matches: routes },
  jobs: [announceClip, announceToSession],
  listeners: [...clipListeners, tellWhoWaited],
  data: [
    { table: verdicts, owner: verdicts.userId, onDelete: 'delete', exported: { clipId, verdict, givenAt } },
    { table: announcedBatches, owner: announcedBatches.userId, onDelete: 'delete' },
  ],
};
