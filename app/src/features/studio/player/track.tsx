import type { Span } from '@surf/core/studio';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useStrings } from '@/platform/i18n';
import { sliderProps } from '@/ui/slider';
import { overFootage, radius, TARGET, themedStyles } from '@/ui/theme';
import { clamp } from '../stage/viewport';
import type { Playhead } from './playhead';
import { strings } from './strings';

const [HANDLE, HEAD] = [16, 4];
const STEP_S = 0.1;

type Grip = keyof Span | 'head';

interface Props {
  /** The time from one end of the track to the other. */
  range: Span;
  playhead: Playhead;
  /** True while a finger is on the track, when playing should wait. */
  onHold: (held: boolean) => void;
  /** The part that is kept, whose ends can be dragged. */
  trim?: { span: Span; onMove: (end: keyof Span, toS: number) => void };
  /** What lies behind, given its width. */
  ground?: (width: number) => ReactNode;
}

/** Has the value that a screen reader announces, apart from the track, which would otherwise render each second. */
function Position({
  range,
  playhead,
  onSeek,
}: Pick<Props, 'range' | 'playhead'> & { onSeek: (toS: number) => void }): ReactNode {
  const t = useStrings(strings);
  const seconds = useStore(playhead, ({ atS }) => Math.max(0, Math.floor(atS - range.startS)));
  return (
    <View
      {...sliderProps(t.position, (steps) => onSeek(playhead.getState().atS + steps * STEP_S))}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(range.endS - range.startS)}
      aria-valuenow={seconds}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A seek bar, which can also trim. */
export function Track({ range, playhead, onHold, trim, ground }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const [outer, setOuter] = useState(0);
  const width = Math.max(1, outer - 2 * HANDLE);
  const { startS } = range;
  const perS = width / (range.endS - startS);
  const xOf = (atS: number): number => HANDLE + (atS - startS) * perS;
  const kept = trim?.span ?? range;
  const seek = (toS: number): void => playhead.seek(clamp(toS, kept.startS, kept.endS));

  const held = useRef<{ grip: Grip; slip: number }>({ grip: 'head', slip: 0 });
  const dragTo = ({ x }: { x: number }): void => {
    const { grip, slip } = held.current;
    const toS = clamp(startS + (x - slip - HANDLE) / perS, startS, range.endS);
    if (grip === 'head') seek(toS);
    else trim?.onMove(grip, toS);
  };
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin({ x }) {
      const end = x < xOf((kept.startS + kept.endS) / 2) ? 'startS' : 'endS';
      const slip = x - xOf(kept[end]);
      held.current = trim && Math.abs(slip) < TARGET * 0.6 ? { grip: end, slip } : { grip: 'head', slip: 0 };
      onHold(true);
      if (held.current.grip === 'head') dragTo({ x });
    },
    onUpdate: dragTo,
    onFinalize: () => onHold(false),
  });

  const atS = useSharedValue(startS);
  useEffect(() => playhead.subscribe((position) => atS.set(position.atS)), [playhead, atS]);
  const head = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, Math.min(width, (atS.get() - startS) * perS)) }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setOuter(nativeEvent.layout.width)}
        style={styles.track}
      >
        {ground ? ground(width) : <View style={styles.line} />}
        <Position range={range} playhead={playhead} onSeek={seek} />
        {trim && (
          <>
            <View style={[styles.cutOff, { left: HANDLE, width: xOf(kept.startS) - HANDLE }]} />
            <View style={[styles.cutOff, { left: xOf(kept.endS), right: HANDLE }]} />
            <View
              style={[styles.kept, { left: xOf(kept.startS), width: (kept.endS - kept.startS) * perS }]}
            />
            {(['startS', 'endS'] as const).map((end) => (
              <View
                key={end}
                {...sliderProps(t[end], (steps) =>
                  trim.onMove(end, clamp(kept[end] + steps * STEP_S, startS, range.endS)),
                )}
                aria-valuemin={0}
                aria-valuemax={range.endS}
                aria-valuenow={Math.round(kept[end] * 10) / 10}
                style={[
                  styles.handle,
                  styles[end],
                  { left: xOf(kept[end]) - (end === 'startS' ? HANDLE : 0) },
                ]}
              >
                <View style={styles.grip} />
              </View>
            ))}
          </>
        )}
        <Animated.View style={[styles.head, !ground && styles.knob, head]} />
      </View>
    </GestureDetector>
  );
}

const across = { position: 'absolute', top: 0, bottom: 0 } as const;

const useStyles = themedStyles((colors) => ({
  track: { height: TARGET + 4, justifyContent: 'center', paddingHorizontal: HANDLE, cursor: 'pointer' },
  line: { height: 4, borderRadius: radius.round, backgroundColor: colors.chosen },
  cutOff: { ...across, backgroundColor: `${colors.ground}B8`, pointerEvents: 'none' },
  kept: {
    ...across,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.sea,
    pointerEvents: 'none',
  },
  handle: {
    ...across,
    width: HANDLE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sea,
  },
  startS: { borderTopLeftRadius: radius.sm, borderBottomLeftRadius: radius.sm },
  endS: { borderTopRightRadius: radius.sm, borderBottomRightRadius: radius.sm },
  grip: { width: 3, height: 18, borderRadius: radius.round, backgroundColor: colors.onSea },
  head: {
    position: 'absolute',
    left: HANDLE - HEAD / 2,
    width: HEAD,
    height: TARGET - 2,
    borderRadius: radius.round,
    backgroundColor: overFootage.ink,
    pointerEvents: 'none',
  },
  knob: { left: HANDLE / 2, width: HANDLE, height: HANDLE },
}));
