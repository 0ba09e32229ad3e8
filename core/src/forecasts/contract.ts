import { oc } from '@orpc/contract';
import { z } from 'zod';
import { id, isoTime, userText } from '../common/index.ts';
import { tidesRoute } from './tides.ts';

const forecastHourSchema = z.object({
  time: isoTime,
  daylight: z.boolean(),
  windKt: z.number(),
  windFromDeg: z.number().nullable(),
  airC: z.number().nullable(),
  waveM: z.number().nullable(),
  wavePeriodS: z.number().nullable(),
  /** Above mean sea level, tides included. */
  seaLevelM: z.number().nullable(),
  waterC: z.number().nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const forecastOriginSchema = z.enum(['sample', 'import', 'met-norway', 'open-meteo']);
export type ForecastOrigin = z.infer<typeof forecastOriginSchema>;

const forecastSchema = z.object({
  /** `unavailable` is a spot outside Japan; `missing` one that has no data yet. */
  state: z.enum(['fresh', 'sample', 'out_of_date', 'missing', 'unavailable']),
  timeZone: z.string(),
  issuedAt: isoTime.nullable(),
  origins: z.array(forecastOriginSchema),
  hours: z.array(forecastHourSchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

const conditionsSchema = z.object({ spotId: id, isSample: z.boolean(), hour: forecastHourSchema });
export type Conditions = z.infer<typeof conditionsSchema>;

export const forecastsContract = {
  get: oc
    .route({ method: 'GET', path: '/spots/{spotId}/forecast', summary: 'The next 48 hours at a spot' })
    .input(z.object({ spotId: id }))
    .output(forecastSchema),
  area: oc
    .route({ method: 'GET', path: '/conditions', summary: 'The present hour at each spot of a surf area' })
    .input(z.object({ area: userText(80) }))
    .output(z.object({ items: z.array(conditionsSchema) })),
  tides: tidesRoute,
};
