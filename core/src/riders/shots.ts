import { SURE_RIDE, type Ride, type RiderBox, type Riders } from './rides.ts';

/** One ride as a close-up shows it. */
export interface Shot {
  ride: Ride;
  boxes: RiderBox[];
  /** From just before the take-off until just after the end. */
  startS: number;
  endS: number;
}

const [RUN_UP_S, RUN_OUT_S] = [0.3, 0.4];
const SHORTEST_RIDE_S = 0.5;

/** The rides that are sure enough to crop to. Their shots never overlap. */
export function shotsOf({ rides, boxes }: Pick<Riders, 'rides' | 'boxes'>, durationS: number): Shot[] {
  return rides.flatMap((ride, index) => {
    const [before, after] = [rides[index - 1], rides[index + 1]];
    const own = boxes.filter(
      ({ t }) => t >= ride.startS && t <= ride.endS && t < (after?.startS ?? Infinity),
    );
    const tooShort = Math.min(ride.endS, durationS) - ride.startS < SHORTEST_RIDE_S;
    if (ride.confidence < SURE_RIDE || own.length === 0 || tooShort) return [];
    return {
      ride,
      boxes: own,
      startS: Math.max(ride.startS - RUN_UP_S, before ? (before.endS + ride.startS) / 2 : 0),
      endS: Math.min(ride.endS + RUN_OUT_S, after ? (ride.endS + after.startS) / 2 : Infinity, durationS),
    };
  });
}

/** Seconds into the clip at which anyone surely takes off, ascending. */
export const takeOffsOf = ({ rides, others }: Pick<Riders, 'rides' | 'others'>): number[] =>
  [...rides, ...others]
    .filter(({ confidence }) => confidence >= SURE_RIDE)
    .map(({ startS }) => startS)
    .sort((a, b) => a - b);
