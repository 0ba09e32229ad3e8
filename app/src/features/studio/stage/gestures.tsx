import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_ZOOM } from './viewport';

interface Props extends ViewProps {
  zoom: number;
  onZoom: (zoom: number) => void;
  /** Each move, since what it brings into view has to be painted. */
  onDrag: (dx: number, dy: number) => void;
}

/** A pinch enlarges what is already painted, and the picture is painted afresh when the fingers lift. */
export function Gestures({ zoom, onZoom, onDrag, style, children, ...props }: Props): ReactNode {
  const pinchedTo = useSharedValue(zoom);
  const pinch = usePinchGesture({
    onUpdate: ({ scale }) => {
      'worklet';
      pinchedTo.set(clamp(zoom * scale, 1, MAX_ZOOM));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoom, pinchedTo.get());
    },
  });
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => onDrag(changeX, changeY),
  });
  useLayoutEffect(() => pinchedTo.set(zoom), [pinchedTo, zoom]);
  const enlarged = useAnimatedStyle(() => ({ transform: [{ scale: pinchedTo.get() / zoom }] }));
  return (
    <GestureHandlerRootView style={style}>
      <GestureDetector gesture={useSimultaneousGestures(pinch, drag)}>
        <View {...props} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, enlarged]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
