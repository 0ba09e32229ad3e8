import type { Span } from '@surf/core/uploads';
import { memo, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { sliderProps } from '@/ui/slider';
import { radius, TARGET, themedStyles } from '@/ui/theme';
import { strings } from '../strings';
import type { Playhead } from '../use-playhead';
import { useDrag } from './use-drag';

interface Props {
  durationS: number;
  marks: Span[];
  suggestions: Span[];
  playhead: Playhead;
}

const placed = ({ startS, endS }: Span, durationS: number): ViewStyle => ({
  left: `${(100 * startS) / durationS}%`,
  width: `${(100 * (endS - startS)) / durationS}%`,
});

const Rides = memo(function Rides({ durationS, marks, suggestions }: Omit<Props, 'playhead'>): ReactNode {
  const styles = useStyles();
  return [...suggestions, ...marks].map((span, place) => (
    <View
      key={place}
      style={[styles.ride, place < suggestions.length && styles.suggested, placed(span, durationS)]}
    />
  ));
});

/** The whole recording, with its rides. A touch goes there. */
export function Overview({ playhead, ...rides }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const format = useFormat();
  const [width, setWidth] = useState(1);
  const { durationS } = rides;
  const { atS } = playhead;
  const goTo = (x: number, dx = 0): number => {
    playhead.seek(((x + dx) / width) * durationS);
    return x;
  };
  return (
    <View
      {...useDrag({ onStart: goTo, onMove: goTo })}
      {...sliderProps(t.position, playhead.step)}
      // The cutter's own keys move the playhead, and go further.
      onKeyDown={undefined}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationS)}
      aria-valuenow={Math.round(atS)}
      aria-valuetext={format.length(atS)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.target}
    >
      <View style={styles.track}>
        <Rides {...rides} />
        <View style={[styles.playhead, { left: `${(100 * atS) / durationS}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { height: TARGET, justifyContent: 'center', cursor: 'pointer' },
  track: { height: 14, borderRadius: radius.sm, backgroundColor: colors.sunken, pointerEvents: 'none' },
  ride: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  suggested: { top: 3, bottom: 3, backgroundColor: colors.sea },
  playhead: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.ink,
  },
}));
