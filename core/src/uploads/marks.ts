import { MIN_CLIP_S } from '../clips/index.ts';

/** Seconds into a recording. */
export interface Span {
  startS: number;
  endS: number;
}

/** Where a recording can be cut. */
export interface Cuttable {
  durationS: number;
  /** In order, and never empty. A cut can start only at one of these. */
  keyframesS: number[];
  /** What keeps a cut within a clip's limits of length and size. */
  longestCutS: number;
}

/** A ride to keep. */
export interface Mark extends Span {
  /** Of the file that it became, until it is changed. */
  fingerprint?: string;
}

/** What the filmer has decided, all of which can be undone. */
export interface Marking {
  marks: Mark[];
  rejected: Span[];
  /** A start that waits for its end. */
  inS: number | null;
}

export const NO_MARKING: Marking = { marks: [], rejected: [], inS: null };

/** A player reports a time a little off the one that it was sent to. */
const SLACK_S = 0.02;
/** A clip measured a frame short must still be long enough. */
const SHORTEST_S = MIN_CLIP_S + 0.1;
/** How far back "the ride that just happened" reaches: the paddle and an ordinary ride. */
const RIDE_S = 15;
/** A suggestion or a mark that ended this recently is still the ride at hand. */
const RECENT_S = 4;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));
const holds = ({ startS, endS }: Span, atS: number, afterS = SLACK_S): boolean =>
  atS >= startS - SLACK_S && atS <= endS + afterS;
const sharedS = (a: Span, b: Span): number => Math.min(a.endS, b.endS) - Math.max(a.startS, b.startS);

/** The place of the keyframe at or before a time, or of the first. */
export function keyframeIndex(keyframesS: number[], atS: number): number {
  let [low, high] = [0, keyframesS.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((keyframesS[middle] ?? 0) <= atS + SLACK_S) low = middle;
    else high = middle - 1;
  }
  return low;
}

export const keyframeBefore = (keyframesS: number[], atS: number): number =>
  keyframesS[keyframeIndex(keyframesS, atS)] ?? 0;

/** The nearest span that can be a clip. Its start moves back to a keyframe, so that none of the ride is lost. */
export function fitSpan({ durationS, keyframesS, longestCutS }: Cuttable, wanted: Span): Span {
  const startS = keyframeBefore(keyframesS, Math.min(wanted.startS, durationS - SHORTEST_S));
  return { startS, endS: Math.min(durationS, clamp(wanted.endS, startS + SHORTEST_S, startS + longestCutS)) };
}

/** Moves one end of a mark, as far as the other end and a clip's limits let it. */
export function moveEdge(
  on: Cuttable,
  marking: Marking,
  index: number,
  edge: keyof Span,
  toS: number,
): Marking {
  const moved = (mark: Mark): Mark => {
    const wanted =
      edge === 'startS' ? { ...mark, startS: Math.min(toS, mark.endS - SHORTEST_S) } : { ...mark, endS: toS };
    const span = fitSpan(on, wanted);
    const same = span.startS === mark.startS && span.endS === mark.endS;
    return same || (edge === 'startS' && span.endS < mark.endS) ? mark : span;
  };
  return { ...marking, marks: marking.marks.map((mark, place) => (place === index ? moved(mark) : mark)) };
}

/** The place of the mark at the playhead, or -1. */
export const markAt = ({ marks }: Marking, atS: number): number =>
  marks.findLastIndex((mark) => holds(mark, atS));

export const suggestionAt = (suggestions: Span[], atS: number): Span | undefined =>
  suggestions.findLast((span) => holds(span, atS, RECENT_S));

/** Keeping the same span twice keeps it once. */
export function keep(on: Cuttable, marking: Marking, wanted: Span): Marking {
  const span = fitSpan(on, wanted);
  const repeat = marking.marks.some(
    ({ startS, endS }) => startS === span.startS && Math.abs(endS - span.endS) < 0.5,
  );
  return { ...marking, inS: null, marks: repeat ? marking.marks : [...marking.marks, span] };
}

export function markIn(on: Cuttable, marking: Marking, atS: number): Marking {
  const index = markAt(marking, atS);
  const inside = atS < (marking.marks[index]?.endS ?? 0) - SHORTEST_S;
  return inside
    ? { ...moveEdge(on, marking, index, 'startS', atS), inS: null }
    : { ...marking, inS: keyframeBefore(on.keyframesS, atS) };
}

/** Ends the ride that was started, or else the mark at hand, or else the ride that just happened. */
export function markOut(on: Cuttable, marking: Marking, atS: number): Marking {
  if (marking.inS !== null && marking.inS < atS) return keep(on, marking, { startS: marking.inS, endS: atS });
  const index = marking.marks.findLastIndex((mark) => holds(mark, atS, RECENT_S));
  if (index >= 0) return moveEdge(on, marking, index, 'endS', atS);
  const earlierEndsS = marking.marks.map(({ endS }) => (endS < atS ? endS : 0));
  return keep(on, marking, {
    startS: Math.max(atS - Math.min(RIDE_S, on.longestCutS / 2), ...earlierEndsS),
    endS: atS,
  });
}

/** "The ride that just happened": the suggestion at hand, where there is one, knows better when it began. */
export function keepRide(on: Cuttable, marking: Marking, suggestions: Span[], atS: number): Marking {
  const suggested = marking.inS === null && suggestionAt(suggestions, atS);
  return suggested ? keep(on, marking, suggested) : markOut(on, marking, atS);
}

/** Drops the mark at the playhead, or rejects the suggestion there. Neither is suggested again. */
export function dropAt(marking: Marking, suggestions: Span[], atS: number): Marking {
  const dropped = marking.marks[markAt(marking, atS)] ?? suggestionAt(suggestions, atS);
  if (!dropped) return { ...marking, inS: null };
  const { startS, endS } = dropped;
  return {
    ...marking,
    marks: marking.marks.filter((mark) => mark !== dropped),
    rejected: [...marking.rejected, { startS, endS }],
  };
}

/** A buyer wants the paddle before the take-off, and what came after the last turn. */
const LEAD_S = 2;
const TAIL_S = 1.5;
/** Rides that were found this close together are one, seen in two parts. */
const JOINS_S = 1.5;

/** The cuts to offer for the rides that were found, less those that the filmer has dealt with. */
export function suggest(on: Cuttable, found: Span[], { marks, rejected }: Marking): Span[] {
  const rides: Span[] = [];
  for (const ride of [...found].sort((a, b) => a.startS - b.startS)) {
    const last = rides.at(-1);
    if (last && ride.startS - last.endS <= JOINS_S) last.endS = Math.max(last.endS, ride.endS);
    else rides.push({ ...ride });
  }
  const decided = [...marks, ...rejected];
  return rides
    .filter(
      (ride) =>
        !decided.some(
          (span) => sharedS(span, ride) > Math.min(ride.endS - ride.startS, span.endS - span.startS) / 2,
        ),
    )
    .map(({ startS, endS }) => fitSpan(on, { startS: startS - LEAD_S, endS: endS + TAIL_S }));
}
