import { DAY_MS } from '@surf/core/common';
import type { Tides } from '@surf/core/forecasts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamily, useColors } from '@/ui/theme';

export const CURVE_HEIGHT = 124;
const [TOP, FOOT] = [10, CURVE_HEIGHT - 20];
/** The Sea of Japan's tide of 20 cm should look small. */
const LEAST_RANGE_CM = 120;

/** The day's water level, with night shaded and a stretch of time marked: now, or a session. */
export function TideCurve({ tides, marked }: { tides: Tides; marked: [Date, Date] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { curve, extremes, sunrise, sunset } = tides;
  const startMs = Date.parse(curve[0]?.at ?? '');
  const heights = curve.map(({ heightCm }) => heightCm);
  const [low, high] = [Math.min(...heights), Math.max(...heights)];
  const x = (time: Date | string): number => ((new Date(time).getTime() - startMs) / DAY_MS) * width;
  const y = (heightCm: number): number =>
    (TOP + FOOT - 8) / 2 -
    ((heightCm - (low + high) / 2) / Math.max(high - low, LEAST_RANGE_CM)) * (FOOT - TOP - 16);
  const line = curve
    .map(({ at, heightCm }, index) => `${index ? 'L' : 'M'}${x(at).toFixed(1)} ${y(heightCm).toFixed(1)}`)
    .join('');
  const markWidth = x(marked[1]) - x(marked[0]);
  return (
    <View
      aria-hidden
      style={{ height: CURVE_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={CURVE_HEIGHT}>
          {sunrise && sunset && (
            <Path
              d={`M0 0H${x(sunrise)}V${FOOT}H0ZM${x(sunset)} 0H${width}V${FOOT}H${x(sunset)}Z`}
              fill={colors.sunken}
              opacity={0.6}
            />
          )}
          <Path d={`${line}V${FOOT}H0Z`} fill={colors.sea} opacity={0.16} />
          <Path d={line} fill="none" stroke={colors.sea} strokeWidth={2} />
          {extremes.map(({ at, heightCm }) => (
            <Circle key={at} cx={x(at)} cy={y(heightCm)} r={3.5} fill={colors.sea} />
          ))}
          <Rect
            x={x(marked[0])}
            width={Math.max(2, markWidth)}
            height={FOOT}
            fill={colors.accent}
            opacity={markWidth > 2 ? 0.25 : 1}
          />
          {[3, 6, 9, 12, 15, 18, 21].map((hour) => (
            <SvgText
              key={hour}
              x={(hour / 24) * width}
              y={FOOT + 16}
              textAnchor="middle"
              fontFamily={fontFamily}
              fontSize={11}
              fontWeight="600"
              fill={colors.muted}
            >
              {String(hour).padStart(2, '0')}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
