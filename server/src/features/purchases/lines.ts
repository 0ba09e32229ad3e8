import { toWallClock, type Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { clips } from '../clips/index.ts';
import { spots } from '../spots/index.ts';
import { purchases } from './tables.ts';

/** A checkout's purchases as the payment page and the receipt name them: by spot and local time. */
export async function namedLines(
  db: Db,
  checkoutId: string,
  locale: Locale,
): Promise<{ name: string; amountJpy: number }[]> {
  const rows = await db
    .select({ amountJpy: purchases.amountJpy, recordedStart: clips.recordedStart, spot: spots })
    .from(purchases)
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .where(eq(purchases.checkoutId, checkoutId))
    .orderBy(clips.recordedStart, clips.id);
  return rows.map(({ amountJpy, recordedStart, spot }) => ({
    name: `${spotName(spot, locale)} ${toWallClock(recordedStart, spot.timeZone).slice(0, 16).replace('T', ' ')}`,
    amountJpy,
  }));
}
