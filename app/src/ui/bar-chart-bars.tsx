import type { ReactNode } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { space, useColors } from './theme';

interface Props {
  values: number[];
  chosen: number | undefined;
  width: number;
  height: number;
}

const GAP = space.sm;

export default function Bars({ values, chosen, width, height }: Props): ReactNode {
  const { sea } = useColors();
  return (
    <BarChart
      data={values.map((value, index) => ({
        value: Math.max(0, value),
        frontColor: chosen === undefined || index === chosen ? sea : `${sea}73`,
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
  );
}
