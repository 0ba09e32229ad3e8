import { HOUR_MS, plusMs } from '@surf/core/common';
import { FORECAST_SPAN_MS, toKnots } from '@surf/core/forecasts';
import type { SessionPage } from '@surf/core/log';
import { sessionLengthMs, type Session } from '@surf/core/sessions';
import { and, between, eq, sql } from 'drizzle-orm';
import { interval } from '../../platform/database/index.ts';
import type { Context } from '../context.ts';
import { on } from '../feature.ts';
import { forecastsUpdated } from '../forecasts/index.ts';
import { forecasts } from '../forecasts/tables.ts';
import { keptWinds } from './tables.ts';

/** The newest word on each hour stands. A feed's hours are kept once they are two days off or nearer. */
export const keepWinds = on(forecastsUpdated, async (_ctx, tx) => {
  await tx.execute(sql`
    insert into ${keptWinds} (spot_id, at, speed, from_deg, origin, issued_at)
    select distinct on (spot_id, time) spot_id, time, round(wind_speed, 2), round(wind_from_direction), origin, issued_at
    from ${forecasts}, jsonb_to_recordset(readings) as reading (time timestamptz, wind_speed numeric, wind_from_direction numeric)
    where origin in ('import', 'met-norway') and wind_speed is not null
      and (origin = 'import' or time <= issued_at + ${interval(FORECAST_SPAN_MS)})
    order by spot_id, time, issued_at desc
    on conflict (spot_id, at) do update
    set speed = excluded.speed, from_deg = excluded.from_deg, origin = excluded.origin, issued_at = excluded.issued_at
    where (excluded.speed, excluded.from_deg) is distinct from (${keptWinds.speed}, ${keptWinds.fromDeg})
      and excluded.issued_at >= ${keptWinds.issuedAt}`);
});

export async function windOf({ db, clock }: Context, session: Session): Promise<SessionPage['wind']> {
  const halfMs = sessionLengthMs(session, clock.now()) / 2;
  const middle = plusMs(session.startAt, halfMs);
  const [nearest] = await db
    .select()
    .from(keptWinds)
    .where(
      and(
        eq(keptWinds.spotId, session.spotId),
        between(keptWinds.at, plusMs(middle, -halfMs - HOUR_MS), plusMs(middle, halfMs + HOUR_MS)),
      ),
    )
    .orderBy(
      sql`abs(extract(epoch from ${keptWinds.at} - ${middle.toISOString()}::timestamptz))`,
      keptWinds.at,
    )
    .limit(1);
  if (!nearest) return null;
  return {
    at: nearest.at.toISOString(),
    windKt: toKnots(nearest.speed),
    fromDeg: nearest.fromDeg,
    origin: nearest.origin,
  };
}
