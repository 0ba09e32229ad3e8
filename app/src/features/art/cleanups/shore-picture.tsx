import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius } from '@/ui/theme';

const INK = {
  sand: '#EBCFA6',
  wet: '#DDB98A',
  foam: '#FFFDF8',
  shallow: '#7CC4D6',
  sea: '#0D4F63',
  can: '#E2522B',
};

/** A shore from above: litter in a viewfinder, or a tick once it is `clean`. */
export function ShorePicture({ clean }: { clean: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      style={{
        width: '100%',
        aspectRatio: 360 / 220,
        borderRadius: radius.lg,
        overflow: 'hidden',
      }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 220">
        <Rect width={360} height={220} fill={INK.sand} />
        <Path d="M0 0H360V50C320 66 290 44 240 58S160 60 110 76 40 78 0 100Z" fill={INK.wet} />
        <Path d="M0 0H360V38C320 56 290 30 240 46S160 44 110 62 40 62 0 86Z" fill={INK.foam} />
        <Path d="M0 0H360V28C320 44 286 22 238 36S158 34 108 51 40 52 0 72Z" fill={INK.shallow} />
        <Path d="M0 0H360V8C320 22 280 4 230 15S150 12 100 28 36 28 0 44Z" fill={INK.sea} />
        {clean ? (
          <G>
            <Circle cx={180} cy={138} r={46} fill={INK.sea} />
            <Path
              d="m159 139 15 15 28-31"
              fill="none"
              stroke={INK.foam}
              strokeWidth={9}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        ) : (
          <G>
            <G transform="translate(160 140) rotate(-32)">
              <Path d="M-40-9q0-6 6-6H14q10 0 18 9h6v12h-6q-8 9-18 9H-34q-6 0-6-6Z" fill={INK.foam} />
              <Rect x={-22} y={-15} width={26} height={30} fill={INK.shallow} />
              <Rect x={37} y={-8} width={9} height={16} rx={2} fill={INK.sea} />
            </G>
            <G transform="translate(216 158) rotate(22)">
              <Rect x={-12} y={-23} width={24} height={46} rx={4} fill={INK.foam} />
              <Rect x={-14} y={-19} width={28} height={38} rx={3} fill={INK.can} />
              <Path d="M-14 4q7-9 14-3t14-5" fill="none" stroke={INK.foam} strokeWidth={3} />
            </G>
            <Circle cx={226} cy={112} r={6} fill={INK.sea} />
            <Path
              d="M100 108V90h18M242 90h18v18M260 182v18h-18M118 200h-18v-18"
              fill="none"
              stroke={INK.sea}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        )}
      </Svg>
    </View>
  );
}
