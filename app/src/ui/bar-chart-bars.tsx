import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { space, useColors } from './theme';

interface Props {
  values: number[];
  chosen: number | undefined;
  width: number;
  height: number;
}

const GAP = space.sm;

function Rising({ values, chosen, width, height, color }: Props & { color: string }): ReactNode {
  return (
    <View style={{ height, overflow: 'hidden' }}>
      <BarChart
        data={values.map((value, index) => ({
          value: Math.max(0, value),
          frontColor: chosen === undefined || index === chosen ? color : `${color}73`,
        }))}
        maxValue={Math.max(1, ...values)}
        width={width}
        height={height}
        barWidth={width / values.length - GAP}
        spacing={GAP}
        initialSpacing={GAP / 2}
        endSpacing={0}
        barBorderTopLeftRadius={space.xs}
        barBorderTopRightRadius={space.xs}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </View>
  );
}

/** Values below zero hang from the line on which the others stand, to the same scale. */
export default function Bars({ values, height, ...rest }: Props): ReactNode {
  const { sea, danger, line } = useColors();
  const [top, depth] = [Math.max(0, ...values), -Math.min(0, ...values)];
  const below = depth && Math.ceil((height * depth) / (top + depth));
  return (
    <>
      {below < height && <Rising {...rest} values={values} height={height - below} color={sea} />}
      {below > 0 && (
        <View style={{ transform: [{ scaleY: -1 }], borderBottomWidth: 1, borderColor: line }}>
          <Rising {...rest} values={values.map((value) => -value)} height={below} color={danger} />
        </View>
      )}
    </>
  );
}
