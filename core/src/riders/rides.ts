/** Fractions of the upright frame; `x` and `y` are the top left. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Where a rider is in the frame on show `t` seconds after the clip's first. */
export interface RiderBox extends Box {
  t: number;
}

/** From getting up to the fall, kick-out or cut. */
export interface Ride {
  startS: number;
  endS: number;
  /** When the rider is seen best: large, clear of spray and inside the frame. */
  bestS: number;
  /** From 0 to 1. A ride under `SURE_RIDE` is too doubtful to crop to, and the finder leaves it out. */
  confidence: number;
}

export const SURE_RIDE = 0.5;

/** A ride by someone other than the main rider, at the same time as theirs. */
export interface OtherRide extends Ride {
  boxes: RiderBox[];
}

export interface Riders {
  /** The main rider's, in order and never overlapping. Each may be a different person's. */
  rides: Ride[];
  /** The main rider during the rides, in order: at least 5 a second, through barrels and spray too. */
  boxes: RiderBox[];
  others: OtherRide[];
}
