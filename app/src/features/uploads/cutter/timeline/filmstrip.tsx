import { keyframeIndex, markAt, moveEdge, type Marking, type Span } from '@surf/core/uploads';
import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { Badge } from '@/ui/feedback';
import { space, themedStyles } from '@/ui/theme';
import type { Part } from '../store';
import { strings } from '../strings';
import type { History } from '../use-marking';
import type { Opened } from '../use-opened';
import type { Playhead } from '../use-playhead';
import { Handle } from './handle';
import { Pictures } from './pictures';
import { useDrag } from './use-drag';

const EDGES = ['startS', 'endS'] as const;
/** Keyframes closer than this would be drawn as a smear. */
const LEAST_TICK_PX = 4;

interface Props {
  parts: Part[];
  opened: Opened;
  history: History;
  suggestions: Span[];
  playhead: Playhead;
  /** The seconds that fit across it. */
  spanS: number;
}

function nearestMark(marking: Marking, atS: number): number {
  const gapsS = marking.marks.map(({ startS, endS }) => Math.max(startS - atS, atS - endS));
  const held = markAt(marking, atS);
  return held >= 0 ? held : gapsS.indexOf(Math.min(...gapsS));
}

/** The footage slides under a playhead that stays in the middle, so that a thumb never covers it. */
export function Filmstrip({ parts, opened, history, suggestions, playhead, spanS }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const format = useFormat();
  const { recording } = opened;
  const { keyframesS } = recording;
  const [width, setWidth] = useState(0);
  // While a handle is held the strip stands still, and the picture shows the handle's frame.
  const [held, setHeld] = useState<{ marking: Marking; index: number; middleS: number } | null>(null);
  const { marking, index, middleS } = held ?? {
    marking: history.marking,
    index: nearestMark(history.marking, playhead.atS),
    middleS: playhead.atS,
  };
  const [fromS, toS, pxPerS] = [middleS - spanS / 2, middleS + spanS / 2, width / spanS];
  const xOf = (atS: number): number => (atS - fromS) * pxPerS;
  const inView = ({ startS, endS }: Span): boolean => endS > fromS && startS < toS;
  const placed = ({ startS, endS }: Span): ViewStyle => {
    const left = Math.max(-space.xs, xOf(startS));
    return { left, width: Math.min(width + space.xs, xOf(endS)) - left };
  };

  const scrub = useDrag({
    onStart() {
      playhead.setRate(0);
      return playhead.atS;
    },
    onMove: (atS, dx) => playhead.seek(atS - dx / pxPerS),
  });
  const moved = (edge: keyof Span, wantedS: number): Marking => {
    const next = moveEdge(recording, marking, index, edge, wantedS);
    playhead.setRate(0);
    playhead.seek(next.marks[index]?.[edge] ?? wantedS);
    return next;
  };
  const stepped = (edge: keyof Span, atS: number, steps: number): number =>
    edge === 'endS' ? atS + steps / 2 : (keyframesS[keyframeIndex(keyframesS, atS) + steps] ?? atS);
  const drop = (): void => {
    if (held) history.change(held.marking);
    setHeld(null);
  };

  const ticksS = keyframesS.slice(keyframeIndex(keyframesS, fromS), keyframeIndex(keyframesS, toS) + 1);
  const mark = marking.marks[index];
  const begun =
    marking.inS === null ? [] : [{ startS: marking.inS, endS: Math.max(marking.inS, middleS) + 2 / pxPerS }];
  return (
    <View {...scrub} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.strip}>
      {width > 0 && (
        <>
          <View style={styles.film}>
            <Pictures {...{ parts, opened, fromS, toS, pxPerS }} />
            {suggestions.filter(inView).map((span) => (
              <View key={span.endS} style={[styles.span, styles.suggested, placed(span)]}>
                {(span.endS - span.startS) * pxPerS > 80 && <Badge onFootage label={t.suggested} />}
              </View>
            ))}
            {[...marking.marks, ...begun].map(
              (span, place) =>
                inView(span) && (
                  <View key={place} style={[styles.span, begun.includes(span) && styles.begun, placed(span)]}>
                    {(span.endS - span.startS) * pxPerS > 56 && (
                      <Badge onFootage label={format.length(span.endS - span.startS)} />
                    )}
                  </View>
                ),
            )}
          </View>
          {ticksS.length * LEAST_TICK_PX < width &&
            ticksS.map((atS) => (
              <View
                key={atS}
                style={[styles.tick, atS === mark?.startS && styles.snapped, { left: xOf(atS) }]}
              />
            ))}
          <View style={styles.handles}>
            {mark &&
              inView(mark) &&
              EDGES.map((edge) => (
                <Handle
                  key={edge}
                  {...{ edge, pxPerS }}
                  atS={mark[edge]}
                  x={xOf(mark[edge])}
                  onDrag={(wantedS) => setHeld({ marking: moved(edge, wantedS), index, middleS })}
                  onDrop={drop}
                  onStep={(steps) => history.change(moved(edge, stepped(edge, mark[edge], steps)))}
                />
              ))}
          </View>
          <View style={[styles.playhead, { left: xOf(playhead.atS) }]} />
        </>
      )}
    </View>
  );
}

const FILM = { position: 'absolute', top: 6, left: 0, right: 0, height: 72 } as const;

const useStyles = themedStyles((colors) => ({
  strip: { height: 94, overflow: 'hidden', cursor: 'pointer', userSelect: 'none' },
  film: { ...FILM, pointerEvents: 'none' },
  handles: { ...FILM, pointerEvents: 'box-none' },
  span: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    padding: 2,
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.accent,
  },
  suggested: { borderStyle: 'dashed', borderColor: colors.sea },
  begun: { borderStyle: 'dashed' },
  tick: { position: 'absolute', top: 82, width: 2, height: 5, marginLeft: -1, backgroundColor: colors.muted },
  snapped: { top: 78, width: 4, height: 14, marginLeft: -2, backgroundColor: colors.accent },
  playhead: {
    position: 'absolute',
    top: 0,
    height: 84,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
