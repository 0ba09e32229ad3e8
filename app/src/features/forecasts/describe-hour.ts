import type { ForecastHour } from '@surf/core/forecasts';
import type { strings } from './strings';

/** `8 kt from SW · 21°C` */
export function describeHour(t: (typeof strings)['en'], { windKt, windFromDeg, airC }: ForecastHour): string {
  const speed = `${Math.round(windKt)} ${t.kt}`;
  const wind = windFromDeg === null ? speed : t.wind(speed, t.from(windFromDeg));
  return airC === null ? wind : `${wind} · ${Math.round(airC)}°C`;
}
