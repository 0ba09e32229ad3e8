import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { uiStrings } from './strings';
import { radius, useColors } from './theme';

const PULSE_MS = 800;

/** Holds the place of content that is on its way, drawn in `Bone`s, so that nothing jumps when it comes. */
export function Skeleton({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={useStrings(uiStrings).loading}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function Bone(shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>): ReactNode {
  return <View style={{ borderRadius: radius.sm, backgroundColor: useColors().sunken, ...shape }} />;
}
