import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Centred on the origin, 20 units long, and pointing down: the way a north wind blows. */
export const ARROW_PATH = 'M0 10 L6.5 -9 L0 -5 L-6.5 -9 Z';

export function WindArrow({
  fromDeg,
  size,
  color,
}: {
  fromDeg: number;
  size: number;
  color: string;
}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Path d={ARROW_PATH} fill={color} transform={`rotate(${fromDeg})`} />
    </Svg>
  );
}
