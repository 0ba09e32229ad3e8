import { and, eq, notExists } from 'drizzle-orm';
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

/** Gives its bundled sample to each spot in Japan that has no forecast at all. */
export async function storeSamples({ db, forecast, clock }: Context): Promise<void> {
  const anyForecast = db.select().from(forecasts).where(eq(forecasts.spotId, spots.id));
  const bare = await db
    .select({ id: spots.id, slug: spots.slug })
    .from(spots)
    .where(and(spotHasForecast, notExists(anyForecast)))
    .orderBy(spots.id);
  const samples = await forecast.bundled(bare.map(({ slug }) => slug));
  const rows = bare.flatMap(({ id, slug }) => {
    const readings = samples.get(slug);
    return readings ? { spotId: id, origin: 'sample' as const, issuedAt: clock.now(), readings } : [];
  });
  if (rows.length > 0) await db.insert(forecasts).values(rows).onConflictDoNothing();
}
