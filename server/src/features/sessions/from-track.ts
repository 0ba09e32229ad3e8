import { randomUUID } from 'node:crypto';
import { distanceM, type Position } from '@surf/core/common';
import {
  asOf,
  holdingTrack,
  isInFuture,
  isMoved,
  LEAVE_RADIUS_M,
  manualSession,
  MAX_MANUAL_SESSION_MS,
  sessionLengthMs,
} from '@surf/core/sessions';
import { AT_SPOT_M } from '@surf/core/spots';
import { and, between, eq, gte } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { nearestSpots, spots } from '../spots/index.ts';
import {
  insertSession,
  presentSession,
  refusalFor,
  sessionEnd,
  sessionSaved,
  updateSession,
} from './store.ts';
import { sessions, type SessionRow } from './tables.ts';

interface Surf {
  startAt: number;
  endAt: number;
  peak: Position;
}

/** The surfer's own choice of spot stands, as long as the track is near it. */
async function joinLogged(ctx: Context, tx: Db, userId: string, surf: Surf): Promise<SessionRow | null> {
  const now = ctx.clock.now();
  const overlapping = await tx
    .select({ row: sessions, spot: spots })
    .from(sessions)
    .innerJoin(spots, eq(spots.id, sessions.spotId))
    .where(
      and(
        eq(sessions.userId, userId),
        between(sessions.startAt, new Date(surf.startAt - MAX_MANUAL_SESSION_MS), new Date(surf.endAt)),
        gte(sessionEnd(now), new Date(surf.startAt).toISOString()),
      ),
    );
  const [best] = overlapping
    .filter(({ spot }) => distanceM(spot, surf.peak) <= LEAVE_RADIUS_M)
    .map(({ row }) => {
      const before = asOf(presentSession(row), now);
      const after = holdingTrack(before, surf);
      return { row, before, after, grownMs: sessionLengthMs(after, now) - sessionLengthMs(before, now) };
    })
    .filter(({ after }) => sessionLengthMs(after, now) <= MAX_MANUAL_SESSION_MS)
    .sort((a, b) => a.grownMs - b.grownMs || sessionLengthMs(a.after, now) - sessionLengthMs(b.after, now));
  if (!best || !isMoved(best.before, best.after)) return best?.row ?? null;
  const saved = await updateSession(tx, best.after);
  await ctx.emit(tx, sessionSaved, saved);
  return saved;
}

/** The logged session that a track belongs to, or a new one at the nearest spot. Null if no spot is near. */
export async function sessionForTrack(
  ctx: Context,
  tx: Db,
  userId: string,
  surf: Surf,
): Promise<SessionRow | null> {
  if (isInFuture(new Date(surf.endAt), ctx.clock.now())) throw refusalFor('time_in_future');
  const joined = await joinLogged(ctx, tx, userId, surf);
  if (joined) return joined;
  const [spot] = await nearestSpots(tx, surf.peak, { offset: 0, limit: 1 });
  if (!spot || distanceM(spot, surf.peak) > AT_SPOT_M) return null;
  const times = { startAt: new Date(surf.startAt).toISOString(), endAt: new Date(surf.endAt).toISOString() };
  const session = manualSession({ id: randomUUID(), spotId: spot.id, ...times });
  return insertSession(ctx, tx, userId, { ...session, source: 'watch' });
}
