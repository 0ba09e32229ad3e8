import { z } from 'zod';
import { DAY_MS, HOUR_MS, type Localized } from '../common/index.ts';
import type { Spot } from '../spots/index.ts';
import type { ForecastOrigin } from './contract.ts';

export const FORECAST_SPAN_MS = 48 * HOUR_MS;
const FRESH_FOR_MS = DAY_MS;

export const hasForecast = (spot: Pick<Spot, 'countryCode' | 'forecastEnabled'>): boolean =>
  spot.countryCode === 'JP' && spot.forecastEnabled;

export const compassPointSchema = z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']);
export type CompassPoint = z.infer<typeof compassPointSchema>;

export const compassPoint = (degrees: number): CompassPoint =>
  compassPointSchema.options[Math.round(degrees / 45) % 8] ?? 'N';

const inJapanese = { N: '北', NE: '北東', E: '東', SE: '南東', S: '南', SW: '南西', W: '西', NW: '北西' };
export const compassName = (point: CompassPoint): Localized => ({ en: point, ja: inJapanese[point] });

/** The hour that is running, and those after it. */
export const hoursFrom = <Hour extends { time: string }>(hours: Hour[], now: Date): Hour[] =>
  hours.filter(({ time }) => Date.parse(time) > now.getTime() - HOUR_MS);

interface Edition {
  origin: ForecastOrigin | undefined;
  issuedAt: Date | string;
  readings: { time: string }[];
}

/** It still says something about the future. A feed must also have been issued within a day; an import lasts until its readings run out. */
export const isFresh = ({ origin, issuedAt, readings }: Edition, now: Date): boolean =>
  hoursFrom(readings, now).length > 0 &&
  (origin === 'import' || now.getTime() - new Date(issuedAt).getTime() <= FRESH_FOR_MS);
