import { getPosition } from 'suncalc';
import { MINUTE_MS, plusMs, type Position } from '../common/index.ts';

/** Whether the sun is up for most of the hour that starts then. */
export const isDaylight = (hour: Date, { lat, lon }: Position): boolean =>
  getPosition(plusMs(hour, 30 * MINUTE_MS), lat, lon).altitude > 0;
