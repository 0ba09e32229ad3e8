import { distanceM } from '@surf/core/common';
import { NEAR_MISS_M } from '@surf/core/matches';
import { and, between, eq, inArray, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/index.ts';
import { sessions } from '../sessions/index.ts';
import { spots } from '../spots/index.ts';

/** A degree of latitude is at least 110 km, so no spot outside this band is near enough. */
export const BAND_DEGREES = NEAR_MISS_M / 110_000;

/** For each spot that the surfer has a session at, the other spots within reach, if any. */
export async function neighboursOf(db: Db, userId: string): Promise<Map<string, string[]>> {
  const near = alias(spots, 'near');
  const surfed = db.select({ id: sessions.spotId }).from(sessions).where(eq(sessions.userId, userId));
  const pairs = await db
    .select({
      spot: { id: spots.id, lat: spots.lat, lon: spots.lon },
      near: { id: near.id, lat: near.lat, lon: near.lon },
    })
    .from(spots)
    .innerJoin(
      near,
      and(
        ne(near.id, spots.id),
        between(near.lat, sql`${spots.lat} - ${BAND_DEGREES}`, sql`${spots.lat} + ${BAND_DEGREES}`),
      ),
    )
    .where(inArray(spots.id, surfed));
  const neighbours = new Map<string, string[]>();
  for (const pair of pairs) {
    if (distanceM(pair.spot, pair.near) > NEAR_MISS_M) continue;
    neighbours.set(pair.spot.id, [...(neighbours.get(pair.spot.id) ?? []), pair.near.id]);
  }
  return neighbours;
}
