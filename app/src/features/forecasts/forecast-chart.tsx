import type { Forecast } from '@surf/core/forecasts';
import { useMemo, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { sliderProps } from '@/ui/slider';
import { themedStyles } from '@/ui/theme';
import { AXIS_HEIGHT, ChartDrawing, PLOT_TOP } from './chart-drawing';
import { layOutColumns } from './chart-layout';
import { strings } from './strings';

/** With wind and air alone. Marine data adds lanes. */
export const CHART_HEIGHT = 262;

interface Props {
  forecast: Forecast;
  chosen: number;
  /** The chosen hour in words, for screen readers. */
  description: string;
  onChoose: (index: number) => void;
}

/** The chart as a slider over its hours: by touch, arrow keys or a screen reader's swipe. */
export function ForecastChart({
  forecast: { hours, timeZone },
  chosen,
  description,
  onChoose,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const [width, setWidth] = useState(0);
  const columns = useMemo(() => layOutColumns(hours, timeZone, width), [hours, timeZone, width]);
  const choose = (index: number): void => onChoose(Math.min(hours.length - 1, Math.max(0, index)));
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    choose(columns.filter(({ left }) => left <= nativeEvent.locationX).length - 1);
  return (
    <View
      {...sliderProps(t.chart, (steps) => choose(chosen + steps))}
      aria-valuemin={0}
      aria-valuemax={hours.length - 1}
      aria-valuenow={chosen}
      aria-valuetext={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      style={styles.chart}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <ChartDrawing columns={columns} width={width} timeZone={timeZone} />
          <View style={[styles.cursor, { left: (columns[chosen]?.x ?? 0) - 1 }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { minHeight: CHART_HEIGHT, userSelect: 'none' },
  drawing: { pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: PLOT_TOP,
    bottom: AXIS_HEIGHT,
    width: 2,
    backgroundColor: colors.accent,
  },
}));
