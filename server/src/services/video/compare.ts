import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { isFirstLook } from '@surf/core/uploads';
import { fitSize } from './display.ts';
import { VideoRejected } from './ffmpeg.ts';
import { likenessOf, type Likeness } from './likeness.ts';
import { chooseMoments, chooseStills } from './moments.ts';
import {
  framesShown,
  indexVideo,
  picturesAt,
  type IndexedVideo,
  type Picture,
  type Video,
} from './pictures.ts';
import type { VideoFacts } from './probe.ts';

const LENGTH_TOLERANCE_S = 0.3;
/** Encoders round a copy's sides to a multiple of 2 or 16. */
const ASPECT_TOLERANCE = 0.03;
/** A copy may drop to 30 fps, and no further. */
const MIN_RATE_SHARE = 0.75;
/** What surfers were shown of the copy. */
const SHORT_SIDE = 540;
/** Bounds the pictures held in memory, whatever the clip's length and frame rate. */
const MOMENTS_AT_ONCE = 6;
const FRAMES_A_MOMENT = 8;

function sameOutline(original: VideoFacts, copy: VideoFacts): boolean {
  const aspectGap = Math.abs((copy.width / copy.height) * (original.height / original.width) - 1);
  return Math.abs(original.durationS - copy.durationS) <= LENGTH_TOLERANCE_S && aspectGap <= ASPECT_TOLERANCE;
}

/** A copy that is larger or jerkier than its original makes a poor preview, even of the same ride. */
const suitsAsPreview = (original: VideoFacts, copy: VideoFacts): boolean =>
  Math.min(copy.width, copy.height) <= 1.05 * Math.min(original.width, original.height) &&
  copy.fps >= MIN_RATE_SHARE * Math.min(30, original.fps);

/** The frames of the original and of the copy that are held against each other. */
interface Moment {
  oursS: number[];
  theirsS: number[];
}

function motionMoments(ours: IndexedVideo, theirs: IndexedVideo): Moment[] {
  const stepS = 1 / Math.max(theirs.facts.fps, 1);
  // Whichever frames the copy dropped, it kept one of this many in a row, and near its true time.
  const inARow = Math.max(2, Math.ceil(ours.facts.fps * stepS - 0.01));
  const spanS = (inARow - 1) / ours.facts.fps;
  const endS = Math.min(ours.facts.durationS, theirs.facts.durationS) - 2 * stepS;
  return chooseMoments(ours.facts, ours.packets, ours.firstS)
    .map((atS) => Math.min(atS, endS))
    .map((atS) => ({
      oursS: framesShown(ours, atS, atS + spanS).slice(0, FRAMES_A_MOMENT),
      theirsS: framesShown(theirs, atS - stepS, atS + spanS + stepS).slice(0, FRAMES_A_MOMENT),
    }));
}

/** A first look claims nothing about what lies between its stills, so each is held against the frame of its own time. */
function stillMoments(ours: IndexedVideo, theirs: IndexedVideo): Moment[] {
  // A device counts from the first frame that can be decoded.
  const lateS = (ours.framesS[0] ?? ours.firstS) - ours.firstS + 0.5 / ours.facts.fps;
  return chooseStills(theirs.framesS).map((stillS) => {
    const atS = stillS - theirs.firstS + lateS;
    return { oursS: framesShown(ours, atS, atS), theirsS: [stillS] };
  });
}

async function* likenesses(original: Video, copy: Video, signal?: AbortSignal): AsyncGenerator<Likeness> {
  const [ours, theirs] = await Promise.all([indexVideo(original), indexVideo(copy)]);
  const size = fitSize(copy.facts, SHORT_SIDE);
  const moments = (isFirstLook(copy.facts) ? stillMoments : motionMoments)(ours, theirs);
  for (let first = 0; first < moments.length; first += MOMENTS_AT_ONCE) {
    const some = moments.slice(first, first + MOMENTS_AT_ONCE);
    const [originals, copies] = await Promise.all([
      picturesAt(
        ours,
        some.flatMap(({ oursS }) => oursS),
        size,
        signal,
      ),
      picturesAt(
        theirs,
        some.flatMap(({ theirsS }) => theirsS),
        size,
        signal,
      ),
    ]);
    const among = (pictures: Map<number, Picture>, timesS: number[]): Picture[] =>
      timesS.flatMap((timeS) => pictures.get(timeS) ?? []);
    for (const { oursS, theirsS } of some) {
      yield likenessOf(
        among(originals, oursS),
        among(copies, theirsS),
        (original.facts.log ?? original.facts.hdr) ? 'hdr' : 'sdr',
      );
      await yieldToRequests();
    }
  }
}

/** Whether an original holds what its copy showed, judged at moments that its maker cannot foresee. */
export async function compareWithCopy(original: Video, copy: Video, signal?: AbortSignal): Promise<Likeness> {
  if (!sameOutline(original.facts, copy.facts)) return 'differs';
  // A device copies log footage flat. That is the same ride, but the original makes the truer preview.
  const flat = { ...original, facts: { ...original.facts, log: null } };
  if (original.facts.log && (await compareWithCopy(flat, copy, signal)) !== 'differs') return 'doubtful';
  let worst: Likeness = suitsAsPreview(original.facts, copy.facts) ? 'same' : 'doubtful';
  try {
    for await (const likeness of likenesses(original, copy, signal)) {
      if (likeness === 'differs') return likeness;
      if (likeness === 'doubtful') worst = likeness;
    }
    return worst;
  } catch (error) {
    if (error instanceof VideoRejected) return 'differs';
    throw error;
  }
}
