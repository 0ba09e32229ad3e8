import type { VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { sliderProps } from '@/ui/slider';
import { overFootage, radius, space, TARGET } from '@/ui/theme';
import { useFeedStrings } from './strings';

const STEP_SHARE = 0.1;

/** Shows how far the preview has played, and seeks where it is touched. */
export function Scrubber({ player, durationS }: { player: VideoPlayer; durationS: number }): ReactNode {
  const t = useFeedStrings();
  const [timeS, setTimeS] = useState(0);
  const width = useRef(1);
  // The player's own `timeUpdate` timer outlives it on the web.
  useEffect(() => {
    const timer = setInterval(() => setTimeS(player.currentTime), 100);
    return () => clearInterval(timer);
  }, [player]);

  const seek = (share: number): void => {
    const to = Math.min(0.99, Math.max(0, share)) * durationS;
    player.currentTime = to;
    setTimeS(to);
  };
  const seekToTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    seek(nativeEvent.locationX / width.current);
  const share = Math.min(1, timeS / durationS);
  return (
    <View
      {...sliderProps(t.position, (steps) => seek(share + steps * STEP_SHARE))}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationS)}
      aria-valuenow={Math.round(timeS)}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={seekToTouch}
      onResponderMove={seekToTouch}
      style={styles.target}
    >
      <View pointerEvents="none" style={styles.track}>
        <View style={[styles.played, { width: `${share * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 0,
    height: TARGET,
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
  },
  track: {
    height: 3,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: `${overFootage.ink}40`,
  },
  played: { height: '100%', backgroundColor: overFootage.ink },
});
