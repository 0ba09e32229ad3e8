import { distanceM, type Locale, type Position } from '../common/index.ts';
import type { Spot } from './contract.ts';

/** How near a position must be to count as being at a spot, for check-ins and for clips. */
export const AT_SPOT_M = 1000;

export const spotName = (spot: Pick<Spot, 'name' | 'nameJa'>, locale: Locale): string =>
  (locale === 'ja' ? spot.nameJa : null) ?? spot.name;

export const spotRegion = (spot: Pick<Spot, 'region' | 'regionJa'>, locale: Locale): string =>
  (locale === 'ja' ? spot.regionJa : null) ?? spot.region;

/** A spot with no surf area is compared with the others of its region. */
export const spotArea = (
  spot: Pick<Spot, 'area' | 'areaJa' | 'region' | 'regionJa'>,
  locale: Locale,
): string => (spot.area ? ((locale === 'ja' ? spot.areaJa : null) ?? spot.area) : spotRegion(spot, locale));

/** The spots within `radiusM` of a position, nearest first. */
export function spotsNear<S extends Position>(
  spots: readonly S[],
  position: Position,
  radiusM = AT_SPOT_M,
): S[] {
  return spots
    .map((spot) => ({ spot, distance: distanceM(spot, position) }))
    .filter(({ distance }) => distance <= radiusM)
    .sort((a, b) => a.distance - b.distance)
    .map(({ spot }) => spot);
}
