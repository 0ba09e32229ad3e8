import { toWallClock, type Locale } from '@surf/core/common';
import { spotName } from '@surf/core/spots';
import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import { users } from '../accounts/index.ts';
import { clips } from '../clips/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { purchases, type PurchaseRow } from './tables.ts';

export interface Line {
  purchase: PurchaseRow;
  recordedStart: Date;
  spot: SpotRow;
  filmerName: string;
  filmerHandle: string | null;
}

/** Purchases with what names them, in the order filmed. */
export const readLines = (db: Db, which: SQL): Promise<Line[]> =>
  db
    .select({
      purchase: purchases,
      recordedStart: clips.recordedStart,
      spot: spots,
      filmerName: users.displayName,
      filmerHandle: users.handle,
    })
    .from(purchases)
    .innerJoin(clips, eq(clips.id, purchases.clipId))
    .innerJoin(spots, eq(spots.id, clips.spotId))
    .innerJoin(users, eq(users.id, purchases.filmerId))
    .where(which)
    .orderBy(clips.recordedStart, clips.id);

/** A clip as the payment page, the receipt and the inbox name it: by spot and local time. */
export const lineName = (
  { spot, recordedStart }: Pick<Line, 'spot' | 'recordedStart'>,
  locale: Locale,
): string =>
  `${spotName(spot, locale)} ${toWallClock(recordedStart, spot.timeZone).slice(0, 16).replace('T', ' ')}`;
