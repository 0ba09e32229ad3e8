import type { Box, RiderBox } from './rides.ts';

/** How a crop holds a rider. */
export interface Framing {
  /** The picture that is cropped, in pixels. */
  frame: { width: number; height: number };
  /** The crop's width over its height. */
  aspect: number;
  /** The share of the crop's height that the rider should fill. */
  tightness: number;
  /** The crop is no shorter than this many pixels, so that a speck is not enlarged into a blur. */
  minHeight?: number;
}

/** The share of the crop's width that a rider lying flat, or with arms out, may fill. */
const WIDEST_RIDER = 0.72;
/** Seconds over which each move is averaged. */
const EASE_S = { pan: 0.3, tilt: 0.45, lead: 0.8, zoom: 1.6 };
/** A rider who only crouches and stands changes in size by less than this, and the zoom then stays still. */
const STEADY_ZOOM = Math.log(1.4);
/** The most room that is left ahead of the rider, and the least all round, as shares of the crop. */
const [LEAD, MARGIN] = [0.1, 0.1];
/** Ever quicker corrections, in seconds, for a rider whom the eased move would lose. */
const CATCH_UP_S = [0.4, 0.3, 0.2, 0.2, 0.14, 0.14, 0.1, 0.1];

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));
const at = (values: number[], index: number): number => values[clamp(index, 0, values.length - 1)] ?? 0;

/** Where the rider is at `t`: between two boxes, or at the nearer end of the track. */
export function boxAt(boxes: RiderBox[], t: number): Box {
  let [low, high] = [0, boxes.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((boxes[middle]?.t ?? 0) <= t) low = middle;
    else high = middle;
  }
  const [a, b] = [boxes[low], boxes[high]];
  if (!a || !b) return { x: 0, y: 0, w: 1, h: 1 };
  const share = b.t > a.t ? clamp((t - a.t) / (b.t - a.t), 0, 1) : 0;
  const mix = (key: keyof Box): number => a[key] + (b[key] - a[key]) * share;
  return { x: mix('x'), y: mix('y'), w: mix('w'), h: mix('h') };
}

/** Fits a line around each value. Unlike an average, that neither lags nor slows a steady move at its ends. */
function ease(values: number[], spread: number): number[] {
  const reach = Math.ceil(3 * spread);
  const weights = Array.from({ length: reach + 1 }, (_, step) => Math.exp(-0.5 * (step / spread) ** 2));
  return values.map((_, index) => {
    let [sum, sumX, sumXX, sumY, sumXY] = [0, 0, 0, 0, 0];
    for (let x = Math.max(-reach, -index); x <= reach && index + x < values.length; x++) {
      const weight = weights[Math.abs(x)] ?? 0;
      const y = values[index + x] ?? 0;
      sum += weight;
      sumX += weight * x;
      sumXX += weight * x * x;
      sumY += weight * y;
      sumXY += weight * x * y;
    }
    const determinant = sum * sumXX - sumX ** 2;
    return determinant > 1e-9 ? (sumXX * sumY - sumX * sumXY) / determinant : sumY / sum;
  });
}

/** In pixels, before any limit. */
const wantedHeight = ({ w, h }: Box, { frame, aspect, tightness }: Framing): number =>
  Math.max(1, (h * frame.height) / tightness, (w * frame.width) / WIDEST_RIDER / aspect);

function sized(height: number, { frame, aspect, minHeight = 1 }: Framing): Pick<Box, 'w' | 'h'> {
  const fitting = clamp(height, minHeight, Math.min(frame.height, frame.width / aspect));
  return { w: Math.min(1, (fitting * aspect) / frame.width), h: fitting / frame.height };
}

/** The crop for a still: the rider in its middle, as far as the frame's edges allow. */
export function cropAround(rider: Box, framing: Framing): Box {
  const { w, h } = sized(wantedHeight(rider, framing), framing);
  return {
    x: clamp(rider.x + (rider.w - w) / 2, 0, 1 - w),
    y: clamp(rider.y + (rider.h - h) / 2, 0, 1 - h),
    w,
    h,
  };
}

function zoom(riders: Box[], framing: Framing, fps: number): Pick<Box, 'w' | 'h'>[] {
  const wanted = riders.map((rider) => Math.log(wantedHeight(rider, framing)));
  const eased = ease(wanted, EASE_S.zoom * fps);
  const sorted = [...eased].sort((a, b) => a - b);
  const steady = at(sorted, Infinity) - at(sorted, 0) < STEADY_ZOOM;
  return eased.map((height) => sized(Math.exp(steady ? at(sorted, sorted.length >> 1) : height), framing));
}

/** Along one axis: a middle and a length. */
type Extent = [middle: number, length: number];

/** Eases towards each aim, bent where the rider would leave the crop or the crop the frame. Gives the crop's near edges. */
function follow(aims: number[], riders: Extent[], lengths: number[], easeS: number, fps: number): number[] {
  const inFrame = (middle: number, index: number): number =>
    clamp(middle, at(lengths, index) / 2, 1 - at(lengths, index) / 2);
  const allowed = (middle: number, index: number): number => {
    const [rider = middle, length = 0] = riders[index] ?? [];
    // Where the rider fills the crop, holding their edges would copy every shake.
    const slack = Math.max(at(lengths, index) * (0.5 - MARGIN) - length / 2, at(lengths, index) * MARGIN);
    return inFrame(clamp(middle, rider - slack, rider + slack), index);
  };
  let path = ease(aims.map(inFrame), easeS * fps);
  for (const seconds of CATCH_UP_S) {
    const faults = path.map((middle, index) => allowed(middle, index) - middle);
    const corrections = ease(faults, seconds * fps);
    path = path.map((middle, index) => middle + 1.5 * at(corrections, index));
  }
  return path.map((middle, index) => inFrame(middle, index) - at(lengths, index) / 2);
}

/**
 * A crop for each frame from `startS` to `endS`, as a camera operator would move it: eased, with room ahead of the
 * rider, and zooming only as they come nearer or go away. Give it one ride's boxes, since it would pan across a cut.
 */
export function cameraPath(
  boxes: RiderBox[],
  framing: Framing,
  { startS, endS, fps }: { startS: number; endS: number; fps: number },
): RiderBox[] {
  const times = Array.from(
    { length: Math.max(1, Math.round((endS - startS) * fps)) },
    (_, n) => startS + n / fps,
  );
  const riders = times.map((t) => boxAt(boxes, t));
  const sizes = zoom(riders, framing, fps);
  const [widths, heights] = [sizes.map(({ w }) => w), sizes.map(({ h }) => h)];
  const across = riders.map(({ x, w }): Extent => [x + w / 2, w]);
  const down = riders.map(({ y, h }): Extent => [y + h / 2, h]);

  const course = ease(
    across.map(([middle]) => middle),
    EASE_S.lead * fps,
  );
  const speeds = course.map((_, n) => ((at(course, n + 1) - at(course, n - 1)) * fps) / 2);
  const ahead = across.map(
    ([middle], n) => middle + LEAD * at(widths, n) * Math.tanh((3 * at(speeds, n)) / at(widths, n)),
  );
  const lefts = follow(ahead, across, widths, EASE_S.pan, fps);
  const tops = follow(
    down.map(([middle]) => middle),
    down,
    heights,
    EASE_S.tilt,
    fps,
  );
  return times.map((t, n) => ({ t, x: at(lefts, n), y: at(tops, n), w: at(widths, n), h: at(heights, n) }));
}
