import type { Offer } from '@surf/core/matches';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { sliderProps } from '@/ui/slider';
import { overFootage, palettes, radius, TARGET } from '@/ui/theme';
import { usePlayhead } from './playhead';
import { useFeedStrings } from './strings';

const STEP_SHARE = 0.1;
const HEAD = 14;

/** The whole clip with its rides marked. It seeks where it is touched, or in a close-up, to the next ride from there. */
export function Scrubber({ clip, whole }: { clip: Offer; whole: boolean }): ReactNode {
  const t = useFeedStrings();
  const playhead = usePlayhead();
  const width = useRef(1);
  const { durationS } = clip;
  const rides = clip.closeUp?.shots ?? [];
  const [firstS, lastS] = whole ? [0, durationS] : [rides[0]?.startS ?? 0, rides.at(-1)?.endS ?? durationS];
  const timeS = playhead.clipId === clip.id ? Math.min(playhead.timeS, durationS) : firstS;
  const percent = (seconds: number): `${number}%` => `${(100 * seconds) / durationS}%`;

  const seek = (toS: number): void => playhead.seek(Math.min(lastS - 0.1, Math.max(firstS, toS)));
  const seekToTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    seek((nativeEvent.locationX / width.current) * durationS);
  function step(steps: number): void {
    const toS = timeS + steps * STEP_SHARE * durationS;
    // Going back must cross the wait between two rides, which would otherwise lead forward again.
    const earlier = whole || steps > 0 ? undefined : rides.findLast(({ startS }) => startS <= toS);
    seek(Math.min(toS, (earlier?.endS ?? Infinity) - 0.1));
  }
  const riding = rides.findIndex(({ startS, endS }) => timeS >= startS && timeS <= endS);
  return (
    <View
      {...sliderProps(t.position, step)}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationS)}
      aria-valuenow={Math.round(timeS)}
      aria-valuetext={
        rides.length > 1 && riding >= 0
          ? `${Math.round(timeS)}, ${t.rideOf(riding + 1, rides.length)}`
          : undefined
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={seekToTouch}
      onResponderMove={seekToTouch}
      style={styles.target}
    >
      <View style={styles.track}>
        {rides.map(({ startS, endS }) => (
          <View
            key={startS}
            testID="ride-mark"
            style={[styles.place, { left: percent(startS), width: percent(endS - startS) }]}
          >
            <View style={styles.ride} />
          </View>
        ))}
        <View style={[styles.head, { left: percent(timeS) }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: TARGET, justifyContent: 'center', cursor: 'pointer' },
  track: {
    height: 3,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: `${overFootage.ink}59`,
    pointerEvents: 'none',
  },
  place: { position: 'absolute', paddingHorizontal: 1.5 },
  ride: { height: 7, borderRadius: radius.round, backgroundColor: palettes.dark.sea },
  head: {
    position: 'absolute',
    width: HEAD,
    height: HEAD,
    marginLeft: -HEAD / 2,
    borderRadius: radius.round,
    backgroundColor: overFootage.ink,
  },
});
