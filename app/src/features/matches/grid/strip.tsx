import { STRIP_FRAMES } from '@surf/core/clips';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import { SignedImage } from '@/ui/signed-image';
import { RESTING_FRAME, STRIP_LOOP_MS, type StripProps } from './strip-timing';

const frames = Array.from({ length: STRIP_FRAMES }, (_, frame) => frame);

/** Steps a strip through its frames on the native thread. The parent clips it to one frame. */
export function Strip({ url, width, height, moving, onError }: StripProps): ReactNode {
  const [position] = useState(() => new Animated.Value(0));
  useEffect(() => {
    position.setValue(moving ? 0 : RESTING_FRAME);
    if (!moving) return;
    const loop = Animated.loop(
      Animated.timing(position, {
        toValue: STRIP_FRAMES,
        duration: STRIP_LOOP_MS,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [moving, position]);
  const translateX = position.interpolate({
    inputRange: frames.flatMap((frame) => [frame, frame + 0.9999]),
    outputRange: frames.flatMap((frame) => [-frame * width, -frame * width]),
    extrapolate: 'clamp',
  });
  const size = { width: width * STRIP_FRAMES, height };
  return (
    <Animated.View style={[size, { transform: [{ translateX }] }]}>
      <SignedImage url={url} contentFit="fill" onError={onError} style={size} />
    </Animated.View>
  );
}
