import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { Notice } from '@/ui/feedback';
import { overFootage } from '@/ui/theme';
import type { LocalFile } from '../device/files';
import { playableUrl } from './device/cut-files';
import { strings } from './strings';
import { useUnplayable } from './use-unplayable';

/** Plays a file from this device, with the system's own controls. */
export function ClipPlayer({ file }: { file: LocalFile }): ReactNode {
  const t = useStrings(strings);
  const player = useVideoPlayer(playableUrl(file), (created) => (created.loop = true));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const unplayable = useUnplayable(file, status === 'error');
  useEffect(() => player.play(), [player]);
  if (unplayable) return <Notice tone="warning" text={t.cannotShow(unplayable)} />;
  return (
    <View style={styles.frame}>
      <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, backgroundColor: overFootage.ground },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
