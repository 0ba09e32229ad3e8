import { getMoonIllumination, getPosition, getTimes } from 'suncalc';
import { HOUR_MS, MINUTE_MS, plusMs, type Position } from '../common/index.ts';
import type { Tides } from './tides.ts';

/** Whether the sun is up for most of the hour that starts then. */
export const isDaylight = (hour: Date, { lat, lon }: Position): boolean =>
  getPosition(plusMs(hour, 30 * MINUTE_MS), lat, lon).altitude > 0;

/** The agency's names for the tides, by how far the moon stands from the sun. They repeat every 180°. */
const CYCLE = [
  [36, 'spring'],
  [72, 'middle'],
  [108, 'neap'],
  [120, 'long'],
  [132, 'young'],
  [168, 'middle'],
] as const;

export function sunAndMoon(
  midnight: Date,
  { lat, lon }: Position,
): Pick<Tides, 'sunrise' | 'sunset' | 'cycle'> {
  const { sunrise, sunset } = getTimes(plusMs(midnight, 12 * HOUR_MS), lat, lon);
  const elongation = (getMoonIllumination(midnight).phase * 360) % 180;
  return {
    sunrise: sunrise?.toISOString() ?? null,
    sunset: sunset?.toISOString() ?? null,
    cycle: CYCLE.find(([until]) => elongation < until)?.[1] ?? 'spring',
  };
}
