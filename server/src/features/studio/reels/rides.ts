import { followedRides, type FollowedRide } from '@surf/core/studio';
import { eq } from 'drizzle-orm';
import type { ClipRow } from '../../clips/index.ts';
import type { Context } from '../../context.ts';
import { clipRiders } from '../../riders/index.ts';

/** `looking` while the tracker has yet to come to the clip. */
export async function ridesOf(
  ctx: Context,
  clip: ClipRow,
): Promise<{ rides: FollowedRide[]; looking: boolean }> {
  const [row] = await ctx.db.select().from(clipRiders).where(eq(clipRiders.clipId, clip.id));
  return {
    rides: row ? followedRides(row, clip.durationS) : [],
    looking: row?.work !== 'done' && !row?.foundFor && ctx.riders.available(),
  };
}
