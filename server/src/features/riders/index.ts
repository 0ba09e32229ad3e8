import { eq } from 'drizzle-orm';
import { clipBuyable, clipListed, clipRemoved } from '../clips/index.ts';
import { on, type Feature } from '../feature.ts';
import { catchUp, followStored } from './catch-up.ts';
import { followRiders, queueFollowing } from './follow.ts';
import { clipRiders } from './tables.ts';

export { ridersFound } from './events.ts';
export { withFootage } from './footage.ts';
export { clipRiders } from './tables.ts';

export const ridersFeature: Feature = {
  jobs: [followRiders, followStored, catchUp],
  listeners: [
    on(clipListed, queueFollowing),
    on(clipBuyable, queueFollowing),
    on(clipRemoved, async (_ctx, tx, { clipId }) => {
      await tx.delete(clipRiders).where(eq(clipRiders.clipId, clipId));
    }),
  ],
  data: [
    { table: clipRiders, onDelete: { keep: 'Places in a picture name nobody, and go with their clip' } },
  ],
  prepare: (ctx) => ctx.queue.send(ctx.db, catchUp, { atStart: true }),
};
