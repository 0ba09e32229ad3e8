import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/platform/i18n';
import { ProgressBar } from '@/ui/feedback';
import { Card } from '@/ui/layout';
import { Bone, Skeleton } from '@/ui/skeleton';
import { radius, space, themedStyles, useIsWide } from '@/ui/theme';
import { artStrings } from './strings';

interface Props {
  /** Undefined while it loads. */
  imageUrl: string | undefined;
  progress: number | null;
}

/** The frame to be redrawn. The progress lies over it, so that nothing moves when drawing starts. */
export function FrameStage({ imageUrl, progress }: Props): ReactNode {
  const t = useStrings(artStrings);
  const styles = useStyles();
  const shape = { aspectRatio: useIsWide() ? 1.15 : 16 / 9, borderRadius: radius.md };
  if (!imageUrl)
    return (
      <Skeleton>
        <Bone {...shape} />
      </Skeleton>
    );
  return (
    <View style={[styles.stage, shape]}>
      <Image
        accessibilityLabel={t.yourFrame}
        source={{ uri: imageUrl }}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {progress !== null && (
        <Card style={styles.progress}>
          <ProgressBar label={t.drawing} fraction={progress} />
        </Card>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.sunken },
  progress: { margin: space.md },
}));
