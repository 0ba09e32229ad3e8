import type { ClipCard } from '@surf/core/clips';
import { boxAt, type RiderBox } from '@surf/core/riders';
import type { Size, Span } from '@surf/core/studio';
import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { overFootage } from '@/ui/theme';
import type { Playhead } from './playhead';

/** A phone's player reports its old time for a moment after a seek. */
const SETTLE_MS = 500;
/** A new seek cancels the last, so seeking at every move of a finger would show nothing. */
const SEEK_EVERY_MS = 120;
const [NEAR_END_S, MOST_DRIFT_S] = [0.04, 0.12];

export interface FollowProps {
  clip: ClipCard;
  /** The crops to show, in the shape of `size`. */
  camera: RiderBox[];
  size: Size;
  playhead: Playhead;
  /** The moment of the clip that is 0 on the playhead. */
  offsetS?: number;
  /** On the playhead. */
  span: Span;
  playing: boolean;
  muted: boolean;
  rateAt: (atS: number) => number;
  /** Only the video that has this drives the playhead. Any other keeps up with it. */
  onEnd?: () => void;
}

/** Plays a span of a clip through a moving crop. */
export function FollowVideo(props: FollowProps & { uri: string; onError: () => void }): ReactNode {
  const { clip, camera, size, playhead, span, muted, rateAt, onEnd, offsetS = 0 } = props;
  const player = useVideoPlayer(props.uri, (created) =>
    Object.assign(created, { muted: true, preservesPitch: false, audioMixingMode: 'mixWithOthers' }),
  );
  const focused = useIsFocused();
  const [status, setStatus] = useState(player.status);
  const [loaded, setLoaded] = useState(status === 'readyToPlay');
  const playing = props.playing && focused && loaded;
  const crop = useSharedValue(boxAt(camera, span.startS + offsetS));
  const last = useRef({ soughtAt: 0, wantedS: null as number | null, shownS: -1, camera });
  const lastS = clip.durationS - NEAR_END_S;

  useEventListener(player, 'statusChange', (change) => {
    setStatus(change.status);
    if (change.status === 'readyToPlay') setLoaded(true);
    if (change.status === 'error') props.onError();
  });
  useEventListener(player, 'playToEnd', () => playing && last.current.wantedS === null && onEnd?.());

  const onFrame = useEffectEvent(() => {
    const state = last.current;
    const sinceSeekMs = Date.now() - state.soughtAt;
    if (state.wantedS !== null && sinceSeekMs > SEEK_EVERY_MS) {
      const toS = Math.max(0, state.wantedS + offsetS);
      player.currentTime = Math.min(toS, lastS);
      if (playing && toS < lastS) player.play();
      Object.assign(state, { wantedS: null, soughtAt: Date.now() });
      return;
    }
    const shownS = player.currentTime;
    if (shownS !== state.shownS || camera !== state.camera) crop.set(boxAt(camera, shownS));
    Object.assign(state, { shownS, camera });
    if (!playing || state.wantedS !== null) return;

    const atS = shownS - offsetS;
    const leadS = playhead.getState().atS;
    // On iOS setting the rate starts playback, so it is set only while playing.
    if (player.playbackRate !== rateAt(atS)) player.playbackRate = rateAt(atS);
    const settled = sinceSeekMs > SETTLE_MS;
    if (!onEnd) {
      const adrift = leadS + offsetS < lastS && Math.abs(atS - leadS) > MOST_DRIFT_S;
      if (adrift && sinceSeekMs > 2 * SETTLE_MS && status === 'readyToPlay') state.wantedS = leadS;
    } else if (settled || Math.abs(atS - leadS) < MOST_DRIFT_S) {
      playhead.setState({ atS });
      if (atS >= span.endS - NEAR_END_S) onEnd();
    }
  });
  useEffect(() => {
    if (!loaded || !focused) return;
    let request = requestAnimationFrame(function tick() {
      request = requestAnimationFrame(tick);
      onFrame();
    });
    return () => cancelAnimationFrame(request);
  }, [loaded, focused]);

  useEffect(
    () =>
      playhead.subscribe(({ sought }, before) => {
        if (sought && sought !== before.sought) last.current.wantedS = sought.toS;
      }),
    [playhead],
  );
  // A video that opens, or whose span has moved, takes up the playhead's place, or else the span's start.
  useEffect(() => {
    const { atS } = playhead.getState();
    playhead.seek(atS >= span.startS && atS <= span.endS ? atS : span.startS);
  }, [playhead, player, offsetS, span.startS, span.endS]);
  useEffect(() => (playing ? player.play() : player.pause()), [player, playing]);
  useEffect(() => void Object.assign(player, { muted }), [player, muted]);

  const [width, height] = [size.width, (size.width * clip.height) / clip.width];
  const moved = useAnimatedStyle(() => {
    const { x, y, w, h } = crop.get();
    const [translateX, translateY] = [((0.5 - x - w / 2) * width) / w, ((0.5 - y - h / 2) * height) / w];
    return { transform: [{ translateX }, { translateY }, { scale: 1 / w }] };
  });
  return (
    <>
      <Animated.View style={[styles.frame, { width, height, top: (size.height - height) / 2 }, moved]}>
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          contentFit="fill"
          // Android's default surface ignores transforms.
          surfaceType="textureView"
          style={styles.video}
        />
      </Animated.View>
      {!loaded && <ActivityIndicator aria-hidden color={overFootage.ink} style={StyleSheet.absoluteFill} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
