import type { Span } from '@surf/core/uploads';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { sliderProps } from '@/ui/slider';
import { radius, TARGET, themedStyles } from '@/ui/theme';
import { strings } from '../strings';
import { useDrag } from './use-drag';

interface Props {
  edge: keyof Span;
  atS: number;
  x: number;
  pxPerS: number;
  onDrag: (toS: number) => void;
  onDrop: () => void;
  onStep: (steps: number) => void;
}

/** Its target lies outside the mark, so that the two never cover each other. */
export function Handle({ edge, atS, x, pxPerS, onDrag, onDrop, onStep }: Props): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const format = useFormat();
  const isStart = edge === 'startS';
  const drag = useDrag({
    onStart: () => atS,
    onMove: (fromS, dx) => onDrag(fromS + dx / pxPerS),
    onEnd: onDrop,
  });
  return (
    <View
      {...drag}
      {...sliderProps(t.handles[edge], onStep)}
      aria-valuenow={Math.round(atS * 100) / 100}
      aria-valuetext={format.length(atS)}
      style={[styles.target, isStart ? { left: x - TARGET, alignItems: 'flex-end' } : { left: x }]}
    >
      <View style={[styles.bar, isStart ? styles.start : styles.end]}>
        <View style={styles.grip} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { position: 'absolute', top: 0, bottom: 0, width: TARGET, cursor: 'pointer' },
  bar: { flex: 1, width: 18, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  start: { borderTopLeftRadius: radius.sm, borderBottomLeftRadius: radius.sm },
  end: { borderTopRightRadius: radius.sm, borderBottomRightRadius: radius.sm },
  grip: { width: 3, height: 24, borderRadius: 2, backgroundColor: colors.onAccent },
}));
