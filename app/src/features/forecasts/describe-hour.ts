import type { ForecastHour } from '@surf/core/forecasts';
import type { strings } from './strings';

/** `8 kt from SW · 21°C` */
export const describeHour = (
  t: (typeof strings)['en'],
  { windKt, windFromDeg, airC }: ForecastHour,
): string =>
  `${Math.round(windKt)} ${t.kt}${windFromDeg === null ? '' : ` ${t.from(windFromDeg)}`}${airC === null ? '' : ` · ${Math.round(airC)}°C`}`;
