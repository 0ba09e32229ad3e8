import { cameraPath, shotsOf, type Box, type RiderBox, type Riders } from '../riders/index.ts';
import type { Size } from './crops.ts';
import type { FollowedRide, ReelZoom } from './reels.ts';

/** The rider's share of a square crop's height, and how far a 4K frame may be zoomed into. */
const ZOOMS: Record<ReelZoom, { tightness: number; mostZoom: number }> = {
  wide: { tightness: 0.17, mostZoom: 1.6 },
  normal: { tightness: 0.28, mostZoom: 2.6 },
  tight: { tightness: 0.44, mostZoom: 4 },
};
const [RUN_UP_S, RUN_OUT_S] = [0.8, 0.7];
/** Rides with less than this between them are one, broken by spray or by a cut. */
const SAME_RIDE_S = 1;
/** A rider who reappears farther away than this share of the frame has been cut to. */
const JUMP = 0.2;
const PATH_FPS = 30;

export interface Footage extends Size {
  durationS: number;
  fps: number;
}

export interface Span {
  startS: number;
  endS: number;
}

export const lengthOf = ({ startS, endS }: Span): number => endS - startS;

const jumps = (from: Box | undefined, to: Box | undefined): boolean =>
  !from ||
  !to ||
  Math.hypot(from.x + from.w / 2 - to.x - to.w / 2, from.y + from.h / 2 - to.y - to.h / 2) > JUMP;

/** Everyone who can be followed, in the order of their take-offs. */
export function followedRides(riders: Riders, durationS: number): FollowedRide[] {
  const rides: FollowedRide[] = [];
  for (const { ride, boxes } of shotsOf(riders, durationS)) {
    const { startS, endS, bestS } = ride;
    const last = rides.at(-1);
    const shot = last?.shots.at(-1);
    if (!last || !shot || startS - last.endS > SAME_RIDE_S) {
      rides.push({ startS, endS, bestS, main: true, shots: [boxes] });
      continue;
    }
    if (lengthOf(ride) > lengthOf(last)) last.bestS = bestS;
    last.endS = endS;
    if (jumps(shot.at(-1), boxes[0])) last.shots.push(boxes);
    else shot.push(...boxes);
  }
  for (const other of riders.others)
    for (const { ride, boxes } of shotsOf({ rides: [other], boxes: other.boxes }, durationS))
      rides.push({ startS: ride.startS, endS: ride.endS, bestS: ride.bestS, main: false, shots: [boxes] });
  return rides.sort((a, b) => a.startS - b.startS);
}

/** The place of the main rider's longest ride. */
export function mainRide(rides: FollowedRide[]): number | null {
  const [best] = [...rides].sort((a, b) => Number(b.main) - Number(a.main) || lengthOf(b) - lengthOf(a));
  return best ? rides.indexOf(best) : null;
}

/** A ride with a moment before and after it, or the whole clip. */
export const spanAround = (ride: FollowedRide | undefined, { durationS }: Footage): Span => ({
  startS: ride ? Math.max(0, ride.startS - RUN_UP_S) : 0,
  endS: ride ? Math.min(durationS, ride.endS + RUN_OUT_S) : durationS,
});

/** Crops of this shape over time, to be read with `boxAt`. With no ride, it is the middle of the frame. */
export function followPath(
  { width, height }: Size,
  ride: FollowedRide | undefined,
  aspect: number,
  zoom: ReelZoom,
): RiderBox[] {
  const tallest = Math.min(height, width / aspect);
  const [w, h] = [Math.min(1, (tallest * aspect) / width), tallest / height];
  if (!ride) return [{ t: 0, x: (1 - w) / 2, y: (1 - h) / 2, w, h }];
  const { tightness, mostZoom } = ZOOMS[zoom];
  const framing = {
    frame: { width, height },
    aspect,
    // A tall crop is narrow, so the same rider needs more of it around them.
    tightness: tightness * aspect ** 0.3,
    // A frame with more pixels bears more enlarging.
    minHeight: tallest / Math.max(1, mostZoom * Math.sqrt(Math.min(width, height) / 2160)),
  };
  return ride.shots.flatMap((boxes, index) => {
    const startS = boxes[0]?.t ?? 0;
    const endS = ride.shots[index + 1]?.[0]?.t ?? ride.endS;
    return cameraPath(boxes, framing, { startS, endS, fps: PATH_FPS });
  });
}

/**
 * Puts clips on one clock, whose 0 is each one's take-off, or its start where nobody rides. `nudgeS` moves all but the
 * first. The `leader` is the one that lasts longest.
 */
export function alignRides(
  sides: { clip: Footage; ride: FollowedRide | undefined }[],
  nudgeS = 0,
): { offsetsS: number[]; span: Span; leader: number } {
  const [only, second] = sides;
  // A lone clip keeps its own clock, and so its place when the ride changes.
  if (only && !second) return { offsetsS: [0], span: spanAround(only.ride, only.clip), leader: 0 };
  const placed = sides.map(({ clip, ride }, side) => {
    const offsetS = Math.min((ride?.startS ?? 0) + (side > 0 ? nudgeS : 0), clip.durationS - 0.5);
    return { offsetS, endS: spanAround(ride, clip).endS - offsetS };
  });
  const offsetsS = placed.map(({ offsetS }) => offsetS);
  const startS = 0 - Math.min(RUN_UP_S, ...offsetsS);
  const ends = placed.map(({ endS }) => endS);
  const endS = Math.max(...ends);
  return { offsetsS, span: { startS, endS }, leader: ends.indexOf(endS) };
}
