import {
  dropAt,
  keepRide,
  markAt,
  markIn,
  markOut,
  suggestionAt,
  type Cuttable,
  type Span,
} from '@surf/core/uploads';
import type { History } from './use-marking';
import type { Playhead } from './use-playhead';

type Name =
  | 'playPause'
  | 'keep'
  | 'markIn'
  | 'markOut'
  | 'drop'
  | 'undo'
  | 'redo'
  | 'previous'
  | 'next'
  | 'zoomIn'
  | 'zoomOut';

/** What a key or a button does. One that cannot be done now is missing. */
export type Commands = Partial<Record<Name, () => void>>;

/** The fewest seconds that the filmstrip shows. */
const CLOSEST_S = 5;

interface Editing {
  on: Cuttable;
  history: History;
  suggestions: Span[];
  playhead: Playhead;
  spanS: number;
  setSpanS: (spanS: number) => void;
}

export function commandsFor({ on, history, suggestions, playhead, spanS, setSpanS }: Editing): Commands {
  const { marking, change, undo, redo } = history;
  const { atS, rate } = playhead;
  const startsS = [...marking.marks, ...suggestions].map(({ startS }) => startS).sort((a, b) => a - b);
  const goTo = (toS: number | undefined): Commands[Name] =>
    toS === undefined ? undefined : () => playhead.seek(toS);
  const droppable = markAt(marking, atS) >= 0 || suggestionAt(suggestions, atS) || marking.inS !== null;
  return {
    undo,
    redo,
    playPause: () => playhead.setRate(rate === 0 ? 1 : 0),
    keep: () => change(keepRide(on, marking, suggestions, atS)),
    markIn: () => change(markIn(on, marking, atS)),
    markOut: () => change(markOut(on, marking, atS)),
    drop: droppable ? () => change(dropAt(marking, suggestions, atS)) : undefined,
    previous: goTo(startsS.findLast((startS) => startS < atS - 1)),
    next: goTo(startsS.find((startS) => startS > atS + 0.1)),
    zoomIn: spanS > CLOSEST_S ? () => setSpanS(spanS / 2) : undefined,
    zoomOut: spanS < on.durationS ? () => setSpanS(spanS * 2) : undefined,
  };
}
