import { STRIP_FRAMES, TILE_ASPECT, type Span } from '@surf/core/clips';
import { boxAt, cameraPath, cropAround, type Box, type Framing, type Shot } from '@surf/core/riders';
import { fitSize } from './display.ts';
import { fullSize, type Size } from './moving-crop.ts';
import { previewFps } from './preview.ts';
import type { VideoFacts } from './probe.ts';

/** One frame's crop. */
export interface Grab {
  name: string;
  shot: Shot;
  t: number;
  /** Counted from the start of its shot. */
  frame: number;
  crop: Box;
  size: Size;
  /** Only a picture that stands still may have all of the original's detail. */
  fullDetail: boolean;
}

export interface PlannedShot extends Span {
  crops: Box[];
  grabs: Grab[];
}

export interface CloseUpPlan {
  fps: number;
  /** The size to which the whole frame is shrunk before anything that moves is cut from it. */
  detail: Size;
  output: Size;
  shots: PlannedShot[];
  thumb: Grab;
  strip: Grab[];
  stills: Grab[];
}

/** Nothing unpaid has a longer short side. */
const SHORT_SIDE = 540;
const PORTRAIT = 9 / 16;

/** The least heights are in the source's pixels. Below them, a closer crop shows only a larger blur. */
const VIDEO = { tightness: 0.2, minHeight: 180 };
const TILE = { aspect: TILE_ASPECT, tightness: 0.5, minHeight: 40 };
const STILL = { aspect: 1, tightness: 0.52, minHeight: 64 };

/** A strip plays at about this pace, so its ride runs at its true speed. */
const STRIP_STEP_S = 0.26;
const [RIDES_IN_STRIP, STILLS_OF_ONE_RIDE, MOST_STILLS] = [3, 3, 6];

const even = (length: number): number => Math.max(2, 2 * Math.floor(length / 2));
const lengthOf = ({ ride }: Shot): number => ride.endS - ride.startS;
const byTime = (a: Shot, b: Shot): number => a.startS - b.startS;

/** The whole-frame preview's detail or half the original's, whichever is more, and never more than the source has. */
export function detailLimit(source: VideoFacts, original: Size): Size {
  const [width, height] = fitSize(source, SHORT_SIDE);
  const half = Math.min(
    1,
    Math.max(original.width, original.height) / 2 / Math.max(source.width, source.height),
  );
  return half * source.height > height
    ? { width: even(source.width * half), height: even(source.height * half) }
    : { width, height };
}

/** Portrait, unless the rider is so near that it would cut off their arms. */
function videoAspect(shots: Shot[], frame: Size): number {
  const widths = shots.flatMap(({ boxes }) => boxes.map(({ w }) => w)).sort((a, b) => a - b);
  const needed = (1.1 * (widths[Math.floor(0.75 * widths.length)] ?? 0) * frame.width) / frame.height;
  return Math.min(1, Math.max(PORTRAIT, needed));
}

/** The best moment of each ride. A lone ride also gives its tallest stances, well apart. */
function stillMoments(longestFirst: Shot[], main: Shot): [Shot, number][] {
  const moments = longestFirst.slice(0, MOST_STILLS).map((shot): [Shot, number] => [shot, shot.ride.bestS]);
  if (moments.length > 1) return moments.sort(([, a], [, b]) => a - b);
  const { boxes, ride } = main;
  const apartS = lengthOf(main) / 5;
  const candidates = boxes
    .filter(({ t }) => t > ride.startS + apartS / 2 && t < ride.endS - apartS / 2)
    .filter(({ x, y, w, h }) => x > 0 && y > 0 && x + w < 1 && y + h < 1)
    .sort((a, b) => b.h - a.h);
  for (const { t } of candidates) {
    if (moments.length < STILLS_OF_ONE_RIDE && moments.every(([, taken]) => Math.abs(taken - t) > apartS))
      moments.push([main, t]);
  }
  return moments.sort(([, a], [, b]) => a - b);
}

