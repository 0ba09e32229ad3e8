import { distanceM, type Position } from '@surf/core/common';
import type { Format } from '@/platform/format';

/** `0.9 km`, or `46 km` from ten up. */
export function describeDistance(format: Format, from: Position, to: Position): string {
  const km = distanceM(from, to) / 1000;
  return `${format.number(km, km < 10 ? 1 : 0)} km`;
}
