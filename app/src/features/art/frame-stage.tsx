import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { ProgressBar } from '@/ui/feedback';
import { ForcedScheme, overFootage, radius, space, useIsWide } from '@/ui/theme';
import { artStrings } from './strings';

/** The frame to be redrawn. The progress lies over it, so that nothing moves when drawing starts. */
export function FrameStage({ imageUrl, progress }: { imageUrl: string; progress: number | null }): ReactNode {
  const t = useStrings(artStrings);
  return (
    <View style={[styles.stage, useIsWide() ? styles.beside : styles.above]}>
      <Image
        accessibilityLabel={t.yourFrame}
        source={{ uri: imageUrl }}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {progress !== null && (
        <View style={styles.veil}>
          <ForcedScheme value="dark">
            <ProgressBar label={t.drawing} fraction={progress} />
          </ForcedScheme>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: overFootage.ground },
  beside: { flex: 1, aspectRatio: 1.15 },
  above: { width: '100%', aspectRatio: 16 / 9 },
  veil: { flex: 1, justifyContent: 'center', padding: space.xxl, backgroundColor: overFootage.scrim },
});
