import { JST, localDay } from '../common/index.ts';
import { compassPoint, type Forecast, type ForecastHour } from '../forecasts/index.ts';
import type { SpotAlert } from './contract.ts';

export type WindRule = Pick<SpotAlert, 'minWindKt' | 'maxWindKt' | 'windFrom'>;

export const isDailySummary = ({ minWindKt, maxWindKt, windFrom }: WindRule): boolean =>
  minWindKt === null && maxWindKt === null && windFrom.length === 0;

/** Compares whole knots, as the chart shows them. */
export function suitsRule({ minWindKt, maxWindKt, windFrom }: WindRule, hour: ForecastHour): boolean {
  const knots = Math.round(hour.windKt);
  const fromThere = hour.windFromDeg !== null && windFrom.includes(compassPoint(hour.windFromDeg));
  return (
    knots >= (minWindKt ?? 0) && knots <= (maxWindKt ?? Infinity) && (windFrom.length === 0 || fromThere)
  );
}

/** What is left of today's daylight. Samples and old data have none, so they never fire an alert. */
export function hoursToAlertOn(forecast: Forecast, now: Date): ForecastHour[] {
  if (forecast.state !== 'fresh') return [];
  const today = localDay(now, JST);
  return forecast.hours.filter((hour) => hour.daylight && localDay(hour.time, JST) === today);
}

/** The first unbroken stretch of hours that suit the rule. */
export function firstWindow(rule: WindRule, hours: ForecastHour[]): ForecastHour[] {
  const start = hours.findIndex((hour) => suitsRule(rule, hour));
  if (start < 0) return [];
  const end = hours.findIndex((hour, index) => index > start && !suitsRule(rule, hour));
  return hours.slice(start, end < 0 ? undefined : end);
}
