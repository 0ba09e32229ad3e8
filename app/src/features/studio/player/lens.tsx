import type { Size } from '@surf/core/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MAX_ZOOM } from '../stage/viewport';

/** Lets a pinch enlarge a picture of this size, and a drag move it. */
export function Lens({ size: { width, height }, children }: { size: Size; children: ReactNode }): ReactNode {
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const move = (factor: number, dx: number, dy: number): void => {
    'worklet';
    const now = view.get();
    const zoom = clamp(now.zoom * factor, 1, MAX_ZOOM);
    const within = (offset: number, length: number): number =>
      clamp((offset * zoom) / now.zoom, ((1 - zoom) * length) / 2, ((zoom - 1) * length) / 2);
    view.set({ zoom, x: within(now.x + dx, width), y: within(now.y + dy, height) });
  };
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      move(scaleChange, 0, 0);
    },
  });
  const drag = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      move(1, changeX, changeY);
    },
  });
  const enlarged = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, drag)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={enlarged}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
