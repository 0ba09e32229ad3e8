import { HOUR_MS, toWallClock } from '@surf/core/common';
import type { ForecastHour } from '@surf/core/forecasts';

export interface ChartColumn {
  hour: ForecastHour;
  /** On the spot's clock, 0 to 23. */
  hourOfDay: number;
  left: number;
  width: number;
  x: number;
}

/** Columns are placed by time, since imported data may come every three or six hours. */
export function layOutColumns(hours: ForecastHour[], timeZone: string, chartWidth: number): ChartColumn[] {
  const times = hours.map(({ time }) => Date.parse(time));
  const [start = 0, last = 0, beforeLast = last - HOUR_MS] = [times[0], times.at(-1), times.at(-2)];
  const end = last + (last - beforeLast);
  const place = (time = end): number => ((time - start) / (end - start)) * chartWidth;
  return hours.map((hour, index) => {
    const [left, right] = [place(times[index]), place(times[index + 1])];
    const hourOfDay = Number(toWallClock(hour.time, timeZone).slice(11, 13));
    return { hour, hourOfDay, left, width: right - left, x: (left + right) / 2 };
  });
}

/** Columns for labels: on round hours where the data has them, `gap` apart and clear of the edges. */
export function labelledColumns(columns: ChartColumn[], gap: number): ChartColumn[] {
  const hourWidth = Math.min(...columns.map(({ width }) => width));
  const step = [1, 2, 3, 6].find((hours) => hours * hourWidth >= gap) ?? 12;
  const chartWidth = columns.reduce((sum, { width }) => sum + width, 0);
  return columns.filter(({ hourOfDay, x }) => hourOfDay % step === 0 && x > 7 && x < chartWidth - 7);
}

export interface Curve {
  path: string;
  y: (value: number) => number;
}

/** A line through the known values, fitted between `top` and `bottom`. It breaks where a value is missing. */
export function curve(
  columns: ChartColumn[],
  key: 'airC' | 'waveM' | 'seaLevelM',
  { top, bottom, minRange }: { top: number; bottom: number; minRange: number },
): Curve {
  const values = columns.flatMap(({ hour }) => hour[key] ?? []);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(high - low, minRange);
  const y = (value: number): number =>
    (top + bottom) / 2 - ((value - (low + high) / 2) / range) * (bottom - top);
  const path = columns.map(({ hour, x }, index) => {
    const value = hour[key];
    if (value === null) return '';
    return `${typeof columns[index - 1]?.hour[key] === 'number' ? 'L' : 'M'}${x.toFixed(1)} ${y(value).toFixed(1)}`;
  });
  return { path: path.join(''), y };
}
