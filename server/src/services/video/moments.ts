import { randomInt } from 'node:crypto';
import type { Packet } from './packets.ts';
import type { VideoFacts } from './probe.ts';

/** Up to ten seconds of 720p, decoding everything costs little more than seeking. */
const CHEAP_PIXELS = 300e6;
/** Between two keyframes of 4K at 60 fps, reaching one instant costs as much as previewing a whole copy. */
const COSTLY_GROUP_PIXELS = 400e6;
const LEAN_STRETCH_S = 0.25;
/** Of the mean size of the frames between keyframes. Black, frozen and blurred pictures take far less. */
const LEAN_SHARE = 0.15;

const random = (): number => randomInt(2 ** 32) / 2 ** 32;

/** The middle of the stretch that holds the fewest bytes a frame, if that is suspiciously few. */
function leanMoment(packets: Packet[], firstS: number): number[] {
  const meanBytes = (some: Packet[]): number => some.reduce((sum, { bytes }) => sum + bytes, 0) / some.length;
  const between = packets.filter(({ key }) => !key);
  const stretches = Map.groupBy(between, ({ timeS }) => Math.floor((timeS - firstS) / LEAN_STRETCH_S));
  // The last stretch may be one spare frame.
  const [leanest] = [...stretches.values()].slice(0, -1).sort((a, b) => meanBytes(a) - meanBytes(b));
  if (!leanest || meanBytes(leanest) > LEAN_SHARE * meanBytes(between)) return [];
  return [(leanest[Math.floor(leanest.length / 2)]?.timeS ?? firstS) - firstS];
}

/**
 * Where to compare, in seconds after the first frame: one random instant in each equal part of the clip. Nothing in
 * the file moves them. Its frames' sizes can add one.
 */
export function chooseMoments(facts: VideoFacts, packets: Packet[], firstS: number): number[] {
  const { width, height, durationS } = facts;
  const pixels = width * height * packets.length;
  const groupPixels = pixels / packets.filter(({ key }) => key).length;
  const costly = Math.min(width, height) > 1080 && groupPixels > COSTLY_GROUP_PIXELS;
  const parts = (pixels <= CHEAP_PIXELS ? 12 : costly ? 2 : 3) + Math.floor(durationS / 20);
  const drawn = Array.from({ length: parts }, (_, part) => ((part + random()) * durationS) / parts);
  return [...drawn, ...leanMoment(packets, firstS)].sort((a, b) => a - b);
}

const STILLS_COMPARED = 4;

/** A random one of these times from each equal part of them. */
export function chooseStills(timesS: number[]): number[] {
  const parts = Math.min(STILLS_COMPARED, timesS.length);
  const drawn = Array.from({ length: parts }, (_, part) =>
    Math.floor(((part + random()) * timesS.length) / parts),
  );
  return timesS.filter((_, place) => drawn.includes(place));
}
