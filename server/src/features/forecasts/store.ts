import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Context, DomainEvent } from '../context.ts';
import { spots } from '../spots/index.ts';
import { forecasts, type ForecastRow } from './tables.ts';

/** An import or a feed brought new data. */
export const forecastsUpdated: DomainEvent<null> = { name: 'forecasts updated' };

export const spotHasForecast = and(eq(spots.countryCode, 'JP'), eq(spots.forecastEnabled, true));

export async function storeForecast(db: Db, row: ForecastRow): Promise<void> {
  await db
    .insert(forecasts)
    .values(row)
    .onConflictDoUpdate({ target: [forecasts.spotId, forecasts.origin], set: row });
}

/** Gives the bundled sample to every spot in Japan that has no forecast at all. */
export async function storeSamples({ db, forecast, clock }: Context): Promise<void> {
  const readings = JSON.stringify(await forecast.bundled());
  await db.execute(sql`
    insert into forecasts (spot_id, origin, issued_at, readings)
    select id, 'sample', ${clock.now().toISOString()}::timestamptz, ${readings}::text::jsonb from ${spots}
    where ${spotHasForecast} and not exists (select from forecasts where spot_id = spots.id)
    on conflict do nothing`);
}
