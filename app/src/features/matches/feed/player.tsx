import { MINUTE_MS } from '@surf/core/common';
import type { Offer } from '@surf/core/matches';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { isRefusal } from '@/platform/errors';
import { Button } from '@/ui/button';
import { SignedImage } from '@/ui/signed-image';
import { EmptyState } from '@/ui/states';
import { overFootage } from '@/ui/theme';
import { bufferAhead } from './desktop';
import { fitOf, type Size } from './picture';
import { useDrivePlayhead } from './playhead';
import { useFeedStrings } from './strings';
import type { Gestures } from './use-gestures';

const SLOW_RATE = 0.25;

export interface PlayerProps {
  clip: Offer;
  /** False for the neighbours, which load but do not play. */
  current: boolean;
  paused: boolean;
  slow: boolean;
  /** Plays the whole frame even where there is a close-up. */
  whole: boolean;
  room: Size;
  lens: Gestures['lens'];
  /** Gives the clip with fresh links. */
  fetchClip: (id: string) => Promise<Offer>;
  /** Retry has worked. Its press also reached the stage, as a tap to pause. */
  onRetried: () => void;
}

const silentLoop = (player: VideoPlayer): void =>
  void Object.assign(player, { loop: true, muted: true, audioMixingMode: 'mixWithOthers' });

function Video({
  links,
  onError,
  clip,
  current,
  paused,
  slow,
  whole,
  room,
  lens,
}: PlayerProps & { links: Offer; onError: () => void }): ReactNode {
  const closeUp = whole ? null : links.closeUp;
  const player = useVideoPlayer(closeUp?.videoUrl ?? links.previewUrl, silentLoop);
  const view = useRef<VideoView>(null);
  const [ready, setReady] = useState(false);
  const [loaded, setLoaded] = useState(false);
  useEventListener(player, 'statusChange', ({ status }) => {
    setReady(status === 'readyToPlay');
    if (status === 'readyToPlay') setLoaded(true);
    if (status === 'error') onError();
  });
  useDrivePlayhead(player, clip.id, closeUp?.shots ?? null, current && loaded);
  useEffect(() => bufferAhead(view.current), []);
  useEffect(() => {
    // On iOS, setting the rate starts playback, so the pause must follow it.
    player.playbackRate = slow ? SLOW_RATE : 1;
    if (current && !paused) player.play();
    else player.pause();
  }, [player, slow, current, paused]);

  const zoom = useAnimatedStyle(() => {
    const { x, y, scale } = current ? lens.get() : { x: 0, y: 0, scale: 1 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <>
      <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, zoom]}>
        {closeUp ? (
          // Blurred, it stands in while the video loads, and fills a wide window on either side of it.
          <SignedImage url={links.thumbUrl} blurRadius={32} style={[styles.layer, styles.backdrop]} />
        ) : (
          <SignedImage
            url={links.closeUp?.frameUrl ?? links.thumbUrl}
            contentFit="contain"
            style={[styles.layer, styles.clear]}
          />
        )}
        <VideoView
          ref={view}
          player={player}
          nativeControls={false}
          playsInline
          contentFit={fitOf(closeUp, room)}
          // Android's default surface ignores transforms.
          surfaceType="textureView"
          style={styles.layer}
        />
      </Animated.View>
      {current && !ready && (
        <ActivityIndicator aria-hidden size="large" color={overFootage.ink} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

/** A preview with no controls of the platform's, so none that downloads. A failure first tries a fresh link. */
export function Player(props: PlayerProps): ReactNode {
  const t = useFeedStrings();
  const [attempt, setAttempt] = useState({ number: 0, links: props.clip, at: 0 });
  const [problem, setProblem] = useState<'failed' | 'gone' | null>(null);
  const [renewing, setRenewing] = useState(false);

  const renew = (): void => {
    setRenewing(true);
    void props
      .fetchClip(props.clip.id)
      .then((links) => {
        setAttempt(({ number }) => ({ number: number + 1, links, at: Date.now() }));
        setProblem(null);
        if (problem) props.onRetried();
      })
      .catch((error: unknown) => setProblem(isRefusal(error) ? 'gone' : 'failed'))
      .finally(() => setRenewing(false));
  };

  if (!problem) {
    const onError = (): void => (Date.now() - attempt.at > MINUTE_MS ? renew() : setProblem('failed'));
    return (
      <Video key={`${attempt.number} ${props.whole}`} {...props} links={attempt.links} onError={onError} />
    );
  }
  if (!props.current) return null;
  return (
    <View role="alert" style={StyleSheet.absoluteFill}>
      {problem === 'gone' ? (
        <EmptyState icon={VideoOff} title={t.gone} body={t.goneBody} />
      ) : (
        <EmptyState icon={WifiOff} title={t.failed} body={t.failedBody}>
          <Button kind="secondary" label={t.retry} busy={renewing} onPress={renew} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  backdrop: { opacity: 0.35 },
  clear: { backgroundColor: 'transparent' },
});
