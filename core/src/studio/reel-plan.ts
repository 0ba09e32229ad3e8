import { boxAt, type RiderBox } from '../riders/index.ts';
import type { Rect, Size } from './crops.ts';
import { lengthOf, mainRide, spanAround, type Footage, type Span } from './following.ts';
import {
  REEL_LIMITS,
  type Cut,
  type FollowedRide,
  type Overlay,
  type ReelShape,
  type ReelStyle,
} from './reels.ts';

export const REEL_SIZES: Record<ReelShape, Size> = {
  '9:16': { width: 1080, height: 1920 },
  '4:5': { width: 1080, height: 1350 },
  '16:9': { width: 1920, height: 1080 },
};

/** Seconds of the clip that are slowed, at half and at quarter speed. */
const SLOWED_S = { 0.5: 1.6, 0.25: 1 };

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

/** What is laid over a cut, from the back. Lettering goes at the top, unless the rider is often up there. */
export function overlaysFor(
  { lettering, credit }: ReelStyle,
  { startS, endS }: Span,
  ride: FollowedRide | undefined,
  camera: RiderBox[],
): Overlay[] {
  const credits: Overlay[] = credit ? ['credit'] : [];
  if (lettering === 'none') return credits;
  const highness = (ride?.shots.flat() ?? [])
    .filter(({ t }) => t >= startS && t <= endS)
    .map(({ t, y, h }) => {
      const crop = boxAt(camera, t);
      return Number((y - crop.y) / crop.h < 0.28) - Number((y + h - crop.y) / crop.h > 0.64);
    });
  const high = highness.reduce((sum, each) => sum + each, 0) > highness.length / 4;
  return [`${lettering}-${high ? 'bottom' : 'top'}`, ...credits];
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
