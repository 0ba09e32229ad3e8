import { distanceM, type Position } from '@surf/core/common';

/** Neighbouring breaks lie a few hundred metres apart, so pins this close are probably one place. */
const SAME_PIN_M = 50;
/** Each band of latitude is 111 m wide, so a pin is compared with its neighbours only. */
const bandOf = ({ lat }: Position): number => Math.round(lat * 1000);

type Pin = Position & { slug: string };

/** Finds, for a spot, the slug of another one on its pin. */
export function samePinFinder(pins: Pin[]): (spot: Pin) => string | undefined {
  const bands = Map.groupBy(pins, bandOf);
  return (spot) =>
    [-1, 0, 1]
      .flatMap((step) => bands.get(bandOf(spot) + step) ?? [])
      .find((other) => other.slug !== spot.slug && distanceM(spot, other) <= SAME_PIN_M)?.slug;
}