/** The seconds around the best moment, shared among the rides that the strip shows. */
function stripMoments(shown: Shot[]): [Shot, number][] {
  return shown.flatMap((shot, place) => {
    const count = Math.floor((STRIP_FRAMES + place) / shown.length);
    const { startS, endS, bestS } = shot.ride;
    const stepS = Math.min(STRIP_STEP_S, lengthOf(shot) / count);
    const firstS = Math.max(startS, Math.min(bestS - stepS * ((count - 1) >> 1), endS - stepS * count));
    return Array.from({ length: count }, (_, step): [Shot, number] => [shot, firstS + step * stepS]);
  });
}

/** Decides every crop of a clip's close-ups. Null when there is no ride to crop to. */
export function planCloseUps(shots: Shot[], facts: VideoFacts, original: Size): CloseUpPlan | null {
  const longestFirst = shots.toSorted((a, b) => lengthOf(b) - lengthOf(a));
  const [main] = longestFirst;
  if (!main) return null;
  const [fps, full, detail] = [previewFps(facts), fullSize(facts), detailLimit(facts, original)];
  const firstFrame = ({ startS }: Shot): number => Math.round(startS * fps);
  const frameCount = (shot: Shot): number => Math.max(1, Math.round(shot.endS * fps) - firstFrame(shot));
  const spanOf = (shot: Shot): Span => ({
    startS: firstFrame(shot) / fps,
    endS: (firstFrame(shot) + frameCount(shot)) / fps,
  });
  const pathOf = (shot: Shot, framing: Framing): Box[] =>
    cameraPath(shot.boxes, framing, { ...spanOf(shot), fps });
  const moment = (shot: Shot, t: number): Pick<Grab, 'shot' | 't' | 'frame'> => ({
    shot,
    t,
    frame: Math.max(0, Math.min(frameCount(shot) - 1, Math.round(t * fps) - firstFrame(shot))),
  });
  const still = (name: string, shot: Shot, t: number, framing: typeof TILE, height: number): Grab => ({
    ...moment(shot, t),
    name,
    crop: cropAround(boxAt(shot.boxes, t), { ...framing, frame: full }),
    size: { width: even(height * framing.aspect), height },
    fullDetail: true,
  });

  const thumb = still('thumb', main, main.ride.bestS, TILE, 270);
  const stills = stillMoments(longestFirst, main).map(([shot, t], n) =>
    still(`still${n}`, shot, t, STILL, SHORT_SIDE),
  );
  const inStrip = longestFirst.slice(0, RIDES_IN_STRIP).sort(byTime);
  const tilePaths = new Map(inStrip.map((shot) => [shot, pathOf(shot, { ...TILE, frame: detail })]));
  const strip = stripMoments(inStrip).map(([shot, t], n): Grab => {
    const when = moment(shot, t);
    const { h } = tilePaths.get(shot)?.[when.frame] ?? thumb.crop;
    // At four frames a second an eased pan is lost, so only the zoom is the camera's.
    const rider = boxAt(shot.boxes, t);
    const steady = { x: rider.x + rider.w / 2, y: rider.y + rider.h / 2, w: 0, h: 0 };
    const crop = cropAround(steady, { ...TILE, frame: detail, minHeight: h * detail.height });
    return {
      ...when,
      name: `strip${n}`,
      crop,
      size: { width: 180 * TILE_ASPECT, height: 180 },
      fullDetail: false,
    };
  });

  const aspect = videoAspect(shots, detail);
  const grabs = [thumb, ...stills, ...strip];
  const planned = shots.map((shot) => ({
    ...spanOf(shot),
    crops: pathOf(shot, { ...VIDEO, aspect, frame: detail }),
    grabs: grabs.filter((grab) => grab.shot === shot),
  }));
  // A small crop is enlarged only as far as keeps the watermark crisp; the player does the rest.
  const widest = planned.flatMap(({ crops }) => crops).reduce((most, { w }) => Math.max(most, w), 0);
  const width = widest * detail.width > 360 ? SHORT_SIDE : 360;
  return {
    fps,
    detail,
    output: { width, height: even(width / aspect) },
    shots: planned,
    thumb,
    strip,
    stills,
  };
}
