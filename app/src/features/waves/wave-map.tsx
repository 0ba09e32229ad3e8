import type { Track, Wave } from '@surf/core/waves';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useStrings } from '@/platform/i18n';
import { fontFamily, palettes, radius } from '@/ui/theme';
import { layOutMap, MAP, SAND_HEIGHT } from './map-layout';
import { strings } from './strings';

// It stands where footage would, so it is deep sea in both schemes.
const ink = {
  sea: palettes.light.sea,
  sand: palettes.light.sunken,
  onSand: palettes.light.ink,
  ride: palettes.light.onSea,
  paddle: palettes.dark.sea,
  chosen: palettes.dark.accent,
};
const BEACH = `M0 ${MAP.height - SAND_HEIGHT + 3}q45 -8 90 -2t90 0t90 1t90 -3V${MAP.height}H0Z`;
const CAPTION_Y = MAP.height - 11;

interface Props {
  tracks: Track[];
  /** Those that count. */
  waves: Wave[];
  chosenId: string | undefined;
}

export function WaveMap({ tracks, waves, chosenId }: Props): ReactNode {
  const t = useStrings(strings);
  const { paddling, rides, turnDeg, scale } = useMemo(() => layOutMap(tracks, waves), [tracks, waves]);
  const chosen = chosenId === undefined ? undefined : rides.get(chosenId);
  const caption = turnDeg === null ? ink.ride : ink.onSand;
  return (
    <View
      role="img"
      aria-label={t.map(waves.length)}
      style={{ aspectRatio: MAP.width / MAP.height, borderRadius: radius.lg, overflow: 'hidden' }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAP.width} ${MAP.height}`}>
        <Rect {...MAP} fill={ink.sea} />
        {turnDeg !== null && <Path d={BEACH} fill={ink.sand} />}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={paddling} stroke={ink.paddle} strokeOpacity={0.3} strokeWidth={0.8} />
          {[...rides].map(([id, { line, start }]) => (
            <G key={id} opacity={0.85}>
              <Path d={line} stroke={ink.ride} strokeWidth={1.6} />
              <Circle cx={start.x} cy={start.y} r={2.4} fill={ink.ride} />
            </G>
          ))}
          {chosen && <Path d={chosen.line} stroke={ink.sea} strokeWidth={7} />}
          {chosen && <Path d={chosen.line} stroke={ink.chosen} strokeWidth={4} />}
          <Path d={`M16 ${CAPTION_Y - 7}v4h${scale.length}v-4`} stroke={caption} />
        </G>
        <G fontFamily={fontFamily} fontSize={11} fontWeight="700">
          {chosen && (
            <G x={chosen.start.x} y={chosen.start.y}>
              <Circle r={10} fill={ink.chosen} stroke={ink.sea} strokeWidth={1.5} />
              <Text y={4} textAnchor="middle" fill={palettes.dark.onAccent}>
                {waves.findIndex(({ id }) => id === chosenId) + 1}
              </Text>
            </G>
          )}
          <Text x={22 + scale.length} y={CAPTION_Y} fill={caption}>{`${scale.metres} m`}</Text>
          {turnDeg !== null && (
            <Text x={MAP.width - 16} y={CAPTION_Y} textAnchor="end" fill={caption}>
              {t.shoreward}
            </Text>
          )}
          <G x={MAP.width - 26} y={26}>
            <Path d="M0 -17l4.5 8h-9Z" fill={ink.ride} transform={`rotate(${turnDeg ?? 0})`} />
            <Text y={4} textAnchor="middle" fill={ink.ride}>
              N
            </Text>
          </G>
        </G>
      </Svg>
    </View>
  );
}
