import { gradeOf, type Grade, type Look } from '@surf/core/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const WHITE = 'rgb(255, 255, 255)';
const BLACK = 'rgb(0, 0, 0)';

const colour = (channels: number[]): string =>
  `rgb(${channels.map((value) => Math.round(255 * Math.max(0, Math.min(1, value)))).join(', ')})`;

/** Greys the picture, moves its white and then moves its black. Each blend only goes one way, so they come in pairs. */
function layersOf({ saturation, black, white }: Grade): ViewStyle[] {
  const gains = black.map((low, channel) => ((white[channel] ?? 1) - low) / (1 - low));
  const blends = [
    ['multiply', colour(gains), WHITE],
    ['color-dodge', colour(gains.map((gain) => 1 - 1 / gain)), BLACK],
    ['screen', colour([...black]), BLACK],
    ['color-burn', colour(black.map((low) => 1 / (1 - low))), WHITE],
  ] as const;
  return [
    ...(saturation < 1
      ? [{ mixBlendMode: 'saturation', backgroundColor: BLACK, opacity: 1 - saturation } as const]
      : []),
    ...blends.flatMap(([mixBlendMode, backgroundColor, neutral]) =>
      backgroundColor === neutral ? [] : { mixBlendMode, backgroundColor },
    ),
  ];
}

/** Gives a look to a player, whose pixels Skia cannot reach, with the system's own blending. */
export function LookLayers({ look, children }: { look: Look; children: ReactNode }): ReactNode {
  const grade = gradeOf(look);
  const boost = grade && grade.saturation > 1 && { filter: `saturate(${grade.saturation})` };
  return (
    <View style={[StyleSheet.absoluteFill, styles.group]}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, boost]}>
        {children}
      </View>
      {grade &&
        layersOf(grade).map((layer) => (
          <View key={layer.mixBlendMode} style={[StyleSheet.absoluteFill, layer]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { isolation: 'isolate' } });
