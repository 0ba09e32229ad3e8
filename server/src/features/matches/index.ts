import type { Feature } from '../feature.ts';
import { appearancePart } from './appearance/index.ts';
import { announceClip, announceToSession, clipListeners } from './new-clips.ts';
import { forgetOrders } from './pages.ts';
import { remindOfMarks } from './reminder.ts';
import { routes } from './routes.ts';
import { announcedBatches, appearances, pagedOrders, verdicts, waveCountsDue } from './tables.ts';
import { emptyBasket, tellWhoWaited } from './verdicts.ts';
import { countWaveClips, recountChangedWaves } from './wave-notice.ts';

export { claimUnheard } from './new-clips.ts';
export { clipMatchesSession, overlaps } from './rule.ts';
export { takeBackMarks } from './take-back-marks.ts';
export { getOffer, listOffers, offerDigest, shownTo } from './offers.ts';
export { yourClips } from './standings.ts';
export { countMatchedSurfers, countSurfersOut, startOfHour } from './surfer-counts.ts';

const { clipId, verdict, givenAt, inBasket } = verdicts;

export const matchesFeature: Feature = {
  routes: { matches: routes },
  jobs: [announceClip, announceToSession, countWaveClips, forgetOrders, remindOfMarks],
  listeners: [...clipListeners, tellWhoWaited, emptyBasket, recountChangedWaves],
  parts: [appearancePart],
  data: [
    {
      table: verdicts,
      owner: verdicts.userId,
      onDelete: 'delete',
      exported: { clipId, verdict, givenAt, inBasket },
    },
    { table: announcedBatches, owner: announcedBatches.userId, onDelete: 'delete' },
    { table: pagedOrders, owner: pagedOrders.userId, onDelete: 'delete' },
    { table: waveCountsDue, onDelete: { keep: 'They go with their session' } },
    { table: appearances, onDelete: { keep: 'They name nobody, and go with their clip' } },
  ],
};
