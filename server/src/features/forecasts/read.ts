import {
  FORECAST_SPAN_MS,
  hasForecast,
  hoursFrom,
  isDaylight,
  isFresh,
  toKnots,
  type Conditions,
  type Forecast,
  type ForecastHour,
} from '@surf/core/forecasts';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/index.ts';
import type { Reading } from '../../services/forecast/index.ts';
import { spots, type SpotRow } from '../spots/index.ts';
import { playSample } from './sample.ts';
import { spotHasForecast } from './store.ts';
import { forecasts } from './tables.ts';

/** 48 hours from now, or from the start where all of it has passed. */
function span(readings: Reading[], now: Date): Reading[] {
  const ahead = hoursFrom(readings, now);
  const shown = ahead.length > 0 ? ahead : readings;
  const end = Date.parse(shown[0]?.time ?? '') + FORECAST_SPAN_MS;
  return shown.filter(({ time }) => Date.parse(time) < end);
}

function presentHours(spot: SpotRow, weather: Reading[], sea: Reading[]): ForecastHour[] {
  const seaAt = new Map(sea.map((reading) => [reading.time, reading]));
  return weather.flatMap(({ time, wind_speed, wind_from_direction, air_temperature }) => {
    if (typeof wind_speed !== 'number') return [];
    const marine = seaAt.get(time);
    return {
      time,
      daylight: isDaylight(new Date(time), spot),
      windKt: toKnots(wind_speed),
      windFromDeg: wind_from_direction ?? null,
      airC: air_temperature ?? null,
      waveM: marine?.wave_height ?? null,
      wavePeriodS: marine?.wave_period ?? null,
      seaLevelM: marine?.sea_level_height_msl ?? null,
      waterC: marine?.sea_surface_temperature ?? null,
    };
  });
}

/** The newest fresh data, or else the newest real data, or else the sample. */
export async function readForecast(db: Db, spot: SpotRow, now: Date): Promise<Forecast> {
  const nothing = { timeZone: spot.timeZone, issuedAt: null, origins: [], hours: [] };
  if (!hasForecast(spot)) return { ...nothing, state: 'unavailable' };
  const rows = await db
    .select()
    .from(forecasts)
    .where(eq(forecasts.spotId, spot.id))
    .orderBy(desc(forecasts.issuedAt));
  const real = rows.filter(({ origin }) => origin === 'import' || origin === 'met-norway');
  const fresh = real.find((row) => isFresh(row, now));
  const weather = fresh ?? real[0];
  if (!weather) {
    const sample = rows.find(({ origin }) => origin === 'sample');
    if (!sample) return { ...nothing, state: 'missing' };
    const hours = presentHours(spot, playSample(sample.readings, spot.lat, now), []);
    return { ...nothing, state: 'sample', origins: ['sample'], hours };
  }
  const sea = rows.find((row) => row.origin === 'open-meteo' && isFresh(row, now));
  const hours = presentHours(spot, span(weather.readings, now), sea?.readings ?? []);
  if (hours.length === 0) return { ...nothing, state: 'missing' };
  return {
    state: fresh ? 'fresh' : 'out_of_date',
    timeZone: spot.timeZone,
    issuedAt: weather.issuedAt.toISOString(),
    origins: sea ? [weather.origin, sea.origin] : [weather.origin],
    hours,
  };
}

const MOST_COMPARED = 60;

/** The present hour at each of an area's spots that has one. */
export async function readArea(db: Db, area: string, now: Date): Promise<Conditions[]> {
  const inArea = and(spotHasForecast, eq(sql`coalesce(${spots.area}, ${spots.region})`, area));
  const found = await db.select().from(spots).where(inArea).orderBy(spots.slug).limit(MOST_COMPARED);
  const conditions = found.map(async (spot) => {
    const {
      state,
      hours: [hour],
    } = await readForecast(db, spot, now);
    return hour && state !== 'out_of_date' ? [{ spotId: spot.id, isSample: state === 'sample', hour }] : [];
  });
  return (await Promise.all(conditions)).flat();
}
