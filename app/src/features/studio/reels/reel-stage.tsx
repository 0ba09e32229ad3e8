import type { ClipCard } from '@surf/core/clips';
import { planCut, REEL_SIZES, type Reel, type Size } from '@surf/core/studio';
import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SignedImage } from '@/ui/signed-image';
import { radius } from '@/ui/theme';
import { useBoughtClip } from '../bought-clip';
import { fit } from '../player/footage';
import { usePlayhead } from '../player/playhead';
import { NO_RIDES, useRides } from '../player/use-rides';
import { ReelPreview } from './preview';

interface Props {
  reel: Reel;
  room: Size;
}

function Rehearsal({ reel: { cuts, style }, clip, room }: Props & { clip: ClipCard }): ReactNode {
  const playhead = usePlayhead();
  const [{ rides, loading } = NO_RIDES] = useRides([clip.id]);
  const plan = planCut(cuts[0] ?? { clipId: clip.id }, style, clip, rides);
  if (loading) return null;
  return (
    <ReelPreview
      {...{ clip, rides, plan, style, room, playhead }}
      playing
      muted
      onEnd={() => playhead.seek(plan.startS)}
    />
  );
}

function Finished({ reel, room }: Props): ReactNode {
  // Each answer is signed afresh, and a new address would restart the player, so one is taken only after a failure.
  const [uri, setUri] = useState(reel.url);
  const [failed, setFailed] = useState(false);
  if (failed && uri !== reel.url) {
    setUri(reel.url);
    setFailed(false);
  }
  const focused = useIsFocused();
  const player = useVideoPlayer(uri, (created) =>
    Object.assign(created, { loop: true, muted: Platform.OS === 'web' }),
  );
  useEventListener(player, 'statusChange', ({ status }) => setFailed(status === 'error'));
  useEffect(() => (focused ? player.play() : player.pause()), [player, focused, uri]);
  const { width, height } = REEL_SIZES[reel.style.shape];
  return (
    <View style={[styles.reel, fit(room, width / height)]}>
      <SignedImage url={reel.thumbUrl} style={StyleSheet.absoluteFill} />
      <VideoView
        player={player}
        playsInline
        contentFit="contain"
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

/** The finished reel, and until then its first clip as it will look. */
export function ReelStage(props: Props): ReactNode {
  const clip = useBoughtClip(props.reel.clipId).data;
  if (props.reel.url) return <Finished {...props} />;
  return clip && <Rehearsal {...props} clip={clip} />;
}

const styles = StyleSheet.create({
  reel: { overflow: 'hidden', borderRadius: radius.md },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
