import { boxAt, cameraPath, shotsOf, type Box, type RiderBox, type Riders } from '../riders/index.ts';
import type { Rect, Size } from './crops.ts';
import {
  REEL_LIMITS,
  type Cut,
  type FollowedRide,
  type ReelShape,
  type ReelStyle,
  type ReelZoom,
} from './reels.ts';

export const REEL_SIZES: Record<ReelShape, Size> = {
  '9:16': { width: 1080, height: 1920 },
  '4:5': { width: 1080, height: 1350 },
  '16:9': { width: 1920, height: 1080 },
};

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
/** Seconds of the clip that are slowed, at half and at quarter speed. */
const SLOWED_S = { 0.5: 1.6, 0.25: 1 };

export interface Footage extends Size {
  durationS: number;
  fps: number;
}

export interface Span {
  startS: number;
  endS: number;
}

/** One clip's part of a reel. The player and the renderer both follow it, so they agree. */
export interface CutPlan extends Span {
  /** The place in the clip's rides of the one that is followed. */
  ride: number | null;
  bestS: number;
  slow: (Span & { rate: number }) | null;
  /** Once slowed. */
  lengthS: number;
  /** Where the footage lies in the reel. What it leaves bare shows the same footage, blurred. */
  picture: Rect;
}

const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));
const lengthOf = ({ startS, endS }: Span): number => endS - startS;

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

const USUAL_RATES = [30, 29.97, 25, 24, 23.976];

/** The usual rate that is a whole share of the clip's, so that motion stays even, or else 30. */
export function reelFps(sourceFps: number): number {
  const misfit = (fps: number): number => Math.abs(sourceFps / fps / Math.round(sourceFps / fps) - 1);
  const best = USUAL_RATES.reduce((best, fps) => (misfit(fps) < misfit(best) - 1e-4 ? fps : best));
  return misfit(best) < 0.02 ? best : 30;
}

function chooseSpan(cut: Cut, around: Span, bestS: number, durationS: number): Span {
  const { shortestCutS, longestCutS } = REEL_LIMITS;
  const usualS = clamp(bestS - longestCutS / 2, around.startS, around.endS - longestCutS);
  const earliestS = cut.endS !== undefined && cut.endS <= usualS ? 0 : usualS;
  const startS = clamp(cut.startS ?? earliestS, 0, durationS - shortestCutS);
  const endS = cut.endS ?? (around.endS > startS ? around.endS : durationS);
  return { startS, endS: Math.min(durationS, clamp(endS, startS + shortestCutS, startS + longestCutS)) };
}

function fitted(footage: Size, reel: Size): Rect {
  const scale = Math.min(reel.width / footage.width, reel.height / footage.height);
  const even = (length: number): number => 2 * Math.round(length / 2);
  const side = (length: number): number => Math.max(4, even(length * scale));
  const [width, height] = [side(footage.width), side(footage.height)];
  return { width, height, left: even((reel.width - width) / 2), top: even((reel.height - height) / 2) };
}

export function planCut(
  cut: Cut,
  style: Pick<ReelStyle, 'shape' | 'zoom' | 'slow'>,
  footage: Footage,
  rides: FollowedRide[],
): CutPlan {
  const place = cut.ride === null || (cut.ride !== undefined && rides[cut.ride]) ? cut.ride : mainRide(rides);
  const ride = rides[place ?? -1];
  const span = chooseSpan(cut, spanAround(ride, footage), ride?.bestS ?? 0, footage.durationS);
  const { startS, endS } = span;
  const bestS = ride && ride.bestS >= startS && ride.bestS <= endS ? ride.bestS : (startS + endS) / 2;

  const rate = footage.fps > 95 ? 0.25 : 0.5;
  const slowedS = Math.min(SLOWED_S[rate], lengthOf(span));
  const slowFromS = clamp(bestS - slowedS / 2, startS, endS - slowedS);
  const reel = REEL_SIZES[style.shape];
  return {
    ...span,
    ride: place ?? null,
    bestS,
    slow: style.slow ? { startS: slowFromS, endS: slowFromS + slowedS, rate } : null,
    lengthS: lengthOf(span) + (style.slow ? slowedS * (1 / rate - 1) : 0),
    // With nobody to follow, a crop could lose the surfer.
    picture: ride || style.zoom === 'tight' ? { left: 0, top: 0, ...reel } : fitted(footage, reel),
  };
}

/** The moment of the clip that is on show `t` seconds into its part of the reel. */
export function sourceTime({ startS, slow }: CutPlan, t: number): number {
  if (!slow) return startS + t;
  return startS + t - (1 - slow.rate) * clamp(startS + t - slow.startS, 0, lengthOf(slow) / slow.rate);
}

/** The crop for each of a cut's frames. Where a frame of the clip is shown twice, the crop waits with it. */
export function cropsOf(plan: CutPlan, path: RiderBox[], sourceFps: number, fps: number): RiderBox[] {
  return Array.from({ length: Math.max(1, Math.round(plan.lengthS * fps)) }, (_, frame) => {
    const t = Math.floor(sourceTime(plan, frame / fps) * sourceFps + 0.25) / sourceFps;
    return { t, ...boxAt(path, t) };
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
