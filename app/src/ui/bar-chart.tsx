import { lazy, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from './tap';
import { Text } from './text';
import { space, useColors } from './theme';

// The chart library is too heavy for the first load.
const Bars = lazy(() => import('./bar-chart-bars'));

const HEIGHT = 128;

interface Props {
  label: string;
  /** `tick` stands under the bar, and `description` is for screen readers. */
  bars: { value: number; tick: string; description: string }[];
  /** The index of the bar that stands out. */
  chosen?: number;
  onChoose?: (index: number) => void;
}

/** Bars that fill the width, with no value axis: the screen prints the figure that matters. */
export function BarChart({ label, bars, chosen, onChoose }: Props): ReactNode {
  const { line } = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden pointerEvents="none" style={[styles.plot, { borderColor: line }]}>
        <Suspense>
          {width > 0 && (
            <Bars values={bars.map(({ value }) => value)} chosen={chosen} width={width} height={HEIGHT} />
          )}
        </Suspense>
      </View>
      <View role={onChoose ? 'radiogroup' : 'group'} aria-label={label} style={styles.columns}>
        {bars.map(({ tick, description }, index) => {
          const caption = (
            <Text
              kind="tiny"
              color="muted"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.tick}
            >
              {tick}
            </Text>
          );
          return onChoose ? (
            <Tap
              key={index}
              role="radio"
              aria-label={description}
              aria-checked={index === chosen}
              onPress={() => onChoose(index)}
              style={styles.column}
            >
              {caption}
            </Tap>
          ) : (
            <View key={index} accessible role="img" aria-label={description} style={styles.column}>
              {caption}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT + 1,
    overflow: 'hidden',
    borderBottomWidth: 1,
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: HEIGHT + space.xs },
  tick: { minWidth: 48, minHeight: 15 },
});
