import { windIn } from '@surf/core/forecasts';
import { Fragment, memo, type ReactNode } from 'react';
import Svg, { Line, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import { useFormat } from '@/platform/format';
import { useStrings } from '@/platform/i18n';
import { fontFamily, useColors } from '@/ui/theme';
import { curve, labelledColumns, type ChartColumn } from './chart-layout';
import { strings } from './strings';
import { ARROW_PATH } from './wind-arrow';
import { useWindUnit } from './wind-unit';

export const PLOT_TOP = 24;
export const AXIS_HEIGHT = 22;
const WIND_HEIGHT = 150;
const LANE_HEIGHT = 66;
const TALLEST_BAR = 84;
// The scale never shrinks below this, so a calm day looks calm.
const FULL_SCALE_KT = 15;

const LANES = [
  { key: 'airC', name: 'air', unit: '°C', digits: 0, minRange: 6, color: 'warning' },
  { key: 'waveM', name: 'waves', unit: 'm', digits: 1, minRange: 1, color: 'sea' },
  { key: 'seaLevelM', name: 'seaLevel', unit: 'm', digits: 1, minRange: 1, color: 'good' },
] as const;

function Label(props: TextProps): ReactNode {
  const { muted } = useColors();
  return <SvgText fontFamily={fontFamily} fontSize={11} fontWeight="600" fill={muted} {...props} />;
}

interface Props {
  columns: ChartColumn[];
  width: number;
  timeZone: string;
}

/** Wind as bars with arrows, then a lane for each other series that has values. Night is shaded. */
export const ChartDrawing = memo(function ChartDrawing({ columns, width, timeZone }: Props): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const t = useStrings(strings);
  const windUnit = useWindUnit();
  const lanes = LANES.filter(({ key }) => columns.some(({ hour }) => hour[key] !== null));
  const windBottom = PLOT_TOP + WIND_HEIGHT;
  const barFoot = windBottom - 26;
  const bottom = windBottom + lanes.length * LANE_HEIGHT;
  const fullScale = Math.max(FULL_SCALE_KT, ...columns.map(({ hour }) => hour.windKt));
  const barHeight = (knots: number): number => Math.max(2, (knots / fullScale) * TALLEST_BAR);
  const [close, far] = [labelledColumns(columns, 17), labelledColumns(columns, 34)];
  const dayStarts = columns.filter(
    ({ hourOfDay }, index) => hourOfDay < (columns[index - 1]?.hourOfDay ?? 24),
  );
  const night = columns.filter(({ hour }) => !hour.daylight);

  return (
    <Svg width={width} height={bottom + AXIS_HEIGHT}>
      <Path
        d={night
          .map((column) => `M${column.left} ${PLOT_TOP}h${column.width}V${bottom}H${column.left}Z`)
          .join('')}
        fill={colors.sunken}
        opacity={0.6}
      />
      {dayStarts.map(({ hour, left }, index) => (
        <Fragment key={hour.time}>
          {index > 0 && <Line x1={left} x2={left} y1={2} y2={bottom} stroke={colors.line} />}
          {(dayStarts[index + 1]?.left ?? width) - left > 72 && (
            <Label x={left + 5} y={15} fontSize={13} fontWeight="700" fill={colors.ink}>
              {format.custom(hour.time, { weekday: 'short', month: 'numeric', day: 'numeric', timeZone })}
            </Label>
          )}
        </Fragment>
      ))}
      <Label x={12} y={PLOT_TOP + 15}>
        {`${t.windSpeed} ${windUnit}`}
      </Label>
      {columns.map(({ hour, x, width: room }) => {
        const [barWidth, height] = [Math.min(room - 2, 22), barHeight(hour.windKt)];
        const bar = { x: x - barWidth / 2, y: barFoot - height, width: Math.max(barWidth, 1), height };
        return <Rect key={hour.time} {...bar} rx={2} fill={colors.sea} opacity={hour.daylight ? 1 : 0.45} />;
      })}
      {close.map(({ hour, x }) => {
        const beside = columns.filter((column) => Math.abs(column.x - x) < 10);
        const tallest = Math.max(...beside.map((column) => column.hour.windKt));
        return (
          <Fragment key={hour.time}>
            <Label x={x} y={barFoot - barHeight(tallest) - 4} textAnchor="middle" fill={colors.ink}>
              {windIn(windUnit, hour.windKt)}
            </Label>
            {hour.windFromDeg !== null && (
              <Path
                d={ARROW_PATH}
                fill={colors.ink}
                transform={`translate(${x} ${barFoot + 13}) rotate(${hour.windFromDeg}) scale(0.65)`}
              />
            )}
          </Fragment>
        );
      })}
      {lanes.map(({ key, name, unit, digits, minRange, color }, index) => {
        const top = windBottom + index * LANE_HEIGHT;
        const { path, y } = curve(columns, key, { top: top + 34, bottom: top + LANE_HEIGHT - 7, minRange });
        return (
          <Fragment key={key}>
            <Line x1={0} x2={width} y1={top} y2={top} stroke={colors.line} />
            <Label x={12} y={top + 15}>{`${t[name]} ${unit}`}</Label>
            <Path d={path} fill="none" stroke={colors[color]} strokeWidth={2} strokeLinejoin="round" />
            {far.map(({ hour: { time, [key]: value }, x }) =>
              value === null ? null : (
                <Label key={time} x={x} y={y(value) - 7} textAnchor="middle" fill={colors.ink}>
                  {format.number(Number(value.toFixed(digits)) || 0, digits)}
                </Label>
              ),
            )}
          </Fragment>
        );
      })}
      <Line x1={0} x2={width} y1={bottom} y2={bottom} stroke={colors.line} />
      {far.map(({ hour, hourOfDay, x }) => (
        <Label key={hour.time} x={x} y={bottom + 16} textAnchor="middle">
          {String(hourOfDay).padStart(2, '0')}
        </Label>
      ))}
    </Svg>
  );
});
