import type { Position } from '@surf/core/common';
import { and, between, gte, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { spots, type SpotRow } from './tables.ts';

/** Degrees of arc: about 110 km and 1,100 km. */
const SEARCH_RADII = [1, 10];

/** Looks in ever wider circles, which the index on latitude can serve, before sorting the whole world. */
export async function nearestSpots(
  db: Db,
  { lat, lon }: Position,
  { offset, limit }: { offset: number; limit: number },
): Promise<SpotRow[]> {
  // Rounded, because Postgres refuses arithmetic that underflows, as it would on a latitude of 1e-320.
  const [y, x] = [Number(lat.toFixed(7)), Number(lon.toFixed(7))];
  // The cosine of the arc to each spot. Postgres's sin and cos are quicker than sind and cosd.
  const cosine = sql`sin(radians(${spots.lat})) * sind(${y}) + cos(radians(${spots.lat})) * cosd(${y}) * cos(radians(${spots.lon} - ${x}))`;
  const within = (radius?: number): Promise<SpotRow[]> =>
    db
      .select()
      .from(spots)
      .where(
        radius
          ? and(between(spots.lat, y - radius, y + radius), gte(cosine, Math.cos((radius * Math.PI) / 180)))
          : undefined,
      )
      .orderBy(sql`${cosine} desc`, spots.id)
      .offset(offset)
      .limit(limit);
  for (const radius of SEARCH_RADII) {
    const found = await within(radius);
    if (found.length === limit) return found;
  }
  return within();
}
