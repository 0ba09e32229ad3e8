import { sql } from 'drizzle-orm';
import { accountDeleted } from '../accounts/index.ts';
import { auditBy } from '../audit.ts';
import { on, type Feature } from '../feature.ts';
import { mountArchives } from './archive.ts';
import { clipRoutes } from './clip-routes.ts';
import { previewViews } from './interest/tables.ts';
import { retireFilmer } from './retire-filmer.ts';
import { rereadClocks } from './rezoned-spots.ts';
import { routes } from './routes.ts';
import { sharingPart } from './sharing/index.ts';
import { cameras, mergedOutings, outings } from './tables.ts';

export { placeNewClip } from './placing.ts';

const withSoldClips = { keep: 'Those of sold clips stay with them, naming nobody; the others are deleted' };

export const outingsFeature: Feature = {
  mount: mountArchives,
  routes: { outings: routes, clips: clipRoutes },
  parts: [sharingPart],
  listeners: [on(accountDeleted, retireFilmer), rereadClocks],
  data: [
    {
      table: outings,
      owner: outings.filmerId,
      onDelete: withSoldClips,
      exported: { id: outings.id, spotId: outings.spotId, sessionPrice: outings.sessionPrice },
    },
    {
      table: cameras,
      owner: cameras.filmerId,
      onDelete: withSoldClips,
      exported: { outingId: cameras.outingId, name: cameras.name },
    },
    { table: previewViews, onDelete: { keep: 'They name nobody, and go with their clip' } },
    { table: mergedOutings, owner: mergedOutings.filmerId, onDelete: 'delete' },
  ],
  audits: [
    auditBy(sql`
      select format('Clip %s is not at the spot of its outing', clips.id) as mismatch
      from clips join outings on (outings.filmer_id, outings.id) = (clips.filmer_id, clips.outing_id)
      where clips.spot_id <> outings.spot_id and clips.state <> 'removed'`),
  ],
};
