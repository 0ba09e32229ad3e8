import type { Offer, Tile } from '@surf/core/matches';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStrings } from '@/platform/i18n';
import { Text } from '@/ui/text';
import { overFootage, palettes, radius, space } from '@/ui/theme';
import { strings } from '../strings';
import { Player, type PlayerProps } from './player';
import { SWIPE_DISTANCE, type Gestures } from './use-gestures';

/** The pages kept loaded, counted from the current one. */
const NEIGHBOURS = [-1, 0, 1, 2];

interface Props extends Pick<PlayerProps, 'paused' | 'slow' | 'whole' | 'room' | 'fetchClip' | 'onRetried'> {
  tiles: Tile[];
  index: number;
  /** The current tile's clip on show. */
  clip: Offer | undefined;
  gestures: Gestures;
  onLayout: (layout: LayoutRectangle) => void;
  /** Shown after the last tile. */
  end: ReactNode;
}

function Stamp({ drag, side }: { drag: SharedValue<number>; side: 1 | -1 }): ReactNode {
  const t = useStrings(strings);
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(drag.get() * side, [12, SWIPE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[styles.stamp, side > 0 ? styles.me : styles.notMe, fade]}
    >
      <Text kind="display" style={{ color: overFootage.ground }}>
        {side > 0 ? t.me : t.notMe}
      </Text>
    </Animated.View>
  );
}

/** The current preview between its neighbours, which wait off screen, loaded. */
export function Stage({ tiles, index, clip, gestures, whole, onLayout, end, ...playback }: Props): ReactNode {
  const { gesture, dragX, dragY, lens } = gestures;
  const dragged = useAnimatedStyle(() => ({
    transform: [{ translateX: dragX.get() }, { translateY: dragY.get() }],
  }));
  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={gesture}>
        <View
          testID="feed-stage"
          collapsable={false}
          onLayout={({ nativeEvent }) => onLayout(nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[StyleSheet.absoluteFill, dragged]}>
            {NEIGHBOURS.map((step) => {
              const shown = step === 0 ? clip : tiles[index + step]?.cover;
              return (
                shown && (
                  <View
                    key={shown.id}
                    testID={step === 0 ? 'current-preview' : undefined}
                    aria-hidden={step !== 0}
                    style={[styles.page, { top: step * (playback.room.height || 9999) }]}
                  >
                    <Player
                      // A player keeps its first links, so a close-up that arrives later needs a new one.
                      key={shown.closeUp ? 'close-up' : 'whole'}
                      whole={whole && step === 0}
                      clip={shown}
                      current={step === 0}
                      lens={lens}
                      {...playback}
                    />
                  </View>
                )
              );
            })}
            {!clip && end}
          </Animated.View>
          {clip && <Stamp drag={dragX} side={1} />}
          {clip && <Stamp drag={dragX} side={-1} />}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 160, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  stamp: {
    position: 'absolute',
    top: 124,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  me: { left: space.xl, backgroundColor: palettes.dark.accent, transform: [{ rotate: '-6deg' }] },
  notMe: { right: space.xl, backgroundColor: palettes.dark.muted, transform: [{ rotate: '6deg' }] },
});
